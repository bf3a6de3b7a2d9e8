import type { Conditions } from '../../domain/records/session';
import type { RecordingFile } from '../../src/telemetry/recording';
import { writeXrz } from '../formatWriters/writeXrz';
import { simulateRun } from '../simulator/simulateRun';
import { daysAgoAt } from './daysAgoAt';
import { JUNIOR, SENIOR, type Entry } from './demoGarage';

interface DemoRun {
  entry: Entry;
  startedAt: string;
  lapTimesMs: number[];
  conditions?: Partial<Conditions>;
  note?: string;
}

const RUNS: DemoRun[] = [
  {
    entry: JUNIOR,
    startedAt: daysAgoAt(49, '10:05'),
    lapTimesMs: [57_920, 54_610, 54_180, 53_940, 54_320, 54_050],
  },
  {
    entry: JUNIOR,
    startedAt: daysAgoAt(35, '09:40'),
    lapTimesMs: [63_850, 61_920, 61_370, 61_540, 62_010],
    conditions: { purpose: 'practice', surface: 'wet', airTemperatureC: 12 },
    note: 'Stay off the rubber in the wet. The outside line had more grip.',
  },
  {
    entry: JUNIOR,
    startedAt: daysAgoAt(35, '14:15'),
    lapTimesMs: [55_470, 53_810, 53_420, 53_560, 59_240, 53_690],
    conditions: { purpose: 'practice', surface: 'dry' },
  },
  {
    entry: JUNIOR,
    startedAt: daysAgoAt(21, '11:30'),
    lapTimesMs: [54_860, 53_120, 52_880, 52_740, 52_950, 53_010],
    conditions: { purpose: 'heat', surface: 'dry', airTemperatureC: 17 },
    note: 'The 82 pulls much better out of the slow corners. Keep it.',
  },
  {
    entry: SENIOR,
    startedAt: daysAgoAt(21, '12:10'),
    lapTimesMs: [53_380, 51_720, 51_410, 51_290, 51_530],
  },
  {
    entry: JUNIOR,
    startedAt: daysAgoAt(1, '10:20'),
    lapTimesMs: [54_390, 52_760, 52_430, 52_120, 52_380, 52_290],
    conditions: { purpose: 'qualifying', surface: 'dry', airTemperatureC: 19 },
    note: 'A personal best. You found a gap and used it.',
  },
  {
    entry: SENIOR,
    startedAt: daysAgoAt(1, '11:20'),
    lapTimesMs: [52_970, 51_340, 50_960, 51_080, 51_170],
    conditions: { purpose: 'heat', surface: 'dry', airTemperatureC: 21 },
  },
  {
    entry: JUNIOR,
    startedAt: daysAgoAt(1, '15:20'),
    lapTimesMs: [54_720, 53_050, 52_810, 52_640, 52_930, 52_770],
    conditions: { purpose: 'final', surface: 'dry', airTemperatureC: 24, hotPressureRearBar: 0.84 },
    note: 'The track was slower in the heat. Smoother steering will save the rear tyres.',
  },
];

/** Simulated runs from the last two months, oldest first. */
export function demoRuns(): (DemoRun & { file: RecordingFile })[] {
  return RUNS.map((run, index) => {
    const plan = {
      lapTimesMs: run.lapTimesMs,
      startedAt: new Date(run.startedAt),
      seed: 9 + index,
    };
    return { ...run, file: { name: `a_00${29 + index}.xrz`, bytes: writeXrz(simulateRun(plan)) } };
  });
}
