import { Command, CommanderError, InvalidArgumentError, Option } from 'commander';
import { version } from '../../package.json';
import { messageOf, PackError } from '../compiler/problems';
import { EXIT_CODE_HELP, EXIT_CODES } from './exit-codes';

/** The browser keeps the player's records by address, so the port never changes by itself. */
const DEFAULT_PORT = 4180;

function parseWholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

const packOption = new Option('--pack <dir>', 'a pack source, or a folder that "build" wrote (default: the sample)');

const program = new Command('creature-reference')
  .description('Make, check and serve data packs for Offline Creature Reference.')
  .version(version)
  .showHelpAfterError('Add --help to see the usage.')
  .addHelpText('after', EXIT_CODE_HELP)
  .exitOverride();

const checkingCommand = (name: string): Command =>
  program
    .command(name)
    .argument('<dir>', 'the folder that holds pack.json')
    .option('--previous <path>', 'list the changes since this bundle: a zip, a manifest or a build folder')
    .option('--strict', 'fail on warnings too');

// Each action is imported when it runs, so that no command waits for another's libraries.

program
  .command('init')
  .description('write a small starter pack with every table')
  .argument('<dir>', 'a new or empty folder')
  .action(async (folder) => (await import('./init')).init(folder));

checkingCommand('check')
  .description('find every mistake in a pack source')
  .action(async (folder, options) => (await import('./check')).check(folder, options));

checkingCommand('build')
  .description('compile a pack source into a bundle and its manifest')
  .requiredOption('--out <dir>', 'the folder to write; an earlier build in it is the default for --previous')
  .action(async (folder, options) => (await import('./build')).build(folder, options));

program
  .command('serve')
  .description('serve the web app and a pack on this computer')
  .addOption(packOption)
  .option('--port <number>', 'the port, or 0 for any free one', parsePort, DEFAULT_PORT)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .action(async (options) => (await import('./serve')).serve(options));

program
  .command('site')
  .description('write the web app and a pack as files for a static host')
  .addOption(packOption)
  .requiredOption('--out <dir>', 'the folder to write, or an earlier site to update')
  .action(async (options) => (await import('./site')).site(options));

program
  .command('sample')
  .description('write the source of the invented sample pack')
  .argument('<dir>', 'a new or empty folder')
  .option('--seed <number>', 'varies the stats, coasts and markers (default: 1)', parseWholeNumber)
  .option('--scale <number>', 'multiplies the creatures, entries and markers (default: 1)', parseWholeNumber)
  .action(async (folder, options) => (await import('./sample')).sample(folder, options));

program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) {
    // Commander has printed its own message, or the help that was asked for.
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage;
  } else {
    console.error(error instanceof PackError ? error.message : `error: ${messageOf(error)}`);
    process.exitCode = error instanceof PackError ? EXIT_CODES.invalidPack : EXIT_CODES.failure;
  }
});
