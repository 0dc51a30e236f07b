import type { Page } from '@playwright/test';
import { newPack } from '@test/install/bundles';
import { exposePersonalSql, test } from './support/install';
import { expect, reload, waitForApp } from './support/test';

declare function sql(text: string): Promise<Record<string, number | string>[]>;

async function openTab(beside: Page, route: string): Promise<Page> {
  const tab = await beside.context().newPage();
  await tab.goto(route);
  await waitForApp(tab);
  return tab;
}

test("two tabs share one download, keep each other's changes and follow an update", async ({ page, host }) => {
  const [creature, settings] = await Promise.all([openTab(page, '/creature/one'), openTab(page, '/settings')]);
  expect(host.offsets).toEqual([0]);

  await Promise.all([
    creature.getByRole('checkbox', { name: 'Caught' }).click(),
    settings.getByRole('radio', { name: 'Dark' }).click(),
  ]);
  host.publish(newPack());
  await settings.getByRole('button', { name: 'Check for update' }).click();
  await settings.getByRole('button', { name: 'Install update' }).click();
  await expect(creature.getByRole('heading', { name: 'Newcomer' }).first()).toBeVisible();

  await reload(creature, '/settings');
  await expect(creature.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await reload(settings, '/creature/one');
  await expect(settings.getByRole('checkbox', { name: 'Caught' })).toBeChecked();
});

test('transactions are atomic across tabs, and one cut short by a closed tab is undone', async ({ app }) => {
  const tabs = [app, await openTab(app, '/')];
  await Promise.all(tabs.map(exposePersonalSql));
  await app.evaluate(() => sql('CREATE TABLE tally AS SELECT 0 AS count, NULL AS ballast'));

  const countUp = async (): Promise<void> => {
    for (let round = 0; round < 40; round++) {
      await sql('begin');
      const [row] = await sql('SELECT count FROM tally');
      await sql(`UPDATE tally SET count = ${Number(row!.count) + 1}`);
      await sql('commit');
    }
  };
  await Promise.all(tabs.map((tab) => tab.evaluate(countUp)));

  await tabs[1]!.evaluate(async () => {
    // With so small a cache, the unfinished change reaches the file.
    await sql('PRAGMA cache_size = 1');
    await sql('begin');
    await sql('UPDATE tally SET count = -1');
    await sql('INSERT INTO tally SELECT -2, randomblob(500000)');
  });
  await tabs[1]!.close();
  await reload(app);
  await exposePersonalSql(app);
  expect(await app.evaluate(() => sql('SELECT count FROM tally'))).toEqual([{ count: 80 }]);
  expect(await app.evaluate(() => sql('PRAGMA integrity_check'))).toEqual([{ integrity_check: 'ok' }]);
});
