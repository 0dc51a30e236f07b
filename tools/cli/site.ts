import { MANIFEST_FILE } from '@/schema/manifest';
import { PACK_FOLDER } from '../server/site-layout';
import { writeSite } from '../server/write-site';
import { prepareSite } from './prepare-site';

export async function site({ out, pack }: { out: string; pack?: string }): Promise<void> {
  const { packId, version, sizeBytes } = await writeSite(await prepareSite(pack), out);
  console.log(`Wrote the web app and ${packId} ${version} to ${out}. Upload it to the root of an https site.
A phone build that downloads from that site takes these settings:
  EXPO_PUBLIC_CONTENT_URL=https://YOUR-SITE/${PACK_FOLDER}/${MANIFEST_FILE}
  EXPO_PUBLIC_BUNDLE_BYTES=${sizeBytes}`);
}
