import type { Layout } from '../../../domain/records/circuit';
import type { Lap, Session } from '../../../domain/records/session';
import { layoutOfSession } from '../circuits/layouts';
import type { SessionLap } from '../laps/bestLap';
import { isValidLap } from '../laps/lapValidity';
import type { Records } from '../records/records';
import { comparableLaps, referenceLap } from '../sessions/referenceLap';

/** Why a session has no debrief. */
export type Obstacle = 'noLaps' | 'noGps' | 'noReference' | 'noValidLap';

export interface DebriefLaps {
  layout: Layout;
  /** The session's valid laps with samples. */
  laps: Lap[];
  /** The driver's best on the layout, which can be one of `laps`. */
  reference: SessionLap;
}

interface DebriefPlan extends DebriefLaps {
  /** The driver's best on this session's surface. Null where that is the reference anyway. */
  sameSurfaceReference: SessionLap | null;
}

/** What a session's debrief compares, from the records alone. */
export function debriefPlan(records: Records, session: Session): DebriefPlan | Obstacle {
  const sampled = comparableLaps(records, session);
  if (sampled.length === 0) {
    const isTimed = records
      .where('lap', 'sessionId', session.id)
      .some(({ kind }) => kind === 'full');
    return isTimed ? 'noGps' : 'noLaps';
  }

  const layout = layoutOfSession(records, session);
  const reference = referenceLap(records, session);
  if (!layout || !reference) return 'noReference';

  const laps = sampled.filter((lap) => isValidLap(records, lap));
  if (laps.length === 0) return 'noValidLap';

  const onSameSurface = referenceLap(records, session, { sameSurface: true });
  const sameSurfaceReference = onSameSurface?.lap === reference.lap ? null : onSameSurface;
  return { layout, laps, reference, sameSurfaceReference };
}
