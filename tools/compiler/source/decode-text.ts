import { isUtf8 } from 'node:buffer';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { quote, type Place, type ProblemLog } from '../problems';

/** Unicode where the file is Unicode, and otherwise the pack's encoding, which nothing in a file can reveal. */
export function decodeText(bytes: Buffer, encoding: string | undefined, place: Place, log: ProblemLog): string {
  const isUnicode = getBOMEncoding(bytes) !== null || isUtf8(bytes);
  const text = legacyHookDecode(bytes, isUnicode ? 'utf-8' : (encoding ?? 'windows-1252'));
  if (!isUnicode && !encoding) {
    const example = /[\w ]{0,20}\P{ASCII}+[\w ]{0,20}/u.exec(text)?.[0] ?? '';
    log.warn(
      place,
      `This file is not UTF-8 and was read as Windows-1252, which gives ${quote(example)}. ` +
        'If that is wrong, save it as UTF-8 or set "encoding" in pack.json.',
    );
  }
  return text;
}
