import { useNavigation } from 'expo-router';
import { startTransition } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import type { Creature, Form } from '@/schema/catalog';
import { listParam, useRouteParams } from '@/ui/route-params';

export const MAX_COMPARED = 4;

/** No id holds it, so a creature in its usual form can leave its place in the list empty. */
const FORM_SEPARATOR = '|';

export interface Compared {
  creature: Creature;
  form: Form | null;
}

/** The columns live in the route, so a comparison can be reloaded and passed on. */
export function useCompared(): [Compared[], (next: readonly Compared[]) => void] {
  const { creatureById } = useCatalog();
  const { creatures, forms } = useRouteParams<'creatures' | 'forms'>();
  const navigation = useNavigation<{ setParams: (params: Record<string, string | undefined>) => void }>();
  const formIds = forms?.split(FORM_SEPARATOR) ?? [];
  const compared = listParam(creatures, creatureById, MAX_COMPARED).map((creature, index) => ({
    creature,
    form: creature.forms.find(({ id }) => id === formIds[index]) ?? null,
  }));

  const setCompared = (next: readonly Compared[]): void =>
    startTransition(() =>
      navigation.setParams({
        creatures: next.map(({ creature }) => creature.id).join(',') || undefined,
        forms: next.some(({ form }) => form) ? next.map(({ form }) => form?.id).join(FORM_SEPARATOR) : undefined,
      }),
    );
  return [compared, setCompared];
}
