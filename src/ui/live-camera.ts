import { useMemo } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Camera } from '@/rules/map-camera';

/** The camera as the UI thread holds it. React never sees it frame by frame. */
export type LiveCamera = { [Key in keyof Camera]: SharedValue<number> };

const GLIDE = { duration: 260, easing: Easing.out(Easing.quad) };

export function readCamera(live: LiveCamera): Camera {
  'worklet';
  return { x: live.x.get(), y: live.y.get(), scale: live.scale.get() };
}

/** It also ends any glide or fling. */
export function jumpCamera(live: LiveCamera, to: Camera): void {
  'worklet';
  live.x.set(to.x);
  live.y.set(to.y);
  live.scale.set(to.scale);
}

/** A jump when the player asks for reduced motion. */
export function glideCamera(live: LiveCamera, to: Camera): void {
  'worklet';
  live.x.set(withTiming(to.x, GLIDE));
  live.y.set(withTiming(to.y, GLIDE));
  live.scale.set(withTiming(to.scale, GLIDE));
}

export function useLiveCamera(initial: Camera): LiveCamera {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);
  return useMemo(() => ({ x, y, scale }), [x, y, scale]);
}
