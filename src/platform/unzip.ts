import { Paths } from 'expo-file-system';
import { cancel, listContents, unzip as unzipArchive } from 'react-native-zip-archive';
import { packFile } from './files';
import { ZIP_FILE } from './pack-layout';
import { plainPath, unzippedDirectory } from './packs-directory';

export interface ZipEntry {
  path: string;
  /** Once unzipped, as the zip declares it. */
  size: number;
}

const WATCH_INTERVAL_MS = 250;

const zipPath = (folder: string): string => plainPath(packFile(`${folder}/${ZIP_FILE}`));

/** The table of contents of an install's zip. */
export function listZip(folder: string): Promise<ZipEntry[]> {
  return listContents(zipPath(folder));
}

/**
 * Unzips an install's zip beside it, checking each entry's CRC. Resolves to the bytes that it wrote, and stops early
 * once they pass `mostBytes`.
 */
export async function unzip(folder: string, mostBytes: number): Promise<number> {
  const target = unzippedDirectory(folder);
  const writtenBytes = (): number => target.size ?? 0;
  const freeAtStart = Paths.availableDiskSpace;
  // The library trusts the sizes that a zip declares. Free space is asked first, as adding up a folder takes a while.
  const watch = setInterval(() => {
    if (freeAtStart - Paths.availableDiskSpace > mostBytes && writtenBytes() > mostBytes) void cancel();
  }, WATCH_INTERVAL_MS);
  try {
    // Not with the library's `signal`, which rejects while files are still being written.
    await unzipArchive(zipPath(folder), plainPath(target));
  } catch (error) {
    if (writtenBytes() <= mostBytes) throw error;
  } finally {
    clearInterval(watch);
  }
  return writtenBytes();
}
