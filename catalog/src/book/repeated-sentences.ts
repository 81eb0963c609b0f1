import type { Problem } from '../problem';
import type { Draft } from '../sources/draft';
import { sentencesOf, wordsOf } from '../words';

/** "Heat the oven to 200°C (400°F) and line a baking sheet with parchment" has 15 words, and may recur. */
const LONG_SENTENCE_WORDS = 18;
const MOST_RECIPES = 3;

/** A long sentence in many recipes is the mark of a template. */
export function* repeatedSentences(drafts: readonly Draft[]): Iterable<Problem> {
  const holders = new Map<string, Set<string>>();
  for (const { recipe, file } of drafts) {
    for (const [position, step] of recipe.steps.entries()) {
      for (const sentence of sentencesOf(step)) {
        const words = wordsOf(sentence);
        if (words.length < LONG_SENTENCE_WORDS) continue;
        const ids = holders.get(words.join(' ')) ?? new Set();
        holders.set(words.join(' '), ids.add(recipe.id));
        if (ids.size <= MOST_RECIPES) continue;
        const others = [...ids].slice(0, MOST_RECIPES).join(', ');
        yield file.place({
          path: ['steps', position],
          cause: `"${sentence}" is also in ${others}; write it for this dish`,
        });
      }
    }
  }
}
