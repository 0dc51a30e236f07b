import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';

/** Few enough records to read, check or write without holding up a frame. */
export const RECORDS_A_SLICE = 500;

/** Like `map`, but the screen goes on answering while it works through a whole backup. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const slice of chunk(items, RECORDS_A_SLICE)) {
    if (items.length > RECORDS_A_SLICE) await delay(0);
    for (const item of slice) results.push(convert(item, results.length));
  }
  return results;
}
