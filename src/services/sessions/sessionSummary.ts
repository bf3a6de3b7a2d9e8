import type { Driver } from '../../../domain/records/driver';
import type { Vehicle } from '../../../domain/records/garage';
import type { Conditions, Lap, Session } from '../../../domain/records/session';
import { circuitName } from '../circuits/teamCircuits';
import { bestLap } from '../laps/bestLap';
import type { Records } from '../records/records';

/** What a list says about a session. Halfway through a sync, its driver or kart can be missing. */
export interface SessionSummary {
  session: Session;
  driver: Driver | undefined;
  kart: Vehicle | undefined;
  circuitName: string;
  conditions: Conditions | undefined;
  bestLap: Lap | undefined;
}

export function sessionSummary(records: Records, session: Session): SessionSummary {
  return {
    session,
    driver: records.get('driver', session.driverId),
    kart: records.get('vehicle', session.vehicleId),
    circuitName: circuitName(records, session.circuitId),
    conditions: records.get('conditions', session.id),
    bestLap: bestLap(records, session.id),
  };
}
