import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/ui';
import type { Point } from '../../../telemetry/geo';
import { size } from '../../../theme/tokens';
import { cornerNear, CourseMarks } from '../../map/CourseMarks';
import { MapButton, MapButtons } from '../../map/MapButtons';
import { MapFrame } from '../../map/MapFrame';
import { Marker } from '../../map/Marker';
import { areaOf } from '../../map/projection';
import { usePlaceOn } from '../../map/usePlaceOn';
import type { Bench } from '../useWorkbench';
import type { Colouring } from './colouring';
import { ColouringButton } from './ColouringButton';
import { LapLines } from './LapLines';
import { MapLegend } from './MapLegend';
import { pointsIn } from './mappedLap';
import { useMappedLaps } from './useMappedLaps';

export interface MapOptions {
  colouring: Colouring;
  isFollowing: boolean;
  isEnlarged: boolean;
}

interface Props {
  bench: Bench;
  options: MapOptions;
  onChange: (options: MapOptions) => void;
}

export function LapMap({ bench, options, onChange }: Props): ReactElement {
  const { analysis, traces, rival, clockMs } = bench;
  const { path: loop, startLine, corners } = analysis.course;
  const { isFollowing, isEnlarged } = options;
  const colouring = options.colouring === 'time' && !rival ? 'speed' : options.colouring;
  // During a pinch on the charts, the map catches up when there is time.
  const { span, corner, isWholeLap, toCorner } = useDeferredValue(bench.zoom);

  const { width, height } = useWindowDimensions();
  const { laps, area, turnDeg } = useMappedLaps(bench, isEnlarged && height > width);
  const marks = { loop, startLine, corners, turnDeg, highlighted: corner && [corner.n] };
  const focus = laps[traces.indexOf(bench.focus)];
  const inView = useMemo(
    () => (isWholeLap ? area : areaOf(pointsIn(focus, span))),
    [isWholeLap, area, focus, span],
  );
  const place = usePlaceOn(focus.journey, clockMs);

  function tap(point: Point, dpPerM: number): void {
    const tapped = cornerNear(marks, point, dpPerM);
    if (tapped) toCorner(tapped.n);
  }

  return (
    <Card flush style={styles.fill}>
      <View style={[styles.fill, !isEnlarged && styles.besideButtons]}>
        <MapFrame
          label={`Map of ${focus.trace.name}`}
          area={area}
          focus={inView}
          follow={isFollowing ? place : undefined}
          zoomable
          zoomButtons={isEnlarged}
          onTap={tap}
          draw={(canvas) => (
            <>
              <LapLines canvas={canvas} laps={laps} focus={focus} colouring={colouring} />
              <CourseMarks canvas={canvas} {...marks} />
            </>
          )}
          markers={(camera) =>
            [...laps.filter((lap) => lap !== focus), focus].map(({ trace, journey }) => (
              <Marker
                key={trace.id}
                journey={journey}
                clockMs={clockMs}
                camera={camera}
                color={trace.color}
                label={trace.shortName}
                labelSide={trace.isReference ? 'lowerRight' : 'upperLeft'}
              />
            ))
          }
        />
      </View>
      <MapLegend bench={bench} colouring={colouring} />
      <MapButtons side="right">
        <MapButton
          icon={isEnlarged ? 'contract' : 'expand'}
          label={isEnlarged ? 'Shrink map' : 'Enlarge map'}
          onPress={() => onChange({ ...options, isEnlarged: !isEnlarged })}
        />
        <ColouringButton
          value={colouring}
          hasReference={rival !== null}
          onChange={(chosen) => onChange({ ...options, colouring: chosen })}
        />
        <MapButton
          icon="locate"
          label="Follow the kart"
          isOn={isFollowing}
          onPress={() => onChange({ ...options, isFollowing: !isFollowing })}
        />
      </MapButtons>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  besideButtons: { marginRight: size.target },
});
