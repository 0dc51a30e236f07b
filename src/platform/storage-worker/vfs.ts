import type { Sqlite3Result, Sqlite3Static, WasmPointer } from '@sqlite.org/sqlite-wasm';
import { writeAll, type AccessHandle } from './opfs';

export const VFS_NAME = 'mounted';

export type MountedFile = Omit<AccessHandle, 'close'>;

/**
 * The files that SQLite can see, by name. SQLite's own OPFS drivers either need cross-origin isolation or keep every
 * file to one tab; this one leaves opening and locking to whoever mounts a file. An empty file counts as absent.
 */
export const mounts = new Map<string, MountedFile>();

export function installVfs({ capi, wasm, vfs }: Sqlite3Static): void {
  const openNames = new Map<WasmPointer, string>();
  const nameAt = (pointer: WasmPointer): string => wasm.cstrToJs(pointer) ?? '';
  const memory = (pointer: WasmPointer, length: number): Uint8Array =>
    wasm.heap8u().subarray(Number(pointer), Number(pointer) + length);

  /** An exception must not unwind through SQLite's own code. */
  function attempt(name: string | undefined, action: (file: MountedFile) => Sqlite3Result | void): Sqlite3Result {
    const file = mounts.get(name ?? '');
    try {
      return file ? (action(file) ?? capi.SQLITE_OK) : capi.SQLITE_IOERR;
    } catch (error) {
      return error instanceof DOMException && error.name === 'QuotaExceededError'
        ? capi.SQLITE_FULL
        : capi.SQLITE_IOERR;
    }
  }

  const io = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });
  vfs.installVfs({
    io: {
      struct: io,
      methods: {
        xRead: (id, into, length, at) =>
          attempt(openNames.get(id), (file) => {
            const bytes = memory(into, length);
            const count = file.read(bytes, { at: Number(at) });
            bytes.fill(0, count);
            return count < length ? capi.SQLITE_IOERR_SHORT_READ : capi.SQLITE_OK;
          }),
        xWrite: (id, from, length, at) =>
          attempt(openNames.get(id), (file) => writeAll(file, memory(from, length), Number(at))),
        xTruncate: (id, size) => attempt(openNames.get(id), (file) => file.truncate(Number(size))),
        xSync: (id) => attempt(openNames.get(id), (file) => file.flush()),
        xFileSize: (id, out) => attempt(openNames.get(id), (file) => void wasm.poke64(out, BigInt(file.getSize()))),
        xClose(id) {
          openNames.delete(id);
          return capi.SQLITE_OK;
        },
        // Nobody else is writing, so a journal that is found was left by a crash and must be rolled back.
        xCheckReservedLock(_id, out) {
          wasm.poke32(out, 0);
          return capi.SQLITE_OK;
        },
        // Each needs a function of its own: the package gives one function one signature.
        xLock: () => capi.SQLITE_OK,
        xUnlock: () => capi.SQLITE_OK,
        xFileControl: () => capi.SQLITE_NOTFOUND,
        xDeviceCharacteristics: () => 0,
      },
    },
  });

  // The package's types leave out the raw members of its structs.
  const builtIn: object = new capi.sqlite3_vfs(capi.sqlite3_vfs_find(null));
  const fileStruct: { sizeof: number } = Reflect.get(capi.sqlite3_file, 'structInfo');
  const struct = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 1,
    $szOsFile: fileStruct.sizeof,
    $mxPathname: 256,
    $xRandomness: Reflect.get(builtIn, '$xRandomness'),
    $xCurrentTime: Reflect.get(builtIn, '$xCurrentTime'),
  });
  vfs.installVfs({
    vfs: {
      struct,
      name: VFS_NAME,
      methods: {
        xOpen(_vfs, name, id, flags, outFlags) {
          if (!mounts.has(nameAt(name))) return capi.SQLITE_CANTOPEN;
          openNames.set(id, nameAt(name));
          Object.assign(new capi.sqlite3_file(id), { $pMethods: io.pointer }).dispose();
          if (outFlags) wasm.poke32(outFlags, flags);
          return capi.SQLITE_OK;
        },
        xAccess(_vfs, name, _flags, out) {
          wasm.poke32(out, mounts.get(nameAt(name))?.getSize() ? 1 : 0);
          return capi.SQLITE_OK;
        },
        xDelete: (_vfs, name) =>
          attempt(nameAt(name), (file) => {
            file.truncate(0);
            file.flush();
          }),
        xFullPathname(_vfs, name, length, out) {
          wasm.cstrncpy(out, name, length);
          return capi.SQLITE_OK;
        },
        xGetLastError: () => capi.SQLITE_OK,
      },
    },
  });
}
