import { storage } from './storage-client';
import type * as contract from './unzip';

export const listZip: typeof contract.listZip = (folder) => storage().listZip(folder);

export const unzip: typeof contract.unzip = (folder) => storage().unzip(folder);
