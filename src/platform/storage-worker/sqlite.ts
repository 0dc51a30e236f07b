import initSqlite, { type Database, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlResult, SqlValue } from '../sql-connection';
import { installVfs, VFS_NAME } from './vfs';

// The package's only way to leave out its own storage drivers, which would start more workers.
Object.assign(globalThis, {
  sqlite3ApiConfig: {
    // It logs the errors that it also throws.
    warn: () => {},
    disable: { vfs: { kvvfs: true, opfs: true, 'opfs-vfs': true, 'opfs-sahpool': true, 'opfs-wl': true } },
  },
});

const init: (options: { locateFile: () => string }) => Promise<Sqlite3Static> = initSqlite;

/** Starts to load with the worker, before the first query asks for it. */
export const sqliteReady: Promise<Sqlite3Static> = init({ locateFile: () => '/sqlite3.wasm' }).then((sqlite) => {
  installVfs(sqlite);
  return sqlite;
});

export function openMounted({ oo1 }: Sqlite3Static, filename: string, flags: 'r' | 'c'): Database {
  const database = new oo1.DB({ filename, flags, vfs: VFS_NAME });
  database.exec('PRAGMA temp_store = MEMORY');
  return database;
}

export function run(database: Database, sql: string, parameters: SqlValue[]): SqlResult {
  const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  return { rows, changes: database.changes() };
}
