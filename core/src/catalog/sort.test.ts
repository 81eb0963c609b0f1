import { expect, it } from 'vitest';
import { byTitle, indexLetterOf, titleSortOf } from './sort';

const sorted = (titles: string[]) =>
  titles
    .map((title) => ({ title, titleSort: titleSortOf(title) }))
    .sort(byTitle)
    .map(({ title }) => title);

it('puts digits first and accents with their letters', () => {
  const titles = sorted(['Zucchini Boats', 'Éclairs', 'Egg Salad', '90-Second Bread']);
  expect(titles).toEqual(['90-Second Bread', 'Éclairs', 'Egg Salad', 'Zucchini Boats']);
  expect(titles.map(indexLetterOf)).toEqual(['#', 'E', 'E', 'Z']);
});

it('ignores case and leading articles', () => {
  expect(sorted(['BLT Salad', 'The Best Brownies', 'BBQ Ribs', 'Bacon Cups'])).toEqual([
    'Bacon Cups',
    'BBQ Ribs',
    'The Best Brownies',
    'BLT Salad',
  ]);
});

it('takes off only a whole leading article', () => {
  expect(
    ['A Tart', 'An Egg', 'Angels on Horseback', 'Thermidor', 'Pigs in a Blanket'].map(titleSortOf),
  ).toEqual(['Tart', 'Egg', 'Angels on Horseback', 'Thermidor', 'Pigs in a Blanket']);
});
