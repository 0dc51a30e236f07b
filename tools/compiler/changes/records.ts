import { sortBy } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import type { EntryField } from '@/schema/content-tables';
import { isBuiltInCategory, splitEntryKey, type EntryKey } from '@/schema/entry-key';
import type { PackData } from './pack-data';

/** One thing that an author would name, with everything that the pack says about it. */
export interface PackRecord {
  name: string;
  facts: unknown[];
}

/** Records by table, then by id. Tables have the names of the source format. */
export type PackRecords = Map<string, Map<string, PackRecord>>;

export function recordsOf({ documents, layers, rows }: PackData): PackRecords {
  const tables: PackRecords = new Map();

  function add(table: string, id: string, fact: unknown, name = id): void {
    const records = tables.get(table) ?? new Map<string, PackRecord>();
    const record = records.get(id) ?? { name, facts: [] };
    record.facts.push(fact);
    tables.set(table, records.set(id, record));
  }
  function addAll(table: string, items: { id: string; name: string }[]): void {
    for (const item of items) add(table, item.id, item, item.name);
  }
  function addToEntry(key: EntryKey, fact: unknown, name?: string): void {
    const { category, id } = splitEntryKey(key);
    add(isBuiltInCategory(category) ? category : `entries/${category}`, id, fact, name);
  }

  const { catalog, catching, eggs, talents } = documents;
  for (const [setting, value] of Object.entries(omit(catalog.pack, ['version']))) add('pack.json', setting, value);
  addAll('elements', catalog.elements);
  for (const [attacker, row] of Object.entries(catalog.chart ?? {})) add('matchups', attacker, row);

  for (const { key, name, description, icon, fields } of rows.entries) {
    // A link counts by its target, so that renaming an item does not change every page that mentions it.
    const ownFields = (JSON.parse(fields) as EntryField[]).map((field) =>
      'links' in field ? [field.label, ...field.links.map((link) => link.key)] : field,
    );
    addToEntry(key, [name, description, icon, ownFields], name);
  }
  for (const { fromKey, toKey } of rows.links) addToEntry(fromKey, toKey);
  // A bundle gives some tables back in another order than the source had.
  for (const flow of sortBy(rows.itemFlows, ['kind', 'position'])) addToEntry(flow.entryKey, flow);
  for (const { forms, ...creature } of catalog.creatures) {
    add('creatures', creature.id, creature);
    addAll(
      'forms',
      forms.map((form) => ({ ...form, creature: creature.id })),
    );
  }
  for (const row of [...rows.learnsets, ...sortBy(rows.creatureTraits, ['position'])])
    add('creatures', row.creatureId, row);
  addAll('pods', catching.pods);
  addAll('activities', catching.activities);
  addAll('eggs', eggs);
  for (const { nodes, ...tree } of talents) {
    addAll('talent_trees', [tree]);
    addAll(
      'talents',
      nodes.map((node) => ({ ...omit(node, ['costs', 'title']), tree: tree.id })),
    );
  }
  addAll(
    'maps',
    layers.map((layer) => pick(layer, ['id', 'name', 'description', 'bounds', 'tileFolder', 'labels'])),
  );
  addAll('markers', rows.markers);
  for (const drop of rows.drops) add('drops', drop.tableId, drop);
  return tables;
}
