import type { Food } from '../catalog/schema';
import type { Unit } from '../catalog/vocabulary';
import { ingredientLine, type IngredientLine } from '../quantities/ingredient-line';
import { ML_IN, type UnitSystem } from '../quantities/units';
import { volumeOf } from '../quantities/weight';

/** Nobody buys a second onion for a twentieth of one. */
const SLACK = 0.05;
/** Less than this is measured from the jar with a spoon. */
const SPOONED_GRAMS = 30;
/** Vegetables are weighed trimmed. Where trimming takes this much, the list says so. */
const NOTABLE_REFUSE_PCT = 35;
const NOTABLE_GRAMS = 100;

/** What to take off the shelf: whole pieces where the food is sold by the piece, else its weight. */
export function purchaseOf(food: Food, grams: number): { amount: number; unit: Unit } {
  const each = food.buy && food.measures[food.buy];
  if (food.buy && each)
    return { amount: Math.max(1, Math.ceil(grams / each - SLACK)), unit: food.buy };
  return {
    amount: grams < 50 ? Math.max(1, Math.ceil(grams - SLACK)) : 5 * Math.ceil(grams / 5 - SLACK),
    unit: 'g',
  };
}

export function purchaseLine(food: Food, grams: number, system: UnitSystem): IngredientLine {
  const purchase = purchaseOf(food, grams);
  const scale = { factor: 1, system };
  if (purchase.unit !== 'g') return ingredientLine(purchase, food, scale);
  // Bay leaves and star anise are counted out of the jar.
  if (food.aisle === 'spices' && food.measures.each) {
    const amount = Math.max(1, Math.ceil(grams / food.measures.each - SLACK));
    return ingredientLine({ amount, unit: 'each' }, food, scale);
  }
  const ml = volumeOf(grams, food);
  if (ml !== null && food.form !== 'weighed' && grams < SPOONED_GRAMS) {
    return ingredientLine({ amount: ml / ML_IN.tsp, unit: 'tsp' }, food, scale);
  }
  const isTrimmed =
    food.aisle === 'produce' &&
    (food.refusePct ?? 0) >= NOTABLE_REFUSE_PCT &&
    grams >= NOTABLE_GRAMS;
  // Shops sell flour and cheese by weight, not by the cup.
  const sold = { ...food, form: food.form === 'scooped' ? 'weighed' : food.form } as const;
  return ingredientLine(
    { ...purchase, prep: isTrimmed ? 'after trimming' : undefined },
    sold,
    scale,
  );
}
