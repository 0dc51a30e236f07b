import { wrap, type Remote } from 'comlink';
import { once } from 'es-toolkit/function';
import type { StorageApi } from './storage.worker';

// Both are set by public/start-storage.js.
declare const storageWorker: Worker;
declare const storageWorkerFailure: Promise<unknown>;

const connect = once(() => wrap<StorageApi>(storageWorker));

/** The web's files and databases, which live in a worker because only a worker can read a file synchronously. */
export function storage(): Remote<StorageApi> {
  if (!isSecureContext) {
    throw new Error('Browsers let a site store data only over https or on localhost. Open the app at such an address.');
  }
  return connect();
}

/** A call to a worker that failed to load would wait for ever, so the launch asks this first. */
export async function assertStorageWorks(): Promise<void> {
  const failure = storageWorkerFailure.then(() => 'A part of the app did not load. Check the connection and reload.');
  const problem = await Promise.race([storage().findProblem(), failure]);
  if (problem !== null) throw new Error(problem);
}
