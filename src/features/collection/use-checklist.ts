import { useCatalog } from '@/data/content/use-catalog';
import { useCollection } from '@/data/personal/use-collection';
import { type Collectable, collectables } from '@/rules/collection';
import { useNameFilter } from '@/ui/use-name-filter';
import { nameOf } from './checklist-card';
import { type Group, groupIdsOf, type Grouping } from './groups';

/** What the player has chosen to see. */
export interface Choices {
  view: 'checklist' | Grouping;
  typed: string;
  group: Group | null;
  onlyMissing: boolean;
}

/** The creatures and forms that fit the name and the group, and those of them that are not caught. */
export function useChecklist({ typed, group }: Choices): Record<'matches' | 'missing', readonly Collectable[]> {
  const { creatures } = useCatalog();
  const { has } = useCollection();
  const named = useNameFilter(collectables(creatures), typed, nameOf);
  const matches = group
    ? named.filter(({ creature }) => groupIdsOf(creature, group.grouping).includes(group.subject.id))
    : named;
  return { matches, missing: matches.filter(({ creature, form }) => !has(creature.id, form?.id)) };
}
