import { phone, renderApp, restartApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

test('a build with no content URL installs the pack that it ships with, once, and with no network', async () => {
  phone().isConnected = false;
  await renderApp('/', { pack: null });
  expect(await screen.findByLabelText('Tabs')).toBeOnTheScreen();

  const writes = () => phone().steps.filter((step) => step.startsWith('write')).length;
  const writesOfInstall = writes();
  await restartApp('/tools');
  expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/tools');
  expect(writes()).toBe(writesOfInstall);
  expect(phone().requests).toEqual([]);
});

test('an installed pack opens at once', async () => {
  await renderApp('/tools');
  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});
