import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Equipment, Vehicle } from '../../../domain/records/garage';
import type { PressureUnit } from '../../../domain/records/personal';
import type { Conditions } from '../../../domain/records/session';
import type { Setup } from '../../../domain/records/setup';
import { setupHistory, setupToCopy, type SetupVersion } from '../../services/garage/setupHistory';
import type { Records } from '../../services/records/records';
import { useTeamRecords } from '../records/useRecords';
import { usePreferences } from '../settings/usePreferences';

/** What it takes, beside a setup itself, to put its values into words. */
export interface SetupTerms {
  pressureUnit: PressureUnit;
  equipment: readonly Equipment[];
}

export interface SessionSetup {
  setup: Setup | undefined;
  conditions: Conditions | undefined;
}

export function useSetupTerms(): SetupTerms {
  const { pressureUnit } = usePreferences();
  const { data: equipment = [] } = useTeamRecords((records) => records.list('equipment'));
  return { pressureUnit, equipment };
}

export function useSetupHistory(vehicleId: string): UseQueryResult<SetupVersion[]> {
  return useTeamRecords(useCallback((records) => setupHistory(records, vehicleId), [vehicleId]));
}

export function useSetupVersion(
  setupId: string,
): UseQueryResult<{ kart: Vehicle; version: SetupVersion } | null> {
  const select = useCallback(
    (records: Records) => {
      const kart = records.get('vehicle', records.get('setup', setupId)?.vehicleId ?? null);
      if (!kart) return null;
      const version = setupHistory(records, kart.id).find(({ setup }) => setup.id === setupId);
      return version ? { kart, version } : null;
    },
    [setupId],
  );
  return useTeamRecords(select);
}

export function useSetupToCopy(
  vehicleId: string,
  setupId: string | null,
): UseQueryResult<{ kart: Vehicle; original: Setup | null } | null> {
  return useTeamRecords((records) => {
    const kart = records.get('vehicle', vehicleId);
    return kart ? { kart, original: setupToCopy(records, vehicleId, setupId) } : null;
  });
}

export function useSessionSetups(sessionIds: readonly string[]): UseQueryResult<SessionSetup[]> {
  return useTeamRecords((records) =>
    sessionIds.map((id) => ({
      setup: records.get('setup', records.get('session', id)?.setupId ?? null),
      conditions: records.get('conditions', id),
    })),
  );
}
