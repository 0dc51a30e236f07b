import type { EntryKey } from '@/schema/entry-key';
import type { RespawnKind } from '@/schema/map';
import { formatCount, LIMITS } from '../limits';
import { quote } from '../problems';
import { isDash, SheetNumber, type Cell } from './cell';
import type { IdIndex, Lookup } from './id-index';
import { fromPercent, readingsOf, type NumberStyle } from './numbers';
import { didYouMean, nearest } from './spelling';

export interface CellContext {
  header: string;
  ids: IdIndex;
  numbers: NumberStyle;
  /** Reports an error at this cell. */
  reject: (message: string) => undefined;
  warn: (message: string) => undefined;
}

/** A kind of value. `read` gives undefined for a cell that is wrong. */
export interface Column<T> {
  read: (cell: Cell, context: CellContext) => T | undefined;
  /** What an empty cell means. A column without it is required. */
  whenEmpty?: T;
  /** Whether the column must be there even though its cells may be empty. */
  needsHeader?: boolean;
  holds: 'text' | 'number' | 'code';
}

/** Stands for all the categories at once in `IdIndex.isUnreadable`. */
export const ANY_CATEGORY = ':';

export function optional<T>(column: Column<T>): Column<T | null> {
  return { ...column, whenEmpty: null };
}

export function orElse<T>(column: Column<T>, whenEmpty: T): Column<T> {
  return { ...column, whenEmpty };
}

function textUpTo(maxLength: number, tidy: (text: string) => string): Column<string> {
  return {
    holds: 'text',
    read(cell, { reject }) {
      const value = tidy(String(cell));
      if (value.length <= maxLength) return value;
      return reject(`${quote(value)} is longer than the limit of ${formatCount(maxLength)} characters.`);
    },
  };
}

export const text = textUpTo(LIMITS.textLength, (value) => value);
export const name = textUpTo(LIMITS.nameLength, (value) => value.replace(/\s{2,}|[\t\n]/g, ' '));
const idText = textUpTo(LIMITS.idLength, (value) => value);

export const id: Column<string> = {
  holds: 'text',
  read(cell, context) {
    if (!/[|\t\n]/.test(String(cell))) return idText.read(cell, context);
    return context.reject(`${quote(String(cell))} cannot be an id: it holds a "|", a tab or a line break.`);
  },
};

/** The name of a one-of group of drops. Null for a guaranteed drop, which some authors spell out. */
export const dropGroup: Column<string | null> = {
  holds: 'text',
  whenEmpty: null,
  read: (cell, context) => (isDash(cell) || /^guaranteed$/i.test(String(cell)) ? null : name.read(cell, context)),
};

export const imagePath: Column<string> = { holds: 'code', read: (cell) => String(cell).replaceAll('\\', '/') };

function readNumber(cell: Cell, isWhole: boolean, { numbers, reject, warn }: CellContext): number | undefined {
  if (cell instanceof SheetNumber) return cell.value;
  // Nearly every number is this plain, and has one reading.
  if (/^-?[1-9]\d*(\.\d\d?)?$/.test(cell)) return Number(cell);
  const [value, other] = readingsOf(cell, isWhole, numbers);
  if (other === undefined) return value ?? reject(`${quote(cell)} is not a number.`);
  const fix = 'Set "decimalMark" in pack.json to "." or ",".';
  // The point is the format's own mark, and nobody ends a fraction in 0 without a reason.
  const isLikelyFraction = !isWhole && !numbers.proven && /\.\d\d[1-9]/.test(cell);
  if (!isLikelyFraction) return reject(`${quote(cell)} could be ${value} or ${other}. ${fix}`);
  warn(`${quote(cell)} is read as ${value}, but could be ${other}. ${fix}`);
  return value;
}

function numberIn(min: number, max: number, isWhole: boolean): Column<number> {
  return {
    holds: 'number',
    read(cell, context) {
      const value = readNumber(cell, isWhole, context);
      if (value === undefined) return undefined;
      const shown = quote(String(cell));
      if (isWhole && !Number.isInteger(value)) return context.reject(`${shown} is not a whole number.`);
      if (value < min) return context.reject(`${shown} is below ${formatCount(min)}, the least allowed.`);
      if (value > max) return context.reject(`${shown} is above ${formatCount(max)}, the most allowed.`);
      return value;
    },
  };
}

export const wholeFrom = (min: number): Column<number> => numberIn(min, LIMITS.wholeNumber, true);
export const decimalFrom = (min: number): Column<number> => numberIn(min, LIMITS.wholeNumber, false);
export const coordinate = decimalFrom(-LIMITS.wholeNumber);

export const chance: Column<number> = {
  holds: 'number',
  read(cell, context) {
    const written = decimalFrom(0).read(cell, context);
    if (written === undefined) return undefined;
    const value = context.header.includes('%') && !String(cell).includes('%') ? fromPercent(written) : written;
    if (value <= 1) return value;
    return context.reject(`${quote(String(cell))} is not a chance. Write 0 to 1, or a percentage: 0.35 or 35%.`);
  },
};

// Spreadsheets translate TRUE and FALSE when they save a CSV file.
const YES = /^(yes|y|true|t|1|x|on|✓|✔|wahr|vrai|verdadero|verdadeiro|vero|waar|ja|oui|s[ií])$/i;
const NO = /^(no|n|false|f|0|off|falsch|faux|falso|onwaar|nein|non)$/i;

export const yesOrNo: Column<boolean> = {
  holds: 'code',
  read(cell, { reject }) {
    const word = String(cell);
    return YES.test(word) || (NO.test(word) ? false : reject(`${quote(word)} is neither yes nor no.`));
  },
};

export function oneOf<T extends string>(choices: readonly T[]): Column<T> {
  return {
    holds: 'code',
    read(cell, { reject }) {
      const word = String(cell);
      const choice = choices.find((candidate) => candidate === word.toLowerCase());
      return (
        choice ?? reject(`${quote(word)} is not one of ${choices.join(', ')}.${didYouMean(nearest(word, choices))}`)
      );
    },
  };
}

export const color: Column<string> = {
  holds: 'code',
  read(cell, { reject }) {
    const digits = /^#?([0-9a-f]{6})$|^#([0-9a-f]{3})$/.exec(String(cell).toLowerCase());
    if (!digits) return reject(`${quote(String(cell))} is not a colour. Write it like #e8613c.`);
    return `#${digits[1] ?? digits[2]?.replace(/./g, '$&$&')}`;
  },
};

export interface Respawn {
  kind: RespawnKind;
  minutes: number | null;
}

const DURATION =
  /^(?:(\d{1,3})\s*d(?:ays?)?)?\s*(?:(\d{1,4})\s*h(?:(?:ou)?rs?)?)?\s*(?:(\d{1,6})\s*m(?:in(?:ute)?s?)?)?$/;

export const respawn: Column<Respawn> = {
  holds: 'code',
  read(cell, { reject }) {
    const word = String(cell).toLowerCase();
    if (word === 'never' || word === 'daily') return { kind: word, minutes: null };
    const [, days = 0, hours = 0, minutes = 0] = DURATION.exec(word) ?? [];
    const total = (Number(days) * 24 + Number(hours)) * 60 + Number(minutes);
    if (total > 0) return { kind: 'timer', minutes: total };
    return reject(`${quote(String(cell))} is not a respawn rule. Write never, daily, or a time such as 15m or 2h.`);
  },
};

function follow<T>(lookup: Lookup<T>, table: string, { ids, reject }: CellContext): T | undefined {
  if ('found' in lookup) return lookup.found;
  return ids.isUnreadable(table) ? undefined : reject(lookup.problem);
}

export function idIn(table: string): Column<string> {
  return { holds: 'code', read: (cell, context) => follow(context.ids.findId(table, String(cell)), table, context) };
}

export const entry: Column<EntryKey> = {
  holds: 'code',
  read: (cell, context) => follow(context.ids.findEntry(String(cell)), ANY_CATEGORY, context),
};

export function splitList(cell: Cell): string[] {
  const items = String(cell).split('|');
  return items.map((item) => item.trim()).filter(Boolean);
}

/** Repeats count once. */
export function listOf<T>(item: Column<T>): Column<T[]> {
  return {
    holds: 'code',
    read(cell, context) {
      const values = splitList(cell).map((part) => {
        const hint = /[,;/\n]/.test(part) ? ' Separate the items of a list with "|".' : '';
        return item.read(part, { ...context, reject: (message) => context.reject(message + hint) });
      });
      const found = values.filter((value) => value !== undefined);
      return found.length === values.length ? [...new Set(found)] : undefined;
    },
  };
}

export const elementPair: Column<string[]> = {
  holds: 'code',
  read(cell, context) {
    const elements = listOf(idIn('elements')).read(cell, context);
    if (!elements || elements.length === 1 || elements.length === 2) return elements;
    return context.reject(`${quote(String(cell))} names ${elements.length} elements. Give one or two.`);
  },
};
