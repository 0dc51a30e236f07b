import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useCatalog } from '@/data/content/use-catalog';
import { usePreference } from '@/data/personal/use-records';
import { HP_PERCENT, parseRate } from '@/rules/catch';
import type { Documents } from '@/schema/content-tables';
import { type CatchInputs, catchInputsPreference } from '@/schema/personal/battle';
import { integerParam, useRouteParams } from '@/ui/route-params';

const PARAM_NAMES = ['creature', 'form', 'rate', 'hp', 'playerLevel', 'level', 'pod', 'activity'] as const;

const NO_INPUTS: CatchInputs = {};
const NO_PARAMS = Object.fromEntries(PARAM_NAMES.map((name) => [name, undefined]));

/** The inputs that the route states and that make sense for this pack. */
function useLinkedInputs({ pods, activities }: Documents['catching']): CatchInputs {
  const { creature, form, rate, hp, playerLevel, level, pod, activity } =
    useRouteParams<(typeof PARAM_NAMES)[number]>();
  const { creatureById, pack } = useCatalog();
  return useMemo(() => {
    const target = creature === undefined ? undefined : creatureById.get(creature);
    const linked: CatchInputs = {
      creatureId: target?.id,
      formId: target && (target.forms.find(({ id }) => id === form)?.id ?? null),
      rate: parseRate(rate ?? '') === null ? undefined : rate,
      hpPercent: integerParam(hp, HP_PERCENT),
      playerLevel: integerParam(playerLevel, pack.rules.catch.level),
      creatureLevel: integerParam(level, pack.rules.catch.level),
      podId: pods.find(({ id }) => id === pod)?.id,
      activityId: activities.find(({ id }) => id === activity)?.id,
    };
    return omitBy(linked, isUndefined);
  }, [creature, form, rate, hp, playerLevel, level, pod, activity, creatureById, pack, pods, activities]);
}

/** A form and a typed rate belong to one creature, so they do not carry over to the next. */
function changed(inputs: CatchInputs, change: CatchInputs): CatchInputs {
  const sameCreature = change.creatureId === undefined || change.creatureId === inputs.creatureId;
  return { ...inputs, ...(!sameCreature && { formId: null, rate: '' }), ...change };
}

/** The remembered inputs, with a link's on top. The first change drops the link, which would otherwise override it. */
export function useCatchInputs(catching: Documents['catching']): [CatchInputs, (change: CatchInputs) => void] {
  const navigation = useNavigation<{ setParams: (params: typeof NO_PARAMS) => void }>();
  const [remembered, remember] = usePreference(catchInputsPreference);
  const stated = useLinkedInputs(catching);
  // The route changes in the background, and its link must not undo a key or a slider's step meanwhile.
  const [dropped, drop] = useState<CatchInputs>();
  const linked = stated === dropped ? NO_INPUTS : stated;
  const isLinked = Object.keys(linked).length > 0;
  useEffect(() => {
    if (isLinked) remember((current) => changed(current, linked));
  }, [isLinked, linked, remember]);
  const change = useCallback(
    (next: CatchInputs) => {
      if (isLinked) {
        drop(linked);
        navigation.setParams(NO_PARAMS);
      }
      remember((current) => changed(changed(current, linked), next));
    },
    [isLinked, linked, navigation, remember],
  );
  return [useMemo(() => changed(remembered, linked), [remembered, linked]), change];
}
