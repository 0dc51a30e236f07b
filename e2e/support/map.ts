import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tick = (page: Page, name: string) => page.getByRole('checkbox', { name: `Done: ${name}` });
export const position = (page: Page) => page.getByTestId('map position');

export async function middleOf(page: Page) {
  const { x, y, width, height } = (await page.getByTestId('map').boundingBox())!;
  return { x: x + width / 2, y: y + height / 2, width };
}
