import type { Page } from '@playwright/test';
import { plannerPack } from '@test/planner-pack';
import { expect, reload, test, waitForApp } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const node = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) });

async function take(page: Page, name: string): Promise<void> {
  await node(page, name).tap();
  await expect(node(page, name)).toBeChecked();
}

test.describe('with a small pack', () => {
  test.beforeEach(async ({ page, server, buildPack }) => {
    await server.serve({ pack: await buildPack(plannerPack()) });
    await page.goto('/talents');
    await waitForApp(page);
  });

  test('acceptance check 10: removing a prerequisite clears what depends on it and updates the totals', async ({
    page,
  }) => {
    const totals = page.getByTestId('plan totals');
    await take(page, 'Roots');
    await node(page, 'Crown').tap();
    await expect(page.getByText('Needs Bark and Sap')).toBeVisible();
    await expect(node(page, 'Crown')).not.toBeChecked();
    await button(page, 'Take the whole path (3 talents)').tap();
    await expect(totals).toHaveText(/^6 pointsTitle: Warden.*20 × Wood12 × Ore1 × Gem$/);

    await node(page, 'Bark').tap();
    await expect(node(page, 'Crown')).not.toBeChecked();
    await expect(totals).toHaveText('2 pointsTitle: Novice20 × Wood4 × Ore');

    await button(page, 'Undo').tap();
    await reload(page);
    await expect(node(page, 'Crown')).toBeChecked();
  });

  test('a named plan opens from its link in a second tab and in a fresh profile', async ({
    page,
    context,
    browser,
    baseURL,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const name = '<b>森</b> 🌲';
    await take(page, 'Roots');
    await take(page, 'Sap');
    await button(page, 'Plans: Plan 1').tap();
    await button(page, 'Rename').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await button(page, 'Save').tap();
    await button(page, 'Share link').tap();
    await expect(page.getByText('Link copied')).toBeVisible();
    const link = await page.evaluate(() => navigator.clipboard.readText());
    expect(link).toContain(`${baseURL?.replace(/\/$/, '')}/talents#`);

    const stranger = await browser.newContext();
    for (const tab of [await stranger.newPage(), await context.newPage()]) {
      await tab.goto(link);
      await waitForApp(tab);
      await expect(tab.getByRole('heading', { name })).toBeVisible();
      await node(tab, 'Roots').click();
      await expect(tab.getByRole('checkbox', { checked: true })).toHaveCount(2);
      await button(tab, 'Save as new').click();
      await expect(button(tab, `Plans: ${name}`)).toBeVisible();
      await reload(tab, link.slice(0, -3));
      await expect(tab.getByText('This talent plan link is damaged')).toBeVisible();
    }
    await stranger.close();

    await page.bringToFront();
    await button(page, /^Plans/).tap();
    await expect(button(page, `Delete ${name}`)).toHaveCount(2);
    await button(page, `Delete ${name}`).first().tap();
    await expect(button(page, `Delete ${name}`)).toHaveCount(1);
  });

  test('player case: need 12, own 5, then edit the plan: 7 are left and the 5 are kept', async ({ page }) => {
    const ore = page.getByTestId('need Ore').filter({ visible: true });
    const owned = ore.getByRole('textbox', { name: 'Own: Ore' });
    await take(page, 'Roots');
    await take(page, 'Bark');
    await page.getByRole('link', { name: 'Add to needs' }).tap();
    await expect(ore).toContainText('Sold by Smithy');
    await owned.fill('5.5');
    await expect(ore.getByRole('alert')).toContainText('whole number');
    await owned.fill('5');
    await expect(ore).toContainText('7 left');

    await page.getByRole('link', { name: /^Plan 1/ }).tap();
    await take(page, 'Sap');
    await page.getByRole('link', { name: 'Show needs' }).tap();
    await expect(page.getByTestId('need Wood').filter({ visible: true })).toContainText('20 left');
    await expect(ore).toContainText('7 left');
    await expect(owned).toHaveValue('5');

    await reload(page, '/needs?add=materials:ore');
    await expect(ore).toContainText('8 left');
    await button(page, 'Remove Ore').tap();
    await reload(page);
    await expect(ore).toContainText('7 left');

    await button(page, 'Add an item').tap();
    await page.getByRole('searchbox').fill('ge');
    await button(page, /^Gem/).tap();
    await expect(page.getByTestId('need Gem')).toContainText('1 left');
  });
});

test('the graph pans without taking a talent, zooms, and follows the keyboard', async ({ app }) => {
  await reload(app, '/talents');
  const nodes = app.getByRole('group', { name: /tree$/ }).getByRole('checkbox');
  const box = async () => (await nodes.first().boundingBox())!;
  await nodes.first().hover();
  const start = await box();
  await app.mouse.down();
  await app.mouse.move(start.x + start.width / 2 + 60, start.y + start.height / 2, { steps: 6 });
  await app.mouse.up();
  await expect.poll(async () => (await box()).x).toBeGreaterThan(start.x + 30);
  await button(app, 'Zoom in').click();
  await expect.poll(async () => (await box()).width).toBeGreaterThan(start.width * 1.2);
  await expect(nodes.first()).not.toBeChecked();

  await nodes.nth(-2).focus();
  await app.keyboard.press('Tab');
  await expect(nodes.last()).toBeInViewport({ ratio: 0.9 });
  await app.keyboard.press('Enter');
  await button(app, /^Take the whole path/).press('Enter');
  await expect(nodes.first()).toBeChecked();
});
