import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { stringify } from 'csv-stringify/sync';

/** An array becomes a `|` list; `undefined` an empty cell. */
export type Row = Record<string, string | number | string[] | undefined>;

type Contents = string | Promise<Buffer>;

const toCell = (value: Row[string] = ''): string => (Array.isArray(value) ? value.join('|') : String(value));

function toCsv(rows: Row[]): string {
  const fields = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const data = rows.map((row) => fields.map((field) => toCell(row[field])));
  return stringify([fields, ...data]);
}

/** The tables and files of a pack source, gathered in memory and then written together. */
export class PackSource {
  private readonly tables = new Map<string, Row[]>();
  private readonly files = new Map<string, () => Contents>();

  addRow(table: string, row: Row): void {
    const rows = this.tables.get(table) ?? [];
    rows.push(row);
    this.tables.set(table, rows);
  }

  /** Returns the path. A file that many rows share is made once. */
  addFile(path: string, make: () => Contents): string {
    if (!this.files.has(path)) this.files.set(path, make);
    return path;
  }

  async write(folder: string): Promise<void> {
    for (const [table, rows] of this.tables) this.addFile(`${table}.csv`, () => toCsv(rows));
    for (const parent of new Set([...this.files.keys()].map(dirname))) {
      await mkdir(join(folder, parent), { recursive: true });
    }
    await Promise.all([...this.files].map(async ([path, make]) => writeFile(join(folder, path), await make())));
  }
}
