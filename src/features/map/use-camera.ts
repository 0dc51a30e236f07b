import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { Easing, type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, type CellWindow, type Stage, windowFor } from '@/rules/map-camera';
import { useLatest } from './use-latest';

/** The camera as the UI thread holds it. React never sees it frame by frame. */
export type LiveCamera = { [Key in keyof Camera]: SharedValue<number> };

const GLIDE = { duration: 260, easing: Easing.out(Easing.quad) };
const REST_MILLISECONDS = 200;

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

/** The cells to draw. It changes only when the camera nears their edge or reaches another level. */
export function useCellWindow(stage: Stage, live: LiveCamera, initial: Camera): CellWindow {
  const [serialised, setSerialised] = useState(() => JSON.stringify(windowFor(stage, initial)));
  useAnimatedReaction(
    () => JSON.stringify(windowFor(stage, { x: live.x.get(), y: live.y.get(), scale: live.scale.get() })),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setSerialised, current);
    },
  );
  return useMemo(() => JSON.parse(serialised) as CellWindow, [serialised]);
}

/** Reports where the camera has come to rest, and at once if the app or the map goes away before that. */
export function useCameraRest(live: LiveCamera, onRest: (camera: Camera) => void): void {
  const latest = useLatest(onRest);
  const [report] = useState(() => debounce((camera: Camera) => latest.current(camera), REST_MILLISECONDS));
  useAnimatedReaction(
    () => ({ x: live.x.get(), y: live.y.get(), scale: live.scale.get() }),
    (camera, previous) => {
      if (previous) scheduleOnRN(report, camera);
    },
  );
  useEffect(() => {
    const appState = AppState.addEventListener('change', report.flush);
    return () => {
      appState.remove();
      report.flush();
    };
  }, [report]);
}
