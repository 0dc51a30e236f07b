import type { IndexedCatalog } from '@/data/content/use-catalog';
import { hatchOdds } from '@/rules/hatch';
import type { Creature } from '@/schema/catalog';
import { entryKey, type EntryRef } from '@/schema/entry-key';
import type { Egg } from '@/schema/planners';
import { formatCount } from '@/ui/format';

export interface Hatch {
  creature: Creature;
  chance: number;
}

export function eggRef({ id, name, icon }: Egg): EntryRef {
  return { key: entryKey('eggs', id), name, icon };
}

/** Likeliest first. */
export function hatchesOf(egg: Egg, { creatureById }: IndexedCatalog): Hatch[] {
  return hatchOdds(egg).flatMap(({ creatureId, chance }) => {
    const creature = creatureById.get(creatureId);
    return creature ? [{ creature, chance }] : [];
  });
}

export function describePats({ patsPerDay }: Egg): string {
  if (patsPerDay === null) return 'Pats per day unknown';
  return patsPerDay === 0 ? 'Needs no pats' : `${formatCount(patsPerDay, 'pat')} a day`;
}
