import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { typeScale, type ColorName } from '../../theme/tokens';

const { fontFamily, fontSize } = typeScale.caption;

/** From the middle of a digit down to its baseline. */
const HALF_DIGIT_HEIGHT = fontSize * 0.36;

interface Props {
  x: number;
  /** The middle of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  children: string | number;
}

/** Small text inside an `<Svg>`. */
export function AxisLabel({
  x,
  y,
  anchor = 'middle',
  color = 'soft',
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + HALF_DIGIT_HEIGHT}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
    >
      {children}
    </Text>
  );
}
