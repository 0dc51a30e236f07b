import { rmSync } from 'node:fs';
import { mkdir, mkdtemp, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BUNDLE_SCHEMA_VERSION } from '@/schema/content-tables';
import { MANIFEST_FILE, type Manifest } from '@/schema/manifest';
import { stageBundle, type StageOptions } from './bundle/stage-bundle';
import { writeZip } from './bundle/zip';
import { checkPack, type CheckOptions, type CheckResult } from './check-pack';
import type { PackContent } from './content/compile-content';
import { PackError } from './problems';

export type BuildOptions = CheckOptions & StageOptions;

export interface WrittenPack {
  manifest: Manifest;
  bundlePath: string;
}

export type BuildResult = CheckResult & WrittenPack;

/** Checks a source and writes its bundle and manifest. Rejects with a `PackError` when the source has errors. */
export async function buildPack(
  sourceFolder: string,
  outFolder: string,
  options: BuildOptions = {},
): Promise<BuildResult> {
  const checked = await checkPack(sourceFolder, options);
  if (!checked.content) throw new PackError(checked.problems);
  return { ...checked, ...(await writePack(checked.content, outFolder, options)) };
}

/**
 * Makes everything in a staging folder, then moves the bundle into place and the manifest after it. A bundle's name
 * carries its checksum, so whenever this stops, the manifest in `outFolder` names a whole bundle that matches it.
 */
export async function writePack(
  content: PackContent,
  outFolder: string,
  options: StageOptions = {},
): Promise<WrittenPack> {
  await mkdir(outFolder, { recursive: true });
  const staging = await mkdtemp(join(outFolder, '.building-'));
  const cleanUp = (): void => rmSync(staging, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', cleanUp);
  try {
    const paths = await stageBundle(content, staging, options);
    const zipPath = join(staging, 'bundle.zip');
    const zip = await writeZip(zipPath, staging, paths, (done) =>
      options.onProgress?.({ step: 'Zipping', done, total: paths.length }),
    );
    const { id, version } = content.documents.catalog.pack;
    const url = bundleName(version, zip.checksum);
    const manifest: Manifest = { packId: id, version, schemaVersion: BUNDLE_SCHEMA_VERSION, ...zip, url };
    await writeFile(join(staging, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);
    await rename(zipPath, join(outFolder, url));
    await rename(join(staging, MANIFEST_FILE), join(outFolder, MANIFEST_FILE));
    return { manifest, bundlePath: join(outFolder, url) };
  } finally {
    process.off('exit', cleanUp);
    cleanUp();
  }
}

function bundleName(version: string, checksum: string): string {
  return `bundle-${version.replace(/[^\w.-]+/g, '-')}-${checksum.replace('sha256:', '').slice(0, 8)}.zip`;
}
