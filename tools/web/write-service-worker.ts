import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import type { PrecacheEntry } from 'serwist';
import { listFiles } from '../server/list-files';
import { INDEX_FILE, SERVICE_WORKER_FILE } from '../server/site-layout';
import { bundleScript } from './bundle-script';

async function describeForCache(folder: string, path: string): Promise<PrecacheEntry> {
  const content = await readFile(join(folder, path));
  const revision = createHash('sha256').update(content).digest('base64');
  const url = `/${path.replaceAll(sep, '/')}`;
  // The digest keeps a half-uploaded site out of the cache. The page has none: it is finished when it is served.
  return path === INDEX_FILE ? { url, revision } : { url, revision, integrity: `sha256-${revision}` };
}

/** Adds a service worker that keeps every file now in the folder for offline use. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const appFiles = await Promise.all(listFiles(folder).map((path) => describeForCache(folder, path)));
  await bundleScript('tools/web/service-worker.ts', join(folder, SERVICE_WORKER_FILE), {
    define: { APP_FILES: JSON.stringify(appFiles) },
  });
}
