import { Failure } from '../../lib/errors';

/** A kart's XRZ of 25 MB, the largest file that the app takes, unpacks to about 56 MB. */
export const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
/** About 100 MB once read. The same XRZ holds half as many. */
const MAX_SAMPLES = 8_000_000;
/** Twice the longest endurance race, in time and in laps. */
const MAX_DURATION_MS = 48 * 60 * 60 * 1000;
const MAX_LAPS = 5000;
/** A racing car with its engine data has about a hundred. */
const MAX_CHANNELS = 500;

export function checkUnpackedSize(byteCount: number): void {
  if (byteCount <= MAX_UNPACKED_BYTES) return;
  throw new Failure('invalid', 'This file unpacks past the 64 MB limit. Export a shorter run.');
}

export function checkSampleCount(sampleCount: number): void {
  if (sampleCount <= MAX_SAMPLES) return;
  throw new Failure(
    'invalid',
    'This file holds more than the limit of 8 million values. Export a shorter run or fewer channels.',
  );
}

export function checkDuration(durationMs: number): void {
  if (durationMs <= MAX_DURATION_MS) return;
  throw new Failure(
    'invalid',
    'The times in this file span more than 48 hours. Export one run at a time.',
  );
}

export function checkLapCount(lapCount: number): void {
  if (lapCount <= MAX_LAPS) return;
  throw new Failure(
    'invalid',
    'This file marks more than the limit of 5,000 laps. Check its lap numbers, or export one run at a time.',
  );
}

export function checkChannelCount(channelCount: number): void {
  if (channelCount <= MAX_CHANNELS) return;
  throw new Failure('invalid', 'This file has more than the limit of 500 channels. Export fewer.');
}
