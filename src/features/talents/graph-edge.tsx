import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { NodeState } from '@/rules/talents';
import type { Point } from '@/schema/map-index';

const THICKNESS: Record<NodeState, number> = { taken: 6, available: 3, locked: 1.5 };

interface GraphEdgeProps {
  from: Point;
  to: Point;
  state: NodeState;
}

/** A turned bar, which costs far less than a drawing: Android backs each SVG with a bitmap. */
export const GraphEdge = memo(function GraphEdge({ from, to, state }: GraphEdgeProps): ReactNode {
  const width = Math.hypot(to.x - from.x, to.y - from.y);
  const height = THICKNESS[state];
  const place = {
    width,
    height,
    left: (from.x + to.x - width) / 2,
    top: (from.y + to.y - height) / 2,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
  return <View style={[styles.edge, styles[state], place]} />;
});

const styles = StyleSheet.create(({ colors }) => ({
  edge: { position: 'absolute', pointerEvents: 'none' },
  taken: { backgroundColor: colors.accent },
  available: { backgroundColor: colors.text },
  locked: { backgroundColor: colors.outline },
}));
