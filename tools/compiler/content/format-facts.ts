import { entryKey, type BuiltInCategory } from '@/schema/entry-key';
import { byId, groupBy, lookUp } from '../collections';
import { withoutNoise } from '../source/numbers';
import type { ExtraField, PageRow, Row, Tables } from '../source/tables';

function fact(label: string, value: string | number | null): ExtraField[] {
  return value === null || value === '' ? [] : [{ label, text: String(value) }];
}

function links(label: string, category: BuiltInCategory, ids: string[]): ExtraField[] {
  return ids.length === 0 ? [] : [{ label, keys: ids.map((id) => entryKey(category, id)) }];
}

/** The fields that a page gets from the format's own columns, by row. */
export function formatFacts(tables: Tables): Map<PageRow, ExtraField[]> {
  const elements = byId(tables.elements);
  const activities = byId(tables.activities);
  const trees = byId(tables.talent_trees);
  const bonuses = groupBy(tables.pod_bonuses, (row) => row.pod);

  function describeBonus({ bonus, activity, element }: Row<'pod_bonuses'>): string {
    const amount = `${bonus < 0 ? '' : '+'}${withoutNoise(bonus * 100)}%`;
    const conditions = [element && lookUp(elements, element).name, activity && lookUp(activities, activity).name];
    return element || activity ? `${amount} (${conditions.filter(Boolean).join(', ')})` : amount;
  }

  const facts = new Map<PageRow, ExtraField[]>();
  for (const skill of tables.skills) {
    const element = skill.element && lookUp(elements, skill.element).name;
    facts.set(skill, [...fact('Element', element), ...fact('Power', skill.power)]);
  }
  for (const pod of tables.pods) {
    facts.set(pod, [
      ...fact('Catch multiplier', pod.guaranteed ? 'Always catches' : `${pod.multiplier}×`),
      ...fact('Bonuses', (bonuses.get(pod.id) ?? []).map(describeBonus).join(', ')),
    ]);
  }
  for (const egg of tables.eggs) {
    facts.set(egg, [...fact('Pats per day', egg.patsPerDay), ...fact('Pod effects', egg.podEffects)]);
  }
  for (const title of tables.titles) facts.set(title, fact('Rank', title.rank));
  for (const talent of tables.talents) {
    facts.set(talent, [
      ...fact('Tree', lookUp(trees, talent.tree).name),
      ...fact('Points', talent.points),
      ...links('Requires', 'talents', talent.requires),
      ...links('Title', 'titles', talent.title === null ? [] : [talent.title]),
    ]);
  }
  return facts;
}
