import { Kysely, sql as rawSql, type QueryResult } from 'kysely';
import { GenericSqliteDialect } from 'kysely-generic-sqlite';

export type SqlValue = string | number | null | Uint8Array;

export interface SqlResult {
  rows: unknown[];
  changes: number;
}

/** All that a platform's SQLite has to offer. */
export interface SqlConnection {
  query(sql: string, parameters: SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export function kyselyFor<Tables>(connection: SqlConnection): Kysely<Tables> {
  let running: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function query(
    _isSelect: boolean,
    sql: string,
    parameters: readonly SqlValue[],
  ): Promise<QueryResult<unknown>> {
    if (isClosed) throw new Error('The database is closed.');
    const result = connection.query(sql, [...parameters]);
    running = result;
    const { rows, changes } = await result.catch((error: unknown) => {
      // On a full disk SQLite rolls back by itself. Kysely's own rollback then fails, which would hide the cause.
      if (sql === 'rollback') return { rows: [], changes: 0 };
      throw error;
    });
    return { rows, numAffectedRows: BigInt(changes) };
  }

  // Native SQLite crashes when it is closed under a query. Kysely sends one query at a time.
  async function close(): Promise<void> {
    isClosed = true;
    await Promise.allSettled([running]);
    await connection.close();
  }

  return new Kysely<Tables>({ dialect: new GenericSqliteDialect(() => ({ db: connection, query, close })) });
}

export async function databaseBytes<Tables>(database: Kysely<Tables>): Promise<number> {
  const size = rawSql<{
    bytes: number;
  }>`SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size`;
  return (await size.execute(database)).rows[0]?.bytes ?? 0;
}
