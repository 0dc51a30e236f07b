// The native half of expo-sqlite on Node's own SQLite.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { DatabaseSync, SQLInputValue, StatementSync } from 'node:sqlite';
import { phone } from './phone';

const sqlite = process.getBuiltinModule('node:sqlite');

type Bindings = Record<string, SQLInputValue>;

class NativeStatement {
  statement!: StatementSync;
  private rows: unknown[] = [];

  async runAsync({ database }: NativeDatabase, values: Bindings, blobs: Bindings): Promise<object> {
    this.statement.setReturnArrays(true);
    // Arrays from outside Jest's sandbox fail `toStrictEqual` and `instanceof`, so they are copied.
    this.rows = Array.from(this.statement.all(...Object.values({ ...values, ...blobs })));
    const counts = database.prepare('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId').get();
    return { ...counts, firstRowValues: this.rows.shift() ?? [] };
  }

  async getAllAsync(): Promise<unknown[]> {
    return this.rows.splice(0);
  }

  async getColumnNamesAsync(): Promise<string[]> {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync(): Promise<void> {}
}

class NativeDatabase {
  readonly database: DatabaseSync;
  private readonly openHandles = phone().openHandles;

  constructor(path: string) {
    this.database = new sqlite.DatabaseSync(path);
    this.openHandles.add(this.database);
  }

  async initAsync(): Promise<void> {}

  async execAsync(sql: string): Promise<void> {
    this.database.exec(sql);
  }

  async prepareAsync(target: NativeStatement, sql: string): Promise<void> {
    if (phone().writableBytes === 0 && /^(insert|replace|update)/i.test(sql))
      throw new Error('database or disk is full');
    try {
      target.statement = this.database.prepare(sql);
    } catch (error) {
      throw new Error((error as Error).message);
    }
  }

  async closeAsync(): Promise<void> {
    if (this.openHandles.delete(this.database)) this.database.close();
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  async ensureDatabasePathExistsAsync(path: string): Promise<void> {
    if (path !== ':memory:') mkdirSync(dirname(path), { recursive: true });
  },
  get defaultDatabaseDirectory() {
    return join(phone().documents, 'SQLite');
  },
};
