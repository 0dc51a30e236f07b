import { expose } from 'comlink';
import * as contentDatabases from './storage-worker/content-databases';
import * as packFiles from './storage-worker/pack-files';
import { imageBlobs, imageUris } from './storage-worker/pack-images';
import { queryPersonal } from './storage-worker/personal-database';
import { listZip, unzip } from './storage-worker/unzip';

async function findProblem(): Promise<string | null> {
  try {
    await navigator.storage.getDirectory();
    return null;
  } catch {
    return 'This browser does not let the app store files. Leave private browsing, or use a newer browser.';
  }
}

const api = { findProblem, ...packFiles, ...contentDatabases, queryPersonal, imageBlobs, imageUris, listZip, unzip };

export type StorageApi = typeof api;

expose(api);
