import { attempt } from 'es-toolkit/util';
import * as z from 'zod/mini';
import { RECORD_KINDS } from '@/schema/personal/kinds';
import { APP_SCOPE, type RecordsTable } from '@/schema/personal/tables';
import { mapInSlices } from './in-slices';
import { migrateRecords, MIGRATIONS, refuseNewer } from './migrations';

const FORMAT = 'creature-reference-backup';

/** Room for some 400,000 records, where ticking every marker of a large game makes 10,000. */
export const MAX_BACKUP_BYTES = 50_000_000;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().check(z.positive()) });

const bodySchema = z.object({ exportedAt: z.iso.datetime(), records: z.array(z.unknown()) });

const recordSchema = z.object({
  packId: z.string(),
  kind: z.string(),
  id: z.string(),
  updatedAt: z.int(),
  value: z.unknown().check(z.refine((value) => value !== undefined)),
});

export interface Backup {
  exportedAt: Date;
  records: RecordsTable[];
}

/** JSON with one record to a line. */
export async function serialiseBackup({ exportedAt, records }: Backup): Promise<string> {
  const header = JSON.stringify({ format: FORMAT, version: MIGRATIONS.length, exportedAt }).slice(0, -1);
  const lines = await mapInSlices(
    records,
    ({ value, ...rest }) => `${JSON.stringify(rest).slice(0, -1)},"value":${value}}`,
  );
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

function parsePart<Part>(schema: z.ZodMiniType<Part>, json: unknown, place: PropertyKey[]): Part {
  const { success, data, error } = schema.safeParse(json);
  if (success) return data;
  throw new Error(`This backup is damaged at ${[...place, ...(error.issues[0]?.path ?? [])].join(' ')}.`);
}

/** The whole backup at the current version, or an error that names what is wrong with it. */
export async function parseBackup(text: string): Promise<Backup> {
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
  const body = parsePart(bodySchema, json, []);
  const stored = await mapInSlices(body.records, (written, index) => {
    const record = parsePart(recordSchema, written, ['records', index]);
    return { ...record, value: JSON.stringify(record.value) };
  });
  const records = migrateRecords(stored, version);
  await mapInSlices(records, checkRecord);
  return { exportedAt: new Date(body.exportedAt), records };
}
