import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { uniqBy } from 'es-toolkit/array';
import pMap from 'p-map';
import { CONTENT_DATABASE_FILE } from '@/schema/manifest';
import { lookUp } from '../collections';
import type { PackContent } from '../content/compile-content';
import { messageOf, PackError, ProblemLog } from '../problems';
import type { SourceImage } from '../source/images';
import { createContentDatabase } from './content-database';
import { cutTiles, drawIcon, type CutLayer } from './images';

export type ProgressListener = (progress: { step: string; done: number; total: number }) => void;

/** Writes a bundle's files into a folder, and gives their paths in the order of the zip. */
export async function stageBundle(
  content: PackContent,
  folder: string,
  onProgress: ProgressListener,
): Promise<string[]> {
  const log = new ProblemLog();
  const pyramids = new Map<string, CutLayer>();
  const jobs: { image: SourceImage; run: () => Promise<unknown> }[] = [
    ...uniqBy(content.layers, (layer) => layer.tileFolder).map((layer) => ({
      image: layer.image,
      run: async () => pyramids.set(layer.tileFolder, await cutTiles(folder, layer)),
    })),
    ...[...content.icons].map(([path, icon]) => ({ image: icon.image, run: () => drawIcon(folder, path, icon) })),
  ];
  let done = 0;
  const report = (): void => onProgress({ step: 'Converting images', done, total: jobs.length });
  report();
  await pMap(
    jobs,
    async ({ image, run }) => {
      await run().catch((error) => log.error(image.place, `This image could not be converted: ${messageOf(error)}`));
      done += 1;
      report();
    },
    { concurrency: 8 },
  );
  if (log.errorCount > 0) throw new PackError(log.list());

  onProgress({ step: 'Writing the database', done: 0, total: 1 });
  const maps = content.layers.map(({ image: _image, ...layer }) => ({
    ...layer,
    background: lookUp(pyramids, layer.tileFolder).background,
  }));
  await writeFile(
    join(folder, CONTENT_DATABASE_FILE),
    await createContentDatabase({ ...content.documents, maps }, content.rows),
  );
  const tiles = [...pyramids.values()].flatMap((pyramid) => pyramid.paths);
  return [CONTENT_DATABASE_FILE, ...[...content.icons.keys(), ...tiles].sort()];
}
