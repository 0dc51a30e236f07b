import { Command } from 'commander';
import { readBundle } from '../compiler/changes/pack-data';
import { checkAndReport, withReportOptions, type ReportOptions } from './report';

async function check(folder: string, options: ReportOptions): Promise<void> {
  const previous = options.previous === undefined ? undefined : await readBundle(options.previous);
  await checkAndReport(folder, previous, options);
}

export const checkCommand = withReportOptions(new Command('check'))
  .description('find every mistake in a pack source')
  .action(check);
