import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, size, space } from '../../../theme/tokens';
import { useSize } from '../../charts/useSize';
import type { Timeline } from './useReplay';

const THUMB_DP = 20;

/** How far one swipe of a screen reader moves it. */
const STEP_SHARE = 0.02;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Scrubber({ clockMs, fromMs, toMs }: Timeline): ReactElement {
  const { colors } = useTheme();
  const [measured, measure] = useSize();
  const travel = Math.max(1, (measured?.width ?? 0) - THUMB_DP);
  const durationMs = Math.max(1, toMs - fromMs);

  const share = useDerivedValue(() => clamp((clockMs.get() - fromMs) / durationMs, 0, 1));
  const played = useAnimatedStyle(() => ({
    transform: [{ translateX: (share.get() - 1) * travel }],
  }));
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * travel }] }));

  const seek = (toShare: number): void => {
    'worklet';
    clockMs.set(fromMs + clamp(toShare, 0, 1) * durationMs);
  };
  const drag = Gesture.Pan()
    .withTestId('scrubber')
    .minDistance(0)
    .onBegin(({ x }) => seek((x - THUMB_DP / 2) / travel))
    .onUpdate(({ x }) => seek((x - THUMB_DP / 2) / travel));

  function step({ nativeEvent }: AccessibilityActionEvent): void {
    seek(share.get() + (nativeEvent.actionName === 'increment' ? STEP_SHARE : -STEP_SHARE));
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Replay position"
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={step}
        onLayout={measure}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.hairline }]}>
          {measured && (
            <Animated.View style={[styles.played, { backgroundColor: colors.accent }, played]} />
          )}
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.accent }, thumb]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: size.target, justifyContent: 'center' },
  track: {
    height: space.xs,
    marginHorizontal: THUMB_DP / 2,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  played: { flex: 1 },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_DP,
    height: THUMB_DP,
    borderRadius: radius.round,
  },
});
