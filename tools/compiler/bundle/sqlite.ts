import initSqlite, { type Database, type Sqlite3Static, type SqlValue } from '@sqlite.org/sqlite-wasm';

export type { Database };

let loading: Promise<Sqlite3Static> | undefined;

/** SQLite as WebAssembly: the same version, and so the same bytes, on every machine. */
function loadSqlite(): Promise<Sqlite3Static> {
  return (loading ??= initSqlite());
}

/** The bytes of a new database, once `fill` has written it in one transaction. */
export async function writeDatabase(fill: (database: Database) => void): Promise<Uint8Array> {
  const { oo1, capi } = await loadSqlite();
  const database = new oo1.DB();
  try {
    database.exec('PRAGMA page_size = 4096; PRAGMA temp_store = MEMORY');
    database.transaction(() => fill(database));
    database.exec('ANALYZE; VACUUM');
    return capi.sqlite3_js_db_export(database);
  } finally {
    database.close();
  }
}

/** Opens a database file's bytes in memory. The caller closes it. */
export async function openDatabase(bytes: Uint8Array): Promise<Database> {
  const { oo1, capi, wasm } = await loadSqlite();
  const database = new oo1.DB();
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags));
  return database;
}

/** Inserts rows whose keys are the table's column names. */
export function insertRows<Row extends object>(database: Database, table: string, rows: readonly Row[]): void {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first) as (keyof Row & string)[];
  const statement = database.prepare(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
  );
  try {
    for (const row of rows) statement.bind(columns.map((column) => row[column] as SqlValue)).stepReset();
  } finally {
    statement.finalize();
  }
}
