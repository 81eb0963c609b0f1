import type { RecipeOutline } from '../catalog/outline';
import { MEALS } from '../catalog/vocabulary';
import { daysBetween } from './dates';
import type { MealEntry } from './schemas';

export interface PlannedMeal extends MealEntry {
  id: string;
}

/** The planner's ids name the place, so two phones that each plan offline do not double the week. */
export function placeId(date: string, slot: string, position: number): string {
  return `${date}/${slot}/${position}`;
}

export function isPlaceId(id: string): boolean {
  return id.includes('/');
}

/**
 * The id that a meal has once it is locked or moved. Two phones arrive at the same one, so that doing
 * it on both leaves one meal. Undefined if another meal has taken it.
 */
export function handIdOf(meal: PlannedMeal, meals: readonly PlannedMeal[]): string | undefined {
  if (!isPlaceId(meal.id)) return meal.id;
  if (typeof meal.dish !== 'string') return undefined;
  const id = `${meal.date}-${meal.slot}-${meal.dish}`;
  return meals.some((other) => other.id === id) ? undefined : id;
}

export type RecipesById = ReadonlyMap<string, RecipeOutline>;

/** Undefined for food eaten elsewhere, and for a recipe that has left the catalogue. */
export function recipeOf({ dish }: MealEntry, recipes: RecipesById): RecipeOutline | undefined {
  return typeof dish === 'string' ? recipes.get(dish) : undefined;
}

function inEatingOrder<Entry extends MealEntry>(meals: readonly Entry[]): Entry[] {
  return [...meals].sort(
    (a, b) => daysBetween(b.date, a.date) || MEALS.indexOf(a.slot) - MEALS.indexOf(b.slot),
  );
}

/** One cooking of a recipe, and the meals that eat it. */
export interface Batch {
  recipe: RecipeOutline;
  cooked: PlannedMeal;
  leftovers: PlannedMeal[];
}

/**
 * Works the batches out from the meals, so that nothing needs mending when one is moved or removed:
 * a leftover with no batch before it that still keeps is simply cooked that day.
 */
export function batchesOf(meals: readonly PlannedMeal[], recipes: RecipesById): Batch[] {
  const batches: Batch[] = [];
  const latest = new Map<string, Batch>();
  for (const meal of inEatingOrder(meals)) {
    const recipe = recipeOf(meal, recipes);
    if (!recipe) continue;
    const earlier = latest.get(recipe.id);
    if (meal.leftover && earlier && keepsUntil(earlier, meal.date)) {
      earlier.leftovers.push(meal);
    } else {
      const batch = { recipe, cooked: meal, leftovers: [] };
      batches.push(batch);
      latest.set(recipe.id, batch);
    }
  }
  return batches;
}

export function keepsUntil({ recipe, cooked }: Batch, date: string): boolean {
  return recipe.fridgeDays > 0 && daysBetween(cooked.date, date) <= recipe.fridgeDays;
}

export function mealsOf({ cooked, leftovers }: Batch): PlannedMeal[] {
  return [cooked, ...leftovers];
}

export function servingsEaten(batch: Batch, people: number): number {
  return people * mealsOf(batch).reduce((sum, { portion }) => sum + portion, 0);
}

/** Whole servings. A recipe that is only made whole is made whole, as often as needed. */
export function servingsToCook(batch: Batch, people: number): number {
  const { leastServings, servings } = batch.recipe;
  const eaten = Math.ceil(servingsEaten(batch, people));
  return leastServings === servings
    ? servings * Math.ceil(eaten / servings)
    : Math.max(eaten, leastServings);
}
