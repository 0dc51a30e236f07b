import type { ZipEntry } from '../unzip';
import { readAt, type AccessHandle } from './opfs';

export interface DirectoryEntry extends ZipEntry {
  isDeflated: boolean;
  crc: number;
  compressedSize: number;
  headerOffset: number;
}

// The records of PKWARE's APPNOTE, section 4.3, with the length of each one's fixed part.
const END = { signature: 0x06054b50, bytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END_BYTES = 56;
const ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
const LONGEST_COMMENT = 0xffff;
const LONGEST_DIRECTORY = 32 << 20;
const [STORED, DEFLATED] = [0, 8];

function viewAt(zip: AccessHandle, at: number, length: number): DataView<ArrayBuffer> {
  const bytes = readAt(zip, at, length);
  return new DataView(bytes.buffer, 0, bytes.length);
}

function locateDirectory(zip: AccessHandle): { offset: number; length: number } {
  const tailBytes = Math.min(zip.getSize(), END.bytes + LONGEST_COMMENT);
  const tail = viewAt(zip, zip.getSize() - tailBytes, tailBytes);
  for (let at = tailBytes - END.bytes; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    // A zip of more than 65,535 entries keeps its figures in a second record.
    const locator = at - ZIP64_LOCATOR.bytes;
    if (locator >= 0 && tail.getUint32(locator, true) === ZIP64_LOCATOR.signature) {
      const end = viewAt(zip, Number(tail.getBigUint64(locator + 8, true)), ZIP64_END_BYTES);
      return { length: Number(end.getBigUint64(40, true)), offset: Number(end.getBigUint64(48, true)) };
    }
    return { length: tail.getUint32(at + 12, true), offset: tail.getUint32(at + 16, true) };
  }
  throw new Error('It has no table of contents.');
}

/**
 * Not with a library: fflate lists a zip only when all of it is in memory, and zip.js sets up streams for each entry,
 * which for a pack's thousands of small images takes several times as long as the whole install.
 */
export function readDirectory(zip: AccessHandle): DirectoryEntry[] {
  const { offset, length } = locateDirectory(zip);
  if (length > LONGEST_DIRECTORY) throw new Error('Its table of contents is too long.');
  const view = viewAt(zip, offset, length);
  const decoder = new TextDecoder();
  const entries: DirectoryEntry[] = [];
  for (let at = 0; at < length;) {
    if (view.getUint32(at, true) !== ENTRY.signature) throw new Error('Its table of contents is damaged.');
    const method = view.getUint16(at + 10, true);
    const nameBytes = view.getUint16(at + 28, true);
    const path = decoder.decode(new Uint8Array(view.buffer, at + ENTRY.bytes, nameBytes));
    if (method !== STORED && method !== DEFLATED) throw new Error(`"${path}" is compressed in an unknown way.`);
    entries.push({
      path,
      isDeflated: method === DEFLATED,
      crc: view.getUint32(at + 16, true),
      compressedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerOffset: view.getUint32(at + 42, true),
    });
    at += ENTRY.bytes + nameBytes + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}

export function dataOffset(zip: AccessHandle, { path, headerOffset }: DirectoryEntry): number {
  const header = viewAt(zip, headerOffset, LOCAL_HEADER.bytes);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) throw new Error(`"${path}" is not where it should be.`);
  return headerOffset + LOCAL_HEADER.bytes + header.getUint16(26, true) + header.getUint16(28, true);
}
