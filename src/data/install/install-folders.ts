import { sum } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';
import * as z from 'zod/mini';
import { files } from '@/platform/files';
import { UNZIPPED_DIRECTORY, ZIP_FILE } from '@/platform/pack-layout';
import { manifestSchema } from '@/schema/manifest';

/**
 * Each install has a folder named `<stamp>-<tag>`, and counts once its receipt is whole. The newest that counts is in
 * use. So writing the receipt is the one step that switches versions, and nothing is ever renamed or overwritten.
 */
const RECEIPT_FILE = 'receipt.json';
const RESUMABLE_FOR_MS = 7 * 24 * 60 * 60 * 1000;

/** The tag of a pack that came from a file. A download's tag is the start of its checksum. */
export const FILE_TAG = 'file';

const receiptSchema = z.object({ manifest: manifestSchema, installedAt: z.number() });

export type Receipt = z.infer<typeof receiptSchema>;
export type Install = Receipt & { folder: string };

export const zipPath = (folder: string): string => `${folder}/${ZIP_FILE}`;
export const tagOf = (checksum: string): string => checksum.replace('sha256:', '').slice(0, 16);
const stampOf = (folder: string): number => Number.parseInt(folder, 10) || 0;

async function foldersNewestFirst(): Promise<string[]> {
  return (await files.listFolders()).sort((a, b) => stampOf(b) - stampOf(a));
}

export async function findCurrentInstall(): Promise<Install | null> {
  for (const folder of await foldersNewestFirst()) {
    const text = await files.readText(`${folder}/${RECEIPT_FILE}`);
    const [, receipt] = attempt(() => receiptSchema.parse(JSON.parse(text ?? '')));
    if (receipt) return { ...receipt, folder };
  }
  return null;
}

export async function writeReceipt(folder: string, receipt: Receipt): Promise<void> {
  const file = await files.openAppender(`${folder}/${RECEIPT_FILE}`);
  try {
    await file.write(new TextEncoder().encode(JSON.stringify(receipt)));
  } finally {
    await file.close();
  }
}

/** The room that game data takes: the unpacked install, and any unfinished download. */
export async function gameDataBytes({ manifest }: Receipt): Promise<number> {
  const zips = await Promise.all((await files.listFolders()).map((folder) => files.sizeOf(zipPath(folder))));
  return manifest.unpackedBytes + sum(zips);
}

async function isResumable(folder: string): Promise<boolean> {
  const isRecent = Date.now() - stampOf(folder) < RESUMABLE_FOR_MS;
  return isRecent && !folder.endsWith(FILE_TAG) && (await files.sizeOf(zipPath(folder))) > 0;
}

/**
 * Removes everything but the install in use and the zip of one unfinished download, whose folder it returns.
 * The caller holds the install lock.
 */
export async function removeStrays(): Promise<string | null> {
  const current = await findCurrentInstall();
  let unfinished: string | null = null;
  for (const [position, folder] of (await foldersNewestFirst()).entries()) {
    if (folder === current?.folder) {
      await files.remove(zipPath(folder));
    } else if (position === 0 && (await isResumable(folder))) {
      await files.remove(`${folder}/${UNZIPPED_DIRECTORY}`);
      await files.remove(`${folder}/${RECEIPT_FILE}`);
      unfinished = folder;
    } else {
      await files.remove(folder);
    }
  }
  return unfinished;
}

/** The folder to install into: the unfinished download with this tag, or a new one. */
export async function stagingFolder(tag: string): Promise<string> {
  const [newest = ''] = await foldersNewestFirst();
  const unfinished = await removeStrays();
  if (unfinished?.endsWith(`-${tag}`)) return unfinished;
  if (unfinished) await files.remove(unfinished);
  // Later than every other install, even when the clock has been set back.
  return `${Math.max(Date.now(), stampOf(newest) + 1)}-${tag}`;
}
