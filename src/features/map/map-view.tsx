import {
  type ReactNode,
  type Ref,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View, type ViewInstance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useOpenPack } from '@/data/content/use-catalog';
import { useRecords, useRecordWriter } from '@/data/personal/use-records';
import { usePackImageUri } from '@/platform/pack-image';
import { useDesktopInput } from '@/platform/use-desktop-input';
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
  type Size,
  type Stage,
  stageFor,
  tilesFor,
  VIEW_MIDDLE,
  viewToPixel,
  zoomAbout,
  zoomIntoBox,
} from '@/rules/map-camera';
import { boxAroundMarkers } from '@/rules/marker-filter';
import { type MapLayer, tilePath } from '@/schema/map';
import { type Point, toGame, toPixel } from '@/schema/map-index';
import { mapPositionRecords } from '@/schema/personal/map';
import { CameraSurface } from '@/ui/camera-surface';
import { glideCamera, jumpCamera, readCamera, useLiveCamera } from '@/ui/live-camera';
import { useLatest } from '@/ui/use-latest';
import { useWideWindow } from '@/ui/use-wide-window';
import { areaClearOfPanel } from './panel';
import { RouteLine } from './route-line';
import { SpriteLayer } from './sprite-layer';
import { type Scene, spriteAt, spritesFor, type SpriteTarget } from './sprites';
import { TileLayer } from './tile-layer';
import { useCameraRest, useCellWindow } from './use-camera';

/** Somewhere to take the camera, in in-game coordinates: a box to frame, or a point to show clear of the panel. */
export type CameraRequest = { box: Box } | { point: Point; closeUp: boolean };

export interface MapViewHandle {
  zoom: (factor: number) => void;
}

interface MapViewProps {
  ref: Ref<MapViewHandle>;
  scene: Scene;
  /** Every tap is then reported, with no target. */
  choosingSpot: boolean;
  /** Followed once, after which `onRequestFollowed` should withdraw it. */
  request: CameraRequest | null;
  onRequestFollowed: () => void;
  /** The camera has come to rest somewhere that no request asked for. */
  onMoved: () => void;
  /** With the in-game coordinates of the tap. A cluster is reported only when zooming in would not split it. */
  onTap: (target: SpriteTarget | null, point: Point) => void;
  onLongPress: (point: Point) => void;
  onCancel: () => void;
}

function cameraFor(request: CameraRequest, layer: MapLayer, stage: Stage, current: Camera, wide: boolean): Camera {
  if ('box' in request) return frameBox(layer, stage, request.box);
  const pixel = toPixel(layer, request.point);
  const { left, top, right, bottom } = areaClearOfPanel(stage.view, wide);
  if (request.closeUp) {
    const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
    return cameraAt(stage, pixel, Math.max(current.scale, closeUpScale(stage)), middle);
  }
  const { x, y } = pixelToView(current, pixel);
  return cameraAt(stage, pixel, current.scale, { x: wide ? Math.max(x, left) : x, y: Math.min(y, bottom) });
}

function Viewport({ ref, view, ...props }: MapViewProps & { view: Size }): ReactNode {
  const { request } = props;
  const scene = useDeferredValue(props.scene);
  const { index } = scene.markers;
  const { layer } = index;
  const wide = useWideWindow();
  const stage = useMemo(() => stageFor(layer, view), [layer, view]);
  const saved = useRecords(mapPositionRecords).get(layer.id);
  const positions = useRecordWriter(mapPositionRecords);
  const [initial] = useState(() => {
    const camera = cameraFromPosition(layer, stage, saved);
    return request ? cameraFor(request, layer, stage, camera, wide) : camera;
  });
  const live = useLiveCamera(initial);
  const cells = useCellWindow(stage, live, initial);
  const tiles = useMemo(() => tilesFor(layer.maxZoom, cells), [layer, cells]);
  const sprites = useMemo(() => spritesFor(scene, cells), [scene, cells]);

  /** Where the last glide leads. Quick presses of a key or a button add up from there. */
  const goal = useRef<{ camera: Camera; byPlayer: boolean } | null>(null);
  const onRest = (camera: Camera): void => {
    const requested = goal.current?.byPlayer === false ? goal.current.camera : null;
    const byPlayer = !requested || Math.hypot(requested.x - camera.x, requested.y - camera.y) > 1;
    goal.current = null;
    void positions.put(layer.id, positionFromCamera(layer, camera));
    if (byPlayer) props.onMoved();
  };
  useCameraRest(live, initial, onRest);
  const latest = useLatest({ ...props, sprites });

  useEffect(() => {
    if (!request) return;
    const camera = cameraFor(request, layer, stage, readCamera(live), wide);
    goal.current = { camera, byPlayer: false };
    glideCamera(live, camera);
    void positions.put(layer.id, positionFromCamera(layer, camera));
    latest.current.onRequestFollowed();
  }, [request, layer, stage, live, wide, positions, latest]);

  const commands = useMemo(() => {
    const glide = (next: (from: Camera) => Camera): void => {
      const camera = next(goal.current?.byPlayer ? goal.current.camera : readCamera(live));
      goal.current = { camera, byPlayer: true };
      glideCamera(live, camera);
    };
    const onTap = (point: Point): void => {
      const camera = readCamera(live);
      const pixel = viewToPixel(camera, point);
      const reachable = latest.current.choosingSpot ? [] : latest.current.sprites;
      const target = spriteAt(reachable, pixel, camera.scale)?.target ?? null;
      const box = target?.kind === 'cluster' && boxAroundMarkers(index, target.members);
      const closer = box && zoomIntoBox(layer, stage, camera, box);
      if (closer) glide(() => closer);
      else latest.current.onTap(target, toGame(layer, pixel));
    };
    return {
      onTap,
      onLongPress: (point: Point) => latest.current.onLongPress(toGame(layer, viewToPixel(readCamera(live), point))),
      onGrab: () => void (goal.current = null),
      wheel: (factor: number, focus: Point) => {
        goal.current = null;
        jumpCamera(live, zoomAbout(stage, readCamera(live), factor, focus));
      },
      zoom: (factor: number) => glide((from) => zoomAbout(stage, from, factor, VIEW_MIDDLE)),
      pan: (by: Point) => glide((from) => panBy(stage, from, by)),
      choose: () => onTap(VIEW_MIDDLE),
      cancel: () => latest.current.onCancel(),
    };
  }, [index, layer, stage, live, latest]);
  const surface = useRef<ViewInstance>(null);
  useImperativeHandle(ref, () => commands, [commands]);
  useDesktopInput(surface, commands);

  return (
    <View
      ref={surface}
      testID="map"
      accessible
      role="application"
      aria-label={`Map of ${layer.name}. Arrow keys move, plus and minus zoom. The list view has the same markers.`}
      tabIndex={0}
      style={[styles.surface, { backgroundColor: layer.background }]}
    >
      <View aria-hidden style={styles.drawing}>
        <TileLayer layer={layer} tiles={tiles} live={live} />
        {scene.route && <RouteLine layer={layer} legs={scene.route.legs} live={live} view={view} />}
        <SpriteLayer sprites={sprites} live={live} view={view} />
      </View>
      <CameraSurface stage={stage} live={live} listener={commands} />
    </View>
  );
}

/** The tiles, markers and gestures of one layer. It keeps the player's place on it. Give it the layer's id as its key. */
export function MapView(props: MapViewProps): ReactNode {
  const [view, setView] = useState<Size | null>(null);
  // Every view needs the overview, so it is fetched while the frame is being measured.
  usePackImageUri(useOpenPack().folder, tilePath(props.scene.markers.index.layer, 0, 0, 0));
  return (
    <View
      testID="map frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered measures as 0 on the web.
        const changed = layout.width !== view?.width || layout.height !== view.height;
        if (changed && layout.width > 0 && layout.height > 0) setView({ width: layout.width, height: layout.height });
      }}
    >
      {view && <Viewport {...props} view={view} />}
    </View>
  );
}

const cover = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create({
  frame: cover,
  surface: { flex: 1, overflow: 'hidden', _web: { outlineOffset: -3 } },
  drawing: { ...cover, pointerEvents: 'none' },
});
