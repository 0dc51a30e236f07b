import { storage } from './storage-client';
import type * as contract from './unzip';

export const listZip: typeof contract.listZip = (folder) => storage().listZip(folder);

// The worker holds each entry to its declared size as it writes, so it needs no limit on the whole.
export const unzip: typeof contract.unzip = (folder) => storage().unzip(folder);
