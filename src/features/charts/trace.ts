import type { ComparedLap } from '../../telemetry/comparison/comparison';

/** A lap as the charts and the map draw it. */
export interface Trace {
  id: string;
  /** "Lap 3" or "Reference". */
  name: string;
  /** "L3" or "Ref". */
  shortName: string;
  color: string;
  /** The lengths of dashes and gaps. Undefined for a solid line. */
  dash: number[] | undefined;
  isReference: boolean;
  lap: ComparedLap;
}
