import { millisecondsInHour } from 'date-fns/constants';
import type { Engine } from '../../../domain/records/garage';
import type { Run } from '../../../domain/records/session';
import { latestFirst } from '../../lib/order';
import type { Records } from '../records/records';
import { runningTimeMs, runsAfter } from './runningTime';

type Reading = Pick<Engine, 'hours' | 'hoursReadAt'>;

/** Dated before any run, so that every run counts. */
export const NO_READING: Reading = { hours: 0, hoursReadAt: new Date(0).toISOString() };

export interface EngineRun {
  run: Run;
  kartName: string | undefined;
  /** False once the session has gone with its driver or kart. */
  hasSession: boolean;
}

export interface EngineLog {
  engine: Engine;
  hours: number;
  hasReading: boolean;
  /** The runs that add to the reading, latest first. */
  runs: EngineRun[];
  runsMs: number;
  /** How many runs the reading already includes. */
  earlierRunCount: number;
  pending: boolean;
}

/** Teams own several engines of one model, so the serial is part of the name. */
export function engineName({ model, serial }: Engine): string {
  return serial === '' ? model : `${model} (${serial})`;
}

/** The entered reading, and the runs that started after it. */
export function engineHours(records: Records, engine: Engine): number {
  const runs = runsAfter(records.where('run', 'engineId', engine.id), engine.hoursReadAt);
  return engine.hours + runningTimeMs(runs) / millisecondsInHour;
}

export function readingOf(hours: number | null, now: Date): Reading {
  return hours === null ? NO_READING : { hours, hoursReadAt: now.toISOString() };
}

export function engineLog(records: Records, engineId: string | null): EngineLog | null {
  const engine = records.get('engine', engineId);
  if (!engine) return null;

  const allRuns = records.where('run', 'engineId', engine.id);
  const counted = runsAfter(allRuns, engine.hoursReadAt);
  return {
    engine,
    hours: engineHours(records, engine),
    hasReading: engine.hoursReadAt !== NO_READING.hoursReadAt,
    runs: latestFirst(counted).map((run) => ({
      run,
      kartName: records.get('vehicle', run.vehicleId)?.name,
      hasSession: records.get('session', run.id) !== undefined,
    })),
    runsMs: runningTimeMs(counted),
    earlierRunCount: allRuns.length - counted.length,
    pending: records.isPending('engine', engine.id),
  };
}
