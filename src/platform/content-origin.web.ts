import { MANIFEST_FILE } from '@/schema/manifest';
import type * as contract from './content-origin';

export const contentOrigin: typeof contract.contentOrigin = () => ({
  manifestUrl: `${location.origin}/pack/${MANIFEST_FILE}`,
});

// One web build serves any pack, so the size is written into the page when the site is put together.
export const expectedBundleBytes: typeof contract.expectedBundleBytes = () =>
  Number(document.querySelector<HTMLMetaElement>('meta[name="bundle-bytes"]')?.content);
