import { delay } from 'es-toolkit/promise';
import { sql } from 'kysely';
import { applyChange, type Collection, type RecordChange, storeChange } from './record-changes';
import type { PersonalDatabase } from './records-table';

type Records = ReadonlyMap<string, unknown>;

interface PendingWrite {
  change: RecordChange;
  settle: (saved: boolean) => void;
}

interface StoreEvents {
  onSaved: () => void;
  onFailure: (error: unknown) => void;
}

const NO_RECORDS: Records = new Map();

const keyOf = ({ packId, kind }: Collection): string => `${kind}:${packId}`;

/**
 * The player's records in memory, so that screens read them at once. A change shows at once and is saved behind it;
 * if saving fails, the records fall back to what the database holds.
 */
export class PersonalStore {
  private readonly collections = new Map<string, Records>();
  /** What the database held at the last reload. A collection is parsed when it is first read. */
  private storedJson = new Map<string, string>();
  /** The collections that were written to since then. */
  private readonly changed = new Set<string>();
  private pending: PendingWrite[] = [];
  private queue: Promise<unknown> = Promise.resolve();
  private unsavedCount = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly database: PersonalDatabase,
    private readonly events: StoreEvents,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly isSaving = (): boolean => this.unsavedCount > 0;

  /** Keeps its identity until a record in it changes. */
  read(collection: Collection): Records {
    const key = keyOf(collection);
    const known = this.collections.get(key);
    if (known) return known;
    const json = this.storedJson.get(key);
    const records = json === undefined ? NO_RECORDS : new Map(JSON.parse(json) as [string, unknown][]);
    this.collections.set(key, records);
    return records;
  }

  /** Resolves to whether it was saved. Changes made in one tick are saved together, or not at all. */
  write(change: RecordChange): Promise<boolean> {
    this.show(change);
    this.unsavedCount += 1;
    this.notify();
    return new Promise((settle) => {
      if (this.pending.push({ change, settle }) === 1) void this.enqueue(() => this.savePending());
    });
  }

  /** Reads the database again, after the writes that are under way. */
  reload(): Promise<void> {
    return this.enqueue(() => this.load());
  }

  /** Reads across all records in one transaction, after the writes that are under way. */
  query<Result>(work: (database: PersonalDatabase) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => this.database.transaction().execute(work));
  }

  /** Runs work on all records, such as an import, as one transaction. It rejects, changing nothing, on failure. */
  transact<Result>(work: (transaction: PersonalDatabase) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const result = await this.commit(work);
      await this.load();
      return result;
    });
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(job);
    this.queue = result.catch(() => {});
    return result;
  }

  private async commit<Result>(work: (transaction: PersonalDatabase) => Promise<Result>): Promise<Result> {
    const result = await this.database.transaction().execute(async (transaction) => {
      // What the player deletes is overwritten, so that it cannot be read back from the file.
      await sql`pragma secure_delete = on`.execute(transaction);
      return work(transaction);
    });
    this.events.onSaved();
    return result;
  }

  private async savePending(): Promise<void> {
    // In a task of its own, so that the tap that made the change is drawn first.
    await delay(0);
    const batch = this.pending;
    this.pending = [];
    let saved = false;
    try {
      await this.commit(async (transaction) => {
        for (const { change } of batch) await storeChange(transaction, change, Date.now());
      });
      saved = true;
    } catch (error) {
      this.events.onFailure(error);
      await this.load().catch(this.events.onFailure);
    }
    this.unsavedCount -= batch.length;
    this.notify();
    for (const { settle } of batch) settle(saved);
  }

  private async load(): Promise<void> {
    const rows = await this.database
      .selectFrom('records')
      .select(['packId', 'kind', sql<string>`json_group_array(json_array(id, json(value)))`.as('json')])
      .groupBy(['packId', 'kind'])
      .execute();
    const storedJson = new Map(rows.map((row) => [keyOf(row), row.json]));
    for (const key of this.collections.keys()) {
      if (storedJson.get(key) !== this.storedJson.get(key) || this.changed.has(key)) this.collections.delete(key);
    }
    this.storedJson = storedJson;
    this.changed.clear();
    for (const { change } of this.pending) this.show(change);
    this.notify();
  }

  private show(change: RecordChange): void {
    this.collections.set(keyOf(change), applyChange(this.read(change), change));
    this.changed.add(keyOf(change));
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }
}
