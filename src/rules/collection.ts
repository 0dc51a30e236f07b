import type { Creature, Form } from '@/schema/catalog';

export interface Progress {
  caught: number;
  total: number;
}

/** One thing to tick: a creature in its usual form, or one of its other forms. */
export interface Collectable {
  creature: Creature;
  form: Form | null;
}

/** Each creature, followed by its forms. */
export function collectables(creatures: readonly Creature[]): Collectable[] {
  return creatures.flatMap((creature) => [null, ...creature.forms].map((form) => ({ creature, form })));
}

export function progressOf<Item>(items: readonly Item[], isCaught: (item: Item) => boolean): Progress {
  return { caught: items.filter(isCaught).length, total: items.length };
}

/** A creature counts once in each of its groups, such as its elements. A group without creatures is left out. */
export function progressByGroup<Item>(
  creatures: readonly Item[],
  groupsOf: (creature: Item) => readonly string[],
  isCaught: (creature: Item) => boolean,
): Map<string, Progress> {
  const groups = new Map<string, Progress>();
  for (const creature of creatures) {
    const gain = Number(isCaught(creature));
    for (const id of new Set(groupsOf(creature))) {
      const { caught = 0, total = 0 } = groups.get(id) ?? {};
      groups.set(id, { caught: caught + gain, total: total + 1 });
    }
  }
  return groups;
}
