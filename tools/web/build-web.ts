import { createHash } from 'node:crypto';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build, type BuildOptions } from 'esbuild';
import type { PrecacheEntry } from 'serwist';
import { listFiles } from '../server/list-files';
import { PAGE_POLICY } from '../server/security-headers';
import { INDEX_FILE, SERVICE_WORKER_FILE } from '../server/site-layout';
import { runExpo } from '../workspace/expo';
import { ROOT } from '../workspace/folders';

const COMPRESSIBLE = /\.(js|css|json|svg|ttf|wasm|webmanifest)$/;

/** Brotli's best quality would add seconds to every rebuild. */
const BROTLI_QUALITY = 5;

async function bundleScript(entry: string, outfile: string, options: BuildOptions = {}): Promise<void> {
  await build({ entryPoints: [join(ROOT, entry)], outfile, bundle: true, minify: true, target: 'es2022', ...options });
}

async function describeForCache(folder: string, path: string): Promise<PrecacheEntry> {
  const content = await readFile(join(folder, path));
  const revision = createHash('sha256').update(content).digest('base64');
  const url = `/${path.replaceAll(sep, '/')}`;
  // The digest keeps a half-uploaded site out of the cache. The page has none: it is finished when it is served.
  return path === INDEX_FILE ? { url, revision } : { url, revision, integrity: `sha256-${revision}` };
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

/** Writes the production web app, which is the same for every pack. */
export async function buildWeb(folder: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  await rm(join(folder, 'metadata.json'));

  const page = join(folder, INDEX_FILE);
  await writeFile(page, (await readFile(page, 'utf8')).replace('%CONTENT_SECURITY_POLICY%', PAGE_POLICY));

  const sqlite = createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  await copyFile(sqlite, join(folder, 'sqlite3.wasm'));
  await bundleScript('src/platform/storage.worker.ts', join(folder, 'storage.worker.js'), { format: 'esm' });
  await bundleScript('tools/web/register-service-worker.ts', join(folder, 'register-sw.js'));

  const appFiles = await Promise.all(listFiles(folder).map((path) => describeForCache(folder, path)));
  await bundleScript('tools/web/service-worker.ts', join(folder, SERVICE_WORKER_FILE), {
    define: { APP_FILES: JSON.stringify(appFiles) },
  });

  const compressible = listFiles(folder).filter((path) => COMPRESSIBLE.test(path));
  await Promise.all(compressible.map((path) => precompress(join(folder, path))));
}
