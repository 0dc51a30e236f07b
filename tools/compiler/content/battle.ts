import { sortBy, uniqBy } from 'es-toolkit/array';
import type { Attack } from '@/schema/battle';
import type { Documents, LearnsetsTable } from '@/schema/content-tables';
import { byId, groupBy, lookUp } from '../collections';
import type { Tables } from '../source/tables';
import type { IconSet } from './icon-set';

export function compileCatching({ pods, pod_bonuses, activities }: Tables, icons: IconSet): Documents['catching'] {
  const bonuses = groupBy(pod_bonuses, (row) => row.pod);
  return {
    pods: pods.map((pod) => ({
      id: pod.id,
      name: pod.name,
      multiplier: pod.guaranteed ? null : pod.multiplier,
      bonuses: (bonuses.get(pod.id) ?? []).map((row) => ({
        bonus: row.bonus,
        activityId: row.activity,
        elementId: row.element,
      })),
      icon: icons.pathOf(pod.icon),
    })),
    activities: activities.map(({ id, name, multiplier }) => ({ id, name, multiplier })),
  };
}

/** Each creature's skills by level, those without a level last, and each skill once. */
export function compileLearnsets({ learnsets }: Tables): LearnsetsTable[] {
  return [...groupBy(learnsets, (row) => row.creature).values()]
    .flatMap((rows) => uniqBy(sortBy(rows, [(row) => row.level ?? Infinity]), (row) => row.skill))
    .map((row) => ({ creatureId: row.creature, skillId: row.skill, level: row.level }));
}

export function compileAttacks({ creatures, skills }: Tables, learnsets: LearnsetsTable[]): Documents['attacks'] {
  const skillsById = byId(skills);
  const learnt = groupBy(learnsets, (row) => row.creatureId);
  const toAttack = ({ skillId, level }: LearnsetsTable): Attack[] => {
    const { name, element, power } = lookUp(skillsById, skillId);
    return element !== null && power ? [{ skillId, skillName: name, elementId: element, level }] : [];
  };
  const firstAttacks = (id: string): Attack[] =>
    uniqBy((learnt.get(id) ?? []).flatMap(toAttack), (attack) => attack.elementId);
  return Object.fromEntries(creatures.map(({ id }) => [id, firstAttacks(id)]));
}
