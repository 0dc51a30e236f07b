import type { Page } from '@playwright/test';
import { mapPack } from '@test/map-pack';
import sharp from 'sharp';
import { button, middleOf, position, tick } from './support/map';
import { expect, reload, test } from './support/test';

/** Where the image's red mark is on screen, and how wide it is, with the markers above it hidden. */
async function findRedMark(page: Page) {
  const shot = await page.screenshot({ scale: 'css', style: 'canvas { visibility: hidden }' });
  const { data, info } = await sharp(shot).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const red = { x: 0, y: 0, count: 0 };
  for (let at = 0; at < data.length; at += 3) {
    if (data[at]! < 110 || data[at + 1]! > 60 || data[at + 2]! > 145) continue;
    red.x += ((at / 3) % info.width) + 0.5;
    red.y += Math.floor(at / 3 / info.width) + 0.5;
    red.count++;
  }
  return { x: red.x / red.count, y: red.y / red.count, side: Math.sqrt(red.count) };
}

/** How far from a point the middle of the marker that is drawn around it lies. */
function markerOffset(page: Page, point: { x: number; y: number }) {
  return page.locator('canvas').evaluate((canvas: HTMLCanvasElement, { x, y }) => {
    const box = canvas.getBoundingClientRect();
    const density = canvas.width / box.width;
    const side = 60 * density;
    const { data } = canvas
      .getContext('2d')!
      .getImageData((x - box.x) * density - side / 2, (y - box.y) * density - side / 2, side, side);
    const sum = { x: 0, y: 0, count: 0 };
    for (let at = 0; at < side * side; at++) {
      if (data[at * 4 + 3]! < 128) continue;
      Object.assign(sum, {
        x: sum.x + (at % side) + 0.5,
        y: sum.y + Math.floor(at / side) + 0.5,
        count: sum.count + 1,
      });
    }
    return Math.hypot(sum.x / sum.count - side / 2, sum.y / sum.count - side / 2) / density;
  }, point);
}

test('acceptance checks 3 and 6: offline, the Dex, Map and Search open, and a tapped chest lists its drops', async ({
  app,
  server,
  context,
}) => {
  await server.stop();
  await context.setOffline(true);
  await reload(app, '/');
  await expect(app.getByText('97 creatures')).toBeVisible();
  await reload(app, '/search?q=ore');
  await expect(app.getByRole('heading', { name: /^Materials/ })).toBeVisible();

  // A touch stops the camera wherever its glide has got to.
  await app.emulateMedia({ reducedMotion: 'reduce' });
  await reload(app, '/map');
  await expect(app.getByTestId('map tile').first()).toBeVisible();
  await button(app, 'Hide all').tap();
  await app.getByRole('checkbox', { name: /^Chests/ }).tap();
  await button(app, 'Show as list').tap();
  await app.getByTestId('marker list').getByRole('button').first().tap();
  const sheet = app.getByRole('dialog');
  const [point] = /X \S+, Y [-\d.]+/.exec(await sheet.innerText())!;
  await button(app, 'Show as map').tap();
  await expect(app.getByTestId('map tile').first()).toBeVisible();
  await button(app, 'Close').tap();
  await expect(sheet).toBeHidden();

  // The map opened on the chest, in the middle of the room above the sheet.
  const frame = (await app.getByTestId('map').boundingBox())!;
  await app.touchscreen.tap(frame.x + frame.width / 2, frame.y + frame.height * 0.21 + 20);
  await expect(sheet).toContainText(point);
  await expect(sheet.getByRole('group', { name: 'Guaranteed' })).toContainText('100%');
  const oneOf = sheet.getByRole('group', { name: /^One of \d+$/ }).first();
  await expect(oneOf.getByRole('link')).toHaveCount(Number((await oneOf.getAttribute('aria-label'))!.slice(7)));
});

test('a marker stays on its pixel through touch drag, pinch, double tap, wheel and keys', async ({
  allowConsole,
  page,
  server,
  buildPack,
  context,
}) => {
  test.slow();
  allowConsole(/Multiple readback operations/);
  await server.serve({ pack: await buildPack(mapPack()) });
  await reload(page, '/map');
  const middle = await middleOf(page);
  const input = await context.newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: { x: number; y: number }[]) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
  let mark = { x: 0, y: 0, side: 0 };
  const settle = (changed: (now: typeof mark) => boolean) =>
    expect(async () => {
      const now = await findRedMark(page);
      expect([changed(now), await findRedMark(page)]).toEqual([true, now]);
      expect(await markerOffset(page, now)).toBeLessThan(1.5);
      mark = now;
    }).toPass();

  // A quarter across and three eighths down the image, which fills the width.
  await settle(({ x, y }) => Math.hypot(x - middle.x + middle.width / 4, y - middle.y + middle.width / 8) < 1.5);

  await touch('touchStart', middle);
  for (let step = 1; step <= 10; step++) await touch('touchMove', { x: middle.x + step * 6, y: middle.y });
  await touch('touchEnd');
  await settle(({ x }) => x > mark.x + 40);

  const fingers = (apart: number) => [-apart, apart].map((by) => ({ x: mark.x, y: mark.y + by }));
  await touch('touchStart', ...fingers(30));
  for (let apart = 35; apart <= 120; apart += 5) await touch('touchMove', ...fingers(apart));
  await touch('touchEnd');
  await settle(({ side }) => side > mark.side * 1.8);

  await page.mouse.dblclick(mark.x + 3, mark.y);
  await settle(({ side }) => side > mark.side * 1.6);
  while (mark.side < 100) {
    await page.mouse.move(mark.x, mark.y);
    await page.mouse.wheel(0, -240);
    await settle(({ side }) => side > mark.side + 5);
  }
  await page.getByTestId('map').press('-');
  await settle(({ side }) => side < mark.side * 0.6);

  await page.touchscreen.tap(mark.x, mark.y);
  await expect(page.getByRole('dialog', { name: 'Oak Chest' })).toContainText('X -500, Y 250');
  await expect(page.getByRole('group', { name: 'One of 2' })).toHaveText(/Coin×575%.*Gem×125%/);
});

test('player case: ticks follow their chests through updates that move, rename, remove and restore them', async ({
  page,
  server,
  buildPack,
}) => {
  const update = async (variant?: 'moved' | 'trimmed') => {
    await server.serve({ pack: await buildPack(mapPack({ update: variant })) });
    await reload(page, '/settings');
    await button(page, 'Check for update').tap();
    await button(page, 'Install update').tap();
    await expect(page.getByText(/is installed\.$/)).toBeVisible();
    await reload(page, '/map');
  };
  await server.serve({ pack: await buildPack(mapPack()) });
  await reload(page, '/map');
  await button(page, 'Hide all').tap();
  await page.getByRole('checkbox', { name: /^Chests/ }).tap();
  await button(page, 'Show as list').tap();
  await tick(page, 'Oak Chest').tap();
  await update('moved');
  await expect(tick(page, 'Old Strongbox')).toBeChecked();
  await tick(page, 'Ash Chest').tap();
  await tick(page, 'Elm Chest').tap();
  await expect(button(page, 'Progress: 3/3 done')).toBeVisible();
  await update('trimmed');
  await expect(button(page, 'Progress: 2/2 done')).toBeVisible();
  await update();
  await expect(button(page, 'Progress: 3/3 done')).toBeVisible();
});

test('player case: a reset spares what is filtered out, and only a timed node comes back', async ({
  page,
  server,
  buildPack,
}) => {
  await server.serve({ pack: await buildPack(mapPack()) });
  await reload(page, '/map');
  await button(page, 'Show as list').tap();
  await tick(page, 'Oak Chest').tap();
  await tick(page, 'Ore Vein').tap();
  await button(page, 'Find on this map').tap();
  await page.getByRole('searchbox').fill('ore');
  await button(page, /Dropped by 1 marker/).tap();
  await button(page, 'Progress: 1/1 done').tap();
  await button(page, 'Reset these').tap();
  await button(page, 'Clear filter: Ore').tap();
  await expect(tick(page, 'Ore Vein')).not.toBeChecked();
  await expect(tick(page, 'Oak Chest')).toBeChecked();
  await button(page, 'Undo').tap();
  await reload(page);
  await expect(tick(page, 'Ore Vein')).toBeChecked();

  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await reload(page);
  await expect(tick(page, 'Oak Chest')).toBeChecked();
  await expect(tick(page, 'Ore Vein')).not.toBeChecked();
});

test("a creature's region opens the map on it, and the view survives a restart", async ({
  page,
  server,
  buildPack,
}) => {
  await server.serve({ pack: await buildPack(mapPack()) });
  await reload(page, '/creature/cindle');
  await page.getByRole('link', { name: /^North/ }).tap();
  await expect(button(page, 'Clear filter: Cindle')).toBeVisible();
  await expect(position(page)).toHaveText(/^X -200, Y 8\d\d$/);
  await page.getByTestId('map').press('ArrowRight');
  await expect(position(page)).not.toHaveText(/^X -200,/);
  const view = await position(page).textContent();
  await reload(page, '/map');
  await expect(position(page)).toHaveText(view!);
  await expect(button(page, 'Clear filter: Cindle')).toBeVisible();
});

test('player case: 3,000 ticks are all kept over a restart', async ({ page, server, buildPack }) => {
  await server.serve({ pack: await buildPack(mapPack({ crowd: 3000 })) });
  await reload(page, '/settings');
  const records = Array.from({ length: 3000 }, (_, n) => ({
    packId: 'isle',
    kind: 'markerDone',
    id: `c${n}`,
    updatedAt: 1,
    value: { doneAt: 1, day: 0 },
  }));
  const backup = { format: 'creature-reference-backup', version: 1, exportedAt: new Date(), records };
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import a backup').tap();
  await (
    await chooser
  ).setFiles({ name: 'ticks.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(backup)) });
  await button(page, 'Import 3,000 records').tap();
  await expect(page.getByText('Imported 3,000 records')).toBeVisible();
  await reload(page, '/map');
  await button(page, 'Progress: 3,000/3,005 done').tap();
  await button(page, 'Reset these').tap();
  await button(page, 'Undo').tap();
  await reload(page);
  await expect(button(page, 'Progress: 3,000/3,005 done')).toBeVisible();
});

test('offline, a talent plan leads to a needs list, a route and ticked markers', async ({ app, server, context }) => {
  await server.stop();
  await context.setOffline(true);
  await reload(app, '/talents');
  await app.getByRole('group', { name: /tree$/ }).getByRole('checkbox').first().tap();
  await app.getByRole('link', { name: 'Add to needs' }).tap();
  await app.getByRole('link', { name: 'Plan a route' }).tap();
  await expect(app.getByText(/^Distances are straight lines/)).toBeVisible();
  await button(app, /^Start from/).tap();
  await app
    .getByRole('dialog')
    .getByRole('button', { name: /X .*, Y / })
    .nth(3)
    .tap();
  await button(app, 'Start route').tap();
  await expect(app.getByTestId('route line').locator('path').last()).toHaveAttribute('d', /L/);

  const stop = app.getByText(/^Stop \d+ of \d+$/);
  const count = Number((await stop.textContent())!.split(' ').at(-1));
  const left = app.getByText(/^\d+ left to gather$/).first();
  const needed = Number.parseInt((await left.textContent())!);
  await button(app, /^Got one/)
    .first()
    .tap();
  await expect(left).toHaveText(`${needed - 1} left to gather`);
  for (let done = 0; done < count; done++) {
    await expect(stop).toHaveText(`Stop ${done + 1} of ${count}`);
    await button(app, 'Done, next').tap();
  }
  await reload(app, '/map');
  await expect(app.getByRole('heading', { name: 'Route finished' })).toBeVisible();
  await expect(button(app, new RegExp(`^Progress: ${count}/`))).toBeVisible();
  await button(app, 'Undo last stop').tap();
  await expect(button(app, new RegExp(`^Progress: ${count - 1}/`))).toBeVisible();
});

test("a chest run is set up within the route's sheet, and Escape does not end it", async ({ app }) => {
  await reload(app, '/map');
  await button(app, 'Plan a route').tap();
  await expect(app.getByText(/and a route may have 1,000/)).toBeVisible();
  await button(app, 'Markers: All types').tap();
  await button(app, /^Chests/).tap();
  await button(app, 'Region: All regions').tap();
  await button(app, /^Clover Downs/).tap();
  await button(app, 'Start route').tap();
  await button(app, 'Done, next').tap();
  await expect(button(app, 'Progress: 1/140 done')).toBeVisible();
  await app.keyboard.press('Escape');
  await reload(app);
  await expect(app.getByText('Stop 2 of 140')).toBeVisible();
});

test('a long press opens a new pin, which stays until a tap beside it', async ({
  page,
  server,
  buildPack,
  context,
}) => {
  await server.serve({ pack: await buildPack(mapPack()) });
  await reload(page, '/map');
  await expect(page.getByTestId('map tile').first()).toBeVisible();
  const input = await context.newCDPSession(page);
  const form = page.getByRole('heading', { name: 'New pin' });
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 40, y: 300 }] });
  await expect(form).toBeVisible();
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('textbox', { name: 'X', exact: true }).tap();
  await expect(form).toBeVisible();
  await page.touchscreen.tap(40, 300);
  await expect(form).toBeHidden();
});
