import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MANIFEST_FILE } from '@/schema/manifest';
import { formatProblem } from '../compiler/problems';
import type { Site } from '../server/site';
import { SAMPLE_PACK_FOLDER, WEB_APP_FOLDER } from '../workspace/folders';

function built(folder: string): string {
  if (!existsSync(folder)) throw new Error(`${folder} is missing. In a checkout, run "npm run build" first.`);
  return folder;
}

async function compileForThisRun(source: string): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), 'creature-reference-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  console.log(`Building ${source}…`);
  // A pack that is built already should not wait for the compiler to load.
  const { buildPack } = await import('../compiler/build-pack');
  const { problems } = await buildPack(source, folder);
  for (const problem of problems) console.error(formatProblem(problem));
  return folder;
}

/** The web app with the pack that `--pack` names. */
export async function prepareSite(pack: string | undefined): Promise<Site> {
  const webApp = built(WEB_APP_FOLDER);
  if (pack === undefined) return { webApp, pack: built(SAMPLE_PACK_FOLDER) };
  const isBuilt = existsSync(join(pack, MANIFEST_FILE)) && !existsSync(join(pack, 'pack.json'));
  return { webApp, pack: isBuilt ? pack : await compileForThisRun(pack) };
}
