import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { openBundleDatabase } from '@test/sqlite';
import { countBy, uniq } from 'es-toolkit/array';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findHits, readHits } from '@/data/content/search';
import { MARKER_TYPES, RESPAWN_KINDS } from '@/schema/map';
import { buildPack } from '../compiler/build-pack';
import { checkPack } from '../compiler/check-pack';
import { surveyWorld } from './maps/geography';
import { HEISTS, PLAN } from './maps/heists';
import { cellAt, distance } from './maps/terrain';
import { WORLDS } from './maps/worlds';
import { PackSource } from './pack-source';
import { Realm } from './realm';
import { writeSampleSource } from './write-sample';

let folder, source, built, documents, rows, layers;

async function checksums(root) {
  const files = (await readdir(root, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile());
  const paths = files.map((file) => join(file.parentPath, file.name));
  const sum = async (path) =>
    createHash('sha256')
      .update(await readFile(path))
      .digest('hex');
  return Object.fromEntries(await Promise.all(paths.map(async (path) => [relative(root, path), await sum(path)])));
}

const repeats = (values) => Object.entries(countBy(values, String)).filter(([, count]) => count > 1);

const onImage = ({ x, y }, { left, right, top, bottom }) => ({
  u: (x - left) / (right - left),
  v: (y - top) / (bottom - top),
});

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'sample-test-'));
  source = join(folder, 'source');
  await writeSampleSource(source);
  built = await buildPack(source, join(folder, 'built'));
  ({ documents, rows, layers } = built.content);
});

afterAll(() => rm(folder, { recursive: true, force: true }));

describe('the pack', () => {
  test('builds with no error or warning, and says that it is a sample', () => {
    expect(built.problems).toEqual([]);
    expect(documents.catalog.pack).toMatchObject({ id: 'sample', sample: true });
    expect(documents.catalog.pack.credits.join()).toContain('CC BY 3.0');
  });

  test('has 97 creatures, 104 eggs, and over 5,000 other entries in 21 categories, all named apart', () => {
    const [creatures, ...others] = documents.catalog.categories;
    expect(creatures).toMatchObject({ id: 'creatures', count: 97 });
    expect(others).toHaveLength(21);
    expect(rows.entries.length - 97).toBeGreaterThan(5000);
    expect(documents.eggs.filter(({ hatches }) => hatches.length > 0)).toHaveLength(104);
    expect(repeats(rows.entries.map(({ name }) => name))).toEqual([]);
  });

  test('gives every entry an icon and a description with no template left in it', () => {
    const unfinished = rows.entries.filter(
      ({ name, icon, description }) => !icon || !description || /[{}<>|*@#]|undefined/.test(name + description),
    );
    expect(unfinished).toEqual([]);
    expect(uniq(rows.entries.map(({ description }) => description)).length).toBeGreaterThan(rows.entries.length * 0.7);
  });

  test('is found by the searches that trip other companions', async () => {
    const database = openBundleDatabase(built.bundlePath);
    const names = async (typed) => {
      const ids = (await findHits(database, typed)).flatMap((group) => group.ids);
      return [...(await readHits(database, ids)).values()].map(({ name }) => name);
    };
    expect((await findHits(database, 'ore')).length).toBeGreaterThan(5);
    expect(await names('ore')).toContain('Iron Ore');
    expect(await names('hunters')).toContain("Hunter's Bow");
    expect(await names('sun-kissed')).toContain('Sun-Kissed Peach');
    expect(await names('iron sword +1')).toContain('Iron Sword +1');
    expect(await names('jot')).toContain('Jötunn');
    expect(await names('bjorn')).toContain('Bjørn');
    expect(await names('鉱石')).toEqual(['炎の鉱石']);
  });

  test('is the same, byte for byte, for the same seed', async () => {
    await writeSampleSource(join(folder, 'again'), { seed: 1 });
    expect(await checksums(join(folder, 'again'))).toEqual(await checksums(source));
  });

  test('stays valid with another seed and scale, and keeps its ids', async () => {
    await writeSampleSource(join(folder, 'large'), { seed: 77, scale: 3 });
    const { problems, content } = await checkPack(join(folder, 'large'));
    const { creatures } = content.documents.catalog;
    expect(problems).toEqual([]);
    expect(creatures).toHaveLength(97 * 3);
    expect(content.rows.entries.length / rows.entries.length).toBeCloseTo(3, 0);
    expect(content.rows.markers).toHaveLength(rows.markers.length * 3);
    expect(repeats(content.rows.entries.map(({ name }) => name))).toEqual([]);
    expect(creatures.slice(0, 97).map(({ id }) => id)).toEqual(documents.catalog.creatures.map(({ id }) => id));
    expect(creatures[0].stats).not.toEqual(documents.catalog.creatures[0].stats);
  });

  test.each([{ scale: 0 }, { scale: 21 }, { scale: 1.5 }, { seed: NaN }])('refuses %o', async (options) => {
    await expect(writeSampleSource(join(folder, 'refused'), options)).rejects.toThrow('must be a whole number');
  });
});

describe('creatures', () => {
  test('have nine elements on an asymmetric chart', () => {
    const { chart, elements } = documents.catalog;
    expect(elements).toHaveLength(9);
    expect(uniq(Object.values(chart).flatMap(Object.values)).sort()).toEqual([0, 0.5, 1, 2]);
    expect([chart.spark.stone, chart.stone.spark]).toEqual([0, 2]);
  });

  test('branch, change form and learn from level 1 to 55', () => {
    const { creatures } = documents.catalog;
    const forms = creatures.flatMap((creature) => creature.forms.map((form) => ({ creature, form })));
    const changedStats = ({ creature, form }) =>
      Object.keys(form.stats).filter((stat) => form.stats[stat] !== creature.stats[stat]);
    const levels = rows.learnsets.map(({ level }) => level);
    expect(repeats(creatures.flatMap(({ evolvesFrom }) => evolvesFrom ?? []))).toHaveLength(3);
    expect(forms.map(changedStats)).toContainEqual(['hp']);
    expect(forms.some(({ creature, form }) => `${form.elements}` !== `${creature.elements}`)).toBe(true);
    expect([Math.min(...levels), Math.max(...levels)]).toEqual([1, 55]);
  });

  test('leave a gap in coverage in most teams of four, but not in all', () => {
    const { chart, elements } = documents.catalog;
    const covered = Object.values(documents.attacks).map((attacks) =>
      elements.reduce(
        (bits, { id }, bit) => (attacks.some(({ elementId }) => chart[elementId][id] >= 2) ? bits | (1 << bit) : bits),
        0,
      ),
    );
    const pairs = covered.flatMap((first) => covered.map((second) => first | second));
    const kinds = Object.entries(countBy(pairs, Number));
    const full = kinds.flatMap(([a, m]) => kinds.map(([b, n]) => ((a | b) === 2 ** 9 - 1 ? m * n : 0)));
    const share = full.reduce((sum, count) => sum + count) / pairs.length ** 2;
    expect(share).toBeGreaterThan(0);
    expect(share).toBeLessThan(0.25);
  });

  test('spawn in exactly the regions that their pages list', () => {
    for (const { id, regionIds } of documents.catalog.creatures) {
      const spawns = rows.markers.filter(({ type, entryKey }) => type === 'spawn' && entryKey === `creatures:${id}`);
      expect(uniq(spawns.map(({ regionId }) => regionId)).sort(), id).toEqual([...regionIds].sort());
    }
  });

  test('each have their own picture, clear of its edges, as does each form', async () => {
    const icons = documents.catalog.creatures.flatMap(({ icon, forms }) => [icon, ...forms.map((form) => form.icon)]);
    expect(repeats(icons)).toEqual([]);
    for (const icon of icons) {
      const { path } = built.content.icons.get(icon).image;
      const { info } = await sharp(path).trim({ lineArt: true }).raw().toBuffer({ resolveWithObject: true });
      const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
      expect(Math.min(left, top, 256 - left - info.width, 256 - top - info.height), path).toBeGreaterThan(0);
    }
  });
});

describe('maps', () => {
  test('hold about 10,000 markers of every type and respawn rule, with y running both ways', () => {
    expect(layers.map(({ bounds }) => bounds.top > bounds.bottom)).toEqual([true, false, true, false]);
    expect(rows.markers.length / 1000).toBeCloseTo(10, 0);
    expect(uniq(rows.markers.map(({ type }) => type)).sort()).toEqual([...MARKER_TYPES].sort());
    expect(uniq(rows.markers.map(({ respawn }) => respawn)).sort()).toEqual([...RESPAWN_KINDS].sort());
    expect(rows.markers.filter(({ type, level }) => type === 'alpha' && level === null)).toEqual([]);
    expect(rows.markers.filter(({ type, dropTableId }) => type === 'chest' && !dropTableId)).toEqual([]);
  });

  test.each(WORLDS)('$name has its markers on land, ore in the hills and people in towns', (world) => {
    const { terrain, provinces } = surveyWorld(world, new Realm(new PackSource(), 1, 0).random(`world/${world.id}`));
    const markers = rows.markers.filter(({ layerId }) => layerId === world.id);
    const cellOf = (marker) => cellAt(onImage(marker, world.bounds));
    const hills = new Set(provinces.flatMap(({ habitats }) => habitats.hills));
    const towns = provinces.flatMap((province) => province.towns);
    const isInTown = (marker) => towns.some((town) => distance(town, onImage(marker, world.bounds)) < 0.014);
    const ore = markers.filter(({ name }) => name.endsWith('Ore Node'));

    expect(markers.filter((marker) => terrain.shore[cellOf(marker)] <= 0)).toEqual([]);
    expect(markers.filter((marker) => marker.type === 'npc' && !isInTown(marker))).toEqual([]);
    expect(uniq(ore.map((marker) => [hills.has(cellOf(marker)), marker.respawnMinutes].join()))).toEqual(['true,15']);
  });

  test.each(HEISTS)('$name has its markers in rooms', ({ id, bounds, rooms }) => {
    const spots = rows.markers.filter(({ layerId }) => layerId === id).map((marker) => onImage(marker, bounds));
    const isInside = ({ u, v }) => {
      const [column, row] = [u * PLAN.columns, v * PLAN.rows];
      return rooms.some(({ x, y, width, height }) => column > x && column < x + width && row > y && row < y + height);
    };
    expect(spots.length).toBeGreaterThan(50);
    expect(spots.filter((spot) => !isInside(spot))).toEqual([]);
  });
});

describe('talents and items', () => {
  test('each tree has 30 or more nodes in five columns, with joins and no crossing edges', () => {
    expect(documents.talents).toHaveLength(3);
    for (const { nodes } of documents.talents) {
      const edges = nodes.flatMap((to) =>
        to.requires.map((id) => ({ from: nodes.find((node) => node.id === id), to })),
      );
      const crosses = (a) => edges.some((b) => a.to.y === b.to.y && (a.from.x - b.from.x) * (a.to.x - b.to.x) < 0);
      expect(nodes.length).toBeGreaterThanOrEqual(30);
      expect(uniq(nodes.map(({ x }) => x)).sort()).toEqual([0, 1, 2, 3, 4]);
      expect(nodes.some(({ requires }) => requires.length === 2)).toBe(true);
      expect(nodes.filter(({ linkCode, costs }) => linkCode === null || costs.length === 0)).toEqual([]);
      expect(uniq(nodes.flatMap(({ title }) => title?.rank ?? []))).toEqual([1, 2, 3, 4, 5, 6, 7]);
      expect(edges.filter(crosses)).toEqual([]);
    }
  });

  test('all talent materials but two can be farmed; one is only sold and one only a reward', () => {
    const costs = documents.talents.flatMap(({ nodes }) => nodes.flatMap((node) => node.costs));
    const farmed = new Set(rows.markerSources.map(({ itemKey }) => itemKey));
    const sourcesOf = (key) =>
      uniq(rows.itemFlows.filter(({ itemKey, kind }) => itemKey === key && kind !== 'needs').map(({ kind }) => kind));
    const others = uniq(costs.map(({ item }) => item.key)).filter((key) => !farmed.has(key));
    expect(Object.fromEntries(others.map((key) => [key, sourcesOf(key)]))).toEqual({
      'materials:guild-seal': ['sells'],
      'materials:mentors-letter': ['gives'],
    });
  });

  test('every item can be found, bought, made or earned', () => {
    const items = [
      'materials',
      'gear',
      'runes',
      'pods',
      'eggs',
      'food',
      'wardrobe',
      'homeland',
      'curios',
      'currencies',
    ];
    const sources = [...rows.markerSources, ...rows.itemFlows.filter(({ kind }) => kind !== 'needs')];
    const obtainable = new Set(sources.map(({ itemKey }) => itemKey));
    const missing = rows.entries.filter(({ category, key }) => items.includes(category) && !obtainable.has(key));
    expect(missing.map(({ key }) => key)).toEqual([]);
  });
});
