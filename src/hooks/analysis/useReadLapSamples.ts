import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../lib/queryKeys';
import { decodeLapSamples } from '../../telemetry/laps/lapFile';
import type { LapSamples } from '../../telemetry/laps/lapSamples';
import { useTeamData } from '../core/useTeamData';

/** Reads a lap's samples through the query cache, so that screens decode each file once. */
export function useReadLapSamples(): (sampleKey: string) => Promise<LapSamples> {
  const queryClient = useQueryClient();
  const { files } = useTeamData();
  return (sampleKey) =>
    queryClient.fetchQuery({
      queryKey: queryKeys.lapSamples(sampleKey),
      queryFn: async () => decodeLapSamples(await files.read(sampleKey)),
      staleTime: Infinity,
    });
}
