import { Command, CommanderError } from 'commander';
import { version } from '../../package.json';
import { messageOf, PackError } from '../compiler/problems';
import { buildCommand } from './build';
import { checkCommand } from './check';
import { EXIT_CODE_HELP, EXIT_CODES } from './exit-codes';
import { initCommand } from './init';
import { sampleCommand } from './sample';
import { serveCommand } from './serve';
import { siteCommand } from './site';

const program = new Command('creature-reference')
  .description('Make, check and serve data packs for Offline Creature Reference.')
  .version(version)
  .showHelpAfterError('Add --help to see the usage.')
  .addHelpText('after', EXIT_CODE_HELP)
  .exitOverride();

for (const command of [initCommand, checkCommand, buildCommand, serveCommand, siteCommand, sampleCommand]) {
  program.addCommand(command.copyInheritedSettings(program));
}

program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) {
    // Commander has printed its own message, or the help that was asked for.
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_CODES.usage;
  } else {
    console.error(error instanceof PackError ? error.message : `error: ${messageOf(error)}`);
    process.exitCode = error instanceof PackError ? EXIT_CODES.invalidPack : EXIT_CODES.failure;
  }
});
