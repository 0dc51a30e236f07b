import { useMemo } from 'react';
import { type IndexedCatalog, useCatalog } from '@/data/content/use-catalog';
import { isPlaceholder, References } from '@/rules/share-references';
import type { AttackBook } from '@/rules/team-roster';
import { fitSlots } from '@/rules/team-slots';
import { type Fighter, fighterOf } from '@/rules/teams';
import type { Creature } from '@/schema/catalog';
import type { PackRules, Range } from '@/schema/pack-rules';
import type { TeamMember, TeamSlots } from '@/schema/personal/battle';
import { integerParam } from '@/ui/route-params';

/** A filled slot. It has no fighter, and counts for nothing, while the pack lacks its creature or its form. */
export interface Occupant {
  member: TeamMember;
  creature: Creature | undefined;
  fighter: Fighter | null;
}

export function levelRange(rules: PackRules): Range {
  return (rules.stats || rules.catch).level;
}

export function memberOf({ creature, form, level }: Fighter): TeamMember {
  return { creatureId: creature.id, formId: form?.id ?? null, level };
}

export function nameOf({ creature, form }: Fighter): string {
  return form ? `${creature.name} (${form.name})` : creature.name;
}

/** A shared team may name what only a later update brings. */
function healed(id: string, rows: readonly { id: string }[]): string {
  return isPlaceholder(id) ? new References(rows).heal(id) : id;
}

export function creatureOf({ creatureId }: TeamMember, catalog: IndexedCatalog): Creature | undefined {
  return catalog.creatureById.get(healed(creatureId, catalog.creatures));
}

export function occupantOf(member: TeamMember, catalog: IndexedCatalog, attacks: AttackBook): Occupant {
  const creature = creatureOf(member, catalog);
  if (!creature) return { member, creature, fighter: null };
  const formId = member.formId === null ? null : healed(member.formId, creature.forms);
  const form = formId === null ? null : creature.forms.find(({ id }) => id === formId);
  const fighter = form === undefined ? null : fighterOf(creature, form, member.level, attacks.get(creature.id) ?? []);
  return { member: { ...member, formId }, creature, fighter };
}

export interface Lineup {
  /** One for each slot. */
  occupants: (Occupant | null)[];
  fighters: Fighter[];
  emptySlots: number;
}

export function useLineup(slots: TeamSlots, attacks: AttackBook): Lineup {
  const catalog = useCatalog();
  return useMemo(() => {
    const occupants = fitSlots(slots, catalog.pack.rules.teamSize).map(
      (member) => member && occupantOf(member, catalog, attacks),
    );
    return {
      occupants,
      fighters: occupants.flatMap((occupant) => occupant?.fighter ?? []),
      emptySlots: occupants.filter((occupant) => occupant === null).length,
    };
  }, [slots, catalog, attacks]);
}

/** The creature that a route names. A form or a level that makes no sense for it is left out. */
export function linkedMember(
  creatureId: string | undefined,
  params: { form?: string; level?: string },
  { creatureById, pack }: IndexedCatalog,
): TeamMember | null {
  const creature = creatureId === undefined ? undefined : creatureById.get(creatureId);
  if (!creature) return null;
  return {
    creatureId: creature.id,
    formId: creature.forms.find(({ id }) => id === params.form)?.id ?? null,
    level: integerParam(params.level, levelRange(pack.rules)) ?? null,
  };
}
