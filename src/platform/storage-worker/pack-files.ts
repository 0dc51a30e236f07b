import { createSHA256 } from 'hash-wasm';
import { PACKS_DIRECTORY } from '../pack-layout';
import {
  chunksOf,
  directoryAt,
  onceReleased,
  openHandle,
  packPath,
  parentOf,
  snapshotOf,
  unlessMissing,
  withHandle,
  writeAll,
  type AccessHandle,
} from './opfs';

const appenders = new Map<string, AccessHandle>();

export async function listFolders(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await directoryAt([PACKS_DIRECTORY], true)).keys()) names.push(name);
  return names;
}

export async function sizeOf(path: string): Promise<number> {
  return (await unlessMissing(snapshotOf(packPath(path))))?.size ?? 0;
}

export async function readText(path: string): Promise<string | null> {
  return unlessMissing(snapshotOf(packPath(path)).then((file) => file.text()));
}

export async function openAppender(path: string): Promise<void> {
  appenders.set(path, await openHandle(packPath(path)));
}

export function append(path: string, bytes: Uint8Array): void {
  const handle = appenders.get(path);
  if (!handle) throw new Error(`${path} is not open.`);
  writeAll(handle, bytes, handle.getSize());
}

export function closeAppender(path: string): void {
  appenders.get(path)?.close();
  appenders.delete(path);
}

export function copy(source: Blob, path: string): Promise<void> {
  return withHandle(packPath(path), (handle) =>
    source.stream().pipeTo(new WritableStream({ write: (bytes) => writeAll(handle, bytes, handle.getSize()) })),
  );
}

export async function sha256(path: string): Promise<string> {
  const hash = await createSHA256();
  await withHandle(packPath(path), (handle) => {
    for (const chunk of chunksOf(handle, 0, handle.getSize())) hash.update(chunk);
  });
  return hash.digest('hex');
}

export async function remove(path: string): Promise<void> {
  await unlessMissing(
    parentOf(packPath(path)).then(([directory, name]) =>
      onceReleased(() => directory.removeEntry(name, { recursive: true })),
    ),
  );
}
