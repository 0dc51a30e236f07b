import { describe, expect, it } from 'vitest';
import { gameDayOf } from './game-day';
import { addPats, hatchOdds, patsToday, rollOver } from './hatch';

const trackerOn = (day: number, pats = 0) => ({ eggId: 'egg', startedAt: 0, pats, day });

describe('hatch odds', () => {
  it('divides each weight by the total, merging repeats and leaving out what has no weight', () => {
    const hatches = Object.entries({ rare: 1, never: 0, common: 4 }).map(([creatureId, weight]) => ({
      creatureId,
      weight,
    }));
    expect(hatchOdds({ hatches: [...hatches, { creatureId: 'common', weight: 3 }] })).toEqual([
      { creatureId: 'common', chance: 0.875 },
      { creatureId: 'rare', chance: 0.125 },
    ]);
    expect(hatchOdds({ hatches: [{ creatureId: 'never', weight: 0 }] })).toEqual([]);
  });
});

describe('pats', () => {
  it('stay between none and the limit', () => {
    expect(addPats(trackerOn(5, 3), 1, 5, 3).pats).toBe(3);
    expect(addPats(trackerOn(5, 0), -1, 5, 3).pats).toBe(0);
    expect(addPats(trackerOn(5, 99), 1, 5, null).pats).toBe(100);
  });

  it('count back from a limit that an update lowered', () => {
    expect(addPats(trackerOn(5, 6), -1, 5, 3).pats).toBe(2);
  });

  it('player case: with a reset at 04:00, a pat at 23:59 still counts at 00:01 and is cleared at 04:00', () => {
    const dayAt = (time: string) => gameDayOf(Date.parse(time), { time: '04:00', zone: 'UTC' });
    const patted = addPats(trackerOn(0), 1, dayAt('2026-05-01T23:59Z'), 3);
    const later = ['00:01', '03:59', '04:00'].map((time) => patsToday(patted, dayAt(`2026-05-02T${time}Z`), 3));
    expect(later).toEqual([1, 1, 0]);
  });

  it('player case: flying from Tokyo to Los Angeles, so that the date goes 1, 2, 1, 2, resets once', () => {
    const days = [
      ['2026-05-01T20:00+09:00', 'Asia/Tokyo'],
      ['2026-05-02T00:30+09:00', 'Asia/Tokyo'],
      ['2026-05-01T18:30-07:00', 'America/Los_Angeles'],
      ['2026-05-02T08:00-07:00', 'America/Los_Angeles'],
    ].map(([time, zone]) => gameDayOf(Date.parse(time!), { time: '00:00', zone: zone! }));
    let tracker = trackerOn(days[0]!);
    const counts = days.map((day) => (tracker = addPats(tracker, 1, day, 5)).pats);
    expect(counts).toEqual([1, 1, 2, 3]);
  });

  it('are not locked by a clock that was once a year ahead', () => {
    expect(rollOver(trackerOn(465, 3), 100)).toEqual(trackerOn(100));
  });
});
