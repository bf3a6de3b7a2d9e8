import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import type { Camera, Canvas } from './projection';

interface Props {
  canvas: Canvas;
  camera: DerivedValue<Camera>;
  children: ReactNode;
}

/**
 * The inner view lays the drawing on the ground at 1 dp a metre, and the outer one moves the ground
 * under the camera. Neither needs the other's numbers, so a fresh drawing appears without a jump.
 */
export function MapCanvas({ canvas, camera, children }: Props): ReactElement {
  const { width, height } = canvas;
  const underCamera = useAnimatedStyle(() => {
    const { x, y, dpPerM } = camera.get();
    return { transform: [{ scale: dpPerM }, { translateX: -x }, { translateY: y }] };
  });
  const onGround = {
    transform: [{ translateX: canvas.x }, { translateY: -canvas.y }, { scale: 1 / canvas.dpPerM }],
  };

  return (
    <Animated.View style={[styles.ground, { width, height }, underCamera]}>
      <View style={onGround}>
        <Svg width={width} height={height}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            {children}
          </G>
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute' },
});
