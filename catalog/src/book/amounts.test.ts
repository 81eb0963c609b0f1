import { ingredientLine } from '@keto/core/quantities/ingredient-line';
import { MAX_SERVINGS } from '@keto/core/quantities/scaled-recipe';
import { foodsById } from '@keto/core/testing/builders';
import { faultInAmount } from '@keto/core/testing/read-amount';
import { expect, it } from 'vitest';
import { readBuiltCatalog } from '../testing/built-catalog';

const { recipes, foods } = readBuiltCatalog();
const table = foodsById(foods);

it.each(['metric', 'us'] as const)(
  'every %s amount, for 1 to 24 servings, is within kitchen rounding',
  (system) => {
    const faults: string[] = [];
    for (const recipe of recipes) {
      for (const ingredient of recipe.ingredients) {
        const food = table.get(ingredient.foodId)!;
        for (let servings = 1; servings <= MAX_SERVINGS; servings++) {
          const factor = servings / recipe.servings;
          const { amount, text } = ingredientLine(ingredient, food, { factor, system });
          const fault = faultInAmount(amount, ingredient, food, factor);
          if (fault) faults.push(`${recipe.id} for ${servings}: "${text}" ${fault}`);
        }
      }
    }
    expect(faults.slice(0, 20)).toEqual([]);
  },
);
