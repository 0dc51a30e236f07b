export const INDEX_FILE = 'index.html';
export const SERVICE_WORKER_FILE = 'sw.js';

/** The site's folder for the manifest and the bundle. */
export const PACK_FOLDER = 'pack';

/** A missing file under these is a 404. Any other path is a route of the app, even with a dot in it. */
export const FILE_PATHS = /^\/(pack|_expo|assets|icons)\//;

/** Files under these carry a hash of their content in their name. */
export const HASHED_PATHS = /^\/(_expo|assets)\//;
