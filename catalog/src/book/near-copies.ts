import type { Problem } from '../problem';
import type { Draft } from '../sources/draft';
import { phraseOf, wordsOf } from '../words';
import { similarPairs, similarity } from './similar-sets';

/** Swapping one food in four leaves three fifths shared. */
const SAME_FOODS = 0.6;
/** Swapping one word in ten leaves about half of the three-word runs shared. */
const SAME_STEPS = 0.5;
const RUN_LENGTH = 3;

function runsOf({ recipe }: Draft): Set<string> {
  const words = wordsOf(recipe.steps.join(' '));
  return new Set(words.map((_, start) => words.slice(start, start + RUN_LENGTH).join(' ')));
}

/** Recipes with nearly the foods and the steps of an earlier one. */
export function* nearCopies(drafts: readonly Draft[]): Iterable<Problem> {
  const entries = drafts.map((draft) => ({
    ...draft,
    foodIds: new Set(draft.listed.map(({ food }) => food.id)),
  }));
  const pairs = similarPairs(
    entries,
    runsOf,
    SAME_STEPS,
    (a, b) => similarity(a.foodIds, b.foodIds) >= SAME_FOODS,
  );
  for (const [earlier, later] of pairs) {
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
