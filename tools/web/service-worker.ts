import { type PrecacheEntry, Serwist } from 'serwist';
import { FILE_PATHS, INDEX_FILE } from '../server/site-layout';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

/** The part of a service worker's scope in use here; its own type library clashes with the DOM's. */
declare const self: {
  clients: { matchAll(options: { type: 'window'; includeUncontrolled: true }): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'message', listener: (event: { waitUntil(work: Promise<void>): void }) => void): void;
};

new Serwist({
  precacheEntries: APP_FILES,
  precacheOptions: { navigateFallback: `/${INDEX_FILE}`, navigateFallbackDenylist: [FILE_PATHS] },
  clientsClaim: true,
}).addEventListeners();

async function takeOverIfOneTab(): Promise<void> {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (tabs.length === 1) await self.skipWaiting();
}

// The only message is a tab's word that it has just launched, and so has nothing to lose by a reload.
self.addEventListener('message', (event) => event.waitUntil(takeOverIfOneTab()));
