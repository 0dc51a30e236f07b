// The native half of expo-file-system on real files. It refuses what the phones refuse, such as deleting nothing.
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phone } from './phone';

const uriOf = (path: string): string => pathToFileURL(path).href;
const statOf = (path: string): fs.Stats | undefined => fs.statSync(path, { throwIfNoEntry: false });
const childrenOf = (path: string): string[] => fs.readdirSync(path).map((name) => join(path, name));

function bytesUnder(path: string): number {
  const stat = fs.statSync(path);
  return stat.isDirectory() ? childrenOf(path).reduce((sum, child) => sum + bytesUnder(child), 0) : stat.size;
}

/** One file at a time, so that a kill can leave a folder half removed. */
function removeTree(path: string): void {
  const isDirectory = fs.lstatSync(path).isDirectory();
  if (isDirectory) childrenOf(path).forEach(removeTree);
  phone().step(`remove ${basename(path)}`);
  (isDirectory ? fs.rmdirSync : fs.unlinkSync)(path);
}

export async function saveStream(source: AsyncIterable<Uint8Array>, path: string): Promise<void> {
  phone().step(`create ${basename(path)}`);
  fs.writeFileSync(path, '');
  for await (const bytes of source) phone().write(basename(path), bytes, (part) => fs.appendFileSync(path, part));
}

class Entry {
  protected readonly path: string;

  constructor(uri: string) {
    this.path = fileURLToPath(uri).replace(/\/$/, '');
  }

  validatePath(): void {}

  delete(): void {
    removeTree(this.path);
  }
}

class FileSystemFile extends Entry {
  get uri(): string {
    return uriOf(this.path);
  }

  get exists(): boolean {
    return statOf(this.path)?.isFile() ?? false;
  }

  get size(): number {
    return statOf(this.path)?.size ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    phone().step(`create ${basename(this.path)}`);
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  async text(): Promise<string> {
    return fs.readFileSync(this.path, 'utf8');
  }

  async write(content: string | Uint8Array): Promise<void> {
    this.writeSync(content);
  }

  writeSync(content: string | Uint8Array): void {
    fs.writeFileSync(this.path, '');
    phone().write(basename(this.path), Buffer.from(content), (part) => fs.appendFileSync(this.path, part));
  }

  open(mode: string): { writeBytesSync(bytes: Uint8Array): void; close(): void } {
    if (mode !== 'wa') throw new Error('The stand-in opens files only to append.');
    const descriptor = fs.openSync(this.path, fs.constants.O_WRONLY | fs.constants.O_APPEND);
    const { openHandles } = phone();
    const handle = {
      writeBytesSync: (bytes: Uint8Array) =>
        phone().write(basename(this.path), bytes, (part) => fs.writeSync(descriptor, part)),
      close: () => void (openHandles.delete(handle) && fs.closeSync(descriptor)),
    };
    openHandles.add(handle);
    return handle;
  }

  async copy(target: FileSystemFile, { overwrite = false } = {}): Promise<void> {
    if (target.exists && !overwrite) throw new Error('The destination already exists.');
    await saveStream(fs.createReadStream(this.path), target.path);
  }

  async digest(algorithm: string): Promise<string> {
    const hash = createHash(algorithm);
    for await (const bytes of fs.createReadStream(this.path)) hash.update(bytes);
    return hash.digest('hex');
  }
}

class FileSystemDirectory extends Entry {
  get uri(): string {
    return `${uriOf(this.path)}/`;
  }

  get exists(): boolean {
    return statOf(this.path)?.isDirectory() ?? false;
  }

  get size(): number | null {
    return this.exists ? bytesUnder(this.path) : null;
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error('The directory already exists.');
    phone().step(`create ${basename(this.path)}`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  createFile(name: string): FileSystemFile {
    const file = new FileSystemFile(uriOf(join(this.path, name)));
    file.create();
    return file;
  }

  listAsRecords(): { isDirectory: boolean; uri: string }[] {
    return childrenOf(this.path).map((path) => ({ isDirectory: fs.statSync(path).isDirectory(), uri: uriOf(path) }));
  }
}

async function pick(): Promise<{ uri: string }> {
  const { picked } = phone();
  if (picked === null) throw Object.assign(new Error('The picker was cancelled.'), { code: 'ERR_PICKER_CANCELLED' });
  return { uri: uriOf(picked) };
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  pickFileAsync: pick,
  pickDirectoryAsync: pick,
  info(uri: string) {
    const stat = statOf(fileURLToPath(uri));
    return { exists: stat !== undefined, isDirectory: stat?.isDirectory() ?? null };
  },
  get documentDirectory() {
    return `${uriOf(phone().documents)}/`;
  },
  get cacheDirectory() {
    return `${uriOf(phone().home)}/`;
  },
  get availableDiskSpace() {
    return phone().freeBytes;
  },
};
