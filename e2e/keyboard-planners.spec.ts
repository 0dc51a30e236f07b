import type { Locator, Page } from '@playwright/test';
import { ARENA_PACK } from '@test/battle-packs';
import { plannerPack } from '@test/planner-pack';
import { expectAccessibleSheet, operate } from './support/keyboard';
import { expect, reload, test } from './support/test';

test.use({ isMobile: false, hasTouch: false });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });
const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name, exact: true });

async function typeInto(field: Locator, text: string): Promise<void> {
  await operate(field, 'ControlOrMeta+A');
  await field.page().keyboard.type(text);
}

async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.describe('battle tools by keyboard', () => {
  test.beforeEach(async ({ server, buildPack }) => server.serve({ pack: await buildPack(ARENA_PACK) }));

  test('a team is built, given a level, completed and saved', async ({ page }) => {
    await reload(page, '/teams');
    await operate(button(page, 'Slot 1: Add creature'));
    await expectAccessibleSheet(page);
    await operate(button(page, /^Torch/));
    await expect(button(page, 'Slot 1: Torch')).toBeFocused();

    await page.keyboard.press('Enter');
    await operate(page.getByRole('radio', { name: 'At a level' }), 'Space');
    await operate(page.getByRole('slider', { name: 'Level' }), 'End');
    await expectAccessibleSheet(page);
    await closeSheet(page);
    await expect(button(page, 'Slot 1: Torch, Lv 60')).toBeFocused();

    await operate(page.getByRole('radio', { name: 'Suggest' }), 'Space');
    await operate(page.getByTestId('fill-1').getByRole('button', { name: 'Add all 3' }));
    await operate(button(page, 'Save team'));
    await typeInto(page.getByRole('textbox', { name: 'Team name' }), 'Keys\n');
    await expect(button(page, 'Saved team: Keys')).toBeVisible();
    await expect(button(page, /Add creature/)).toHaveCount(0);
  });

  test('creatures are compared, and the chart is read with the arrows', async ({ page }) => {
    await reload(page, '/compare');
    for (const name of ['Torch', 'Brook']) {
      await operate(button(page, 'Add a creature'));
      await operate(page.getByRole('dialog').getByRole('button', { name }));
      await expect(button(page, `Remove ${name}`)).toBeVisible();
    }
    await operate(button(page, /^Form of Brook/));
    await expectAccessibleSheet(page);
    await operate(page.getByRole('radio', { name: 'Boiling' }), 'Space');
    await operate(page.getByRole('slider', { name: 'Level' }), 'End');
    await expect(page.getByRole('img', { name: 'Brook: HP 115' })).toBeVisible();

    await reload(page, '/elements');
    await expect(button(page, 'Water deals 2× to Fire')).toBeVisible();
    await operate(button(page, 'Fire deals 1× to Fire'), 'ArrowDown');
    await expect(page.getByTestId('explanation')).toContainText('Water deals 2× to Fire');
    for (const key of ['ArrowLeft', 'ArrowUp', 'ArrowRight']) await page.keyboard.press(key);
    await expect(button(page, 'Fire deals 0.5× to Water')).toBeFocused();
    // The whole chart is one stop.
    await page.keyboard.press('Tab');
    await expect(checkbox(page, 'Fire')).toBeFocused();
    await page.keyboard.press('Space');
    await expect(page.getByTestId('Weak to')).toContainText('Water 2×');
    await operate(button(page, 'Next column'));
    await expect(page.getByTestId('explanation')).toContainText('Fire deals 2× to Grass');
  });
});

test.describe('planners by keyboard', () => {
  test.beforeEach(async ({ server, buildPack }) => server.serve({ pack: await buildPack(plannerPack()) }));

  test('talents are taken, and their needs edited', async ({ page }) => {
    await reload(page, '/talents');
    await operate(checkbox(page, 'Roots'), 'Space');
    await operate(checkbox(page, 'Bark'));
    await operate(button(page, 'Show as a list'));
    await expectAccessibleSheet(page);
    await operate(page.getByRole('dialog').getByRole('checkbox', { name: /^Crown/ }), 'Space');
    await closeSheet(page);
    await expect(page.getByTestId('plan totals')).toContainText('6 points');
    await operate(button(page, 'Plans: Plan 1'));
    await expectAccessibleSheet(page);
    await closeSheet(page);

    await operate(link(page, 'Add to needs'));
    await typeInto(page.getByRole('textbox', { name: 'Own: Ore' }), '5');
    await operate(button(page, 'Raise Own: Ore'));
    await expect(page.getByTestId('need Ore')).toContainText('6 left');
    await operate(button(page, 'Add an item'));
    await expectAccessibleSheet(page);
    await typeInto(page.getByRole('searchbox'), 'wood');
    await expect(page.getByRole('dialog').getByRole('button', { name: /^Gem/ })).toHaveCount(0);
    await operate(page.getByRole('dialog').getByRole('button', { name: /^Wood/ }));
    await expect(page.getByTestId('need Wood')).toContainText('21 left');
  });

  test('an egg is tracked, and the collection marked', async ({ page }) => {
    await reload(page, '/eggs');
    await operate(link(page, /^Ember Egg/));
    await operate(button(page, 'Start hatch tracker'));
    await operate(button(page, 'Pat Ember Egg'));
    await page.keyboard.press('Enter');
    await expect(page.getByText('Daily limit reached').filter({ visible: true })).toBeVisible();
    await operate(button(page, 'Stop tracking Ember Egg'));
    await operate(button(page, 'Undo'));
    await expect(page.getByText('2 of 2 pats today').filter({ visible: true })).toBeVisible();

    await reload(page, '/collection');
    await operate(checkbox(page, /^Jötunn/), 'Space');
    await expect(page.getByText('1 of 2 caught')).toBeVisible();
    await operate(button(page, 'Mark all'));
    await expectAccessibleSheet(page);
    await operate(button(page, 'Mark as caught'));
    await expect(page.getByText('2 of 2 caught')).toBeVisible();
  });

  test('creatures are ranked, reordered and moved between tiers', async ({ page }) => {
    await reload(page, '/tiers');
    await operate(button(page, 'Rank one by one'));
    await operate(button(page, 'Move to S'));
    await expect(page.getByRole('dialog', { name: 'Jötunn' })).toBeVisible();
    await page.keyboard.press('Enter');

    await operate(button(page, 'Jötunn, S'));
    await operate(button(page, 'Move earlier'));
    await expect(page.getByText('1 of 2 in S')).toBeVisible();
    await expectAccessibleSheet(page);
    await operate(button(page, 'Move to B'));
    await operate(button(page, 'Row B, 1 creature'));
    await expectAccessibleSheet(page);
    await operate(button(page, 'Rename row'));
    await typeInto(page.getByRole('textbox', { name: 'Label' }), 'X\n');
    await expect(button(page, 'Jötunn, X')).toBeVisible();
    await operate(button(page, /^Your tier lists/));
    await expectAccessibleSheet(page);
  });
});

test('with reduced motion, the talent graph zooms in one step', async ({ page, server, buildPack }) => {
  await server.serve({ pack: await buildPack(plannerPack()) });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await reload(page, '/talents');
  await expect(checkbox(page, 'Roots')).toBeVisible();
  const growth = await button(page, 'Zoom in').evaluate((zoom: HTMLElement) => {
    const width = () => document.querySelector('[aria-label="Roots"]')!.getBoundingClientRect().width;
    const before = width();
    zoom.click();
    return width() / before;
  });
  expect(growth).toBeCloseTo(1.4);
});
