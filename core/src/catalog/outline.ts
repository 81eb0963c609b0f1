import type { Recipe } from './schema';

/** All that draws a recipe's picture or its placeholder. */
export type Picture = Pick<
  Recipe,
  'id' | 'titleSort' | 'imageUrl' | 'thumbnailUrl' | 'imageVersion' | 'thumbhash'
>;

/** A recipe without its text: what lists, search, filters and the planner hold for the whole book. */
export type RecipeOutline = Picture &
  Pick<
    Recipe,
    | 'title'
    | 'categoryIds'
    | 'cuisine'
    | 'course'
    | 'meals'
    | 'wantsSide'
    | 'alsoCalled'
    | 'standsInFor'
    | 'servings'
    | 'readyInMinutes'
    | 'handsOnMinutes'
    | 'allergens'
    | 'foodKinds'
  > & {
    kcal: number;
    proteinG: number;
    netCarbsG: number;
    fridgeDays: number;
    /** The fewest servings that are worth making: nobody bakes one slice of a cake. */
    leastServings: number;
    /** Each food once, in the order of the ingredient list. */
    foodIds: string[];
  };

export function pictureOf({
  id,
  titleSort,
  imageUrl,
  thumbnailUrl,
  imageVersion,
  thumbhash,
}: Picture): Picture {
  return { id, titleSort, imageUrl, thumbnailUrl, imageVersion, thumbhash };
}

const MADE_WHOLE = /\b(tin|loaf|springform|cake|pie|tart|soufflé|pizza|roasting)\b/;

function leastServingsOf({ servings, pan = '', readyInMinutes }: Recipe): number {
  if (MADE_WHOLE.test(pan)) return servings;
  const isBigBatch = servings >= 6 || readyInMinutes >= 90;
  return isBigBatch ? Math.ceil(servings / 2) : 1;
}

export function outlineOf(recipe: Recipe): RecipeOutline {
  return {
    ...pictureOf(recipe),
    title: recipe.title,
    categoryIds: recipe.categoryIds,
    cuisine: recipe.cuisine,
    course: recipe.course,
    meals: recipe.meals,
    wantsSide: recipe.wantsSide,
    alsoCalled: recipe.alsoCalled,
    standsInFor: recipe.standsInFor,
    servings: recipe.servings,
    readyInMinutes: recipe.readyInMinutes,
    handsOnMinutes: recipe.handsOnMinutes,
    allergens: recipe.allergens,
    foodKinds: recipe.foodKinds,
    kcal: recipe.nutrition.kcal,
    proteinG: recipe.nutrition.proteinG,
    netCarbsG: recipe.nutrition.netCarbsG,
    fridgeDays: recipe.keeps.fridgeDays,
    leastServings: leastServingsOf(recipe),
    foodIds: [...new Set(recipe.ingredients.map(({ foodId }) => foodId))],
  };
}
