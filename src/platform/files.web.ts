import { transfer } from 'comlink';
import type { Files } from './files';
import { storage } from './storage-client';

export const files: Files = {
  listFolders: () => storage().listFolders(),
  sizeOf: (path) => storage().sizeOf(path),
  readText: (path) => storage().readText(path),
  sha256: (path) => storage().sha256(path),
  remove: (path) => storage().remove(path),

  async openAppender(path) {
    await storage().openAppender(path);
    return {
      write: (bytes) => storage().append(path, transfer(bytes, [bytes.buffer as ArrayBuffer])),
      close: () => storage().closeAppender(path),
    };
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  askToKeep: () => void navigator.storage.persist(),
};
