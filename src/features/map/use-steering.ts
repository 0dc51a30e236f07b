import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useRecordWriter } from '@/data/personal/use-records';
import { panBy } from '@/rules/camera-moves';
import {
  type Box,
  type Camera,
  cameraAt,
  cameraFromPosition,
  closeUpScale,
  frameBox,
  pixelToView,
  positionFromCamera,
  type Stage,
} from '@/rules/map-camera';
import type { MapLayer } from '@/schema/map';
import { type Point, toPixel } from '@/schema/map-index';
import { mapPositionRecords } from '@/schema/personal/map';
import { glideCamera, type LiveCamera, readCamera, useLiveCamera } from '@/ui/live-camera';
import { useWideWindow } from '@/ui/use-wide-window';
import { areaClearOfPanel, PANEL_SHARE } from './panel';
import { useCameraRest } from './use-camera';

/** Somewhere to take the camera, in in-game coordinates: a box to frame, or a point. A point stays clear of the panel. */
export type CameraRequest = { box: Box; aboveRoute?: boolean } | { point: Point; closeUp: boolean };

export interface SteeringProps {
  /** Followed once, after which `onRequestFollowed` should withdraw it. */
  request: CameraRequest | null;
  onRequestFollowed: (request: CameraRequest) => void;
  /** The camera has come to rest somewhere that no request asked for. */
  onMoved: () => void;
}

interface Steering {
  live: LiveCamera;
  initial: Camera;
  /** For the player's keys and buttons. Quick presses add up, since each starts from where the last one leads. */
  glide: (next: (from: Camera) => Camera) => void;
  /** The player has taken the camera by hand. */
  interrupt: () => void;
}

function cameraFor(request: CameraRequest, layer: MapLayer, stage: Stage, current: Camera, wide: boolean): Camera {
  const share = 'box' in request ? PANEL_SHARE.route : PANEL_SHARE.most;
  const { left, top, right, bottom } = areaClearOfPanel(stage.view, wide, share);
  const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
  if ('box' in request) {
    if (!request.aboveRoute) return frameBox(layer, stage, request.box);
    const view = { width: right - left, height: Math.max(bottom - top, 1) };
    return panBy(stage, frameBox(layer, { ...stage, view }, request.box), middle);
  }
  const pixel = toPixel(layer, request.point);
  if (request.closeUp) return cameraAt(stage, pixel, Math.max(current.scale, closeUpScale(stage)), middle);
  const { x, y } = pixelToView(current, pixel);
  return cameraAt(stage, pixel, current.scale, { x: wide ? Math.max(x, left) : x, y: Math.min(y, bottom) });
}

/** A layer's camera. It starts where the player left it, follows requests, and saves each place where it rests. */
export function useSteering(
  layer: MapLayer,
  stage: Stage,
  { request, onRequestFollowed, onMoved }: SteeringProps,
): Steering {
  const wide = useWideWindow();
  const positions = useRecordWriter(mapPositionRecords);
  const [initial] = useState(() => {
    const camera = cameraFromPosition(layer, stage, positions.read().get(layer.id));
    return request ? cameraFor(request, layer, stage, camera, wide) : camera;
  });
  const live = useLiveCamera(initial);
  const save = (camera: Camera): void => void positions.put(layer.id, positionFromCamera(layer, camera));

  /** Where the last glide leads. */
  const goal = useRef<{ camera: Camera; byPlayer: boolean } | null>(null);
  useCameraRest(live, initial, (camera) => {
    const requested = goal.current?.byPlayer === false ? goal.current.camera : null;
    goal.current = null;
    save(camera);
    if (!requested || Math.hypot(requested.x - camera.x, requested.y - camera.y) > 1) onMoved();
  });

  const follow = useEffectEvent((wanted: CameraRequest) => {
    const camera = cameraFor(wanted, layer, stage, readCamera(live), wide);
    goal.current = { camera, byPlayer: false };
    glideCamera(live, camera);
    save(camera);
    onRequestFollowed(wanted);
  });
  useEffect(() => {
    if (request) follow(request);
  }, [request]);

  const glide: Steering['glide'] = (next) => {
    const camera = next(goal.current?.byPlayer ? goal.current.camera : readCamera(live));
    goal.current = { camera, byPlayer: true };
    glideCamera(live, camera);
  };
  const interrupt = (): void => {
    goal.current = null;
  };
  return { live, initial, glide, interrupt };
}
