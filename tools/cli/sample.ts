import { writeSampleSource, type SampleOptions } from '../sample/write-sample';
import { assertNewOrEmpty } from './empty-folder';

export async function sample(folder: string, options: SampleOptions): Promise<void> {
  assertNewOrEmpty(folder);
  await writeSampleSource(folder, options);
  console.log(`Wrote the sample pack's source to ${folder}`);
}
