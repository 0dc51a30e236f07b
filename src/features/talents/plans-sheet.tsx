import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { SavedPlan } from '@/data/personal/use-talent-plans';
import type { TalentTree } from '@/schema/planners';
import { Button, IconButton } from '@/ui/button';
import { askForText } from '@/ui/dialogs';
import { REMOVED_IN_UPDATE } from '@/ui/entry-link';
import { formatCount } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { ShortList } from '@/ui/short-list';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { type PlanBook, useCreatePlan } from './use-plan-book';

interface PlansSheetProps {
  trees: readonly TalentTree[];
  book: PlanBook;
  onClose: () => void;
}

export function PlansSheet({ trees, book, onClose }: PlansSheetProps): ReactNode {
  const { plans, plan, tree, freshName } = book;
  const create = useCreatePlan();

  const askForName = async (title: string, initial: string, save: (name: string) => unknown): Promise<void> => {
    onClose();
    const name = await askForText({ title, label: 'Name', initial });
    if (name !== null) save(name);
  };
  const clear = ({ name, nodeIds }: SavedPlan): void => {
    onClose();
    book.takeOut(nodeIds, `Cleared “${name}”`);
  };
  const describe = ({ treeId, nodeIds, inNeeds }: SavedPlan): string =>
    [
      trees.find(({ id }) => id === treeId)?.name ?? REMOVED_IN_UPDATE,
      formatCount(nodeIds.length, 'talent'),
      inNeeds && 'in Needs',
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Sheet title="Plans" onClose={onClose}>
      <Text tone="muted">
        {plans.length === 0
          ? 'Take a talent to start a plan. It is saved as you go.'
          : 'Every change is saved as you go.'}
      </Text>
      <View style={styles.list}>
        <ShortList items={plans} limit={20}>
          {(each) => (
            <ListRow
              key={each.id}
              title={each.name}
              subtitle={describe(each)}
              {...(each === plan && { 'aria-current': true, trailing: <Icon glyph={Check} tone="accentText" /> })}
              onPress={() => {
                onClose();
                book.open(each.treeId, each.id);
              }}
              actions={<IconButton label={`Delete ${each.name}`} icon={Trash} onPress={() => book.remove(each)} />}
            />
          )}
        </ShortList>
      </View>
      {plan && (
        <Row wrap>
          <Button
            label="Rename"
            icon={Pencil}
            onPress={() => void askForName('Rename plan', plan.name, (name) => book.edit(() => ({ name })))}
          />
          <Button
            label="Copy"
            icon={Copy}
            onPress={() => void askForName('Copy plan', freshName, (name) => create({ ...plan, name, inNeeds: false }))}
          />
          <Button label="Clear" icon={Eraser} disabled={plan.nodeIds.length === 0} onPress={() => clear(plan)} />
        </Row>
      )}
      {tree && (
        <Button
          label="New plan"
          icon={Plus}
          kind="primary"
          onPress={() =>
            void askForName('New plan', freshName, (name) => create({ name, treeId: tree.id, nodeIds: [] }))
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
