import { createHash, randomBytes } from 'node:crypto';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { CONTENT_DATABASE_FILE, MANIFEST_FILE } from '@/schema/manifest';
import { manifestOf, SAMPLE_PACK, scratchFolder, zipOf } from '../packs';

const TILE_BYTES = 20_000;

/** The sample pack, filled up to a size with files the size of map tiles that do not compress. */
export function largePack(megabytes: number): string {
  const folder = scratchFolder();
  const manifest = { ...manifestOf(SAMPLE_PACK), url: 'bundle.zip', sizeBytes: 0, unpackedBytes: 0 };
  const hash = createHash('sha256');
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    appendFileSync(join(folder, manifest.url), bytes);
    hash.update(bytes);
    manifest.sizeBytes += bytes.length;
  });

  function add(path: string, bytes: Uint8Array): void {
    const entry = path === CONTENT_DATABASE_FILE ? new ZipDeflate(path) : new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    manifest.unpackedBytes += bytes.length;
  }

  for (const [path, bytes] of Object.entries(unzipSync(new Uint8Array(readFileSync(zipOf(SAMPLE_PACK))))))
    add(path, bytes);
  for (let tile = 0; manifest.sizeBytes < megabytes * 1e6; tile++) {
    add(`filler/${tile >> 6}/${tile}.webp`, new Uint8Array(randomBytes(TILE_BYTES)));
  }
  zip.end();
  writeFileSync(join(folder, MANIFEST_FILE), JSON.stringify({ ...manifest, checksum: `sha256:${hash.digest('hex')}` }));
  return folder;
}
