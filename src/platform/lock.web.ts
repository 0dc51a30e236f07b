import type * as contract from './lock';

export const withInstallLock: typeof contract.withInstallLock = async (task) =>
  await navigator.locks.request('install', task);
