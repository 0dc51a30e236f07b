import { memo, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { NodeState } from '@/rules/talents';
import type { Point } from '@/schema/map-index';
import { useColors } from '@/ui/use-colors';

/** Room for the stroke. */
const PADDING = 6;

const STROKES = {
  taken: { tone: 'accent', width: 6, dashes: undefined },
  available: { tone: 'outline', width: 3, dashes: undefined },
  locked: { tone: 'outline', width: 2, dashes: '2 7' },
} as const;

/** One small drawing for each edge: Android backs an SVG with a bitmap, and one for a whole tree can be too large. */
export const GraphEdge = memo(function GraphEdge({
  from,
  to,
  state,
}: {
  from: Point;
  to: Point;
  state: NodeState;
}): ReactNode {
  const { tone, width, dashes } = STROKES[state];
  const left = Math.min(from.x, to.x) - PADDING;
  const top = Math.min(from.y, to.y) - PADDING;
  return (
    <Animated.View aria-hidden style={{ position: 'absolute', left, top, pointerEvents: 'none' }}>
      <Svg width={Math.abs(to.x - from.x) + 2 * PADDING} height={Math.abs(to.y - from.y) + 2 * PADDING}>
        <Path
          d={`M${from.x - left} ${from.y - top}L${to.x - left} ${to.y - top}`}
          stroke={useColors()[tone]}
          strokeWidth={width}
          strokeDasharray={dashes}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
});
