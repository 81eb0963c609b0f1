import { expect, it } from 'vitest';
import { withRecentSearch } from './recent';

it('keeps the last ten, newest first', () => {
  const queries = Array.from({ length: 12 }, (_, at) => `query ${at}`);
  expect(queries.reduce<string[]>(withRecentSearch, [])).toEqual(queries.slice(2).reverse());
});

it('moves a repeated search to the front, and ignores one that is too short', () => {
  expect(withRecentSearch(['egg', 'jalapeno'], ' Jalapeño ')).toEqual(['Jalapeño', 'egg']);
  expect(withRecentSearch(['egg'], ' e ')).toEqual(['egg']);
});
