import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { pathTo, stateOf } from '@/rules/talents';
import { entryKey } from '@/schema/entry-key';
import type { TalentNode } from '@/schema/planners';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Fill, Row } from '@/ui/layout';
import { entryPageHref } from '@/ui/routes';
import { Text } from '@/ui/text';
import { type Build, describeCost, describeLock } from './build';
import { Legend, MARKS, StateMark } from './state-mark';
import type { NodeActions } from './use-node-actions';

interface NodeProps {
  build: Build;
  node: TalentNode;
  actions: NodeActions;
}

function NodeButtons({ build, node, actions }: NodeProps): ReactNode {
  const state = stateOf(node, build.taken);
  return (
    <Row wrap>
      {state === 'taken' && <Chip icon={Minus} label="Remove" onPress={() => actions.drop(node)} />}
      {state === 'available' && <Chip icon={Plus} label="Take" onPress={() => actions.take(node)} />}
      {state === 'locked' ? (
        <Button
          label={`Take the whole path (${pathTo(build.tree, build.taken, node.id).length} talents)`}
          icon={Waypoints}
          kind="primary"
          onPress={() => actions.take(node)}
        />
      ) : (
        <Chip
          label={MARKS.unlocked.label}
          icon={MARKS.unlocked.glyph}
          selected={build.unlocked.has(node.id)}
          onPress={() => actions.toggleUnlocked(node)}
        />
      )}
    </Row>
  );
}

/** The chosen node, or how to read the graph. Without `actions` it is read-only. */
export function NodeDetails({ build, node, actions }: Partial<NodeProps> & { build: Build }): ReactNode {
  if (!node) {
    return (
      <Column gap="sm">
        <Text variant="caption" tone="muted">
          {actions ? 'Tap a talent to take or remove it. Hold it to read it.' : 'Tap a talent to read it.'}
        </Text>
        <Legend />
      </Column>
    );
  }
  const state = stateOf(node, build.taken);
  return (
    <Column gap="xs" testID="talent details">
      <Row style={styles.top}>
        <Fill aria-live="polite">
          <Row>
            <StateMark mark={state} />
            <Text variant="name" style={styles.name}>
              {node.name}
            </Text>
          </Row>
          {node.description !== null && <Text variant="caption">{node.description}</Text>}
          <Text variant="caption" tone="muted">
            {describeCost(node)}
          </Text>
          {state === 'locked' && (
            <Text variant="label" tone="accentText">
              {describeLock(build, node)}
            </Text>
          )}
        </Fill>
        <IconButton label={`About ${node.name}`} icon={Info} href={entryPageHref(entryKey('talents', node.id))} />
      </Row>
      {actions && <NodeButtons build={build} node={node} actions={actions} />}
    </Column>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, name: { flexShrink: 1 } });
