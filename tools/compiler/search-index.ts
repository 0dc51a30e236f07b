import { groupBy } from 'es-toolkit/array';
import type { Catalog } from '@/schema/catalog';
import type { EntriesTable, EntryField, SearchKeysTable } from '@/schema/content-tables';
import { entryKey } from '@/schema/entry-key';
import { foldWords, wordStarts } from '@/schema/fold';
import { CATEGORY_SPAN, searchTerm, TEXT_ROW_OFFSET } from '@/schema/search-index';
import { type Database, insertRows } from './bundle/sqlite';

// The words are folded already, so the tokenizer only splits at spaces. With no positions or sizes the index is small,
// and an index for each prefix length lets a half-typed word be read as one ready list.
const TABLES = `
  CREATE TABLE searchKeys (id INTEGER PRIMARY KEY, key TEXT NOT NULL, foldedName TEXT NOT NULL);
  CREATE VIRTUAL TABLE search USING fts5(
    words, content='', detail=none, columnsize=0, tokenize=ascii, prefix='1 2 3 4 5 6 7 8 9 10'
  );
`;

const indexText = (words: string[]): string => [...new Set(words.flatMap(wordStarts).map(searchTerm))].join(' ');

/** What a creature's page shows outside its entry: number, elements and forms. */
function creatureFacts({ creatures, elements }: Catalog): Map<string, string> {
  const elementNames = new Map(elements.map(({ id, name }) => [id, name]));
  return new Map(
    creatures.map(({ id, number, elements: elementIds, forms }) => [
      entryKey('creatures', id),
      [
        number,
        String(number).padStart(3, '0'),
        ...elementIds.map((element) => elementNames.get(element)),
        ...forms.map(({ name }) => name),
      ].join(' '),
    ]),
  );
}

function fieldText({ fields }: EntriesTable): string[] {
  return (JSON.parse(fields) as EntryField[]).flatMap((field) => ('text' in field ? field.text : []));
}

/** Lays the index out as `@/schema/search-index` describes. */
export function writeSearchIndex(database: Database, catalog: Catalog, entries: EntriesTable[]): void {
  const facts = creatureFacts(catalog);
  const categoryIndex = new Map(catalog.categories.map(({ id }, index) => [id, index]));
  const byCategory = groupBy(entries, ({ category }) => categoryIndex.get(category) ?? -1);
  database.exec(TABLES);
  catalog.categories.forEach((_, index) => {
    const ranked = (byCategory[index] ?? [])
      .map((entry) => ({ entry, foldedName: foldWords(entry.name).join(' ') }))
      .sort(
        (a, b) =>
          a.foldedName.length - b.foldedName.length ||
          Number(a.foldedName > b.foldedName) - Number(a.foldedName < b.foldedName),
      );
    const first = index * CATEGORY_SPAN;
    insertRows<SearchKeysTable>(
      database,
      'searchKeys',
      ranked.map(({ entry, foldedName }, rank) => ({ id: first + rank, key: entry.key, foldedName })),
    );
    // In rising row id, which FTS5 writes quickest.
    insertRows(database, 'search', [
      ...ranked.map(({ foldedName }, rank) => ({ rowid: first + rank, words: indexText(foldedName.split(' ')) })),
      ...ranked.map(({ entry }, rank) => ({
        rowid: first + TEXT_ROW_OFFSET + rank,
        words: indexText(
          foldWords([entry.name, entry.description, facts.get(entry.key), ...fieldText(entry)].join(' ')),
        ),
      })),
    ]);
  });
  database.exec(
    `CREATE INDEX searchKeysByName ON searchKeys (foldedName); INSERT INTO search (search) VALUES ('optimize')`,
  );
}
