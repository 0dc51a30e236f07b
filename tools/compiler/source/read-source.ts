import { stat } from 'node:fs/promises';
import { uniqBy } from 'es-toolkit/array';
import { BUILT_IN_CATEGORIES, isBuiltInCategory } from '@/schema/entry-key';
import { LIMITS } from '../limits';
import { quote, type ProblemLog } from '../problems';
import { checkRows } from './check-rows';
import { ANY_CATEGORY } from './columns';
import { findTables } from './find-tables';
import type { Grid } from './grid';
import { IdIndex } from './id-index';
import { inspectImages, type ImageUse, type SourceImage } from './images';
import { PACK_FILE, readPackJson, type PackSettings } from './pack-json';
import { readRows, textsAt } from './read-rows';
import { didYouMean, looseKey, nearest } from './spelling';
import { layOutTable, type TableLayout } from './table-layout';
import {
  ENTRY_TABLE,
  placeOf,
  TABLE_NAMES,
  TABLES,
  type Draft,
  type DraftTables,
  type PageRow,
  type RowSource,
  type TableFormat,
  type Tables,
} from './tables';

/** A pack source without errors: every cell is typed, and every reference holds the id that it points at. */
export interface PackSource {
  settings: PackSettings;
  tables: Tables;
  /** The pack's own categories. */
  categories: Map<string, PageRow[]>;
  icons: Map<string, SourceImage>;
  mapImages: Map<string, SourceImage>;
}

/** Reads and checks a whole pack source. Gives undefined when the log has any error. */
export async function readSource(folder: string, log: ProblemLog): Promise<PackSource | undefined> {
  const details = await stat(folder).catch(() => undefined);
  if (!details?.isDirectory()) {
    return log.error(
      { file: folder },
      details ? 'This is a file. Name the folder of the pack.' : 'There is no such folder.',
    );
  }
  const settings = await readPackJson(folder, log);
  const found = await findTables(folder, settings, log);
  if (found.categories.size > LIMITS.categories) {
    return log.error({ file: 'entries' }, `There are more categories than the limit of ${LIMITS.categories}.`);
  }

  const ids = new IdIndex();
  const layOut = (grid: Grid | undefined, format: TableFormat): TableLayout | undefined =>
    grid && layOutTable(grid, format, log);
  const idsOf = (layout: TableLayout | undefined, key: string, tables: string[]): string[] => {
    const isReadable = layout && (layout.records.length > 0 ? layout.positions.has(key) : !layout.format.isRequired);
    if (!isReadable) for (const table of tables) ids.markUnreadable(table);
    return layout ? textsAt(layout, layout.positions.get(key)) : [];
  };
  if (found.hasUnreadableWorkbook) for (const table of [...TABLE_NAMES, ANY_CATEGORY]) ids.markUnreadable(table);

  const layouts = TABLE_NAMES.map((name) => {
    const format: TableFormat = TABLES[name];
    const layout = layOut(found.builtIn.get(name), format);
    const isCategory = isBuiltInCategory(name);
    if (format.isRequired && !found.builtIn.has(name) && !found.hasUnreadableWorkbook) {
      log.error({ file: `${name}.csv` }, 'This table is missing. Every pack needs it.');
    } else if (format.isRequired && layout?.records.length === 0) {
      log.error(
        { file: layout.origin.file, sheet: layout.origin.sheet },
        'This table has no rows. Every pack needs some.',
      );
    }
    if (name === 'drops' && found.builtIn.has(name)) {
      // A drop table has no row of its own: its id is as the first of its rows spells it.
      ids.addTable(name, uniqBy(idsOf(layout, 'table', [name]), looseKey));
    } else if ('id' in format.columns && (found.builtIn.has(name) || format.isRequired)) {
      const tableIds = idsOf(layout, 'id', isCategory ? [name, ANY_CATEGORY] : [name]);
      ids.addTable(name, tableIds);
      if (isCategory) ids.addCategory(name, tableIds);
    }
    return [name, layout] as const;
  });
  const categoryLayouts = [...found.categories].map(([category, grid]) => {
    const layout = layOut(grid, ENTRY_TABLE);
    ids.addCategory(category, idsOf(layout, 'id', [ANY_CATEGORY]));
    return [category, layout] as const;
  });

  const read = (layout: TableLayout | undefined): RowSource[] =>
    layout ? readRows(layout, ids, settings?.decimalMark, log) : [];
  const tables = Object.fromEntries(layouts.map(([name, layout]) => [name, read(layout)])) as DraftTables;
  const categories = new Map<string, Draft<PageRow>[]>(categoryLayouts.map(([name, layout]) => [name, read(layout)]));
  checkRows(tables, [...categories.values()], log);
  checkCategoryNames(settings, [...BUILT_IN_CATEGORIES, ...categories.keys()], log);

  const iconUses = [...Object.values(tables), ...categories.values()].flatMap((rows) => imageUses(rows, 'icon'));
  const icons = await inspectImages(folder, 'icon', iconUses, log);
  const mapImages = await inspectImages(folder, 'map', imageUses(tables.maps, 'image'), log);

  if (!settings || log.errorCount > 0) return undefined;
  // Only a cell with an error is undefined, so the drafts are now whole rows.
  return { settings, tables: tables as Tables, categories: categories as Map<string, PageRow[]>, icons, mapImages };
}

function imageUses(rows: (RowSource & { icon?: string | null; image?: string })[], key: 'icon' | 'image'): ImageUse[] {
  return rows.flatMap((row) => {
    const written = row[key];
    return written ? [{ written, place: placeOf(row, key) }] : [];
  });
}

function checkCategoryNames(settings: PackSettings | undefined, known: string[], log: ProblemLog): void {
  for (const { id } of settings?.categories ?? []) {
    if (known.includes(id)) continue;
    log.warn({ file: PACK_FILE, column: 'categories' }, `${quote(id)} has no table.${didYouMean(nearest(id, known))}`);
  }
}
