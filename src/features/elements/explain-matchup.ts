import { type Effectiveness, effectivenessOf, multiplierAgainst } from '@/rules/matchups';
import type { Element, MatchupChart } from '@/schema/catalog';
import { EFFECTIVENESS_WORDS } from '@/ui/effectiveness';
import { formatMultiplier } from '@/ui/format';

export type Side = 'attacking' | 'defending';

export interface Cell {
  row: Element;
  column: Element;
}

export interface Matchup {
  attacker: string;
  defender: string;
  multiplier: number;
}

const CONSEQUENCES: Record<Effectiveness, string> = {
  super: 'counts as team coverage',
  effective: 'too little to count as coverage',
  neutral: 'normal damage',
  resisted: 'less than normal damage',
  immune: 'no damage at all',
};

export function matchupAt({ row, column }: Cell, side: Side, chart: MatchupChart): Matchup {
  const [attacker, defender] = side === 'attacking' ? [row, column] : [column, row];
  const multiplier = multiplierAgainst(chart, attacker.id, [defender.id]);
  return { attacker: attacker.name, defender: defender.name, multiplier };
}

/** One sentence from the point of view of the row's element. The elements are given by name. */
export function stateMatchup({ attacker, defender, multiplier }: Matchup, side: Side): string {
  const factor = formatMultiplier(multiplier);
  return side === 'attacking'
    ? `${attacker} deals ${factor} to ${defender}`
    : `${defender} takes ${factor} from ${attacker}`;
}

export function explainMultiplier(multiplier: number, superEffective: number): string {
  const effectiveness = effectivenessOf(multiplier, superEffective);
  return `${EFFECTIVENESS_WORDS[effectiveness]}: ${CONSEQUENCES[effectiveness]}.`;
}

/** Short enough for a cell; the explanation has the full figure. */
export function cellText(multiplier: number): string {
  if (multiplier === 0.5) return '½';
  if (multiplier === 0.25) return '¼';
  return String(Number(multiplier.toPrecision(2))).replace(/^0\./, '.');
}

/** Voice control finds a cell by what it shows, so a rounded figure is part of its name. */
export function nameCell(matchup: Matchup, side: Side): string {
  const shown = cellText(matchup.multiplier);
  const rounded = Number(shown) > 0 && Number(shown) !== matchup.multiplier;
  return `${stateMatchup(matchup, side)}${rounded ? `, shown as ${shown}` : ''}`;
}
