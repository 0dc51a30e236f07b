import type { RecordsTable } from '@/schema/personal/tables';
import { mapInSlices } from './in-slices';
import { type PersonalDatabase, readAllRecords, writeRecords } from './records-table';

export interface MergePlan {
  /** Not on this device. */
  added: RecordsTable[];
  /** Changed later in the backup than on this device. */
  updated: RecordsTable[];
  /** The same on this device, or changed later here. */
  kept: RecordsTable[];
}

const identity = ({ packId, kind, id }: RecordsTable): string => JSON.stringify([packId, kind, id]);

/** Nothing is ever removed or doubled: of two versions of one record, the later one stays. */
export async function planMerge(database: PersonalDatabase, incoming: readonly RecordsTable[]): Promise<MergePlan> {
  const present = new Map<string, RecordsTable>();
  await mapInSlices(await readAllRecords(database), (record) => present.set(identity(record), record));
  const plan: MergePlan = { added: [], updated: [], kept: [] };
  await mapInSlices(incoming, (record) => {
    const own = present.get(identity(record));
    const outcome = !own
      ? 'added'
      : own.value !== record.value && own.updatedAt < record.updatedAt
        ? 'updated'
        : 'kept';
    plan[outcome].push(record);
    if (outcome !== 'kept') present.set(identity(record), record);
  });
  return plan;
}

export async function mergeRecords(
  transaction: PersonalDatabase,
  incoming: readonly RecordsTable[],
): Promise<MergePlan> {
  const plan = await planMerge(transaction, incoming);
  await writeRecords(transaction, [...plan.added, ...plan.updated]);
  return plan;
}

/** Of every pack. */
export async function clearRecords(transaction: PersonalDatabase): Promise<void> {
  await transaction.deleteFrom('records').execute();
}
