import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gameDayOf, hasReset, isKnownZone, nextResetAfter, parseResetTime } from './game-day';

const dayOf = (date: string) => Date.parse(date) / 86_400_000;

describe('game day', () => {
  it.each([
    ['2026-03-01T23:59+09:00', '04:00', 'Asia/Tokyo', '2026-03-01'],
    ['2026-03-02T03:59+09:00', '04:00', 'Asia/Tokyo', '2026-03-01'],
    ['2026-03-02T04:00+09:00', '04:00', 'Asia/Tokyo', '2026-03-02'],
    ['2026-03-02T00:10+05:45', '00:00', 'Asia/Kathmandu', '2026-03-02'],
    ['2027-01-01T05:29-08:00', '05:30', 'America/Los_Angeles', '2026-12-31'],
  ])('puts %s, with a reset at %s in %s, on %s', (instant, time, zone, date) => {
    expect(gameDayOf(Date.parse(instant), { time, zone })).toBe(dayOf(date));
  });

  it("follows the device's clock without a zone", () => {
    const reset = { time: '04:00', zone: null };
    expect(gameDayOf(new Date(2026, 2, 2, 3, 59).getTime(), reset)).toBe(dayOf('2026-03-01'));
    expect(gameDayOf(new Date(2026, 2, 2, 4, 0).getTime(), reset)).toBe(dayOf('2026-03-02'));
  });

  it('resets when the clocks jump over the reset time', () => {
    const next = nextResetAfter(Date.parse('2026-03-07T12:00-05:00'), { time: '02:30', zone: 'America/New_York' });
    expect(next).toBe(Date.parse('2026-03-08T03:00-04:00'));
  });

  it('finds the first minute of the next day', async () => {
    const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
    const zones = fc.constantFrom('UTC', 'Europe/Berlin', 'Australia/Lord_Howe', 'Pacific/Kiritimati', null);
    await fc.assert(
      fc.property(instants, fc.constantFrom('00:00', '02:30', '23:59'), zones, (instant, time, zone) => {
        const reset = { time, zone };
        const next = nextResetAfter(instant, reset);
        expect(next).toBeGreaterThan(instant);
        expect(gameDayOf(next, reset)).toBe(gameDayOf(instant, reset) + 1);
        expect(gameDayOf(next - 1, reset)).toBe(gameDayOf(instant, reset));
      }),
    );
  });

  it('resets on a later day, and after a clock that was far ahead', () => {
    expect([101, 100, 99, 98, 97].map((today) => hasReset(100, today))).toEqual([true, false, false, false, true]);
  });

  it('reads a typed time', () => {
    expect(['4', '400', ' 04.00', '23:59'].map(parseResetTime)).toEqual(['04:00', '04:00', '04:00', '23:59']);
    expect(['', '24:00', '4:60', '4pm'].map(parseResetTime)).toEqual([null, null, null, null]);
  });

  it('knows real zones only', () => {
    expect(['Asia/Tokyo', 'UTC', 'Mars/Olympus', ''].map(isKnownZone)).toEqual([true, true, false, false]);
  });
});
