import { sortBy } from 'es-toolkit/array';
import { startTransition } from 'react';
import { useGameDay } from '@/data/personal/use-game-day';
import { newRecordId, useRecords, useRecordWriter } from '@/data/personal/use-records';
import { addPats, patsToday, rollOver, takeBackPats } from '@/rules/hatch';
import { type HatchTracker, hatchTrackerRecords } from '@/schema/personal/planners';
import type { Egg } from '@/schema/planners';
import { offerUndo } from '@/ui/toast';

export interface TrackedEgg {
  id: string;
  record: HatchTracker;
  /** Undefined when an update removed it. */
  egg: Egg | undefined;
  /** Null when it is unknown. */
  limit: number | null;
  pats: number;
  due: number;
}

export interface TrackerActions {
  start: (egg: Egg) => void;
  pat: (tracker: TrackedEgg, count: number) => void;
  patAll: (trackers: readonly TrackedEgg[]) => void;
  stop: (tracker: TrackedEgg) => void;
}

/** Oldest first, as they stand today. */
export function useTrackers(eggs: readonly Egg[]): TrackedEgg[] {
  const records = useRecords(hatchTrackerRecords);
  const today = useGameDay();

  const eggById = new Map(eggs.map((egg) => [egg.id, egg]));
  return sortBy([...records], [([, record]) => record.startedAt, ([id]) => id]).map(([id, record]) => {
    const egg = eggById.get(record.eggId);
    const limit = egg?.patsPerDay ?? null;
    const pats = patsToday(record, today, limit);
    return { id, record, egg, limit, pats, due: limit === null ? 0 : limit - pats };
  });
}

export function useTrackerActions(): TrackerActions {
  const writer = useRecordWriter(hatchTrackerRecords);
  const today = useGameDay();
  const change = (id: string, next: Parameters<typeof writer.update>[1]): void =>
    startTransition(() => void writer.update(id, next));
  const pat: TrackerActions['pat'] = ({ id, limit }, count) =>
    change(id, (stored) => stored && addPats(stored, count, today, limit));

  return {
    start: (egg) => {
      const tracker = { eggId: egg.id, startedAt: Date.now(), pats: 0, day: today };
      change(newRecordId(), () => tracker);
    },
    pat,
    patAll: (trackers) => {
      for (const tracker of trackers) pat(tracker, tracker.due);
      offerUndo('All pats given', () => {
        for (const { id, record, due } of trackers) {
          change(id, (stored) => stored && takeBackPats(stored, due, rollOver(record, today).day));
        }
      });
    },
    stop: ({ id, record }) => {
      change(id, () => undefined);
      offerUndo('Tracker removed', () => change(id, (current) => current ?? record));
    },
  };
}
