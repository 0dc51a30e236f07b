import { Mutex } from 'es-toolkit/promise';

const mutex = new Mutex();

/** Runs one task at a time on the installs' files, on the web across tabs too. */
export async function withInstallLock<Result>(task: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}
