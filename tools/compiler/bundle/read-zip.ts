import { openAsBlob } from 'node:fs';
import { BlobReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

/** By path, a function that reads each file and checks its CRC. */
export type ZipFiles = ReadonlyMap<string, () => Promise<Uint8Array>>;

export async function readZip(zipPath: string): Promise<ZipFiles> {
  const zip = new ZipReader(new BlobReader(await openAsBlob(zipPath)), { useWebWorkers: false, checkSignature: true });
  const files = (await zip.getEntries()).filter((entry) => !entry.directory);
  return new Map(files.map((file) => [file.filename, () => file.getData(new Uint8ArrayWriter())]));
}
