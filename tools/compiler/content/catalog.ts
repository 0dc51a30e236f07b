import type { Catalog, Category, Creature, MatchupChart, PackInfo } from '@/schema/catalog';
import { DEFAULT_RULES } from '@/schema/pack-rules';
import { STAT_KEYS, type StatKey, type Stats } from '@/schema/stats';
import { groupBy } from '../collections';
import type { PackSettings } from '../source/pack-json';
import type { PackSource } from '../source/read-source';
import { compareText } from '../source/spelling';
import type { Tables } from '../source/tables';
import { elementColors } from './element-colors';
import { PORTRAIT_SIZE, type IconSet } from './icon-set';

export function compileCatalog({ settings, tables }: PackSource, categories: Category[], icons: IconSet): Catalog {
  const colorOf = elementColors(tables.elements);
  return {
    pack: packInfo(settings),
    categories,
    elements: tables.elements.map((row) => ({
      id: row.id,
      name: row.name,
      color: colorOf(row),
      icon: icons.pathOf(row.icon),
    })),
    chart: matchupChart(tables),
    creatures: creatures(tables, icons),
    regions: tables.regions.map(({ id, name }) => ({ id, name })),
  };
}

function packInfo({ id, name, version, sample, notice, credits, statLabels, rules }: PackSettings): PackInfo {
  // The calculator offers the levels that creatures have, unless the pack says otherwise.
  const level = rules.catch.level ?? (rules.stats || DEFAULT_RULES.catch).level;
  return {
    id,
    name,
    version,
    sample,
    notice,
    credits,
    statLabels,
    rules: { ...rules, catch: { ...rules.catch, level } },
  };
}

function matchupChart({ elements, matchups }: Tables): MatchupChart | null {
  if (matchups.length === 0) return null;
  const given = new Map(matchups.map((row) => [`${row.attacker}|${row.defender}`, row.multiplier]));
  const against = (attacker: string): Record<string, number> =>
    Object.fromEntries(elements.map(({ id }) => [id, given.get(`${attacker}|${id}`) ?? 1]));
  return Object.fromEntries(elements.map(({ id }) => [id, against(id)]));
}

function statsFrom(valueOf: (key: StatKey) => number): Stats {
  return Object.fromEntries(STAT_KEYS.map((key) => [key, valueOf(key)])) as Stats;
}

function creatures(tables: Tables, icons: IconSet): Creature[] {
  const forms = groupBy(tables.forms, (form) => form.creature);
  return tables.creatures
    .map((row) => ({
      id: row.id,
      number: row.number,
      linkCode: row.linkCode ?? row.number,
      name: row.name,
      elements: row.elements,
      stats: statsFrom((key) => row[key]),
      catchRate: row.catchRate,
      evolvesFrom: row.evolvesFrom,
      evolutionCondition: row.evolutionCondition,
      regionIds: row.regions,
      forms: (forms.get(row.id) ?? []).map((form) => ({
        id: form.id,
        name: form.name,
        elements: form.elements ?? row.elements,
        stats: statsFrom((key) => form[key] ?? row[key]),
        icon: icons.pathOf(form.icon ?? row.icon, PORTRAIT_SIZE),
      })),
      icon: icons.pathOf(row.icon, PORTRAIT_SIZE),
    }))
    .sort((a, b) => a.number - b.number || compareText(a.id, b.id));
}
