import fc from 'fast-check';
import { expect, it } from 'vitest';
import { similarity, similarPairs } from './similar-sets';

it('finds exactly the pairs that comparing every pair finds', () => {
  const sets = fc.array(fc.uniqueArray(fc.constantFrom(...'abcdefghij'), { minLength: 1 }), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(sets, fc.constantFrom(0.25, 0.5, 0.75), (lists, least) => {
      const all = lists.map((list) => new Set(list));
      const positions = [...all.keys()];
      const expected = positions.flatMap((b) =>
        positions.filter((a) => a < b && similarity(all[a], all[b]) >= least).map((a) => [a, b]),
      );
      expect([...similarPairs(positions, (position) => all[position], least)].sort()).toEqual(
        expected.sort(),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
