import { sql } from 'kysely';
import * as z from 'zod/mini';
import { readDocument } from '@/data/content/documents';
import type { ContentDatabase, OpenPack } from '@/data/content/open-pack';
import { openContentDatabase } from '@/platform/sqlite';
import { BUNDLE_SCHEMA_VERSION, CONTENT_TABLES } from '@/schema/content-tables';
import { InstallError, installError, reasonOf } from './install-error';

export type Content = Pick<OpenPack, 'database' | 'catalog'>;

/** How SQLite words it, inside whatever codes each platform adds. */
const DAMAGE = /malformed|not a database/;

const name = z.string().check(z.minLength(1));
const list = z.array(z.object({ id: z.string(), name: z.string() }));

/** The parts without which the app could not even show Settings, where the player would put things right. */
const catalogOutline = z.object({
  pack: z.object({ id: name, name, version: name, credits: z.array(z.string()), rules: z.object({}) }),
  categories: list,
  elements: list,
  creatures: list,
  regions: list,
});

async function openWith(
  folder: string,
  read: (database: ContentDatabase) => Promise<Content['catalog']>,
): Promise<Content> {
  const database = await openContentDatabase(folder);
  try {
    return { database, catalog: await read(database) };
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

export function openContent(folder: string): Promise<Content> {
  return openWith(folder, (database) => readDocument(database, 'catalog'));
}

async function readCheckedCatalog(database: ContentDatabase): Promise<Content['catalog']> {
  const version = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  if ((version.rows[0]?.user_version ?? 0) > BUNDLE_SCHEMA_VERSION) throw installError('tooNew');

  const tables = await sql<{ name: string }>`SELECT name FROM sqlite_schema WHERE type = 'table'`.execute(database);
  const missing = CONTENT_TABLES.find((table) => !tables.rows.some((row) => row.name === table));
  if (missing) throw installError('badDatabase', `it has no "${missing}" table.`);

  const catalog = await readDocument(database, 'catalog');
  if (!catalogOutline.safeParse(catalog).success) throw installError('badDatabase', 'its catalog is incomplete.');
  return catalog;
}

/** Opens a database that has just arrived, and refuses one that the app could not run on. */
export async function testOpenContent(folder: string): Promise<Content> {
  try {
    return await openWith(folder, readCheckedCatalog);
  } catch (error) {
    if (error instanceof InstallError) throw error;
    const reason = reasonOf(error);
    throw installError('badDatabase', DAMAGE.test(reason) ? 'it is damaged.' : `it did not open (${reason}).`);
  }
}
