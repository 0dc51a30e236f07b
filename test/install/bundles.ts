import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { once } from 'es-toolkit/function';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { CONTENT_DATABASE_FILE, MANIFEST_FILE, type Manifest } from '@/schema/manifest';
import { buildPack, manifestOf, scratchFolder, zipOf } from '../packs';

/** Bytes that do not compress, the same each time. */
export const noise = (seed: string, length: number): Uint8Array =>
  new Uint8Array(createHash('shake128', { outputLength: length }).update(seed).digest());

interface Change {
  files?: (files: Unzipped) => Unzipped;
  zip?: (zip: Buffer) => Uint8Array;
  manifest?: (manifest: Manifest) => Partial<Manifest>;
}

/** A copy of a built pack with something changed. Its manifest tells the truth unless that is the change. */
export function repack(pack: string, change: Change): string {
  const original = unzipSync(new Uint8Array(readFileSync(zipOf(pack))));
  const files = change.files?.(original) ?? original;
  const whole = Buffer.from(zipSync(files, { level: 1, mtime: '2020-01-01T12:00' }));
  const zip = change.zip?.(whole) ?? whole;
  const manifest = {
    ...manifestOf(pack),
    url: 'bundle.zip',
    sizeBytes: zip.length,
    unpackedBytes: Object.values(files).reduce((sum, bytes) => sum + bytes.length, 0),
    checksum: `sha256:${createHash('sha256').update(zip).digest('hex')}`,
  };
  const folder = scratchFolder();
  writeFileSync(join(folder, manifest.url), zip);
  writeFileSync(join(folder, MANIFEST_FILE), JSON.stringify({ ...manifest, ...change.manifest?.(manifest) }));
  return folder;
}

export function withDatabase(edit: (database: Buffer) => Uint8Array): Change {
  return {
    files: (files) => ({
      ...files,
      [CONTENT_DATABASE_FILE]: new Uint8Array(edit(Buffer.from(files[CONTENT_DATABASE_FILE]!))),
    }),
  };
}

export const PADDING_FILE = 'tiles/padding.bin';

/** A compiled pack of one creature, padded so that its download comes in several pieces. */
function smallPack(id: string, name: string, version: string, creature: string): string {
  const built = buildPack({
    'pack.json': JSON.stringify({ id, name, version, notice: `A notice for ${name}.`, credits: ['Drawn by nobody'] }),
    'elements.csv': 'id,name\nmoss,Moss\n',
    'creatures.csv': `id,number,name,elements,hp,atk,def,sp_atk,sp_def,spd\none,1,${creature},moss,5,5,5,5,5,5\n`,
  });
  return repack(built, { files: (files) => ({ ...files, [PADDING_FILE]: noise(version, 200_000) }) });
}

export const oldPack = once(() => smallPack('glade', 'Glade', '1.0', 'Oldtimer'));
export const newPack = once(() => smallPack('glade', 'Glade', '2.0', 'Newcomer'));
export const otherPack = once(() => smallPack('dunes', 'Dunes', '7.0', 'Stranger'));
