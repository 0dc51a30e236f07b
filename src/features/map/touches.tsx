import { memo, type ReactNode } from 'react';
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
import { withDecay } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { keepOnMap, type Stage, zoomAbout } from '@/rules/map-camera';
import type { Point } from '@/schema/map-index';
import { glideCamera, jumpCamera, type LiveCamera, readCamera } from './use-camera';

const TAP_SLOP = 16;
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_MILLISECONDS = 200;
const FLING_DECELERATION = 0.996;

interface TouchesProps {
  stage: Stage;
  live: LiveCamera;
  /** Points are from the middle of the view. */
  commands: { onTap: (point: Point) => void; onLongPress: (point: Point) => void; onGrab: () => void };
}

/** Drag with momentum, pinch and double tap run on the UI thread. Only taps and long presses reach React. */
export const Touches = memo(function Touches({ stage, live, commands }: TouchesProps): ReactNode {
  const { onTap, onLongPress, onGrab } = commands;
  const fromMiddle = (x: number, y: number): Point => {
    'worklet';
    return { x: x - stage.view.width / 2, y: y - stage.view.height / 2 };
  };
  const pan = usePanGesture({
    averageTouches: true,
    minDistance: 6,
    onBegin: () => {
      'worklet';
      jumpCamera(live, readCamera(live));
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(onGrab);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = readCamera(live);
      jumpCamera(live, keepOnMap(stage, { x: x + changeX, y: y + changeY, scale }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const scale = live.scale.get();
      const deceleration = FLING_DECELERATION;
      live.x.set(withDecay({ velocity: velocityX, deceleration, clamp: [-stage.image.width * scale, 0] }));
      live.y.set(withDecay({ velocity: velocityY, deceleration, clamp: [-stage.image.height * scale, 0] }));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      jumpCamera(live, zoomAbout(stage, readCamera(live), scaleChange, fromMiddle(focalX, focalY)));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MILLISECONDS,
    maxDistance: TAP_SLOP * 2,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onGrab);
      glideCamera(live, zoomAbout(stage, readCamera(live), 2, fromMiddle(x, y)));
    },
  });
  const tap = useTapGesture({
    testID: 'map tap',
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, fromMiddle(x, y));
    },
  });
  const longPress = useLongPressGesture({
    minDuration: 600,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onLongPress, fromMiddle(x, y));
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
        <View collapsable={false} style={styles.glass} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ glass: { flex: 1, _web: { cursor: 'grab' } } });
