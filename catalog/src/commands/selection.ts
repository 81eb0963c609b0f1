import { basename } from 'node:path';
import { RECIPE_ID } from '../sources/recipe-source';

const SELECTOR = /^r-(\d+)(?:\.\.r-(\d+))?$/;

function numberOf(path: string): number {
  return Number(RECIPE_ID.exec(basename(path))?.[0].slice('r-'.length));
}

/** The recipe files that ids and ranges such as `r-0001..r-0057` name. No selector means every file. */
export function selectRecipes(paths: readonly string[], selectors: readonly string[]): string[] {
  if (selectors.length === 0) return [...paths];
  const selected = selectors.flatMap((selector) => {
    const [, first, last = first] = SELECTOR.exec(selector) ?? [];
    if (!first)
      throw new Error(
        `"${selector}" is neither an id like r-0001 nor a range like r-0001..r-0057.`,
      );
    const matches = paths.filter(
      (path) => numberOf(path) >= Number(first) && numberOf(path) <= Number(last),
    );
    if (matches.length === 0) throw new Error(`No recipe file matches ${selector}.`);
    return matches;
  });
  return [...new Set(selected)].sort();
}
