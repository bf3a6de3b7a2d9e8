import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Loop } from '../../../domain/records/circuit';
import { Icon } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { mapPath } from './mapPath';
import { areaOf, cameraFitting, pointsRound } from './projection';

/** An outline is drawn this large and then shrunk, which keeps its hairpins round. */
const DRAWN = { width: 200, height: 200 };
const DRAWN_MARGIN = 24;
const LINE_WIDTH_DP = 1.5;

function outlinePath(loop: Loop): string {
  const points = pointsRound(loop);
  return mapPath({ ...cameraFitting(areaOf(points), DRAWN, DRAWN_MARGIN), ...DRAWN }, points);
}

interface Props {
  loop: Loop | null;
  size: number;
  /** For the navy header, where it has no tile. */
  onHeader?: boolean;
}

/** A square thumbnail of a circuit, or a flag where its shape isn't known. */
export function OutlinePreview({ loop, size, onHeader }: Props): ReactElement {
  const { colors } = useTheme();
  const path = useMemo(() => loop && outlinePath(loop), [loop]);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size },
        !onHeader && { backgroundColor: colors.field },
      ]}
    >
      {path === null ? (
        <Icon name="flag-outline" color={onHeader ? 'softOnHeader' : 'soft'} size={20} />
      ) : (
        <Svg width={size} height={size} viewBox={`0 0 ${DRAWN.width} ${DRAWN.height}`}>
          <Path
            d={path}
            fill="none"
            stroke={onHeader ? colors.softOnHeader : colors.accent}
            strokeWidth={(LINE_WIDTH_DP * DRAWN.width) / size}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
