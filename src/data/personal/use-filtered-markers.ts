import { useMemo } from 'react';
import { dropTablesWithItemQuery } from '@/data/content/map';
import { useContent } from '@/data/content/use-content';
import { type FilteredMarkers, filterMarkers, namesMatching } from '@/rules/marker-filter';
import type { MarkerIndex, Positions } from '@/rules/marker-index';
import { entryKey } from '@/schema/entry-key';
import { caughtCreatureRecords } from '@/schema/personal/collection';
import type { MapSettings } from '@/schema/personal/map';
import { useDoneFlags } from './use-done-markers';
import { useRecords } from './use-records';

export interface LayerMarkers extends FilteredMarkers {
  index: MarkerIndex;
  /** 1 at the position of each marker that is done. */
  done: Uint8Array;
  /** What the map and the list show: `remaining` while done markers are hidden, else `matching`. */
  shown: Positions;
  /** False for the few milliseconds in which a search has yet to learn what drops its item. */
  complete: boolean;
}

/** A layer's markers under the player's filters and ticks. `index.markerAt` turns a position into a marker. */
export function useFilteredMarkers(index: MarkerIndex, settings: MapSettings): LayerMarkers {
  const { search, regionId, hideDone, hideCaught } = settings;
  const { hiddenTypes } = search ?? settings;
  const target = search?.target;
  const soughtEntry = target && 'entryKey' in target ? target.entryKey : null;
  const dropTableIds = useContent(dropTablesWithItemQuery, [soughtEntry]);
  const soughtDrops = soughtEntry === null ? null : dropTableIds;
  const names = useMemo(() => {
    if (target && 'text' in target) return new Set(namesMatching(index.facts.name.values, target.text));
    return target && 'name' in target ? new Set([target.name]) : undefined;
  }, [index, target]);
  const caught = useRecords(caughtCreatureRecords);
  const done = useDoneFlags(index);
  return useMemo(() => {
    // A creature that is asked for shows even when it has been caught.
    const hiddenIds = hideCaught && !target ? [...caught.keys()] : [];
    const filter = {
      hiddenTypes,
      regionId,
      search: target ? { ...target, names, dropTableIds: soughtDrops ?? undefined } : null,
      hiddenSpawns: new Set(hiddenIds.map((id) => entryKey('creatures', id))),
    };
    const filtered = filterMarkers(index, filter, done);
    const shown = hideDone ? filtered.remaining : filtered.matching;
    return { ...filtered, index, done, shown, complete: soughtDrops !== undefined };
  }, [index, hiddenTypes, regionId, target, names, soughtDrops, hideDone, hideCaught, caught, done]);
}
