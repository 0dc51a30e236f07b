import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { ByteReader, ByteWriter } from './share-bytes';

/** A creature, form, talent tree or talent. */
export interface Referable {
  id: string;
  linkCode?: number | null;
}

const NOTHING = 0;
const BY_HASH = 1;
const BY_ID = 2;
const FIRST_CODE = 3;

/** Stored in personal records. It starts with the pack format's list separator, so that no real id reads as one. */
const PLACEHOLDER = /^\|(code|hash):(\d{1,16})$/;

export function hashOf(id: string): number {
  return crc32(utf8fromStringLoose(id));
}

/** Whether an id stands for something that a link named and that the pack lacked when the link was read. */
export function isPlaceholder(id: string): boolean {
  return PLACEHOLDER.test(id);
}

/** How links name the rows of one table: by link code or by a hash of the id, and never by position. */
export class References {
  private readonly codeById = new Map<string, number>();
  private readonly idByCode = new Map<number, string>();
  private hashes: Map<number, string | null> | undefined;

  constructor(private readonly rows: readonly Referable[]) {
    for (const { id, linkCode } of rows) {
      if (typeof linkCode !== 'number') continue;
      this.codeById.set(id, linkCode);
      this.idByCode.set(linkCode, id);
    }
  }

  /** The id of the row that a placeholder stands for, once the pack has it. Any other id comes back as it is. */
  heal(id: string): string {
    const [, by, value] = PLACEHOLDER.exec(id) ?? [];
    if (by === undefined) return id;
    return (by === 'code' ? this.idByCode : this.idByHash).get(Number(value)) ?? id;
  }

  write(writer: ByteWriter, id: string | null): void {
    if (id === null) return writer.number(NOTHING);
    const [, by, value] = PLACEHOLDER.exec(id) ?? [];
    const code = by === 'code' ? Number(value) : this.codeById.get(id);
    if (code !== undefined) return writer.number(FIRST_CODE + code);
    const hash = by === 'hash' ? Number(value) : hashOf(id);
    // A row that an update removed, or one whose hash another row shares.
    if (by === undefined && this.idByHash.get(hash) !== id) {
      writer.number(BY_ID);
      return writer.text(id);
    }
    writer.number(BY_HASH);
    return writer.hash(hash);
  }

  readOptional(reader: ByteReader): string | null {
    const tag = reader.number();
    if (tag === NOTHING) return null;
    if (tag === BY_ID) return reader.text();
    if (tag === BY_HASH) return this.heal(`|hash:${reader.hash()}`);
    return this.idByCode.get(tag - FIRST_CODE) ?? `|code:${tag - FIRST_CODE}`;
  }

  read(reader: ByteReader): string {
    const id = this.readOptional(reader);
    if (!id) throw new RangeError('A reference is empty.');
    return id;
  }

  /** Null for a hash that two ids share, which so names neither. */
  private get idByHash(): Map<number, string | null> {
    if (this.hashes) return this.hashes;
    const hashes = new Map<number, string | null>();
    for (const { id } of this.rows) {
      const hash = hashOf(id);
      hashes.set(hash, hashes.has(hash) ? null : id);
    }
    this.hashes = hashes;
    return hashes;
  }
}
