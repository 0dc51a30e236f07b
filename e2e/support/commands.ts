import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const WEB_APP = join(ROOT, 'dist/web');
export const SAMPLE_PACK = join(ROOT, 'dist/sample');

/** Runs one of the project's TypeScript programs in its own process, as a user would. */
export function runTool(program: string, ...args: string[]): string {
  return execFileSync(process.execPath, ['--import', 'tsx', program, ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
