import type { Ingredient, Recipe } from '@keto/core/catalog/schema';
import { titleSortOf } from '@keto/core/catalog/sort';
import { ALLERGENS, type FoodKind } from '@keto/core/catalog/vocabulary';
import { nutritionOf } from '@keto/core/nutrition/nutrition-of';
import { roundTo } from '@keto/core/nutrition/rounding';
import { ingredientLine } from '@keto/core/quantities/ingredient-line';
import type { FoodSource } from './foods';
import { handleOf, type IngredientSource, type RecipeSource } from './recipe-source';
import type { YamlFile } from './yaml-file';

/** A recipe as it is published, but for its picture and version. */
type RecipeText = Omit<
  Recipe,
  'imageUrl' | 'thumbnailUrl' | 'imageVersion' | 'thumbhash' | 'imageLocalPath' | 'catalogVersion'
>;

/** An ingredient of the source, with its food looked up. */
export interface Listed {
  source: IngredientSource;
  food: FoodSource;
  /** Grams as the cook weighs it. */
  weight: number;
}

/** A recipe whose source has been read and whose figures are computed, not yet checked or pictured. */
export interface Draft {
  file: YamlFile;
  source: RecipeSource;
  listed: Listed[];
  recipe: RecipeText;
}

// Rounded before any figure is computed, so that the published grams give the published figures.
function gramsEaten({ source, food, weight }: Listed): number {
  return roundTo(weight * food.yield * source.eaten, 2);
}

function ingredientOf(listed: Listed): Ingredient {
  const {
    food,
    source: { amount, unit, prep, group },
  } = listed;
  const ingredient = {
    name: food.name,
    amount,
    unit,
    original: '',
    foodId: food.id,
    grams: gramsEaten(listed),
    prep,
    group,
  };
  // The published line keeps the American name, which metric mode would swap for the British one.
  return {
    ...ingredient,
    original: ingredientLine(
      ingredient,
      { ...food, british: undefined, britishPlural: undefined },
      { factor: 1, system: 'metric' },
    ).text,
  };
}

function kindsByWeight(listed: readonly Listed[]): FoodKind[] {
  const grams = new Map<FoodKind, number>();
  for (const item of listed)
    grams.set(item.food.kind, (grams.get(item.food.kind) ?? 0) + gramsEaten(item));
  return [...grams].sort(([, a], [, b]) => b - a).map(([kind]) => kind);
}

export function draftOf(file: YamlFile, source: RecipeSource, listed: Listed[]): Draft {
  const ingredients = listed.map(ingredientOf);
  const handles = source.ingredients.map(handleOf);
  const foods = new Map(listed.map(({ food }) => [food.id, food]));
  const recipe: RecipeText = {
    id: source.id,
    title: source.title,
    titleSort: titleSortOf(source.title),
    summary: source.summary,
    categoryIds: source.categories,
    cuisine: source.cuisine,
    course: source.course,
    meals: source.meals,
    wantsSide: source.wantsSide,
    alsoCalled: source.alsoCalled,
    standsInFor: source.standsInFor,
    servings: source.servings,
    serving: source.serving,
    readyInMinutes: source.minutes.total,
    handsOnMinutes: source.minutes.handsOn,
    keeps: source.keeps,
    pan: source.pan,
    caution: source.caution,
    ingredients,
    steps: source.steps.map(({ text }) => text),
    stepIngredients: source.steps.map(({ uses }) => uses.map((handle) => handles.indexOf(handle))),
    nutrition: nutritionOf(ingredients, foods, source.servings),
    allergens: ALLERGENS.filter((allergen) =>
      listed.some(({ food }) => food.allergens.includes(allergen)),
    ),
    foodKinds: kindsByWeight(listed),
  };
  return { file, source, listed, recipe };
}

/** The weight of one serving's ingredients, before cooking. */
export function servingGrams({ recipe }: Draft): number {
  return Math.round(
    recipe.ingredients.reduce((sum, { grams }) => sum + grams, 0) / recipe.servings,
  );
}
