import type { Page } from '@playwright/test';
import { mapPack } from '@test/map-pack';
import { expectAccessibleSheet, operate, tabTo } from './support/keyboard';
import { button, middleOf, position, tick } from './support/map';
import { expect, reload, test } from './support/test';

test.beforeEach(async ({ page, server, buildPack }) => {
  await server.serve({ pack: await buildPack(mapPack()) });
  await reload(page, '/map');
  await expect(page.getByTestId('map tile').first()).toBeVisible();
});

/** Six steps of 10 ms by the events' own clock, so that the speed is the same on a busy machine. */
async function swipe(page: Page, from: { x: number; y: number }, by: { x: number; y: number }, restMilliseconds = 0) {
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (let step = 0; step <= 6; step++) {
    await input.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: from.x + (by.x * step) / 6, y: from.y + (by.y * step) / 6 }],
      timestamp: start + step / 100,
    });
  }
  const timestamp = start + 0.06 + restMilliseconds / 1000;
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
}

test('a flick carries on, but not after the finger has rested or with reduced motion', async ({ page }) => {
  const middle = await middleOf(page);
  // The map fills the width with 2,000 units, so 39 points are 200 of them.
  await swipe(page, middle, { x: 39, y: 0 }, 300);
  await expect(position(page)).toHaveText('X -200, Y 0');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await swipe(page, middle, { x: -39, y: 0 });
  await expect(position(page)).toHaveText('X 0, Y 0');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await swipe(page, middle, { x: -39, y: 0 });
  await expect(position(page)).toHaveText('X 1000, Y 0');
});

test("a swipe down closes a marker's panel, and a tapped spot starts a route", async ({ page }) => {
  const middle = await middleOf(page);
  await page.touchscreen.tap(middle.x - middle.width / 4, middle.y - middle.width / 8);
  const panel = page.getByRole('dialog', { name: 'Oak Chest' });
  await expect(panel.getByRole('link', { name: 'North' })).toBeVisible();
  const { x, y } = (await panel.getByRole('heading', { name: 'Oak Chest' }).boundingBox())!;
  await button(page, 'Mark done').tap();
  await expect(page.getByTestId('toast')).toBeVisible();
  await button(page, 'Zoom out').tap();
  await expect(page.getByTestId('toast')).toBeVisible();
  await swipe(page, { x, y }, { x: 0, y: 120 }, 300);
  await expect(panel).toBeHidden();

  await button(page, 'Plan a route').tap();
  await button(page, /^Start from/).tap();
  await button(page, /^Choose a spot/).tap();
  await expect(page.getByRole('dialog')).toHaveText(/^Where do you start\?/);
  await page.touchscreen.tap(middle.x + 39, middle.y);
  await expect(button(page, /The spot you chose \(X 200, /)).toBeVisible();
});

test('every job of the map can be done by keyboard alone', async ({ page }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { keyboard } = page;
  const map = page.getByRole('application');

  await tabTo(map);
  await keyboard.press('ArrowLeft');
  await expect(position(page)).toHaveText('X -615, Y 0');
  await keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Oak Chest' })).toBeFocused();
  await expectAccessibleSheet(page);
  await operate(button(page, 'Mark done'));
  await expect(button(page, 'Progress: 1/5 done')).toBeVisible();
  await keyboard.press('Escape');
  await expect(map).toBeFocused();

  await operate(button(page, 'Add pin'));
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await keyboard.type('Camp\n');
  await expect(page.getByRole('dialog', { name: 'Your pin' })).toContainText('Camp');
  await operate(button(page, 'Delete pin'));

  await operate(page.getByRole('checkbox', { name: /^Spawns/ }));
  await expect(button(page, 'Progress: 1/4 done')).toBeVisible();
  await operate(button(page, 'Find on this map'));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await keyboard.type('gem');
  await expect(button(page, /Dropped by/)).toHaveText([/^Gem/]);
  await operate(button(page, /Dropped by/));
  await operate(button(page, 'Show as list'));
  await operate(tick(page, 'Ash Chest'));
  await operate(button(page, 'Progress: 2/3 done'));
  await expectAccessibleSheet(page);
  await operate(button(page, 'Reset these'));
  await operate(button(page, /^Map: /));
  await operate(button(page, /^Isle/));

  await operate(button(page, 'Plan a route'));
  await operate(button(page, /^Start from/));
  await operate(button(page, /^Choose a spot/));
  await expect(page.getByRole('dialog')).toHaveText(/^Where do you start\?/);
  await operate(map);
  await operate(button(page, 'Start route'));
  await operate(button(page, 'Done, next'));
  await expect(page.getByText('Stop 2 of 3')).toBeVisible();
  await expectAccessibleSheet(page);
  await operate(button(page, 'End route'));
  await expect(page.getByRole('dialog')).toBeHidden();
});
