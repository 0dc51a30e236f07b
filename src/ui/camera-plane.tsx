import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import type { Size } from '@/rules/map-camera';
import { type LiveCamera, readCamera } from './live-camera';

export interface CameraPlaneProps {
  live: LiveCamera;
  /** For pictures: how many pixels of the image a point of them stands for. */
  pixelsPerPoint?: number;
  /** Needed for children that can be pressed, since a phone passes no touch to what lies outside its parent. */
  size?: Size;
  children: ReactNode;
}

/** Moves and scales its children with the camera. Its top left corner is the image's. */
export function CameraPlane({ live, pixelsPerPoint = 1, size, children }: CameraPlaneProps): ReactNode {
  const follow = useAnimatedStyle(() => {
    'worklet';
    const { x, y, scale } = readCamera(live);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale * pixelsPerPoint }] };
  });
  return <Animated.View style={[styles.plane, size, follow]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  plane: { position: 'absolute', left: '50%', top: '50%', width: 0, height: 0, transformOrigin: 'left top' },
});
