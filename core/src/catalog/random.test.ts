import { expect, it } from 'vitest';
import { pickRandom } from './random';

const recipes = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

it('gives each recipe but the last shown the same chance', () => {
  const picks = [0, 0.33, 0.34, 0.66, 0.67, 0.999].map(
    (chance) => pickRandom(recipes, 'b', () => chance)?.id,
  );
  expect(picks).toEqual(['a', 'a', 'c', 'c', 'd', 'd']);
});

it('gives null rather than repeat itself', () => {
  expect(pickRandom([{ id: 'a' }], 'a', () => 0)).toBeNull();
  expect(pickRandom([], null, () => 0)).toBeNull();
});
