import { Command } from 'commander';
import { writeStarterPack } from '../compiler/starter-pack';

async function init(folder: string): Promise<void> {
  await writeStarterPack(folder);
  console.log(`Wrote a starter pack to ${folder}. Replace its rows with your game's, and delete the tables you do not need.
Then "check" finds mistakes, "serve --pack" shows it in the app, and "build" makes the bundle.`);
}

export const initCommand = new Command('init')
  .description('write a small starter pack with every table')
  .argument('<dir>', 'a new or empty folder')
  .action(init);
