import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/files';
import { Failure } from '../../lib/errors';
import { stageOf, type Pause } from '../pause';
import type { Recording, RecordingFile } from '../recording';
import { isAimCsv, readAimCsv } from './aim/readAimCsv';
import { isXrk, readXrk } from './aim/readXrk';
import { inflate, isZlib } from './archives/inflate';
import { openTable } from './tables/table';
import { notARecording, refuseOtherFormats } from './unsupported';

/** Unpacking is this much of the work of reading an archive. */
const UNPACKING_SHARE = 0.75;

async function readXrz(packed: Uint8Array, pause: Pause): Promise<Recording> {
  const bytes = await inflate(packed, stageOf(pause, 0, UNPACKING_SHARE));
  if (!isXrk(bytes)) throw notARecording();
  return readXrk(bytes, 'AiM XRZ', stageOf(pause, UNPACKING_SHARE, 1));
}

async function readText({ bytes }: RecordingFile, pause: Pause): Promise<Recording> {
  const table = openTable(bytes);
  if (isAimCsv(table)) return readAimCsv(table, pause);
  refuseOtherFormats(table.topText);
  throw notARecording();
}

/** Reads a file of any format, told by its content. A refusal is an `invalid` `Failure`. */
export async function readRecording(file: RecordingFile, pause: Pause): Promise<Recording> {
  const { bytes } = file;
  if (bytes.length === 0) throw new Failure('invalid', 'This file is empty.');
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('invalid', FILE_TOO_LARGE_MESSAGE);
  if (isXrk(bytes)) return readXrk(bytes, 'AiM XRK', pause);
  if (isZlib(bytes)) return readXrz(bytes, pause);
  return readText(file, pause);
}
