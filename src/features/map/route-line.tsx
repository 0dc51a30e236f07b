import { type ReactNode, useMemo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { pixelToView, type Size } from '@/rules/map-camera';
import { type LayerGeometry, type Point, toPixel } from '@/schema/map-index';
import type { LiveCamera } from '@/ui/live-camera';
import { mapColors } from '@/ui/theme';
import type { MapRoute } from './sprites';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface StrokeProps {
  /** In image pixels. */
  legs: [Point, Point][];
  live: LiveCamera;
  view: Size;
  dashes?: string;
}

function Stroke({ legs, live, view, dashes }: StrokeProps): ReactNode {
  const line = useAnimatedProps(() => {
    const camera = { x: live.x.get() + view.width / 2, y: live.y.get() + view.height / 2, scale: live.scale.get() };
    let d = 'M0 0';
    for (const leg of legs) {
      const from = pixelToView(camera, leg[0]);
      const to = pixelToView(camera, leg[1]);
      const beside = Math.max(from.x, to.x) < 0 || Math.min(from.x, to.x) > view.width;
      const beyond = Math.max(from.y, to.y) < 0 || Math.min(from.y, to.y) > view.height;
      if (!beside && !beyond) d += `M${from.x.toFixed(1)} ${from.y.toFixed(1)}L${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
    }
    return { d };
  });
  return (
    <>
      <AnimatedPath animatedProps={line} fill="none" stroke={mapColors.ink} strokeWidth={6} strokeDasharray={dashes} />
      <AnimatedPath
        animatedProps={line}
        fill="none"
        stroke={mapColors.route}
        strokeWidth={3}
        strokeDasharray={dashes}
      />
    </>
  );
}

interface RouteLineProps extends Pick<StrokeProps, 'live' | 'view'> {
  layer: LayerGeometry;
  legs: MapRoute['legs'];
}

/** A route's line, which keeps its width at every zoom. */
export function RouteLine({ layer, legs, live, view }: RouteLineProps): ReactNode {
  const [walks, jumps] = useMemo(() => {
    const pixels = (jump: boolean): [Point, Point][] =>
      legs
        .filter((leg) => Boolean(leg.jump) === jump)
        .map(({ from, to }) => [toPixel(layer, from), toPixel(layer, to)]);
    return [pixels(false), pixels(true)];
  }, [layer, legs]);
  return (
    <Svg testID="route line" {...view} style={{ position: 'absolute' }}>
      <Stroke legs={jumps} live={live} view={view} dashes="6 8" />
      <Stroke legs={walks} live={live} view={view} />
    </Svg>
  );
}
