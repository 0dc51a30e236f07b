import { createHash } from 'node:crypto';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';
import { CONTENT_DATABASE_FILE, type Manifest } from '@/schema/manifest';

/** 1 January 2000 as MS-DOS writes it, so that neither the clock nor the time zone reaches the zip. */
const FIXED_DATE = ((20 << 9) | (1 << 5) | 1) << 16;

/** Zips files of a folder, holding one in memory at a time. */
export async function writeZip(
  zipPath: string,
  folder: string,
  paths: string[],
  onFile: (done: number) => void,
): Promise<Pick<Manifest, 'sizeBytes' | 'unpackedBytes' | 'checksum'>> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  let unpackedBytes = 0;
  const file = await open(zipPath, 'w');
  try {
    const output = new WritableStream<Uint8Array>({
      async write(chunk) {
        hash.update(chunk);
        sizeBytes += chunk.length;
        await file.writeFile(chunk);
      },
    });
    const zip = new ZipWriter(output, {
      // With sizes in each entry's header, a streaming reader need not guess where the entry ends.
      dataDescriptor: false,
      extendedTimestamp: false,
      rawLastModDate: FIXED_DATE,
      useWebWorkers: false,
    });
    for (const [index, path] of paths.entries()) {
      const bytes = await readFile(join(folder, path));
      unpackedBytes += bytes.length;
      // WebP does not deflate any further.
      await zip.add(path, new Uint8ArrayReader(bytes), { level: path === CONTENT_DATABASE_FILE ? 6 : 0 });
      onFile(index + 1);
    }
    await zip.close();
    await file.sync();
  } finally {
    await file.close();
  }
  return { sizeBytes, unpackedBytes, checksum: `sha256:${hash.digest('hex')}` };
}
