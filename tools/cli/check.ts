import { Command } from 'commander';
import { readBundle } from '../compiler/changes/pack-data';
import { checkPack } from '../compiler/check-pack';
import { reportCheck, withReportOptions, type ReportOptions } from './report';

async function check(folder: string, options: ReportOptions): Promise<void> {
  const previous = options.previous === undefined ? undefined : await readBundle(options.previous);
  reportCheck(await checkPack(folder, { previous }), options);
}

export const checkCommand = withReportOptions(new Command('check'))
  .description('find every mistake in a pack source')
  .action(check);
