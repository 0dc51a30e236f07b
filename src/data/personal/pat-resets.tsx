import { type ReactNode, useEffect, useRef } from 'react';
import { rollOver } from '@/rules/hatch';
import { hatchTrackerRecords } from '@/schema/personal/planners';
import { useDayReset, useGameDay } from './use-game-day';
import { useRecords, useRecordWriter } from './use-records';

function SaveResets(): null {
  const writer = useRecordWriter(hatchTrackerRecords);
  const reset = useDayReset();
  const today = useGameDay();
  const lastReset = useRef(reset);

  useEffect(() => {
    // A day that only a new setting brought is not saved, so that a wrong time or zone can be put right.
    const settingChanged = lastReset.current !== reset;
    lastReset.current = reset;
    if (settingChanged) return;
    for (const [id, tracker] of writer.read()) {
      if (rollOver(tracker, today) !== tracker) void writer.update(id, (stored) => stored && rollOver(stored, today));
    }
  }, [reset, today, writer]);
  return null;
}

/** Saves each daily reset, whatever screen is open, so that flying back over midnight does not bring old pats back. */
export function PatResets(): ReactNode {
  return useRecords(hatchTrackerRecords).size > 0 && <SaveResets />;
}
