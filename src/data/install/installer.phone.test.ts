import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { newPack, noise, oldPack, otherPack, PADDING_FILE, repack } from '@test/install/bundles';
import { FAULTS, ignoreRange, stallHalfway, understateSize } from '@test/install/faults';
import { holdBody, startHost, type Host } from '@test/install/host';
import { launchInstaller, type Installer } from '@test/install/launch-installer';
import { discardPhone, phone } from '@test/native/phone';
import { manifestOf, zipOf } from '@test/packs';
import { waitFor } from '@testing-library/react-native';

const RECORD = { packId: 'glade', kind: 'team', id: 'mine', value: '{"name":"Keepers"}', updatedAt: 1 };
const WHOLE_INSTALL = ['receipt.json', 'unzipped/content.db', `unzipped/${PADDING_FILE}`];
const CREATURES = { '1.0': 'Oldtimer', '2.0': 'Newcomer', '7.0': 'Stranger' };

let host: Host;
let app: Installer;

async function installOldVersion() {
  host.interfere = {};
  host.publish(oldPack());
  app = await launchInstaller();
  await app.installIfMissing();
  await app.saveRecord(RECORD);
  host.publish(newPack());
  host.offsets.length = 0;
}

beforeEach(async () => {
  host = await startHost(oldPack());
  process.env.EXPO_PUBLIC_CONTENT_URL = host.manifestUrl;
  await installOldVersion();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await host.stop();
});

const packsPath = (...path: string[]) => join(phone().documents, 'packs', ...path);

function filesUnder(folder: string) {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  return entries.map(({ parentPath, name }) => relative(folder, join(parentPath, name))).sort();
}

/** The size of the one zip that waits to be resumed. */
function bytesOnDisk() {
  const [zip] = filesUnder(packsPath()).filter((path) => path.endsWith('bundle.zip'));
  return zip ? statSync(packsPath(zip)).size : 0;
}

async function expectWhole(version: keyof typeof CREATURES, { resumable = false } = {}) {
  const { folder, manifest, database } = app.pack()!;
  expect(manifest.version).toBe(version);
  expect(await database.selectFrom('entries').select('name').execute()).toEqual([{ name: CREATURES[version] }]);
  expect(readFileSync(packsPath(folder, 'unzipped', PADDING_FILE)).equals(noise(version, 200_000))).toBe(true);
  expect(await app.records()).toEqual([RECORD]);

  const others = readdirSync(packsPath()).filter((name) => name !== folder);
  expect(filesUnder(packsPath(folder))).toEqual(WHOLE_INSTALL);
  expect(others.map((name) => filesUnder(packsPath(name)))).toEqual(resumable ? [['bundle.zip']] : []);
  expect(readdirSync(phone().documents).sort()).toEqual(['SQLite', 'packs']);
}

/** The app goes on with that version, and opens with it next time. */
async function expectToStayOn(...expected: Parameters<typeof expectWhole>) {
  await expectWhole(...expected);
  app = await launchInstaller();
  await expectWhole(...expected);
}

async function expectRetryToFinish() {
  host.interfere = {};
  host.publish(newPack());
  await app.update();
  expect(app.status()).toMatchObject({ state: 'installed' });
  await expectToStayOn('2.0');
}

/** Resolves, with the job still running, once half of the new bundle is on disk. */
async function downloadHalf() {
  const stall = stallHalfway(host);
  const job = app.update();
  await waitFor(() => expect(bytesOnDisk()).toBe(stall.half), { interval: 5 });
  return { ...stall, job };
}

async function cutHalfway() {
  const { cut, job, half } = await downloadHalf();
  cut();
  await job;
  return half;
}

/** Puts the installer's long timers on a clock that the test moves. Everything else keeps real time. */
function controlLongTimers() {
  const timers = new Map<object, { due: number; run: () => void }>();
  const [realSet, realClear] = [setTimeout, clearTimeout];
  let now = 0;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(((run: () => void, delay = 0) => {
    if (delay < 1000 || !new Error().stack?.includes('data/install/http')) return realSet(run, delay);
    const timer = {};
    timers.set(timer, { due: now + delay, run });
    return timer;
  }) as typeof setTimeout);
  jest
    .spyOn(globalThis, 'clearTimeout')
    .mockImplementation((timer) => void (timers.delete(timer as object) || realClear(timer as number)));
  return (milliseconds: number) => {
    now += milliseconds;
    for (const [timer, { due, run }] of timers) if (due <= now && timers.delete(timer)) run();
  };
}

describe('an update', () => {
  test('is offered, installed, and then known to be the latest', async () => {
    await app.checkForUpdate();
    expect(app.status()).toMatchObject({ state: 'available', manifest: { version: '2.0' } });
    expect(host.offsets).toEqual([]);
    await expectRetryToFinish();
    await app.checkForUpdate();
    expect(app.status()).toEqual({ state: 'upToDate' });
  });

  test('wins even when the clock has been set back', async () => {
    jest.setSystemTime(new Date('2001-01-01'));
    await expectRetryToFinish();
  });

  test('asked for twice downloads once', async () => {
    host.interfere.manifest = ({ response }) => response.destroy();
    await app.update();
    host.interfere = {};
    const failure = app.status();
    if (failure.state !== 'failed') throw new Error('The update should have failed.');
    await Promise.all([failure.retry(), failure.retry()]);
    expect(host.offsets).toEqual([0]);
    await expectToStayOn('2.0');
  });

  test.each(FAULTS)('keeps the old bundle after $name', async ({ arrange, message }) => {
    arrange(host);
    await app.update();
    expect(app.failure()).toMatch(message);
    await expectToStayOn('1.0');
    await expectRetryToFinish();
  });
});

describe('an interrupted download', () => {
  test('resumes from the bytes on disk after a cut connection', async () => {
    const half = await cutHalfway();
    expect(app.failure()).toMatch(/connection was lost/);
    await expectToStayOn('1.0', { resumable: true });
    await expectRetryToFinish();
    expect(host.offsets).toEqual([0, half]);
  });

  test('resumes from the bytes on disk after the app was killed', async () => {
    const { cut, job, half } = await downloadHalf();
    phone().killAtStep = 0;
    cut();
    await job;
    app = await launchInstaller();
    await expectWhole('1.0', { resumable: true });
    await expectRetryToFinish();
    expect(host.offsets).toEqual([0, half]);
  });

  test('starts again when the server ignores Range', async () => {
    const half = await cutHalfway();
    host.interfere.bundle = ignoreRange;
    await app.update();
    expect(host.offsets).toEqual([0, half]);
    await expectToStayOn('2.0');
  });

  test('is not joined to a bundle that has replaced it', async () => {
    await cutHalfway();
    host.interfere = {};
    host.publish(repack(newPack(), { files: (files) => Object.fromEntries(Object.entries(files).reverse()) }));
    await app.update();
    expect(host.offsets).toEqual([0, 0]);
    await expectToStayOn('2.0');
  });

  test('is removed after a week', async () => {
    await cutHalfway();
    jest.setSystemTime(Date.now() + 8 * 24 * 3600 * 1000);
    app = await launchInstaller();
    await expectWhole('1.0');
  });
});

describe('Cancel', () => {
  test('ends a download, and the next one carries on from its bytes', async () => {
    const { job, half } = await downloadHalf();
    app.cancelInstall();
    await job;
    expect(app.status()).toEqual({ state: 'cancelled' });
    await expectToStayOn('1.0', { resumable: true });
    await expectRetryToFinish();
    expect(host.offsets).toEqual([0, half]);
  });

  test('ends a request that is never answered', async () => {
    host.interfere.manifest = () => app.cancelInstall();
    await app.checkForUpdate();
    expect(app.status()).toEqual({ state: 'cancelled' });
  });

  test.each([
    ['a download', () => app.update()],
    ['a file', () => app.installFile(zipOf(newPack()))],
  ])('while %s is being unpacked keeps the old bundle', async (_, install) => {
    phone().whileUnzipping = () => app.cancelInstall();
    await install();
    expect(app.status()).toEqual({ state: 'cancelled' });
    await expectToStayOn('1.0');
  });
});

describe('the time limit', () => {
  test('ends a download after 20 s of silence, and keeps its bytes', async () => {
    const wait = controlLongTimers();
    const { job, half } = await downloadHalf();
    wait(19_999);
    await pause(0);
    expect(app.status().state).toBe('working');
    wait(1);
    await job;
    expect(app.failure()).toMatch(/sent nothing for 20 seconds/);
    await expectToStayOn('1.0', { resumable: true });
    await expectRetryToFinish();
    expect(host.offsets).toEqual([0, half]);
  });

  test('ends a request that is never answered', async () => {
    const wait = controlLongTimers();
    host.interfere.manifest = () => wait(20_000);
    await app.update();
    expect(app.failure()).toMatch(/sent nothing for 20 seconds/);
    await expectToStayOn('1.0');
  });

  test('lets a slow but live link take minutes', async () => {
    const wait = controlLongTimers();
    host.interfere.bundle = async (exchange) => {
      const body = await holdBody(exchange);
      for (let sent = 0; sent < body.length - 20_000;) {
        exchange.response.write(body.subarray(sent, (sent += 20_000)));
        await waitFor(() => expect(bytesOnDisk()).toBe(sent), { interval: 5 });
        wait(19_000);
      }
      exchange.response.end(body.subarray(bytesOnDisk()));
    };
    await app.update();
    await expectToStayOn('2.0');
  });
});

describe('storage', () => {
  const needed = () => manifestOf(newPack()).sizeBytes + manifestOf(newPack()).unpackedBytes;

  test('that is too small is reported with the size needed, before any download', async () => {
    phone().freeBytes = 100_000;
    await app.update();
    expect(app.failure()).toBe(
      `Not enough storage: the game data needs ${Math.round(needed() / 1000)} kB and 100 kB is free.`,
    );
    expect(host.offsets).toEqual([]);
    await expectToStayOn('1.0');
  });

  test.each([
    ['the download', () => 50_000],
    ['unpacking', () => needed() - 50_000],
    ['the receipt', () => needed() + 20],
  ])('that fills up during %s leaves the old bundle and no debris', async (_, writable) => {
    phone().writableBytes = writable();
    await app.update();
    expect(app.failure()).toMatch(/ran out of storage. Make room for \d+ kB/);
    phone().writableBytes = Infinity;
    await expectToStayOn('1.0');
    await expectRetryToFinish();
  });

  test('is not filled by a zip that understates its size: unzipping is stopped', async () => {
    const trueSize = 50e6;
    const bomb = repack(newPack(), {
      files: (files) => ({ ...files, [PADDING_FILE]: new Uint8Array(trueSize) }),
      zip: understateSize,
    });
    const timers = jest.spyOn(globalThis, 'setInterval');
    phone().whileUnzipping = () => timers.mock.lastCall?.[0]();
    const freeBefore = phone().freeBytes;
    await app.installFile(zipOf(bomb));
    expect(app.failure()).toMatch(/more bytes than it declares/);
    expect(freeBefore - phone().freeBytes).toBeLessThan(trueSize / 10);
    await expectToStayOn('1.0');
  });

  test('that has lost its database leads to a first load, which mends it', async () => {
    writeFileSync(packsPath(app.pack()!.folder, 'unzipped/content.db'), noise('rot', 8192));
    app = await launchInstaller();
    expect(app.pack()).toBeNull();
    await app.installIfMissing();
    await expectToStayOn('2.0');
  });
});

test('a kill at any step between download and clean-up leaves one whole bundle', async () => {
  const outcomes: string[] = [];
  for (let wasKilled = true; wasKilled;) {
    discardPhone();
    await installOldVersion();
    phone().killAtStep = phone().steps.length + outcomes.length;
    await app.update();
    wasKilled = phone().isKilled;

    app = await launchInstaller();
    const version = app.pack()!.manifest.version as '1.0' | '2.0';
    const kept = bytesOnDisk();
    outcomes.push(version);
    await expectWhole(version, { resumable: version === '1.0' && kept > 0 });
    if (version === '2.0') continue;

    host.offsets.length = 0;
    await app.update();
    await expectWhole('2.0');
    expect(host.offsets).toEqual(kept === manifestOf(newPack()).sizeBytes ? [] : [kept]);
  }
  expect(outcomes.filter((version) => version === '1.0').length).toBeGreaterThan(10);
  expect(outcomes.filter((version) => version === '2.0').length).toBeGreaterThan(5);
});

describe('a pack from a file', () => {
  test('is installed with no network, and is then the same as the download', async () => {
    phone().isConnected = false;
    await app.installFile(zipOf(newPack()));
    await expectToStayOn('2.0');
    phone().isConnected = true;
    await app.checkForUpdate();
    expect(app.status()).toEqual({ state: 'upToDate' });
  });

  test('with another id replaces the pack only when the player agrees', async () => {
    const refuse = jest.fn(async () => false);
    await app.installFile(zipOf(otherPack()), refuse);
    expect(refuse).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Glade' }),
      expect.objectContaining({ name: 'Dunes' }),
    );
    await expectToStayOn('1.0');
    await app.installFile(zipOf(otherPack()), async () => true);
    await expectToStayOn('7.0');
  });

  test.each(FAULTS.filter(({ badZip }) => badZip))('is refused for $name', async ({ badZip, message }) => {
    await app.installFile(badZip!());
    expect(app.failure()).toMatch(message);
    await expectWhole('1.0');
  });
});
