import { existsSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { STAT_KEYS } from '@/schema/stats';
import { expect, reload, test, waitForApp } from './support/test';

const WIKI_FACTS = '../shared/packs/wiki-facts';

const FORMS_PACK = {
  'pack.json': JSON.stringify({ id: 'forms', name: 'Forms', version: '1' }),
  'elements.csv': 'id,name,color\nfire,Fire,#ff0000\n',
  'creatures.csv': `id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd,evolves_from,motto
even,1,Evenpaw,fire,80,80,80,80,80,80,,<img src=x onerror=alert(1)>
mr. mid/2 炎?,2,Middling,fire,80,25,25,25,25,25,even,
`,
  'forms.csv': 'id,creature,name,hp\neven-stout,even,Stout,150\n',
};

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const slider = (page: Page, name: string) => page.getByRole('slider', { name });
const tab = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name });

/** The six stats, then Combat Power. */
async function figures(page: Page) {
  const ids = [...STAT_KEYS.map((key) => `stat-${key}`), 'Combat Power'];
  return Promise.all(ids.map(async (id) => Number(await shown(page, id).textContent())));
}

/** The Dex's cards in reading order. The list reuses its elements, so the document's order says nothing. */
function cardLabels(page: Page) {
  return page.getByTestId('creature-card').evaluateAll((cards) =>
    cards
      .map((card) => ({ box: card.getBoundingClientRect(), label: card.ariaLabel! }))
      .filter(({ box }) => box.top > 0 && box.top < innerHeight)
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ label }) => label),
  );
}

test('acceptance check 4: stats and Combat Power follow the formula from level 1 to 60', async ({
  page,
  server,
  buildPack,
}) => {
  await server.serve({ pack: await buildPack(FORMS_PACK) });
  await reload(page, '/creature/even');
  await expect(slider(page, 'Potential')).toHaveValue('0');
  let before = await figures(page);
  expect(before).toEqual([18, 7, 7, 7, 7, 7, 3]);
  for (const level of [2, 15, 30, 59, 60]) {
    await slider(page, 'Level').fill(`${level}`);
    await expect(shown(page, 'stat-atk')).toHaveText(`${Math.floor((160 * level) / 60) + 5}`);
    const now = await figures(page);
    expect(now.every((value, index) => value >= before[index]!)).toBe(true);
    before = now;
  }
  expect(before).toEqual([235, 165, 165, 165, 165, 165, 134]);

  await page.getByRole('button', { name: 'Raise Potential' }).click();
  await expect(page).toHaveURL(/level=60&potential=1/);
  await reload(page, '/creature/even');
  await expect(shown(page, 'stat-atk')).toHaveText('168');
  await reload(page, '/creature/even?level=30&potential=99&form=nothing');
  await expect(slider(page, 'Level')).toHaveValue('30');
  await expect(slider(page, 'Potential')).toHaveValue('1');
});

test('player case: a form that overrides only HP moves the figures, and nothing carries over', async ({
  page,
  server,
  buildPack,
}) => {
  await server.serve({ pack: await buildPack(FORMS_PACK) });
  await reload(page, '/creature/even?level=60');
  const hpBar = async () =>
    (await shown(page, 'stat-bars').locator('[style*="rgb(255, 0, 0)"]').first().boundingBox())!.height;
  const usualBar = await hpBar();
  await page.getByRole('radio', { name: 'Stout' }).click();
  await expect.poll(() => figures(page)).toEqual([375, 165, 165, 165, 165, 165, 151]);
  await expect.poll(async () => (await hpBar()) / usualBar).toBeCloseTo(375 / 235, 1);
  await expect(page.getByText('<img src=x onerror=alert(1)>')).toBeVisible();

  await page.getByRole('link', { name: /Middling/ }).click();
  await expect(page.getByRole('heading', { name: 'Middling', level: 1 })).toBeVisible();
  await slider(page, 'Level').fill('30');
  await expect.poll(() => figures(page)).toEqual([125, 30, 30, 30, 30, 30, 21]);
  await reload(page);
  await expect(page.getByRole('heading', { name: 'Middling', level: 1 })).toBeVisible();
});

test('the Dex filters and sorts, and keeps its place while a creature is open', async ({ app }) => {
  await expect(app.getByText('97 creatures')).toBeInViewport({ ratio: 1 });
  await app.getByRole('checkbox', { name: 'Flame' }).click();
  await expect(app.getByText(/^\d+ of 97 creatures$/)).toBeVisible();
  await expect
    .poll(async () => (await cardLabels(app)).map((label) => label.includes('Flame')))
    .toEqual(expect.not.arrayContaining([false]));
  await app.getByRole('button', { name: 'Clear filters' }).click();

  await app.getByRole('button', { name: 'Sort by: Number' }).click();
  await app.getByRole('button', { name: 'Base total' }).click();
  await expect(app.getByText(/^Total \d+/).first()).toBeVisible();
  const totals = (await cardLabels(app)).map((label) => Number(/Total (\d+)/.exec(label)![1]));
  expect(totals).toEqual(totals.toSorted((a, b) => b - a));

  await app.getByTestId('dex-grid').hover();
  const top = await cardLabels(app);
  await app.mouse.wheel(0, 1500);
  await expect
    .poll(async () => (await cardLabels(app)).filter((label) => !top.includes(label)).length)
    .toBeGreaterThan(9);
  const label = (await cardLabels(app))[6]!;
  await app.getByRole('link', { name: label }).click();
  await app.getByRole('checkbox', { name: 'Caught' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('link', { name: `${label}, caught` })).toBeInViewport();

  await app.getByRole('button', { name: 'Collection: Caught or not' }).click();
  await app.getByRole('button', { name: 'Caught', exact: true }).click();
  await expect(app.getByText('1 of 97 creatures')).toBeVisible();
  await app.getByRole('link', { name: label }).click();
  await tab(app, 'Tools').click();
  await tab(app, 'Dex').click();
  await expect(app.getByText('1 of 97 creatures')).toBeVisible();
});

test('acceptance check 11: Search groups its results, and says when there are none', async ({
  app,
  server,
  context,
}) => {
  await server.stop();
  await context.setOffline(true);
  await reload(app, '/search');
  const box = app.getByRole('searchbox');
  await box.pressSequentially('ore');
  await expect(app.getByRole('heading', { name: /^Materials · \d+/ })).toBeVisible();
  await expect(app.getByRole('heading', { name: /^Creatures · \d+/ })).toBeVisible();
  await app.getByRole('radio', { name: 'Materials' }).click();
  await expect(app.getByRole('heading', { name: /^Creatures/ })).toBeHidden();

  await app
    .getByRole('link', { name: /^Iron Ore/ })
    .first()
    .click();
  await expect(app.getByTestId('field').filter({ hasText: 'Rarity' })).toBeVisible();
  await expect(app.getByTestId('Found in')).toContainText('each on average');
  await expect(app.getByTestId('Used for')).toContainText('Talents');
  await app.goBack();
  await expect(box).toHaveValue('ore');

  await box.fill('');
  await expect(app.getByRole('group', { name: 'Recent searches' })).toHaveText('ore');
  await box.fill('a');
  await expect(app.getByRole('heading', { name: /50\+$/ }).first()).toBeVisible();
  for (const [typed, name] of [
    ['hunter’s', /^Hunter's/],
    ['jot', /^Jötunn/],
    ['bjorn', /Bjørn/],
    ['鉱石', /^炎の鉱石/],
  ] as const) {
    await box.fill(typed);
    await expect(app.getByRole('link', { name }).first()).toBeVisible();
  }
  for (const typed of ['qzxvk', '"', '*']) {
    await box.fill(typed);
    await expect(app.getByRole('heading', { name: 'No results' })).toBeVisible();
  }
});

test('an unknown route or id gives a page that leads on', async ({ app }) => {
  for (const [route, what] of [
    ['/nowhere', 'page'],
    ['/entry/gear/nothing', 'entry'],
    ['/entry/nothing', 'category'],
    ['/creature/ember', 'creature'],
  ]) {
    await reload(app, route);
    await expect(app.getByRole('heading', { name: `No such ${what}` })).toBeVisible();
  }
  await app.getByRole('link', { name: 'Search for it' }).click();
  await expect(app.getByRole('link', { name: /^Emberkit/ }).first()).toBeVisible();
});

test('a real, partial pack shows its own facts and nothing invented', async ({ page, server, buildPack }) => {
  test.skip(!existsSync(WIKI_FACTS), 'The pack is not beside this checkout.');
  await server.serve({ pack: await buildPack(WIKI_FACTS) });
  await page.goto('/');
  await waitForApp(page);
  await expect(page.getByText('91 creatures')).toBeVisible();
  await expect(page.getByText('Sample data')).toHaveCount(0);
  await page.getByRole('link', { name: /#001/ }).click();
  await expect(page.getByText('BREAK', { exact: true })).toBeVisible();
  await expect(page.getByTestId('defence')).toContainText('1.6×');
  await expect(page.getByRole('slider').or(page.getByText('Combat Power')).or(page.locator('img'))).toHaveCount(0);
  const usual = await page.getByTestId('creature-elements').textContent();
  await page.getByRole('radio').nth(1).click();
  await expect(page.getByTestId('creature-elements')).not.toHaveText(usual!);
});

test('a tab leads back to its own screen, however many links were followed', async ({ app }) => {
  const back = app.getByRole('button', { name: 'Back' });
  const card = app.getByTestId('creature-card').filter({ hasText: '#013' });
  await card.click();
  await app.getByRole('link', { name: 'Where to find' }).click();
  await expect(tab(app, 'Map')).toHaveAttribute('aria-current', 'page');
  await back.click();
  await expect(tab(app, 'Dex')).toHaveAttribute('aria-current', 'page');

  await app.getByRole('link', { name: 'Catch chance' }).click();
  await expect(app.getByRole('heading', { level: 1, name: 'Catch' })).toBeVisible();
  await tab(app, 'Dex').click();
  await expect(card).toBeInViewport({ ratio: 0.9 });
  await expect(back).toBeHidden();

  await reload(app, '/needs');
  await expect(tab(app, 'Tools')).toHaveAttribute('aria-current', 'page');
  await tab(app, 'Search').click();
  await expect(app.getByRole('searchbox')).toBeVisible();
  await expect(back).toBeHidden();
});

test('Space and Enter both work a checkbox', async ({ app }) => {
  const flame = app.getByRole('checkbox', { name: 'Flame' });
  await flame.press('Space');
  await expect(flame).toBeChecked();
  await flame.press('Enter');
  await expect(flame).not.toBeChecked();
});

test('presses that outrun the screen: a double tap opens a link once, and the last tab wins', async ({ app }) => {
  const pressAtOnce = async (...targets) => {
    const elements = await Promise.all(targets.map((target) => target.elementHandle()));
    await app.evaluate(async (all) => {
      for (const element of all) await element.click();
    }, elements);
  };
  const card = app.getByTestId('creature-card').first();
  await pressAtOnce(card, card);
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(card).toBeVisible();

  await pressAtOnce(card, tab(app, 'Tools'), tab(app, 'Catch'));
  await expect(app.getByRole('heading', { name: 'Catch' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Back' })).toHaveCount(0);
});
