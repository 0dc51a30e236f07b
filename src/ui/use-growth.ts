import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { usePreference } from '@/data/personal/use-records';
import type { Growth } from '@/rules/stats';
import type { Range, StatRules } from '@/schema/pack-rules';
import { growthPreference } from '@/schema/personal/lookup';
import { integerParam, useMirrorToRoute, useRouteParams } from './route-params';

const within = (value: number | undefined, { min, max }: Range): number => clamp(value ?? min, min, max);

/** A link's level and potential hold until the player changes one; from then on, the remembered ones do. */
export function useGrowth(rules: StatRules): [Growth, (change: Partial<Growth>) => void] {
  const params = useRouteParams<'level' | 'potential'>();
  const [remembered, remember] = usePreference(growthPreference);
  const [changed, setChanged] = useState(false);
  const pick = (name: keyof Growth): number =>
    (changed ? undefined : integerParam(params[name], rules[name])) ?? within(remembered?.[name], rules[name]);
  const growth = { level: pick('level'), potential: pick('potential') };
  useMirrorToRoute(growth);
  return [
    growth,
    (change) => {
      setChanged(true);
      remember({ ...growth, ...change });
    },
  ];
}
