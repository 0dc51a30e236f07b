import { sumBy } from 'es-toolkit/math';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCatalog } from '@/data/content/use-catalog';
import { emptyRows } from '@/rules/tiers';
import { IconButton } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { askForText } from '@/ui/dialogs';
import { formatNumber } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { DEFAULT_NAME, freeName, type TierLists } from './use-tier-lists';

export function ListsSheet({ lists, onClose }: { lists: TierLists; onClose: () => void }): ReactNode {
  const { tiers } = useCatalog().pack.rules;
  const { saved, list, openId } = lists;
  const askForName = async (title: string, initial: string, onName: (name: string) => unknown): Promise<void> => {
    onClose();
    const name = await askForText({ title, label: 'Name', initial });
    if (name !== null) onName(name);
  };
  const create = (): Promise<void> =>
    askForName('New tier list', freeName(DEFAULT_NAME, saved), (name) =>
      lists.create({ name, rows: emptyRows(tiers) }),
    );
  const duplicate = (): Promise<void> =>
    askForName('Duplicate tier list', freeName(list.name, saved), (name) => lists.create({ ...list, name }));
  return (
    <Sheet title="Your tier lists" onClose={onClose}>
      <ChipGroup label="List actions">
        <Chip label="New list" icon={Plus} onPress={() => void create()} />
        <Chip
          label="Rename"
          icon={Pencil}
          onPress={() => void askForName('Rename tier list', list.name, lists.rename)}
        />
        {openId !== null && <Chip label="Duplicate" icon={Copy} onPress={() => void duplicate()} />}
      </ChipGroup>
      {saved.length === 0 && <Text tone="muted">Rank a creature and your first list is saved here.</Text>}
      <View style={{ marginHorizontal: -space.lg }}>
        {saved.map((other) => (
          <ListRow
            key={other.id}
            title={other.name}
            subtitle={`${formatNumber(sumBy(other.rows, (row) => row.creatureIds.length))} ranked`}
            {...(other.id === openId && { 'aria-current': true, trailing: <Icon glyph={Check} tone="accentText" /> })}
            onPress={() => {
              onClose();
              lists.open(other.id);
            }}
            actions={<IconButton label={`Delete ${other.name}`} icon={Trash} onPress={() => lists.remove(other)} />}
          />
        ))}
      </View>
    </Sheet>
  );
}
