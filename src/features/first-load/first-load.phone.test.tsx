import { holdBody, startHost, type Host } from '@test/install/host';
import { manifestOf } from '@test/packs';
import { phone, renderApp, restartApp, SAMPLE_PACK, setConnected } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const { version, sizeBytes } = manifestOf(SAMPLE_PACK);

test('a build with no content URL installs the pack that it ships with, once, and with no network', async () => {
  phone().isConnected = false;
  await renderApp('/', { pack: null });
  expect(await screen.findByText('97 creatures', {}, { timeout: 120_000 })).toBeOnTheScreen();

  const writes = () => phone().steps.filter((step) => step.startsWith('write')).length;
  const writesOfInstall = writes();
  await restartApp('/tools');
  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  expect(writes()).toBe(writesOfInstall);
  expect(phone().requests).toEqual([]);
});

describe('a build with a content URL', () => {
  let host: Host;

  beforeEach(async () => {
    host = await startHost(SAMPLE_PACK);
    process.env.EXPO_PUBLIC_CONTENT_URL = host.manifestUrl;
    process.env.EXPO_PUBLIC_BUNDLE_BYTES = '48211000';
  });

  afterEach(() => host.stop());

  test('acceptance check 1: with no network, the first launch says to connect once and offers Retry', async () => {
    const message = 'Connect once to download the game data (about 48 MB)';
    await act(async () => setConnected(false));
    await renderApp('/', { pack: null });
    expect(await screen.findByText(message)).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();

    // It tries again by itself when the connection is back.
    host.interfere.manifest = ({ response }) => response.writeHead(503).end();
    await act(async () => setConnected(true));
    expect(await screen.findByText(/HTTP 503/)).toBeOnTheScreen();
    // netinfo's own probe would be among these.
    expect(phone().requests).toEqual([host.manifestUrl, host.manifestUrl, host.manifestUrl]);
  });

  test('a download that was cancelled waits for the player, even when the connection comes back', async () => {
    host.interfere.bundle = async (exchange) => exchange.response.write((await holdBody(exchange)).subarray(0, 1000));
    await renderApp('/', { pack: null });
    expect(await screen.findByText(/^1 kB of/)).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(await screen.findByRole('heading', { name: 'Cancelled' })).toBeOnTheScreen();

    await act(async () => setConnected(false));
    await act(async () => setConnected(true));
    host.interfere = {};
    await fireEvent.press(screen.getByRole('button', { name: 'Download' }));
    expect(await screen.findByText('97 creatures', {}, { timeout: 120_000 })).toBeOnTheScreen();
    expect(host.offsets).toEqual([0, 1000]);
  });

  test('acceptance check 2: the download shows its progress, then Home opens on 97 creatures', async () => {
    let finish = () => {};
    host.interfere.bundle = async (exchange) => {
      const body = await holdBody(exchange);
      const half = Math.ceil(sizeBytes / 2);
      exchange.response.write(body.subarray(0, half));
      finish = () => void exchange.response.end(body.subarray(half));
    };
    await renderApp('/', { pack: null });
    expect(await screen.findByText('50%')).toBeOnTheScreen();
    expect(screen.getByText(`Downloading version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText(/^[\d.]+ MB of [\d.]+ MB$/)).toBeOnTheScreen();

    finish();
    expect(await screen.findByText('97 creatures', {}, { timeout: 120_000 })).toBeOnTheScreen();
  });
});
