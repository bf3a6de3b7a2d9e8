import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import type { Camera } from './projection';
import { usePlaceOn, type Journey } from './usePlaceOn';

const DOT_DIAMETER = 16;
const TAG_HEIGHT = 18;
const TAG_ROOM = 48;

interface Props {
  journey: Journey;
  clockMs: SharedValue<number>;
  camera: DerivedValue<Camera>;
  color: string;
  label?: string;
  /** Two karts are mostly close together, so their labels take a side each. */
  labelSide?: 'upperLeft' | 'lowerRight';
}

/** Where a kart is at the replay's time. */
export function Marker({
  journey,
  clockMs,
  camera,
  color,
  label,
  labelSide = 'upperLeft',
}: Props): ReactElement {
  const { colors } = useTheme();
  const place = usePlaceOn(journey, clockMs);
  const atPlace = useAnimatedStyle(() => {
    const { x, y, dpPerM } = camera.get();
    return {
      transform: [
        { translateX: (place.get().x - x) * dpPerM },
        { translateY: (y - place.get().y) * dpPerM },
      ],
    };
  });
  const paint = { backgroundColor: color, borderColor: colors.card };

  return (
    <Animated.View style={[styles.marker, atPlace]}>
      <View style={[styles.dot, paint]} />
      {label !== undefined && (
        <View style={[styles.tag, paint, styles[labelSide]]}>
          <Text variant="caption" color="card" medium allowFontScaling={false}>
            {label}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: DOT_DIAMETER + 2 * TAG_ROOM,
    height: 2 * TAG_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: radius.round, borderWidth: 2 },
  tag: {
    position: 'absolute',
    height: TAG_HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: size.hairline,
  },
  upperLeft: { top: 0, right: TAG_ROOM + DOT_DIAMETER },
  lowerRight: { bottom: 0, left: TAG_ROOM + DOT_DIAMETER },
});
