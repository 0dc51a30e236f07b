import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import type { Site } from '@tools/server/site';
import { startServer } from '@tools/server/start-server';
import { runTool, SAMPLE_PACK, WEB_APP } from './commands';

export { expect };
export { SAMPLE_PACK, WEB_APP };

/** The product's own server, on a free port of its own for each test. */
export interface TestServer {
  url: string;
  stop: () => Promise<void>;
  /** Starts again at the same address, with another built pack or web app if one is given. */
  serve: (change?: Partial<Site>) => Promise<void>;
}

/** A pack source: its folder, or its files' contents by name. */
export type PackSource = string | Record<string, string | Uint8Array>;

interface Fixtures {
  server: TestServer;
  /** A page on the Dex, with the served pack installed and the app cached. `page` is the same tab, left blank. */
  app: Page;
  /** Compiles a pack source and returns the built folder, for `server.serve({ pack })`. */
  buildPack: (source: PackSource) => Promise<string>;
  /** Any console error or warning, in any tab, fails the test unless it was allowed with this. */
  allowConsole: (expected: RegExp) => void;
}

const SLOW = { timeout: 120_000 };

/** Waits until the pack is installed, the app shows its tabs, and it would open without the server. */
export async function waitForApp(page: Page): Promise<void> {
  await expect(page.getByRole('navigation', { name: 'Tabs' })).toBeVisible(SLOW);
  await expect(page.locator('main[aria-busy=true]')).toHaveCount(0, SLOW);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), SLOW).toBe('activated');
}

/** Reloads, or loads another route afresh, once the player's last change is on disk. */
export async function reload(page: Page, route?: string): Promise<void> {
  await expect(page.locator('[data-saving]')).toHaveCount(0);
  await (route === undefined ? page.reload() : page.goto(route));
  await waitForApp(page);
}

export const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    let site: Site = { webApp: WEB_APP, pack: SAMPLE_PACK };
    let running = await startServer(site);
    await provide({
      url: running.url,
      stop: () => running.stop(),
      serve: async (change) => {
        await running.stop();
        site = { ...site, ...change };
        running = await startServer(site, { port: running.port });
      },
    });
    await running.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  app: async ({ page }, provide) => {
    await page.goto('/');
    await waitForApp(page);
    await provide(page);
  },

  // oxlint-disable-next-line no-empty-pattern
  buildPack: ({}, provide, testInfo) =>
    provide(async (source) => {
      const folder = await mkdtemp(testInfo.outputPath('pack-'));
      const sourceFolder = typeof source === 'string' ? source : join(folder, 'source');
      for (const [name, content] of Object.entries(typeof source === 'string' ? {} : source)) {
        await mkdir(dirname(join(sourceFolder, name)), { recursive: true });
        await writeFile(join(sourceFolder, name), content);
      }
      runTool('tools/cli/main.ts', 'build', sourceFolder, '--out', join(folder, 'built'));
      return join(folder, 'built');
    }),

  allowConsole: [
    async ({ context }, provide) => {
      const allowed: RegExp[] = [];
      const complaints: string[] = [];
      context.on('weberror', (webError) => complaints.push(`uncaught: ${webError.error().stack ?? webError.error()}`));
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        complaints.push(`${message.type()}: ${message.text()} (${message.location().url})`);
      });
      await provide((expected) => allowed.push(expected));
      const unexpected = complaints.filter((text) => !allowed.some((pattern) => pattern.test(text)));
      expect(unexpected, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});
