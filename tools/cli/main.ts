import { Command } from 'commander';
import { buildPack } from '../compiler/build-pack';
import { checkPack } from '../compiler/check-pack';
import { formatProblem, messageOf } from '../compiler/problems';
import { sampleCommand } from './sample';
import { serveCommand } from './serve';
import { siteCommand } from './site';

const program = new Command('creature-reference');

program.command('check <dir>').action(async (folder: string) => {
  const { problems, errorCount } = await checkPack(folder);
  for (const problem of problems) console.error(formatProblem(problem));
  if (errorCount > 0) process.exitCode = 1;
});

program
  .command('build <dir>')
  .requiredOption('--out <dir>')
  .action(async (folder: string, { out }: { out: string }) => {
    const { problems, bundlePath } = await buildPack(folder, out);
    for (const problem of problems) console.error(formatProblem(problem));
    console.log(bundlePath);
  });

program.addCommand(sampleCommand).addCommand(serveCommand).addCommand(siteCommand);

program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
