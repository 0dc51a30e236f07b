import { File, FileMode, Paths } from 'expo-file-system';
import { packsDirectory } from './packs-directory';

interface Appender {
  /** Takes the bytes over: the caller must not use them again. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The files of installs. A path starts with an install's folder and uses forward slashes. */
export interface Files {
  listFolders(): Promise<string[]>;
  /** Zero when the file is missing. */
  sizeOf(path: string): Promise<number>;
  /** Null when the file is missing. */
  readText(path: string): Promise<string | null>;
  /** Creates the file and its folder if need be. */
  openAppender(path: string): Promise<Appender>;
  /** Of the file's bytes, in lower-case hex. Reads the file piece by piece. */
  sha256(path: string): Promise<string>;
  /** Removes a file or a whole folder. Nothing there is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Asks the system not to evict the app's files when space runs low. */
  askToKeep(): void;
}

export function packFile(path: string): File {
  return new File(packsDirectory(), path);
}

export async function copyIntoPacks(source: File, path: string): Promise<void> {
  const target = packFile(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.copy(target, { overwrite: true });
}

export const files: Files = {
  async listFolders() {
    const packs = packsDirectory();
    return packs.exists ? packs.list().map(({ name }) => name) : [];
  },

  async sizeOf(path) {
    const file = packFile(path);
    return file.exists ? file.size : 0;
  },

  async readText(path) {
    const file = packFile(path);
    return file.exists ? file.text() : null;
  },

  async openAppender(path) {
    const file = packFile(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    return {
      // A native download does not wait for its reader, so a write that yielded would let bytes pile up in memory.
      write: async (bytes) => handle.writeBytesSync(bytes),
      close: async () => handle.close(),
    };
  },

  sha256: (path) => packFile(path).digest('SHA-256'),

  async remove(path) {
    const file = packFile(path);
    const { exists, isDirectory } = Paths.info(file.uri);
    if (exists) (isDirectory ? packsDirectory(path) : file).delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,
  // A phone never evicts the documents folder.
  askToKeep() {},
};
