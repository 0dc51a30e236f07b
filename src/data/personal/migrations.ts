import { sql } from 'kysely';
import type { RecordsTable } from '@/schema/personal/tables';
import { type PersonalDatabase, readAllRecords, writeRecords } from './records-table';

export interface Migration {
  /** A change to the tables. */
  tables?: (database: PersonalDatabase) => Promise<unknown>;
  /** A change to the records, which the database and an older backup both go through. */
  records?: (records: RecordsTable[]) => RecordsTable[];
}

/** Append only: entry n takes version n to version n + 1. A new kind of record needs one too, even if empty. */
export const MIGRATIONS: readonly Migration[] = [
  {
    tables: (database) =>
      sql`create table records (
        packId text not null,
        kind text not null,
        id text not null,
        value text not null,
        updatedAt integer not null,
        primary key (packId, kind, id)
      ) without rowid`.execute(database),
  },
];

export function refuseNewer(version: number, chain = MIGRATIONS): void {
  if (version > chain.length) {
    throw new Error(
      'This data was saved by a newer version of the app. Update the app to open it. Nothing was changed.',
    );
  }
}

async function pendingSteps(database: PersonalDatabase, chain: readonly Migration[]): Promise<readonly Migration[]> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const version = rows[0]?.user_version ?? 0;
  refuseNewer(version, chain);
  return chain.slice(version);
}

/** Brings the database to the current version, all the way or not at all. */
export async function migrate(database: PersonalDatabase, chain = MIGRATIONS): Promise<void> {
  if ((await pendingSteps(database, chain)).length === 0) return;
  await database.transaction().execute(async (transaction) => {
    // Asked again, since another tab may have migrated meanwhile.
    for (const { tables, records } of await pendingSteps(transaction, chain)) {
      await tables?.(transaction);
      if (!records) continue;
      const migrated = records(await readAllRecords(transaction));
      await transaction.deleteFrom('records').execute();
      await writeRecords(transaction, migrated);
    }
    await sql`pragma user_version = ${sql.lit(chain.length)}`.execute(transaction);
  });
}

export function migrateRecords(records: RecordsTable[], version: number, chain = MIGRATIONS): RecordsTable[] {
  return chain.slice(version).reduce((current, step) => step.records?.(current) ?? current, records);
}
