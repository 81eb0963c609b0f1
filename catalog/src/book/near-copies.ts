import type { Problem } from '../problem';
import type { Draft } from '../sources/draft';
import { phraseOf, wordsOf } from '../words';
import { similarPairs, similarity } from './similar-sets';

/** Swapping one food in four leaves three fifths shared. */
const SAME_FOODS = 0.6;
/** Swapping one word in ten leaves about half of the three-word runs shared. */
const SAME_STEPS = 0.5;
const RUN_LENGTH = 3;

function foodsOf({ recipe }: Draft): Set<string> {
  return new Set(recipe.ingredients.map(({ foodId }) => foodId));
}

function runsOf({ recipe }: Draft): Set<string> {
  const words = wordsOf(recipe.steps.join(' '));
  return new Set(words.map((_, start) => words.slice(start, start + RUN_LENGTH).join(' ')));
}

/** Recipes with nearly the foods and the steps of an earlier one. */
export function* nearCopies(drafts: readonly Draft[]): Iterable<Problem> {
  for (const [earlier, later] of similarPairs(drafts, runsOf, SAME_STEPS)) {
    if (similarity(foodsOf(earlier), foodsOf(later)) < SAME_FOODS) continue;
    const { id, title } = earlier.recipe;
    yield later.file.place({
      path: ['steps'],
      cause: `nearly the same foods and steps as ${id}, ${title}`,
    });
  }
}

export function* repeatedIdsAndTitles(drafts: readonly Draft[]): Iterable<Problem> {
  const ids = new Map<string, Draft>();
  const titles = new Map<string, Draft>();
  for (const draft of drafts) {
    const { id, title } = draft.recipe;
    const sameId = ids.get(id)?.recipe;
    const sameTitle = titles.get(phraseOf(title))?.recipe;
    if (sameId)
      yield draft.file.place({ path: ['id'], cause: `${id} is already the id of ${sameId.title}` });
    else if (sameTitle)
      yield draft.file.place({ path: ['title'], cause: `${sameTitle.id} has the same title` });
    ids.set(id, draft);
    titles.set(phraseOf(title), draft);
  }
}
