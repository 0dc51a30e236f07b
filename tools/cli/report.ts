import { listIds, type PackChanges } from '../compiler/changes/compare-packs';
import type { PackData } from '../compiler/changes/pack-data';
import { checkPack } from '../compiler/check-pack';
import type { PackContent } from '../compiler/content/compile-content';
import { formatCount } from '../compiler/limits';
import { formatProblem } from '../compiler/problems';
import { EXIT_CODES } from './exit-codes';
import { withProgress } from './progress';

export interface ReportOptions {
  previous?: string;
  strict?: boolean;
}

function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

function describeChanges({ previousVersion, tables }: PackChanges): string {
  if (tables.length === 0) return `No changes since ${previousVersion}.`;
  const lines = tables.flatMap((changes) =>
    (['added', 'changed', 'removed'] as const)
      .filter((kind) => changes[kind].length > 0)
      .map((kind) => `  ${changes.table}: ${formatCount(changes[kind].length)} ${kind} (${listIds(changes[kind])})`),
  );
  return [`Changes since ${previousVersion}:`, ...lines].join('\n');
}

function describeContent({ documents: { catalog }, rows, layers }: PackContent): string {
  const counts = [
    counted(catalog.creatures.length, 'creature'),
    counted(rows.entries.length - catalog.creatures.length, 'other entry', 'other entries'),
    counted(layers.length, 'map'),
    counted(rows.markers.length, 'marker'),
  ];
  return `${catalog.pack.name} ${catalog.pack.version}: ${counts.join(', ')}.`;
}

/** Checks a pack, prints the result and sets the exit code. Gives the content only when it may be built. */
export async function checkAndReport(
  folder: string,
  previous: PackData | undefined,
  { strict }: ReportOptions,
): Promise<PackContent | undefined> {
  const result = await withProgress(process.stderr, (show) => {
    show({ step: 'Checking', done: 0, total: 1 });
    return checkPack(folder, { previous });
  });
  const { problems, errorCount, content, changes } = result;
  for (const problem of problems) console.error(formatProblem(problem));
  if (changes) console.log(describeChanges(changes));
  for (const warning of changes?.warnings ?? []) console.error(`warning: ${warning}`);

  const warningCount = result.warningCount + (changes?.warnings.length ?? 0);
  const totals = `${counted(errorCount, 'error')}, ${counted(warningCount, 'warning')}.`;
  if (content && !(strict && warningCount > 0)) {
    console.log(`${describeContent(content)} ${totals}`);
    return content;
  }
  console.error(totals);
  process.exitCode = EXIT_CODES.invalidPack;
  return undefined;
}
