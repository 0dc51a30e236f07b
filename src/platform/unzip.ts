import { listContents, unzip as unzipArchive } from 'react-native-zip-archive';
import { packFile } from './files';
import { ZIP_FILE } from './pack-layout';
import { plainPath, unzippedDirectory } from './packs-directory';

export interface ZipEntry {
  path: string;
  /** Once unzipped, as the zip declares it. */
  size: number;
}

const zipPath = (folder: string): string => plainPath(packFile(`${folder}/${ZIP_FILE}`));

/** The table of contents of an install's zip. */
export function listZip(folder: string): Promise<ZipEntry[]> {
  return listContents(zipPath(folder));
}

/** Unzips an install's zip beside it, checking each entry's CRC. Resolves to the bytes that it wrote. */
export async function unzip(folder: string): Promise<number> {
  const target = unzippedDirectory(folder);
  await unzipArchive(zipPath(folder), plainPath(target));
  return target.size ?? 0;
}
