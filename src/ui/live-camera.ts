import { useMemo } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { easeGlide, GLIDE_MILLISECONDS } from '@/rules/camera-moves';
import type { Camera } from '@/rules/map-camera';

/** The camera as the UI thread holds it. React never sees it frame by frame. Use it only through this file. */
export type LiveCamera = { [Key in keyof Camera]: SharedValue<number> };

export function readCamera(live: LiveCamera): Camera {
  'worklet';
  return { x: live.x.get(), y: live.y.get(), scale: live.scale.get() };
}

/** It also ends any glide. */
export function jumpCamera(live: LiveCamera, to: Camera): void {
  'worklet';
  live.x.set(to.x);
  live.y.set(to.y);
  live.scale.set(to.scale);
}

/** A jump when the player asks for reduced motion. */
export function glideCamera(live: LiveCamera, to: Camera, milliseconds?: number): void {
  'worklet';
  const glide = { duration: milliseconds ?? GLIDE_MILLISECONDS, easing: easeGlide };
  live.x.set(withTiming(to.x, glide));
  live.y.set(withTiming(to.y, glide));
  live.scale.set(withTiming(to.scale, glide));
}

export function useLiveCamera(initial: Camera): LiveCamera {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);
  return useMemo(() => ({ x, y, scale }), [x, y, scale]);
}

/** Reports what the worklet `describe` says of the camera: at first, and then whenever that changes. */
export function useCameraWatch(
  live: LiveCamera,
  describe: (camera: Camera) => string,
  onChange: (description: string) => void,
): void {
  useAnimatedReaction(
    () => describe(readCamera(live)),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(onChange, current);
    },
  );
}
