import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The checkout or the installed package. The bundled CLI lies as deep as this file, so one path serves both. */
export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const WEB_APP_FOLDER = join(ROOT, 'dist/web');
export const SAMPLE_PACK_FOLDER = join(ROOT, 'dist/sample');
export const FIXTURE_FOLDER = join(ROOT, 'dist/fixture');
export const PHONE_FOLDER = join(ROOT, 'dist/phone');
export const CLI_FOLDER = join(ROOT, 'dist/cli');
