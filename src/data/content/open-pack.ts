import { atom } from 'jotai';
import type { Kysely } from 'kysely';
import type { Catalog } from '@/schema/catalog';
import type { ContentTables } from '@/schema/content-tables';
import type { Manifest } from '@/schema/manifest';

export type ContentDatabase = Kysely<ContentTables>;

/** The installed bundle, ready to query. */
export interface OpenPack {
  /** Names this install's files to `@/platform`; no two installs share one. */
  folder: string;
  manifest: Manifest;
  /** Milliseconds since 1970. */
  installedAt: number;
  database: ContentDatabase;
  catalog: Catalog;
}

/** Null while no bundle is installed. Only `@/data/install` writes it, in jotai's default store. */
export const openPackAtom = atom<OpenPack | null>(null);
