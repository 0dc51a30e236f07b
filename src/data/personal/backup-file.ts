import { attempt } from 'es-toolkit/util';
import * as z from 'zod/mini';
import { RECORD_KINDS } from '@/schema/personal/kinds';
import { APP_SCOPE, type RecordsTable } from '@/schema/personal/tables';
import { migrateRecords, MIGRATIONS, refuseNewer } from './migrations';

const FORMAT = 'creature-reference-backup';

/** Room for some 400,000 records, where ticking every marker of a large game makes 10,000. */
export const MAX_BACKUP_BYTES = 50_000_000;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().check(z.positive()) });

const bodySchema = z.object({
  exportedAt: z.iso.datetime(),
  records: z.array(
    z.object({
      packId: z.string(),
      kind: z.string(),
      id: z.string(),
      updatedAt: z.int(),
      value: z.unknown().check(z.refine((value) => value !== undefined)),
    }),
  ),
});

export interface Backup {
  exportedAt: Date;
  records: RecordsTable[];
}

/** JSON with one record to a line. */
export function serialiseBackup({ exportedAt, records }: Backup): string {
  const header = JSON.stringify({ format: FORMAT, version: MIGRATIONS.length, exportedAt }).slice(0, -1);
  const lines = records.map(({ value, ...rest }) => `${JSON.stringify(rest).slice(0, -1)},"value":${value}}`);
  return `${header},"records":[\n${lines.join(',\n')}\n]}\n`;
}

const kindByName = new Map(RECORD_KINDS.map((kind) => [kind.name, kind]));

function checkRecord({ packId, kind: name, value }: RecordsTable, index: number): void {
  const kind = kindByName.get(name);
  if (!kind) throw new Error(`Record ${index + 1} of this backup is of a kind that this app does not know.`);
  const inScope = (packId === APP_SCOPE) === (kind.scope === 'app');
  if (!inScope || !kind.schema.safeParse(JSON.parse(value)).success) {
    throw new Error(`Record ${index + 1} of this backup (${kind.label}) is damaged.`);
  }
}

/** The whole backup at the current version, or an error that names what is wrong with it. */
export function parseBackup(text: string): Backup {
  // Trimming also drops the byte order mark that some editors add.
  const [, json] = attempt((): unknown => JSON.parse(text.trim()));
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new Error(
      text.includes(FORMAT) ? 'This backup is cut short or damaged.' : 'This file is not a backup from this app.',
    );
  }
  const { version } = header.data;
  refuseNewer(version);
  const body = bodySchema.safeParse(json);
  if (!body.success) throw new Error(`This backup is damaged at ${body.error.issues[0]?.path.join(' ')}.`);
  const stored = body.data.records.map((record) => ({ ...record, value: JSON.stringify(record.value) }));
  const records = migrateRecords(stored, version);
  records.forEach(checkRecord);
  return { exportedAt: new Date(body.data.exportedAt), records };
}
