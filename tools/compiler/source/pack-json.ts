import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { en } from 'zod/locales';
import * as z from 'zod/mini';
import { formatBytes } from '@/rules/format-bytes';
import { DEFAULT_RULES, DEFAULT_STAT_LABELS, type Range } from '@/schema/pack-rules';
import { LIMITS } from '../limits';
import { messageOf, quote, type ProblemLog } from '../problems';
import { decodeText } from './decode-text';
import { didYouMean, nearest } from './spelling';

export const PACK_FILE = 'pack.json';

const label = z.string().check(z.trim(), z.minLength(1, 'This setting is empty.'), z.maxLength(LIMITS.nameLength));
const prose = z.string().check(z.maxLength(LIMITS.textLength));
const numberFrom = (min: number): z.ZodMiniNumber<number> => z.number().check(z.gte(min), z.lte(LIMITS.wholeNumber));
const positive = z.number().check(z.positive());
const probability = z.number().check(z.gte(0), z.lte(1));

/** An object that names the nearest setting when it meets one that it does not know. */
function settings<Shape extends z.core.$ZodShape>(shape: Shape): z.ZodMiniObject<Shape, z.core.$strict> {
  const explain = (key: string): string =>
    `${quote(key)} is not a setting.${didYouMean(nearest(key, Object.keys(shape)))}`;
  return z.strictObject(shape, {
    error: (issue) => (issue.code === 'unrecognized_keys' ? issue.keys.map(explain).join(' ') : undefined),
  });
}

function range({ min, max }: Range): z.ZodMiniPrefault<z.ZodMiniType<Range, Partial<Range>>> {
  const bound = z.int().check(z.gte(0), z.lte(10_000));
  const bounds = settings({ min: z._default(bound, min), max: z._default(bound, max) });
  return z.prefault(bounds.check(z.refine((value) => value.min <= value.max, '"min" is above "max".')), {});
}

const curve = z.array(z.tuple([z.number(), numberFrom(0)])).check(
  z.minLength(1),
  z.refine(
    (points) => points.every(([x], index) => x > (points[index - 1]?.[0] ?? -Infinity)),
    'List the points from the lowest x to the highest, each x once.',
  ),
);

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const { stats: STATS, catch: CATCH } = DEFAULT_RULES;

const statRules = settings({
  level: range(STATS.level),
  potential: range(STATS.potential),
  baseFactor: z._default(numberFrom(0), STATS.baseFactor),
  potentialFactor: z._default(numberFrom(0), STATS.potentialFactor),
  levelDivisor: z._default(positive, STATS.levelDivisor),
  flatBonus: z._default(numberFrom(0), STATS.flatBonus),
  hpPerLevel: z._default(numberFrom(0), STATS.hpPerLevel),
  hpBonus: z._default(numberFrom(0), STATS.hpBonus),
  powerDivisor: z._default(positive, STATS.powerDivisor),
  powerSpecialFactor: z._default(numberFrom(0), STATS.powerSpecialFactor),
});

const catchRules = settings({
  hpCurve: z._default(curve, CATCH.hpCurve),
  gapCurve: z._default(curve, CATCH.gapCurve),
  minChance: z._default(probability, CATCH.minChance),
  maxChance: z._default(probability, CATCH.maxChance),
  level: z.optional(range(CATCH.level)),
}).check(z.refine((rules) => rules.minChance <= rules.maxChance, '"minChance" is above "maxChance".'));

const dayReset = settings({
  time: z._default(
    z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Write a 24-hour time such as "04:00".')),
    DEFAULT_RULES.dayReset.time,
  ),
  zone: z._default(z.nullable(z.string().check(z.refine(isTimeZone, 'Write a time zone such as "Asia/Tokyo".'))), null),
});

const tiers = z.array(settings({ label, weight: positive })).check(z.minLength(1), z.maxLength(12));

const packSchema = settings({
  id: label,
  name: label,
  version: label,
  sample: z._default(z.boolean(), false),
  notice: z._default(z.nullable(prose), null),
  credits: z._default(z.array(prose), []),
  statLabels: z.prefault(
    settings({
      hp: z._default(label, DEFAULT_STAT_LABELS.hp),
      atk: z._default(label, DEFAULT_STAT_LABELS.atk),
      def: z._default(label, DEFAULT_STAT_LABELS.def),
      spAtk: z._default(label, DEFAULT_STAT_LABELS.spAtk),
      spDef: z._default(label, DEFAULT_STAT_LABELS.spDef),
      spd: z._default(label, DEFAULT_STAT_LABELS.spd),
    }),
    {},
  ),
  categories: z._default(z.array(settings({ id: label, name: z.optional(label) })), []),
  rules: z.prefault(
    settings({
      stats: z.prefault(z.union([statRules, z.literal(false)]), {}),
      catch: z.prefault(catchRules, {}),
      superEffective: z._default(z.number().check(z.gt(1)), DEFAULT_RULES.superEffective),
      teamSize: z._default(z.int().check(z.gte(1), z.lte(12)), DEFAULT_RULES.teamSize),
      tiers: z._default(tiers, DEFAULT_RULES.tiers),
      dayReset: z.prefault(dayReset, {}),
    }),
    {},
  ),
  decimalMark: z.optional(z.enum(['.', ','])),
  encoding: z.optional(
    z.string().check(z.refine((name) => normalizeEncoding(name) !== null, 'Name an encoding such as "windows-1251".')),
  ),
});

export type PackSettings = z.infer<typeof packSchema>;

export async function readPackJson(folder: string, log: ProblemLog): Promise<PackSettings | undefined> {
  const place = { file: PACK_FILE };
  const path = join(folder, (await readdir(folder)).find((name) => name.toLowerCase() === PACK_FILE) ?? PACK_FILE);
  const size = (await stat(path).catch(() => undefined))?.size;
  if (size === undefined)
    return log.error(place, 'This file is missing. It gives the pack an id, a name and a version.');
  if (size > LIMITS.packJsonBytes)
    return log.error(place, `It is over the limit of ${formatBytes(LIMITS.packJsonBytes)}.`);

  let json: unknown;
  try {
    const text = decodeText(await readFile(path), place, log);
    if (text === undefined) return undefined;
    json = JSON.parse(text);
  } catch (error) {
    return log.error(place, `This is not valid JSON: ${messageOf(error)}`);
  }
  const { localeError } = en();
  const result = packSchema.safeParse(json, {
    error: (issue) => (issue.input === undefined ? 'This setting is required.' : localeError(issue)),
  });
  for (const issue of result.error?.issues ?? []) report(issue, [], log);
  return result.data;
}

function report(issue: z.core.$ZodIssue, parent: PropertyKey[], log: ProblemLog): void {
  const path = [...parent, ...issue.path];
  // The only union is `rules.stats`, whose first choice has the more useful errors.
  if (issue.code === 'invalid_union') for (const inner of issue.errors[0] ?? []) report(inner, path, log);
  else log.error({ file: PACK_FILE, column: path.join('.') }, issue.message);
}
