import type { MapBounds } from '@/schema/map';
import { drawFloorPlan } from '../art/floor-plan';
import { drawWorld } from '../art/world-map';
import type { Realm } from '../realm';
import { type Geography, surveyWorld } from './geography';
import { HEISTS, PLAN, type Room } from './heists';
import type { Point } from './terrain';
import { WORLDS } from './worlds';

/** In-game coordinates, to one decimal place. */
export function coordinates({ left, right, top, bottom }: MapBounds, { u, v }: Point): { x: number; y: number } {
  const tenths = (value: number): number => Math.round(value * 10) / 10;
  return { x: tenths(left + (right - left) * u), y: tenths(top + (bottom - top) * v) };
}

/** `across` and `down` run from 0 to 1 over the floor, a step in from the walls. */
export function pointInRoom(room: Room, across: number, down: number): Point {
  return {
    u: (room.x + 1 + (room.width - 2) * across) / PLAN.columns,
    v: (room.y + 1 + (room.height - 2) * down) / PLAN.rows,
  };
}

/** Adds the four maps with their images and labels, and returns the lie of the two worlds. */
export function addMaps(realm: Realm): Geography[] {
  const { source } = realm;
  const geographies = WORLDS.map((world) => {
    const { id, name, description, bounds } = world;
    const geography = surveyWorld(world, realm.random(`world/${id}`));
    const image = source.addFile(`maps/${id}.jpg`, () => drawWorld(geography, realm.random(`art/${id}`)));
    source.addRow('maps', { id, name, image, ...bounds, description });
    for (const { region, site } of geography.provinces) {
      source.addRow('map_labels', { map: id, name: region.name, ...coordinates(bounds, site), region: region.id });
    }
    return geography;
  });
  for (const heist of HEISTS) {
    const { id, name, description, bounds } = heist;
    const image = source.addFile(`maps/${id}.jpg`, () => drawFloorPlan(heist, realm.random(`art/${id}`)));
    source.addRow('maps', { id, name, image, ...bounds, description });
    for (const room of heist.rooms) {
      source.addRow('map_labels', { map: id, name: room.name, ...coordinates(bounds, pointInRoom(room, 0.5, 0.5)) });
    }
  }
  return geographies;
}
