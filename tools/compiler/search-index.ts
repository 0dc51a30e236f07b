import type { Catalog } from '@/schema/catalog';
import type { EntriesTable, EntryField, SearchKeysTable } from '@/schema/content-tables';
import { type EntryKey, entryKey } from '@/schema/entry-key';
import { foldWords, wordStarts } from '@/schema/fold';
import { CATEGORY_SPAN, searchTerm, TEXT_ROW_OFFSET } from '@/schema/search-index';
import { type Database, insertRows } from './bundle/sqlite';
import { groupBy } from './collections';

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

interface SearchText {
  key: EntryKey;
  foldedName: string;
  /** The terms of the name, joined by spaces. */
  name: string;
  /** The terms of the name and of all else that the entry says. */
  text: string;
}

function shorterNameFirst({ foldedName: a }: SearchText, { foldedName: b }: SearchText): number {
  return a.length - b.length || Number(a > b) - Number(a < b);
}

/** What is indexed of each entry: by category in the catalog's order, and within one by rank. */
export function searchTexts(catalog: Catalog, entries: EntriesTable[]): SearchText[][] {
  const facts = creatureFacts(catalog);
  const byCategory = groupBy(entries, ({ category }) => category);
  return catalog.categories.map(({ id }) =>
    (byCategory.get(id) ?? [])
      .map((entry) => {
        const nameWords = foldWords(entry.name);
        const otherWords = foldWords([entry.description, facts.get(entry.key), ...fieldText(entry)].join(' '));
        return {
          key: entry.key,
          foldedName: nameWords.join(' '),
          name: indexText(nameWords),
          text: indexText([...nameWords, ...otherWords]),
        };
      })
      .sort(shorterNameFirst),
  );
}

/** Lays the index out as `@/schema/search-index` describes. */
export function writeSearchIndex(database: Database, catalog: Catalog, entries: EntriesTable[]): void {
  database.exec(TABLES);
  searchTexts(catalog, entries).forEach((ranked, categoryIndex) => {
    const first = categoryIndex * CATEGORY_SPAN;
    insertRows<SearchKeysTable>(
      database,
      'searchKeys',
      ranked.map(({ key, foldedName }, rank) => ({ id: first + rank, key, foldedName })),
    );
    // In rising row id, which FTS5 writes quickest.
    insertRows(database, 'search', [
      ...ranked.map(({ name }, rank) => ({ rowid: first + rank, words: name })),
      ...ranked.map(({ text }, rank) => ({ rowid: first + TEXT_ROW_OFFSET + rank, words: text })),
    ]);
  });
  database.exec('CREATE INDEX searchKeysByName ON searchKeys (foldedName)');
  database.exec("INSERT INTO search (search) VALUES ('optimize')");
}
