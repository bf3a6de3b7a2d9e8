import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Session } from '../../../domain/records/session';
import type { Records } from '../../services/records/records';
import {
  filterChoices,
  withinChoices,
  type FilterChoices,
} from '../../services/sessions/filterChoices';
import {
  filterSessions,
  type ListedSession,
  type SessionFilter,
} from '../../services/sessions/sessionFilter';
import { trackDays } from '../../services/sessions/trackDays';
import { useTeamRecordsOfKinds } from '../records/useRecords';
import { useLinkedDriver } from './useLinkedDriver';
import { useToday } from './useToday';

export interface TeamSessions {
  sessions: readonly Session[];
  choices: FilterChoices;
}

interface FilteredSessions {
  listed: ListedSession[];
  filter: SessionFilter;
  setFilter: (filter: SessionFilter) => void;
}

function teamSessions(records: Records): TeamSessions {
  return { sessions: records.list('session'), choices: filterChoices(records) };
}

export function useTeamSessions(): UseQueryResult<TeamSessions> {
  return useTeamRecordsOfKinds(['session', 'driver', 'vehicle', 'circuit'], teamSessions);
}

/** A member who is linked to a driver starts on that driver. */
export function useFilteredSessions({ sessions, choices }: TeamSessions): FilteredSessions {
  const today = useToday();
  const driverId = useLinkedDriver()?.id;
  const [chosen, setFilter] = useState<SessionFilter | null>(null);
  const days = useMemo(() => trackDays(sessions), [sessions]);

  const filter = withinChoices(chosen ?? { driverId }, choices);
  return { listed: filterSessions(days, filter, today), filter, setFilter };
}
