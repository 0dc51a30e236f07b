import { comparePacks, type PackChanges } from './changes/compare-packs';
import type { PackData } from './changes/pack-data';
import { compileContent, type PackContent } from './content/compile-content';
import { ProblemLog, type Problem } from './problems';
import { readSource } from './source/read-source';

export interface CheckOptions {
  /** The bundle that players have now, from `readBundle`. */
  previous?: PackData;
}

export interface CheckResult {
  /** Errors and warnings, by file and row. */
  problems: Problem[];
  errorCount: number;
  warningCount: number;
  /** What a build would hold. Undefined when there are errors. */
  content: PackContent | undefined;
  /** Since `previous`. Undefined without it, or when there are errors. */
  changes: PackChanges | undefined;
}

/** Finds every mistake in a pack source, and writes nothing. */
export async function checkPack(sourceFolder: string, { previous }: CheckOptions = {}): Promise<CheckResult> {
  const log = new ProblemLog();
  const source = await readSource(sourceFolder, log);
  const { errorCount, warningCount } = log;
  const content = source && compileContent(source);
  const changes = content && previous && comparePacks(previous, content);
  return { problems: log.list(), errorCount, warningCount, content, changes };
}
