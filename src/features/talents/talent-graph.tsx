import { clamp } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View, type ViewInstance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textScale } from '@/platform/text-size';
import { useDesktopInput } from '@/platform/use-desktop-input';
import { panBy } from '@/rules/camera-moves';
import { type Camera, cameraAt, pixelToView, type Size, type Stage, VIEW_MIDDLE, zoomAbout } from '@/rules/map-camera';
import { stateOf } from '@/rules/talents';
import type { Point } from '@/schema/map-index';
import type { TalentNode } from '@/schema/planners';
import { IconButton } from '@/ui/button';
import { CameraPlane } from '@/ui/camera-plane';
import { CameraSurface } from '@/ui/camera-surface';
import { glideCamera, jumpCamera, readCamera, useLiveCamera } from '@/ui/live-camera';
import { space } from '@/ui/theme';
import { useLatest } from '@/ui/use-latest';
import type { Build } from './build';
import { GraphEdge } from './graph-edge';
import { DISC_MIDDLE, type GraphLayout, layOut, type PlacedNode } from './graph-layout';
import { GraphNode, type NodeEvent } from './graph-node';

/** Any smaller, and a node is too small to read or to hit. */
const MIN_OPENING_SCALE = 0.72;
const MAX_SCALE = 2;
const ZOOM_STEP = 1.4;

interface TalentGraphProps {
  build: Build;
  chosen: TalentNode | undefined;
  onPress: (node: TalentNode) => void;
  onHold: (node: TalentNode) => void;
}

/** On the chosen node, or else with the first row at the top. */
function openingCamera(stage: Stage, layout: GraphLayout, chosen: TalentNode | undefined): Camera {
  const scale = clamp(stage.view.width / layout.width, MIN_OPENING_SCALE, 1);
  const placed = layout.nodes.find(({ node }) => node === chosen);
  if (placed) return cameraAt(stage, placed, scale);
  return cameraAt(stage, { x: layout.width / 2, y: 0 }, scale, { x: 0, y: -stage.view.height / 2 });
}

function Viewport({ view, layout, ...props }: TalentGraphProps & { view: Size; layout: GraphLayout }): ReactNode {
  const { tree, taken, unlocked } = props.build;
  const stage = useMemo((): Stage => {
    const { width, height } = layout;
    const minScale = Math.min(view.width / width, view.height / height, MIN_OPENING_SCALE);
    return { view, image: { width, height }, maxZoom: 0, minScale, maxScale: MAX_SCALE };
  }, [layout, view]);
  const live = useLiveCamera(openingCamera(stage, layout, props.chosen));
  // The camera counts from the view's middle. When the details below change height, the graph must not shift.
  const lastHeight = useRef(view.height);
  useLayoutEffect(() => {
    const camera = readCamera(live);
    jumpCamera(live, { ...camera, y: camera.y + (lastHeight.current - view.height) / 2 });
    lastHeight.current = view.height;
  }, [live, view.height]);

  const commands = useMemo(
    () => ({
      wheel: (factor: number, focus: Point) => jumpCamera(live, zoomAbout(stage, readCamera(live), factor, focus)),
      zoom: (factor: number) => glideCamera(live, zoomAbout(stage, readCamera(live), factor, VIEW_MIDDLE)),
      pan: (by: Point) => glideCamera(live, panBy(stage, readCamera(live), by)),
    }),
    [live, stage],
  );
  const surface = useRef<ViewInstance>(null);
  useDesktopInput(surface, commands);

  const reveal = (placed: PlacedNode): void => {
    const camera = readCamera(live);
    const { x, y } = pixelToView(camera, placed);
    const across = (view.width - layout.cell.width * camera.scale) / 2;
    const above = -view.height / 2 + DISC_MIDDLE * camera.scale;
    const below = view.height / 2 - (layout.cell.height - DISC_MIDDLE) * camera.scale;
    const inView = { x: clamp(x, -across, across), y: clamp(y, above, below) };
    if (inView.x !== x || inView.y !== y) glideCamera(live, cameraAt(stage, placed, camera.scale, inView));
  };
  // One handler for all nodes, so that a change redraws only the nodes that it touches.
  const latest = useLatest({ ...props, reveal });
  const onEvent = useCallback(
    (event: NodeEvent, placed: PlacedNode) => {
      if (event === 'focus') latest.current.reveal(placed);
      else latest.current[event === 'press' ? 'onPress' : 'onHold'](placed.node);
    },
    [latest],
  );

  return (
    <>
      <View ref={surface} role="group" aria-label={`${tree.name} tree`} style={styles.glass}>
        <CameraSurface stage={stage} live={live}>
          <CameraPlane live={live} size={stage.image}>
            {layout.edges.map(({ from, to }) => (
              <GraphEdge key={`${from.node.id}\n${to.node.id}`} from={from} to={to} state={stateOf(to.node, taken)} />
            ))}
            {layout.nodes.map((placed) => (
              <GraphNode
                key={placed.node.id}
                placed={placed}
                cell={layout.cell}
                state={stateOf(placed.node, taken)}
                unlocked={unlocked.has(placed.node.id)}
                chosen={placed.node === props.chosen}
                onEvent={onEvent}
              />
            ))}
          </CameraPlane>
        </CameraSurface>
      </View>
      <View style={styles.zoom}>
        <IconButton label="Zoom in" icon={Plus} kind="secondary" onPress={() => commands.zoom(ZOOM_STEP)} />
        <IconButton label="Zoom out" icon={Minus} kind="secondary" onPress={() => commands.zoom(1 / ZOOM_STEP)} />
      </View>
    </>
  );
}

/** A tree's nodes and edges, which pan and zoom. */
export function TalentGraph(props: TalentGraphProps): ReactNode {
  const { tree } = props.build;
  const graph = useMemo(() => layOut(tree, textScale()), [tree]);
  const [view, setView] = useState<Size | null>(null);
  return (
    <View
      testID="talent graph"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setView({ width: layout.width, height: layout.height })
      }
    >
      {view && <Viewport {...props} view={view} layout={graph} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 260 },
  glass: { flex: 1 },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm, gap: space.sm },
});
