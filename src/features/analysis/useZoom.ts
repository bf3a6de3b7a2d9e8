import { useMemo, useState } from 'react';
import type { Analysis } from '../../services/analysis/analyseLaps';
import type { CornerStretch, Span } from '../../telemetry/comparison/comparison';
import { widthOf } from '../charts/spans';

/** A corner is kept by its number, because its stretch shifts with the reference. */
type Target = { corner?: number; span?: Span };

/** The part of the lap that the charts, the map and the replay show. */
export interface Zoom {
  span: Span;
  corner: CornerStretch | undefined;
  isWholeLap: boolean;
  toSpan: (span: Span) => void;
  toCorner: (n: number) => void;
  toWholeLap: () => void;
}

export function useZoom({ lengthM, stretches }: Analysis, firstCorner?: number): Zoom {
  const [target, setTarget] = useState<Target>({ corner: firstCorner });
  return useMemo(() => {
    const corner = stretches.find(({ n }) => n === target.corner);
    // A team-mate's edit of the layout can make the lap shorter.
    const pinched = target.span && target.span.toM <= lengthM ? target.span : undefined;
    const { fromM, toM } = corner ?? pinched ?? { fromM: 0, toM: lengthM };
    return {
      span: { fromM, toM },
      corner,
      isWholeLap: widthOf({ fromM, toM }) === lengthM,
      toSpan: (span) => setTarget({ span }),
      toCorner: (n) => setTarget({ corner: n }),
      toWholeLap: () => setTarget({}),
    };
  }, [target, lengthM, stretches]);
}
