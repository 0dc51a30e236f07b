import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useCollection, useMark } from '@/data/personal/use-collection';
import { type Collectable, collectables } from '@/rules/collection';
import { Chip, ChipGroup } from '@/ui/chip';
import { askToConfirm } from '@/ui/dialogs';
import { EmptyState } from '@/ui/empty-state';
import { formatCount } from '@/ui/format';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { SearchField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useColumnCount } from '@/ui/use-column-count';
import { useNameFilter } from '@/ui/use-name-filter';
import { ChecklistCard, nameOf } from './checklist-card';
import { GroupCard } from './group-card';
import { type Group, groupIdsOf, type Grouping, groupsOf } from './groups';
import { Summary } from './summary';
import { useCatchWithUndo } from './use-catch-with-undo';

type View = 'checklist' | Grouping;
type Card = Collectable | Group;

const VIEWS = [
  { value: 'checklist', label: 'Checklist' },
  { value: 'elements', label: 'Elements' },
  { value: 'regions', label: 'Regions' },
] as const;

const isGroup = (card: Card): card is Group => 'subject' in card;
const keyOf = (card: Card): string =>
  isGroup(card)
    ? `${card.grouping}:${card.subject.id}`
    : card.form
      ? `form:${card.form.id}`
      : `creature:${card.creature.id}`;

export function CollectionScreen(): ReactNode {
  const catalog = useCatalog();
  const collection = useCollection();
  const mark = useMark();
  const catchWithUndo = useCatchWithUndo();
  const columns = useColumnCount(320);
  const list = useRef<FlashListRef<Card>>(null);
  const [view, setView] = useState<View>('checklist');
  const [typed, setTyped] = useState('');
  const [group, setGroup] = useState<Group | null>(null);
  const [onlyMissing, setOnlyMissing] = useState(false);

  const all = useMemo(() => collectables(catalog.creatures), [catalog]);
  const matches = useNameFilter(all, typed, nameOf).filter(
    ({ creature }) => group === null || groupIdsOf(creature, group.grouping).includes(group.subject.id),
  );
  const isCaught = ({ creature, form }: Collectable): boolean => collection.has(creature.id, form?.id);
  const missing = matches.filter((item) => !isCaught(item));
  const cards = view !== 'checklist' ? groupsOf(catalog, view, collection) : onlyMissing ? missing : matches;

  const onMark = useCallback(
    (item: Collectable, caught: boolean) => {
      // Its card leaves the list, and cannot be pressed again.
      if (onlyMissing) catchWithUndo([item], `Caught ${nameOf(item)}`);
      else mark(item.creature.id, item.form?.id ?? null, caught);
    },
    [mark, catchWithUndo, onlyMissing],
  );
  const markShown = async (): Promise<void> => {
    const count = formatCount(missing.length, 'creature or form', 'creatures and forms');
    const message = `This marks the ${count} that the checklist shows as not caught.`;
    if (!(await askToConfirm({ title: 'Mark all as caught?', message, confirmLabel: 'Mark as caught' }))) return;
    catchWithUndo(missing, `Marked ${count}`);
  };
  const openGroup = (chosen: Group): void => {
    setGroup(chosen);
    setTyped('');
    setView('checklist');
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const header = (
    <Column style={{ padding: space.xs }}>
      <Summary />
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'checklist' && (
        <Column gap="xs">
          <SearchField label="Find by name" value={typed} onChangeText={setTyped} />
          <ChipGroup label="Checklist options">
            {group && <Chip label={group.subject.name} selected onPress={() => setGroup(null)} />}
            <Chip label="Not caught" selected={onlyMissing} onPress={() => setOnlyMissing(!onlyMissing)} />
            {missing.length > 0 && <Chip label="Mark all" icon={CheckCheck} onPress={() => void markShown()} />}
          </ChipGroup>
        </Column>
      )}
    </Column>
  );
  const empty =
    view !== 'checklist' ? (
      <EmptyState
        icon={MapPinOff}
        title={`No ${view}`}
        message={`This game data names no ${view} for its creatures.`}
      />
    ) : matches.length > 0 ? (
      <EmptyState icon={CheckCheck} title="All caught" message="Turn off “Not caught” to see them." />
    ) : (
      <EmptyState icon={SearchX} title="No results" message="Try the start of another word." />
    );
  return (
    <Screen title="Collection" parent="/tools" width="wide">
      <FlashList<Card>
        ref={list}
        key={columns}
        data={cards}
        numColumns={columns}
        keyExtractor={keyOf}
        getItemType={(card) => Number(isGroup(card))}
        renderItem={({ item }) =>
          isGroup(item) ? (
            <GroupCard group={item} onPress={() => openGroup(item)} />
          ) : (
            <ChecklistCard item={item} caught={isCaught(item)} onMark={onMark} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={{ paddingHorizontal: space.md, paddingBottom: space.lg }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
