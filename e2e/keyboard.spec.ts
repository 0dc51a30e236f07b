import { expectAccessibleSheet, operate, tabTo } from './support/keyboard';
import { expect, test } from './support/test';

test.use({ hasTouch: false, isMobile: false });

test('by keyboard: a creature far down the Dex, its level, its catch chance, and back to its card', async ({ app }) => {
  const { keyboard } = app;
  await tabTo(app.getByRole('link', { name: /^#001/ }));
  // The list draws more rows as the focus moves down it.
  for (let number = 2; number <= 40; number++) {
    await tabTo(app.getByRole('link', { name: new RegExp(`^#0*${number},`) }));
  }
  await keyboard.press('Enter');
  await expect(app.getByRole('heading', { level: 1 })).toBeFocused();
  await tabTo(app.getByRole('slider', { name: 'Level' }));
  await keyboard.press('End');
  await expect(app.getByTestId('Level value')).toHaveText('60');

  await operate(app.getByRole('link', { name: 'Catch chance' }));
  await expect(app.getByRole('heading', { name: 'Catch' })).toBeFocused();
  await operate(app.getByRole('button', { name: /^Pod:/ }));
  await expect(app.getByRole('button', { name: 'Close' })).toBeFocused();
  await tabTo(app.getByRole('searchbox'));
  await expectAccessibleSheet(app);
  await keyboard.type('star');
  await keyboard.press('Enter');
  await expect(app.getByTestId('catch-chance')).toHaveText('100%');
  await expect(app.getByRole('button', { name: 'Pod: Star Pod' })).toBeFocused();

  await operate(app.getByRole('button', { name: 'Back' }), 'Enter', 'Shift+Tab');
  await expect(app.getByRole('link', { name: 'Catch chance' })).toBeFocused();
  await operate(app.getByRole('button', { name: 'Back' }), 'Enter', 'Shift+Tab');
  await expect(app.getByRole('link', { name: /^#040/ })).toBeFocused();
});

test('by keyboard: the tabs come first, then a search, its entry, Settings and a dialog', async ({ app }) => {
  const { keyboard } = app;
  await keyboard.press('Tab');
  await expect(app.getByRole('link', { name: 'Dex', exact: true })).toBeFocused();
  await operate(app.getByRole('link', { name: 'Search' }));
  await expect(app.getByRole('searchbox')).toBeFocused();
  await keyboard.type('iron ore');
  await expect(app).toHaveURL(/q=iron(\+|%20)ore/);
  await operate(app.getByTestId('hit').first());
  await expect(app.getByRole('heading', { name: 'Iron Ore', level: 1 })).toBeFocused();
  await operate(app.getByRole('button', { name: 'Back' }), 'Enter', 'Shift+Tab');
  await expect(app.getByTestId('hit').first()).toBeFocused();

  await operate(app.getByRole('link', { name: 'Settings' }), 'Enter', 'Shift+Tab');
  await expect(app.getByRole('heading', { name: 'Settings' })).toBeFocused();
  await operate(app.getByRole('radio', { name: 'Dark' }));
  await expect(app.locator('html')).toHaveCSS('color-scheme', 'dark');
  await tabTo(app.getByRole('button', { name: 'Export a backup' }));
  await Promise.all([app.waitForEvent('download'), keyboard.press('Enter')]);
  await operate(app.getByRole('button', { name: 'Clear personal data' }));
  await expectAccessibleSheet(app);
  await keyboard.press('Escape');
  await expect(app.getByRole('button', { name: 'Clear personal data' })).toBeFocused();
});
