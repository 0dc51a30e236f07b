import { type ReactNode, startTransition, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { stateOf } from '@/rules/talents';
import type { TalentNode } from '@/schema/planners';
import { useRouteParams } from '@/ui/route-params';
import { space } from '@/ui/theme';
import { useWideWindow } from '@/ui/use-wide-window';
import type { Build } from './build';
import { NodeDetails } from './node-details';
import { PlanTotals } from './plan-totals';
import { TalentGraph } from './talent-graph';
import type { NodeActions } from './use-node-actions';

interface TalentBoardProps {
  build: Build;
  /** Without them the board is read-only. */
  actions?: NodeActions;
  /** Beside the zoom buttons. */
  bar: ReactNode;
  /** Below the totals. */
  children?: ReactNode;
}

/** The graph, the chosen node and the totals. */
export function TalentBoard({ build, actions, bar, children }: TalentBoardProps): ReactNode {
  const wide = useWideWindow();
  const [chosenId, setChosenId] = useState(useRouteParams<'node'>().node);
  const chosen = build.tree.nodes.find(({ id }) => id === chosenId);
  const choose = ({ id }: TalentNode): void => startTransition(() => setChosenId(id));

  const press = (node: TalentNode): void => {
    choose(node);
    const state = stateOf(node, build.taken);
    if (state === 'taken') actions?.drop(node);
    if (state === 'available') actions?.take(node);
  };
  const graph = (
    <TalentGraph build={build} chosen={chosen} onPress={press} onHold={choose}>
      {bar}
    </TalentGraph>
  );
  const panel = (
    <>
      <View style={styles.details}>
        <NodeDetails build={build} node={chosen} actions={actions} />
      </View>
      <View style={styles.totals}>
        <PlanTotals totals={build.totals} />
        {children}
      </View>
    </>
  );

  if (wide) {
    return (
      <View style={styles.sideBySide}>
        {graph}
        <ScrollView tabIndex={0} style={styles.side}>
          {panel}
        </ScrollView>
      </View>
    );
  }
  // It scrolls only on a short screen or with large text, where the graph is down to its least height.
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.stacked}>
      {graph}
      {panel}
    </ScrollView>
  );
}

const panel = { paddingHorizontal: space.lg, paddingVertical: space.sm, borderTopWidth: 1 } as const;

const styles = StyleSheet.create(({ colors }) => ({
  stacked: { flexGrow: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, width: 380, borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  details: { ...panel, borderColor: colors.border, backgroundColor: colors.surface },
  totals: { ...panel, gap: space.xs, borderColor: colors.border, backgroundColor: colors.surface },
}));
