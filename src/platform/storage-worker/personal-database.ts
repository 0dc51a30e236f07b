import type { Database } from '@sqlite.org/sqlite-wasm';
import { PERSONAL_DATABASE_FILE } from '../pack-layout';
import type { SqlResult, SqlValue } from '../sql-connection';
import { openHandle, type AccessHandle } from './opfs';
import { openMounted, run, sqliteReady } from './sqlite';
import { mounts } from './vfs';

const FILES = [PERSONAL_DATABASE_FILE, `${PERSONAL_DATABASE_FILE}-journal`];

let database: Database | undefined;
let endTurn: (() => void) | undefined;

/** Waits until no other tab is using the database and mounts its files. Resolves to the function that hands them on. */
async function takeTurn(): Promise<() => void> {
  const unlock = await new Promise<() => void>((granted, failed) => {
    navigator.locks.request(PERSONAL_DATABASE_FILE, () => new Promise<void>(granted)).catch(failed);
  });
  const handles: AccessHandle[] = [];
  function release(): void {
    for (const name of FILES) mounts.delete(name);
    for (const handle of handles) handle.close();
    unlock();
  }

  try {
    for (const name of FILES) {
      const handle = await openHandle(name);
      handles.push(handle);
      mounts.set(name, handle);
    }
    return release;
  } catch (error) {
    release();
    throw error;
  }
}

/**
 * A turn lasts for one statement or one transaction. The connection outlives it: at the start of each transaction
 * SQLite sees from the file's change counter whether another tab wrote, and drops its cache if so.
 */
export async function queryPersonal(sql: string, parameters: SqlValue[]): Promise<SqlResult> {
  const sqlite = await sqliteReady;
  endTurn ??= await takeTurn();
  const isInTransaction = (): boolean => database !== undefined && !sqlite.capi.sqlite3_get_autocommit(database);
  try {
    database ??= openMounted(sqlite, PERSONAL_DATABASE_FILE, 'c');
    return run(database, sql, parameters);
  } finally {
    if (!isInTransaction()) {
      endTurn();
      endTurn = undefined;
    }
  }
}
