import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

const WIDTH = 20;
const HEIGHT = 10;

interface Props {
  color: string;
  dash?: number[];
  thickness?: number;
  opacity?: number;
}

/** A short piece of a line, for a legend. */
export function LineSample({ color, dash, thickness = 2.5, opacity }: Props): ReactElement {
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Line
        x2={WIDTH}
        y1={HEIGHT / 2}
        y2={HEIGHT / 2}
        stroke={color}
        strokeWidth={thickness}
        strokeDasharray={dash}
        opacity={opacity}
      />
    </Svg>
  );
}
