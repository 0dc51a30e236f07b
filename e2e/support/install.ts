import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { oldPack } from '@test/install/bundles';
import { startHost, type Host } from '@test/install/host';
import { test as base, WEB_APP } from './test';

/** Serves the app and a small pack through the fault-injecting proxy. */
export const test = base.extend<{ host: Host }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  host: async ({}, provide) => {
    const host = await startHost(oldPack(), WEB_APP);
    await provide(host);
    await host.stop();
  },
  baseURL: ({ host }, provide) => provide(host.url),
  page: ({ page, allowConsole }, provide) => {
    // The browser logs each failed request by itself.
    allowConsole(/Failed to load resource.*\/pack\//);
    return provide(page);
  },
});

/** The size of each file in the browser's storage by its path, once any install or clean-up is over. */
export function storedFiles(page: Page, { waitForInstall = true } = {}): Promise<Record<string, number>> {
  return page.evaluate(async (wait) => {
    const sizes: Record<string, number> = {};
    async function walk(directory: FileSystemDirectoryHandle, path: string): Promise<void> {
      for await (const [name, entry] of directory) {
        if (entry.kind === 'directory') await walk(entry, `${path}${name}/`);
        else sizes[path + name] = (await entry.getFile()).size;
      }
    }
    const list = async (): Promise<void> => walk(await navigator.storage.getDirectory(), '');
    await (wait ? navigator.locks.request('install', list) : list());
    return sizes;
  }, waitForInstall);
}

/** Gives the page a global `sql(text)`, which runs on the personal database through the app's own worker. */
export async function exposePersonalSql(page: Page): Promise<void> {
  await page.evaluate(readFileSync(require.resolve('comlink'), 'utf8'));
  // The proxy is kept: once Comlink's last one is garbage, it tells the worker to stop listening.
  await page.evaluate(`{
    const storage = Comlink.wrap(storageWorker);
    globalThis.sql = async (text) => (await storage.queryPersonal(text, [])).rows;
  }`);
}
