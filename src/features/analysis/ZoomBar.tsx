import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components/ui';
import { formatDelta } from '../../helpers/format';
import { mostTextScale } from '../../theme/tokens';
import { toneOfDelta } from '../charts/readings';
import { SHORTEST_SPAN_M, spanAround, widthOf } from '../charts/spans';
import type { Bench } from './useWorkbench';
import type { Zoom } from './useZoom';

const ZOOM_STEP = 2;

function nameOf({ corner, isWholeLap, span }: Zoom): string {
  if (corner) return `Turn ${corner.n}`;
  return isWholeLap ? 'Whole lap' : `${widthOf(span)} m`;
}

/** Steps from corner to corner and zooms, and says what the part in view gains or loses. */
export function ZoomBar({ bench }: { bench: Bench }): ReactElement {
  const { analysis, focus, rival, zoom, cursor } = bench;
  const { stretches, lengthM } = analysis;
  const { span, corner, isWholeLap } = zoom;
  const deltaMs = focus.lap.deltaMs[span.toM] - focus.lap.deltaMs[span.fromM];

  function step(direction: -1 | 1): void {
    const cursorM = cursor.metre.get();
    const index = corner
      ? stretches.indexOf(corner) + direction
      : stretches.findIndex(({ toM }) => cursorM <= toM) + Math.min(direction, 0);
    zoom.toCorner(stretches[(index + stretches.length) % stretches.length].n);
  }

  function zoomBy(factor: number): void {
    zoom.toSpan(spanAround(cursor.metre.get(), 0.5, widthOf(span) / factor, lengthM));
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Previous corner"
        disabled={stretches.length === 0}
        onPress={() => step(-1)}
      />
      <View accessible aria-live="polite" style={styles.name}>
        <Text variant="label" medium numberOfLines={1} maxFontSizeMultiplier={mostTextScale.tight}>
          {nameOf(zoom)}
        </Text>
        {rival && !isWholeLap && (
          <Text
            variant="caption"
            color={toneOfDelta(deltaMs)}
            tabular
            maxFontSizeMultiplier={mostTextScale.tight}
          >
            {formatDelta(deltaMs)} s
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next corner"
        disabled={stretches.length === 0}
        onPress={() => step(1)}
      />
      <IconButton
        icon="remove-circle-outline"
        label="Zoom out"
        disabled={isWholeLap}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="add-circle-outline"
        label="Zoom in"
        disabled={widthOf(span) <= SHORTEST_SPAN_M}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
      <IconButton
        icon="scan-outline"
        label="Show whole lap"
        disabled={isWholeLap}
        onPress={zoom.toWholeLap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, alignItems: 'center' },
});
