import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { quote, type Place, type ProblemLog } from '../problems';

/** By the file's byte order mark, or else in the given encoding. Bytes that do not fit it are an error. */
export function decodeText(bytes: Buffer, place: Place, log: ProblemLog, encoding = 'UTF-8'): string | undefined {
  const text = legacyHookDecode(bytes, encoding);
  // Any bytes fit a Windows encoding, so a UTF-8 table in such a pack would be garbled without a word.
  if (isUtf8(bytes) && text !== legacyHookDecode(bytes, 'UTF-8')) {
    return log.error(
      place,
      `This is UTF-8 text, but pack.json says ${encoding}. Save every table as UTF-8 and remove "encoding".`,
    );
  }
  const damage = text.indexOf('\ufffd');
  if (damage < 0) return text;
  return log.error(
    place,
    `This is not ${encoding} text, at ${quote(text.slice(Math.max(0, damage - 20), damage + 20))}. ` +
      'Save it as UTF-8 ("CSV UTF-8" in Excel). If all tables have another encoding, name it in pack.json: ' +
      '"encoding": "windows-1252".',
  );
}
