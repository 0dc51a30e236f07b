import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a test run its own temporary folder. Workers are ended by a signal, so they cannot clean up after themselves. */
export default function setup(): () => void {
  const root = mkdtempSync(join(tmpdir(), 'tests-'));
  process.env.TMPDIR = root;
  return () => rmSync(root, { recursive: true, force: true });
}
