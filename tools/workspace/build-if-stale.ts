import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

export interface Target {
  /** What the progress line calls it. */
  title: string;
  folder: string;
  /** Globs, relative to the root. Test files among them are ignored. */
  inputs: string[];
  /** Anything besides files that changes the output. */
  settings?: unknown;
  /** Fills an empty folder. */
  build: (folder: string) => Promise<void>;
}

const TEST_FILE = /\.test\.tsx?$/;

function hashInputs(root: string, { inputs, settings }: Target): string {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const path of globSync(inputs, { cwd: root }).sort()) {
    const file = join(root, path);
    if (TEST_FILE.test(path) || !statSync(file).isFile()) continue;
    const content = readFileSync(file);
    hash.update(`${path}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

/** Builds the target unless its folder came from the same inputs. A failed build leaves the last one in place. */
export async function buildIfStale(root: string, target: Target): Promise<void> {
  const { title, folder } = target;
  const stampFile = join(dirname(folder), `.${basename(folder)}.inputs`);
  const stamp = hashInputs(root, target);
  if (existsSync(folder) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  console.log(`Building ${title}…`);
  const staging = `${folder}.${process.pid}.partial`;
  await mkdir(staging, { recursive: true });
  try {
    await target.build(staging);
    await rm(stampFile, { force: true });
    await rm(folder, { recursive: true, force: true });
    await rename(staging, folder);
    await writeFile(stampFile, stamp);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
