import { mapPack } from '@test/map-pack';
import { buildTestPack } from '@test/pack-source';
import { openBundleDatabase } from '@test/sqlite';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDocument } from '@/data/content/documents';
import { toGame, toPixel } from '@/schema/map-index';
import { cameraAt, pixelToView, stageFor, viewToPixel, windowFor, zoomAbout } from './map-camera';
import { clusterMarkers } from './marker-clusters';
import { filterMarkers } from './marker-filter';
import { MarkerIndex } from './marker-index';
import { isStillDone } from './respawn';

const database = openBundleDatabase((await buildTestPack(mapPack({ crowd: 3000 }))).bundlePath);
const [layer] = await readDocument(database, 'maps');
const index = new MarkerIndex(layer, await database.selectFrom('markerColumns').selectAll().execute());
const stage = stageFor(layer, { width: 390, height: 600 });

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyPixel = fc.record({ x: between(0, 2048), y: between(0, 2048) });
const anyCamera = fc.tuple(anyPixel, between(0.1, 8)).map(([pixel, scale]) => cameraAt(stage, pixel, scale));

test('the index holds every marker as the table does', async () => {
  const rows = await database.selectFrom('markers').selectAll().execute();
  expect(rows.map(({ id }) => index.markerAt(index.positionOf(id)))).toEqual(rows.map((row) => ({ ...row })));
  expect(index.positionOf('nothing')).toBeUndefined();
});

test('in-game coordinates map to pixels whichever way the axes run', () => {
  expect(toPixel(layer, { x: -500, y: 250 })).toEqual({ x: 512, y: 768 });
  const flipped = { ...layer, bounds: { left: 1000, right: -1000, top: -1000, bottom: 1000 } };
  expect(toPixel(flipped, { x: -500, y: 250 })).toEqual({ x: 1536, y: 1280 });
  expect(toGame(flipped, { x: 1536, y: 1280 })).toEqual({ x: -500, y: 250 });
});

test('zooming in keeps the pixel under the fingers', async () => {
  const nearMiddle = fc.record({ x: between(-40, 40), y: between(-40, 40) });
  await fc.assert(
    fc.property(between(0.2, 8), between(1, 3), nearMiddle, (scale, factor, focus) => {
      const camera = cameraAt(stage, { x: 900, y: 1100 }, scale);
      const after = pixelToView(zoomAbout(stage, camera, factor, focus), viewToPixel(camera, focus));
      expect(Math.hypot(after.x - focus.x, after.y - focus.y)).toBeLessThan(1e-6);
    }),
  );
});

test('player case: each marker in view is drawn once, and clusters count those that remain', async () => {
  await fc.assert(
    fc.property(anyCamera, fc.integer({ min: 1, max: 5 }), (camera, every) => {
      const done = Uint8Array.from(index.codes, (_, at) => Number(at % every === 0));
      const filter = { hiddenTypes: ['spawn'], regionId: null, search: null, hiddenSpawns: new Set() };
      const { matching, remaining } = filterMarkers(index, filter, done);
      const { markers, clusters } = clusterMarkers(index, matching, remaining, windowFor(stage, camera));
      const drawn = [...markers.map(({ position }) => position), ...clusters.flatMap(({ members }) => [...members])];
      const drawnOnce = new Set(drawn);
      const inView = [...matching].filter((at) => {
        const { x, y } = pixelToView(camera, index.pixelAt(at));
        return Math.abs(x) < 195 && Math.abs(y) < 300;
      });
      expect([drawnOnce.size, inView.filter((at) => !drawnOnce.has(at))]).toEqual([drawn.length, []]);
      expect(clusters.map((cluster) => cluster.remaining)).toEqual(
        clusters.map(({ members }) => members.filter((at) => !done[at]).length),
      );
      expect(markers.length + clusters.length).toBeLessThan(400);
    }),
  );
});

test.each([
  ['timer', 14, 0, true],
  ['timer', 16, 0, false],
  ['timer', -600, 0, false],
  ['daily', 600, 0, true],
  ['daily', 1, 1, false],
  ['never', 1e6, 999, true],
])('a %s marker, %i minutes and %i days after its tick, is done: %s', (respawn, minutes, days, done) => {
  expect(
    isStillDone({ respawn, respawnMinutes: 15 }, { doneAt: 0, day: 5 }, { now: minutes * 60_000, today: 5 + days }),
  ).toBe(done);
});
