import type { MapBounds, MarkerType } from '@/schema/map';
import type { Row } from '../pack-source';
import type { Entry, Realm } from '../realm';
import { coordinates } from './atlas';
import type { Point } from './terrain';

/** `amount` is the least and the most. */
export interface Drop {
  item: Entry;
  amount?: [number, number];
  weight?: number;
}

/** Writes the markers and drop tables of one region. */
export class MarkerBook {
  private readonly counts = new Map<MarkerType, number>();

  constructor(
    private readonly realm: Realm,
    private readonly map: { id: string; bounds: MapBounds },
    private readonly regionId: string,
  ) {}

  /** Ids count within a region and a type, so that a change elsewhere moves no tick. */
  mark(type: MarkerType, name: string, at: Point, cells: Row = {}): void {
    const count = (this.counts.get(type) ?? 0) + 1;
    this.counts.set(type, count);
    this.realm.source.addRow('markers', {
      id: this.realm.id(`${this.regionId} ${type} ${count}`),
      map: this.map.id,
      type,
      name,
      ...coordinates(this.map.bounds, at),
      region: this.regionId,
      ...cells,
    });
  }

  /** Returns the table's id. */
  dropTable(name: string, guaranteed: Drop[], oneOf: Record<string, Drop[]> = {}): string {
    const table = this.realm.id(`${this.regionId} ${name}`);
    for (const [group, drops] of Object.entries({ '': guaranteed, ...oneOf })) {
      for (const { item, amount: [min, max] = [1, 1], weight = 1 } of drops) {
        this.realm.source.addRow('drops', { table, item: item.key, group, min, max, weight: group && weight });
      }
    }
    return table;
  }
}
