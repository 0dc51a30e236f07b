import { readFile, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { BUNDLE_SCHEMA_VERSION, ROW_TABLES, type Documents } from '@/schema/content-tables';
import { CONTENT_DATABASE_FILE, MANIFEST_FILE, manifestSchema } from '@/schema/manifest';
import type { MapLayer } from '@/schema/map';
import { readZip, type ZipFiles } from '../bundle/read-zip';
import { openDatabase, selectRows } from '../bundle/sqlite';
import type { PackContent } from '../content/compile-content';
import { messageOf } from '../problems';

/** What a compiled source and a finished bundle have in common. */
export interface PackData extends Pick<PackContent, 'documents' | 'rows'> {
  layers: Omit<MapLayer, 'background'>[];
}

export type Bundle = PackData & { files: ZipFiles };

/** Reads a bundle, given its zip, its manifest or the folder that holds both. */
export async function readBundle(path: string): Promise<Bundle> {
  try {
    const files = await readZip(await findZip(path));
    return { ...(await readDatabase(await unzipDatabase(files))), files };
  } catch (error) {
    throw new Error(`${path} cannot be read as a built pack: ${messageOf(error)}`, { cause: error });
  }
}

async function findZip(path: string): Promise<string> {
  const manifestPath = (await stat(path)).isDirectory() ? join(path, MANIFEST_FILE) : path;
  if (!manifestPath.endsWith('.json')) return path;
  const manifest = manifestSchema.safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!manifest.success) throw new Error('its manifest is not one that "build" wrote.');
  return join(dirname(manifestPath), basename(manifest.data.url));
}

async function unzipDatabase(files: ZipFiles): Promise<Uint8Array> {
  const read = files.get(CONTENT_DATABASE_FILE);
  if (!read) throw new Error(`the zip holds no ${CONTENT_DATABASE_FILE}.`);
  return read();
}

async function readDatabase(bytes: Uint8Array): Promise<PackData> {
  const database = await openDatabase(bytes);
  try {
    if (database.selectValue('PRAGMA user_version') !== BUNDLE_SCHEMA_VERSION) {
      throw new Error('it has another version of the bundle format.');
    }
    const stored = database.selectArrays('SELECT name, json FROM documents');
    const { maps, ...documents }: Documents = Object.fromEntries(
      stored.map(([name, json]) => [name, JSON.parse(String(json))]),
    );
    const rows = Object.fromEntries(ROW_TABLES.map((table) => [table, selectRows(database, table)]));
    return { documents, layers: maps, rows: rows as unknown as PackData['rows'] };
  } finally {
    database.close();
  }
}
