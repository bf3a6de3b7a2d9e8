import { CancelledError, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Session } from '../../../domain/records/session';
import { queryKeys } from '../../lib/queryKeys';
import { wholeRunOf, type WholeRun } from '../../services/analysis/wholeRun';
import { pauseForScreen } from '../../services/pauseForScreen';
import { readRecording } from '../../telemetry/formats/readRecording';
import { stageOf } from '../../telemetry/pause';
import { useTeamData } from '../core/useTeamData';

const READING_SHARE = 0.7;

interface Reading {
  /** Its data is null for a recording without GPS. */
  query: UseQueryResult<WholeRun | null>;
  fractionDone: number;
}

/** Reads a session's raw file again, since its laps don't cover all of it. */
export function useWholeRun({ rawKey, fileName }: Session, mostLinePoints: number): Reading {
  const { files } = useTeamData();
  const [fractionDone, setFractionDone] = useState(0);
  const query = useQuery({
    queryKey: queryKeys.recording(rawKey),
    staleTime: Infinity,
    // Megabytes for a long run.
    gcTime: 0,
    async queryFn({ signal }) {
      const file = { name: fileName, bytes: await files.read(rawKey) };
      const pause = pauseForScreen((fraction) => {
        if (signal.aborted) throw new CancelledError();
        setFractionDone(fraction);
      });
      const { gps } = await readRecording(file, stageOf(pause, 0, READING_SHARE));
      return gps && wholeRunOf(gps, mostLinePoints, stageOf(pause, READING_SHARE, 1));
    },
  });
  return { query, fractionDone };
}
