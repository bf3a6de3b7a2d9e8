import type { SpeedUnit } from '../../../domain/records/personal';
import { Failure } from '../../lib/errors';
import { stageOf, type Pause } from '../../telemetry/pause';
import type { OutgoingFile } from '../services';
import type { TeamContext } from '../teamContext';
import { withSamples } from './exportedLaps';
import { lapTableCsv } from './lapTableCsv';
import { samplesCsv } from './samplesCsv';
import { fileTitle, sessionToShare } from './sessionToShare';

const CSV_MIME = 'text/csv';

interface ExportRequest extends Pick<TeamContext, 'book' | 'files'> {
  sessionId: string;
  speedUnit: SpeedUnit;
}

async function exportLapTable(request: ExportRequest, pause: Pause): Promise<OutgoingFile> {
  const { book, files, sessionId, speedUnit } = request;
  const detail = sessionToShare(book.records(), sessionId);
  const notes = book.records().where('note', 'sessionId', sessionId);
  // The times are worth having without the speeds, where the samples can't be had.
  const laps = await withSamples(detail.laps, files, stageOf(pause, 0, 0.8)).catch(
    (error: unknown) => {
      if (!(error instanceof Failure)) throw error;
      return detail.laps;
    },
  );
  const bytes = await lapTableCsv({ detail, laps, notes, speedUnit }, stageOf(pause, 0.8, 1));
  return { name: `${fileTitle(detail)} laps.csv`, mime: CSV_MIME, bytes };
}

async function exportSamples(request: ExportRequest, pause: Pause): Promise<OutgoingFile> {
  const { book, files, sessionId, speedUnit } = request;
  const detail = sessionToShare(book.records(), sessionId);
  const { startedAt } = detail.session;
  const laps = await withSamples(detail.laps, files, stageOf(pause, 0, 0.1));
  const bytes = await samplesCsv({ startedAt, laps, speedUnit }, stageOf(pause, 0.1, 1));
  return { name: `${fileTitle(detail)} samples.csv`, mime: CSV_MIME, bytes };
}

async function exportOriginal({ book, files, sessionId }: ExportRequest): Promise<OutgoingFile> {
  const { fileName, rawKey } = sessionToShare(book.records(), sessionId).session;
  return { name: fileName, mime: 'application/octet-stream', bytes: await files.read(rawKey) };
}

const EXPORTS = { lapTable: exportLapTable, samples: exportSamples, original: exportOriginal };
export type ExportKind = keyof typeof EXPORTS;

export function exportSession(
  kind: ExportKind,
  request: ExportRequest,
  pause: Pause,
): Promise<OutgoingFile> {
  return EXPORTS[kind](request, pause);
}
