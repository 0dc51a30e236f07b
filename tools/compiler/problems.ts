/** Where in a pack source something is. Rows count from 1 at the top of the file, as a spreadsheet shows them. */
export interface Place {
  file: string;
  sheet?: string;
  row?: number;
  /** A header as the author wrote it, or a setting's path in pack.json. */
  column?: string;
}

export interface Problem extends Place {
  severity: 'error' | 'warning';
  message: string;
}

/** One mistake can repeat on every row, and must not crowd out the others. */
const KEPT_PER_COLUMN = 100;

/** Collects every problem of a pack, so that one run reports them all. */
export class ProblemLog {
  errorCount = 0;
  warningCount = 0;
  private readonly columns = new Map<string, { kept: Problem[]; leftOut: number }>();

  error(place: Place, message: string): undefined {
    this.errorCount += 1;
    this.add({ severity: 'error', ...place, message });
  }

  warn(place: Place, message: string): undefined {
    this.warningCount += 1;
    this.add({ severity: 'warning', ...place, message });
  }

  /** By file and row. */
  list(): Problem[] {
    const problems = [...this.columns.values()].flatMap(({ kept, leftOut }) => {
      const last = kept.at(-1);
      if (!last || leftOut === 0) return kept;
      return [...kept, { ...last, message: `${leftOut} more ${last.severity}s like these are not listed.` }];
    });
    const source = ({ file, sheet }: Problem): string => `${file} ${sheet ?? ''}`;
    return problems.sort((a, b) => source(a).localeCompare(source(b), 'en') || (a.row ?? 0) - (b.row ?? 0));
  }

  private add(problem: Problem): void {
    const key = [problem.severity, problem.file, problem.sheet, problem.column].join('\n');
    const column = this.columns.get(key) ?? { kept: [], leftOut: 0 };
    this.columns.set(key, column);
    if (column.kept.length < KEPT_PER_COLUMN) column.kept.push(problem);
    else column.leftOut += 1;
  }
}

export function formatPlace({ file, sheet, row, column }: Place): string {
  const columnWord = row === undefined && file.endsWith('.json') ? 'setting' : 'column';
  const parts = [file, sheet && `sheet ${quote(sheet)}`, row && `row ${row}`, column && `${columnWord} ${column}`];
  return parts.filter(Boolean).join(', ');
}

export function formatProblem(problem: Problem): string {
  // A pack's text must not reach the terminal as control codes.
  return `${formatPlace(problem)}: ${problem.severity}: ${problem.message}`.replace(/\p{Cc}/gu, ' ');
}

/** A value from the pack as a message shows it: quoted, on one line, and short. */
export function quote(text: string): string {
  return JSON.stringify(text.length > 80 ? `${text.slice(0, 77)}...` : text);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** A pack source that cannot be built. The message lists every error. */
export class PackError extends Error {
  override readonly name = 'PackError';

  constructor(readonly problems: Problem[]) {
    const errors = problems.filter((problem) => problem.severity === 'error');
    super(errors.map(formatProblem).join('\n'));
  }
}
