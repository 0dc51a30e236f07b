import { atom } from 'jotai';
import { launchNote } from '@/platform/launch-note';
import { BUNDLE_SCHEMA_VERSION } from '@/schema/content-tables';
import { type OpenPack, openPackAtom } from './open-pack';

/** As much of a pack as the Dex needs. */
export type ShownPack = Pick<OpenPack, 'folder' | 'catalog'>;

const note = launchNote<ShownPack>(`pack-${BUNDLE_SCHEMA_VERSION}`);
let notedFolder = note.last?.folder;

/** The open pack or, while it opens, the one that the last launch had. */
export const shownPackAtom = atom<ShownPack | null>((get) => get(openPackAtom) ?? note.last);

export function noteForNextLaunch(pack: ShownPack | null): void {
  if (pack?.folder === notedFolder) return;
  notedFolder = pack?.folder;
  note.keep(pack && { folder: pack.folder, catalog: pack.catalog });
}
