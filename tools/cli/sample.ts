import { readdir } from 'node:fs/promises';
import { Command, InvalidArgumentError } from 'commander';
import type { SampleOptions } from '../sample/write-sample';

function parseWholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

async function writeSample(folder: string, options: SampleOptions): Promise<void> {
  const existing = await readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  // The sample's tables have the same names as those of any pack, and would replace them.
  if (existing.length > 0) throw new Error(`${folder} is not empty. Name a new or empty folder.`);
  // Its art is megabytes that no other command should wait for.
  const { writeSampleSource } = await import('../sample/write-sample');
  await writeSampleSource(folder, options);
  console.log(`Wrote the sample pack's source to ${folder}`);
}

export const sampleCommand = new Command('sample')
  .description('write the source of the invented sample pack')
  .argument('<dir>', 'a new or empty folder')
  .option('--seed <number>', 'varies the stats, coasts and markers (default: 1)', parseWholeNumber)
  .option('--scale <number>', 'multiplies the creatures, entries and markers (default: 1)', parseWholeNumber)
  .action(writeSample);
