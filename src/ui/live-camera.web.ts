// A browser has no UI thread, so Reanimated would add only its start-up and its work in every frame.
import { useLayoutEffect, useState } from 'react';
import { easeGlide, GLIDE_MILLISECONDS } from '@/rules/camera-moves';
import type { Camera } from '@/rules/map-camera';

interface LiveCamera {
  camera: Camera;
  watchers: Set<() => void>;
  /** The next frame of a glide. */
  frame: number;
}

function show(live: LiveCamera, camera: Camera): void {
  live.camera = camera;
  for (const watcher of live.watchers) watcher();
}

export function readCamera(live: LiveCamera): Camera {
  return live.camera;
}

export function jumpCamera(live: LiveCamera, to: Camera): void {
  cancelAnimationFrame(live.frame);
  show(live, to);
}

export function glideCamera(live: LiveCamera, to: Camera, milliseconds = GLIDE_MILLISECONDS): void {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return jumpCamera(live, to);
  const from = live.camera;
  const start = performance.now();
  const step = (now: number): void => {
    const time = Math.max(0, now - start) / milliseconds;
    if (time >= 1) return show(live, to);
    live.frame = requestAnimationFrame(step);
    const between = (key: keyof Camera): number => from[key] + (to[key] - from[key]) * easeGlide(time);
    show(live, { x: between('x'), y: between('y'), scale: between('scale') });
  };
  cancelAnimationFrame(live.frame);
  live.frame = requestAnimationFrame(step);
}

export function useLiveCamera(initial: Camera): LiveCamera {
  return useState((): LiveCamera => ({ camera: initial, watchers: new Set(), frame: 0 }))[0];
}

export function useCameraWatch(
  live: LiveCamera,
  describe: (camera: Camera) => string,
  onChange: (description: string) => void,
): void {
  useLayoutEffect(() => {
    let last: string | undefined;
    const watcher = (): void => {
      const current = describe(live.camera);
      if (current !== last) onChange(current);
      last = current;
    };
    watcher();
    live.watchers.add(watcher);
    return () => void live.watchers.delete(watcher);
  }, [live, describe, onChange]);
}
