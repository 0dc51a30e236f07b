import type { Collection } from '@/data/personal/use-collection';
import { type Progress, progressByGroup } from '@/rules/collection';
import type { Catalog, Creature, Element, Region } from '@/schema/catalog';

export type Grouping = 'elements' | 'regions';

export interface Group extends Progress {
  grouping: Grouping;
  subject: Element | Region;
}

export function groupIdsOf(creature: Creature, grouping: Grouping): string[] {
  return grouping === 'elements' ? creature.elements : creature.regionIds;
}

/** In the pack's order. */
export function groupsOf(catalog: Catalog, grouping: Grouping, { hasAny }: Collection): Group[] {
  const progress = progressByGroup(catalog.creatures, (creature) => groupIdsOf(creature, grouping), hasAny);
  return catalog[grouping].flatMap((subject) => {
    const counts = progress.get(subject.id);
    return counts ? [{ grouping, subject, ...counts }] : [];
  });
}
