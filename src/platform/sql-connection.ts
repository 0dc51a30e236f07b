import { Kysely } from 'kysely';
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

export function dialectFor(connection: SqlConnection): GenericSqliteDialect {
  return new GenericSqliteDialect(() => ({
    db: connection,
    close: () => connection.close(),
    query: async (_isSelect, sql, parameters) => {
      const { rows, changes } = await connection.query(sql, parameters as SqlValue[]);
      return { rows, numAffectedRows: BigInt(changes) };
    },
  }));
}

export function kyselyFor<Tables>(connection: SqlConnection): Kysely<Tables> {
  return new Kysely<Tables>({ dialect: dialectFor(connection) });
}
