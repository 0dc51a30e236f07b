import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { keepOnMap, type Stage, zoomAbout } from '@/rules/map-camera';
import { jumpCamera, type LiveCamera, readCamera } from './live-camera';

const FLING_DECELERATION = 0.996;

/** Drag with momentum and pinch, both on the UI thread. The callbacks hear when a drag starts and ends. */
export function usePanAndPinch(
  stage: Stage,
  live: LiveCamera,
  onGrab: () => void,
  onRelease?: () => void,
): ReturnType<typeof useSimultaneousGestures> {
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
      if (onRelease) scheduleOnRN(onRelease);
      const scale = live.scale.get();
      const deceleration = FLING_DECELERATION;
      live.x.set(withDecay({ velocity: velocityX, deceleration, clamp: [-stage.image.width * scale, 0] }));
      live.y.set(withDecay({ velocity: velocityY, deceleration, clamp: [-stage.image.height * scale, 0] }));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      jumpCamera(
        live,
        zoomAbout(stage, readCamera(live), scaleChange, {
          x: focalX - stage.view.width / 2,
          y: focalY - stage.view.height / 2,
        }),
      );
    },
  });
  return useSimultaneousGestures(pan, pinch);
}
