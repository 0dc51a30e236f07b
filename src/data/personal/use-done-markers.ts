import { startTransition, useMemo } from 'react';
import { gameDayOf } from '@/rules/game-day';
import type { MarkerIndex } from '@/rules/marker-index';
import { doneFlags, type GameClock } from '@/rules/respawn';
import { markerDoneRecords } from '@/schema/personal/map';
import { useCurrentMinute, useDayReset } from './use-game-day';
import { useRecords, useRecordWriter } from './use-records';

/** Moves on every minute, and when the app returns to the front. */
export function useGameClock(): GameClock {
  const now = useCurrentMinute();
  const reset = useDayReset();
  return useMemo(() => ({ now, today: gameDayOf(now, reset) }), [now, reset]);
}

/** 1 at the position of each marker that is done and has not respawned. */
export function useDoneFlags(index: MarkerIndex): Uint8Array {
  const ticks = useRecords(markerDoneRecords);
  const clock = useGameClock();
  return useMemo(() => doneFlags(index, ticks, clock), [index, ticks, clock]);
}

/** Ticks or unticks markers by id. It returns the undo, which restores the earlier ticks with their times. */
export type SetMarkersDone = (ids: readonly string[], done: boolean) => () => void;

export function useSetMarkersDone(): SetMarkersDone {
  const writer = useRecordWriter(markerDoneRecords);
  const reset = useDayReset();
  return (ids, done) => {
    const ticks = writer.read();
    const doneAt = Date.now();
    const tick = { doneAt, day: gameDayOf(doneAt, reset) };
    startTransition(() => void (done ? writer.putAll(ids.map((id) => [id, tick])) : writer.remove(ids)));
    return () => {
      void writer.remove(ids.filter((id) => !ticks.has(id)));
      void writer.putAll(
        ids.flatMap((id) => {
          const earlier = ticks.get(id);
          return earlier ? [[id, earlier] as const] : [];
        }),
      );
    };
  };
}
