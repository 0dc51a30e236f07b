import { files } from '@/platform/files';
import { InstallError, installError, reasonOf } from './install-error';

/** For the zip, and for what it unpacks to. */
const LARGEST_PACK_BYTES = 2e9;
const NEARLY_FULL_BYTES = 1e6;

export function assertWithinLimit(bytes: number): void {
  if (bytes > LARGEST_PACK_BYTES) throw installError('tooLarge', LARGEST_PACK_BYTES);
}

export async function assertRoomFor(bytes: number): Promise<void> {
  const free = await files.freeBytes();
  if (free < bytes) throw installError('noSpace', bytes, free);
}

/** Turns a write that failed for want of room into advice. Call it before cleaning up, which frees room. */
export async function explainFullDisk(error: unknown, neededBytes: number): Promise<unknown> {
  return !(error instanceof InstallError) && (await isDiskFull(error)) ? installError('diskFull', neededBytes) : error;
}

/** Each system words a full disk in its own way, and iOS in the player's language, so the free space is asked too. */
export async function isDiskFull(error: unknown): Promise<boolean> {
  if (/ENOSPC|no space|enough space|quota|disk is full/i.test(reasonOf(error))) return true;
  return (await files.freeBytes()) < NEARLY_FULL_BYTES;
}
