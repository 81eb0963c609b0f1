import type { Food, FoodsById, Nutrition } from '../catalog/schema';
import { portionsOf, type Weighed } from './portions';
import { apportion, roundTo } from './rounding';

export interface CarbShare {
  food: Food;
  /** The food's edible weight in one serving, to 0.1 g. */
  gramsPerServing: number;
  netCarbsG: number;
}

interface Counted {
  ingredients: readonly Weighed[];
  servings: number;
  nutrition: Pick<Nutrition, 'netCarbsG'>;
}

/** Where a serving's net carbs come from: every food once, largest first, adding up to the headline exactly. */
export function carbShares(recipe: Counted, foods: FoodsById): CarbShare[] {
  const portions = portionsOf(recipe.ingredients, foods, recipe.servings);
  const tenths = apportion(
    Math.round(recipe.nutrition.netCarbsG * 10),
    portions.map(
      ({ food: { per100g }, grams }) => Math.max(0, per100g.carbsG - (per100g.fibreG ?? 0)) * grams,
    ),
  );
  return portions
    .map(({ food, grams }, position) => ({
      food,
      gramsPerServing: roundTo(grams, 1),
      netCarbsG: (tenths[position] ?? 0) / 10,
    }))
    .sort((a, b) => b.netCarbsG - a.netCarbsG || b.gramsPerServing - a.gramsPerServing);
}
