import {
  type ReactNode,
  type Ref,
  startTransition,
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View, type ViewInstance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useOpenPack } from '@/data/content/use-catalog';
import { usePackImageUri } from '@/platform/pack-image';
import { useDesktopInput } from '@/platform/use-desktop-input';
import { panBy } from '@/rules/camera-moves';
import { type Size, stageFor, tilesFor, VIEW_MIDDLE, viewToPixel, zoomAbout, zoomIntoBox } from '@/rules/map-camera';
import { boxAroundMarkers } from '@/rules/marker-filter';
import { tilePath } from '@/schema/map';
import { type Point, toGame } from '@/schema/map-index';
import { CameraSurface } from '@/ui/camera-surface';
import { jumpCamera, readCamera } from '@/ui/live-camera';
import { TOUCH_TARGET } from '@/ui/theme';
import { useLatest } from '@/ui/use-latest';
import { CROSSHAIR, PictureView } from './pictures';
import { RouteLine } from './route-line';
import { SpriteLayer } from './sprite-layer';
import { type Scene, spriteAt, spritesFor, type SpriteTarget } from './sprites';
import { TileLayer } from './tile-layer';
import { useCellWindow } from './use-camera';
import { type SteeringProps, useSteering } from './use-steering';

/** In points. A key moves the map in steps, so Enter must reach whatever lies between two of them. */
const REACH = { finger: TOUCH_TARGET / 2 + 2, key: 90 };

export interface MapViewHandle {
  zoom: (factor: number) => void;
}

interface MapViewProps extends SteeringProps {
  ref: Ref<MapViewHandle>;
  scene: Scene;
  /** Every tap is then reported, with no target. */
  choosingSpot: boolean;
  /** With the in-game coordinates of the target, or else of the tap. A cluster is reported only when zooming in would not split it. */
  onTap: (target: SpriteTarget | null, point: Point) => void;
  onLongPress: (point: Point) => void;
  onCancel: () => void;
}

function Viewport({ ref, view, ...props }: MapViewProps & { view: Size }): ReactNode {
  const scene = useDeferredValue(props.scene);
  const { index } = scene.markers;
  const { layer } = index;
  const stage = useMemo(() => stageFor(layer, view), [layer, view]);
  const { live, initial, glide, interrupt } = useSteering(layer, stage, props);
  const cells = useCellWindow(stage, live, initial);
  const tiles = useMemo(() => tilesFor(layer.maxZoom, cells), [layer, cells]);
  const sprites = useMemo(() => spritesFor(scene, cells, stage.minScale), [scene, cells, stage]);
  const [aiming, setAiming] = useState(false);
  const latest = useLatest({ ...props, sprites });

  const commands = useMemo(() => {
    const pick = (point: Point, reach: number): void => {
      const camera = readCamera(live);
      const pixel = viewToPixel(camera, point);
      const reachable = latest.current.choosingSpot ? [] : latest.current.sprites;
      const sprite = spriteAt(reachable, pixel, reach / camera.scale);
      const target = sprite?.target ?? null;
      const box = target?.kind === 'cluster' && boxAroundMarkers(index, target.members);
      const closer = box && zoomIntoBox(layer, stage, camera, box);
      if (closer) glide(() => closer);
      else latest.current.onTap(target, toGame(layer, sprite?.pixel ?? pixel));
    };
    return {
      onTap: (point: Point) => pick(point, REACH.finger),
      onLongPress: (point: Point) => latest.current.onLongPress(toGame(layer, viewToPixel(readCamera(live), point))),
      onGrab: () => {
        interrupt();
        setAiming(false);
      },
      wheel: (factor: number, focus: Point) => {
        interrupt();
        jumpCamera(live, zoomAbout(stage, readCamera(live), factor, focus));
      },
      zoom: (factor: number) => glide((from) => zoomAbout(stage, from, factor, VIEW_MIDDLE)),
      pan: (by: Point) => {
        glide((from) => panBy(stage, from, by));
        setAiming(true);
      },
      choose: () => pick(VIEW_MIDDLE, REACH.key),
      cancel: () => latest.current.onCancel(),
    };
  }, [index, layer, stage, live, glide, interrupt, latest]);
  const surface = useRef<ViewInstance>(null);
  useImperativeHandle(ref, () => commands, [commands]);
  useDesktopInput(surface, commands);

  return (
    <View
      ref={surface}
      testID="map"
      accessible
      role="application"
      aria-label={`Map of ${layer.name}. Arrow keys move, plus and minus zoom, Enter opens the middle. The list view has the same markers.`}
      tabIndex={0}
      onBlur={() => setAiming(false)}
      style={[styles.surface, { backgroundColor: layer.background }]}
    >
      <View aria-hidden style={styles.drawing}>
        <TileLayer layer={layer} tiles={tiles} live={live} />
        {scene.route && <RouteLine layer={layer} legs={scene.route.legs} live={live} view={view} />}
        <SpriteLayer sprites={sprites} live={live} view={view} />
        {aiming && (
          <View style={styles.aim}>
            <PictureView picture={CROSSHAIR} />
          </View>
        )}
      </View>
      <CameraSurface stage={stage} live={live} listener={commands} />
    </View>
  );
}

/** The tiles, markers and gestures of one layer. */
export function MapView(props: MapViewProps): ReactNode {
  const [view, setView] = useState<Size | null>(null);
  const { folder } = useOpenPack();
  const { layer } = props.scene.markers.index;
  // Every view needs the overview, so it is fetched while the frame is being measured.
  usePackImageUri(folder, tilePath(layer, 0, 0, 0));
  return (
    <View
      testID="map frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered measures as 0 on the web.
        const changed = layout.width !== view?.width || layout.height !== view.height;
        if (changed && layout.width > 0 && layout.height > 0)
          startTransition(() => setView({ width: layout.width, height: layout.height }));
      }}
    >
      {view && <Viewport key={`${folder}/${layer.id}`} {...props} view={view} />}
    </View>
  );
}

const cover = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create({
  frame: cover,
  surface: { flex: 1, overflow: 'hidden', _web: { outlineOffset: -3 } },
  aim: { ...cover, alignItems: 'center', justifyContent: 'center' },
  drawing: { ...cover, pointerEvents: 'none' },
});
