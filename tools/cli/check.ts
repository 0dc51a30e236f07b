import { checkAndReport, type ReportOptions } from './report';

export async function check(folder: string, options: ReportOptions): Promise<void> {
  // Only a comparison needs SQLite and the zip reader.
  const previous =
    options.previous === undefined
      ? undefined
      : await (await import('../compiler/changes/pack-data')).readBundle(options.previous);
  await checkAndReport(folder, previous, options);
}
