import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Point } from '../../telemetry/geo';
import { size } from '../../theme/tokens';
import { useSize, type Size } from '../charts/useSize';
import { BUTTON_FACE_DP, MapButton, MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { moveGesture, tapGesture, type OnMapTap } from './mapGestures';
import type { Camera, Canvas } from './projection';
import { useMapCamera, type Framing } from './useMapCamera';

const ZOOM_STEP = 2;
const ZOOM_BUTTONS = { width: BUTTON_FACE_DP, height: size.target + BUTTON_FACE_DP };
const NO_BUTTONS = { width: 0, height: 0 };

interface Props extends Framing {
  label: string;
  /** The SVG elements of the map. */
  draw: (canvas: Canvas) => ReactNode;
  /** Views that move over the drawing without redrawing it. */
  markers?: (camera: DerivedValue<Camera>) => ReactNode;
  /** A moving point to keep in the middle. */
  follow?: DerivedValue<Point>;
  zoomable?: boolean;
  zoomButtons?: boolean;
  onTap?: OnMapTap;
}

/** A map that fills its parent, and can be zoomed, panned and fitted again. */
export function MapFrame(props: Props): ReactElement {
  const [view, measure] = useSize();
  return (
    <View testID="map" style={styles.frame} onLayout={measure}>
      {view && <MeasuredMap {...props} view={view} />}
    </View>
  );
}

function MeasuredMap({
  label,
  draw,
  markers,
  follow,
  zoomable = false,
  zoomButtons = zoomable,
  onTap,
  view,
  ...framing
}: Props & { view: Size }): ReactElement {
  const camera = useMapCamera(view, {
    ...framing,
    isFollowing: follow !== undefined,
    buttons: zoomButtons ? ZOOM_BUTTONS : NO_BUTTONS,
  });
  const { live, canvas, isMoved, zoomBy, fit } = camera;
  const shown = useDerivedValue(() => ({ ...live.get(), ...follow?.get() }));
  const gesture = Gesture.Race(
    moveGesture(camera, view, { mayZoom: zoomable, mayPan: zoomable && !follow }),
    tapGesture(shown, view, onTap),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={styles.stage}>
          <MapCanvas canvas={canvas} camera={shown}>
            {draw(canvas)}
          </MapCanvas>
          {markers?.(shown)}
        </View>
      </GestureDetector>
      <MapButtons side="left">
        {zoomButtons && (
          <>
            <MapButton icon="add" label="Zoom map in" onPress={() => zoomBy(ZOOM_STEP)} />
            <MapButton icon="remove" label="Zoom map out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          </>
        )}
        {isMoved && <MapButton icon="scan-outline" label="Fit map" onPress={fit} />}
      </MapButtons>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // The canvas and the markers start from the middle, which is where the camera points.
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
});
