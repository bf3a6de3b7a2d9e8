import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Analysis } from '../../services/analysis/analyseLaps';
import { useTheme } from '../../theme/ThemeProvider';
import type { Cursor } from '../charts/cursor';
import type { Trace } from '../charts/trace';
import { tracesOf } from './traces';
import { useCursor } from './useCursor';
import { useZoom, type Zoom } from './useZoom';

/** What the charts, the map, the corner table and the replay share. */
export interface Bench {
  analysis: Analysis;
  traces: Trace[];
  /** The lap that the cursor follows, the map colours and the corner table lists. */
  focus: Trace;
  setFocusId: (lapId: string) => void;
  /** What `focus` is held against. Null when it stands alone. */
  rival: Trace | null;
  zoom: Zoom;
  /** The time since the start line, the same for every lap. */
  clockMs: SharedValue<number>;
  cursor: Cursor;
}

export function useWorkbench(analysis: Analysis, firstCorner?: number): Bench {
  const theme = useTheme();
  const traces = useMemo(() => tracesOf(analysis, theme), [analysis, theme]);
  const [focusId, setFocusId] = useState<string>();
  const focus = traces.find(({ id, isReference }) => id === focusId && !isReference) ?? traces[0];
  const rival = traces.find((trace) => trace.isReference && trace !== focus) ?? null;
  const zoom = useZoom(analysis, firstCorner);
  const clockMs = useSharedValue(focus.lap.elapsedMs[zoom.span.fromM]);
  const cursor = useCursor(focus.lap, clockMs);
  return { analysis, traces, focus, setFocusId, rival, zoom, clockMs, cursor };
}
