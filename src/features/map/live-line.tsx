import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { Camera } from '@/rules/map-camera';
import { type LiveCamera, readCamera } from '@/ui/live-camera';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface LiveLineProps {
  live: LiveCamera;
  /** A worklet that gives the SVG path data. */
  trace: (camera: Camera) => string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

/** An SVG path that follows the camera. */
export function LiveLine({ live, trace, ...look }: LiveLineProps): ReactNode {
  const line = useAnimatedProps(() => ({ d: trace(readCamera(live)) }));
  return <AnimatedPath animatedProps={line} fill="none" {...look} />;
}
