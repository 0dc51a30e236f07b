import AxeBuilder from '@axe-core/playwright';
import { expect, reload, test } from './support/test';

test('catches are marked, counted by element and kept, offline', async ({ app, server }) => {
  await server.stop();
  await app.goto('/collection');
  await app.getByRole('radio', { name: 'Elements' }).click();
  const element = app.getByRole('button', { name: /, 0 of \d+ caught$/ }).first();
  const [, name, total] = /(.*), 0 of (\d+)/.exec((await element.getAttribute('aria-label'))!)!;
  expect((await new AxeBuilder({ page: app }).analyze()).violations).toEqual([]);
  await element.click();

  await app.getByRole('checkbox').nth(2).press('Space');
  await expect(app.getByText('1 of 97 caught')).toBeVisible();
  expect((await new AxeBuilder({ page: app }).analyze()).violations).toEqual([]);
  await app.getByRole('button', { name: 'Mark all' }).click();
  await app.getByRole('button', { name: 'Mark as caught' }).click();

  await reload(app);
  await expect(app.getByText(`${total} of 97 caught`)).toBeVisible();
  await app.getByRole('radio', { name: 'Elements' }).click();
  await expect(app.getByRole('button', { name: `${name}, ${total} of ${total} caught` })).toBeVisible();
});
