import { newPack, oldPack, otherPack } from '@test/install/bundles';
import { startHost, type Host } from '@test/install/host';
import { zipOf } from '@test/packs';
import { phone, renderApp, restartApp, setConnected } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

let host: Host;

beforeEach(async () => {
  host = await startHost(newPack());
  process.env.EXPO_PUBLIC_CONTENT_URL = host.manifestUrl;
});

afterEach(() => host.stop());

test('the game data is shown, updated when asked, and replaced from a file when agreed', async () => {
  await renderApp('/settings', { pack: oldPack() });
  for (const text of ['Glade', 'A notice for Glade.', 'Drawn by nobody', '1.0', /^\d+ kB$/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(phone().requests).toEqual([]);

  await act(async () => setConnected(false));
  await press('Check for update');
  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  await act(async () => setConnected(true));
  await press('Retry');
  await press('Install update');
  expect(await screen.findByText('Version 2.0 is installed.')).toBeOnTheScreen();

  phone().picked = zipOf(otherPack());
  await press('Install a pack from a file');
  await press('Switch pack');
  expect(await screen.findByText('A notice for Dunes.')).toBeOnTheScreen();
  await restartApp('/');
  expect(await screen.findByText('Stranger')).toBeOnTheScreen();
});
