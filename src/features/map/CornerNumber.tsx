import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import type { Point } from '../../telemetry/geo';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { AxisLabel } from '../charts/AxisLabel';
import { BADGE_DP } from './cornerLabels';

interface Props extends Point {
  n: number;
  standsOut: boolean;
}

/** Its badge is square, so that it isn't taken for a kart's round marker. */
export function CornerNumber({ n, x, y, standsOut }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      {standsOut && (
        <Rect
          x={x - BADGE_DP / 2}
          y={y - BADGE_DP / 2}
          width={BADGE_DP}
          height={BADGE_DP}
          rx={space.xs}
          fill={colors.accent}
        />
      )}
      <AxisLabel x={x} y={y} color={standsOut ? 'onAccent' : 'text'}>
        {n}
      </AxisLabel>
    </G>
  );
}
