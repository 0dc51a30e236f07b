import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

const MORE = 0x80;

/** Whole numbers as unsigned LEB128, and text as its length and UTF-8. */
export class ByteWriter {
  private readonly bytes: number[] = [];

  // Arithmetic, because bit operators stop at 32 bits.
  number(value: number): void {
    if (!Number.isSafeInteger(value) || value < 0) throw new RangeError(`A link cannot carry the number ${value}.`);
    let rest = value;
    for (; rest >= MORE; rest = Math.floor(rest / MORE)) this.bytes.push((rest % MORE) + MORE);
    this.bytes.push(rest);
  }

  hash(value: number): void {
    for (let shift = 0; shift < 32; shift += 8) this.bytes.push((value >>> shift) & 0xff);
  }

  text(value: string): void {
    const encoded = utf8fromStringLoose(value);
    this.number(encoded.length);
    for (const byte of encoded) this.bytes.push(byte);
  }

  list<Item>(items: readonly Item[], write: (item: Item) => void): void {
    this.number(items.length);
    for (const item of items) write(item);
  }

  toBytes(): Uint8Array {
    return Uint8Array.from(this.bytes);
  }
}

/** Reads what `ByteWriter` wrote, and throws at anything else. */
export class ByteReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get finished(): boolean {
    return this.position === this.bytes.length;
  }

  number(): number {
    let value = 0;
    for (let scale = 1; scale <= Number.MAX_SAFE_INTEGER; scale *= MORE) {
      const byte = this.byte();
      value += (byte % MORE) * scale;
      if (byte < MORE && Number.isSafeInteger(value)) return value;
    }
    throw new RangeError('A number is too large.');
  }

  hash(): number {
    let value = 0;
    for (let shift = 0; shift < 32; shift += 8) value |= this.byte() << shift;
    return value >>> 0;
  }

  text(): string {
    const length = this.count();
    this.position += length;
    return utf8toString(this.bytes.subarray(this.position - length, this.position));
  }

  list<Item>(read: () => Item): Item[] {
    return Array.from({ length: this.count() }, read);
  }

  /** Every item takes a byte at least, so a false count is refused before anything is allocated for it. */
  private count(): number {
    const count = this.number();
    if (count > this.bytes.length - this.position) throw new RangeError('The data ends early.');
    return count;
  }

  private byte(): number {
    const byte = this.bytes[this.position];
    if (byte === undefined) throw new RangeError('The data ends early.');
    this.position += 1;
    return byte;
  }
}
