import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCatalog } from '@/data/content/use-catalog';
import { type GameDay, gameDayOf, isKnownZone, MINUTE_MS } from '@/rules/game-day';
import type { DayReset } from '@/schema/pack-rules';
import { dayResetPreference } from '@/schema/personal/settings';
import { usePreference } from './use-records';

/** Ticks on every full minute, not once at the reset, so that a changed clock or zone is noticed too. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const schedule = (): void => {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const tick = (): void => {
    clearTimeout(timer);
    schedule();
    listener();
  };
  schedule();
  // Timers stand still in the background.
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** The start of the current minute, in milliseconds since 1970. The caller renders again as it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** The player's reset, or else the pack's. A zone that this device does not know gives way to its own. */
export function useDayReset(): DayReset {
  const [chosen] = usePreference(dayResetPreference);
  const { dayReset } = useCatalog().pack.rules;
  const { time, zone } = chosen ?? dayReset;
  return useMemo(() => ({ time, zone: zone !== null && isKnownZone(zone) ? zone : null }), [time, zone]);
}

/** Turns over while the app is open, and when it returns to the front. */
export function useGameDay(): GameDay {
  const reset = useDayReset();
  return useSyncExternalStore(subscribeToClock, () => gameDayOf(Date.now(), reset));
}
