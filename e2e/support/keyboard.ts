import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

/** More than this, and nobody would get there. */
const MAX_TABS = 40;

/** Reaches the control with the Tab key alone. */
export async function tabTo(target: Locator, tab = 'Tab'): Promise<void> {
  await expect(target).toBeVisible();
  for (let tabs = 0; tabs < MAX_TABS; tabs++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press(tab);
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
}

export async function operate(target: Locator, key = 'Enter', tab = 'Tab'): Promise<void> {
  await tabTo(target, tab);
  await target.page().keyboard.press(key);
}

export async function expectAccessibleSheet(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}
