import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, startTransition, useCallback, useDeferredValue, useRef, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useCollection, useMark } from '@/data/personal/use-collection';
import { LongList, type LongListHandle } from '@/platform/long-list';
import type { Collectable } from '@/rules/collection';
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
import { ChecklistCard, nameOf } from './checklist-card';
import { GroupCard } from './group-card';
import { type Group, groupsOf } from './groups';
import { Summary } from './summary';
import { useCatchWithUndo } from './use-catch-with-undo';
import { type Choices, useChecklist } from './use-checklist';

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
  const list = useRef<LongListHandle>(null);
  const [choices, setChoices] = useState<Choices>({ view: 'checklist', typed: '', group: null, onlyMissing: false });
  const choose = (change: Partial<Choices>): void => setChoices((current) => ({ ...current, ...change }));
  // The controls answer at once, and the list follows in the background.
  const shown = useDeferredValue(choices);
  const { view, onlyMissing } = shown;
  const { matches, missing } = useChecklist(shown);
  const cards = view !== 'checklist' ? groupsOf(catalog, view, collection) : onlyMissing ? missing : matches;

  const onMark = useCallback(
    (item: Collectable, caught: boolean) => {
      // Its card leaves the list, and cannot be pressed again.
      startTransition(() =>
        onlyMissing
          ? catchWithUndo([item], `Caught ${nameOf(item)}`)
          : mark(item.creature.id, item.form?.id ?? null, caught),
      );
    },
    [mark, catchWithUndo, onlyMissing],
  );
  const markShown = async (): Promise<void> => {
    const count = formatCount(missing.length, 'creature or form', 'creatures and forms');
    const message = `This marks the ${count} that the checklist shows as not caught.`;
    if (!(await askToConfirm({ title: 'Mark all as caught?', message, confirmLabel: 'Mark as caught' }))) return;
    startTransition(() => catchWithUndo(missing, `Marked ${count}`));
  };
  const openGroup = (chosen: Group): void => {
    choose({ view: 'checklist', typed: '', group: chosen });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const header = (
    <Column style={{ padding: space.xs }}>
      <Summary />
      <Segmented label="View" options={VIEWS} value={choices.view} onChange={(next) => choose({ view: next })} />
      {view === 'checklist' && (
        <Column gap="xs">
          <SearchField label="Find by name" value={choices.typed} onChangeText={(typed) => choose({ typed })} />
          <ChipGroup label="Checklist options">
            {shown.group && <Chip label={shown.group.subject.name} selected onPress={() => choose({ group: null })} />}
            <Chip
              label="Not caught"
              selected={choices.onlyMissing}
              onPress={() => choose({ onlyMissing: !choices.onlyMissing })}
            />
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
      <LongList<Card>
        ref={list}
        items={cards}
        columns={columns}
        rowHeight={68}
        keyOf={keyOf}
        typeOf={(card) => (isGroup(card) ? 'group' : 'creature')}
        renderItem={(item) =>
          isGroup(item) ? (
            <GroupCard group={item} onPress={() => openGroup(item)} />
          ) : (
            <ChecklistCard item={item} caught={collection.has(item.creature.id, item.form?.id)} onMark={onMark} />
          )
        }
        header={header}
        empty={empty}
        padding={{ sides: space.md, bottom: space.lg }}
      />
    </Screen>
  );
}
