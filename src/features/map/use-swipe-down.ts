import { useState } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';

/** A swipe closes when it has gone this many points, or is this many points a millisecond fast. */
const CLOSES = { distance: 64, speed: 0.5 };

/** How far the handle is pulled down, and its props. `onClose` must keep its identity. */
export function useSwipeDown(onClose: () => void): [pulled: number, handle: GestureResponderHandlers] {
  const [pulled, setPulled] = useState(0);
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dy }) => setPulled(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) => (dy > CLOSES.distance || vy > CLOSES.speed ? onClose() : setPulled(0)),
      onPanResponderTerminate: () => setPulled(0),
    }),
  );
  return [pulled, panHandlers];
}
