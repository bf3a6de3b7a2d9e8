import { groups } from 'd3-array';
import type { SessionSetup, SetupTerms } from '../../hooks/garage/useSetups';
import { CONDITIONS_FIELDS } from '../sessions/conditionsWording';
import { SETUP_FIELDS } from './setupFields';
import { fieldDiffers, fieldText } from './setupWording';

/** Beyond this a cell is too tall to be compared at a glance. */
const MOST_LINES_IN_CELL = 3;

/** Keeps "Lap 5" on one line. */
const NO_BREAK_SPACE = '\u00A0';

export interface Column {
  title: string;
  sessionId: string;
}

export interface Cell {
  /** Null where nothing is recorded. */
  text: string | null;
  /** From the first column. */
  differs: boolean;
}

export interface ComparedRow {
  label: string;
  cells: Cell[];
}

interface SetupComparison {
  different: ComparedRow[];
  same: { label: string; value: string }[];
}

/** Laps of one session can't differ, so they share a column and leave the others more room. */
export function columnsBySession(columns: readonly Column[]): Column[] {
  return groups(columns, ({ sessionId }) => sessionId).map(([sessionId, laps]) => ({
    sessionId,
    title: laps.map(({ title }) => title.replace(/ (?=\d)/g, NO_BREAK_SPACE)).join(', '),
  }));
}

function setupRows(sessions: SessionSetup[], terms: SetupTerms): ComparedRow[] {
  const first = sessions.at(0)?.setup;
  return SETUP_FIELDS.map((field) => ({
    label: field.label,
    cells: sessions.map(({ setup }) => ({
      text: setup ? fieldText(field, setup, terms) : null,
      differs: setup && first ? fieldDiffers(field, first, setup, terms) : setup !== first,
    })),
  }));
}

function conditionsRows(sessions: SessionSetup[], { pressureUnit }: SetupTerms): ComparedRow[] {
  return CONDITIONS_FIELDS.map(({ label, textOf }) => {
    const texts = sessions.map(({ conditions }) =>
      conditions ? textOf(conditions, pressureUnit) : null,
    );
    return { label, cells: texts.map((text) => ({ text, differs: text !== texts[0] })) };
  });
}

/** The settings and conditions of these sessions, without those that none of them records. */
export function compareSetups(sessions: SessionSetup[], terms: SetupTerms): SetupComparison {
  const comparison: SetupComparison = { different: [], same: [] };
  for (const row of [...setupRows(sessions, terms), ...conditionsRows(sessions, terms)]) {
    const value = row.cells.find(({ text }) => text !== null)?.text;
    if (!value) continue;
    if (row.cells.some(({ differs }) => differs)) comparison.different.push(row);
    else comparison.same.push({ label: row.label, value });
  }
  return comparison;
}

/** Whether each cell fits a column this wide in a few lines, with no word broken. */
export function fitsColumns({ cells }: ComparedRow, lettersPerLine: number): boolean {
  return cells.every(
    ({ text }) =>
      text === null ||
      (text.length <= MOST_LINES_IN_CELL * lettersPerLine &&
        text.split(/\s/).every((word) => word.length <= lettersPerLine)),
  );
}
