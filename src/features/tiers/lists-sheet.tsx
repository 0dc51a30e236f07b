import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { emptyRows } from '@/rules/tiers';
import { formatNumber } from '@/ui/format';
import { SavedSheet } from '@/ui/saved-sheet';
import { DEFAULT_NAME, freeName, type TierLists } from './use-tier-lists';

export function ListsSheet({ lists, onClose }: { lists: TierLists; onClose: () => void }): ReactNode {
  const { tiers } = useCatalog().pack.rules;
  const { saved, list, openId } = lists;
  const copy = { initial: freeName(list.name, saved), run: (name: string) => lists.create({ ...list, name }) };
  return (
    <SavedSheet
      title="Your tier lists"
      noun="list"
      items={saved}
      openId={openId}
      emptyHint="Rank a creature, and your first list is saved here."
      describe={({ rows }) => `${formatNumber(sumBy(rows, (row) => row.creatureIds.length))} ranked`}
      create={{ initial: freeName(DEFAULT_NAME, saved), run: (name) => lists.create({ name, rows: emptyRows(tiers) }) }}
      rename={{ initial: list.name, run: lists.rename }}
      copy={openId === null ? undefined : copy}
      onOpen={({ id }) => lists.open(id)}
      onDelete={lists.remove}
      onClose={onClose}
    />
  );
}
