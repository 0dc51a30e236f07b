import { noop, throttle } from 'es-toolkit/function';
import { atom, getDefaultStore } from 'jotai';
import type { OpenPack } from '@/data/content/open-pack';
import { contentOrigin } from '@/platform/content-origin';
import { files } from '@/platform/files';
import { withInstallLock } from '@/platform/lock';
import type { PickedFile } from '@/platform/pick-file';
import type { PackInfo } from '@/schema/catalog';
import type { Manifest } from '@/schema/manifest';
import type { BundleSource } from './bundle-source';
import { fixtureSource } from './fixture-source';
import { httpSource } from './http-source';
import { assertNotCancelled, InstallError, installError, reasonOf } from './install-error';
import { removeStrays } from './install-folders';
import { activate, catchUp, currentPack } from './installed-pack';
import { explainFullDisk } from './space';
import { stageDownload, stageFile, type Progress, type Report } from './stage';

export type InstallStatus =
  | { state: 'idle' | 'starting' | 'cancelling' | 'cancelled' | 'upToDate' }
  | { state: 'available' | 'installed'; manifest: Manifest }
  | { state: 'working'; progress: Progress }
  | { state: 'failed'; error: InstallError; retry: () => Promise<void> };

/** Asked before one pack gives way to another with a different id. */
export type ConfirmSwitch = (from: PackInfo, to: PackInfo) => Promise<boolean>;

export const installStatusAtom = atom<InstallStatus>({ state: 'idle' });

export const isBusy = ({ state }: InstallStatus): boolean => ['starting', 'working', 'cancelling'].includes(state);

const PROGRESS_INTERVAL_MS = 100;

const setStatus = (status: InstallStatus): void => getDefaultStore().set(installStatusAtom, status);

function source(signal: AbortSignal): BundleSource {
  const origin = contentOrigin();
  return 'fixture' in origin ? fixtureSource(origin.fixture) : httpSource(origin.manifestUrl, signal);
}

/** A fast link delivers hundreds of pieces a second, far more than are worth drawing. */
const showProgress = throttle((progress: Progress) => setStatus({ state: 'working', progress }), PROGRESS_INTERVAL_MS);

function reporter(signal: AbortSignal): Report {
  return (progress) => {
    assertNotCancelled(signal);
    showProgress(progress);
  };
}

let running: { done: Promise<void>; cancellation: AbortController } | null = null;

/** Runs one job at a time: asking again meanwhile joins the one that runs. The outcome goes to the status atom. */
function run(job: (signal: AbortSignal) => Promise<InstallStatus>): Promise<void> {
  if (running) return running.done;
  const cancellation = new AbortController();
  const { signal } = cancellation;

  function failed(cause: unknown): InstallStatus {
    if (signal.aborted) return { state: 'cancelled' };
    const error = cause instanceof InstallError ? cause : installError('storage', reasonOf(cause));
    return { state: 'failed', error, retry: () => run(job) };
  }

  async function tidyJob(): Promise<InstallStatus> {
    try {
      // Another tab may have installed something while this one waited for the lock.
      await catchUp();
      return await job(signal);
    } finally {
      await removeStrays().catch(noop);
    }
  }

  setStatus({ state: 'starting' });
  const done = withInstallLock(tidyJob, signal)
    .catch(failed)
    .then((outcome) => {
      running = null;
      showProgress.cancel();
      setStatus(outcome);
    });
  running = { done, cancellation };
  return done;
}

/** Ends the running job: a download at once, with its bytes kept for the next try, and any other step when it is over. */
export function cancelInstall(): void {
  if (!running) return;
  showProgress.cancel();
  setStatus({ state: 'cancelling' });
  running.cancellation.abort();
}

async function switchTo(staged: OpenPack, signal: AbortSignal, confirm?: ConfirmSwitch): Promise<InstallStatus> {
  const [from, to] = [currentPack()?.catalog.pack, staged.catalog.pack];
  try {
    assertNotCancelled(signal);
    if (from && from.id !== to.id && !(await confirm?.(from, to))) return { state: 'idle' };
    await activate(staged);
    files.askToKeep();
    return from ? { state: 'installed', manifest: staged.manifest } : { state: 'idle' };
  } catch (error) {
    throw await explainFullDisk(error, staged.manifest.sizeBytes + staged.manifest.unpackedBytes);
  } finally {
    if (currentPack() !== staged) {
      await staged.database.destroy();
      await files.remove(staged.folder);
    }
  }
}

async function downloadLatest(signal: AbortSignal, confirm?: ConfirmSwitch): Promise<InstallStatus> {
  const from = source(signal);
  return switchTo(await stageDownload(from, await from.fetchManifest(), reporter(signal)), signal, confirm);
}

/** The first load. Does nothing when a pack turns out to be installed. */
export function installIfMissing(): Promise<void> {
  return run(async (signal) => (currentPack() ? { state: 'idle' } : downloadLatest(signal)));
}

/** Fetches only the manifest. */
export function checkForUpdate(): Promise<void> {
  return run(async (signal) => {
    const manifest = await source(signal).fetchManifest();
    return manifest.checksum === currentPack()?.manifest.checksum
      ? { state: 'upToDate' }
      : { state: 'available', manifest };
  });
}

/** Installs what the source has now: an update, or the same bundle afresh. */
export function installLatest(confirm: ConfirmSwitch): Promise<void> {
  return run((signal) => downloadLatest(signal, confirm));
}

export function installFromFile(file: PickedFile, confirm?: ConfirmSwitch): Promise<void> {
  return run(async (signal) => switchTo(await stageFile(file, reporter(signal)), signal, confirm));
}

/** Forgets the outcome of the last job, so that a screen does not open on old news. */
export function dismissOutcome(): void {
  if (!running) setStatus({ state: 'idle' });
}
