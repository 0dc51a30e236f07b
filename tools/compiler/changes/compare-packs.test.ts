import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tempFolder, writePackSource } from '@test/pack-source';
import { beforeAll, expect, it } from 'vitest';
import { buildPack } from '../build-pack';
import { checkPack } from '../check-pack';
import { writeStarterPack } from '../starter-pack';
import { readBundle } from './pack-data';

const out = tempFolder();
let built;
let previous;

/** The starter pack, with text replaced in some of its files. */
async function starter(edits = []) {
  const folder = join(tempFolder(), 'isle');
  await writeStarterPack(folder);
  for (const [file, from, to] of edits) {
    writeFileSync(join(folder, file), readFileSync(join(folder, file), 'utf8').replace(from, to));
  }
  return folder;
}

async function changesAfter(...edits) {
  return (await checkPack(await starter([['pack.json', '1.0.0', '1.1.0'], ...edits]), { previous })).changes;
}

beforeAll(async () => {
  built = await buildPack(await starter(), out);
  previous = await readBundle(out);
});

it('reads a bundle by its folder, its manifest or its zip, and names one that it cannot read', async () => {
  for (const path of [built.bundlePath, join(out, 'manifest.json')]) {
    expect(await readBundle(path)).toEqual({ ...previous, files: expect.any(Map) });
  }
  await expect(readBundle(import.meta.filename)).rejects.toThrow('cannot be read as a built pack');
});

it('finds no change in a source that has just been built, whatever order its lists are in', async () => {
  const source = writePackSource({
    'creatures.csv': 'id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd,traits\nash,1,Ash,fire,1,1,1,1,1,1,shy|bold',
    'traits.csv': 'id,name\nbold,Bold\nshy,Shy',
    'entries/items.csv': 'id,name\nstall,Stall\nore,Ore\ngem,Gem',
    'shop_stock.csv': 'shop,item\nstall,ore\nstall,gem',
    'rewards.csv': 'entry,item\nstall,gem',
    'drops.csv': 'table,item,group,weight\nbox,ore,a,1\nbox,gem,a,2',
  });
  const { bundlePath } = await buildPack(source, tempFolder());
  expect((await checkPack(source, { previous: await readBundle(bundlePath) })).changes.tables).toEqual([]);
});

it('finds no change when markers are only put in another order', async () => {
  expect(await changesAfter(['markers.csv', /(chest-1.*\n)(vein-1.*\n)/, '$2$1'])).toEqual({
    previousVersion: '1.0.0',
    tables: [],
    warnings: [],
  });
});

it('lists what was added and changed, without alarm', async () => {
  const { tables, warnings } = await changesAfter(
    ['creatures.csv', 'water|grass,60', 'water|grass,61'],
    ['entries/npcs.csv', 'Odile', 'Old Odile'],
    ['traits.csv', /$/, 'shy,Shy\n'],
    ['drops.csv', '20,40', '20,50'],
    ['maps/island.svg', '#2f6690', '#000000'],
  );
  expect(tables.map(({ table, added, changed }) => [table, added, changed])).toEqual([
    ['creatures', [], ['reedling']],
    ['entries/npcs', [], ['odile']],
    ['traits', ['shy'], []],
    ['maps', [], ['island']],
    ['drops', [], ['mossy-chest']],
  ]);
  expect(warnings).toEqual([]);
});

it('calls out removed ids, and spots one that was only renamed', async () => {
  const { tables, warnings } = await changesAfter(
    ['markers.csv', 'chest-1', 'chest-9'],
    ['markers.csv', /vein-1.*\n/, ''],
  );
  expect(tables).toEqual([{ table: 'markers', added: ['chest-9'], changed: [], removed: ['chest-1', 'vein-1'] }]);
  expect(warnings).toEqual([expect.stringMatching(/^Removed from markers: chest-1, vein-1\..*chest-1 -> chest-9/)]);
});

it('calls out reused and changed link codes', async () => {
  const { warnings } = await changesAfter(
    ['creatures.csv', 'kindlet,1,1', 'kindlet,1,9'],
    ['creatures.csv', 'reedling,3,3', 'reedling,3,1'],
    ['talents.csv', 'fieldcraft,2', 'fieldcraft,'],
  );
  expect(warnings).toEqual([
    expect.stringContaining('Reused link codes in creatures: 1 (was kindlet, now reedling).'),
    expect.stringContaining('Changed link codes in creatures: reedling (was 3, now 1).'),
    expect.stringContaining('Changed link codes in talents: soft-step (was 2, now none).'),
  ]);
});

it('calls out a new pack id and an old version', async () => {
  const { warnings } = await changesAfter(['pack.json', '"isle"', '"island"'], ['pack.json', '1.1.0', '1.0.0']);
  expect(warnings).toEqual([expect.stringContaining('id was "isle"'), expect.stringContaining('version is still')]);
});
