import type { Attack } from '@/schema/battle';
import type { Creature, Form } from '@/schema/catalog';
import { baseTotal } from './stats';
import { type Fighter, fighterOf } from './teams';

/** Each creature's learnable attacks, by creature id. */
export type AttackBook = ReadonlyMap<string, readonly Attack[]>;

/** A null form stands for the creature's usual one. */
type Availability = (creature: Creature, form: Form | null) => boolean;

/** Everyone who could be suggested. A form that would rank the same as an earlier one of its creature is left out. */
export function rosterOf(
  creatures: readonly Creature[],
  attacks: AttackBook,
  level: number | null,
  isAvailable: Availability = () => true,
): Fighter[] {
  const roster: Fighter[] = [];
  for (const creature of creatures) {
    const firstOfCreature = roster.length;
    for (const form of [null, ...creature.forms]) {
      if (!isAvailable(creature, form)) continue;
      const fighter = fighterOf(creature, form, level, attacks.get(creature.id) ?? []);
      if (!roster.slice(firstOfCreature).some((earlier) => ranksAlike(earlier, fighter))) roster.push(fighter);
    }
  }
  return roster;
}

function ranksAlike(one: Fighter, other: Fighter): boolean {
  return (
    one.elements.length === other.elements.length &&
    one.elements.every((element) => other.elements.includes(element)) &&
    baseTotal(one.stats) === baseTotal(other.stats)
  );
}
