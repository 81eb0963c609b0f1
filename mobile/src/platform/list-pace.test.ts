import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPace, FIRST_GEAR } from './list-pace';

const FRAME_MS = 1000 / 60;

/** Scrolls at each speed, in pixels a second, for its seconds, and gives every frame. */
function scroll(legs: [speed: number, seconds: number][], pace = createPace()) {
  let [top, at] = [0, 0];
  return legs.flatMap(([speed, seconds]) =>
    Array.from({ length: seconds * 60 }, () => {
      top += speed / 60;
      at += FRAME_MS;
      return { top, at, gear: speed === 0 ? undefined : pace.pass(top, at) };
    }),
  );
}

const gearsOf = (frames: ReturnType<typeof scroll>) => frames.flatMap(({ gear }) => gear ?? []);

test('a slow scroll draws no more rows than a still list', () => {
  expect(new Set(gearsOf(scroll([[200, 20]])))).toEqual(new Set([FIRST_GEAR]));
});

test.each([300, 600, 1200, 2000])('%i pixels a second is told of about once a second', (speed) => {
  const told = gearsOf(scroll([[speed, 23]]).slice(3 * 60)).length;
  expect(told).toBeGreaterThanOrEqual(10);
  expect(told).toBeLessThanOrEqual(25);
});

test('a turn or a rest ends a fling', () => {
  const fling: [number, number] = [3000, 3];
  expect(gearsOf(scroll([fling])).at(-1)?.stride).toBeGreaterThan(FIRST_GEAR.stride);
  expect(gearsOf(scroll([fling, [-100, 1]])).at(-1)).toBe(FIRST_GEAR);
  expect(gearsOf(scroll([fling, [0, 3], [3000, 1]]).slice(6 * 60))[0]).toBe(FIRST_GEAR);
});

test('a jump is told of at once, however short, and draws few rows', () => {
  const pace = createPace();
  const { top = 0, at = 0 } = scroll([[3000, 3]], pace).at(-1) ?? {};
  pace.restart();
  expect(pace.pass(top + 90, at + FRAME_MS)).toBe(FIRST_GEAR);
});

test('at any speeds, the list has drawn 700 pixels beyond where it was last silent', () => {
  const leg = fc.tuple(fc.integer({ min: 0, max: 9000 }), fc.integer({ min: 1, max: 4 }));
  fc.assert(
    fc.property(fc.array(leg, { minLength: 1, maxLength: 6 }), (legs) => {
      let drawnTo = 1.4 * FIRST_GEAR.drawDistance;
      for (const { top, gear } of scroll(legs)) {
        if (gear) drawnTo = top + 1.4 * gear.drawDistance;
        expect(drawnTo - top).toBeGreaterThan(699);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
