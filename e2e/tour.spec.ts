import { globSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { ARENA_PACK } from '@test/battle-packs';
import { ROOT } from './support/commands';
import { test as proxiedTest } from './support/install';
import { settled } from './support/settled';
import { expect, reload, SAMPLE_PACK, test } from './support/test';

interface Ids {
  creatures: [string, string];
  elements: string;
  skill: string;
}

/** Every screen by its route file: as it first opens, filled in by a link, and with an id that no pack has. */
const stops = ({ creatures: [first, second], elements, skill }: Ids): Record<string, string[]> => ({
  '(tabs)/index': ['/'],
  '(tabs)/map': ['/map', '/map?marker=clover-downs-chest-1', `/map?creature=${first}`],
  '(tabs)/catch': [`/catch?creature=${first}&hp=10`],
  '(tabs)/tools': ['/tools'],
  '(tabs)/search': ['/search', '/search?q=f'],
  'creature/[id]': [`/creature/${first}`, '/creature/no.such.creature?level=5'],
  'entry/[category]/index': ['/entry/skills'],
  'entry/[category]/[id]': [`/entry/skills/${skill}`, '/entry/materials/copper-ore', '/entry/no/such'],
  teams: [`/teams?add=${first}`, `/teams?opponent=${second}`],
  compare: [`/compare?creatures=${first},${second}`],
  elements: [`/elements?defender=${elements}`],
  'eggs/index': ['/eggs'],
  'eggs/[id]': ['/eggs/speckled-flame-egg'],
  talents: ['/talents'],
  needs: ['/needs'],
  tiers: ['/tiers', '/tiers#cut'],
  collection: ['/collection'],
  settings: ['/settings'],
  '+not-found': ['/no/such/page'],
});

const SAMPLE: Ids = { creatures: ['sprigfawn', 'sootling'], elements: 'flame,leaf', skill: 'ember-flick' };
const ARENA: Ids = { creatures: ['marsh', 'torch'], elements: 'grass,void', skill: 'flare' };

const PACKS = [
  { name: 'the sample', ids: SAMPLE, source: null },
  { name: 'a pack without icons, maps, eggs or talents', ids: ARENA, source: ARENA_PACK },
];

const tab = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name });

/** Loads each route afresh and looks at it. Any console error or warning on the way fails the test. */
async function tour(page: Page, ids: Ids, look?: (route: string) => Promise<void>): Promise<void> {
  for (const route of Object.values(stops(ids)).flat()) {
    await reload(page, route);
    await expect(page.locator('h1').filter({ visible: true }), route).toHaveCount(1);
    await settled(page);
    await look?.(route);
  }
}

async function seriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]!.html} ${nodes[0]!.failureSummary}`);
}

/** Words and controls that cross a side of the window, other than in a strip that scrolls sideways or on the map. */
function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const movesSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        getComputedStyle(element).touchAction === 'none' ||
        movesSideways(element.parentElement));
    const hasWords = (element: Element): boolean => [...element.childNodes].some((node) => node instanceof Text);

    return [...document.querySelectorAll<HTMLElement>('#root *')]
      .filter((element) => hasWords(element) || element.matches('a, button, input, [tabindex="0"]'))
      .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !movesSideways(element))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > document.documentElement.clientWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

test('the tour has a stop for every route file', () => {
  const files = globSync('**/*.tsx', { cwd: `${ROOT}/src/app` }).filter((file) => !file.endsWith('_layout.tsx'));
  const names = files.map((file) => file.replaceAll('\\', '/').replace(/\.tsx$/, ''));
  expect(new Set(Object.keys(stops(SAMPLE)))).toEqual(new Set(names));
});

for (const { name, ids, source } of PACKS) {
  test.describe(`with ${name}`, () => {
    test.slow();
    test.beforeEach(async ({ server, buildPack }) => {
      if (source) await server.serve({ pack: await buildPack(source) });
    });

    test('every route opens offline, and axe finds nothing serious in either theme', async ({ app, server }) => {
      await server.stop();
      await app.context().setOffline(true);
      await tour(app, ids, async (route) => {
        for (const colorScheme of ['dark', 'light'] as const) {
          await app.emulateMedia({ colorScheme });
          await settled(app);
          expect.soft(await seriousViolations(app), `${route}, ${colorScheme}`).toEqual([]);
        }
      });
    });

    test('player case: nothing leaves the window at 320 px with 200% text', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.enable');
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await tour(page, ids, async (route) => expect.soft(await overflowing(page), route).toEqual([]));
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    });
  });
}

proxiedTest('after the install, no screen sends a request to the network', async ({ page, context, host }) => {
  host.publish(SAMPLE_PACK);
  await reload(page, '/');
  const duringInstall = host.requests.length;
  const origins = new Set<string>();
  context.on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));

  await tour(page, SAMPLE);
  expect([...origins]).toEqual([host.url]);
  // The browser itself looks for a newer service worker after a page load; a site cannot turn that off.
  expect(host.requests.slice(duringInstall).filter((path) => path !== '/sw.js')).toEqual([]);
});

test('the Dex shows every picture straight after the first load', async ({ app }) => {
  const card = app.getByTestId('creature-card');
  await expect(card.first()).toBeVisible();
  const blankCards = () =>
    card.evaluateAll((cards) => cards.filter((each) => !each.querySelector('img')?.naturalWidth).length);
  await expect.poll(blankCards).toBe(0);
});

test('an error in one screen leaves the tab bar and the other screens working', async ({ app, allowConsole }) => {
  allowConsole(/no such table/);
  // Sends the calculator's read to a table that does not exist.
  await app.evaluate(`storageWorker.postMessage = (message, transfer) => {
    const text = JSON.stringify(message);
    const sent = text.includes('"catching"') ? JSON.parse(text.replace('documents', 'lost')) : message;
    Worker.prototype.postMessage.call(storageWorker, sent, transfer);
  }, undefined`);
  await tab(app, 'Catch').click();
  await expect(app.getByRole('alert')).toContainText('This screen ran into a problem');

  await tab(app, 'Dex').click();
  await app.getByRole('link', { name: /Sprigfawn/ }).click();
  await expect(app.getByRole('slider', { name: 'Level' })).toBeVisible();

  await app.evaluate('delete storageWorker.postMessage');
  await tab(app, 'Catch').click();
  await app.getByRole('button', { name: 'Try again' }).click();
  await expect(app.getByRole('heading', { level: 1, name: /Catch/ })).toBeVisible();
});
