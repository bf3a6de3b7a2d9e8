import { memo, useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Span } from '../../../telemetry/comparison/comparison';
import { useTheme } from '../../../theme/ThemeProvider';
import { space } from '../../../theme/tokens';
import { mapPath } from '../../map/mapPath';
import type { Canvas } from '../../map/projection';
import { Road, roadWidthOn } from '../../map/Road';
import { shadeBySpeed, shadeByTime, type Colouring } from './colouring';
import { pointsIn, type MappedLap } from './mappedLap';

export const BRAKING_OPACITY = 0.4;

interface Props {
  canvas: Canvas;
  laps: MappedLap[];
  focus: MappedLap;
  colouring: Colouring;
}

/** The road, the focused lap's braking zones and colours, and the other lines. */
export const LapLines = memo(function LapLines({
  canvas,
  laps,
  focus,
  colouring,
}: Props): ReactElement {
  const theme = useTheme();
  const { lap } = focus.trace;
  const ideal = laps.find(({ trace }) => trace.isReference) ?? focus;
  const plain = laps.filter(
    (other) => colouring === 'lines' || (other === ideal && other !== focus),
  );
  const shaded = useMemo(() => {
    if (colouring === 'lines') return [];
    return colouring === 'time' ? shadeByTime(lap, theme) : shadeBySpeed(lap, theme);
  }, [colouring, lap, theme]);

  const pathAlong = (spans: Span[]): string =>
    spans.map((span) => mapPath(canvas, pointsIn(focus, span))).join('');

  return (
    <G>
      <Road canvas={canvas} points={ideal.points} color="hairline" />
      <Path
        d={pathAlong(lap.brakingZones)}
        stroke={theme.colors.warning}
        strokeOpacity={BRAKING_OPACITY}
        strokeWidth={roadWidthOn(canvas) + space.sm}
        strokeLinecap="butt"
      />
      {plain.map(({ trace, points }) => (
        <Path
          key={trace.id}
          d={mapPath(canvas, points)}
          stroke={trace.color}
          strokeWidth={trace.isReference ? 1 : 2}
          strokeDasharray={trace.dash}
          strokeLinecap="butt"
        />
      ))}
      {shaded.map(({ color, thickness, spans }, index) => (
        <Path key={index} d={pathAlong(spans)} stroke={color} strokeWidth={thickness} />
      ))}
    </G>
  );
});
