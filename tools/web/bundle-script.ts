import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { ROOT } from '../workspace/folders';

/** Bundles a script that runs beside the app, outside Metro's graph. */
export async function bundleScript(entry: string, outfile: string, options: BuildOptions = {}): Promise<void> {
  await build({ entryPoints: [join(ROOT, entry)], outfile, bundle: true, minify: true, target: 'es2022', ...options });
}
