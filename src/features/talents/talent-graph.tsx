import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {
  type ReactNode,
  type Ref,
  startTransition,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View, type ViewInstance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { textScale } from '@/platform/text-size';
import { useDesktopInput } from '@/platform/use-desktop-input';
import { useRamp } from '@/platform/use-ramp';
import type { Size } from '@/rules/map-camera';
import { stateOf } from '@/rules/talents';
import type { TalentNode } from '@/schema/planners';
import { IconButton } from '@/ui/button';
import { CameraPlane } from '@/ui/camera-plane';
import { CameraSurface } from '@/ui/camera-surface';
import { space } from '@/ui/theme';
import { useLatest } from '@/ui/use-latest';
import type { Build } from './build';
import { GraphEdge } from './graph-edge';
import { type GraphLayout, layOut, type PlacedNode } from './graph-layout';
import { GraphNode, type NodeEvent } from './graph-node';
import { type GraphCamera, useGraphCamera } from './use-graph-camera';

const ZOOM_STEP = 1.4;
const NODES_A_FRAME = 8;

interface GraphProps {
  build: Build;
  chosen: TalentNode | undefined;
  onPress: (node: TalentNode) => void;
  onHold: (node: TalentNode) => void;
}

interface ViewportProps extends GraphProps {
  ref: Ref<GraphCamera>;
  view: Size;
  layout: GraphLayout;
}

function Viewport({ ref, view, layout, build, chosen, onPress, onHold }: ViewportProps): ReactNode {
  const { tree, taken, unlocked } = build;
  const placedChosen = layout.nodes.find(({ node }) => node === chosen);
  const camera = useGraphCamera(layout, view, placedChosen);
  useImperativeHandle(ref, () => camera, [camera]);
  // Its details may have grown over it.
  useEffect(() => placedChosen && camera.reveal(placedChosen), [camera, placedChosen]);
  const surface = useRef<ViewInstance>(null);
  useDesktopInput(surface, camera);
  const nodes = layout.nodes.slice(0, useRamp(layout.nodes.length, NODES_A_FRAME));

  // One handler for all nodes, so that a change redraws only the nodes that it touches.
  const latest = useLatest({ press: onPress, hold: onHold, camera });
  const onEvent = useCallback(
    (event: NodeEvent, placed: PlacedNode) => {
      if (event === 'focus') latest.current.camera.reveal(placed);
      else latest.current[event](placed.node);
    },
    [latest],
  );

  return (
    <View ref={surface} role="group" aria-label={`${tree.name} tree`} style={styles.glass}>
      <CameraSurface stage={camera.stage} live={camera.live}>
        <CameraPlane live={camera.live} size={camera.stage.image}>
          {nodes.flatMap((to) =>
            (layout.sources.get(to) ?? []).map((from) => (
              <GraphEdge key={`${from.node.id}\n${to.node.id}`} from={from} to={to} state={stateOf(to.node, taken)} />
            )),
          )}
          {nodes.map((placed) => (
            <GraphNode
              key={placed.node.id}
              placed={placed}
              cell={layout.cell}
              state={stateOf(placed.node, taken)}
              unlocked={unlocked.has(placed.node.id)}
              chosen={placed.node === chosen}
              onEvent={onEvent}
            />
          ))}
        </CameraPlane>
      </CameraSurface>
    </View>
  );
}

/** A tree's nodes and edges, which pan and zoom. `children` share the bar below it with the zoom buttons. */
export function TalentGraph({ children, ...props }: GraphProps & { children: ReactNode }): ReactNode {
  const { tree } = props.build;
  const layout = layOut(tree, textScale());
  const camera = useRef<GraphCamera>(null);
  const [view, setView] = useState<Size | null>(null);
  const resize = ({ width, height }: Size): void => {
    // A screen that is covered measures as 0 on the web.
    if (width > 0) startTransition(() => setView({ width, height }));
  };
  return (
    <View style={styles.graph}>
      <View testID="talent graph" style={styles.frame} onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}>
        {view && <Viewport key={tree.id} {...props} ref={camera} view={view} layout={layout} />}
      </View>
      <View style={styles.bar}>
        <View style={styles.barStart}>{children}</View>
        <IconButton label="Zoom out" icon={ZoomOut} onPress={() => camera.current?.zoom(1 / ZOOM_STEP)} />
        <IconButton label="Zoom in" icon={ZoomIn} onPress={() => camera.current?.zoom(ZOOM_STEP)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  graph: { flexGrow: 1 },
  frame: { flex: 1, minHeight: 200 },
  glass: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  barStart: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
}));
