import { expect, it } from 'vitest';
import { aFood, aRecipe, foodsById } from '../testing/builders';
import { AVOID_NOTHING, avoidedIn, isVegetarian, type Avoid } from './avoid';
import { outlineOf } from './outline';
import type { Food } from './schema';

const lemon = aFood('lemon');
const juice = aFood('lemon juice', { boughtAs: lemon.id });
const pecan = aFood('pecan', { allergens: ['tree-nut'] });
const butter = aFood('butter', { kind: 'dairy', allergens: ['milk'] });
const gelatin = aFood('gelatin', { kind: 'pork' });
const fishSauce = aFood('fish sauce', { kind: 'fish', allergens: ['fish'] });
const foods = foodsById([lemon, juice, pecan, butter, gelatin, fishSauce]);

const avoided = (used: Food[], avoid: Partial<Avoid>) =>
  avoidedIn(outlineOf(aRecipe('Dish', used)), { ...AVOID_NOTHING, ...avoid }, foods);

it('names only the avoided things that a recipe has', () => {
  expect(avoided([pecan, butter], { allergens: ['tree-nut', 'egg'] })).toEqual(['tree nuts']);
  expect(avoided([pecan, gelatin], {})).toEqual([]);
});

it('finds the animal behind gelatin and fish sauce, and names it once', () => {
  expect(avoided([gelatin], { pork: true, meatAndFish: true })).toEqual(['pork']);
  expect(avoided([fishSauce], { pork: true, meatAndFish: true })).toEqual(['meat or fish']);
  expect(avoided([butter], { meatAndFish: true })).toEqual([]);
  expect(isVegetarian(aRecipe('Dish', [butter, fishSauce]))).toBe(false);
});

it('avoids the juice with the lemon, but not the other way round', () => {
  expect(avoided([juice], { foodIds: [lemon.id] })).toEqual(['lemon']);
  expect(avoided([lemon], { foodIds: [juice.id] })).toEqual([]);
});
