import { zlibSync } from 'fflate';
import type { Recording } from '../../src/telemetry/recording';
import { writeXrk } from './writeXrk';

/** What a MyChron stores and serves. */
export function writeXrz(recording: Recording): Uint8Array {
  return zlibSync(writeXrk(recording));
}
