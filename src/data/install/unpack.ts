import { sumBy } from 'es-toolkit/math';
import { listZip, unzip } from '@/platform/unzip';
import { CONTENT_DATABASE_FILE } from '@/schema/manifest';
import { installError, reasonOf } from './install-error';
import { assertRoomFor, assertWithinLimit, isDiskFull } from './space';

/** An absolute path, a drive letter, or a step up, with either kind of slash. */
const ESCAPING_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** Checks the zip's table of contents before anything is written, then unzips it. Resolves to its unpacked size. */
export async function unpack(folder: string, declaredBytes = Infinity): Promise<number> {
  const entries = await listZip(folder).catch((error: unknown) => {
    throw installError('badZip', reasonOf(error));
  });
  const escaping = entries.find(({ path }) => ESCAPING_PATH.test(path));
  if (escaping) throw installError('unsafePath', escaping.path);
  if (!entries.some(({ path }) => path === CONTENT_DATABASE_FILE)) throw installError('noDatabase');

  const listedBytes = sumBy(entries, ({ size }) => size);
  if (listedBytes > declaredBytes) throw installError('overDeclared');
  assertWithinLimit(listedBytes);
  await assertRoomFor(listedBytes);

  const writtenBytes = await unzip(folder, listedBytes).catch(async (error: unknown) => {
    throw (await isDiskFull(error)) ? error : installError('badZip', reasonOf(error));
  });
  if (writtenBytes > listedBytes) throw installError('overDeclared');
  return listedBytes;
}
