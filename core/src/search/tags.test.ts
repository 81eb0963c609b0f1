import { expect, it } from 'vitest';
import { outlineOf } from '../catalog/outline';
import { aFood, aRecipe } from '../testing/builders';
import { createSearch } from './search';

const tofu = aFood('tofu');
const chile = aFood('red chile', { sourceDescription: 'Peppers, hot chili, red, raw' });
const recipes = [
  aRecipe('Bean Stew', [tofu], { course: 'side', meals: [] }),
  aRecipe('Biscuits', [tofu], { course: 'bread', meals: ['dinner'], alsoCalled: ['dinner rolls'] }),
  aRecipe('Flan', [tofu], { course: 'dessert', cuisine: 'caribbean', meals: ['dinner'] }),
  aRecipe('Larb', [tofu, chile], { course: 'main', meals: ['dinner'], cuisine: 'thai' }),
  aRecipe('Stir-Fried Greens', [tofu], { course: 'side', meals: [] }),
].map(outlineOf);
const search = createSearch({ recipes, foods: [tofu, chile], categories: [] });

it.each([
  ['dinner', ['Larb', 'Biscuits']],
  ['supper', ['Larb']],
  ['spicy', ['Larb']],
  ['dinner but not spicy', ['Biscuits']],
  ['beans', ['Bean Stew']],
  ['asian', ['Larb']],
  ['stir frying', ['Stir-Fried Greens']],
  ['something sweet', ['Flan']],
])('finds "%s" by the kind of dish first', (query, titles) => {
  expect(search({ query }).forgiving.map(({ recipe }) => recipe.title)).toEqual(titles);
});
