import { readDocument } from '@/data/content/documents';
import { entryRefsQuery } from '@/data/content/entries';
import { readMarkerPlaces } from '@/data/content/map';
import type { ContentDatabase } from '@/data/content/open-pack';
import { defineQuery } from '@/data/content/use-content';
import { choosePlace, type MarkerPlace } from '@/rules/map-places';
import { type EntryKey, entryKey } from '@/schema/entry-key';
import type { MapLayer } from '@/schema/map';
import type { MapSettings } from '@/schema/personal/map';
import type { Selection } from './sprites';
import type { CameraRequest } from './use-steering';

export const LINK_PARAMS = ['layer', 'marker', 'creature', 'item', 'region'] as const;

export type MapLink = Partial<Record<(typeof LINK_PARAMS)[number], string>>;

/** What following a link does. */
export interface Destination {
  settings: Partial<MapSettings>;
  selection: Selection | null;
  request: { layerId: string; request: CameraRequest } | null;
  /** Why the map cannot show what was asked for. */
  problem: string | null;
}

/** A region reaches as far as its markers and its labels. */
async function readRegionPlaces(
  database: ContentDatabase,
  layers: MapLayer[],
  regionId: string,
): Promise<MarkerPlace[]> {
  const labelled = layers.flatMap(({ id, labels }) =>
    labels
      .filter((label) => label.regionId === regionId)
      .map(({ x, y }) => ({ layerId: id, regionId, count: 1, left: x, right: x, top: y, bottom: y })),
  );
  return [...(await readMarkerPlaces(database, { regionId })), ...labelled];
}

/** Null for no link. Whatever the pack does not know is left out, and the rest of the link still counts. */
export const mapLinkQuery = defineQuery('mapLink', async (database, link: MapLink): Promise<Destination | null> => {
  if (Object.keys(link).length === 0) return null;
  const layers = await readDocument(database, 'maps');
  if (layers.length === 0) return null;
  const layerId = layers.find(({ id }) => id === link.layer)?.id;
  const result: Destination = { settings: layerId ? { layerId } : {}, selection: null, request: null, problem: null };
  const goTo = (request: CameraRequest, on: string): void => {
    result.settings.layerId = on;
    result.request = { layerId: on, request };
  };

  const wanted = { layerId, regionId: link.region };
  const key = link.creature === undefined ? (link.item as EntryKey | undefined) : entryKey('creatures', link.creature);
  let place = key && choosePlace(await readMarkerPlaces(database, { entryKey: key }), wanted);
  if (key && place) {
    result.settings = { search: { target: { entryKey: key }, hiddenTypes: [] }, regionId: null };
  } else if (key) {
    const entry = (await entryRefsQuery.run(database, [key])).get(key);
    result.problem = entry
      ? `No map has a marker for ${entry.name}.`
      : 'The game data does not have what this link names.';
  }
  if (!place && link.region !== undefined) {
    place = choosePlace(await readRegionPlaces(database, layers, link.region), wanted);
    if (place) result.settings = { search: null, regionId: null };
    else result.problem ??= 'That region is on none of the maps.';
  }
  if (place) goTo({ box: place.box }, place.layerId);

  if (link.marker !== undefined) {
    const [spot] = await readMarkerPlaces(database, { id: link.marker });
    if (spot) goTo({ point: { x: spot.left, y: spot.top }, closeUp: true }, spot.layerId);
    if (spot) result.selection = { kind: 'marker', id: link.marker };
    else result.problem = 'That marker is not in the game data. An update may have removed it.';
  }
  return result;
});
