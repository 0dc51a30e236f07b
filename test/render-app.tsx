import { existsSync, mkdirSync, renameSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createStore, getDefaultStore } from 'jotai';
import { contentCache } from '@/data/content/use-content';
import { stagingFolder, tagOf, writeReceipt } from '@/data/install/install-folders';
import { personalStoreAtom } from '@/data/personal/open-personal';
import '@/features/shell/configure-router';
import { withInstallLock } from '@/platform/lock';
import { PACKS_DIRECTORY, UNZIPPED_DIRECTORY } from '@/platform/pack-layout';
import { phone } from './native/phone';
import zipArchive from './native/zip-archive';
import { manifestOf, SAMPLE_PACK, SCRATCH, scratchFolder, zipOf } from './packs';

export { setConnected } from './native/network';
export { phone } from './native/phone';
export { buildPack, SAMPLE_PACK } from './packs';

interface Launch {
  /** A built pack to install first. Null installs nothing, and so shows the first-load screen on a new phone. */
  pack?: string | null;
}

/** Each pack is unzipped once a run, and installs link to that. */
async function unzipped(pack: string): Promise<string> {
  const shared = join(SCRATCH, tagOf(manifestOf(pack).checksum));
  if (existsSync(shared)) return shared;
  const own = await zipArchive.unzip(zipOf(pack), scratchFolder());
  try {
    renameSync(own, shared);
  } catch {
    // Another worker got there first.
    rmSync(own, { recursive: true });
  }
  return shared;
}

/** Leaves the phone as a finished install would, without the wait. */
async function preinstall(pack: string): Promise<void> {
  const manifest = manifestOf(pack);
  const folder = await stagingFolder(tagOf(manifest.checksum));
  const path = join(phone().documents, PACKS_DIRECTORY, folder);
  mkdirSync(path, { recursive: true });
  symlinkSync(await unzipped(pack), join(path, UNZIPPED_DIRECTORY), 'junction');
  await writeReceipt(folder, { manifest, installedAt: Date.now() });
}

/** Lets writes land, then forgets all that the app held in memory. Modules stay, so that a test's imports stay valid. */
async function endProcess(): Promise<void> {
  await act(async () =>
    getDefaultStore()
      .get(personalStoreAtom)
      ?.query(async () => {}),
  );
  await cleanup();
  await withInstallLock(async () => {});
  contentCache.clear();
  Object.assign(getDefaultStore(), createStore());
  phone().endProcess();
}

afterEach(endProcess);

/**
 * Launches the app at a URL, with its real routes and real SQLite, and waits for its first screen. Query it through
 * `screen`; `expect(screen).toHavePathname('/teams')` and `router` from expo-router work too.
 */
export async function renderApp(url = '/', { pack = SAMPLE_PACK }: Launch = {}): Promise<void> {
  await endProcess();
  if (pack !== null) await preinstall(pack);
  await renderRouter('./src/app', { initialUrl: url });
  await waitFor(() => {
    const headings = screen.queryAllByRole('heading');
    expect(headings.length + screen.queryAllByLabelText('Tabs').length).toBeGreaterThan(0);
  });
  await act(async () => {});
}

/** Kills the app once its writes have landed and launches it again, after an update to `pack` if one is given. */
export async function restartApp(url = '/', { pack = null }: Launch = {}): Promise<void> {
  await renderApp(url, { pack });
}
