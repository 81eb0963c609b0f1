import type { Finding } from '../problem';
import type { Draft } from '../sources/draft';
import { sentencesOf } from '../words';
import { mentionsIn, type FoodNames } from './food-names';

const NUMBER = String.raw`(?:[\d¼½¾⅓⅔][\d./¼½¾⅓⅔]*|\b(?:one|two|three|four|five|six))`;
const UNIT = String.raw`(?:g|kg|ml|oz|lb|tsp|tbsp|(?:gram|ounce|pound|cup|teaspoon|tablespoon)s?)`;
/** An amount, perhaps its conversion in brackets, and the words that say what it is an amount of. */
const AMOUNT = new RegExp(
  String.raw`(${NUMBER} ?${UNIT})\b(?: \([^)]*\))?(?: of)?(?: the)? (\S+(?: \S+)?)`,
  'gi',
);
/** An amount for each piece or serving stays right however many are made. */
const PER_PIECE = /\b(per|each|apiece|every|at a time)\b/i;

export function* absoluteAmounts({ source }: Draft, names: FoodNames): Iterable<Finding> {
  for (const [position, { text }] of source.steps.entries()) {
    for (const sentence of sentencesOf(text).filter((candidate) => !PER_PIECE.test(candidate))) {
      for (const [, amount, what = ''] of sentence.matchAll(AMOUNT)) {
        if ([...mentionsIn(what, names)].length === 0) continue;
        yield {
          path: ['steps', position],
          cause: `"${amount}" will be wrong once the recipe is scaled; give a share ("half the butter") or list it separately`,
        };
      }
    }
  }
}
