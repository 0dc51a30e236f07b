import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { type Stage, zoomAbout } from '@/rules/map-camera';
import type { Point } from '@/schema/map-index';
import { glideCamera, type LiveCamera, readCamera } from '@/ui/live-camera';
import { usePanAndPinch } from '@/ui/use-pan-and-pinch';

const TAP_SLOP = 16;
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_MILLISECONDS = 200;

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
  const panAndPinch = usePanAndPinch(stage, live, onGrab);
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
  const all = useCompetingGestures(panAndPinch, useExclusiveGestures(doubleTap, tap), longPress);
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={all}>
        <View collapsable={false} style={styles.glass} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ glass: { flex: 1, _web: { cursor: 'grab' } } });
