import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Kysely } from 'kysely';
import type { ContentTables } from '@/schema/content-tables';
import { CONTENT_DATABASE_FILE } from '@/schema/manifest';
import type { PersonalTables } from '@/schema/personal/tables';
import { PERSONAL_DATABASE_FILE } from './pack-layout';
import { plainPath, unzippedDirectory } from './packs-directory';
import { kyselyFor, type SqlConnection } from './sql-connection';

function connectionTo(database: SQLiteDatabase): SqlConnection {
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync(parameters);
        return { rows: await result.getAllAsync(), changes: result.changes };
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

/** Call it once. Each statement and each transaction is atomic, on the web across tabs too. */
export async function openPersonalDatabase(): Promise<Kysely<PersonalTables>> {
  return kyselyFor(connectionTo(await openDatabaseAsync(PERSONAL_DATABASE_FILE)));
}

/** Opens an unzipped install's database for reading. Pages are read from disk as queries need them. */
export async function openContentDatabase(folder: string): Promise<Kysely<ContentTables>> {
  // Closing a connection with this option on finalizes FTS5's own statements twice, which crashes.
  const options = { finalizeUnusedStatementsBeforeClosing: false };
  const database = await openDatabaseAsync(CONTENT_DATABASE_FILE, options, plainPath(unzippedDirectory(folder)));
  await database.execAsync('PRAGMA query_only = ON');
  return kyselyFor(connectionTo(database));
}
