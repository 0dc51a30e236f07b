import { clamp } from 'es-toolkit/math';
import type { IndexedCatalog } from '@/data/content/use-catalog';
import { HP_PERCENT, parseRate, podStrength, type Throw } from '@/rules/catch';
import type { Activity, Pod } from '@/schema/battle';
import type { Creature, Form } from '@/schema/catalog';
import type { Documents } from '@/schema/content-tables';
import type { CatchInputs } from '@/schema/personal/battle';

/** The inputs with their defaults filled in and their ids looked up. Undefined is a thing that the pack lacks. */
export interface Encounter {
  creature: Creature | undefined;
  form: Form | undefined;
  elements: readonly string[];
  typedRate: string;
  /** Null when neither the pack nor the player gives one. */
  rate: number | null;
  hpPercent: number;
  playerLevel: number;
  creatureLevel: number;
  pod: Pod | undefined;
  activity: Activity | undefined;
  /** The first choice that an update has taken away. */
  removed: 'creature' | 'pod' | 'activity' | null;
}

function chosen<Item extends { id: string; multiplier: number | null }>(items: Item[], id?: string): Item | undefined {
  if (id !== undefined) return items.find((item) => item.id === id);
  return items.find(({ multiplier }) => multiplier === 1) ?? items[0];
}

export function encounterOf(
  inputs: CatchInputs,
  { creatures, creatureById, pack }: IndexedCatalog,
  { pods, activities }: Documents['catching'],
): Encounter {
  const { min, max } = pack.rules.catch.level;
  const creature = inputs.creatureId === undefined ? creatures[0] : creatureById.get(inputs.creatureId);
  const form = creature?.forms.find(({ id }) => id === inputs.formId);
  const typedRate = inputs.rate ?? '';
  const pod = chosen(pods, inputs.podId);
  const activity = chosen(activities, inputs.activityId);
  const gaps = [
    !creature && ('creature' as const),
    !pod && pods.length > 0 && ('pod' as const),
    !activity && activities.length > 0 && ('activity' as const),
  ];
  return {
    creature,
    form,
    elements: (form ?? creature)?.elements ?? [],
    typedRate,
    rate: typedRate.trim() === '' ? (creature?.catchRate ?? null) : parseRate(typedRate),
    hpPercent: clamp(inputs.hpPercent ?? HP_PERCENT.max, HP_PERCENT.min, HP_PERCENT.max),
    playerLevel: clamp(inputs.playerLevel ?? min, min, max),
    creatureLevel: clamp(inputs.creatureLevel ?? min, min, max),
    pod,
    activity,
    removed: gaps.find((gap) => gap !== false) ?? null,
  };
}

export function strengthIn({ activity, elements }: Encounter, pod: Pod): ReturnType<typeof podStrength> {
  return podStrength(pod, { activityId: activity?.id ?? null, elements });
}

/** Null while an input is missing. A pack without pods or activities leaves that factor out. */
export function throwIn(encounter: Encounter, pod = encounter.pod): Throw | null {
  const { rate, hpPercent, playerLevel, creatureLevel, activity, removed } = encounter;
  if (rate === null || removed !== null) return null;
  return {
    rate,
    hpPercent,
    playerLevel,
    creatureLevel,
    pod: pod ? strengthIn(encounter, pod).factor : 1,
    activity: activity?.multiplier ?? 1,
  };
}
