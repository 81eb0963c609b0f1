import { expect, it } from 'vitest';
import { formatMinutes } from './duration';
import {
  extendTimer,
  formatClock,
  isFinished,
  pauseTimer,
  remainingMs,
  resumeTimer,
  startTimer,
} from './timer';

const MINUTE = 60_000;
const timer = startTimer({ id: 't', recipeId: 'r-0001', label: 'Step 2', seconds: 420 }, 0);

it('keeps true time through a lock or a restart', () => {
  const restored = JSON.parse(JSON.stringify(timer));
  expect(formatClock(remainingMs(restored, 5 * MINUTE))).toBe('2:00');
  expect(isFinished(restored, 7 * MINUTE - 1)).toBe(false);
  expect(isFinished(restored, 7 * MINUTE)).toBe(true);
  expect(remainingMs(restored, 60 * MINUTE)).toBe(0);
});

it('stands still while paused', () => {
  const paused = pauseTimer(timer, MINUTE);
  expect(remainingMs(paused, 30 * MINUTE)).toBe(6 * MINUTE);
  expect(resumeTimer(paused, 30 * MINUTE)).toMatchObject({ state: 'running', endsAt: 36 * MINUTE });
});

it('cannot be paused once it has finished', () => {
  expect(pauseTimer(timer, 8 * MINUTE)).toEqual(timer);
});

it('adds time to a running, a paused and a finished timer', () => {
  expect(extendTimer(timer, 60, MINUTE)).toMatchObject({ endsAt: 8 * MINUTE, seconds: 480 });
  expect(extendTimer(pauseTimer(timer, MINUTE), 60, 9 * MINUTE)).toMatchObject({
    state: 'paused',
    leftMs: 7 * MINUTE,
  });
  expect(extendTimer(timer, 60, 20 * MINUTE)).toMatchObject({ endsAt: 21 * MINUTE });
});

it('writes clocks, and shows 0:00 only at the end', () => {
  expect([35 * MINUTE, 90_000, 65 * MINUTE, 1, 0].map(formatClock)).toEqual([
    '35:00',
    '1:30',
    '1:05:00',
    '0:01',
    '0:00',
  ]);
});

it('writes durations', () => {
  expect([35, 95, 120].map(formatMinutes)).toEqual(['35 min', '1 h 35 min', '2 h']);
});
