import { groups, least } from 'd3-array';
import type { Layout } from '../../../domain/records/circuit';
import type { Driver } from '../../../domain/records/driver';
import type { Session } from '../../../domain/records/session';
import type { Circuit, CircuitShape } from '../../circuits/circuit';
import { latestFirst } from '../../lib/order';
import { fastestFirst, withBestLaps, type SessionLap } from '../laps/bestLap';
import type { Records } from '../records/records';
import { layoutName } from './layoutName';
import { layoutOfSession, layoutsAt, sessionsOnLayout } from './layouts';
import { isSketch } from './sketchId';
import { findCircuit, shapeOfLayout } from './teamCircuits';

export interface DriverBest extends SessionLap {
  driver: Driver;
}

export interface Results {
  /** Latest first. */
  sessions: Session[];
  /** Fastest first. */
  bests: DriverBest[];
}

export interface LayoutDetail extends Results {
  layout: Layout;
  name: string;
  shape: CircuitShape;
  isSketch: boolean;
  isPending: boolean;
}

export interface CircuitDetail {
  circuit: Circuit;
  isPending: boolean;
  layouts: LayoutDetail[];
  /** Of the sessions that no GPS puts on a layout. */
  withoutLayout: Results;
  sessionCount: number;
}

function resultsOf(records: Records, sessions: readonly Session[]): Results {
  const bests = groups(sessions, ({ driverId }) => driverId).flatMap(([driverId, own]) => {
    const driver = records.get('driver', driverId);
    const best = least(withBestLaps(records, own), fastestFirst);
    return driver && best ? { ...best, driver } : [];
  });
  return { sessions: latestFirst(sessions), bests: bests.sort(fastestFirst) };
}

function layoutDetail(records: Records, layout: Layout): LayoutDetail {
  return {
    layout,
    name: layoutName(records, layout),
    shape: shapeOfLayout(layout),
    isSketch: isSketch(layout),
    isPending: records.isPending('layout', layout.id),
    ...resultsOf(records, sessionsOnLayout(records, layout)),
  };
}

export function circuitDetail(records: Records, circuitId: string): CircuitDetail | null {
  const circuit = findCircuit(records, circuitId);
  if (!circuit) return null;

  const sessions = records.where('session', 'circuitId', circuitId);
  const unplaced = sessions.filter((session) => !layoutOfSession(records, session));
  return {
    circuit,
    isPending: records.isPending('circuit', circuitId),
    layouts: layoutsAt(records, circuitId).map((layout) => layoutDetail(records, layout)),
    withoutLayout: resultsOf(records, unplaced),
    sessionCount: sessions.length,
  };
}
