import { globSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { PERSONAL_DATABASE_FILE } from '@/platform/pack-layout';
import { runTool } from './support/commands';
import { expect, reload, test, waitForApp } from './support/test';

const runsNextVersion = (page: Page) => expect(page.locator('script[src*="/entry-"][src$="-next.js"]'));

function writeNextVersion(): string {
  const folder = test.info().outputPath('next');
  runTool('e2e/support/write-next-version.ts', folder);
  return folder;
}

/** Does what the browser does after each launch, and gives the state that the new version reaches. */
function lookForNewVersion(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    while (worker?.state === 'installing') await new Promise((changed) => (worker.onstatechange = changed));
    return worker?.state ?? 'redundant';
  });
}

test('the browser finds the app installable, and the page runs no inline script', async ({ app, allowConsole }) => {
  const devtools = await app.context().newCDPSession(app);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ display: 'standalone', start_url: '/' });
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // A test's browser window is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  allowConsole(/Content Security Policy/);
  const blocked = await app.evaluate(
    () =>
      new Promise((resolve) => {
        document.addEventListener('securitypolicyviolation', (event) => resolve(event.blockedURI));
        document.head.append(Object.assign(document.createElement('script'), { textContent: '1' }));
      }),
  );
  expect(blocked).toBe('inline');
});

test('a new version leaves open tabs working, and takes over when one tab launches alone', async ({ app, server }) => {
  await server.serve({ webApp: writeNextVersion() });
  expect(await lookForNewVersion(app)).toBe('installed');

  const secondTab = await app.context().newPage();
  await secondTab.goto('/');
  await waitForApp(secondTab);
  await runsNextVersion(secondTab).toHaveCount(0);

  // The server no longer has the first tab's script.
  await app.getByRole('navigation').getByRole('link', { name: 'Tools' }).click();
  await expect(app.getByRole('heading', { name: 'Tools' })).toBeVisible();
  await runsNextVersion(app).toHaveCount(0);

  await secondTab.close();
  await server.stop();
  // The browser may count the closed tab for a moment longer.
  await expect(async () => {
    await app.reload({ waitUntil: 'commit' });
    await runsNextVersion(app).toHaveCount(1, { timeout: 5_000 });
  }).toPass();
  await expect(app.getByRole('heading', { name: 'Tools' })).toBeVisible();

  const cachedScripts = await app.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().flatMap(({ url }) => url.match(/\/_expo\/.*\.js\b/) ?? []);
  });
  expect(new Set(cachedScripts.map((path) => path.endsWith('-next.js')))).toEqual(new Set([true]));
});

test('a version with a damaged file is not taken', async ({ app, server, allowConsole }) => {
  allowConsole(/integrity|Failed to fetch/);
  const webApp = writeNextVersion();
  writeFileSync(join(webApp, globSync('**/entry-*.js', { cwd: webApp })[0]!), 'half an uplo');
  await server.serve({ webApp });
  expect(await lookForNewVersion(app)).toBe('redundant');

  await reload(app);
  await runsNextVersion(app).toHaveCount(0);
});

test('a launch shows the Dex in the chosen theme while the databases open, and other screens after', async ({
  app,
}) => {
  await app.getByRole('link', { name: /Sprigfawn/ }).click();
  await app.getByRole('checkbox', { name: 'Caught' }).click();
  await reload(app, '/settings');
  await app.getByRole('radio', { name: 'Dark' }).click();
  await expect(app.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect(app.locator('[data-saving]')).toHaveCount(0);

  // Another tab holds the personal database until it is closed.
  const other = await app.context().newPage();
  await other.goto('/icons/icon.svg');
  await other.evaluate(
    (name) => new Promise((held) => void navigator.locks.request(name, () => new Promise(() => held(0)))),
    PERSONAL_DATABASE_FILE,
  );
  await app.goto('/');
  await expect(app.getByText('97 creatures')).toBeVisible();
  await expect(app.locator('html')).toHaveCSS('color-scheme', 'dark');
  await app.getByRole('link', { name: /Sprigfawn/ }).click();
  await expect(app).toHaveURL(/sprigfawn/);
  await expect(app.locator('main')).toHaveAttribute('aria-busy', 'true');

  await other.close();
  await expect(app.getByRole('checkbox', { name: 'Caught' })).toBeChecked();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('link', { name: /Sprigfawn.*caught/ })).toBeVisible();
});
