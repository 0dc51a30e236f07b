import type { Activity, Attack, Pod } from './battle';
import type { Catalog } from './catalog';
import type { EntryKey, EntryRef } from './entry-key';
import type { MapLayer, MarkerType, RespawnKind } from './map';
import type { MarkerColumnsTable } from './map-index';
import type { Egg, TalentTree } from './planners';

/** The layout of a bundle and its database. Raise it when an older app could not read a new bundle. */
export const BUNDLE_SCHEMA_VERSION = 1;

/** Parts of a pack that are always read whole, each stored as one JSON row. All are always present. */
export interface Documents {
  catalog: Catalog;
  catching: { pods: Pod[]; activities: Activity[] };
  /** By creature id: for each element, the attack that it learns first. */
  attacks: Record<string, Attack[]>;
  eggs: Egg[];
  talents: TalentTree[];
  maps: MapLayer[];
}

/** A labelled value on an entry's page: plain text, or links when the cell named other entries. */
export type EntryField = { label: string; text: string } | { label: string; links: EntryRef[] };

/** Everything that has a page and can be searched for, creatures included. */
export interface EntriesTable {
  key: EntryKey;
  category: string;
  name: string;
  description: string | null;
  icon: string | null;
  /** JSON of `EntryField[]`: the format's own facts (a skill's element and power), then unknown columns. */
  fields: string;
}

/** Related entries. The compiler adds the reverse of every link, field links too, once per pair. */
export interface LinksTable {
  fromKey: EntryKey;
  toKey: EntryKey;
}

interface SkillsTable {
  id: string;
  name: string;
  elementId: string | null;
  power: number | null;
}

export interface LearnsetsTable {
  creatureId: string;
  skillId: string;
  level: number | null;
}

interface CreatureTraitsTable {
  creatureId: string;
  traitId: string;
  position: number;
}

export interface MarkersTable {
  id: string;
  layerId: string;
  type: MarkerType;
  name: string;
  /** In-game coordinates. */
  x: number;
  y: number;
  regionId: string | null;
  entryKey: EntryKey | null;
  dropTableId: string | null;
  respawn: RespawnKind;
  /** Set when `respawn` is `timer`. */
  respawnMinutes: number | null;
  /** Of an alpha or a spawn. */
  level: number | null;
}

export interface DropsTable {
  tableId: string;
  /** Groups are numbered from 0 within their table, in source order. */
  groupIndex: number;
  kind: 'guaranteed' | 'oneOf';
  position: number;
  itemKey: EntryKey;
  minQuantity: number;
  maxQuantity: number;
  /** Weight over the group's total, or 1 when guaranteed. Rows of zero weight are left out. */
  chance: number;
}

/**
 * An item that an entry hands out or takes. Read by `itemKey` it gives an item's sources and uses;
 * read by `entryKey`, a shop's stock, a quest's rewards or a talent's cost.
 */
export interface ItemFlowsTable {
  entryKey: EntryKey;
  kind: 'sells' | 'gives' | 'needs';
  position: number;
  itemKey: EntryKey;
  quantity: number;
  price: number | null;
  currencyKey: EntryKey | null;
}

/** The markers that drop an item, summed by map, marker type, marker name and drop table. */
export interface MarkerSourcesTable {
  itemKey: EntryKey;
  layerId: string;
  type: MarkerType;
  name: string;
  dropTableId: string;
  markerCount: number;
  /** Of getting at least one from one marker. */
  chance: number;
  /** From one marker. */
  expectedQuantity: number;
}

/** Maps the ids of the search index to entries. See `search-index.ts`. */
export interface SearchKeysTable {
  id: number;
  key: EntryKey;
  /** The name's folded words, joined by spaces. */
  foldedName: string;
}

export interface ContentTables {
  documents: { name: keyof Documents; json: string };
  entries: EntriesTable;
  links: LinksTable;
  skills: SkillsTable;
  learnsets: LearnsetsTable;
  creatureTraits: CreatureTraitsTable;
  markers: MarkersTable;
  markerColumns: MarkerColumnsTable;
  drops: DropsTable;
  itemFlows: ItemFlowsTable;
  markerSources: MarkerSourcesTable;
  searchKeys: SearchKeysTable;
}

/** The tables that come straight from the source. Indexes that are derived from them are not among these. */
export const ROW_TABLES = [
  'entries',
  'links',
  'skills',
  'learnsets',
  'creatureTraits',
  'markers',
  'drops',
  'itemFlows',
  'markerSources',
] as const;

export const CONTENT_TABLES: (keyof ContentTables)[] = ['documents', ...ROW_TABLES, 'markerColumns', 'searchKeys'];
