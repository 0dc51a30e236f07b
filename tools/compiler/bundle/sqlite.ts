import initSqlite, { type Database, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { chunk } from 'es-toolkit/array';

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

const ROWS_PER_INSERT = 2000;

/**
 * Inserts rows whose keys are the table's column names. They cross into WebAssembly as JSON, many at a time, which is
 * several times quicker than binding each value. A column of bytes crosses as hex.
 */
export function insertRows<Row extends object>(database: Database, table: string, rows: readonly Row[]): void {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first) as (keyof Row & string)[];
  const values = columns.map((column, index) =>
    first[column] instanceof Uint8Array ? `unhex(value ->> ${index})` : `value ->> ${index}`,
  );
  const sql = `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM jsonb_each(?)`;
  const toJsonValue = (value: unknown): unknown =>
    value instanceof Uint8Array ? Buffer.from(value).toString('hex') : value;
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    const json = JSON.stringify(batch.map((row) => columns.map((column) => toJsonValue(row[column]))));
    database.exec({ sql, bind: [json] });
  }
}

/** Every row of a table that holds no bytes. They cross as JSON, for the same reason as in `insertRows`. */
export function selectRows(database: Database, table: string): object[] {
  const columns = database.selectValues('SELECT name FROM pragma_table_info(?)', [table]).map(String);
  const pairs = columns.map((column) => `'${column.replaceAll("'", "''")}', "${column.replaceAll('"', '""')}"`);
  return database
    .selectValues(`SELECT json_object(${pairs.join()}) FROM ${table}`)
    .map((row) => JSON.parse(String(row)));
}
