import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from './button';
import { Chip, ChipGroup } from './chip';
import { askForText } from './dialogs';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { ShortList } from './short-list';
import { Text } from './text';
import { space } from './theme';

/** An action that first asks for a name. Without one, its button is left out. */
interface Naming {
  initial: string;
  run: (name: string) => unknown;
}

interface SavedSheetProps<Item> {
  title: string;
  /** What one of them is called: "plan". */
  noun: string;
  items: readonly Item[];
  openId: string | null;
  /** How to get the first one. */
  emptyHint: string;
  describe: (item: Item) => string;
  create?: Naming;
  rename?: Naming;
  copy?: Naming;
  onOpen: (item: Item) => void;
  onDelete: (item: Item) => void;
  onClose: () => void;
  /** More chips that act on the open one. */
  children?: ReactNode;
}

/** The player's plans or lists, to switch between and to manage. */
export function SavedSheet<Item extends { id: string; name: string }>(props: SavedSheetProps<Item>): ReactNode {
  const { title, noun, items, openId, emptyHint, describe, create, rename, copy, onOpen, onDelete, onClose } = props;
  const ask = async (verb: string, { initial, run }: Naming): Promise<void> => {
    onClose();
    const name = await askForText({ title: `${verb} ${noun}`, label: 'Name', initial });
    if (name !== null) run(name);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{items.length === 0 ? emptyHint : 'Every change is saved as you go.'}</Text>
      <View style={{ marginHorizontal: -space.lg }}>
        <ShortList items={items} limit={20}>
          {(item) => (
            <ListRow
              key={item.id}
              title={item.name}
              subtitle={describe(item)}
              {...(item.id === openId && { 'aria-current': true, trailing: <Icon glyph={Check} tone="accentText" /> })}
              onPress={() => {
                onClose();
                onOpen(item);
              }}
              actions={<IconButton label={`Delete ${item.name}`} icon={Trash} onPress={() => onDelete(item)} />}
            />
          )}
        </ShortList>
      </View>
      {rename && (
        <ChipGroup label={`The open ${noun}`}>
          <Chip label="Rename" icon={Pencil} onPress={() => void ask('Rename', rename)} />
          {copy && <Chip label="Copy" icon={Copy} onPress={() => void ask('Copy', copy)} />}
          {props.children}
        </ChipGroup>
      )}
      {create && <Button label={`New ${noun}`} icon={Plus} kind="primary" onPress={() => void ask('New', create)} />}
    </Sheet>
  );
}
