import { entryKey, type EntryKey } from '@/schema/entry-key';
import { quote } from '../problems';
import { didYouMean, looseKey, nearest } from './spelling';

/** What a reference points at, or why it points at nothing. */
export type Lookup<T> = { found: T } | { problem: string };

/** Each suggestion reads every id, so a pack with thousands of bad references gets them for the first few hundred. */
const SUGGESTION_BUDGET = 300;

/** Values by a name that is matched exactly if it can be, and otherwise whatever its case and spacing. */
class Names<T> {
  readonly exact = new Map<string, T[]>();
  private loose: Map<string, T[]> | undefined;
  private readonly suggestions = new Map<string, string | undefined>();

  add(name: string, value: T): void {
    const values = this.exact.get(name) ?? [];
    if (!values.includes(value)) this.exact.set(name, [...values, value]);
    this.loose = undefined;
  }

  find(name: string): T[] {
    return this.exact.get(name) ?? this.looseNames().get(looseKey(name)) ?? [];
  }

  suggest(name: string): string | undefined {
    if (!this.suggestions.has(name) && this.suggestions.size < SUGGESTION_BUDGET) {
      this.suggestions.set(name, nearest(name, [...this.exact.keys()]));
    }
    return this.suggestions.get(name);
  }

  private looseNames(): Map<string, T[]> {
    if (this.loose) return this.loose;
    this.loose = new Map();
    for (const [name, values] of this.exact) {
      const key = looseKey(name);
      const alike = this.loose.get(key);
      if (alike) alike.push(...values);
      else this.loose.set(key, [...values]);
    }
    return this.loose;
  }
}

/** The ids of every table, gathered before any reference is read, so that the order of tables and rows is free. */
export class IdIndex {
  private readonly tables = new Map<string, Names<string>>();
  private readonly categories = new Names<string>();
  private readonly entriesById = new Names<EntryKey>();
  private readonly unreadable = new Set<string>();

  addTable(table: string, ids: string[]): void {
    const names = new Names<string>();
    for (const id of ids) names.add(id, id);
    this.tables.set(table, names);
  }

  addCategory(category: string, ids: string[]): void {
    this.addTable(`${category}:`, ids);
    this.categories.add(category, category);
    for (const id of ids) this.entriesById.add(id, entryKey(category, id));
  }

  /** References into a table that could not be read are not reported: they would bury the one real error. */
  markUnreadable(table: string): void {
    this.unreadable.add(table);
  }

  isUnreadable(table: string): boolean {
    return this.unreadable.has(table);
  }

  findId(table: string, text: string): Lookup<string> {
    const names = this.tables.get(table);
    if (!names?.exact.size)
      return { problem: `${quote(text)} refers to the ${table} table, which is missing or empty.` };
    return only(names.find(text), text, () => `is not an id in ${table}.${didYouMean(names.suggest(text))}`);
  }

  findEntry(text: string): Lookup<EntryKey> {
    const keys = this.findQualified(text);
    return only(keys.length > 0 ? keys : this.entriesById.find(text), text, () => {
      const { category } = this.split(text);
      if (this.tables.get(`${category}:`)?.exact.size === 0) return `refers to the ${category} table, which is empty.`;
      return `is not an entry.${didYouMean(this.suggestEntry(text))}`;
    });
  }

  /** The entries that a `category:id` could mean. */
  findQualified(text: string): EntryKey[] {
    const { category, id } = this.split(text);
    if (category === undefined) return [];
    return (this.tables.get(`${category}:`)?.find(id) ?? []).map((found) => entryKey(category, found));
  }

  /** Whether text is spelled as a reference and not as prose, so that a miss is a mistake. */
  looksQualified(text: string): boolean {
    const { category } = this.split(text);
    return category !== undefined && text.startsWith(`${category}:`) && !/\s/.test(text);
  }

  private split(text: string): { category: string | undefined; id: string } {
    const colon = text.indexOf(':');
    const [category] = colon < 0 ? [] : this.categories.find(text.slice(0, colon).trim());
    return { category, id: text.slice(colon + 1).trim() };
  }

  private suggestEntry(text: string): string | undefined {
    const { category, id } = this.split(text);
    const [elsewhere] = this.entriesById.find(id);
    if (elsewhere) return elsewhere;
    const sibling = category && this.tables.get(`${category}:`)?.suggest(id);
    if (category && sibling) return entryKey(category, sibling);
    return this.entriesById.find(this.entriesById.suggest(id) ?? '')[0];
  }
}

function only<T extends string>(matches: T[], text: string, explainMiss: () => string): Lookup<T> {
  const [found] = matches;
  if (found === undefined) return { problem: `${quote(text)} ${explainMiss()}` };
  if (matches.length === 1) return { found };
  return { problem: `${quote(text)} could be ${matches.slice(0, 5).map(quote).join(' or ')}. Write the one you mean.` };
}
