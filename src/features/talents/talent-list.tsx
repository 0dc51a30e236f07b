import SearchX from 'lucide-react-native/icons/search-x';
import StarOff from 'lucide-react-native/icons/star-off';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LongList } from '@/platform/long-list';
import { stateOf } from '@/rules/talents';
import type { TalentNode } from '@/schema/planners';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useNameFilter } from '@/ui/use-name-filter';
import { type Build, describeCost, describeLock } from './build';
import { inReadingOrder } from './graph-layout';
import { MARKS, StateMark } from './state-mark';
import type { NodeActions } from './use-node-actions';

interface TalentListProps {
  build: Build;
  actions: NodeActions;
  onClose: () => void;
}

const textOf = ({ name, description }: TalentNode): string => `${name} ${description ?? ''}`;

/** The tree as text, to search it and to mark many nodes as unlocked. */
export function TalentList({ build, actions, onClose }: TalentListProps): ReactNode {
  const [typed, setTyped] = useState('');
  const nodes = useDeferredValue(useNameFilter(inReadingOrder(build.tree), typed, textOf));
  const row = (node: TalentNode): ReactNode => {
    const state = stateOf(node, build.taken);
    const unlocked = build.unlocked.has(node.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={state === 'taken'}
        title={node.name}
        subtitle={[node.description, describeCost(node), state === 'locked' && describeLock(build, node)]
          .filter(Boolean)
          .join('\n')}
        leading={<StateMark mark={state} />}
        onPress={() => (state === 'taken' ? actions.drop(node) : actions.take(node))}
        actions={
          <IconButton
            role="checkbox"
            aria-checked={unlocked}
            label={`${MARKS.unlocked.label}: ${node.name}`}
            icon={unlocked ? MARKS.unlocked.glyph : StarOff}
            kind={unlocked ? 'primary' : 'quiet'}
            onPress={() => actions.toggleUnlocked(node)}
          />
        }
      />
    );
  };
  return (
    <Sheet title={build.tree.name} onClose={onClose} tall>
      <View style={styles.inset}>
        <SearchField label="Find a talent or an effect" value={typed} onChangeText={setTyped} />
      </View>
      <LongList
        items={nodes}
        keyOf={({ id }) => id}
        renderItem={row}
        rowHeight={80}
        header={
          <Text variant="caption" tone="muted" style={styles.inset}>
            A locked talent is taken with its whole path. Star those that you have already unlocked in the game.
          </Text>
        }
        empty={<EmptyState icon={SearchX} title="No results" message="Try the start of another word." />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
