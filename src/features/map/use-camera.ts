import { debounce } from 'es-toolkit/function';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { type Camera, type CellWindow, type Stage, windowFor } from '@/rules/map-camera';
import { type LiveCamera, useCameraWatch } from '@/ui/live-camera';
import { useLatest } from '@/ui/use-latest';

const REST_MILLISECONDS = 200;

export function serialiseCamera({ x, y, scale }: Camera): string {
  'worklet';
  return JSON.stringify({ x, y, scale });
}

/** The cells to draw. It changes only when the camera nears their edge or reaches another level. */
export function useCellWindow(stage: Stage, live: LiveCamera, initial: Camera): CellWindow {
  const describe = useCallback(
    (camera: Camera): string => {
      'worklet';
      return JSON.stringify(windowFor(stage, camera));
    },
    [stage],
  );
  const [serialised, setSerialised] = useState(() => describe(initial));
  useCameraWatch(live, describe, setSerialised);
  return useMemo(() => JSON.parse(serialised) as CellWindow, [serialised]);
}

/** Reports where the camera has come to rest, and at once if the app or the map goes away before that. */
export function useCameraRest(live: LiveCamera, initial: Camera, onRest: (camera: Camera) => void): void {
  const latest = useLatest(onRest);
  const [report] = useState(() =>
    debounce((camera: string) => latest.current(JSON.parse(camera) as Camera), REST_MILLISECONDS),
  );
  const last = useRef(serialiseCamera(initial));
  const onChange = useCallback(
    (camera: string): void => {
      if (camera !== last.current) report(camera);
      last.current = camera;
    },
    [report],
  );
  useCameraWatch(live, serialiseCamera, onChange);
  useEffect(() => {
    const appState = AppState.addEventListener('change', report.flush);
    return () => {
      appState.remove();
      report.flush();
    };
  }, [report]);
}
