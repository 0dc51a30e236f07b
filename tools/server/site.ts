import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MANIFEST_FILE, type Manifest, manifestSchema } from '@/schema/manifest';
import { INDEX_FILE } from './site-layout';

/** What a site is made of: the built web app and a built pack. */
export interface Site {
  webApp: string;
  pack: string;
}

export async function readManifest(pack: string): Promise<Manifest> {
  const file = join(pack, MANIFEST_FILE);
  const text = await readFile(file, 'utf8');
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new Error(`${file} is not a pack's manifest. Build the pack again.`, { cause });
  }
}

/** The app's page, with the pack's size written in for the "about N MB" of a first launch without network. */
export async function renderIndexPage({ webApp, pack }: Site): Promise<string> {
  const [page, { sizeBytes }] = await Promise.all([readFile(join(webApp, INDEX_FILE), 'utf8'), readManifest(pack)]);
  return page.replace('%BUNDLE_BYTES%', String(sizeBytes));
}
