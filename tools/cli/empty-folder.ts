import { existsSync, readdirSync } from 'node:fs';

/** Every pack's tables have the same names, so a new source would replace one that is there. A lone .git is fine. */
export function assertNewOrEmpty(folder: string): void {
  if (existsSync(folder) && readdirSync(folder).some((name) => !name.startsWith('.'))) {
    throw new Error(`${folder} is not empty. Name a new or empty folder.`);
  }
}
