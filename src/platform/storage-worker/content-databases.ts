import type { Database } from '@sqlite.org/sqlite-wasm';
import { memoize } from 'es-toolkit/function';
import { CONTENT_DATABASE_FILE } from '@/schema/manifest';
import type { SqlResult, SqlValue } from '../sql-connection';
import { snapshotOf, unzippedPath } from './opfs';
import { openMounted, run, sqliteReady } from './sqlite';
import { mounts, type MountedFile } from './vfs';

declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

// A read is a round trip to the browser's process and costs about the same for one page as for a block of them.
const BLOCK_BYTES = 128 << 10;
const BLOCKS_KEPT = 16;
const MAX_READ_BYTES = 8 * BLOCK_BYTES;

/** Reads a file on demand without locking it, so that every tab can have the same database open. */
function pagedFile(file: Blob): MountedFile {
  const reader = new FileReaderSync();
  const blocks = new Map<number, Uint8Array>();
  let lastRead = { start: -1, length: 0 };

  /** A read that carries on from the last one is twice as long, so that a large map's markers take few round trips. */
  function readFrom(start: number): Uint8Array {
    const carriesOn = start === lastRead.start + lastRead.length;
    lastRead = { start, length: carriesOn ? Math.min(lastRead.length * 2, MAX_READ_BYTES) : BLOCK_BYTES };
    const bytes = new Uint8Array(reader.readAsArrayBuffer(file.slice(start, start + lastRead.length)));
    for (let at = BLOCK_BYTES; at < bytes.length; at += BLOCK_BYTES)
      blocks.set(start + at, bytes.slice(at, at + BLOCK_BYTES));
    return bytes.slice(0, BLOCK_BYTES);
  }

  function blockAt(start: number): Uint8Array {
    const block = blocks.get(start) ?? readFrom(start);
    blocks.delete(start);
    blocks.set(start, block);
    for (const leastRecent of blocks.keys()) {
      if (blocks.size <= BLOCKS_KEPT) break;
      blocks.delete(leastRecent);
    }
    return block;
  }

  function refuse(): never {
    throw new Error('A pack is read-only.');
  }

  return {
    // SQLite's pages are at most 64 KB and aligned, so none straddles two blocks.
    read(into, { at }) {
      const within = at % BLOCK_BYTES;
      const bytes = blockAt(at - within).subarray(within, within + into.length);
      into.set(bytes);
      return bytes.length;
    },
    getSize: () => file.size,
    write: refuse,
    truncate: refuse,
    flush: refuse,
  };
}

const databaseOf = memoize(async (folder: string): Promise<Database> => {
  mounts.set(folder, pagedFile(await snapshotOf(unzippedPath(folder, CONTENT_DATABASE_FILE))));
  return openMounted(await sqliteReady, folder, 'r');
});

export async function queryContent(folder: string, sql: string, parameters: SqlValue[]): Promise<SqlResult> {
  return run(await databaseOf(folder), sql, parameters);
}

export async function closeContent(folder: string): Promise<void> {
  const [opening] = await Promise.allSettled([databaseOf.cache.get(folder)]);
  if (opening.status === 'fulfilled') opening.value?.close();
  databaseOf.cache.delete(folder);
  mounts.delete(folder);
}
