import { expect, it } from 'vitest';
import { holdsEarlierText } from './earlier-text';

it.each([
  ['Less salt', 'Less salt', true],
  ['More lime\n\nLess salt\nNo cumin', 'Less salt\nNo cumin', true],
  ['Not good cold', 'good cold', false],
  ['Bake 25 minutes', '5 minutes', false],
])('%j holds %j: %s', (note, earlier, holds) => {
  expect(holdsEarlierText(note, earlier)).toBe(holds);
});
