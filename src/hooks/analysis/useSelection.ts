import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Session } from '../../../domain/records/session';
import {
  lapOffers,
  referenceOffers,
  sessionOffers,
  type ReferenceOffer,
  type SessionOffer,
} from '../../services/analysis/referenceOffers';
import {
  selectionOf,
  type DrivenLap,
  type ReferenceChoice,
  type Selection,
} from '../../services/analysis/selection';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';

/** Follows the records, so the driver's best changes as laps are marked valid or invalid. */
export function useSelection(
  lapIds: string[],
  choice: ReferenceChoice | null,
): UseQueryResult<Selection | null> {
  return useTeamRecords(
    useCallback((records: Records) => selectionOf(records, lapIds, choice), [lapIds, choice]),
  );
}

export function useReferenceOffers(selection: Selection): ReferenceOffer[] {
  const select = useCallback(
    (records: Records) => referenceOffers(records, selection),
    [selection],
  );
  return useTeamRecords(select).data ?? [];
}

export function useSessionOffers(session: Session): SessionOffer[] {
  const select = useCallback((records: Records) => sessionOffers(records, session), [session]);
  return useTeamRecords(select).data ?? [];
}

export function useLapOffers(session: Session): DrivenLap[] {
  return useTeamRecords((records) => lapOffers(records, session)).data ?? [];
}
