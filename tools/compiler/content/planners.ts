import type { EntryKey, EntryRef } from '@/schema/entry-key';
import type { Egg, TalentTree } from '@/schema/planners';
import { byId, groupBy, lookUp } from '../collections';
import type { Tables } from '../source/tables';
import type { IconSet } from './icon-set';

export function compileEggs({ eggs, hatches }: Tables, icons: IconSet): Egg[] {
  const possible = groupBy(
    hatches.filter((row) => row.weight > 0),
    (row) => row.egg,
  );
  return eggs.map((egg) => ({
    id: egg.id,
    name: egg.name,
    description: egg.description,
    patsPerDay: egg.patsPerDay,
    podEffects: egg.podEffects,
    hatches: (possible.get(egg.id) ?? []).map((row) => ({ creatureId: row.creature, weight: row.weight })),
    icon: icons.pathOf(egg.icon),
  }));
}

export function compileTalentTrees(tables: Tables, refs: Map<EntryKey, EntryRef>, icons: IconSet): TalentTree[] {
  const titles = byId(tables.titles.map(({ id, name, rank }) => ({ id, name, rank })));
  const talents = groupBy(tables.talents, (row) => row.tree);
  const costs = groupBy(tables.talent_costs, (row) => row.talent);
  return tables.talent_trees.map((tree) => ({
    id: tree.id,
    name: tree.name,
    description: tree.description,
    nodes: (talents.get(tree.id) ?? []).map((talent) => ({
      id: talent.id,
      linkCode: talent.linkCode,
      name: talent.name,
      description: talent.description,
      x: talent.x,
      y: talent.y,
      requires: talent.requires,
      points: talent.points,
      title: talent.title === null ? null : lookUp(titles, talent.title),
      costs: (costs.get(talent.id) ?? []).map((row) => ({ item: lookUp(refs, row.item), quantity: row.quantity })),
      icon: icons.pathOf(talent.icon),
    })),
  }));
}
