import type { Page } from '@playwright/test';
import { newPack, oldPack, otherPack } from '@test/install/bundles';
import { FAULTS, ignoreRange, stallHalfway } from '@test/install/faults';
import type { Host } from '@test/install/host';
import { manifestOf, zipOf } from '@test/packs';
import { storedFiles, test } from './support/install';
import { expect, reload } from './support/test';

const WHOLE_INSTALL = ['receipt.json', 'unzipped/content.db', 'unzipped/images.bin', 'unzipped/images.json'];
const CREATURES = { '1.0': 'Oldtimer', '2.0': 'Newcomer', '7.0': 'Stranger' };

type Version = keyof typeof CREATURES;

const press = (page: Page, name: string): Promise<void> => page.getByRole('button', { name, exact: true }).click();

async function redownload(page: Page): Promise<void> {
  await press(page, 'Re-download');
  await press(page, 'Download');
}

async function chooseFile(page: Page, path: string): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Install a pack from a file');
  await (await choosing).setFiles(path);
}

async function packFiles(page: Page): Promise<string[]> {
  const paths = Object.keys(await storedFiles(page)).filter((path) => path.startsWith('packs/'));
  return paths.map((path) => path.replace(/^packs\/[^/]+\//, '')).sort();
}

/** Launches afresh and leaves the page on Settings. */
async function expectToOpenWith(page: Page, version: Version): Promise<void> {
  await reload(page, '/');
  await expect(page.getByText(CREATURES[version])).toBeVisible();
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByText(version, { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(await packFiles(page)).toEqual(WHOLE_INSTALL);
}

async function downloadHalf(page: Page, host: Host): Promise<ReturnType<typeof stallHalfway>> {
  const stall = stallHalfway(host);
  await redownload(page);
  await expect
    .poll(async () => Object.values(await storedFiles(page, { waitForInstall: false })))
    .toContain(stall.half);
  return stall;
}

const installed = (page: Page, version: Version) => expect(page.getByText(`Version ${version} is installed.`));

test.beforeEach(async ({ app, host }) => {
  await app.getByRole('link', { name: 'Settings' }).click();
  await app.getByRole('radio', { name: 'Dark' }).click();
  host.publish(newPack());
  host.offsets.length = 0;
});

test('Settings shows the data, finds an update and installs it, and says so when offline', async ({ app, context }) => {
  await expect(app.getByText('A notice for Glade.')).toBeVisible();
  await expect(app.getByText('Drawn by nobody')).toBeVisible();
  await expect(app.getByText('Storage used').locator('..')).toContainText(/\d+ kB/);

  await context.setOffline(true);
  await press(app, 'Check for update');
  await expect(app.getByText("You're offline.", { exact: true })).toBeVisible();
  await context.setOffline(false);

  await press(app, 'Retry');
  await expect(app.getByText(/Version 2.0 is available \(\d+\skB\)/)).toBeVisible();
  await press(app, 'Install update');
  await installed(app, '2.0').toBeVisible();
  await press(app, 'Check for update');
  await expect(app.getByText('The game data is up to date.')).toBeVisible();
  await expectToOpenWith(app, '2.0');
});

test('each fault names its cause and leaves the old bundle, and Retry tapped twice downloads once', async ({
  app,
  host,
}) => {
  const before = await storedFiles(app);
  for (const { name, arrange, message } of FAULTS) {
    await test.step(name, async () => {
      arrange(host);
      await redownload(app);
      await expect(app.getByRole('alert')).toContainText(message);
      expect(Object.keys(await storedFiles(app)).sort()).toEqual(Object.keys(before).sort());
      await expect(app.getByRole('alert')).toContainText(message);
      host.interfere = {};
      host.publish(newPack());
    });
  }

  host.offsets.length = 0;
  await app.getByRole('button', { name: 'Retry' }).evaluate((retry: HTMLElement) => [retry.click(), retry.click()]);
  await installed(app, '2.0').toBeVisible();
  expect(host.offsets).toEqual([0]);
  await expectToOpenWith(app, '2.0');
});

test('a download resumes after a cut connection', async ({ app, host }) => {
  const { cut, half } = await downloadHalf(app, host);
  cut();
  await expect(app.getByRole('alert')).toContainText('connection was lost');
  host.interfere = {};
  await press(app, 'Retry');
  await installed(app, '2.0').toBeVisible();
  expect(host.offsets).toEqual([0, half]);
  await expectToOpenWith(app, '2.0');
});

test('Cancel ends a download or the wait for another tab, and the bytes are kept', async ({ app, context, host }) => {
  const cancelled = 'Cancelled. Your current game data is unchanged.';
  const { half } = await downloadHalf(app, host);
  const other = await context.newPage();
  await other.goto('/settings');
  await press(other, 'Check for update');
  await press(other, 'Cancel');
  await expect(other.getByText(cancelled)).toBeVisible();

  await press(app, 'Cancel');
  await expect(app.getByText(cancelled)).toBeVisible();
  host.interfere = {};
  await redownload(app);
  await installed(app, '2.0').toBeVisible();
  expect(host.offsets).toEqual([0, half]);
});

test('a download resumes after the tab was killed, and starts again if the server ignores Range', async ({
  app,
  host,
}) => {
  const { half } = await downloadHalf(app, host);
  await reload(app);
  await expect(app.getByText('1.0', { exact: true })).toBeVisible();
  host.interfere.bundle = ignoreRange;
  await redownload(app);
  await installed(app, '2.0').toBeVisible();
  expect(host.offsets).toEqual([0, half]);
  await expectToOpenWith(app, '2.0');
});

test('20 s of silence ends a download', async ({ app, host }) => {
  await app.clock.install();
  await downloadHalf(app, host);
  await expect(app.getByText(/^(49|50)%$/)).toBeVisible();
  await app.clock.fastForward(20_000);
  await expect(app.getByRole('alert')).toContainText('sent nothing for 20 seconds');
});

test('too little space shows the size needed, and a disk that fills up leaves no debris', async ({ app, host }) => {
  const { sizeBytes, unpackedBytes } = manifestOf(newPack());
  const needed = `${Math.round((sizeBytes + unpackedBytes) / 1000)} kB`;
  const devtools = await app.context().newCDPSession(app);
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin: host.url });

  // Chromium keeps the true quota from pages, so the figure that the app sees is set apart from the true one.
  await app.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 100_000, usage: 0 })));
  await redownload(app);
  await expect(app.getByRole('alert')).toContainText(`needs ${needed} and 100 kB is free`);
  expect(host.offsets).toEqual([]);

  await app.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 1e9, usage: 0 })));
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: host.url, quotaSize: usage + 100_000 });
  await press(app, 'Retry');
  await expect(app.getByRole('alert')).toContainText(`ran out of storage. Make room for ${needed}`);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: host.url });
  await expectToOpenWith(app, '1.0');
});

test('a kill at each step from download to clean-up leaves one whole bundle', async ({ app, host }) => {
  let current: Version = '1.0';
  // The worker's call at which the tab dies, and whether the switch has happened by then.
  const kills = [
    ['sha256', false],
    ['unzip', false],
    ['queryContent', false],
    ['append receipt.json', false],
    ['closeAppender receipt.json', true],
    ['closeContent', true],
  ] as const;
  for (const [step, isSwitched] of kills) {
    const next: Version = current === '1.0' ? '2.0' : '1.0';
    host.publish(next === '1.0' ? oldPack() : newPack());
    await app.evaluate((fatal) => {
      const worker: Worker = Reflect.get(globalThis, 'storageWorker');
      const post = worker.postMessage.bind(worker);
      const [method, file = ''] = fatal.split(' ');
      let isInstalling = false;
      worker.postMessage = (call) => {
        isInstalling ||= call.path[0] === 'sha256';
        if (!isInstalling || call.path[0] !== method || !String(call.argumentList[0].value).endsWith(file))
          return post(call);
        worker.terminate();
        Reflect.set(globalThis, 'wasKilled', true);
      };
    }, step);
    await redownload(app);
    await app.waitForFunction(() => 'wasKilled' in globalThis);

    await reload(app);
    await expect(app.getByText(isSwitched ? next : current, { exact: true }), step).toBeVisible();
    if (!isSwitched) {
      expect(await packFiles(app), step).toEqual(['bundle.zip', ...WHOLE_INSTALL]);
      host.offsets.length = 0;
      await redownload(app);
      await installed(app, next).toBeVisible();
      expect(host.offsets, 'the whole zip was on disk already').toEqual([]);
    }
    await expectToOpenWith(app, (current = next));
  }
});

test('a pack from a file gets the same checks, and another pack is installed only when agreed', async ({ app }) => {
  for (const { badZip, message } of FAULTS) {
    if (!badZip) continue;
    await chooseFile(app, badZip());
    await expect(app.getByRole('alert')).toContainText(message);
    expect(await packFiles(app)).toEqual(WHOLE_INSTALL);
  }

  await chooseFile(app, zipOf(otherPack()));
  await expect(app.getByRole('heading', { name: 'Switch to Dunes?' })).toBeVisible();
  await app.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expectToOpenWith(app, '1.0');

  await chooseFile(app, zipOf(otherPack()));
  await press(app, 'Switch pack');
  await expect(app.getByText('A notice for Dunes.')).toBeVisible();
  await expectToOpenWith(app, '7.0');
});
