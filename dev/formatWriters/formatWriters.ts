import type { Recording } from '../../src/telemetry/recording';
import { writeAimCsv } from './writeAimCsv';
import { writeAlfanoCsv, writeAlfanoZip } from './writeAlfano';
import { writePlainCsv } from './writePlainCsv';
import { writeRaceBoxCsv } from './writeRaceBoxCsv';
import { writeRaceChronoCsv, writeRcz } from './writeRaceChrono';
import { writeRaceBoboVbo } from './writeVbo';
import { writeXrk } from './writeXrk';
import { writeXrz } from './writeXrz';

/** A writer that keeps the lap marks for each format, by the name that its reader gives it. */
export const FORMAT_WRITERS: Record<string, (recording: Recording) => Uint8Array> = {
  'AiM XRK': writeXrk,
  'AiM XRZ': writeXrz,
  'AiM CSV': writeAimCsv,
  'Alfano zip': writeAlfanoZip,
  'Alfano CSV': writeAlfanoCsv,
  VBO: writeRaceBoboVbo,
  'RaceBox CSV': writeRaceBoxCsv,
  'RaceChrono RCZ': writeRcz,
  'RaceChrono CSV': writeRaceChronoCsv,
  'Plain CSV': writePlainCsv,
};
