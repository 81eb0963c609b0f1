import type { Recipe } from '../catalog/schema';
import type { SearchScope } from '../search/hits';
import { fold } from '../text/fold';

/** The specification's search, written the slow and obvious way. `recipes` are A–Z. Gives ids. */
export function plainSearch(
  recipes: readonly Recipe[],
  query: string,
  scope: SearchScope,
): string[] {
  const needle = fold(query.trim());
  const groupOf = ({ title, ingredients }: Recipe): number => {
    if (scope !== 'ingredient' && fold(title).startsWith(needle)) return 0;
    if (scope !== 'ingredient' && fold(title).includes(needle)) return 1;
    return scope !== 'title' && ingredients.some(({ name }) => fold(name).includes(needle))
      ? 2
      : -1;
  };
  const groups = recipes.map(groupOf);
  return [0, 1, 2].flatMap((group) =>
    recipes.filter((_, at) => groups[at] === group).map(({ id }) => id),
  );
}
