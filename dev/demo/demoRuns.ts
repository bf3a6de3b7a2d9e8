import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { RecordingFile } from '../../src/telemetry/recording';
import { writeXrz } from '../formatWriters/writeXrz';
import { simulateRun } from '../simulator/simulateRun';
import { JUNIOR, SENIOR, type Entry } from './demoGarage';

const RUNS = [
  {
    entry: JUNIOR,
    daysAgo: 49,
    hours: 10,
    lapTimesMs: [57_920, 54_610, 54_180, 53_940, 54_320, 54_050],
  },
  {
    entry: JUNIOR,
    daysAgo: 35,
    hours: 14,
    lapTimesMs: [55_470, 53_810, 53_420, 53_560, 59_240, 53_690],
  },
  {
    entry: JUNIOR,
    daysAgo: 21,
    hours: 11,
    lapTimesMs: [54_860, 53_120, 52_880, 52_740, 52_950, 53_010],
  },
  { entry: SENIOR, daysAgo: 21, hours: 12, lapTimesMs: [53_380, 51_720, 51_410, 51_290, 51_530] },
  {
    entry: JUNIOR,
    daysAgo: 1,
    hours: 10,
    lapTimesMs: [54_390, 52_760, 52_430, 52_120, 52_380, 52_290],
  },
  { entry: SENIOR, daysAgo: 1, hours: 11, lapTimesMs: [52_970, 51_340, 50_960, 51_080, 51_170] },
  {
    entry: JUNIOR,
    daysAgo: 1,
    hours: 15,
    lapTimesMs: [54_720, 53_050, 52_810, 52_640, 52_930, 52_770],
  },
];

/** Simulated runs from the last two months, oldest first. */
export function demoRuns(): { entry: Entry; file: RecordingFile }[] {
  return RUNS.map(({ entry, daysAgo, hours, lapTimesMs }, index) => {
    const startedAt = set(subDays(new Date(), daysAgo), { hours, minutes: 20, seconds: 0 });
    const bytes = writeXrz(simulateRun({ lapTimesMs, startedAt, seed: 10 + index }));
    return { entry, file: { name: `a_00${30 + index}.xrz`, bytes } };
  });
}
