import { expect, it } from 'vitest';
import { bookmarkMatcher } from './bookmark-matcher';

it.each([
  ['', true],
  ['JALAPENO', true],
  ['lime poppers', true],
  ['50%', true],
  ['poppers lemon', false],
])('"%s" against a title and its note is %s', (query, isMatch) => {
  expect(bookmarkMatcher(query)('Jalapeño Poppers', 'Add lime.\n50% less salt')).toBe(isMatch);
});

it('does not match a note that is not there', () => {
  expect(bookmarkMatcher('null')('Guacamole', null)).toBe(false);
});
