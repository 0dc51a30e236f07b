import { clamp } from 'es-toolkit/math';
import { useLayoutEffect, useRef } from 'react';
import { panBy } from '@/rules/camera-moves';
import { type Camera, cameraAt, pixelToView, type Size, type Stage, VIEW_MIDDLE, zoomAbout } from '@/rules/map-camera';
import type { Point } from '@/schema/map-index';
import { glideCamera, jumpCamera, type LiveCamera, readCamera, useLiveCamera } from '@/ui/live-camera';
import { DISC_MIDDLE, type GraphLayout } from './graph-layout';

/** Any smaller, and a node is too small to read or to hit. */
const MIN_OPENING_SCALE = 0.72;
const MAX_SCALE = 2;

export interface GraphCamera {
  stage: Stage;
  live: LiveCamera;
  wheel: (factor: number, focus: Point) => void;
  zoom: (factor: number) => void;
  pan: (by: Point) => void;
  /** Moves no further than it takes to show the whole node. */
  reveal: (node: Point) => void;
}

function openingCamera(stage: Stage, start: Point | undefined): Camera {
  const scale = clamp(stage.view.width / stage.image.width, MIN_OPENING_SCALE, 1);
  if (start) return cameraAt(stage, start, scale);
  return cameraAt(stage, { x: stage.image.width / 2, y: 0 }, scale, { x: 0, y: -stage.view.height / 2 });
}

/** It opens on `start`, or else with the first row at the top. */
export function useGraphCamera({ width, height, cell }: GraphLayout, view: Size, start?: Point): GraphCamera {
  const minScale = Math.min(view.width / width, view.height / height, MIN_OPENING_SCALE);
  const stage: Stage = { view, image: { width, height }, maxZoom: 0, minScale, maxScale: MAX_SCALE };
  const live = useLiveCamera(openingCamera(stage, start));

  // The camera counts from the view's middle. When the details below change height, the graph must not shift.
  const lastHeight = useRef(view.height);
  useLayoutEffect(() => {
    const camera = readCamera(live);
    jumpCamera(live, { ...camera, y: camera.y + (lastHeight.current - view.height) / 2 });
    lastHeight.current = view.height;
  }, [live, view.height]);

  return {
    stage,
    live,
    wheel: (factor, focus) => jumpCamera(live, zoomAbout(stage, readCamera(live), factor, focus)),
    zoom: (factor) => glideCamera(live, zoomAbout(stage, readCamera(live), factor, VIEW_MIDDLE)),
    pan: (by) => glideCamera(live, panBy(stage, readCamera(live), by)),
    reveal: (node) => {
      const camera = readCamera(live);
      const { x, y } = pixelToView(camera, node);
      const across = (view.width - cell.width * camera.scale) / 2;
      const above = -view.height / 2 + DISC_MIDDLE * camera.scale;
      const below = view.height / 2 - (cell.height - DISC_MIDDLE) * camera.scale;
      const inView = { x: clamp(x, -across, across), y: clamp(y, above, below) };
      if (inView.x !== x || inView.y !== y) glideCamera(live, cameraAt(stage, node, camera.scale, inView));
    },
  };
}
