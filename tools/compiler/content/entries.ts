import { sortBy } from 'es-toolkit/array';
import type { Category } from '@/schema/catalog';
import type { EntriesTable, EntryField, LinksTable } from '@/schema/content-tables';
import { BUILT_IN_CATEGORIES, entryKey, type EntryKey, type EntryRef } from '@/schema/entry-key';
import { foldWords } from '@/schema/fold';
import { lookUp } from '../collections';
import type { PackSource } from '../source/read-source';
import { labelFor } from '../source/spelling';
import type { ExtraField, PageRow } from '../source/tables';
import { formatFacts } from './format-facts';
import { ICON_SIZE, PORTRAIT_SIZE, type IconSet } from './icon-set';

export interface CompiledEntries {
  categories: Category[];
  entries: EntriesTable[];
  links: LinksTable[];
  refs: Map<EntryKey, EntryRef>;
}

export function compileEntries(source: PackSource, icons: IconSet): CompiledEntries {
  const categories = orderedCategories(source);
  const facts = formatFacts(source.tables);
  const pages = categories.flatMap(({ id: category, rows }) => {
    const size = category === 'creatures' ? PORTRAIT_SIZE : ICON_SIZE;
    const sorted = sortBy(
      rows.map((row) => ({ row, order: foldWords(row.name).join(' '), id: row.id })),
      ['order', 'id'],
    );
    return sorted.map(({ row }) => {
      const ref: EntryRef = { key: entryKey(category, row.id), name: row.name, icon: icons.pathOf(row.icon, size) };
      return { ref, category, row, fields: [...(facts.get(row) ?? []), ...row.extras] };
    });
  });
  const refs = new Map(pages.map(({ ref }) => [ref.key, ref]));
  const toField = (field: ExtraField): EntryField =>
    'keys' in field ? { label: field.label, links: field.keys.map((key) => lookUp(refs, key)) } : field;

  return {
    categories: categories.map(({ id, name, rows }) => ({ id, name, count: rows.length })),
    entries: pages.map(({ ref, category, row, fields }) => ({
      ...ref,
      category,
      description: row.description,
      fields: JSON.stringify(fields.map(toField)),
    })),
    links: compileLinks(pages.map(({ ref, row, fields }) => ({ key: ref.key, related: row.related, fields }))),
    refs,
  };
}

/** Creatures, then the order of pack.json, then the rest. */
function orderedCategories({
  settings,
  tables,
  categories,
}: PackSource): { id: string; name: string; rows: PageRow[] }[] {
  const rowsById = new Map<string, PageRow[]>([
    ...BUILT_IN_CATEGORIES.map((id) => [id, tables[id]] as const),
    ...categories,
  ]);
  const names = new Map(settings.categories.map(({ id, name }) => [id, name]));
  return [...new Set(['creatures', ...names.keys(), ...rowsById.keys()])]
    .map((id) => ({ id, name: names.get(id) ?? labelFor(id.replaceAll('-', ' ')), rows: rowsById.get(id) ?? [] }))
    .filter(({ rows }) => rows.length > 0);
}

/** A link that a page already shows in a field is not repeated among its related entries. */
function compileLinks(pages: { key: EntryKey; related: EntryKey[]; fields: ExtraField[] }[]): LinksTable[] {
  const inFields = new Map(
    pages.map(({ key, fields }) => [key, new Set(fields.flatMap((field) => ('keys' in field ? field.keys : [])))]),
  );
  const targets = new Map(pages.map(({ key, related }) => [key, new Set(related)]));
  for (const { key, related } of pages) {
    for (const other of [...related, ...lookUp(inFields, key)]) {
      if (!lookUp(inFields, other).has(key)) lookUp(targets, other).add(key);
    }
  }
  return [...targets].flatMap(([fromKey, keys]) =>
    [...keys].filter((toKey) => toKey !== fromKey).map((toKey) => ({ fromKey, toKey })),
  );
}
