import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '../../components/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import type { Camera } from './projection';
import { usePlaceOn, type Journey } from './usePlaceOn';

const DIAMETER = 22;

interface Props {
  journey: Journey;
  clockMs: SharedValue<number>;
  camera: DerivedValue<Camera>;
  color: string;
  label?: string;
}

/** Where a kart is at the replay's time. */
export function Marker({ journey, clockMs, camera, color, label }: Props): ReactElement {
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

  return (
    <Animated.View
      style={[styles.marker, { backgroundColor: color, borderColor: colors.card }, atPlace]}
    >
      <Text variant="caption" color="card" medium allowFontScaling={false}>
        {label}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    minWidth: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    paddingHorizontal: 2,
  },
});
