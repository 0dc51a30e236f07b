import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { crc32 } from '@exodus/bytes/crc.js';
import { attempt } from 'es-toolkit/util';
import { ByteReader, ByteWriter } from './share-bytes';
import { type LinkPack, PAYLOAD_FORMATS, type Payloads, type ShareKind } from './share-payloads';
import { hashOf } from './share-references';

// docs/rules/share-links.md describes the format. Links are out in the world: change it only under a new version.

const FORMAT_VERSION = 1;
/** A checksum, then a zero byte, which makes a code end in a letter: chat apps leave a last `-` or `_` out of a link. */
const TRAILER_BYTES = 5;

/** Room for a list of 5,000 creatures with five-digit link codes. */
export const MAX_CODE_LENGTH = 32_000;

export type LinkProblem = 'damaged' | 'other-pack' | 'newer-app';

export type LinkReading<Payload> = { status: 'ok'; payload: Payload } | { status: LinkProblem };

/** The fragment of a share link. It throws, naming the limit, at a payload that no link can carry. */
export function encodeLink<Kind extends ShareKind>(kind: Kind, payload: Payloads[Kind], pack: LinkPack): string {
  const format = PAYLOAD_FORMATS[kind];
  const writer = new ByteWriter();
  writer.number(FORMAT_VERSION);
  writer.number(format.kindNumber);
  writer.hash(hashOf(pack.id));
  format.write(writer, payload, pack);
  writer.hash(crc32(writer.toBytes()));
  writer.number(0);
  const code = toBase64url(writer.toBytes());
  if (code.length > MAX_CODE_LENGTH) throw new RangeError(`A link holds at most ${MAX_CODE_LENGTH} characters.`);
  return code;
}

/** The version, the kind and a reader of the rest. Null unless the code is just as it was written. */
function unwrap(code: string): { version: number; kindNumber: number; reader: ByteReader } | null {
  if (code.length > MAX_CODE_LENGTH) return null;
  const [, envelope] = attempt(() => {
    const bytes = fromBase64url(code);
    const body = bytes.subarray(0, -TRAILER_BYTES);
    if (bytes.at(-1) !== 0 || new ByteReader(bytes.subarray(-TRAILER_BYTES)).hash() !== crc32(body)) return null;
    const reader = new ByteReader(body);
    return { version: reader.number(), kindNumber: reader.number(), reader };
  });
  return envelope;
}

export function decodeLink<Kind extends ShareKind>(
  kind: Kind,
  code: string,
  pack: LinkPack,
): LinkReading<Payloads[Kind]> {
  const format = PAYLOAD_FORMATS[kind];
  const envelope = unwrap(code);
  if (envelope?.kindNumber !== format.kindNumber) return { status: 'damaged' };
  const { version, reader } = envelope;
  if (version !== FORMAT_VERSION) return { status: version > FORMAT_VERSION ? 'newer-app' : 'damaged' };
  const [, content] = attempt(() => ({ packHash: reader.hash(), payload: format.read(reader, pack) }));
  if (content === null || !reader.finished) return { status: 'damaged' };
  return content.packHash === hashOf(pack.id) ? { status: 'ok', payload: content.payload } : { status: 'other-pack' };
}

const KINDS = Object.keys(PAYLOAD_FORMATS) as ShareKind[];
const LINK_PATH = new RegExp(`/(${KINDS.join('|')})\\b`);
/** A fragment, or a code on its own. Marks that follow it, such as the `_` of italics, are not part of it. */
const CODE = /(?:^|#)([\w-]*[a-z\d])/gi;

/** The first whole link in a message. Failing that, a link that is damaged has a null code. Null when there is none. */
export function findLink(message: string): { kind: ShareKind; code: string | null } | null {
  for (const [, code = ''] of message.trim().matchAll(CODE)) {
    const kindNumber = unwrap(code)?.kindNumber;
    const kind = KINDS.find((known) => PAYLOAD_FORMATS[known].kindNumber === kindNumber);
    if (kind) return { kind, code };
  }
  const kind = LINK_PATH.exec(message)?.[1] as ShareKind | undefined;
  return kind ? { kind, code: null } : null;
}
