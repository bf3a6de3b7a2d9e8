import { least } from 'd3-array';
import { parse } from 'date-fns/parse';
import type { Position } from '../../../../domain/records/circuit';
import { distanceBetweenM, headingDeg, planeAround, toPoint } from '../../geo';
import type { Recording } from '../../recording';
import { knownConversion } from '../cleaning/units';
import { isoToMs } from '../dates';
import { headerOf, type Header } from '../tables/header';
import type { Table } from '../tables/table';

/** A line farther from the path than this was set at another track. */
const SAME_VENUE_M = 10_000;
const ISO_START = /^UTC:\s*(\S+)/im;
const DAY_AND_TIME = /(\d\d?)[/.-](\d\d?)[/.-](\d{4})(?:\D{1,6}(\d\d?):(\d\d))?/;

function sectionRow({ topRows }: Table, name: string): number {
  return topRows.findIndex(
    (row) => row[0].startsWith('[') && row.join(' ').trim().toLowerCase() === `[${name}]`,
  );
}

function section(table: Table, name: string): string[][] {
  const start = sectionRow(table, name);
  const rows = start < 0 ? [] : table.topRows.slice(start + 1);
  const length = rows.findIndex((row) => row[0].startsWith('['));
  return rows.slice(0, length < 0 ? undefined : length).map((row) => row.filter(Boolean));
}

/** `[column names]` names the columns, and `[header]` describes each, ending in its unit. */
export function vboHeader(table: Table): Header {
  const descriptions = section(table, 'header');
  const headings = section(table, 'column names')
    .flat()
    .map((name, index) => {
      const words =
        descriptions.find(([first]) => first.toLowerCase() === name.toLowerCase()) ??
        descriptions[index] ??
        [];
      const unit = words.slice(1).at(-1) ?? '';
      return { name, unit: knownConversion(unit) ? unit : '' };
    });
  return headerOf(table, headings, sectionRow(table, 'data') + 1);
}

/** Roughly when the run began. The first line comes last, as it can be the date of the export. */
export function statedStartMs({ topText }: Table): number {
  const iso = ISO_START.exec(topText);
  if (iso) return isoToMs(iso[1]);
  const line = /^UTC Date Started.*/im.exec(topText) ?? /^File created.*/im.exec(topText);
  const [, day, month, year, hours = 12, minutes = 0] = DAY_AND_TIME.exec(line?.[0] ?? '') ?? [];
  return parse(`${day} ${month} ${year} ${hours} ${minutes} Z`, 'd M yyyy H m X', 0).getTime();
}

/**
 * RaceBox writes the two ends of a gate, latitude first. Others write longitude first: a point on
 * the line, then one back along the track. Only closeness to the path tells which this is.
 */
export function vboStartLine(table: Table, onPath: Position): Recording['storedLine'] {
  const start = section(table, 'laptiming').find(([kind]) => kind.toLowerCase() === 'start');
  if (!start) return null;
  const [a, b, c, d] = [1, 2, 3, 4].map((n) => Number(start[n]?.replace(',', '.')) / 60);
  const gate = { lat: (a + c) / 2, lon: -(b + d) / 2, heading: null };
  const point = { lat: b, lon: -a };
  const heading = headingDeg(toPoint(planeAround(point), { lat: d, lon: -c }), { x: 0, y: 0 });
  if (Number.isNaN(heading)) return null;

  const line = least([gate, { ...point, heading }], (candidate) =>
    distanceBetweenM(candidate, onPath),
  );
  return line && distanceBetweenM(line, onPath) < SAME_VENUE_M ? line : null;
}
