import { retry } from 'es-toolkit/function';
import { PACKS_DIRECTORY, UNZIPPED_DIRECTORY } from '../pack-layout';

/** A worker's synchronous and exclusive hold on a file. TypeScript's DOM library leaves it out. */
export interface AccessHandle {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  getSize(): number;
  flush(): void;
  close(): void;
}

/** All of a file that is in memory at a time. */
const chunkBuffer = new Uint8Array(1 << 20);

export const packPath = (path: string): string => `${PACKS_DIRECTORY}/${path}`;
export const unzippedPath = (folder: string, name: string): string =>
  packPath(`${folder}/${UNZIPPED_DIRECTORY}/${name}`);

export async function directoryAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

export async function parentOf(path: string, create = false): Promise<[FileSystemDirectoryHandle, name: string]> {
  const names = path.split('/');
  return [await directoryAt(names.slice(0, -1), create), names.at(-1) ?? ''];
}

/** A read-only view of a file. It takes no lock, so any number of tabs can hold one. */
export async function snapshotOf(path: string): Promise<File> {
  const [directory, name] = await parentOf(path);
  return (await directory.getFileHandle(name)).getFile();
}

const isNamed = (error: unknown, name: string): boolean => error instanceof DOMException && error.name === name;

export async function unlessMissing<Result>(attempt: Promise<Result>): Promise<Result | null> {
  try {
    return await attempt;
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return null;
    throw error;
  }
}

/** A tab that was closed or reloaded lets go of its Web Locks a moment before it lets go of its files. */
export function onceReleased<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const shouldRetry = (error: unknown): boolean =>
    isNamed(error, 'NoModificationAllowedError') || isNamed(error, 'InvalidStateError');
  return retry(attempt, { retries: 200, delay: 25, shouldRetry });
}

/** Creates the file if need be. */
export async function openHandle(path: string): Promise<AccessHandle> {
  const [directory, name] = await parentOf(path, true);
  const file = (await directory.getFileHandle(name, { create: true })) as FileSystemFileHandle & {
    createSyncAccessHandle(): Promise<AccessHandle>;
  };
  return onceReleased(() => file.createSyncAccessHandle());
}

export async function withHandle<Result>(
  path: string,
  task: (handle: AccessHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = await openHandle(path);
  try {
    return await task(handle);
  } finally {
    handle.close();
  }
}

/** Some browsers report a full disk by writing less than they were given. */
export function writeAll(handle: Pick<AccessHandle, 'write'>, bytes: Uint8Array, at: number): void {
  if (handle.write(bytes, { at }) !== bytes.length) throw new DOMException('The disk is full.', 'QuotaExceededError');
}

export function readAt(handle: AccessHandle, at: number, length: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(length);
  return bytes.subarray(0, handle.read(bytes, { at }));
}

/** Chunks share one buffer: use or copy each before awaiting anything. */
export function* chunksOf(handle: AccessHandle, start: number, length: number): Generator<Uint8Array<ArrayBuffer>> {
  for (let done = 0; done < length; done += chunkBuffer.length) {
    const chunk = chunkBuffer.subarray(0, length - done);
    if (handle.read(chunk, { at: start + done }) < chunk.length) throw new Error('The file ends too soon.');
    yield chunk;
  }
}
