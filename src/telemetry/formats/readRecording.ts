import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '../../../domain/files';
import { Failure, isFailure } from '../../lib/errors';
import { stageOf, type Pause } from '../pause';
import type { Recording, RecordingFile } from '../recording';
import { isAimCsv, readAimCsv } from './aim/readAimCsv';
import { isXrk, readXrk } from './aim/readXrk';
import { isAlfanoCsv, readAlfanoCsv } from './alfano/readAlfanoCsv';
import { isAlfanoMember, isAlfanoZip, readAlfanoZip } from './alfano/readAlfanoZip';
import { inflate, isZlib } from './archives/inflate';
import { damagedArchive, isCutOff, isZip, unzip, type ZipMember } from './archives/unzip';
import { isRaceChronoCsv, readRaceChronoCsv } from './raceChrono/readRaceChronoCsv';
import { isRcz, isRczMember, readRcz } from './raceChrono/readRcz';
import { isPlainCsv, readPlainCsv } from './readPlainCsv';
import { isRaceBoxCsv, readRaceBoxCsv } from './readRaceBoxCsv';
import { openTable } from './tables/table';
import { notARecording, otherZip, refuseOtherFormats } from './unsupported';
import { isVbo, readVbo } from './vbo/readVbo';

/** Unpacking is this much of the work of reading an archive. */
const UNPACKING_SHARE = 0.75;

async function readXrz(packed: Uint8Array, pause: Pause): Promise<Recording> {
  const bytes = await inflate(packed, stageOf(pause, 0, UNPACKING_SHARE));
  if (!isXrk(bytes)) throw bytes.length === 0 ? damagedArchive() : notARecording();
  return readXrk(bytes, 'AiM XRZ', stageOf(pause, UNPACKING_SHARE, 1));
}

async function readMembers(members: ZipMember[], pause: Pause): Promise<Recording> {
  if (isAlfanoZip(members)) return readAlfanoZip(members, pause);
  if (isRcz(members)) return readRcz(members, pause);
  throw otherZip(members.map(({ name }) => name));
}

async function readZip(packed: Uint8Array, pause: Pause): Promise<Recording> {
  const isWanted = (name: string): boolean => isAlfanoMember(name) || isRczMember(name);
  const members = await unzip(packed, isWanted, stageOf(pause, 0, UNPACKING_SHARE));
  try {
    const recording = await readMembers(members, stageOf(pause, UNPACKING_SHARE, 1));
    // With its positions cut off, it would pass for a whole run that was driven indoors.
    if (!recording.gps && isCutOff(packed)) throw damagedArchive();
    return recording;
  } catch (error) {
    throw isFailure(error, 'invalid') && isCutOff(packed) ? damagedArchive(error) : error;
  }
}

async function readText({ name, bytes }: RecordingFile, pause: Pause): Promise<Recording> {
  const table = openTable(bytes);
  await pause(0);
  if (isVbo(table)) return readVbo(openTable(bytes, ' '), pause);
  if (isAimCsv(table)) return readAimCsv(table, pause);
  if (isAlfanoCsv(table)) return readAlfanoCsv(table, name, pause);
  if (isRaceBoxCsv(table)) return readRaceBoxCsv(table, pause);
  if (isRaceChronoCsv(table)) return readRaceChronoCsv(table, pause);
  refuseOtherFormats(table.topText);
  if (isPlainCsv(table)) return readPlainCsv(table, pause);
  throw notARecording();
}

/** Reads a file of any format, told by its content. A refusal is an `invalid` `Failure`. */
export async function readRecording(file: RecordingFile, pause: Pause): Promise<Recording> {
  const { bytes } = file;
  if (bytes.length === 0) throw new Failure('invalid', 'This file is empty.');
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('invalid', FILE_TOO_LARGE_MESSAGE);
  if (isXrk(bytes)) return readXrk(bytes, 'AiM XRK', pause);
  if (isZlib(bytes)) return readXrz(bytes, pause);
  if (isZip(bytes)) return readZip(bytes, pause);
  return readText(file, pause);
}
