import { chunk } from 'es-toolkit/array';
import { type Kysely, sql } from 'kysely';
import type { PersonalTables, RecordsTable } from '@/schema/personal/tables';
import { RECORDS_A_SLICE } from './in-slices';

export type PersonalDatabase = Kysely<PersonalTables>;

/** It takes several statements, so call it in a transaction. */
export async function readAllRecords(transaction: PersonalDatabase): Promise<RecordsTable[]> {
  const first = transaction
    .selectFrom('records')
    .selectAll()
    .orderBy('packId')
    .orderBy('kind')
    .orderBy('id')
    .limit(RECORDS_A_SLICE);
  const records = await first.execute();
  for (let last = records[RECORDS_A_SLICE - 1]; last;) {
    const page = await first
      .where(sql<boolean>`(packId, kind, id) > (${last.packId}, ${last.kind}, ${last.id})`)
      .execute();
    records.push(...page);
    last = page[RECORDS_A_SLICE - 1];
  }
  return records;
}

export async function writeRecords(transaction: PersonalDatabase, records: readonly RecordsTable[]): Promise<void> {
  for (const rows of chunk(records, RECORDS_A_SLICE)) await transaction.replaceInto('records').values(rows).execute();
}
