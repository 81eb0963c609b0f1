import type { RecipeOutline } from '../catalog/outline';
import type { RecipeTest } from './filters';

export type SearchScope = 'title' | 'ingredient' | 'all';

export interface SearchHit {
  recipe: RecipeOutline;
  /** "With avocados", "Instead of mashed potatoes". Null where the title or the filters say it all. */
  why: string | null;
}

/** What the stages of one search share. */
export interface Gathering {
  recipes: readonly RecipeOutline[];
  scope: SearchScope;
  /** 1 at the position of each recipe that is already listed. */
  seen: Uint8Array;
  /** Null when no filter is on. */
  passes: RecipeTest | null;
}

/** Every recipe that is left and passes the filters. */
export function remainingHits({ recipes, seen, passes }: Gathering): SearchHit[] {
  const hits: SearchHit[] = [];
  for (let position = 0; position < recipes.length; position++) {
    const recipe = recipes[position] as RecipeOutline;
    if (seen[position] === 0 && (!passes || passes(recipe, position)))
      hits.push({ recipe, why: null });
  }
  return hits;
}
