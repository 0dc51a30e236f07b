import { writeStarterPack } from '../compiler/starter-pack';
import { assertNewOrEmpty } from './empty-folder';

export async function init(folder: string): Promise<void> {
  assertNewOrEmpty(folder);
  await writeStarterPack(folder);
  console.log(`Wrote a starter pack to ${folder}. Replace its rows with your game's, and delete the tables you do not need.
Then "check" finds mistakes, "serve --pack" shows it in the app, and "build" makes the bundle.`);
}
