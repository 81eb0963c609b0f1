import { expect, test } from 'vitest';
import { outlineOf } from '../catalog/outline';
import { aFood, aRecipe } from '../testing/builders';
import { batchesOf, type PlannedMeal } from './meals';
import { MAIN_SLOTS } from './menu';
import { DEFAULT_TARGETS as targets } from './targets';
import { dayWarnings, timeWarning } from './warnings';

const stew = outlineOf(aRecipe('Stew', [aFood('beef')], { readyInMinutes: 180 }));
const planning = { recipes: new Map([[stew.id, stew]]), targets };
const onSunday: PlannedMeal = {
  id: 'a',
  date: '2027-07-18',
  slot: 'dinner',
  dish: stew.id,
  portion: 1,
  locked: false,
  leftover: false,
};

const threeOf = (netCarbsG: number, kcal: number, proteinG: number) =>
  MAIN_SLOTS.map((slot) => ({
    ...onSunday,
    slot,
    dish: { name: 'Meal', netCarbsG, kcal, proteinG },
  }));

test('a day names each target that it misses, and falls short only once it has three meals', () => {
  expect(dayWarnings(threeOf(6, 600, 30), planning)).toEqual([]);
  expect(dayWarnings(threeOf(7, 700, 30), planning)).toEqual([
    '1 g over the net carb limit',
    '300 kcal over the energy target',
  ]);
  expect(dayWarnings(threeOf(6, 500, 20), planning)).toEqual([
    '300 kcal under the energy target',
    '20 g under the protein target',
  ]);
  expect(dayWarnings(threeOf(6, 500, 20).slice(1), planning)).toEqual([]);
});

test('a recipe that has left the catalogue does not pass for one without carbs', () => {
  expect(dayWarnings([{ ...onSunday, dish: 'gone' }], planning)).toEqual([
    'A recipe that is no longer available is not counted',
  ]);
});

test('leftovers that have lost their cooking say when it is too long for a weekday', () => {
  const onMonday = { ...onSunday, id: 'b', date: '2027-07-19', leftover: true };
  const warningsFor = (...meals: PlannedMeal[]) =>
    batchesOf(meals, planning.recipes).map((batch) => timeWarning(batch, targets));
  expect(warningsFor(onSunday, onMonday)).toEqual([undefined]);
  expect(warningsFor(onMonday)).toEqual(['Takes longer than your weekday limit']);
});
