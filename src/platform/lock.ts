import { Mutex } from 'es-toolkit/promise';

const mutex = new Mutex();

/**
 * Runs one task at a time on the installs' files, on the web across tabs too. `signal` gives up the wait
 * for another tab, which a phone never has.
 */
export async function withInstallLock<Result>(task: () => Promise<Result>, _signal?: AbortSignal): Promise<Result> {
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}
