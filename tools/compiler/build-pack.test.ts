import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { buildTestPack, packJson, plainSvg, tempFolder, writePackSource } from '@test/pack-source';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { manifestSchema } from '@/schema/manifest';
import { TILE_SIZE, tilePath } from '@/schema/map';
import { DEFAULT_RULES } from '@/schema/pack-rules';
import { buildPack } from './build-pack';
import { readZip } from './bundle/read-zip';
import { PackError } from './problems';
import { writeStarterPack } from './starter-pack';

function open({ bundlePath }) {
  const files = unzipSync(readFileSync(bundlePath));
  const path = join(tempFolder(), 'content.db');
  writeFileSync(path, files['content.db']);
  const database = new DatabaseSync(path, { readOnly: true });
  const all = (sql, ...values) => database.prepare(sql).all(...values);
  const document = (name) => JSON.parse(all('SELECT json FROM documents WHERE name = ?', name)[0].json);
  return { files, all, document };
}

const CREATURES = 'id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd';
const MAPS = 'id,name,image,left,right,top,bottom';

describe('the starter pack', () => {
  const source = join(tempFolder(), 'Reed Isle');
  let built;
  let pack;
  beforeAll(async () => {
    await writeStarterPack(source);
    built = await buildPack(source, tempFolder());
    pack = open(built);
  });

  it('builds without a warning, to a manifest that describes the zip', () => {
    const zip = readFileSync(built.bundlePath);
    expect(built.problems).toEqual([]);
    expect(manifestSchema.parse(JSON.parse(readFileSync(join(built.bundlePath, '../manifest.json'), 'utf8')))).toEqual({
      packId: 'reed-isle',
      version: '1.0.0',
      schemaVersion: 1,
      sizeBytes: zip.length,
      unpackedBytes: Object.values(pack.files).reduce((sum, file) => sum + file.length, 0),
      checksum: `sha256:${createHash('sha256').update(zip).digest('hex')}`,
      url: expect.stringMatching(/^bundle-1\.0\.0-\w{8}\.zip$/),
    });
    expect(pack.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(pack.all('PRAGMA journal_mode')).toEqual([{ journal_mode: 'delete' }]);
  });

  it('gives the same bytes again', async () => {
    expect((await buildPack(source, tempFolder())).manifest).toEqual(built.manifest);
  });

  it('tells a streaming unzipper the size of each file in advance', () => {
    const sizes = {};
    const unzip = new Unzip((file) => (sizes[file.name] = file.originalSize));
    unzip.register(UnzipInflate);
    unzip.push(readFileSync(built.bundlePath), true);
    expect(sizes).toEqual(Object.fromEntries(Object.entries(pack.files).map(([name, file]) => [name, file.length])));
  });

  it('fills in what a form inherits, the missing matchups and the default rules', () => {
    const { creatures, chart, pack: info } = pack.document('catalog');
    const [kindlet] = creatures;
    expect(kindlet.catchRate).toBe(0.35);
    expect(kindlet.forms[0]).toMatchObject({
      elements: ['fire', 'water'],
      stats: { ...kindlet.stats, hp: 55 },
      icon: kindlet.icon,
    });
    expect(chart.fire).toEqual({ fire: 1, water: 0.5, grass: 2 });
    expect(info.rules).toEqual(DEFAULT_RULES);
  });

  it('compiles attacks, pods, eggs and talents', () => {
    expect(pack.document('attacks').kindlet).toEqual([
      { skillId: 'spark-hop', skillName: 'Spark Hop', elementId: 'fire', level: 1 },
    ]);
    expect(pack.document('catching').pods).toMatchObject([
      { multiplier: 1, bonuses: [] },
      { multiplier: 1.2, bonuses: [{ bonus: 0.5, activityId: null, elementId: 'water' }] },
      { multiplier: null },
    ]);
    expect(pack.document('eggs')[0].hatches).toEqual([
      { creatureId: 'kindlet', weight: 1 },
      { creatureId: 'reedling', weight: 3 },
    ]);
    expect(pack.document('talents')[0].nodes[2]).toMatchObject({
      requires: ['keen-eye'],
      title: { name: 'Pathfinder', rank: 2 },
      costs: [{ item: { key: 'materials:copper-ore', name: 'Copper Ore' }, quantity: 8 }],
    });
  });

  it('turns references in own columns into links, and adds the way back', () => {
    const related = (key) => pack.all('SELECT toKey FROM links WHERE fromKey = ?', key).map((row) => row.toKey);
    expect(JSON.parse(pack.all("SELECT fields FROM entries WHERE key = 'quests:jetty-light'")[0].fields)).toEqual([
      { label: 'Given by', links: [{ key: 'npcs:odile', name: 'Odile', icon: null }] },
    ]);
    expect(related('quests:jetty-light')).toEqual(['regions:reed-shore']);
    expect(related('regions:reed-shore')).toEqual(['npcs:odile', 'quests:jetty-light']);
    expect(related('npcs:odile')).toEqual(['quests:jetty-light']);
  });

  it("derives an item's sources and uses", () => {
    expect(
      pack.all("SELECT entryKey, kind, quantity FROM itemFlows WHERE itemKey = 'materials:river-pearl' ORDER BY 1"),
    ).toEqual([
      { entryKey: 'quests:jetty-light', kind: 'gives', quantity: 2 },
      { entryKey: 'talents:soft-step', kind: 'needs', quantity: 1 },
    ]);
    expect(pack.all("SELECT name, chance FROM markerSources WHERE itemKey = 'materials:river-pearl'")).toEqual([
      { name: 'Mossy chest', chance: 0.25 },
    ]);
  });
});

it('adds chances within a one-of group and combines them across groups', async () => {
  const pack = open(
    await buildTestPack({
      'map.svg': plainSvg(100, 100),
      'maps.csv': `${MAPS}\nworld,World,map.svg,0,10,0,10`,
      'entries/items.csv': 'id,name\nore,Ore\ngem,Gem\ndust,Dust',
      'markers.csv': 'id,map,type,name,x,y,drops\na,world,chest,Chest,1,1,box\nb,world,chest,Chest,2,2,BOX',
      'drops.csv': `table,item,group,min,max,weight
box,ore,a,1,3,1
box,ore,A,10,,1
box,gem,a,,,2
box,dust,a,,,0
box,ore,b,,,1
box,gem,b,,,3
box,dust,Guaranteed,0,3,`,
    }),
  );
  expect(pack.all('SELECT itemKey, markerCount, chance, expectedQuantity FROM markerSources ORDER BY 1')).toEqual([
    { itemKey: 'items:dust', markerCount: 2, chance: 0.75, expectedQuantity: 1.5 },
    { itemKey: 'items:gem', markerCount: 2, chance: 0.875, expectedQuantity: 1.25 },
    { itemKey: 'items:ore', markerCount: 2, chance: 0.625, expectedQuantity: 3.25 },
  ]);
  expect(pack.all('SELECT kind, count(*) AS size FROM drops GROUP BY groupIndex')).toEqual([
    { kind: 'oneOf', size: 3 },
    { kind: 'oneOf', size: 2 },
    { kind: 'guaranteed', size: 1 },
  ]);
});

it('keeps any id as text, and any version out of the path', async () => {
  const built = await buildTestPack({
    'pack.json': packJson({ version: '../1 β' }),
    'elements.csv': 'id,name\n__proto__,Odd\nconstructor,Odder',
    'matchups.csv': 'attacker,defender,multiplier\n__proto__,constructor,2',
    'creatures.csv': `${CREATURES}\n__proto__,1,A,__proto__,1,1,1,1,1,1\n"a/b: 'c""\\",2,B,constructor,1,1,1,1,1,1`,
  });
  const pack = open(built);
  expect(JSON.stringify(pack.document('catalog').chart)).toContain('{"__proto__":{"__proto__":1,"constructor":2}');
  expect(Object.keys(pack.document('attacks'))).toEqual(['__proto__', `a/b: 'c"\\`]);
  expect(pack.all('SELECT key FROM entries')[1].key).toBe(`creatures:a/b: 'c"\\`);
  expect(readdirSync(built.outFolder)).toEqual([built.manifest.url, 'manifest.json']);
});

it('holds one icon file for each distinct image and size', async () => {
  const pack = open(
    await buildTestPack({
      'a.svg': plainSvg(20, 10),
      'art/same.svg': plainSvg(20, 10),
      'creatures.csv': `${CREATURES},icon\na,1,A,fire,1,1,1,1,1,1,a.svg`,
      'entries/items.csv': 'id,name,icon\nx,X,a.svg\ny,Y,art\\same.svg',
    }),
  );
  const icons = pack.all('SELECT icon FROM entries').map((row) => row.icon);
  const sizes = await Promise.all(icons.map((icon) => sharp(pack.files[icon]).metadata()));
  expect(sizes.map(({ format, width, height }) => `${format} ${width} ${height}`)).toEqual([
    'webp 256 256',
    'webp 128 128',
    'webp 128 128',
  ]);
  expect(Object.keys(pack.files)).toHaveLength(3);
});

describe('map tiles', () => {
  const withMap = async (image) =>
    open(await buildTestPack({ 'map.png': await image.png().toBuffer(), 'maps.csv': `${MAPS}\nw,W,map.png,0,1,0,1` }));
  const pixel = async (pack, layer, zoom, x, y) => {
    const scale = 2 ** (layer.maxZoom - zoom);
    const [left, top] = [Math.floor(x / scale), Math.floor(y / scale)];
    const tile = pack.files[tilePath(layer, zoom, Math.floor(left / TILE_SIZE), Math.floor(top / TILE_SIZE))];
    const area = { left: left % TILE_SIZE, top: top % TILE_SIZE, width: 1, height: 1 };
    return [...(await sharp(tile).ensureAlpha().extract(area).raw().toBuffer())];
  };

  it('show the same place at every zoom, and are transparent beyond the image', async () => {
    const svg = plainSvg(1300, 700, '#000080').replace(
      '</svg>',
      '<rect x="1080" y="580" width="40" height="40" fill="#fff"/></svg>',
    );
    const pack = await withMap(sharp(Buffer.from(svg)));
    const [layer] = pack.document('maps');
    expect(layer).toMatchObject({
      width: 1300,
      height: 700,
      maxZoom: 2,
      background: expect.stringMatching(/^#0.0.[78].$/),
    });
    for (const zoom of [0, 1, 2]) {
      expect((await pixel(pack, layer, zoom, 1100, 600))[0]).toBeGreaterThan(240);
      expect((await pixel(pack, layer, zoom, 1060, 600))[0]).toBeLessThan(20);
      expect((await pixel(pack, layer, zoom, 1320, 600))[3]).toBe(0);
    }
  });

  it.each([
    [1, 1, 'srgb', 1],
    [512, 512, 'b-w', 1],
    [513, 512, 'rgb16', 3],
    [3, 2049, 'srgb', 11],
    [1025, 1024, 'srgb', 9],
  ])('are cut from an image of %i by %i in %s', async (width, height, space, count) => {
    const pack = await withMap(
      sharp({ create: { width, height, channels: 3, background: '#888' } }).toColourspace(space),
    );
    const tiles = Object.keys(pack.files).filter((path) => path.startsWith('tiles/'));
    expect(tiles).toHaveLength(count);
    for (const tile of tiles)
      expect(await sharp(pack.files[tile]).metadata()).toMatchObject({ width: 512, height: 512 });
    expect((await pixel(pack, pack.document('maps')[0], pack.document('maps')[0].maxZoom, 0, 0))[0]).toBeCloseTo(
      0x88,
      -1,
    );
  });
});

it("takes an earlier bundle's images as they are, and converts those that are damaged there", async () => {
  const source = writePackSource({
    'traits.csv': 'id,name,icon\nbold,Bold,bold.svg',
    'maps.csv': `${MAPS}\nisle,Isle,isle.svg,0,1,0,1`,
    'bold.svg': plainSvg(32, 32),
    'isle.svg': plainSvg(900, 600),
  });
  const first = await buildPack(source, tempFolder());
  const rebuild = (reuse) => buildPack(source, tempFolder(), { reuse });
  const earlier = await readZip(first.bundlePath);
  expect((await rebuild(earlier)).manifest).toEqual(first.manifest);

  const { files } = open(first);
  const [, icon, ...tiles] = Object.keys(files);
  const marked = new Uint8Array([1, 2, 3]);
  const changed = new Map(earlier)
    .set(icon, async () => marked)
    .set(tiles.at(-1), () => Promise.reject(new Error('CRC')));
  expect(open(await rebuild(changed)).files).toEqual({ ...files, [icon]: marked });
});

it('leaves the last good output in place when a build fails, even halfway through', async () => {
  const { outFolder } = await buildTestPack();
  const contents = () => readdirSync(outFolder).map((name) => [name, readFileSync(join(outFolder, name), 'base64')]);
  const before = contents();
  const noise = { width: 600, height: 600, channels: 3, noise: { type: 'gaussian' } };
  const cutShort = (await sharp({ create: noise }).png().toBuffer()).subarray(0, 50_000);

  await expect(buildTestPack({ 'elements.csv': null }, outFolder)).rejects.toThrow(PackError);
  await expect(
    buildTestPack({ 'map.png': cutShort, 'maps.csv': `${MAPS}\nw,W,map.png,0,1,0,1` }, outFolder),
  ).rejects.toThrow('maps.csv, row 2, column image: error: This image could not be converted');
  expect(contents()).toEqual(before);
});
