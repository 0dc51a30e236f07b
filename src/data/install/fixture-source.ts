import type { ShippedFixture } from '@/platform/content-origin';
import { parseManifest, type BundleSource } from './bundle-source';

/** Serves the bundle that was built into the app, with no network. */
export function fixtureSource(fixture: ShippedFixture): BundleSource {
  return {
    fetchManifest: async () => parseManifest(fixture.manifest),
    async downloadBundle(_url, onProgress, { path, sizeBytes }) {
      await fixture.copyBundleTo(path);
      onProgress(sizeBytes);
    },
  };
}
