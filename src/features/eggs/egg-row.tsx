import type { ReactNode } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { foldWords } from '@/schema/fold';
import type { Egg } from '@/schema/planners';
import { EntryIcon, EntryRow } from '@/ui/entry-link';
import { formatChance } from '@/ui/format';
import { Card } from '@/ui/layout';
import { describePats, eggRef, hatchesOf } from './egg-facts';

export function EggRow({ egg, typed }: { egg: Egg; typed: string }): ReactNode {
  const hatches = hatchesOf(egg, useCatalog());
  const typedWords = foldWords(typed);
  // The creature that was searched for comes first, so that its odds are never cut off.
  const sought = hatches.filter(({ creature }) =>
    typedWords.some((start) => foldWords(creature.name).some((word) => word.startsWith(start))),
  );
  const odds = [...new Set([...sought, ...hatches])]
    .map(({ creature, chance }) => `${creature.name}\u00A0${formatChance(chance)}`)
    .join(', ');
  return (
    <Card flush>
      <EntryRow
        entry={eggRef(egg)}
        leading={<EntryIcon entry={egg} size={48} />}
        subtitle={`${describePats(egg)}${odds && ` · ${odds}`}`}
        subtitleLines={2}
        trailing={false}
      />
    </Card>
  );
}
