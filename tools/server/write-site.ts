import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { MANIFEST_FILE, type Manifest } from '@/schema/manifest';
import { listFiles } from './list-files';
import { readManifest, renderIndexPage, type Site } from './site';
import { INDEX_FILE, PACK_FOLDER, SERVICE_WORKER_FILE } from './site-layout';

/** Whoever downloads the file meanwhile gets the whole of the old one or of the new one. */
async function replaceFile(path: string, write: (draft: string) => Promise<void>): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await write(`${path}.partial`);
  await rename(`${path}.partial`, path);
}

async function assertNotAnotherSite(folder: string): Promise<void> {
  const page = join(folder, INDEX_FILE);
  if (existsSync(page) && !(await readFile(page, 'utf8')).includes('name="bundle-bytes"')) {
    throw new Error(`${page} belongs to another site. Choose an empty folder.`);
  }
}

/**
 * Writes a static site, or updates one that is live: a file is written after the files that it names, and the files of
 * earlier versions stay for the tabs and downloads that still need them.
 */
export async function writeSite(site: Site, folder: string): Promise<Manifest> {
  await assertNotAnotherSite(folder);
  const manifest = await readManifest(site.pack);
  const page = await renderIndexPage(site);
  const copy = (from: string, path: string): Promise<void> =>
    replaceFile(join(folder, path), (draft) => copyFile(from, draft));
  const write = (text: string, path: string): Promise<void> =>
    replaceFile(join(folder, path), (draft) => writeFile(draft, text));

  const bundle = basename(manifest.url);
  await copy(join(site.pack, bundle), join(PACK_FOLDER, bundle));

  const appFiles = listFiles(site.webApp).filter((path) => path !== INDEX_FILE);
  const workerFiles = appFiles.filter((path) => path.startsWith(SERVICE_WORKER_FILE));
  for (const path of appFiles) if (!workerFiles.includes(path)) await copy(join(site.webApp, path), path);

  // Hosts without rewrite rules answer an unknown path with 404.html, and GitHub Pages hides _expo without .nojekyll.
  await write('', '.nojekyll');
  await write(page, '404.html');
  await write(page, INDEX_FILE);
  for (const path of workerFiles) await copy(join(site.webApp, path), path);

  await write(JSON.stringify({ ...manifest, url: bundle }, null, 2), join(PACK_FOLDER, MANIFEST_FILE));
  return manifest;
}
