import { buildTestPack } from '@test/pack-source';
import { openBundleDatabase } from '@test/sqlite';
import { memoize } from 'es-toolkit/function';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { foldWords, matchesWords } from '@/schema/fold';
import { readDocument } from './documents';
import { findHits, readHits } from './search';

const WORDS = ['ash', 'ashen', 'amber', 'bell', 'bellwether', 'extraordinarily', 'öl', '鉱石', '石炭', 'x2'];
const phrase = (maxLength) =>
  fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }).map((all) => all.join(' '));
const rows = (count) => fc.sample(fc.record({ name: phrase(3), description: phrase(2) }), { numRuns: count });
// So many that a common word's first scan is cut short within the crowd, and a rare phrase's is not.
const GENERATED = { bulk: await rows(300), crowd: await rows(8000), tail: await rows(120) };
const table = (rows) =>
  `id,name,description\n${rows.map((row, id) => `e${id},${row.name},${row.description}`).join('\n')}`;

let database;
let categories;

beforeAll(async () => {
  const { bundlePath } = await buildTestPack({
    ...Object.fromEntries(Object.entries(GENERATED).map(([name, entries]) => [`entries/${name}.csv`, table(entries)])),
    'entries/fifty.csv': table(Array.from({ length: 50 }, (_, n) => ({ name: `Quill ${n}`, description: 'A quill.' }))),
    'entries/gear.csv': `id,name,description,rarity
bow,Hunter's Bow,Strung with moss.,Legendary
hat,Sun-Kissed Hat,,
blade,Blade +1,,Rare
jotunn,Jötunn,,
bjorn,Bjørn,,
and,Salt AND Pepper,,
cindle-plush,Cindle Plush,,
`,
    'entries/materials.csv': `id,name,description
fire-ore,炎の鉱石,
moss-tuft,Moss Tuft,
peat,Peat,Old moss.
moss,Moss,
`,
  });
  database = openBundleDatabase(bundlePath);
  categories = (await readDocument(database, 'catalog')).categories.map(({ id }) => id);
});

async function search(typed) {
  const groups = await findHits(database, typed);
  const hits = await readHits(
    database,
    groups.flatMap(({ ids }) => ids),
  );
  return groups.map(({ categoryIndex, ids, cut }) => ({
    category: categories[categoryIndex],
    cut,
    hits: ids.map((id) => hits.get(id)),
  }));
}

const names = async (typed) => (await search(typed)).flatMap(({ hits }) => hits.map(({ name }) => name));

test.each(["hunter's", 'hunter’s', 'hunters'])('player case: %s finds the same entry', async (typed) => {
  expect(await names(typed)).toEqual(["Hunter's Bow"]);
});

test.each([
  ['sun-kissed', 'Sun-Kissed Hat'],
  ['+1', 'Blade +1'],
  ['AND', 'Salt AND Pepper'],
  ['jot', 'Jötunn'],
  ['bjorn', 'Bjørn'],
  ['の鉱', '炎の鉱石'],
  ['legend bow', "Hunter's Bow"],
  ['#002', 'Brookit'],
])('player case: %s finds %s', async (typed, name) => {
  expect(await names(typed)).toContain(name);
});

test('nothing that is typed is taken for query syntax', async () => {
  for (const typed of ['"', '*', '^', 'words:', 'NEAR(', "'; drop table entries; --", '\0']) {
    expect(await search(typed)).toEqual([]);
  }
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (typed) => {
      expect(await search(typed)).toBeInstanceOf(Array);
    }),
    { numRuns: 500 },
  );
});

test('an exact name is first, then names with creatures first, then other text', async () => {
  expect(await names('moss')).toEqual(['Moss', 'Moss Tuft', 'Peat', 'Mossling', "Hunter's Bow"]);
  expect(await names('mos')).toEqual(['Mossling', 'Moss', 'Moss Tuft', 'Peat', "Hunter's Bow"]);
  expect(await names('cindle')).toEqual(['Cindle', 'Cindle Plush']);
});

test('a hit without a description shows its facts', async () => {
  const descriptions = async (typed) => (await search(typed)).flatMap(({ hits }) => hits.map((hit) => hit.description));
  expect(await descriptions('blade')).toEqual(['Rarity: Rare']);
  expect(await descriptions('bow')).toEqual(['Strung with moss.']);
  expect(await descriptions('hat')).toEqual([null]);
});

test('exactly 50 hits are not a cut list', async () => {
  expect(await search('quill')).toMatchObject([{ cut: false, hits: { length: 50 } }]);
});

test('the index agrees with reading every entry', async () => {
  const fold = memoize(foldWords);
  const typedWord = fc
    .tuple(fc.constantFrom(...WORDS, '石'), fc.integer({ min: 1, max: 15 }))
    .map(([word, length]) => word.slice(0, length));
  await fc.assert(
    fc.asyncProperty(fc.array(typedWord, { minLength: 1, maxLength: 3 }), async (words) => {
      const typed = foldWords(words.join(' '));
      const inName = ({ name }) => matchesWords(fold(name), typed);
      const inText = ({ name, description }) => matchesWords(fold(`${name} ${description}`), typed);
      const groups = await search(words.join(' '));
      for (const [id, entries] of Object.entries(GENERATED)) {
        const expected = entries.filter(inText).length;
        const { hits, cut } = groups.find(({ category }) => category === id) ?? { hits: [], cut: false };
        expect([new Set(hits.map(({ key }) => key)).size, cut]).toEqual([Math.min(expected, 50), expected > 50]);
        expect(hits.every(inText)).toBe(true);
        expect(hits.slice(0, entries.filter(inName).length).every(inName)).toBe(true);
        if (entries.some(({ name }) => fold(name).join() === typed.join())) expect(fold(hits[0].name)).toEqual(typed);
      }
    }),
    { numRuns: 60, examples: [[['a']], [['b']], [['a', 'a']]] },
  );
});
