// The native half of react-native-zip-archive. It checks CRCs as the phones do, but trusts paths and declared sizes,
// so that the tests show the installer's own checks.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { open, type Entry, type Options, type ZipFile } from 'yauzl';
import { saveStream } from './file-system';

const OPTIONS = { lazyEntries: true, decodeStrings: false, validateEntrySizes: false, autoClose: false };

async function eachEntry(path: string, visit: (entry: Entry, zip: ZipFile) => unknown): Promise<void> {
  const zip = await promisify<string, Options, ZipFile>(open)(path, OPTIONS);
  await new Promise((resolve, reject) => {
    zip.on('entry', (entry) => Promise.resolve(visit(entry, zip)).then(() => zip.readEntry(), reject));
    zip.on('end', resolve).on('error', reject).readEntry();
  }).finally(() => zip.close());
}

async function* checkedBytes(entry: Entry, zip: ZipFile): AsyncGenerator<Uint8Array> {
  let crc = 0;
  for await (const bytes of await promisify(zip.openReadStream.bind(zip))(entry)) {
    crc = crc32(bytes, crc);
    yield bytes;
  }
  if (crc !== entry.crc32) throw new Error(`Invalid CRC for file: ${entry.fileName}`);
}

export default {
  addListener() {},
  removeListeners() {},

  async listContents(path: string): Promise<object[]> {
    const entries: object[] = [];
    await eachEntry(path, (entry) => entries.push({ path: String(entry.fileName), size: entry.uncompressedSize }));
    return entries;
  },

  async unzip(path: string, folder: string): Promise<string> {
    await eachEntry(path, async (entry, zip) => {
      const name = String(entry.fileName);
      if (name.endsWith('/')) return;
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      await saveStream(checkedBytes(entry, zip), join(folder, name));
    });
    return folder;
  },
};
