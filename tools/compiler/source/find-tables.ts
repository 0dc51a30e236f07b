import { readdir, readFile, stat } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { formatBytes } from '@/rules/format-bytes';
import { isBuiltInCategory } from '@/schema/entry-key';
import { LIMITS } from '../limits';
import { formatPlace, messageOf, quote, type Place, type ProblemLog } from '../problems';
import { decodeText } from './decode-text';
import { findHeader, parseDelimited, type Grid } from './grid';
import type { PackSettings } from './pack-json';
import { compareText, didYouMean, looseKey, nearest } from './spelling';
import { ENTRY_TABLE, TABLE_NAMES, requiredKeys, TABLES, type TableFormat, type TableName } from './tables';

/** A table that is there but could not be read has no grid. */
export interface FoundTables {
  builtIn: Map<TableName, Grid | undefined>;
  categories: Map<string, Grid | undefined>;
  /** An unreadable workbook may hold any table. */
  hasUnreadableWorkbook: boolean;
}

type Target = { table: TableName } | { category: string };

const ENTRIES_FOLDER = 'entries';
const DELIMITED = ['.csv', '.tsv', '.txt'];
const UNSUPPORTED = ['.xls', '.xlsm', '.ods', '.numbers'];

export async function findTables(
  folder: string,
  settings: PackSettings | undefined,
  log: ProblemLog,
): Promise<FoundTables> {
  const found: FoundTables = { builtIn: new Map(), categories: new Map(), hasUnreadableWorkbook: false };
  const places = new Map<string, Place>();
  const declared = settings?.categories.map((category) => category.id) ?? [];

  function targetOf(name: string, isInEntries: boolean): Target | undefined {
    const table = TABLE_NAMES.find((candidate) => looseKey(candidate) === looseKey(name));
    const prefixed = /^entries[\s._-]+(.+)/i.exec(name)?.[1];
    if (table && !isInEntries) return { table };
    const category = declared.find((id) => looseKey(id) === looseKey(prefixed ?? name));
    if (category) return { category };
    return isInEntries || prefixed ? { category: categoryId(prefixed ?? name) } : undefined;
  }

  function add(target: Target, place: Place, grid: Grid | undefined): void {
    const key = 'table' in target ? target.table : `${ENTRIES_FOLDER}/${looseKey(target.category)}`;
    const earlier = places.get(key);
    if (earlier) return log.error(place, `This table is also in ${formatPlace(earlier)}. Keep one of the two.`);
    places.set(key, place);
    if ('table' in target) found.builtIn.set(target.table, grid);
    else if (isUsableCategory(target.category, place, log)) found.categories.set(target.category, grid);
  }

  function skip(name: string, place: Place): void {
    const advice = place.sheet ? '' : ' A category of your own belongs in the entries folder.';
    const hint = didYouMean(nearest(name, TABLE_NAMES)) || advice;
    log.warn(place, `${quote(name)} is not a table of the format, so it is ignored.${hint}`);
  }

  /** A workbook that is named after a table and has one sheet that fits is that table. Otherwise sheet names count. */
  function addSheets(grids: Grid[], fileName: string, isInEntries: boolean): void {
    const fileTarget = targetOf(fileName, isInEntries);
    const sheets = grids.filter((grid) => !grid.place.sheet?.startsWith('_'));
    const fitting = sheets.filter((grid) => fileTarget && (sheets.length === 1 || fits(grid, formatOf(fileTarget))));
    for (const grid of sheets) {
      // A lone "Sheet1", in whatever language, has the name of its file.
      const sheet = (grid.place.sheet ?? '').replace(/^\p{L}+ ?1$/u, (unnamed) =>
        sheets.length === 1 ? fileName : unnamed,
      );
      const isCategory = fits(grid, ENTRY_TABLE) && (isInEntries || !nearest(sheet, TABLE_NAMES, 1));
      const named = targetOf(sheet, isInEntries && isCategory) ?? (isCategory ? targetOf(sheet, true) : undefined);
      const target = fitting.length === 1 && fitting.includes(grid) ? fileTarget : named;
      if (target) add(target, grid.place, grid);
      else skip(sheet, grid.place);
    }
  }

  for (const file of await listFiles(folder)) {
    const { dir, name, ext } = parse(file);
    const extension = ext.toLowerCase();
    const isInEntries = dir !== '';
    const target = targetOf(name, isInEntries);
    if (extension === '.xlsx') {
      const bytes = await readTableFile(folder, file, log);
      // Most packs have no workbook, and need not wait for its libraries.
      const { parseWorkbook } = await import('./workbook');
      const grids = bytes && (await parseWorkbook(bytes, file, log));
      found.hasUnreadableWorkbook ||= !grids;
      addSheets(grids ?? [], name, isInEntries);
    } else if (DELIMITED.includes(extension) && target && !(extension === '.txt' && isInEntries)) {
      const bytes = await readTableFile(folder, file, log);
      const text = bytes && decodeText(bytes, { file }, log, settings?.encoding);
      add(target, { file }, text === undefined ? undefined : parseDelimited(text, formatOf(target), { file }, log));
    } else if (DELIMITED.includes(extension) && extension !== '.txt') {
      skip(name, { file });
    } else if (UNSUPPORTED.includes(extension)) {
      log.warn({ file }, `${extension} files are not read. Save it as .xlsx or CSV.`);
    }
  }
  return found;
}

function formatOf(target: Target): TableFormat {
  return 'table' in target ? TABLES[target.table] : ENTRY_TABLE;
}

/** Whether a sheet has the required headers of a format. */
function fits({ rows }: Grid, format: TableFormat): boolean {
  const keys = requiredKeys(format);
  return findHeader(rows, keys).score === keys.length;
}

/** The files of the pack folder and of its entries folder, without hidden files, lock files and `_drafts`. */
async function listFiles(folder: string): Promise<string[]> {
  const visible = async (path: string): Promise<string[]> =>
    (await readdir(path)).filter((name) => !/^[._~]/.test(name)).sort(compareText);
  const names = await visible(folder);
  const entriesFolder = names.find((name) => name.toLowerCase() === ENTRIES_FOLDER);
  if (!entriesFolder) return names;
  const entries = await visible(join(folder, entriesFolder));
  return [...names, ...entries.map((name) => `${entriesFolder}/${name}`)];
}

async function readTableFile(folder: string, file: string, log: ProblemLog): Promise<Buffer | undefined> {
  try {
    const details = await stat(join(folder, file));
    if (!details.isFile()) return log.error({ file }, 'This is not a file.');
    if (details.size <= LIMITS.tableBytes) return await readFile(join(folder, file));
    return log.error(
      { file },
      `It is ${formatBytes(details.size)}, over the limit of ${formatBytes(LIMITS.tableBytes)}.`,
    );
  } catch (error) {
    return log.error({ file }, `It cannot be read: ${messageOf(error)}`);
  }
}

function categoryId(name: string): string {
  return name.normalize('NFC').trim().toLowerCase().replace(/\s+/g, '-');
}

function isUsableCategory(category: string, place: Place, log: ProblemLog): boolean {
  if (isBuiltInCategory(looseKey(category))) {
    log.error(place, `${quote(category)} is a built-in table. Move it out of the entries folder, or rename it.`);
  } else if (/[:|]/.test(category)) {
    log.error(place, `${quote(category)} cannot name a category: it holds a ":" or a "|".`);
  } else {
    return true;
  }
  return false;
}
