import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { writeXrz } from './formatWriters/writeXrz';
import { simulateRun } from './simulator/simulateRun';
import type { StandInFile } from './standIns/loggers/standInLogger';

const RUNS = [
  {
    name: 'a_0041.xrz',
    start: { hours: 9, minutes: 30 },
    lapTimesMs: [56_480, 53_640, 52_900, 52_310, 52_570, 53_120],
  },
  {
    name: 'a_0042.xrz',
    start: { hours: 10, minutes: 45 },
    lapTimesMs: [54_270, 52_460, 52_050, 51_800, 52_190],
  },
];

/** Two simulated runs on the morning of `day`. The same day always gives the same bytes. */
export function sampleFiles(day: Date): StandInFile[] {
  return RUNS.map(({ name, start, lapTimesMs }, index) => {
    const startedAt = set(startOfDay(day), start);
    const bytes = writeXrz(simulateRun({ lapTimesMs, startedAt, seed: index + 1 }));
    return { name, date: startedAt.toISOString(), bytes };
  });
}
