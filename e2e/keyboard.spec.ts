import { expect, test } from './support/test';

/** Presses the key, as a player would, until the control has the focus. */
async function reach(target, key = 'Tab') {
  await target.waitFor();
  for (let presses = 0; presses < 120; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press(key);
  }
  throw new Error(`${key} does not reach ${target}.`);
}

async function use(target, key) {
  await reach(target, key);
  await target.page().keyboard.press('Enter');
}

test.use({ hasTouch: false, isMobile: false });

test('by keyboard: a creature far down the Dex, its level, its catch chance, and back to its card', async ({ app }) => {
  const { keyboard } = app;
  await reach(app.getByRole('link', { name: /^#001/ }));
  // The list draws more rows as the focus moves down it.
  for (let number = 2; number <= 40; number++) {
    await reach(app.getByRole('link', { name: new RegExp(`^#0*${number},`) }));
  }
  await keyboard.press('Enter');
  await expect(app.getByRole('heading', { level: 1 })).toBeFocused();
  await reach(app.getByRole('slider', { name: 'Level' }));
  await keyboard.press('End');
  await expect(app.getByTestId('Level value')).toHaveText('60');

  await use(app.getByRole('link', { name: 'Catch chance' }));
  await expect(app.getByRole('heading', { name: 'Catch' })).toBeFocused();
  await use(app.getByRole('button', { name: /^Pod:/ }));
  await expect(app.getByRole('button', { name: 'Close' })).toBeFocused();
  await reach(app.getByRole('searchbox'));
  await keyboard.type('star');
  await keyboard.press('Enter');
  await expect(app.getByTestId('catch-chance')).toHaveText('100%');
  await expect(app.getByRole('button', { name: 'Pod: Star Pod' })).toBeFocused();

  await use(app.getByRole('button', { name: 'Back' }), 'Shift+Tab');
  await expect(app.getByRole('link', { name: 'Catch chance' })).toBeFocused();
  await use(app.getByRole('button', { name: 'Back' }), 'Shift+Tab');
  await expect(app.getByRole('link', { name: /^#040/ })).toBeFocused();
});

test('by keyboard: the tabs come first, then a search, its entry, Settings and a dialog', async ({ app }) => {
  const { keyboard } = app;
  await keyboard.press('Tab');
  await expect(app.getByRole('link', { name: 'Dex', exact: true })).toBeFocused();
  await use(app.getByRole('link', { name: 'Search' }));
  await expect(app.getByRole('searchbox')).toBeFocused();
  await keyboard.type('iron ore');
  await expect(app).toHaveURL(/q=iron(\+|%20)ore/);
  await use(app.getByTestId('hit').first());
  await expect(app.getByRole('heading', { name: 'Iron Ore', level: 1 })).toBeFocused();
  await use(app.getByRole('button', { name: 'Back' }), 'Shift+Tab');
  await expect(app.getByTestId('hit').first()).toBeFocused();

  await use(app.getByRole('link', { name: 'Settings' }), 'Shift+Tab');
  await expect(app.getByRole('heading', { name: 'Settings' })).toBeFocused();
  await use(app.getByRole('radio', { name: 'Dark' }));
  await expect(app.locator('html')).toHaveCSS('color-scheme', 'dark');
  await reach(app.getByRole('button', { name: 'Export a backup' }));
  await Promise.all([app.waitForEvent('download'), keyboard.press('Enter')]);
  await use(app.getByRole('button', { name: 'Clear personal data' }));
  await expect(app.getByRole('dialog')).toBeVisible();
  await keyboard.press('Escape');
  await expect(app.getByRole('button', { name: 'Clear personal data' })).toBeFocused();
});
