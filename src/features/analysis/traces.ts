import type { AnalysedLap, Analysis } from '../../services/analysis/analyseLaps';
import type { Theme } from '../../theme/ThemeProvider';
import type { Trace } from '../charts/trace';

/** Solid, long dashes, dots, and dash-dot: laps stay apart in sunlight, and without colour sight. */
const LAP_DASHES = [undefined, [12, 3], [2, 2], [8, 2, 2, 2]];
const REFERENCE_DASH = [4, 4];

type Palette = Pick<Theme, 'colors' | 'traces'>;

function lapTrace({ lap, compared }: AnalysedLap, index: number, { traces }: Palette): Trace {
  return {
    id: lap.id,
    name: `Lap ${lap.number}`,
    shortName: `L${lap.number}`,
    color: traces[index % traces.length],
    dash: LAP_DASHES[index % LAP_DASHES.length],
    isReference: false,
    lap: compared,
  };
}

function referenceTrace({ lap, compared }: AnalysedLap, { colors }: Palette): Trace {
  return {
    id: lap.id,
    name: 'Reference',
    shortName: 'Ref',
    color: colors.text,
    dash: REFERENCE_DASH,
    isReference: true,
    lap: compared,
  };
}

/** The laps, and then the reference. */
export function tracesOf({ laps, reference }: Analysis, palette: Palette): Trace[] {
  const traces = laps.map((lap, index) => lapTrace(lap, index, palette));
  return reference ? [...traces, referenceTrace(reference, palette)] : traces;
}
