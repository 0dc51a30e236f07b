import type { MarkerDone } from '@/schema/personal/map';
import { type GameDay, hasReset, MINUTE_MS } from './game-day';
import type { Marker, MarkerIndex } from './marker-index';

export interface GameClock {
  /** Milliseconds since 1970. */
  now: number;
  today: GameDay;
}

type RespawnRule = Pick<Marker, 'respawn' | 'respawnMinutes'>;

/** When a marker with a timer is back, in milliseconds since 1970. */
export function timerEnd({ respawnMinutes }: RespawnRule, { doneAt }: MarkerDone): number {
  return doneAt + (respawnMinutes ?? 0) * MINUTE_MS;
}

/** Nothing runs while the app is closed: a tick is kept as it was made, and judged whenever it is read. */
export function isStillDone(rule: RespawnRule, tick: MarkerDone, { now, today }: GameClock): boolean {
  if (rule.respawn === 'never') return true;
  if (rule.respawn === 'daily') return !hasReset(tick.day, today);
  // A tick from the future came from a wrong clock, and must not lock the marker until that date.
  return now < timerEnd(rule, tick) && tick.doneAt <= now + MINUTE_MS;
}

/** 1 at the position of each marker that is done. Ticks of markers that the layer lacks count for nothing. */
export function doneFlags(index: MarkerIndex, ticks: ReadonlyMap<string, MarkerDone>, clock: GameClock): Uint8Array {
  const flags = new Uint8Array(index.count);
  ticks.forEach((tick, id) => {
    const position = index.positionOf(id);
    if (position === undefined) return;
    const rule = {
      respawn: index.factAt('respawn', position),
      respawnMinutes: index.factAt('respawnMinutes', position),
    };
    if (isStillDone(rule, tick, clock)) flags[position] = 1;
  });
  return flags;
}
