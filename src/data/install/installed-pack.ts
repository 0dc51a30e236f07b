import { noop, once } from 'es-toolkit/function';
import { getDefaultStore } from 'jotai';
import { openPackAtom, type OpenPack } from '@/data/content/open-pack';
import { withInstallLock } from '@/platform/lock';
import { listenToOtherTabs, tellOtherTabs } from '@/platform/other-tabs';
import { BUNDLE_SCHEMA_VERSION } from '@/schema/content-tables';
import { findCurrentInstall, removeStrays, writeReceipt } from './install-folders';
import { openContent } from './open-content';

const TOPIC = 'pack';

export const currentPack = (): OpenPack | null => getDefaultStore().get(openPackAtom);

async function show(pack: OpenPack): Promise<void> {
  const previous = currentPack();
  getDefaultStore().set(openPackAtom, pack);
  await previous?.database.destroy();
}

async function openNewest(): Promise<void> {
  const install = await findCurrentInstall();
  if (!install || install.folder === currentPack()?.folder) return;
  if (install.manifest.schemaVersion !== BUNDLE_SCHEMA_VERSION) return;
  // An install that no longer opens counts as none, so the first-load screen fetches a new one.
  const content = await openContent(install.folder).catch(() => null);
  if (content) await show({ ...install, ...content });
}

let catchingUp: Promise<void> = Promise.resolve();

/** Opens the newest install on disk, unless it is the one that is open. */
export function catchUp(): Promise<void> {
  catchingUp = catchingUp.then(openNewest, openNewest);
  return catchingUp;
}

const followOtherTabs = once(() => listenToOtherTabs(TOPIC, () => void catchUp()));

/** Makes a staged and tested pack the one in use, here and in other tabs. */
export async function activate(pack: OpenPack): Promise<void> {
  await writeReceipt(pack.folder, { manifest: pack.manifest, installedAt: pack.installedAt });
  tellOtherTabs(TOPIC);
  // The switch has happened, whether or not the old database closes cleanly.
  await show(pack).catch(noop);
}

/** Opens the installed bundle, if there is one, into `openPackAtom`, and keeps the atom current. */
export async function openInstalledPack(): Promise<void> {
  followOtherTabs();
  await catchUp();
  // Launch does not wait for this. What can't be removed now is tried again next time.
  withInstallLock(removeStrays).catch(noop);
}
