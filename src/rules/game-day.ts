import { memoize } from 'es-toolkit/function';
import type { DayReset } from '@/schema/pack-rules';

/** Days since 1970 of the date on which a game day began. */
export type GameDay = number;

export const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

/** Zones span 26 hours, so no journey turns the date back by more than this. */
const MAX_DAYS_TRAVELLED_BACK = 2;

const zoneClock = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

/** Whether this device's time zone database has the zone. */
export function isKnownZone(zone: string): boolean {
  try {
    zoneClock(zone);
    return true;
  } catch {
    return false;
  }
}

/** Minutes since 1970 as a wall clock in the zone reads them. */
function wallMinutes(instant: number, zone: string | null): number {
  if (zone === null) return Math.floor(instant / MINUTE_MS) - new Date(instant).getTimezoneOffset();
  // Only the digits are read: the punctuation, and `formatToParts`, differ between Hermes' platforms.
  const digits = zoneClock(zone).format(instant).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = digits.map(Number) as [number, number, number, number, number];
  // Some engines call the hour after midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS;
}

function minutesSinceFirstReset(instant: number, { time, zone }: DayReset): number {
  return wallMinutes(instant, zone) - Number(time.slice(0, 2)) * 60 - Number(time.slice(3));
}

/** `instant` is in milliseconds since 1970. The zone must be known. */
export function gameDayOf(instant: number, reset: DayReset): GameDay {
  return Math.floor(minutesSinceFirstReset(instant, reset) / DAY_MINUTES);
}

/** The instant at which the next game day begins, daylight saving included. */
export function nextResetAfter(instant: number, reset: DayReset): number {
  const today = gameDayOf(instant, reset);
  let before = Math.floor(instant / MINUTE_MS);
  let after = before + 2 * DAY_MINUTES;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (gameDayOf(middle * MINUTE_MS, reset) > today) after = middle;
    else before = middle;
  }
  return after * MINUTE_MS;
}

/**
 * Whether what was done on `day` has reset by `today`. Only a later day resets, so flying west grants no extra one.
 * A day further ahead than travel explains came from a wrong clock, and must not lock anything.
 */
export function hasReset(day: GameDay, today: GameDay): boolean {
  return today > day || day - today > MAX_DAYS_TRAVELLED_BACK;
}

/** `HH:MM` from what a player types: "4", "4:00", "0400" or "04.00". Null for anything else. */
export function parseResetTime(typed: string): string | null {
  const match = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?$/.exec(typed.trim());
  return match && `${match[1]?.padStart(2, '0')}:${match[2] ?? '00'}`;
}
