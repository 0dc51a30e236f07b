import type * as contract from './network';

export const request: typeof contract.request = (url, headers, signal) =>
  fetch(url, { headers, signal, cache: 'no-store' });

export const isOffline: typeof contract.isOffline = async () => !navigator.onLine;

export const onReconnect: typeof contract.onReconnect = (listener) => {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
};
