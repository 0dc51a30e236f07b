import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { unzipSync } from 'fflate';
import type { Kysely } from 'kysely';
import { kyselyFor } from '@/platform/sql-connection';
import type { ContentTables } from '@/schema/content-tables';
import { CONTENT_DATABASE_FILE } from '@/schema/manifest';
import { tempFolder } from './pack-source';

/** A real SQLite file behind the app's own dialect. */
export function openSqlite<Tables>(path: string): Kysely<Tables> {
  const database = new DatabaseSync(path);
  return kyselyFor({
    query: async (sql, parameters) => ({ rows: database.prepare(sql).all(...parameters), changes: 0 }),
    close: async () => database.close(),
  });
}

export function openBundleDatabase(bundlePath: string): Kysely<ContentTables> {
  const files = unzipSync(readFileSync(bundlePath), { filter: ({ name }) => name === CONTENT_DATABASE_FILE });
  const path = join(tempFolder(), CONTENT_DATABASE_FILE);
  writeFileSync(path, files[CONTENT_DATABASE_FILE]!);
  return openSqlite(path);
}
