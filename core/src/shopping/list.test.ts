import { expect, test } from 'vitest';
import type { Ingredient } from '../catalog/schema';
import { aFood, anIngredient, aRecipe, foodsById } from '../testing/builders';
import { shoppingList, shoppingText, type Shopping } from './list';
import type { Cooking } from './needs';

const butter = aFood('butter', { measures: { tbsp: 14.2 }, form: 'scooped', aisle: 'dairy' });
const avocado = aFood('avocado', { plural: 'avocados', measures: { each: 150 }, buy: 'each' });
const beef = aFood('ground beef', { aisle: 'meat' });
const drained = aFood('ground beef', { id: 'drained', yield: 0.64, boughtAs: beef.id });
const wings = aFood('chicken wings', { aisle: 'meat', yield: 0.62 });
const lemon = aFood('lemon', { plural: 'lemons', measures: { each: 58 }, buy: 'each' });
const juice = aFood('lemon juice', { measures: { each: 48, tbsp: 15 }, boughtAs: lemon.id });
const zest = aFood('lemon zest', { measures: { each: 6 }, boughtAs: lemon.id });
const salt = aFood('salt', {
  measures: { tsp: 6 },
  form: 'scooped',
  aisle: 'spices',
  staple: true,
});
const foods = foodsById([butter, avocado, beef, drained, wings, lemon, juice, zest, salt]);

function cooking(title: string, ingredients: Ingredient[], servings = 4, use = 'monday'): Cooking {
  return { recipe: aRecipe(title, [], { ingredients }), servings, use };
}

function listOf(cookings: Cooking[], changes: Partial<Shopping> = {}) {
  return shoppingList({
    cookings,
    foods,
    system: 'metric',
    ticks: new Map(),
    inCupboard: new Map(),
    openUses: ['monday', 'tuesday'],
    pastUses: [],
    ...changes,
  });
}

const linesOf = (...given: Parameters<typeof listOf>) =>
  listOf(...given).aisles.flatMap(({ lines }) => lines);
const textsOf = (...cookings: Cooking[]) => linesOf(cookings).map(({ text }) => text);

test('spoons and grams of butter make one line of about 80 g, which names both recipes', () => {
  const lines = linesOf([
    cooking('Eggs', [anIngredient(butter, 2, 'tbsp')]),
    cooking('Mash', [anIngredient(butter, 50)]),
  ]);
  expect(lines).toMatchObject([{ text: '80 g butter', recipeTitles: ['Eggs', 'Mash'] }]);
});

test('avocados are bought whole', () => {
  expect(
    textsOf(
      cooking('A', [anIngredient(avocado, 1, 'each')]),
      cooking('B', [anIngredient(avocado, 300)]),
    ),
  ).toEqual(['3 avocados']);
  expect(textsOf(cooking('A', [anIngredient(avocado, 1, 'each')], 1))).toEqual(['1 avocado']);
});

test('600 g of beef for 4, set to 2, is 300 g', () => {
  expect(textsOf(cooking('Chili', [anIngredient(beef, 600)], 2))).toEqual(['300 g ground beef']);
});

test('meat is bought raw and with its bone', () => {
  expect(
    textsOf(
      cooking('A', [anIngredient(wings, 900), anIngredient(drained, 500), anIngredient(beef, 250)]),
    ),
  ).toEqual(['900 g chicken wings', '750 g ground beef']);
});

test('one lemon gives both its zest and its juice', () => {
  expect(
    textsOf(cooking('Posset', [anIngredient(zest, 2, 'each'), anIngredient(juice, 3, 'tbsp')])),
  ).toEqual(['2 lemons']);
});

test('a tick outlives a change of plan, unless more is needed or its week has passed', () => {
  const needing = (grams: number, use: string) => [
    cooking('Salad', [anIngredient(avocado, grams)], 4, use),
  ];
  const ticks = new Map(linesOf(needing(200, 'monday')).map(({ food, tick }) => [food.id, tick]));
  expect(linesOf(needing(290, 'tuesday'), { ticks })).toMatchObject([{ isTicked: true }]);
  expect(linesOf(needing(400, 'tuesday'), { ticks })).toMatchObject([
    { isTicked: false, text: '3 avocados', alreadyHave: '2' },
  ]);
  expect(linesOf(needing(100, 'tuesday'), { ticks, openUses: ['tuesday'] })).toMatchObject([
    { isTicked: false, alreadyHave: null },
  ]);
});

test('food that was bought for a day gone by stays ticked unless it was cooked', () => {
  const salad = (use: string) => cooking(`Salad on ${use}`, [anIngredient(avocado, 300)], 4, use);
  const onTuesday = {
    ticks: new Map([['avocado', { bought: { monday: 300 } }]]),
    pastUses: ['sunday', 'monday'],
    openUses: ['tuesday'],
  };
  expect(linesOf([salad('sunday'), salad('tuesday')], onTuesday)).toMatchObject([
    { text: '2 avocados', isTicked: true, recipeTitles: ['Salad on tuesday'] },
  ]);
  expect(linesOf([salad('monday'), salad('tuesday')], onTuesday)).toMatchObject([
    { text: '2 avocados', isTicked: false, alreadyHave: null },
  ]);
  expect(linesOf([salad('monday')], onTuesday)).toEqual([]);
});

test('food that was cooked sooner than planned is not counted again', () => {
  const salad = (use: string) => cooking('Salad', [anIngredient(avocado, 300)], 4, use);
  const ticks = new Map(linesOf([salad('tuesday')]).map(({ food, tick }) => [food.id, tick]));
  const onTuesday = { ticks, pastUses: ['monday'], openUses: ['tuesday'] };
  expect(linesOf([salad('tuesday')], onTuesday)).toMatchObject([{ isTicked: true }]);
  expect(linesOf([salad('monday'), salad('tuesday')], onTuesday)).toMatchObject([
    { isTicked: false, alreadyHave: null },
  ]);
});

test('staples are set aside as the cook chooses, and the shared text has only what is left to buy', () => {
  const cookings = [
    cooking('A', [
      anIngredient(salt, 1, 'tsp'),
      anIngredient(butter, 50),
      anIngredient(beef, 500),
      anIngredient(avocado, 1, 'each'),
    ]),
  ];
  expect(listOf(cookings).cupboard.map(({ name }) => name)).toEqual(['salt']);
  const list = listOf(cookings, {
    inCupboard: new Map([
      ['butter', true],
      ['salt', false],
    ]),
    ticks: new Map([['avocado', { bought: { monday: 150 } }]]),
  });
  expect(shoppingText(list, ['Foil & bags'])).toBe(
    'Shopping list\n\nMEAT\n- 500 g ground beef\n\nSPICES\n- 1 tsp salt\n\nALSO\n- Foil & bags\n\nCHECK THE CUPBOARD\n- 50 g butter',
  );
});

test('bay leaves are counted, not spooned', () => {
  const bay = aFood('bay leaf', {
    plural: 'bay leaves',
    measures: { tsp: 0.6, each: 0.2 },
    form: 'scooped',
    aisle: 'spices',
  });
  const stew = cooking('Stew', [anIngredient(bay, 2, 'each')], 3);
  expect(linesOf([stew], { foods: foodsById([bay]) })).toMatchObject([{ text: '2 bay leaves' }]);
});
