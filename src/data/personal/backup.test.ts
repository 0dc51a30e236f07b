import { openSqlite } from '@test/sqlite';
import { sortBy } from 'es-toolkit/array';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { clearRecords, mergeRecords } from './all-records';
import { parseBackup, serialiseBackup } from './backup-file';
import { RECORDS_A_SLICE } from './in-slices';
import { migrate } from './migrations';
import { readAllRecords, writeRecords } from './records-table';

const exportedAt = new Date('2027-01-06T12:00:00Z');
const caught = (id, updatedAt = 1) => ({
  packId: 'pack',
  kind: 'caughtCreature',
  id,
  value: `{"caughtAt":${updatedAt}}`,
  updatedAt,
});
const fileOf = (...records) => serialiseBackup({ exportedAt, records });
const importFile = (database, text) =>
  database.transaction().execute(async (transaction) => mergeRecords(transaction, (await parseBackup(text)).records));

async function deviceWith(...records) {
  const database = openSqlite(':memory:');
  await migrate(database);
  await writeRecords(database, records);
  return database;
}

test('player case: export, clear and import give back every record, whatever text it holds', async () => {
  const text = fc.string({ unit: 'grapheme' });
  const record = fc.record({
    packId: text.filter((id) => id !== ''),
    kind: fc.constant('recentSearches'),
    id: text,
    value: fc.array(fc.string({ unit: 'binary' })).map((searches) => JSON.stringify(searches)),
    updatedAt: fc.maxSafeNat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(record), async (records) => {
      const database = await deviceWith(...records);
      const before = await readAllRecords(database);
      const file = await fileOf(...before);
      await clearRecords(database);
      expect(await readAllRecords(database)).toEqual([]);
      await importFile(database, file);
      expect(await readAllRecords(database)).toEqual(before);
    }),
  );
});

test('player case: A and B on the device with B and C in the file give A, B and C once each', async () => {
  const database = await deviceWith(caught('A'), caught('B'));
  const file = await fileOf(caught('B'), caught('C'));
  expect(await importFile(database, file)).toEqual({ added: [caught('C')], updated: [], kept: [caught('B')] });
  expect(await importFile(database, file)).toMatchObject({ added: [], updated: [] });
  expect(await readAllRecords(database)).toEqual([caught('A'), caught('B'), caught('C')]);
});

test.each([RECORDS_A_SLICE - 1, RECORDS_A_SLICE, 2 * RECORDS_A_SLICE + 1])(
  'all of %i records are carried over',
  async (count) => {
    const records = Array.from({ length: count }, (_, n) => ({ ...caught(`c${n}`), packId: `pack${n % 3}` }));
    const file = await fileOf(...(await readAllRecords(await deviceWith(...records))));
    const { added } = await importFile(await deviceWith(), file);
    expect(sortBy(added, ['id'])).toEqual(sortBy(records, ['id']));
  },
);

test('of two versions of a record the later stays, on whichever side it is', async () => {
  const database = await deviceWith(caught('A', 5), caught('B', 5));
  await importFile(database, await fileOf(caught('A', 4), caught('B', 7), caught('B', 6)));
  expect(await readAllRecords(database)).toEqual([caught('A', 5), caught('B', 7)]);
});

test('player case: a backup that is cut anywhere is refused', async () => {
  const file = (await fileOf(caught('A'), caught('B'))).trim();
  for (let length = 0; length < file.length; length++) {
    await expect(parseBackup(file.slice(0, length))).rejects.toThrow(/cut short|not a backup/);
  }
});

test('a backup that an editor saved again reads the same', async () => {
  const file = await fileOf(caught('A'));
  const resaved = `\ufeff${JSON.stringify(JSON.parse(file), null, 4).replaceAll('\n', '\r\n')}`;
  expect(await parseBackup(resaved)).toEqual({ exportedAt, records: [caught('A')] });
});

test.each([
  ['some other JSON', '{"records":[]}', 'not a backup'],
  [
    'a newer version',
    (await fileOf()).replace(/"version":\d+/, '"version":999').replace('records', 'entries'),
    'newer version of the app',
  ],
  [
    'a value of the wrong shape',
    await fileOf(caught('A'), { ...caught('B'), value: '7' }),
    'Record 2 of this backup (caught creatures) is damaged',
  ],
  ['a record without its pack', await fileOf({ ...caught('A'), packId: '' }), 'Record 1'],
  ['a record without a value', (await fileOf(caught('A'))).replace('"value"', '"worth"'), 'damaged at records 0 value'],
  ['an unknown kind', await fileOf({ ...caught('A'), kind: '__proto__' }), 'does not know'],
])('%s is refused with its cause', async (_, file, cause) => {
  await expect(parseBackup(file)).rejects.toThrow(cause);
});

test('an import that fills the disk half-way changes nothing', async () => {
  const database = await deviceWith(caught('A'));
  await sql`pragma max_page_count = 25`.execute(database);
  const many = Array.from({ length: 5000 }, (_, id) => caught(`creature-${id}`));
  await expect(importFile(database, await fileOf(...many))).rejects.toThrow('disk is full');
  expect(await readAllRecords(database)).toEqual([caught('A')]);
});
