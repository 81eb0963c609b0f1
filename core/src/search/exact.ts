import type { RecipeOutline } from '../catalog/outline';
import { fold } from '../text/fold';
import type { Gathering, SearchHit } from './hits';
import type { UsedFood } from './phrases';

/** Lines of text joined into one string, so that the engine's own indexOf does the scanning. */
interface Lines {
  text: string;
  /** Where each line starts, and then where one more would. */
  starts: Uint32Array;
  /** The line that each character is in. */
  lineAt: Uint32Array;
}

function linesOf(lines: readonly string[]): Lines {
  const text = lines.join('\n');
  const starts = new Uint32Array(lines.length + 1);
  const lineAt = new Uint32Array(text.length);
  let start = 0;
  lines.forEach(({ length }, line) => {
    lineAt.fill(line, start, start + length);
    start += length + 1;
    starts[line + 1] = start;
  });
  return { text, starts, lineAt };
}

function titleHits(
  { text, starts, lineAt }: Lines,
  needle: string,
  { recipes, seen, passes }: Gathering,
): SearchHit[] {
  const starting: SearchHit[] = [];
  const holding: SearchHit[] = [];
  for (let at = text.indexOf(needle); at >= 0;) {
    const position = lineAt[at] as number;
    const recipe = recipes[position] as RecipeOutline;
    if (seen[position] === 0 && (!passes || passes(recipe, position))) {
      seen[position] = 1;
      (at === starts[position] ? starting : holding).push({ recipe, why: null });
    }
    at = text.indexOf(needle, starts[position + 1]);
  }
  return starting.concat(holding);
}

/** Finds the specification's matches for a folded query that has no line break. */
export type ExactMatcher = (needle: string, gathering: Gathering) => SearchHit[];

/** Titles that start with the query, titles that hold it, then ingredients that do; each group A–Z. */
export function createExactMatcher(
  foldedTitles: readonly string[],
  foods: readonly UsedFood[],
): ExactMatcher {
  const titles = linesOf(foldedTitles);
  const names = linesOf(foods.map(({ food }) => fold(food.name)));
  const foodOfRecipe = new Uint32Array(foldedTitles.length);

  function addIngredientHits(
    needle: string,
    { recipes, seen, passes }: Gathering,
    hits: SearchHit[],
  ): void {
    const found: number[] = [];
    for (let at = names.text.indexOf(needle); at >= 0;) {
      const line = names.lineAt[at] as number;
      const users = (foods[line] as UsedFood).recipes;
      for (let next = 0; next < users.length; next++) {
        const position = users[next] as number;
        if (seen[position] === 1) continue;
        if (passes && !passes(recipes[position] as RecipeOutline, position)) continue;
        seen[position] = 1;
        foodOfRecipe[position] = line;
        found.push(position);
      }
      at = names.text.indexOf(needle, names.starts[line + 1]);
    }
    const inOrder = new Uint32Array(found).sort();
    for (let next = 0; next < inOrder.length; next++) {
      const position = inOrder[next] as number;
      const { why } = foods[foodOfRecipe[position] as number] as UsedFood;
      hits.push({ recipe: recipes[position] as RecipeOutline, why });
    }
  }

  return (needle, gathering) => {
    const hits = gathering.scope === 'ingredient' ? [] : titleHits(titles, needle, gathering);
    if (gathering.scope !== 'title') addIngredientHits(needle, gathering, hits);
    return hits;
  };
}
