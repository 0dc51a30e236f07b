import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { createCRC32, type IHasher } from 'hash-wasm';
import { CONTENT_DATABASE_FILE } from '@/schema/manifest';
import { ZIP_FILE } from '../pack-layout';
import type { ZipEntry } from '../unzip';
import { chunksOf, packPath, unzippedPath, withHandle, writeAll, type AccessHandle } from './opfs';
import { IMAGE_INDEX_FILE, IMAGES_FILE, type ImageIndex } from './pack-images';
import { dataOffset, readDirectory, type DirectoryEntry } from './zip-directory';

function inflate(chunks: Iterator<Uint8Array<ArrayBuffer>>, write: (bytes: Uint8Array) => void): Promise<void> {
  const compressed = new ReadableStream<BufferSource>({
    pull(controller) {
      const { done, value } = chunks.next();
      if (done) controller.close();
      else controller.enqueue(value.slice());
    },
  });
  return compressed.pipeThrough(new DecompressionStream('deflate-raw')).pipeTo(new WritableStream({ write }));
}

async function extract(
  zip: AccessHandle,
  entry: DirectoryEntry,
  crc: IHasher,
  target: AccessHandle,
  at: number,
): Promise<void> {
  let written = 0;
  function write(bytes: Uint8Array): void {
    if (written + bytes.length > entry.size) throw new Error(`"${entry.path}" holds more bytes than it declares.`);
    writeAll(target, bytes, at + written);
    crc.update(bytes);
    written += bytes.length;
  }

  crc.init();
  const chunks = chunksOf(zip, dataOffset(zip, entry), entry.compressedSize);
  if (entry.isDeflated) await inflate(chunks, write);
  else for (const chunk of chunks) write(chunk);
  if (written !== entry.size || Number.parseInt(crc.digest('hex'), 16) !== entry.crc) {
    throw new Error(`"${entry.path}" fails its CRC check.`);
  }
}

/** Writes the entries end to end into one file, and says where each one lies. */
async function extractInto(path: string, zip: AccessHandle, entries: DirectoryEntry[]): Promise<ImageIndex> {
  const crc = await createCRC32();
  return withHandle(path, async (target) => {
    // Claims the whole quota in one request.
    target.truncate(sumBy(entries, ({ size }) => size));
    const index: ImageIndex = [];
    let at = 0;
    for (const entry of entries) {
      await extract(zip, entry, crc, target, at);
      index.push([entry.path, [at, entry.size]]);
      at += entry.size;
    }
    return index;
  });
}

export function listZip(folder: string): Promise<ZipEntry[]> {
  return withHandle(packPath(`${folder}/${ZIP_FILE}`), (zip) =>
    readDirectory(zip).map(({ path, size }) => ({ path, size })),
  );
}

/** A browser takes milliseconds to create a file and a pack has thousands of images, so they share one. */
export function unzip(folder: string): Promise<number> {
  return withHandle(packPath(`${folder}/${ZIP_FILE}`), async (zip) => {
    const entries = readDirectory(zip);
    const [database, images] = partition(entries, ({ path }) => path === CONTENT_DATABASE_FILE);
    await extractInto(unzippedPath(folder, CONTENT_DATABASE_FILE), zip, database);
    const index = await extractInto(unzippedPath(folder, IMAGES_FILE), zip, images);
    const indexBytes = new TextEncoder().encode(JSON.stringify(index));
    await withHandle(unzippedPath(folder, IMAGE_INDEX_FILE), (handle) => writeAll(handle, indexBytes, 0));
    return sumBy(entries, ({ size }) => size);
  });
}
