import type * as contract from './lock';

export const withInstallLock: typeof contract.withInstallLock = async (task, signal) =>
  await navigator.locks.request('install', { signal }, task);
