import type { Driver } from '../../../domain/records/driver';
import type { Engine, Vehicle } from '../../../domain/records/garage';
import type { Conditions, Session } from '../../../domain/records/session';
import type { Setup } from '../../../domain/records/setup';
import { layoutName } from '../circuits/layoutName';
import { layoutOfSession } from '../circuits/layouts';
import { circuitName } from '../circuits/teamCircuits';
import type { Records } from '../records/records';
import { lapLines, type LapLine } from './lapLines';

/** A session with the records that it points at. Halfway through a sync, one can be missing. */
export interface SessionDetail {
  session: Session;
  driver: Driver | undefined;
  kart: Vehicle | undefined;
  engine: Engine | undefined;
  setup: Setup | undefined;
  circuitName: string;
  layout: { id: string; name: string } | null;
  laps: LapLine[];
  conditions: Conditions | undefined;
  areConditionsPending: boolean;
  noteCount: number;
  fileCount: number;
  isLocalCopy: boolean;
}

export function sessionDetail(records: Records, sessionId: string): SessionDetail | null {
  const session = records.get('session', sessionId);
  if (!session) return null;

  const layout = layoutOfSession(records, session);
  return {
    session,
    driver: records.get('driver', session.driverId),
    kart: records.get('vehicle', session.vehicleId),
    engine: records.get('engine', session.engineId),
    setup: records.get('setup', session.setupId),
    circuitName: circuitName(records, session.circuitId),
    layout: layout && { id: layout.id, name: layoutName(records, layout) },
    laps: lapLines(records, session),
    conditions: records.get('conditions', sessionId),
    areConditionsPending: records.isPending('conditions', sessionId),
    noteCount: records.where('note', 'sessionId', sessionId).length,
    fileCount: records.where('fileAsset', 'ownerId', sessionId).length,
    isLocalCopy: records.isLocalCopy('session', sessionId),
  };
}
