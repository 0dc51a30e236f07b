import type { BuiltInCategory, EntryKey } from '@/schema/entry-key';
import { MARKER_TYPES } from '@/schema/map';
import { LIMITS } from '../limits';
import type { Place } from '../problems';
import {
  chance,
  color,
  coordinate,
  decimalFrom,
  dropGroup,
  elementPair,
  entry,
  id,
  idIn,
  imagePath,
  listOf,
  name,
  oneOf,
  optional,
  orElse,
  respawn,
  text,
  wholeFrom,
  yesOrNo,
  type Column,
} from './columns';

export interface TableFormat {
  /** By the camelCase of the header. */
  columns: Record<string, Column<unknown>>;
  isRequired?: boolean;
  maxRows?: number;
}

/** The columns of everything that has a page. */
const page = {
  id,
  name,
  description: optional(text),
  icon: optional(imagePath),
  related: orElse(listOf(entry), []),
};
const stat = wholeFrom(0);
const inherited = optional(stat);
const quantity = orElse(wholeFrom(1), 1);
const weight = orElse(decimalFrom(0), 1);

export const ENTRY_TABLE = { columns: page } satisfies TableFormat;

/** The pack format. docs/pack-format.md describes it for authors. */
export const TABLES = {
  elements: {
    isRequired: true,
    maxRows: LIMITS.elements,
    columns: { id, name, color: optional(color), icon: optional(imagePath) },
  },
  matchups: { columns: { attacker: idIn('elements'), defender: idIn('elements'), multiplier: decimalFrom(0) } },
  creatures: {
    isRequired: true,
    maxRows: LIMITS.creatures,
    columns: {
      ...page,
      number: wholeFrom(0),
      elements: elementPair,
      hp: stat,
      atk: stat,
      def: stat,
      spAtk: stat,
      spDef: stat,
      spd: stat,
      linkCode: optional(wholeFrom(0)),
      catchRate: optional(chance),
      evolvesFrom: optional(idIn('creatures')),
      evolutionCondition: optional(text),
      traits: orElse(listOf(idIn('traits')), []),
      regions: orElse(listOf(idIn('regions')), []),
    },
  },
  forms: {
    columns: {
      id,
      creature: idIn('creatures'),
      name,
      elements: optional(elementPair),
      hp: inherited,
      atk: inherited,
      def: inherited,
      spAtk: inherited,
      spDef: inherited,
      spd: inherited,
      icon: optional(imagePath),
    },
  },
  skills: { columns: { ...page, element: optional(idIn('elements')), power: optional(decimalFrom(0)) } },
  learnsets: { columns: { creature: idIn('creatures'), skill: idIn('skills'), level: optional(wholeFrom(0)) } },
  traits: { columns: page },
  regions: { columns: page },
  pods: {
    columns: {
      ...page,
      multiplier: { ...optional(decimalFrom(0)), needsHeader: true },
      guaranteed: orElse(yesOrNo, false),
    },
  },
  pod_bonuses: {
    columns: {
      pod: idIn('pods'),
      bonus: decimalFrom(-1),
      activity: optional(idIn('activities')),
      element: optional(idIn('elements')),
    },
  },
  activities: { columns: { id, name, multiplier: decimalFrom(0) } },
  eggs: { columns: { ...page, patsPerDay: optional(wholeFrom(0)), podEffects: optional(text) } },
  hatches: { columns: { egg: idIn('eggs'), creature: idIn('creatures'), weight } },
  titles: { columns: { ...page, rank: wholeFrom(0) } },
  talent_trees: { columns: { id, name, description: optional(text) } },
  talents: {
    columns: {
      ...page,
      tree: idIn('talent_trees'),
      x: coordinate,
      y: coordinate,
      requires: orElse(listOf(idIn('talents')), []),
      title: optional(idIn('titles')),
      points: orElse(wholeFrom(0), 1),
      linkCode: optional(wholeFrom(0)),
    },
  },
  talent_costs: { columns: { talent: idIn('talents'), item: entry, quantity: wholeFrom(1) } },
  maps: {
    columns: {
      id,
      name,
      image: imagePath,
      left: coordinate,
      right: coordinate,
      top: coordinate,
      bottom: coordinate,
      description: optional(text),
    },
  },
  map_labels: { columns: { map: idIn('maps'), name, x: coordinate, y: coordinate, region: optional(idIn('regions')) } },
  markers: {
    columns: {
      id,
      map: idIn('maps'),
      type: oneOf(MARKER_TYPES),
      name,
      x: coordinate,
      y: coordinate,
      region: optional(idIn('regions')),
      entry: optional(entry),
      drops: optional(idIn('drops')),
      respawn: orElse(respawn, { kind: 'never', minutes: null }),
      level: optional(wholeFrom(0)),
    },
  },
  drops: {
    columns: {
      table: idIn('drops'),
      item: entry,
      group: dropGroup,
      min: orElse(wholeFrom(0), 1),
      max: optional(wholeFrom(1)),
      weight,
    },
  },
  shop_stock: {
    columns: { shop: entry, item: entry, quantity, price: optional(decimalFrom(0)), currency: optional(entry) },
  },
  rewards: { columns: { entry, item: entry, quantity } },
  requirements: { columns: { entry, item: entry, quantity } },
} satisfies Record<string, TableFormat> & Record<BuiltInCategory, TableFormat>;

export type TableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** A cell of a column that the format does not know. */
export type ExtraField = { label: string; text: string } | { label: string; keys: EntryKey[] };

/** Where a table came from, and its headers as the author wrote them. */
export interface Origin extends Place {
  headers: Map<string, string>;
}

export interface RowSource {
  origin: Origin;
  row: number;
  extras: ExtraField[];
}

type Values<Format extends TableFormat> = {
  [Key in keyof Format['columns']]: Format['columns'][Key] extends Column<infer T> ? T : never;
};

export type Row<Name extends TableName> = Values<(typeof TABLES)[Name]> & RowSource;
export type PageRow = Values<typeof ENTRY_TABLE> & RowSource;

/** A row as it is while a pack is checked: a cell with an error is undefined, and the rest can still be looked at. */
export type Draft<R> = Partial<R> & RowSource;

export type Tables = { [Name in TableName]: Row<Name>[] };
export type DraftTables = { [Name in TableName]: Draft<Row<Name>>[] };

export function requiredKeys({ columns }: TableFormat): string[] {
  return Object.keys(columns).filter((key) => columns[key]?.whenEmpty === undefined || columns[key].needsHeader);
}

/** The header that the format gives a column. */
export function headerOf(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function placeOf<R extends RowSource>({ origin, row }: R, key: keyof R & string): Place {
  return { file: origin.file, sheet: origin.sheet, row, column: origin.headers.get(key) ?? headerOf(key) };
}
