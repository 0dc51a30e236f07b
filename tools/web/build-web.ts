import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { listFiles } from '../server/list-files';
import { PAGE_POLICY } from '../server/security-headers';
import { INDEX_FILE } from '../server/site-layout';
import { runExpo } from '../workspace/expo';
import { bundleScript } from './bundle-script';
import { writeServiceWorker } from './write-service-worker';

const COMPRESSIBLE = /\.(js|css|json|svg|ttf|wasm|webmanifest)$/;

/** Brotli's best quality would add seconds to every rebuild. */
const BROTLI_QUALITY = 5;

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
  await writeServiceWorker(folder);

  const compressible = listFiles(folder).filter((path) => COMPRESSIBLE.test(path));
  await Promise.all(compressible.map((path) => precompress(join(folder, path))));
}
