import { compileContent, type PackContent } from './content/compile-content';
import { ProblemLog, type Problem } from './problems';
import { readSource } from './source/read-source';

export interface CheckResult {
  /** Errors and warnings, by file and row. */
  problems: Problem[];
  errorCount: number;
  warningCount: number;
  /** What a build would hold. Undefined when there are errors. */
  content: PackContent | undefined;
}

/** Finds every mistake in a pack source, and writes nothing. */
export async function checkPack(sourceFolder: string): Promise<CheckResult> {
  const log = new ProblemLog();
  const source = await readSource(sourceFolder, log);
  const { errorCount, warningCount } = log;
  return { problems: log.list(), errorCount, warningCount, content: source && compileContent(source) };
}
