import type { LapSpan } from '../../recording';
import { lapSpan } from '../cleaning/lapSpans';
import { payloadsOf, type Payload, type XrkIndex } from './xrkIndex';

const LAP_BYTES = 20;
/** Loggers of 2015 and 2016 write a longer record, which doesn't say what kind of lap it was. */
const OLD_LAP_BYTES = 32;
export const XRK_LAP_KINDS = [undefined, 'out', 'full', 'in'] as const;
/** Samples that go on this long after the last lap mean that the in-lap was never written. */
const CUT_OFF_MS = 2000;

interface LapRecord {
  number: number;
  kind: LapSpan['kind'] | undefined;
  startMs: number;
  endMs: number;
}

function lapRecordOf({ bytes, view }: XrkIndex, { at, length }: Payload): LapRecord {
  const isOld = length >= OLD_LAP_BYTES;
  const endMs = view.getUint32(at + (isOld ? 28 : 16), true);
  return {
    number: view.getUint16(at + 2, true),
    kind: isOld ? undefined : XRK_LAP_KINDS[bytes[at + 13]],
    startMs: endMs - view.getUint32(at + 4, true),
    endMs,
  };
}

/** Whole laps, once each. The other segments are split times. */
function lapRecords(index: XrkIndex): LapRecord[] {
  const byNumber = new Map<number, LapRecord>();
  for (const payload of payloadsOf(index, 'LAP')) {
    if (payload.length < LAP_BYTES || index.bytes[payload.at + 1] !== 0) continue;
    const record = lapRecordOf(index, payload);
    if (!byNumber.has(record.number)) byNumber.set(record.number, record);
  }
  return [...byNumber.values()];
}

/** The laps on the logger's clock, on which the last sample is at `lastSampleMs`. */
export function xrkLaps(index: XrkIndex, lastSampleMs: number): LapSpan[] {
  return lapRecords(index).flatMap(({ number, kind, startMs, endMs }, n, records) => {
    if (n === 0) return lapSpan(kind ?? 'out', startMs, endMs);
    const endsTheRun = n === records.length - 1 && lastSampleMs < endMs + CUT_OFF_MS;
    const lap = lapSpan(kind ?? (endsTheRun ? 'in' : 'full'), startMs, endMs);

    // Laps chain exactly, so one whose record was damaged is the gap between its neighbours.
    const previous = records[n - 1];
    return number === previous.number + 2 ? [lapSpan('full', previous.endMs, startMs), lap] : lap;
  });
}
