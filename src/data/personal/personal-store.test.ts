import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tempFolder } from '@test/pack-source';
import { openSqlite } from '@test/sqlite';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { clearRecords } from './all-records';
import { migrate } from './migrations';
import { PersonalStore } from './personal-store';

const NOTES = { packId: 'pack', kind: 'note' };
const newFile = () => join(tempFolder(), 'personal.db');

async function openStore(path) {
  const database = openSqlite(path);
  await migrate(database);
  await sql`pragma synchronous = off`.execute(database);
  const failures = [];
  const store = new PersonalStore(database, { onSaved() {}, onFailure: (error) => failures.push(error.message) });
  await store.reload();
  return { store, database, failures };
}

const put = (store, id, value, collection = NOTES) => store.write({ ...collection, ids: [id], next: () => value });
const increment = (store) => store.write({ ...NOTES, ids: ['count'], next: (count = 0) => count + 1 });

test('a change shows at once, and is there after a restart under its own pack only', async () => {
  const path = newFile();
  const { store } = await openStore(path);
  const saved = put(store, '__proto__', { text: '"炎\'; --' });
  expect([store.read(NOTES).get('__proto__'), store.isSaving()]).toEqual([{ text: '"炎\'; --' }, true]);
  expect([await saved, store.isSaving()]).toEqual([true, false]);

  const { store: restarted } = await openStore(path);
  expect(restarted.read(NOTES)).toEqual(store.read(NOTES));
  expect(restarted.read({ ...NOTES, packId: 'other' }).size).toBe(0);
});

test('two tabs that edit one record lose neither write', async () => {
  const path = newFile();
  const [first, second] = [(await openStore(path)).store, (await openStore(path)).store];
  await increment(first);
  await increment(second);
  await Promise.all([first.reload(), second.reload()]);
  expect([first.read(NOTES).get('count'), second.read(NOTES).get('count')]).toEqual([2, 2]);
});

test('a write that fails is reported and taken back, and later writes work', async () => {
  const { store, database, failures } = await openStore(newFile());
  await put(store, 'a', 'kept');
  await sql`pragma max_page_count = 4`.execute(database);
  expect(await Promise.all([put(store, 'a', 'lost'), put(store, 'b', 'x'.repeat(100_000))])).toEqual([false, false]);
  expect(failures).toEqual(['database or disk is full']);
  expect([...store.read(NOTES)]).toEqual([['a', 'kept']]);
  expect(await put(store, 'c', 1)).toBe(true);
});

test('a reload leaves untouched collections as they are, so that their screens do not redraw', async () => {
  const { store } = await openStore(newFile());
  await put(store, 'a', 1);
  await store.reload();
  const before = store.read(NOTES);
  await put(store, 'a', 1, { packId: 'pack', kind: 'other' });
  await store.reload();
  expect(store.read(NOTES)).toBe(before);
});

test('cleared records cannot be read back from the file', async () => {
  const path = newFile();
  const { store } = await openStore(path);
  await store.write({ ...NOTES, ids: Array.from({ length: 3000 }, (_, id) => `${id}`), next: () => 'a private note' });
  expect(readFileSync(path).includes('a private note')).toBe(true);
  await store.transact(clearRecords);
  expect([store.read(NOTES).size, readFileSync(path).includes('a private note')]).toEqual([0, false]);
});

test('however writes and reloads interleave, memory and disk end up as the writes in order', async () => {
  const step = fc.record({
    id: fc.constantFrom('a', 'b'),
    action: fc.constantFrom('add', 'remove', 'reload'),
    ticks: fc.nat(40),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const { store } = await openStore(':memory:');
      const model = new Map();
      for (const { id, action, ticks } of steps) {
        const next = (count = 0) => (action === 'add' ? count + 1 : undefined);
        if (action === 'reload') void store.reload();
        else void store.write({ ...NOTES, ids: [id], next });
        if (action === 'add') model.set(id, next(model.get(id)));
        if (action === 'remove') model.delete(id);
        for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
        expect(store.read(NOTES)).toEqual(model);
      }
      await store.reload();
      expect(store.read(NOTES)).toEqual(model);
    }),
  );
});
