import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { NodeState } from '@/rules/talents';
import { EntryIcon } from '@/ui/entry-link';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { DISC, DISC_MIDDLE, type GraphLayout, type PlacedNode } from './graph-layout';
import { StateMark } from './state-mark';

export type NodeEvent = 'press' | 'hold' | 'focus';

interface GraphNodeProps {
  placed: PlacedNode;
  cell: GraphLayout['cell'];
  state: NodeState;
  unlocked: boolean;
  /** Whether its details are on show. */
  chosen: boolean;
  onEvent: (event: NodeEvent, placed: PlacedNode) => void;
}

export const GraphNode = memo(function GraphNode(props: GraphNodeProps): ReactNode {
  const { placed, cell, state, unlocked, chosen, onEvent } = props;
  const { node, x, y } = placed;
  return (
    <Touchable
      role="checkbox"
      aria-checked={state === 'taken'}
      aria-label={[node.name, state === 'locked' && 'locked', unlocked && 'unlocked in game']
        .filter(Boolean)
        .join(', ')}
      onPress={() => onEvent('press', placed)}
      onLongPress={() => onEvent('hold', placed)}
      onFocus={() => onEvent('focus', placed)}
      style={[styles.node, { left: x - cell.width / 2, top: y - DISC_MIDDLE, width: cell.width }]}
    >
      <View style={[styles.disc, styles[state]]}>
        <View style={state === 'locked' && styles.faded}>
          <EntryIcon entry={node} size={36} />
        </View>
        <StateMark mark={state} style={styles.stateCorner} />
        {unlocked && <StateMark mark="unlocked" style={styles.unlockedCorner} />}
      </View>
      <View style={[styles.plate, chosen && styles.chosenPlate]}>
        <Text
          variant="label"
          tone={chosen ? 'onInverse' : state === 'locked' ? 'muted' : 'text'}
          center
          numberOfLines={2}
        >
          {node.name}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create(({ colors }) => ({
  node: { position: 'absolute', alignItems: 'center', gap: 2, paddingTop: DISC_MIDDLE - DISC / 2 },
  disc: { width: DISC, height: DISC, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  taken: { borderWidth: 4, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  available: { borderWidth: 2, borderColor: colors.text, backgroundColor: colors.surface },
  locked: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.background },
  faded: { opacity: 0.5 },
  stateCorner: { position: 'absolute', top: -8, right: -10 },
  unlockedCorner: { position: 'absolute', top: -8, left: -10 },
  plate: { maxWidth: '100%', paddingHorizontal: space.xs, borderRadius: radius.sm, backgroundColor: colors.background },
  chosenPlate: { backgroundColor: colors.inverse },
}));
