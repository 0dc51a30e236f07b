import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../collections';
import { quote } from '../problems';
import type { PackData } from './pack-data';
import { recordsOf, type PackRecord } from './records';

interface TableChanges {
  table: string;
  added: string[];
  changed: string[];
  removed: string[];
}

export interface PackChanges {
  previousVersion: string;
  /** Only the tables that differ. */
  tables: TableChanges[];
  /** What the update would cost players. */
  warnings: string[];
}

/** What players keep by the ids of each table. The pack's own categories hold the items of a needs list. */
const AT_STAKE = new Map([
  ['creatures', 'teams, tier lists and collections'],
  ['forms', 'teams and collections'],
  ['eggs', 'hatch trackers'],
  ['talents', 'talent plans'],
  ['talent_trees', 'talent plans'],
  ['maps', 'pins and routes'],
  ['markers', 'ticks'],
  ['entries', 'needs lists'],
]);

const LISTED = 10;

export function listIds(ids: string[]): string {
  const more = ids.length > LISTED ? ` and ${ids.length - LISTED} more` : '';
  return ids.slice(0, LISTED).join(', ') + more;
}

export function comparePacks(previous: PackData, next: PackData): PackChanges {
  const [before, after] = [recordsOf(previous), recordsOf(next)];
  const [oldPack, newPack] = [previous.documents.catalog.pack, next.documents.catalog.pack];
  const tables: TableChanges[] = [];
  const warnings: string[] = [];
  if (oldPack.id !== newPack.id) {
    warnings.push(
      `The pack's id was ${quote(oldPack.id)} and is now ${quote(newPack.id)}. ` +
        "Players' records and share links belong to the id, so they would start from nothing.",
    );
  }

  for (const table of new Set([...after.keys(), ...before.keys()])) {
    const old = before.get(table) ?? new Map<string, PackRecord>();
    const now = after.get(table) ?? new Map<string, PackRecord>();
    const changes: TableChanges = {
      table,
      added: [...now.keys()].filter((id) => !old.has(id)),
      changed: [...now.keys()].filter((id) => old.has(id) && !isDeepStrictEqual(old.get(id), now.get(id))),
      removed: [...old.keys()].filter((id) => !now.has(id)),
    };
    if (changes.added.length + changes.changed.length + changes.removed.length > 0) tables.push(changes);
    warnings.push(...removalWarnings(changes, old, now));
  }

  const talentsOf = (pack: PackData): Coded[] => pack.documents.talents.flatMap((tree) => tree.nodes);
  warnings.push(
    ...linkCodeWarnings('creatures', previous.documents.catalog.creatures, next.documents.catalog.creatures),
    ...linkCodeWarnings('talents', talentsOf(previous), talentsOf(next)),
  );
  if (tables.length > 0 && oldPack.version === newPack.version) {
    warnings.push(`The version is still ${quote(newPack.version)}. Raise it in pack.json before you publish.`);
  }
  return { previousVersion: oldPack.version, tables, warnings };
}

function removalWarnings(
  { table, added, removed }: TableChanges,
  old: Map<string, PackRecord>,
  now: Map<string, PackRecord>,
): string[] {
  const atStake = AT_STAKE.get(table.replace(/\/.*/, ''));
  if (!atStake || removed.length === 0) return [];
  const addedByName = groupBy(added, (id) => now.get(id)?.name);
  const renamed = removed.flatMap((id) => {
    const namesakes = addedByName.get(old.get(id)?.name);
    return namesakes?.length === 1 ? [`${id} -> ${namesakes[0]}`] : [];
  });
  const advice = renamed.length > 0 ? ` If these are only renamed, keep the old ids: ${listIds(renamed)}.` : '';
  return [
    `Removed from ${table}: ${listIds(removed)}. Players' ${atStake} refer to these ids, and lose them.${advice}`,
  ];
}

interface Coded {
  id: string;
  linkCode: number | null;
}

function linkCodeWarnings(table: string, before: Coded[], after: Coded[]): string[] {
  const newOwners = new Map(after.map(({ id, linkCode }) => [linkCode, id]));
  const newCodes = new Map(after.map(({ id, linkCode }) => [id, linkCode]));
  const reused: string[] = [];
  const moved: string[] = [];
  for (const { id, linkCode } of before) {
    const owner = newOwners.get(linkCode);
    if (linkCode === null || owner === id) continue;
    if (owner !== undefined) reused.push(`${linkCode} (was ${id}, now ${owner})`);
    else if (newCodes.has(id)) moved.push(`${id} (was ${linkCode}, now ${newCodes.get(id) ?? 'none'})`);
  }
  const warn = (what: string, items: string[], effect: string): string[] =>
    items.length > 0 ? [`${what} link codes in ${table}: ${listIds(items)}. Links shared so far ${effect}.`] : [];
  return [...warn('Reused', reused, 'would show the wrong one'), ...warn('Changed', moved, 'would lose these')];
}
