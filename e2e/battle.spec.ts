import { existsSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { ARENA_PACK, RING_PACK } from '@test/battle-packs';
import { expect, reload, test, waitForApp } from './support/test';

const WIKI_FACTS = '../shared/packs/wiki-facts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const slider = (page: Page, name: string) => page.getByRole('slider', { name });

/** The names of the controls that match, each without the part that matched. */
async function labels(page: Page, role: 'button' | 'link', pattern: RegExp) {
  const names = await page.getByRole(role, { name: pattern }).evaluateAll((all) => all.map((one) => one.ariaLabel!));
  return names.map((name) => name.replace(pattern, ''));
}

const members = (page: Page) => labels(page, 'button', /^Slot \d: /);
const missing = (page: Page) => labels(page, 'link', /^Cannot hit /);

async function open(page: Page, route: string) {
  await page.goto(route);
  await waitForApp(page);
}

test('acceptance check 5: lowering HP from 100% to 10% raises the chance, with factors 0.7 and 1.51', async ({
  app,
}) => {
  await app.getByTestId('creature-card').first().click();
  await app.getByRole('link', { name: 'Catch chance' }).click();
  const chance = async () => Number.parseFloat((await app.getByTestId('catch-chance').textContent())!);
  await expect(app.getByTestId('factor-hp')).toContainText(/Worst.*0\.7×/);
  const atFullHp = await chance();

  await slider(app, 'HP remaining').fill('10');
  await expect(app.getByTestId('factor-hp')).toContainText('1.51×');
  const atLowHp = await chance();
  expect(atLowHp).toBeGreaterThan(atFullHp);
  await expect(app.getByRole('img', { name: `Chance against HP, now ${atLowHp}% at 10% HP` })).toBeVisible();
  await expect(app.getByRole('radio', { checked: true }).last()).toContainText(`${atLowHp}%`);

  await reload(app);
  await expect(app.getByTestId('catch-chance')).toHaveText(`${atLowHp}%`);
});

test('acceptance check 7: a saved team of four outlives a restart, and its red chips match the chart', async ({
  page,
}) => {
  await open(page, '/teams');
  await expect(page.getByRole('heading', { name: 'Add a creature' })).toBeVisible();
  for (const slot of [1, 2, 3, 4]) {
    await button(page, `Slot ${slot}: Add creature`).click();
    await button(page, new RegExp(`#00${slot}`)).click();
    // A draft is kept too.
    if (slot === 2) await reload(page);
  }
  await expect(button(page, /Add creature/)).toHaveCount(0);
  const team = await members(page);
  await button(page, 'Save team').click();
  await page.getByLabel('Team name').fill('<b>Starters</b>');
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Saved');

  await reload(page);
  await expect(button(page, 'Saved team: <b>Starters</b>')).toBeVisible();
  expect(await members(page)).toEqual(team);
  const chips = await missing(page);
  const attackElements = new Set<string>();
  for (const slot of [1, 2, 3, 4]) {
    await button(page, new RegExp(`^Slot ${slot}`)).click();
    await expect(page.getByTestId('attack').first()).toBeVisible();
    for (const text of await page.getByTestId('attack').allInnerTexts()) attackElements.add(text.split('\n')[0]!);
    await button(page, 'Close').click();
  }

  await reload(page, '/elements');
  await expect(page.getByTestId('element-chart').getByRole('button')).toHaveCount(81);
  const hit = await labels(page, 'button', new RegExp(`^(${[...attackElements].join('|')}) deals 2× to `));
  const elements = await page.getByRole('checkbox').allInnerTexts();
  expect(chips.length).toBeGreaterThan(0);
  expect(chips).toEqual(elements.filter((element) => !hit.includes(element)));
});

test('acceptance check 8: Defending shows the transpose, which differs, and all of it fits 320 dp', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await open(page, '/elements');
  const cells = page.getByTestId('element-chart').getByRole('button');
  await expect(cells).toHaveCount(81);
  await expect(cells.nth(8)).toBeInViewport({ ratio: 0.99 });
  const attacking = await cells.allInnerTexts();
  const transposed = attacking.map((_, index) => attacking[(index % 9) * 9 + Math.floor(index / 9)]!);
  expect(transposed).not.toEqual(attacking);
  await page.getByRole('radio', { name: 'Defending' }).click();
  await expect(cells).toHaveText(transposed);

  await cells.nth(transposed.indexOf('2')).press('Enter');
  await expect(page.getByTestId('explanation')).toContainText(/takes 2× from .*Super-effective/);
});

test('a team is completed from caught creatures and forms, and shared as a link', async ({
  page,
  context,
  server,
  buildPack,
}) => {
  await server.serve({ pack: await buildPack(ARENA_PACK) });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open(page, '/creature/brook?form=brook-boiling');
  await page.getByRole('checkbox', { name: /caught/i }).click();
  await reload(page, '/creature/fern');
  await page.getByRole('link', { name: 'Add to team' }).click();
  await expect(button(page, 'Slot 1: Fern')).toBeVisible();
  await reload(page);

  await page.getByRole('radio', { name: 'Suggest' }).click();
  await expect(page.getByTestId('fill-1')).toContainText('Torch');
  await page.getByRole('checkbox', { name: 'Only caught creatures' }).click();
  await expect(page.getByTestId('fill-1').getByRole('link')).toHaveText([/Brook \(Boiling\)Adds Fire with Splash/]);
  await button(page, 'Add Brook (Boiling)').click();
  await expect.poll(() => members(page)).toEqual(['Fern', 'Brook, Boiling', 'Add creature', 'Add creature']);

  await button(page, 'Share link').click();
  await expect(page.getByTestId('toast')).toContainText('Link copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  const second = await context.newPage();
  await open(second, link.slice(0, -3));
  await expect(second.getByText('This team link is damaged')).toBeVisible();
  await second.goto('about:blank');
  await open(second, link);
  await expect(second.getByRole('link', { name: 'Slot 2: Brook, Boiling' })).toBeVisible();
  await button(second, 'Save as new').click();
  await expect(button(second, 'Saved team: Shared team')).toBeVisible();

  await second.getByRole('radio', { name: 'Counters' }).click();
  await button(second, /^Opponent/).click();
  await button(second, /Torch/).click();
  await expect(second.getByTestId('counters').getByRole('link')).toHaveText([/Brook \(Boiling\)Super-effective/]);
});

test('player case: against 2× and 0.5× a skill does 1× and does not cover; against 2× and 0× it is immune', async ({
  page,
  server,
  buildPack,
}) => {
  await server.serve({ pack: await buildPack(ARENA_PACK) });
  await open(page, '/teams?add=torch&level=12');
  await expect(button(page, 'Slot 1: Torch, Lv 12')).toBeVisible();
  await reload(page, '/teams?opponent=marsh');
  const verdict = page.getByTestId('Your team against it');
  await expect(verdict).toContainText(/Not covered.*Neutral: 1× with Flare/);
  await button(page, 'Opponent: Marsh').click();
  await button(page, /Hollow/).click();
  await expect(verdict).toContainText(/Not covered.*Immune: 0× with Flare/);
});

test('a full team asks who makes room for a counter to an alpha', async ({ page }) => {
  await open(page, '/teams');
  await page.getByRole('radio', { name: 'Suggest' }).click();
  await page.getByTestId('fill-1').getByRole('button', { name: 'Add all 4' }).click();
  await expect(page.getByRole('heading', { name: 'Hits 9 of 9 elements' })).toBeVisible();
  await page.getByRole('radio', { name: 'Counters' }).click();
  await button(page, 'Pick an alpha').click();
  await button(page, /level \d+/)
    .first()
    .click();
  const addCounter = page.getByTestId('counters').getByRole('button', { name: /^Add / }).first();
  const counter = (await addCounter.getAttribute('aria-label'))!.replace(/^Add | \(.*/g, '');
  const [first] = await members(page);
  await addCounter.click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: first!.split(',')[0] })
    .click();
  await expect(button(page, new RegExp(`^Slot 1: ${counter}`))).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, `Slot 1: ${first}`)).toBeVisible();
});

for (const { name, source, pod } of [
  { name: 'an invented pack of 18 elements', source: RING_PACK, pod: 'Fine Pod' },
  { name: 'a real, partial pack', source: WIKI_FACTS, pod: / Pro\b/ },
]) {
  test(`${name} gives 94.5% from a typed rate, and coverage at 1.6×`, async ({ page, server, buildPack }) => {
    test.skip(typeof source === 'string' && !existsSync(source), 'The real pack is not part of the project.');
    await server.serve({ pack: await buildPack(source) });
    await page.setViewportSize({ width: 320, height: 700 });
    await open(page, '/catch?hp=10');
    await expect(page.getByRole('heading', { name: 'Type a base rate' })).toBeVisible();
    await page.getByLabel('Base rate').pressSequentially('0.5');
    await page.getByRole('radio', { name: pod }).click();
    await expect(page.getByTestId('catch-chance')).toHaveText('94.5%');

    await reload(page, '/');
    const creature = (await page.getByTestId('creature-card').first().getAttribute('href'))!.split('/').at(-1);
    await reload(page, `/teams?add=${creature}`);
    await expect(page.getByTestId('Who hits what')).toContainText('1.6× with');
    await reload(page, `/compare?creatures=${creature}`);
    await expect(page.getByText('These are base stats')).toBeVisible();
    await reload(page, '/elements');
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    const elementCount = await page.getByRole('checkbox').count();
    await expect(page.getByTestId('element-chart').getByRole('button')).toHaveCount(elementCount ** 2);
    const lastCell = page.getByTestId('element-chart').getByRole('button').last();
    await lastCell.click();
    await expect(lastCell).toHaveAttribute('aria-current', 'true');
    await expect(page.getByTestId('explanation')).toContainText('deals');
  });
}
