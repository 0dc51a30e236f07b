import type { Creature } from '@/schema/catalog';

export interface EvolutionStep {
  member: Creature;
  parent: Creature | null;
  /** 0 for the first of the line. */
  stage: number;
}

/** A creature's whole family from its first stage on, each member followed by what it evolves into. */
export function evolutionLine(creature: Creature, creatures: readonly Creature[]): EvolutionStep[] {
  const earlier = creatures.find(({ id }) => id === creature.evolvesFrom);
  if (earlier) return evolutionLine(earlier, creatures);
  const descend = (member: Creature, parent: Creature | null, stage: number): EvolutionStep[] => [
    { member, parent, stage },
    ...creatures
      .filter(({ evolvesFrom }) => evolvesFrom === member.id)
      .flatMap((next) => descend(next, member, stage + 1)),
  ];
  return descend(creature, null, 0);
}
