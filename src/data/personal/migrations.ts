import { type Kysely, sql } from 'kysely';
import type { PersonalTables } from '@/schema/personal/tables';

export type PersonalDatabase = Kysely<PersonalTables>;

/** Append only: entry n takes version n to version n + 1. The database and imported backups both go through it. */
const MIGRATIONS: ((database: PersonalDatabase) => Promise<unknown>)[] = [
  (database) =>
    sql`create table records (
      packId text not null,
      kind text not null,
      id text not null,
      value text not null,
      updatedAt integer not null,
      primary key (packId, kind, id)
    ) without rowid`.execute(database),
];

export const PERSONAL_VERSION = MIGRATIONS.length;

export class NewerDataError extends Error {
  constructor() {
    super('This data was saved by a newer version of the app. Update the app to open it; nothing has been changed.');
  }
}

async function readVersion(database: PersonalDatabase): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const version = rows[0]?.user_version ?? 0;
  if (version > PERSONAL_VERSION) throw new NewerDataError();
  return version;
}

export async function migrate(database: PersonalDatabase): Promise<void> {
  if ((await readVersion(database)) === PERSONAL_VERSION) return;
  await database.transaction().execute(async (transaction) => {
    // Read again: another tab may have migrated meanwhile.
    for (const step of MIGRATIONS.slice(await readVersion(transaction))) await step(transaction);
    await sql`pragma user_version = ${sql.lit(PERSONAL_VERSION)}`.execute(transaction);
  });
}
