import { storageKeysOf } from '../../../domain/references';
import { stageOf, type Pause } from '../../telemetry/pause';
import { fileTitle, sessionToShare } from '../export/sessionToShare';
import type { RecordFiles } from '../files/recordFiles';
import type { OutgoingFile } from '../services';
import { referenceLap } from '../sessions/referenceLap';
import type { TeamContext } from '../teamContext';
import { encodeHandover, HANDOVER_EXTENSION } from './handoverFile';
import { parcelOf, type Parcel } from './parcel';
import type { Members } from './sealedZip';

/** Not `application/zip`, for which a chat app changes the file's ending to .zip. */
const MIME = 'application/octet-stream';

/** The share of the progress bar that reading the files takes. The rest is zipping them. */
const READING_SHARE = 0.2;

function sampleKeysOf(parcel: Parcel | null): string[] {
  return storageKeysOf(parcel?.records.filter(({ kind }) => kind === 'lap') ?? []);
}

async function thoseOnPhone(files: RecordFiles, storageKeys: string[]): Promise<string[]> {
  const sizes = await Promise.all(storageKeys.map(files.sizeOf));
  return storageKeys.filter((_, index) => sizes[index] !== null);
}

async function readAll(files: RecordFiles, storageKeys: string[], pause: Pause): Promise<Members> {
  const members: Members = new Map();
  for (const storageKey of storageKeys) {
    members.set(storageKey, await files.read(storageKey));
    await pause(members.size / storageKeys.length);
  }
  return members;
}

/** The one file that lets a team-mate study this session with no internet. */
export async function packHandover(
  { teamId, book, files, services }: TeamContext,
  sessionId: string,
  pause: Pause,
): Promise<OutgoingFile> {
  const records = book.records();
  const detail = sessionToShare(records, sessionId);
  const main = parcelOf(records, detail.session);
  const best = referenceLap(records, detail.session)?.session;
  const reference = best && best.id !== sessionId ? parcelOf(records, best) : null;

  // The session's own laps are fetched if need be. The rest goes along only if it is here.
  const extras = await thoseOnPhone(files, [main.session.rawKey, ...sampleKeysOf(reference)]);
  const storageKeys = [...sampleKeysOf(main), ...extras];
  const members = await readAll(files, storageKeys, stageOf(pause, 0, READING_SHARE));

  const handover = { teamId, main, reference, files: members };
  const bytes = await encodeHandover(handover, services.crypto, stageOf(pause, READING_SHARE, 1));
  return { name: fileTitle(detail) + HANDOVER_EXTENSION, mime: MIME, bytes };
}
