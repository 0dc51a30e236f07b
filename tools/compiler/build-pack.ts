import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BUNDLE_SCHEMA_VERSION, MANIFEST_FILE, type Manifest } from '@/schema/manifest';
import { stageBundle, type ProgressListener } from './bundle/stage-bundle';
import { writeZip } from './bundle/zip';
import { checkPack, type CheckResult } from './check-pack';
import { PackError } from './problems';

export interface BuildOptions {
  onProgress?: ProgressListener;
}

export interface BuildResult extends CheckResult {
  manifest: Manifest;
  bundlePath: string;
}

/** Writes a bundle and then its manifest. Rejects with a `PackError` when the source has errors. */
export async function buildPack(
  sourceFolder: string,
  outFolder: string,
  options: BuildOptions = {},
): Promise<BuildResult> {
  const { onProgress = () => {} } = options;
  const checked = await checkPack(sourceFolder);
  const { content } = checked;
  if (!content) throw new PackError(checked.problems);

  await mkdir(outFolder, { recursive: true });
  const staging = await mkdtemp(join(outFolder, '.building-'));
  try {
    const paths = await stageBundle(content, staging, onProgress);
    const zipPath = join(staging, 'bundle.zip');
    let done = 0;
    const zip = await writeZip(zipPath, staging, paths, () =>
      onProgress({ step: 'Zipping', done: ++done, total: paths.length }),
    );
    const { id, version } = content.documents.catalog.pack;
    const url = `bundle-${version.replace(/[^\w.-]+/g, '-')}-${zip.checksum.slice(7, 15)}.zip`;
    const manifest: Manifest = { packId: id, version, schemaVersion: BUNDLE_SCHEMA_VERSION, ...zip, url };
    await writeFile(join(staging, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);
    await rename(zipPath, join(outFolder, url));
    await rename(join(staging, MANIFEST_FILE), join(outFolder, MANIFEST_FILE));
    return { ...checked, manifest, bundlePath: join(outFolder, url) };
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
