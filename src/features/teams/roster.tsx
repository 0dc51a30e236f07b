import { type ReactNode, useMemo } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { useCollection } from '@/data/personal/use-collection';
import { usePreference } from '@/data/personal/use-records';
import { type AttackBook, rosterOf } from '@/rules/team-roster';
import type { Fighter } from '@/rules/teams';
import { onlyCaughtPreference } from '@/schema/personal/battle';
import { Button } from '@/ui/button';
import { Chip, ChipGroup } from '@/ui/chip';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Everyone who may be suggested at a level: the whole pack, or only the creatures and forms that are caught. */
export function useRoster(attacks: AttackBook, level: number | null): Fighter[] {
  const { creatures } = useCatalog();
  const [onlyCaught] = usePreference(onlyCaughtPreference);
  const { has } = useCollection();
  return useMemo(
    () => rosterOf(creatures, attacks, level, (creature, form) => !onlyCaught || has(creature.id, form?.id)),
    [creatures, attacks, level, onlyCaught, has],
  );
}

export function OnlyCaughtFilter(): ReactNode {
  const [onlyCaught, setOnlyCaught] = usePreference(onlyCaughtPreference);
  return (
    <ChipGroup label="Filter">
      <Chip label="Only caught creatures" selected={onlyCaught} onPress={() => setOnlyCaught(!onlyCaught)} />
    </ChipGroup>
  );
}

/** Stands in for a list of suggestions that came out empty. */
export function NobodyToSuggest(): ReactNode {
  const [onlyCaught] = usePreference(onlyCaughtPreference);
  if (!onlyCaught) return <Text tone="muted">No other creature fits here.</Text>;
  return (
    <Card>
      <Text>None of your caught creatures fits here. Mark more as caught, or turn the filter off.</Text>
      <Button label="Open Collection" href="/collection" />
    </Card>
  );
}
