import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isFailure } from '../../lib/errors';
import { queryKeys } from '../../lib/queryKeys';
import type { DebriefLaps } from '../../services/debrief/debriefPlan';
import { sessionDebrief, type SessionDebrief } from '../../services/debrief/sessionDebrief';
import { pauseForScreen } from '../../services/pauseForScreen';
import type { Pause } from '../../telemetry/pause';
import { useReadLapSamples } from '../analysis/useReadLapSamples';
import { useSyncStatus } from '../sync/useSync';

/** Leaves out the layout's long path, which only changes together with its start line. */
function inputsOf({ layout, laps, reference }: DebriefLaps): object {
  const { id, startLine, corners } = layout;
  return { id, startLine, corners, reference, sampleKeys: laps.map((lap) => lap.sampleKey) };
}

/** Ends the work once nobody waits for it, as after a second change of validity. */
function pauseUntilCancelled(signal: AbortSignal): Pause {
  const pause = pauseForScreen();
  return async (fractionDone) => {
    await pause(fractionDone);
    if (signal.aborted) throw new Error('The debrief is no longer wanted.');
  };
}

export function useDebriefQuery(plan: DebriefLaps | null): UseQueryResult<SessionDebrief> {
  const read = useReadLapSamples();
  const query = useQuery({
    queryKey: queryKeys.insights(plan ? inputsOf(plan) : {}),
    queryFn: plan
      ? ({ signal }) => sessionDebrief(plan, read, pauseUntilCancelled(signal))
      : skipToken,
    staleTime: Infinity,
    // The lap table would jump from under the finger if the card gave way while it is worked out.
    placeholderData: plan ? keepPreviousData : undefined,
  });

  const { lastSyncAt } = useSyncStatus();
  const fetchWhatWasMissing = useEffectEvent(() => {
    if (isFailure(query.error, 'offline') || query.data?.referenceUse === 'notOnPhone') {
      void query.refetch({ cancelRefetch: false });
    }
  });
  useEffect(() => fetchWhatWasMissing(), [lastSyncAt]);

  return query;
}
