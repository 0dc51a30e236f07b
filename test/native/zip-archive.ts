// The native half of react-native-zip-archive. It checks CRCs as the phones do, but trusts paths and declared sizes,
// so that the tests show the installer's own checks.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';
import { saveStream } from './file-system';
import { phone } from './phone';

const OPTIONS = { decodeStrings: false, validateEntrySizes: false };

let isCancelled = false;

async function* checkedBytes(entry: Entry, zip: ZipFile): AsyncGenerator<Uint8Array> {
  let crc = 0;
  for await (const bytes of await zip.openReadStreamPromise(entry)) {
    // As on iOS. Android looks only between entries.
    if (isCancelled) throw new Error('Operation cancelled');
    crc = crc32(bytes, crc);
    yield bytes;
    await phone().whileUnzipping?.();
  }
  if (crc !== entry.crc32) throw new Error(`Invalid CRC for file: ${entry.fileName}`);
}

export default {
  addListener() {},
  removeListeners() {},

  async cancel(): Promise<void> {
    isCancelled = true;
  },

  async listContents(path: string): Promise<object[]> {
    const entries: object[] = [];
    for await (const entry of (await openPromise(path, OPTIONS)).eachEntry()) {
      entries.push({ path: String(entry.fileName), size: entry.uncompressedSize });
    }
    return entries;
  },

  async unzip(path: string, folder: string): Promise<string> {
    isCancelled = false;
    const zip = await openPromise(path, OPTIONS);
    for await (const entry of zip.eachEntry()) {
      const name = String(entry.fileName);
      if (name.endsWith('/')) continue;
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      await saveStream(checkedBytes(entry, zip), join(folder, name));
    }
    return folder;
  },
};
