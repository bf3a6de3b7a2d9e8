import { useMemo } from 'react';
import { areaOf, planeOf, type Area } from '../../map/projection';
import { flattestTurnDeg } from '../../map/turning';
import type { Bench } from '../useWorkbench';
import { mappedLap, type MappedLap } from './mappedLap';

interface MappedLaps {
  laps: MappedLap[];
  area: Area;
  turnDeg: number;
}

/** The laps on a map that is turned to fill its frame, which is wide unless `isUpright`. */
export function useMappedLaps({ analysis, traces }: Bench, isUpright: boolean): MappedLaps {
  const loop = analysis.course.path;
  return useMemo(() => {
    const turnDeg = flattestTurnDeg(loop) - (isUpright ? 90 : 0);
    const laps = traces.map((trace) => mappedLap(trace, planeOf(loop), turnDeg));
    return { laps, turnDeg, area: areaOf(laps.flatMap(({ points }) => points)) };
  }, [loop, traces, isUpright]);
}
