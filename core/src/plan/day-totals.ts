import { roundTo } from '../nutrition/rounding';
import { recipeOf, type RecipesById } from './meals';
import type { MealEntry } from './schemas';
import { ENERGY_TOLERANCE, type Targets } from './targets';

export interface Figures {
  netCarbsG: number;
  kcal: number;
  proteinG: number;
}

const NOTHING: Figures = { netCarbsG: 0, kcal: 0, proteinG: 0 };

export function plus(sum: Figures, serving: Figures, portion: number): Figures {
  return {
    netCarbsG: sum.netCarbsG + serving.netCarbsG * portion,
    kcal: sum.kcal + serving.kcal * portion,
    proteinG: sum.proteinG + serving.proteinG * portion,
  };
}

/** What one person eats in these meals. */
export function totalOf(meals: readonly MealEntry[], recipes: RecipesById): Figures {
  return meals.reduce((sum, meal) => {
    const serving = typeof meal.dish === 'string' ? recipeOf(meal, recipes) : meal.dish;
    return plus(sum, serving ?? NOTHING, meal.portion);
  }, NOTHING);
}

/** Sums of tenths carry binary noise, which must not count as being over or under. */
const NOISE = 1e-9;

/** How far a day is outside each target: grams over, kcal either way, grams short. All 0 if it fits. */
export function missesOf(total: Figures, targets: Targets): Figures {
  const beyond = (amount: number): number => (amount > NOISE ? amount : 0);
  return {
    netCarbsG: beyond(total.netCarbsG - targets.netCarbsG),
    kcal: beyond(Math.abs(total.kcal - targets.kcal) - targets.kcal * ENERGY_TOLERANCE),
    proteinG: beyond(targets.proteinG - total.proteinG),
  };
}

export function fits(total: Figures, targets: Targets): boolean {
  const { netCarbsG, kcal, proteinG } = missesOf(total, targets);
  return netCarbsG + kcal + proteinG === 0;
}

/** As they are shown. */
export function rounded({ netCarbsG, kcal, proteinG }: Figures): Figures {
  return {
    netCarbsG: roundTo(netCarbsG + NOISE, 1),
    kcal: Math.round(kcal + NOISE),
    proteinG: Math.round(proteinG + NOISE),
  };
}
