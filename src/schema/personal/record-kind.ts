import type * as z from 'zod/mini';

/** A collection of the player's records, each under an id of its own. */
export interface RecordKind<Value> {
  /** Stored in the database and in backups, so a change needs a migration. */
  name: string;
  /** Plural, as a backup's preview names it: "teams". */
  label: string;
  /** `pack` records belong to the pack that they were made with; `app` records hold for every pack. */
  scope: 'pack' | 'app';
  schema: z.ZodMiniType<Value>;
}

/** A kind with a single record, which reads as `fallback` until it is first written. */
export interface Preference<Value> extends RecordKind<Value> {
  fallback: Value;
}

export function defineRecords<Value>(kind: RecordKind<Value>): RecordKind<Value> {
  return kind;
}

export function definePreference<Value>(
  preference: RecordKind<Value> & { fallback: NoInfer<Value> },
): Preference<Value> {
  return preference;
}
