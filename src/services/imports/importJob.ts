import type { Course, Position } from '../../../domain/records/circuit';
import type { LoggerFile } from '../loggers/loggerClient';

/** The longest file name that a session's schema accepts. */
const MAX_NAME_LENGTH = 255;

/** Whom and what a run belongs to. */
export type Assignment = {
  driverId: string;
  vehicleId: string;
  engineId: string | null;
  /** Null for the version in force when the run started. */
  setupId: string | null;
  /** Only ever the user's own choice, which beats any position. */
  circuitId: string | null;
};

/** What the user has told an import. */
export interface Answers {
  assignment: Assignment | null;
  /** Null when the circuit isn't to be looked for, because the user has denied location. */
  detection: { phonePosition: Position | null } | null;
  /** For a file without a date. */
  enteredStart: string | null;
  isOverlapAccepted: boolean;
}

/** What reading the file has shown. */
export interface RunFacts {
  startedAt: string | null;
  durationMs: number;
  centre: Position | null;
  course: Course | null;
  fullLapTimesMs: number[];
  bestLapMs: number | null;
}

/** The step that a job is at, or how it has ended. From `upload` on, the run is a session. */
export type Stage = 'download' | 'read' | 'upload' | 'ready' | 'duplicate';

/** One file on its way to being a session. This is a stored format. */
export interface ImportJob extends Answers {
  /** Also the storage key of the raw file, which therefore never has to move. */
  id: string;
  fileName: string;
  sizeBytes: number;
  /** Null for a file that was picked on the phone, or opened with the app. */
  source: { loggerId: string; file: LoggerFile } | null;
  stage: Stage;
  /** A failed job stays at its stage until it is retried. */
  failure: { message: string; isBadFile: boolean } | null;
  /** Known once the phone has the whole file. */
  sessionId: string | null;
  facts: RunFacts | null;
  /** Reads that were begun since the last one that ended. */
  unfinishedReads: number;
  /** Noted before the lap files are written, so that an interrupted save leaves none behind. */
  sampleKeys: string[];
}

function fileNameOf(name: string): string {
  return name.trim().slice(0, MAX_NAME_LENGTH) || 'Recording';
}

export function sourceFileOf({ name, date }: Pick<LoggerFile, 'name' | 'date'>): string {
  return `${fileNameOf(name)} ${date}`;
}

export function newJob(id: string, name: string, sizeBytes: number, stage: Stage): ImportJob {
  return {
    id,
    fileName: fileNameOf(name),
    sizeBytes,
    stage,
    source: null,
    failure: null,
    sessionId: null,
    facts: null,
    unfinishedReads: 0,
    sampleKeys: [],
    assignment: null,
    detection: null,
    enteredStart: null,
    isOverlapAccepted: false,
  };
}

/** Whether the run exists only as this job, with no session yet. */
export function isUnsaved({ stage }: Pick<ImportJob, 'stage'>): boolean {
  return stage === 'download' || stage === 'read';
}
