import { uniqBy } from 'es-toolkit/array';
import pMap from 'p-map';
import { CONTENT_DATABASE_FILE } from '@/schema/manifest';
import type { PackContent } from '../content/compile-content';
import { messageOf, PackError, ProblemLog } from '../problems';
import type { SourceImage } from '../source/images';
import { createContentDatabase } from './content-database';
import { cutTiles, drawIcon, edgeColor, stageFile, tilesOf } from './images';
import type { ZipFiles } from './read-zip';

export type ProgressListener = (progress: { step: string; done: number; total: number }) => void;

export interface StageOptions {
  onProgress?: ProgressListener;
  /** An earlier bundle. Images are named after their source's bytes, so those that it has need no converting. */
  reuse?: ZipFiles;
}

interface ImageJob {
  image: SourceImage;
  /** What it makes, inside the bundle and the staging folder alike. */
  paths: string[];
  convert: () => Promise<void>;
}

function imageJobs({ layers, icons }: PackContent, folder: string): ImageJob[] {
  return [
    ...uniqBy(layers, (layer) => layer.tileFolder).map((layer) => ({
      image: layer.image,
      paths: tilesOf(layer).map(({ path }) => path),
      convert: () => cutTiles(folder, layer),
    })),
    ...[...icons].map(([path, icon]) => ({
      image: icon.image,
      paths: [path],
      convert: () => drawIcon(folder, path, icon),
    })),
  ];
}

/** False when one of the files is missing or damaged. */
async function copyFrom(earlier: ZipFiles | undefined, paths: string[], folder: string): Promise<boolean> {
  for (const path of paths) {
    const bytes = await earlier
      ?.get(path)?.()
      .catch(() => undefined);
    if (!bytes) return false;
    await stageFile(folder, path, bytes);
  }
  return true;
}

/** Writes a bundle's files into a folder, and gives their paths in the order of the zip. */
export async function stageBundle(
  content: PackContent,
  folder: string,
  { onProgress, reuse }: StageOptions,
): Promise<string[]> {
  const log = new ProblemLog();
  const jobs = imageJobs(content, folder);
  let done = 0;
  const report = (): void => onProgress?.({ step: 'Converting images', done, total: jobs.length });
  report();
  await pMap(
    jobs,
    async ({ image, paths, convert }) => {
      if (!(await copyFrom(reuse, paths, folder))) {
        await convert().catch((error) =>
          log.error(image.place, `This image could not be converted: ${messageOf(error)}`),
        );
      }
      done += 1;
      report();
    },
    { concurrency: 8 },
  );
  if (log.errorCount > 0) throw new PackError(log.list());

  onProgress?.({ step: 'Writing the database', done: 0, total: 1 });
  const maps = await pMap(content.layers, async (planned) => {
    const { image: _image, ...layer } = planned;
    return { ...layer, background: await edgeColor(folder, planned) };
  });
  const database = await createContentDatabase({ ...content.documents, maps }, content.rows);
  await stageFile(folder, CONTENT_DATABASE_FILE, database);
  return [CONTENT_DATABASE_FILE, ...jobs.flatMap(({ paths }) => paths).sort()];
}
