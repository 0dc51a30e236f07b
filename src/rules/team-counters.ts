import { uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { multiplierAgainst } from './matchups';
import { baseTotal } from './stats';
import { type BattleRules, bestHit, type Fighter, type Hit } from './teams';

export interface Duel {
  fighter: Fighter;
  /** Null when that side has no attack. */
  deals: Hit | null;
  takes: Hit | null;
}

export function duelOf(fighter: Fighter, opponent: Fighter, { chart }: BattleRules): Duel {
  return {
    fighter,
    deals: bestHit(fighter, opponent.elements, chart),
    takes: bestHit(opponent, fighter.elements, chart),
  };
}

/** Most damage dealt, then least taken, then highest base total. Each creature appears once, in its best form. */
export function bestCounters(opponent: Fighter, roster: readonly Fighter[], rules: BattleRules, count: number): Duel[] {
  // A big roster repeats a few elements and pairs many times, so each is worked out once.
  const dealtBy = memoize((elementId: string) => multiplierAgainst(rules.chart, elementId, opponent.elements));
  const takenBy = memoize((elements: readonly string[]) => bestHit(opponent, elements, rules.chart)?.multiplier ?? 0, {
    getCacheKey: (elements) => elements.join('|'),
  });
  const ranked = roster
    .filter((fighter) => fighter.attacks.length > 0)
    .map((fighter) => ({
      fighter,
      dealt: Math.max(...fighter.attacks.map((attack) => dealtBy(attack.elementId))),
      taken: takenBy(fighter.elements),
      total: baseTotal(fighter.stats),
    }))
    .filter(({ dealt }) => dealt > 0)
    .sort((one, other) => other.dealt - one.dealt || one.taken - other.taken || other.total - one.total);
  return uniqBy(ranked, ({ fighter }) => fighter.creature.id)
    .slice(0, count)
    .map(({ fighter }) => duelOf(fighter, opponent, rules));
}
