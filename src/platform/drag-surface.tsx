import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { type DragSurfaceProps, HOLD_MILLISECONDS, type Point } from './drag-contract';

export function DragSurface({ handlers, ghost, children }: DragSurfaceProps): ReactNode {
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const followFinger = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x }, { translateY: finger.get().y }],
  }));
  const pan = usePanGesture({
    testID: 'drag',
    // The handlers read the list's layout, which lives on the JavaScript thread.
    disableReanimated: true,
    maxPointers: 1,
    activateAfterLongPress: HOLD_MILLISECONDS,
    onActivate: ({ x, y }) => {
      finger.set({ x, y });
      handlers.lift({ x, y });
    },
    onUpdate: ({ x, y }) => {
      finger.set({ x, y });
      handlers.move({ x, y });
    },
    onDeactivate: ({ canceled }) => (canceled ? handlers.cancel() : handlers.drop()),
  });
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </GestureDetector>
      <Animated.View style={[{ position: 'absolute', top: 0, left: 0, pointerEvents: 'none' }, followFinger]}>
        {ghost}
      </Animated.View>
    </GestureHandlerRootView>
  );
}
