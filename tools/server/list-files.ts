import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Every file under a folder, as sorted relative paths. */
export function listFiles(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(folder, path)).isFile())
    .sort();
}
