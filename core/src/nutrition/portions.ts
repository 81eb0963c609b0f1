import type { Food, FoodsById, Ingredient } from '../catalog/schema';

export type Weighed = Pick<Ingredient, 'foodId' | 'grams'>;

export interface Portion {
  food: Food;
  /** The edible weight in one serving. */
  grams: number;
}

/** What one serving holds of each food, in the order of the list. A food listed twice comes once. */
export function portionsOf(
  ingredients: readonly Weighed[],
  foods: FoodsById,
  servings: number,
): Portion[] {
  const totals = new Map<string, number>();
  for (const { foodId, grams } of ingredients)
    totals.set(foodId, (totals.get(foodId) ?? 0) + grams);
  return [...totals].map(([foodId, grams]) => {
    const food = foods.get(foodId);
    if (!food) throw new Error(`The food table has no "${foodId}".`);
    return { food, grams: grams / servings };
  });
}
