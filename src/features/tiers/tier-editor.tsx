import { useNavigation } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { moveCreature, unrankedIds } from '@/rules/tiers';
import { IconButton } from '@/ui/button';
import { CreaturePicker } from '@/ui/creature-picker';
import { useRouteParams } from '@/ui/route-params';
import { Screen } from '@/ui/screen';
import { OpenLinkButton } from '@/ui/share-open-link';
import { Board } from './board';
import { ListsSheet } from './lists-sheet';
import { MoveSheet } from './move-sheet';
import { PoolTitle } from './pool-title';
import { RowSheet } from './row-sheet';
import { Toolbar } from './toolbar';
import type { TierLists } from './use-tier-lists';

type OpenSheet =
  | { type: 'lists' }
  | { type: 'find' }
  | { type: 'row'; index: number }
  | { type: 'creature'; id: string }
  | { type: 'inTurn'; skipped: number };

export function TierEditor({ lists }: { lists: TierLists }): ReactNode {
  const { creatures, creatureById } = useCatalog();
  const pool = useMemo(() => unrankedIds(lists.list.rows, creatures), [lists.list.rows, creatures]);
  const navigation = useNavigation<{ setParams: (params: { add: undefined }) => void }>();
  const { add } = useRouteParams<'add'>();
  const [opened, open] = useState<OpenSheet | null>(null);
  const sheet: OpenSheet | null = add !== undefined && creatureById.has(add) ? { type: 'creature', id: add } : opened;
  const close = (): void => {
    open(null);
    if (add !== undefined) navigation.setParams({ add: undefined });
  };
  const onPressCreature = (id: string): void => open({ type: 'creature', id });
  const onPressRow = (index: number): void => open({ type: 'row', index });
  const editing = { lists, onClose: close };
  const waiting = sheet?.type === 'inTurn' ? pool.slice(sheet.skipped) : [];
  const [nextInTurn] = waiting;
  if (sheet?.type === 'inTurn' && nextInTurn === undefined) open(null);

  return (
    <Screen
      title="Tier List"
      parent="/tools"
      width="wide"
      actions={
        <>
          <IconButton label="Find a creature" icon={Search} onPress={() => open({ type: 'find' })} />
          <OpenLinkButton />
        </>
      }
    >
      <Board
        rows={lists.list.rows}
        header={<Toolbar lists={lists} unrankedCount={pool.length} onOpenLists={() => open({ type: 'lists' })} />}
        editing={{
          pool,
          poolTitle: (
            <PoolTitle lists={lists} count={pool.length} onRankInTurn={() => open({ type: 'inTurn', skipped: 0 })} />
          ),
          onDrop: (id, to) => lists.editRows((current) => moveCreature(current, id, to)),
          onPressCreature,
          onPressRow,
        }}
      />
      {sheet?.type === 'lists' && <ListsSheet lists={lists} onClose={close} />}
      {sheet?.type === 'find' && (
        <CreaturePicker title="Find a creature" onPick={({ id }) => onPressCreature(id)} onClose={close} />
      )}
      {sheet?.type === 'row' && <RowSheet {...editing} index={sheet.index} />}
      {sheet?.type === 'creature' && <MoveSheet {...editing} creatureId={sheet.id} />}
      {sheet?.type === 'inTurn' && nextInTurn !== undefined && (
        <MoveSheet
          {...editing}
          creatureId={nextInTurn}
          inTurn={{ left: waiting.length, skip: () => open({ ...sheet, skipped: sheet.skipped + 1 }) }}
        />
      )}
    </Screen>
  );
}
