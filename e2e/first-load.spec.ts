import AxeBuilder from '@axe-core/playwright';
import { oldPack } from '@test/install/bundles';
import { holdBody } from '@test/install/host';
import { manifestOf, SAMPLE_PACK, zipOf } from '@test/packs';
import { test } from './support/install';
import { expect, waitForApp } from './support/test';

test('acceptance check 1: with no network, the first launch says to connect once and offers Retry', async ({
  page,
  context,
  host,
}) => {
  // A browser has to fetch the app itself once. The game data stays out of reach.
  host.publish(SAMPLE_PACK);
  host.interfere.manifest = ({ response }) => response.destroy();
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);
  await page.goto('/tools');

  const megabytes = Math.round(manifestOf(SAMPLE_PACK).sizeBytes / 1e6);
  const message = page.getByText(`Connect once to download the game data (about ${megabytes} MB)`);
  await expect(message).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(message).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  // It starts by itself when the connection is back, and then opens the route that was asked for.
  host.interfere = {};
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Tools' })).toBeVisible();
});

test('acceptance check 2: the download shows its progress, then Home opens on 97 creatures', async ({ page, host }) => {
  const { version, sizeBytes } = manifestOf(SAMPLE_PACK);
  let finish = (): void => {};
  host.publish(SAMPLE_PACK);
  host.interfere.bundle = async (exchange) => {
    const body = await holdBody(exchange);
    const half = Math.ceil(sizeBytes / 2);
    exchange.response.write(body.subarray(0, half));
    finish = () => void exchange.response.end(body.subarray(half));
  };
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Reflect.set(globalThis, 'askedToPersist', true);
  });
  await page.goto('/');

  await expect(page.getByText(`Downloading version ${version}`)).toBeVisible();
  await expect(page.getByText('50%')).toBeVisible();
  await expect(page.getByText(/^[\d.]+ MB of [\d.]+ MB$/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  finish();
  await expect(page.getByRole('heading', { name: 'Dex' })).toBeVisible();
  await expect(page.getByText('97 creatures')).toBeVisible();
  await page.waitForFunction(() =>
    [...document.images].some((image) => image.src.startsWith('blob:') && image.naturalWidth > 0),
  );
  expect(await page.evaluate('askedToPersist')).toBe(true);
});

test('a first launch that cannot reach the server can install a pack from a file', async ({ page, host }) => {
  host.interfere.manifest = ({ response }) => response.writeHead(503).end();
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('HTTP 503');
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Install a pack from a file' }).click();
  await (await choosing).setFiles(zipOf(oldPack()));
  await waitForApp(page);
  await expect(page.getByText('Oldtimer')).toBeVisible();
});

test('a page that may not store data says why', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(globalThis, 'isSecureContext', { value: false }));
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('only over https or on localhost');
});
