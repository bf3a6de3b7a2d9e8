import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { Session } from '../../../domain/records/session';
import { debriefPlan, type Obstacle } from '../../services/debrief/debriefPlan';
import type { SessionDebrief } from '../../services/debrief/sessionDebrief';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';
import { useDebriefQuery } from './useDebriefQuery';

export interface DebriefState {
  /** While there is one, the query doesn't run. */
  obstacle: Obstacle | null;
  query: UseQueryResult<SessionDebrief>;
  /** Offered where the driver's best lap was set on another surface. */
  sameSurface: { value: boolean; onChange: (value: boolean) => void } | null;
}

export function useDebrief(session: Session): DebriefState {
  const [wantsSameSurface, setWantsSameSurface] = useState(false);
  const { data } = useTeamRecords(
    useCallback((records: Records) => debriefPlan(records, session), [session]),
  );
  const plan = typeof data === 'object' ? data : null;
  const chosen = wantsSameSurface ? plan?.sameSurfaceReference : null;
  const query = useDebriefQuery(plan && { ...plan, reference: chosen ?? plan.reference });

  return {
    obstacle: typeof data === 'string' ? data : null,
    query,
    sameSurface: plan?.sameSurfaceReference
      ? { value: wantsSameSurface, onChange: setWantsSameSurface }
      : null,
  };
}
