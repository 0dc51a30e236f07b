import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tempFolder } from '@test/pack-source';
import { openSqlite } from '@test/sqlite';
import { expect, test } from 'vitest';
import { RECORD_KINDS } from '@/schema/personal/kinds';
import { parseBackup } from './backup-file';
import { migrate, migrateRecords, MIGRATIONS } from './migrations';
import { readAllRecords } from './records-table';

// Each version has a database and a backup of the same records. Once released, they never change.
const fixture = (version, extension) => `test/fixtures/personal/v${version}.${extension}`;
const backupOf = async (version) => (await parseBackup(readFileSync(fixture(version, 'json'), 'utf8'))).records;

function storedDatabase(version) {
  const path = join(tempFolder(), 'personal.db');
  copyFileSync(fixture(version, 'db'), path);
  return { path, database: openSqlite(path) };
}

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'the database and the backup of version %i open whole',
  async (version) => {
    const { database } = storedDatabase(version);
    await migrate(database);
    expect(await readAllRecords(database)).toEqual(await backupOf(version));
  },
);

test("the current version's fixtures hold every kind of record", async () => {
  expect(new Set((await backupOf(MIGRATIONS.length)).map(({ kind }) => kind))).toEqual(
    new Set(RECORD_KINDS.map(({ name }) => name)),
  );
});

const renameTeams = {
  records: (records) => records.map((record) => (record.kind === 'team' ? { ...record, kind: 'squad' } : record)),
};

test('one step changes the database and an older backup alike', async () => {
  const chain = [...MIGRATIONS, renameTeams];
  const { database } = storedDatabase(1);
  await migrate(database, chain);
  const migrated = await readAllRecords(database);
  expect(migrated.filter(({ kind }) => kind === 'squad')).toHaveLength(1);
  expect(new Set(migrated)).toEqual(new Set(migrateRecords(await backupOf(1), MIGRATIONS.length, chain)));
});

test('a chain that fails part-way leaves the file as it was', async () => {
  const { path, database } = storedDatabase(1);
  const failing = { tables: () => Promise.reject(new Error('No space left')) };
  await expect(migrate(database, [...MIGRATIONS, renameTeams, failing])).rejects.toThrow('No space left');
  expect(readFileSync(path).equals(readFileSync(fixture(1, 'db')))).toBe(true);
});

test('data from a newer app is refused and left as it was', async () => {
  const { path, database } = storedDatabase(1);
  await migrate(database, [...MIGRATIONS, renameTeams]);
  const newer = readFileSync(path);
  await expect(migrate(database)).rejects.toThrow('newer version of the app');
  expect(readFileSync(path).equals(newer)).toBe(true);
});
