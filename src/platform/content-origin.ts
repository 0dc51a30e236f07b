import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { copyIntoPacks } from './files';

export interface ShippedFixture {
  manifest: unknown;
  copyBundleTo(path: string): Promise<void>;
}

export type ContentOrigin = { manifestUrl: string } | { fixture: ShippedFixture };

/** Where this build of the app gets its game data. */
export function contentOrigin(): ContentOrigin {
  // Metro folds this test at build time, so a build with a content URL carries no fixture.
  if (process.env.EXPO_PUBLIC_CONTENT_URL) {
    return { manifestUrl: process.env.EXPO_PUBLIC_CONTENT_URL };
  } else {
    const manifest: unknown = require('../../dist/fixture/manifest.json');
    const bundle: number = require('../../dist/fixture/bundle.zip');
    return { fixture: { manifest, copyBundleTo: (path) => copyAsset(bundle, path) } };
  }
}

/** The bundle's size when the app was built, for a first launch that cannot ask the server. NaN when unknown. */
export function expectedBundleBytes(): number {
  return Number(process.env.EXPO_PUBLIC_BUNDLE_BYTES);
}

async function copyAsset(assetModule: number, path: string): Promise<void> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  await copyIntoPacks(new File(localUri ?? uri), path);
}
