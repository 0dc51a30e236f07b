import { type ReactNode, useMemo } from 'react';
import Svg from 'react-native-svg';
import { type Camera, pixelToView, type Size } from '@/rules/map-camera';
import { type LayerGeometry, type Point, toPixel } from '@/schema/map-index';
import type { LiveCamera } from '@/ui/live-camera';
import { mapColors } from '@/ui/theme';
import { LiveLine } from './live-line';
import type { MapRoute } from './sprites';

/** Path data for the legs, given in image pixels, that can cross the view. */
function tracerOf(legs: [Point, Point][], view: Size): (camera: Camera) => string {
  return ({ x, y, scale }) => {
    'worklet';
    const fromCorner = { x: x + view.width / 2, y: y + view.height / 2, scale };
    let path = 'M0 0';
    for (const leg of legs) {
      const from = pixelToView(fromCorner, leg[0]);
      const to = pixelToView(fromCorner, leg[1]);
      if (Math.max(from.x, to.x) < 0 || Math.min(from.x, to.x) > view.width) continue;
      if (Math.max(from.y, to.y) < 0 || Math.min(from.y, to.y) > view.height) continue;
      path += `M${from.x.toFixed(1)} ${from.y.toFixed(1)}L${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
    }
    return path;
  };
}

interface RouteLineProps {
  layer: LayerGeometry;
  legs: MapRoute['legs'];
  live: LiveCamera;
  view: Size;
}

function Stroke({ layer, legs, live, view, jumps }: RouteLineProps & { jumps: boolean }): ReactNode {
  const trace = useMemo(() => {
    const own = legs.filter((leg) => Boolean(leg.jump) === jumps);
    return tracerOf(
      own.map(({ from, to }) => [toPixel(layer, from), toPixel(layer, to)]),
      view,
    );
  }, [layer, legs, view, jumps]);
  const line = { live, trace, strokeDasharray: jumps ? '6 8' : undefined };
  return (
    <>
      <LiveLine {...line} stroke={mapColors.ink} strokeWidth={6} />
      <LiveLine {...line} stroke={mapColors.route} strokeWidth={3} />
    </>
  );
}

/** A route's line, which keeps its width at every zoom. */
export function RouteLine(props: RouteLineProps): ReactNode {
  return (
    <Svg testID="route line" {...props.view} style={{ position: 'absolute' }}>
      <Stroke {...props} jumps />
      <Stroke {...props} jumps={false} />
    </Svg>
  );
}
