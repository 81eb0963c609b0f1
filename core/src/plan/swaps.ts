import type { RecipeOutline } from '../catalog/outline';
import { missesOf, plus, totalOf, type Figures } from './day-totals';
import { batchesOf, keepsUntil, mealsOf, recipeOf, type PlannedMeal } from './meals';
import { allowedRecipes, canCookOn, goesWith, roleOf, suits, type Planning } from './menu';
import { freshCosts, portionCost } from './taste';

export interface Swap {
  recipe: RecipeOutline;
  /** The meals as they would be: the one swapped first, then its leftovers. */
  meals: PlannedMeal[];
}

/** The likeliest first. */
const PORTIONS = [1, 1.5, 2, 0.5];

function isNoWorse(after: Figures, before: Figures): boolean {
  return (
    after.netCarbsG <= before.netCarbsG &&
    after.kcal <= before.kcal &&
    after.proteinG <= before.proteinG
  );
}

/**
 * The dishes that could take a meal's place, best first. A day that met a target still meets it, and
 * one that missed it comes no further away. Swapping a cooked meal swaps its leftovers too.
 */
export function swapsFor(meal: PlannedMeal, planning: Planning): Swap[] {
  const { meals, recipes, targets } = planning;
  const current = recipeOf(meal, recipes);
  const role = (current && roleOf(current, meal.slot)) ?? meal.slot;
  const batches = batchesOf(meals, recipes);
  const batch = batches.find(({ cooked }) => cooked.id === meal.id);
  const swapped = batch ? mealsOf(batch) : [meal];
  const others = meals.filter(({ id }) => !swapped.some((gone) => gone.id === id));
  const beside = others
    .filter(({ date, slot }) => date === meal.date && slot === meal.slot)
    .flatMap((other) => recipeOf(other, recipes) ?? []);
  const canCook = canCookOn(meal.date, targets);
  const costOf = freshCosts(
    meal.date,
    batches.filter((other) => other !== batch),
    planning,
  );

  const days = [...new Set(swapped.map(({ date }) => date))].map((date) => {
    const onDay = (list: readonly PlannedMeal[]): PlannedMeal[] =>
      list.filter((other) => other.date === date);
    return {
      date,
      places: onDay(swapped),
      rest: totalOf(onDay(others), recipes),
      misses: missesOf(totalOf(onDay(meals), recipes), targets),
    };
  });

  function placed(recipe: RecipeOutline): PlannedMeal[] | undefined {
    const result: PlannedMeal[] = [];
    for (const { date, places, rest, misses } of days) {
      const portion = PORTIONS.find((size) =>
        isNoWorse(missesOf(plus(rest, recipe, size * places.length), targets), misses),
      );
      const mustKeep = places.some(({ id }) => id !== meal.id);
      if (
        portion === undefined ||
        (mustKeep && !keepsUntil({ recipe, cooked: meal, leftovers: [] }, date))
      )
        return undefined;
      result.push(
        ...places.map((place) => ({
          ...place,
          dish: recipe.id,
          portion,
          leftover: place.id !== meal.id,
        })),
      );
    }
    return result;
  }

  function clashes(recipe: RecipeOutline): boolean {
    return beside.some((other) =>
      role === 'side'
        ? other.course === 'main' && !goesWith(recipe, other)
        : other.course === 'side' && !goesWith(other, recipe),
    );
  }

  const planned = new Set(
    meals.filter(({ date }) => date >= planning.today).map(({ dish }) => dish),
  );
  return allowedRecipes(planning)
    .filter((recipe) => suits(recipe, role) && canCook(recipe) && !planned.has(recipe.id))
    .flatMap((recipe) => {
      const after = placed(recipe);
      if (!after) return [];
      const cost =
        costOf(recipe, role) +
        (clashes(recipe) ? 5 : 0) +
        after.reduce((sum, { portion }) => sum + portionCost({ role, portion }), 0);
      return [{ recipe, meals: after, cost }];
    })
    .sort((a, b) => a.cost - b.cost);
}
