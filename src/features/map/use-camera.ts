import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, type CellWindow, type Stage, windowFor } from '@/rules/map-camera';
import type { LiveCamera } from '@/ui/live-camera';
import { useLatest } from './use-latest';

const REST_MILLISECONDS = 200;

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
