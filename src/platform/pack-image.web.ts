import { useEffect, useState } from 'react';
import type * as contract from './pack-image';
import { storage } from './storage-client';
import type { ImageAddress } from './storage-worker/pack-images';

const loading = new Map<string, Promise<string>>();
const loaded = new Map<string, string>();
let batch: { images: ImageAddress[]; uris: Promise<(string | null)[]> } | null = null;

const keyOf = (folder: string, path: string): string => `${folder}/${path}`;

/** The images that one render asks for go to the worker together, and so come back in one render. */
async function load(image: ImageAddress): Promise<string> {
  if (!batch) {
    const images: ImageAddress[] = [];
    const uris = Promise.resolve().then(() => {
      batch = null;
      return storage().imageUris(images);
    });
    batch = { images, uris };
  }
  const position = batch.images.push(image) - 1;
  const uri = (await batch.uris)[position];
  if (!uri) throw new Error(`The pack has no file "${image.path}".`);
  loaded.set(keyOf(image.folder, image.path), uri);
  return uri;
}

function loadOnce(folder: string, path: string): Promise<string> {
  const key = keyOf(folder, path);
  const uri = loading.get(key) ?? load({ folder, path });
  loading.set(key, uri);
  return uri;
}

export const usePackImageUri: typeof contract.usePackImageUri = (folder, path) => {
  const [arrived, setArrived] = useState<{ key: string; uri: string }>();
  const key = path === null ? null : keyOf(folder, path);
  const uri = key === null ? null : arrived?.key === key ? arrived.uri : (loaded.get(key) ?? null);

  useEffect(() => {
    if (path === null || uri !== null) return;
    let isWanted = true;
    loadOnce(folder, path).then(
      (loadedUri) => isWanted && setArrived({ key: keyOf(folder, path), uri: loadedUri }),
      // A missing image leaves its place empty, as it does on a phone.
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [folder, path, uri]);

  return uri;
};
