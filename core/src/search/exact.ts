import type { RecipeOutline } from '../catalog/outline';
import { fold } from '../text/fold';
import type { Gathering, SearchHit } from './hits';
import type { Phrase, UsedFood } from './phrases';

/** Finds the items whose text holds a needle. The texts are joined, so that the engine's own indexOf does the scanning. */
function createScanner<T>(
  items: readonly T[],
  textOf: (item: T) => string,
): (needle: string) => T[] {
  const lines = items.map((item) => `${textOf(item)}\n`);
  const text = lines.join('');
  const lineAt = new Uint32Array(text.length);
  const ends: number[] = [];
  lines.forEach(({ length }, line) => {
    const start = ends[line - 1] ?? 0;
    lineAt.fill(line, start, start + length);
    ends.push(start + length);
  });

  return (needle) => {
    const found: T[] = [];
    for (let at = text.indexOf(needle); at >= 0;) {
      const line = lineAt[at] as number;
      found.push(items[line] as T);
      at = text.indexOf(needle, ends[line]);
    }
    return found;
  };
}

/** Checks the titles that have any of `words`. */
function titleHits(
  words: readonly Phrase[],
  needle: string,
  foldedTitles: readonly string[],
  { recipes, seen, passes }: Gathering,
): SearchHit[] {
  const positions = ([] as number[]).concat(...words.map((word) => word.recipes));
  const inOrder = words.length > 1 ? new Uint32Array(positions).sort() : positions;
  const starting: SearchHit[] = [];
  const holding: SearchHit[] = [];
  for (let next = 0, count = inOrder.length; next < count; next++) {
    const position = inOrder[next] as number;
    const at = (foldedTitles[position] as string).indexOf(needle);
    if (at < 0 || seen[position] === 1) continue;
    const recipe = recipes[position] as RecipeOutline;
    if (passes && !passes(recipe, position)) continue;
    seen[position] = 1;
    (at === 0 ? starting : holding).push({ recipe, why: null });
  }
  return starting.concat(holding);
}

/** `hitAt` is working space with a place for each recipe. */
function ingredientHits(
  foods: readonly UsedFood[],
  { seen, passes }: Gathering,
  hitAt: SearchHit[],
): SearchHit[] {
  const positions: number[] = [];
  for (const food of foods) {
    const { recipes } = food;
    const hits = food.hits();
    for (let next = 0, count = recipes.length; next < count; next++) {
      const position = recipes[next] as number;
      if (seen[position] === 1) continue;
      const hit = hits[next] as SearchHit;
      if (passes && !passes(hit.recipe, position)) continue;
      seen[position] = 1;
      hitAt[position] = hit;
      positions.push(position);
    }
  }
  // One food's recipes are A–Z already.
  const inOrder = foods.length > 1 ? new Uint32Array(positions).sort() : positions;
  const found = new Array<SearchHit>(inOrder.length);
  for (let next = 0, count = inOrder.length; next < count; next++)
    found[next] = hitAt[inOrder[next] as number] as SearchHit;
  return found;
}

/** Finds the specification's matches for a folded query that has no line break. */
export type ExactMatcher = (needle: string, gathering: Gathering) => SearchHit[];

/** Titles that start with the query, titles that hold it, then ingredients that do; each group A–Z. */
export function createExactMatcher(
  foldedTitles: readonly string[],
  titleWords: readonly Phrase[],
  foods: readonly UsedFood[],
): ExactMatcher {
  const wordsHolding = createScanner(titleWords, ({ plain }) => plain);
  const foodsHolding = createScanner(foods, ({ food }) => fold(food.name));
  const hitAt = new Array<SearchHit>(foldedTitles.length);

  return (needle, gathering) => {
    // A title that holds the query has a word that holds the query's longest piece.
    const piece = needle
      .split(' ')
      .reduce((longest, next) => (next.length > longest.length ? next : longest));
    const words = gathering.scope === 'ingredient' ? [] : wordsHolding(piece);
    const inTitles = titleHits(words, needle, foldedTitles, gathering);
    if (gathering.scope === 'title') return inTitles;
    return inTitles.concat(ingredientHits(foodsHolding(needle), gathering, hitAt));
  };
}
