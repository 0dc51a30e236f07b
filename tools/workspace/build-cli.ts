import { chmod } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { copySqliteWasm } from './copy-sqlite-wasm';
import { ROOT } from './folders';

/** The bundled CommonJS libraries expect a `require`. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** Bundles the command line for Node 20. It holds every library except the package's own dependencies. */
export async function buildCli(folder: string): Promise<void> {
  await build({
    entryPoints: [join(ROOT, 'tools/cli/main.ts')],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    splitting: true,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: BANNER },
  });
  await chmod(join(folder, 'main.mjs'), 0o755);
  await copySqliteWasm(folder);
}
