import type { Page } from '@playwright/test';
import { plannerPack } from '@test/planner-pack';
import { expect, reload, test, waitForApp } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('player case: with a reset at 04:00, a pat at 23:59 still counts at 00:01 and is cleared at 04:00', async ({
  page,
  server,
  buildPack,
}) => {
  await server.serve({ pack: await buildPack(plannerPack()) });
  await page.clock.install({ time: '2026-05-01T23:50:00Z' });
  await page.goto('/settings');
  await waitForApp(page);
  await page.getByLabel('Reset time').fill('4:00');
  await page.getByLabel('Reset time').press('Enter');
  await reload(page, '/eggs/ember');
  await page.clock.setSystemTime('2026-05-01T23:59:00Z');
  await button(page, 'Start hatch tracker').click();
  await button(page, 'Pat Ember Egg').click();
  await button(page, 'Pat Ember Egg').click();
  await expect(page.getByText('Daily limit reached')).toBeVisible();

  await page.clock.fastForward('02:00');
  await expect(page.getByText(/^Next reset in 3 h/)).toBeVisible();
  await expect(page.getByText('2 of 2 pats today')).toBeVisible();
  await page.clock.fastForward('04:00:00');
  await expect(page.getByText('0 of 2 pats today')).toBeVisible();
});

test.describe(() => {
  // Leaves the zone to the test, which changes it on the way.
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  test.use({ timezoneId: async ({}, provide) => provide(undefined) });

  test('player case: flying from Tokyo to Los Angeles, so that the date goes 1, 2, 1, 2, resets once', async ({
    page,
    server,
    buildPack,
  }) => {
    await server.serve({ pack: await buildPack(plannerPack()) });
    const device = await page.context().newCDPSession(page);
    const arrive = async (timezoneId: string, time: string) => {
      await device.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.clock.setSystemTime(time);
      await page.clock.fastForward('01:00');
    };
    await page.clock.install();
    await page.goto('/eggs/ember');
    await waitForApp(page);

    await arrive('Asia/Tokyo', '2026-05-01T20:00+09:00');
    await button(page, 'Start hatch tracker').click();
    await button(page, 'Pat Ember Egg').click();
    await arrive('Asia/Tokyo', '2026-05-02T00:30+09:00');
    await expect(page.getByText('0 of 2 pats today')).toBeVisible();

    await arrive('America/Los_Angeles', '2026-05-01T18:30-07:00');
    await expect(page.getByText(/^Next reset in 5 h/)).toBeVisible();
    await expect(page.getByText('0 of 2 pats today')).toBeVisible();
    await button(page, 'Pat Ember Egg').click();
    await arrive('America/Los_Angeles', '2026-05-02T08:30-07:00');
    await expect(page.getByText(/^Next reset in 15 h/)).toBeVisible();
    await expect(page.getByText('1 of 2 pats today')).toBeVisible();
  });
});

test('lists the sample eggs, and shows what is due today', async ({ app }) => {
  await reload(app, '/eggs');
  await expect(app.getByRole('heading', { name: '104 eggs' })).toBeVisible();
  await app.getByRole('link', { name: /a day/ }).first().click();
  await expect(app.getByRole('heading', { name: 'Can hatch' })).toBeVisible();
  await button(app, 'Start hatch tracker').click();
  await button(app, 'Back').click();

  await expect(app.getByTestId('due today')).toContainText('due today, for 1 egg');
  await button(app, 'Give all pats').click();
  await expect(app.getByText('Daily limit reached')).toBeVisible();
  await button(app, 'Undo').click();
  await expect(app.getByText(/^0 of \d+ pats? today/)).toBeVisible();

  await app.getByRole('searchbox').fill('zzzz');
  await expect(app.getByText('No results')).toBeVisible();
});
