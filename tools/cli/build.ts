import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { formatBytes } from '@/rules/format-bytes';
import { MANIFEST_FILE } from '@/schema/manifest';
import { writePack } from '../compiler/build-pack';
import { readBundle, type Bundle } from '../compiler/changes/pack-data';
import { messageOf } from '../compiler/problems';
import { EXIT_CODES } from './exit-codes';
import { withProgress } from './progress';
import { checkAndReport, type ReportOptions } from './report';

interface BuildOptions extends ReportOptions {
  out: string;
}

/** A damaged earlier build must not stand in the way of the one that replaces it. */
async function earlierBuild(out: string): Promise<Bundle | undefined> {
  if (!existsSync(join(out, MANIFEST_FILE))) return undefined;
  return readBundle(out).catch((error) => void console.error(`Changes are not listed. ${messageOf(error)}`));
}

export async function build(folder: string, options: BuildOptions): Promise<void> {
  // Without a listener a signal would skip the 'exit' listener that deletes the half-made bundle.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(EXIT_CODES.interrupted));

  const earlier = options.previous === undefined ? await earlierBuild(options.out) : undefined;
  const previous = options.previous === undefined ? earlier : await readBundle(options.previous);
  const content = await checkAndReport(folder, previous, options);
  if (!content) return console.error('Nothing was written.');
  const { manifest, bundlePath } = await withProgress(process.stderr, (onProgress) =>
    writePack(content, options.out, { onProgress, reuse: earlier?.files }),
  );
  console.log(`Wrote ${bundlePath} (${formatBytes(manifest.sizeBytes)}) and ${join(options.out, MANIFEST_FILE)}.`);
}
