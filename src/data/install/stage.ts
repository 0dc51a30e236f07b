import type { OpenPack } from '@/data/content/open-pack';
import { files } from '@/platform/files';
import type { PickedFile } from '@/platform/pick-file';
import { BUNDLE_SCHEMA_VERSION } from '@/schema/content-tables';
import type { Manifest } from '@/schema/manifest';
import type { BundleSource } from './bundle-source';
import { hasFault, installError } from './install-error';
import { FILE_TAG, stagingFolder, tagOf, zipPath } from './install-folders';
import { testOpenContent } from './open-content';
import { assertRoomFor, assertWithinLimit, explainFullDisk } from './space';
import { unpack } from './unpack';

export interface Progress {
  step: 'downloading' | 'copying' | 'verifying' | 'unpacking';
  /** The bundle's version, or the name of the file that it comes from. */
  label: string;
  bytes: number;
  totalBytes: number;
}

/** Throws once the player has cancelled, so that no further step starts. */
export type Report = (progress: Progress) => void;

const checksumOf = async (folder: string): Promise<string> => `sha256:${await files.sha256(zipPath(folder))}`;

/** After these, the bytes on disk are still good and the next attempt carries on from them. */
const isInterruption = (error: unknown): boolean =>
  hasFault(error, 'cancelled', 'offline', 'unreachable', 'silent', 'cut', 'serverError', 'webPage', 'noSpace');

async function inFolder(
  tag: string,
  neededBytes: number,
  stage: (folder: string) => Promise<OpenPack>,
): Promise<OpenPack> {
  const folder = await stagingFolder(tag);
  try {
    return await stage(folder);
  } catch (error) {
    const explained = await explainFullDisk(error, neededBytes);
    if (!isInterruption(error)) await files.remove(folder);
    throw explained;
  }
}

/** A bundle that was replaced under its manifest looks missing or damaged. A fresh manifest tells the two apart. */
async function wasReplaced(error: unknown, source: BundleSource, manifest: Manifest): Promise<boolean> {
  if (!hasFault(error, 'notFound', 'wrongSize', 'wrongChecksum')) return false;
  const latest = await source.fetchManifest().catch(() => manifest);
  return latest.checksum !== manifest.checksum;
}

/** Downloads, verifies, unpacks and test-opens a bundle in a folder of its own. The pack in use is not touched. */
export function stageDownload(source: BundleSource, manifest: Manifest, report: Report): Promise<OpenPack> {
  const { version, sizeBytes, unpackedBytes, checksum } = manifest;
  const at = (step: Progress['step'], bytes = sizeBytes): void =>
    report({ step, label: `version ${version}`, bytes, totalBytes: sizeBytes });

  return inFolder(tagOf(checksum), sizeBytes + unpackedBytes, async (folder) => {
    const path = zipPath(folder);
    assertWithinLimit(Math.max(sizeBytes, unpackedBytes));
    await assertRoomFor(sizeBytes - (await files.sizeOf(path)) + unpackedBytes);
    try {
      await source.downloadBundle(manifest.url, (bytes) => at('downloading', bytes), { path, sizeBytes });
      at('verifying');
      if ((await checksumOf(folder)) !== checksum) throw installError('wrongChecksum');
    } catch (error) {
      throw (await wasReplaced(error, source, manifest)) ? installError('replaced') : error;
    }

    at('unpacking');
    await unpack(folder, unpackedBytes);
    const content = await testOpenContent(folder);
    if (content.catalog.pack.id !== manifest.packId) {
      await content.database.destroy();
      throw installError('badDatabase', 'it belongs to another pack than the server announced.');
    }
    return { folder, manifest, installedAt: Date.now(), ...content };
  });
}

/** The same for a zip that the player chose. It comes with no manifest, so its entries' CRCs vouch for its bytes. */
export function stageFile(file: PickedFile, report: Report): Promise<OpenPack> {
  const at = (step: Progress['step'], bytes = file.size): void =>
    report({ step, label: file.name, bytes, totalBytes: file.size });

  // Until the zip has been read, the best guess is that it unpacks to its own size.
  return inFolder(FILE_TAG, file.size * 2, async (folder) => {
    assertWithinLimit(file.size);
    await assertRoomFor(file.size * 2);
    at('copying', 0);
    await file.copyTo(zipPath(folder));
    at('verifying');
    const [checksum, sizeBytes] = [await checksumOf(folder), await files.sizeOf(zipPath(folder))];
    at('unpacking');
    const unpackedBytes = await unpack(folder);
    const content = await testOpenContent(folder);
    const { id: packId, version } = content.catalog.pack;
    const manifest = {
      packId,
      version,
      schemaVersion: BUNDLE_SCHEMA_VERSION,
      sizeBytes,
      unpackedBytes,
      checksum,
      url: FILE_TAG,
    };
    return { folder, manifest, installedAt: Date.now(), ...content };
  });
}
