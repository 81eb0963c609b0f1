import type { RecipeOutline } from '../catalog/outline';
import type { Meal } from '../catalog/vocabulary';
import type { PlainDate } from './dates';
import { totalOf } from './day-totals';
import type { OpenDay } from './draw-day';
import { batchesOf, keepsUntil, mealsOf, recipeOf, type Batch, type PlannedMeal } from './meals';
import {
  allowedRecipes,
  canCookOn,
  MAIN_SLOTS,
  roleOf,
  suits,
  type Planning,
  type Role,
} from './menu';
import { freshCosts, leftoverCost, mostEatings, type Option } from './taste';

const MOST_SNACKS = 2;

/** The recipes that the cook may eat, by the part that they can play, lowest in carbs first. */
export type Pantry = Record<Role, RecipeOutline[]>;

function byRole<Value>(valueOf: (role: Role) => Value): Record<Role, Value> {
  return {
    breakfast: valueOf('breakfast'),
    lunch: valueOf('lunch'),
    dinner: valueOf('dinner'),
    side: valueOf('side'),
    snack: valueOf('snack'),
  };
}

export function pantryOf(planning: Planning): Pantry {
  const allowed = allowedRecipes(planning).sort((a, b) => a.netCarbsG - b.netCarbsG);
  return byRole((role) => allowed.filter((recipe) => suits(recipe, role)));
}

/** The batches that a leftover on this day would come from: each recipe's latest, if it keeps. */
function inTheFridge(batches: readonly Batch[], date: PlainDate): Map<string, Batch> {
  const latest = new Map(
    batches.filter(({ cooked }) => cooked.date < date).map((batch) => [batch.recipe.id, batch]),
  );
  return new Map([...latest].filter(([, batch]) => keepsUntil(batch, date)));
}

/** What a day still needs around the meals that it has, and what may fill it. */
export function openDay(
  date: PlainDate,
  plannedDays: readonly PlainDate[],
  meals: readonly PlannedMeal[],
  pantry: Pantry,
  planning: Planning,
): OpenDay {
  const { recipes, targets } = planning;
  const kept = meals
    .filter((meal) => meal.date === date)
    .map((meal) => {
      const recipe = recipeOf(meal, recipes);
      return { ...meal, recipe, role: recipe ? roleOf(recipe, meal.slot) : meal.slot };
    });
  const batches = batchesOf(meals, recipes);
  // What has been cooked or shopped for already cannot be made any larger.
  const fridge = inTheFridge(
    batches.filter(({ cooked }) => plannedDays.includes(cooked.date)),
    date,
  );
  const costOf = freshCosts(date, batches, planning);
  const canCook = canCookOn(date, targets);
  const has = (slot: Meal, role: Role): boolean =>
    kept.some((meal) => meal.slot === slot && meal.role === role);

  return {
    kept: totalOf(kept, recipes),
    keptIds: new Set(kept.flatMap(({ recipe }) => recipe?.id ?? [])),
    openSlots: MAIN_SLOTS.filter((slot) => !has(slot, slot)),
    bareMains: kept.flatMap(({ slot, role, recipe }) =>
      recipe?.wantsSide && (role === 'lunch' || role === 'dinner') && !has(slot, 'side')
        ? [{ slot, recipe }]
        : [],
    ),
    snackRoom: MOST_SNACKS - kept.filter(({ slot }) => slot === 'snack').length,
    fresh: byRole((role) =>
      pantry[role]
        .filter(canCook)
        .map((recipe): Option => ({ recipe, leftover: false, cost: costOf(recipe, role) })),
    ),
    // Last night's dinner makes a lunch even if nobody would cook it for one.
    leftovers: byRole((role) =>
      pantry[role === 'lunch' ? 'dinner' : role].flatMap((recipe): Option[] => {
        const batch = fridge.get(recipe.id);
        if (!batch || mealsOf(batch).length >= mostEatings(recipe, role)) return [];
        return [{ recipe, leftover: true, cost: leftoverCost(batch, role, planning) }];
      }),
    ),
  };
}
