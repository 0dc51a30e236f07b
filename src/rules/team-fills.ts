import { memoize } from 'es-toolkit/function';
import { multiplierAgainst } from './matchups';
import { baseTotal } from './stats';
import { type Candidate, MAX_SEARCH_ELEMENTS, searchFills } from './team-search';
import { type BattleRules, type Fighter, type Hit, superHits, type TeamReport, teamReport } from './teams';
import type { Work } from './work';

export interface Newcomer {
  fighter: Fighter;
  total: number;
  /** The elements that it hits and that neither the team nor an earlier pick does. */
  adds: { elementId: string; hit: Hit }[];
}

export interface Fill {
  picks: Newcomer[];
  /** Of the completed team. */
  report: TeamReport;
}

function explain(team: readonly Fighter[], newcomers: readonly Fighter[], rules: BattleRules): Fill {
  const picks = newcomers.map((fighter, index) => ({
    fighter,
    total: baseTotal(fighter.stats),
    adds: teamReport([...team, ...newcomers.slice(0, index)], rules).missing.flatMap(({ elementId }) =>
      superHits([fighter], [elementId], rules).map((hit) => ({ elementId, hit })),
    ),
  }));
  return { picks, report: teamReport([...team, ...newcomers], rules) };
}

/**
 * The `count` best ways to fill the empty slots from the roster, best first. No creature is suggested twice or when it
 * is already a member, so a small roster fills fewer slots.
 */
export function* bestFills(
  team: readonly Fighter[],
  roster: readonly Fighter[],
  emptySlots: number,
  rules: BattleRules,
  count: number,
): Work<Fill[]> {
  if (rules.elementIds.length > MAX_SEARCH_ELEMENTS) {
    throw new RangeError(`Suggestions work with up to ${MAX_SEARCH_ELEMENTS} elements.`);
  }
  const maskOf = (multiplierOf: (elementId: string) => number): number =>
    rules.elementIds.reduce(
      (mask, id, bit) => (multiplierOf(id) >= rules.superEffective ? mask | (1 << bit) : mask),
      0,
    );
  const coveredBy = memoize((attacker: string) => maskOf((id) => multiplierAgainst(rules.chart, attacker, [id])));
  const weaknessesOf = memoize(
    (elements: readonly string[]) => maskOf((id) => multiplierAgainst(rules.chart, id, elements)),
    { getCacheKey: (elements) => elements.join('|') },
  );
  const species = new Map<string, number>();
  const reduced = (fighter: Fighter): Candidate & { fighter: Fighter } => {
    if (!species.has(fighter.creature.id)) species.set(fighter.creature.id, species.size);
    return {
      fighter,
      species: species.get(fighter.creature.id) ?? 0,
      covers: fighter.attacks.reduce((mask, attack) => mask | coveredBy(attack.elementId), 0),
      weakTo: weaknessesOf(fighter.elements),
      total: baseTotal(fighter.stats),
    };
  };

  const members = team.map(reduced);
  const memberSpecies = species.size;
  const candidates: typeof members = [];
  for (const fighter of roster) {
    const candidate = reduced(fighter);
    if (candidate.species >= memberSpecies) candidates.push(candidate);
    yield;
  }
  const fills = yield* searchFills(members, candidates, Math.min(emptySlots, species.size - memberSpecies), count);
  return fills.map((picks) =>
    explain(
      team,
      picks.map(({ fighter }) => fighter),
      rules,
    ),
  );
}
