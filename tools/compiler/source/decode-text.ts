import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { quote, type Place, type ProblemLog } from '../problems';

/** By the file's byte order mark, or else in the given encoding. Bytes that do not fit it are an error. */
export function decodeText(bytes: Buffer, place: Place, log: ProblemLog, encoding = 'UTF-8'): string | undefined {
  const text = legacyHookDecode(bytes, encoding);
  const damage = text.indexOf('\ufffd');
  if (damage < 0) return text;
  return log.error(
    place,
    `This is not ${encoding} text, at ${quote(text.slice(Math.max(0, damage - 20), damage + 20))}. ` +
      'Save it as UTF-8 ("CSV UTF-8" in Excel). If all tables have another encoding, name it in pack.json: ' +
      '"encoding": "windows-1252".',
  );
}
