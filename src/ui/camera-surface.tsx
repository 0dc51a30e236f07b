import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import {
  afterDoubleTap,
  afterFling,
  DOUBLE_TAP_MILLISECONDS,
  DOUBLE_TAP_POINTS,
  DRAG_POINTS,
  FLING_MILLISECONDS,
  LONG_PRESS_MILLISECONDS,
  panBy,
} from '@/rules/camera-moves';
import { type Stage, zoomAbout } from '@/rules/map-camera';
import type { Point } from '@/schema/map-index';
import { glideCamera, jumpCamera, type LiveCamera, readCamera } from './live-camera';

/** Points are from the middle of the view. */
interface SurfaceListener {
  onTap: (point: Point) => void;
  onLongPress: (point: Point) => void;
  /** The player has begun to move the camera. */
  onGrab: () => void;
}

export interface CameraSurfaceProps {
  stage: Stage;
  live: LiveCamera;
  /** With one, a double tap zooms in. Without, taps are left to the children. It must keep its identity. */
  listener?: SurfaceListener;
  children?: ReactNode;
}

/** Drag with momentum, pinch and double tap, all on the UI thread. A drag presses none of the children. */
export function CameraSurface({ stage, live, listener, children }: CameraSurfaceProps): ReactNode {
  const { onTap, onLongPress, onGrab } = listener ?? {};
  const enabled = listener !== undefined;
  const reducedMotion = useReducedMotion();
  const fromMiddle = (x: number, y: number): Point => {
    'worklet';
    return { x: x - stage.view.width / 2, y: y - stage.view.height / 2 };
  };
  const grab = (): void => {
    'worklet';
    if (onGrab) scheduleOnRN(onGrab);
  };
  const pan = usePanGesture({
    testID: 'camera pan',
    averageTouches: true,
    minDistance: DRAG_POINTS,
    onBegin: () => {
      'worklet';
      jumpCamera(live, readCamera(live));
    },
    onActivate: grab,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      jumpCamera(live, panBy(stage, readCamera(live), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const rest = afterFling(stage, readCamera(live), { x: velocityX, y: velocityY });
      if (rest && !reducedMotion) glideCamera(live, rest, FLING_MILLISECONDS);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      jumpCamera(live, zoomAbout(stage, readCamera(live), scaleChange, fromMiddle(focalX, focalY)));
    },
  });
  const doubleTap = useTapGesture({
    enabled,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MILLISECONDS,
    maxDistance: DOUBLE_TAP_POINTS,
    onActivate: ({ x, y }) => {
      'worklet';
      grab();
      glideCamera(live, afterDoubleTap(stage, readCamera(live), fromMiddle(x, y)));
    },
  });
  const tap = useTapGesture({
    testID: 'camera tap',
    enabled,
    maxDistance: DRAG_POINTS * 2,
    onActivate: ({ x, y }) => {
      'worklet';
      if (onTap) scheduleOnRN(onTap, fromMiddle(x, y));
    },
  });
  const longPress = useLongPressGesture({
    enabled,
    minDuration: LONG_PRESS_MILLISECONDS,
    onActivate: ({ x, y }) => {
      'worklet';
      if (onLongPress) scheduleOnRN(onLongPress, fromMiddle(x, y));
    },
  });
  const all = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
    longPress,
  );
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={all}>
        <View collapsable={false} style={styles.glass}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ glass: { flex: 1, overflow: 'hidden' } });
