import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MANIFEST_FILE, type Manifest } from '@/schema/manifest';

const ROOT = join(__dirname, '..');

/** Built packs are folders that hold a manifest and its zip. */
export const SAMPLE_PACK = join(ROOT, 'dist/sample');

/** Where tests keep what they build. Emptied at the start of each Jest run. */
export const SCRATCH = join(ROOT, '.cache/test-packs');

/** A pack source: its folder, or its files' contents by name. */
export type PackSource = string | Record<string, string | Uint8Array>;

export function scratchFolder(): string {
  mkdirSync(SCRATCH, { recursive: true });
  return mkdtempSync(join(SCRATCH, 'pack-'));
}

export function manifestOf(pack: string): Manifest {
  return JSON.parse(readFileSync(join(pack, MANIFEST_FILE), 'utf8'));
}

export const zipOf = (pack: string): string => join(pack, manifestOf(pack).url);

/** Compiles a pack source with the real compiler, and returns the built folder. */
export function buildPack(source: PackSource, folder = scratchFolder()): string {
  const sourceFolder = typeof source === 'string' ? source : join(folder, 'source');
  for (const [name, content] of Object.entries(typeof source === 'string' ? {} : source)) {
    mkdirSync(dirname(join(sourceFolder, name)), { recursive: true });
    writeFileSync(join(sourceFolder, name), content);
  }
  const built = join(folder, 'built');
  execFileSync(process.execPath, ['--import', 'tsx', 'tools/cli/main.ts', 'build', sourceFolder, '--out', built], {
    cwd: ROOT,
    stdio: 'pipe',
  });
  return built;
}
