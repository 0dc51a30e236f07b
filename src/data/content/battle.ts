import { useMemo } from 'react';
import type { AttackBook } from '@/rules/team-roster';
import type { BattleRules } from '@/rules/teams';
import { readDocument } from './documents';
import { useCatalog } from './use-catalog';
import { defineQuery, useContent } from './use-content';

const attackBookQuery = defineQuery('attackBook', async (database): Promise<AttackBook> => {
  const entries = Object.entries(await readDocument(database, 'attacks'));
  return new Map(entries.filter(([, attacks]) => attacks.length > 0));
});

/** Holds only the creatures that have an attack. */
export function useAttackBook(): AttackBook | undefined {
  return useContent(attackBookQuery, []);
}

/** Null when the pack has no matchups. */
export function useBattleRules(): BattleRules | null {
  const { chart, elements, pack } = useCatalog();
  return useMemo(
    () => chart && { chart, elementIds: elements.map(({ id }) => id), superEffective: pack.rules.superEffective },
    [chart, elements, pack],
  );
}

/** The alphas on the maps, one for each creature and level, lowest level first. */
export const alphasQuery = defineQuery('alphas', (database) =>
  database
    .selectFrom('markers')
    .select(['id', 'name', 'entryKey', 'level'])
    .where('type', '=', 'alpha')
    .where('entryKey', 'like', 'creatures:%')
    .$narrowType<{ entryKey: `creatures:${string}` }>()
    .groupBy(['entryKey', 'level'])
    .orderBy('level')
    .orderBy('name')
    .execute(),
);
