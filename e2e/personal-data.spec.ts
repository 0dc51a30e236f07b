import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, reload, test } from './support/test';

const BACKUP = readFileSync('test/fixtures/personal/v1.json');

/** Where each kind of record in the backup shows. */
const SIGNS = [
  ['/teams', 'Team', /Alpha hunters/],
  ['/talents', 'Talent', /Early game/],
  ['/tiers', 'Tier', /最高/],
  ['/eggs', 'Eggs', /Due today/i],
  ['/search', 'Search', /hunter’s/],
] as const;

async function chooseBackup(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a backup' }).click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function importBackup(page: Page, buffer: Buffer) {
  await chooseBackup(page, buffer);
  await page.getByRole('button', { name: /^Import \d+ records$/ }).click();
  await expect(page.getByTestId('toast')).toContainText('Imported');
}

async function exportBackup(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a backup' }).click();
  return readFileSync(await (await download).path());
}

async function clearPersonalData(page: Page) {
  await page.getByRole('button', { name: 'Clear personal data' }).click();
  await page.getByRole('button', { name: 'Clear everything' }).click();
  await expect(page.getByTestId('toast')).toContainText('Personal data cleared');
}

const recordsOf = (file: Buffer) => JSON.parse(file.toString()).records;

test('acceptance check 12: clearing personal data removes all of it, and the game data stays', async ({ app }) => {
  await reload(app, '/settings');
  await importBackup(app, BACKUP);
  for (const [route, , sign] of SIGNS) {
    await reload(app, route);
    await expect(app.getByText(sign).first()).toBeVisible();
  }

  await reload(app, '/settings');
  await clearPersonalData(app);
  await expect(app.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(recordsOf(await exportBackup(app))).toEqual([]);
  for (const [route, title, sign] of SIGNS) {
    await reload(app, route);
    await expect(app.getByRole('heading', { name: title, level: 1 })).toBeVisible();
    await expect(app.getByText(sign)).toHaveCount(0);
  }
  await reload(app, '/');
  await expect(app.getByText('97 creatures')).toBeVisible();
});

test('player case: export, clear and import restore everything; a second or a cut import changes nothing', async ({
  app,
}) => {
  const titleColor = () =>
    app.getByRole('heading', { name: 'Settings' }).evaluate((title) => getComputedStyle(title).color);
  // On any later game day, the app would clear the backup's pats.
  await app.clock.setSystemTime(JSON.parse(BACKUP.toString()).exportedAt);
  await reload(app, '/settings');
  const lightInk = await titleColor();
  await importBackup(app, BACKUP);
  await expect.poll(titleColor).not.toBe(lightInk);
  const exported = await exportBackup(app);
  await clearPersonalData(app);
  await expect.poll(titleColor).toBe(lightInk);

  await chooseBackup(app, exported.subarray(0, -40));
  await expect(app.getByRole('alert')).toHaveText('Nothing was imported. This backup is cut short or damaged.');
  expect(recordsOf(await exportBackup(app))).toEqual([]);

  await importBackup(app, exported);
  await chooseBackup(app, exported);
  await expect(app.getByTestId('import-line').filter({ hasText: 'Teams' })).toContainText('1 already here');
  await expect(app.getByText('Everything in this backup is already here.')).toBeVisible();
  await app.getByRole('button', { name: 'Close' }).click();
  expect(recordsOf(await exportBackup(app))).toEqual(recordsOf(BACKUP));
});
