import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '../../lib/queryKeys';
import { analyseLaps, type AnalysisOutcome } from '../../services/analysis/analyseLaps';
import type { Selection } from '../../services/analysis/selection';
import { pauseForScreen } from '../../services/pauseForScreen';
import { useReadLapSamples } from './useReadLapSamples';

/** The last outcome stays while another reference is worked out, so zoom and cursor stay too. */
export function useAnalysis(selection: Selection): UseQueryResult<AnalysisOutcome> {
  const readSamples = useReadLapSamples();
  return useQuery({
    queryKey: queryKeys.comparison(selection),
    queryFn: () => analyseLaps(selection, readSamples, pauseForScreen()),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // An outcome can say that a lap isn't on the phone, which may be untrue at the next visit.
    gcTime: 0,
  });
}
