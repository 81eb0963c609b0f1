import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  dayAndMonth,
  dayName,
  daysBetween,
  isWeekend,
  localDate,
  weekFrom,
} from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Los_Angeles', '2027-07-20T06:30:00Z'],
  ['Pacific/Auckland', '2027-07-18T12:30:00Z'],
])('a meal planned on 19 July in %s stays on 19 July everywhere', (zone, instant) => {
  vi.stubEnv('TZ', zone);
  const date = localDate(new Date(instant));
  expect(date).toBe('2027-07-19');
  for (const elsewhere of ['Pacific/Honolulu', 'Europe/London', 'Pacific/Kiritimati']) {
    vi.stubEnv('TZ', elsewhere);
    expect([dayAndMonth(date), dayName(date, '2027-07-15'), isWeekend(date)]).toEqual([
      '19 July',
      'Monday',
      false,
    ]);
  }
});

test('a week has seven days in a row across a change of the clocks', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(weekFrom('2027-11-05').map((date) => date.slice(8))).toEqual([
    '05',
    '06',
    '07',
    '08',
    '09',
    '10',
    '11',
  ]);
});

test('days that are added can be counted back', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (days) => {
      expect(daysBetween('2028-02-28', addDays('2028-02-28', days))).toBe(days);
    }),
    { seed: 1 },
  );
});
