import type { Finding } from '../problem';
import type { Draft } from '../sources/draft';
import { phraseOf, wordsOf } from '../words';
import { mentionsIn, type FoodNames, type Mention } from './food-names';

/** Words that some food answers to, but that as often mean a part, a cut, a shape or what cooking makes. */
const EVERYDAY_WORDS = new Set(
  wordsOf(`
    water boiling juice sauce paste powder fat dripping meat fish seafood bone leaf green herb spice seasoning seed nut
    flake flour meal crumb rind skin zest white yolk heart rib leg breast loin belly shoulder wing rack roast chop steak
    fillet cutlet strip mince round shell sprout shoot stalk noodle rice salad dressing puree liquid broth stock curd
    crackling bean tail shank ice soda gum pod clove sole tender link patty burger chip curry pickle ground
  `),
);

const NOT_ADDED =
  /\b(no|not|without|instead of|rather than|in place of|like|size of|colou?r of|consistenci of|texture of|thickness of|resemble|as \w+ as|smell of)( \w+){0,3}$/;
const A_LIKENESS = /^(size|sized|like|shaped|colou?red|free)\b/;
const A_RESULT = /\b(to|into|is|have|make|form) an?( \w+){0,2}(?<!little|of)$/;
const A_COMMAND = /(^|\b(and|then|to))$/;
const ITS_OBJECT = /^(the|a|an|it|them|each|both|together|your|lightli|well)\b/;

function isFigureOfSpeech({ phrase, before, after }: Mention): boolean {
  if (EVERYDAY_WORDS.has(phrase) || NOT_ADDED.test(before) || A_LIKENESS.test(after)) return true;
  if ((phrase === 'cream' || phrase === 'butter') && A_RESULT.test(before)) return true;
  // "Cream the butter" takes no cream, but "butter the dish" does take butter.
  return phrase === 'cream' && A_COMMAND.test(before) && ITS_OBJECT.test(after);
}

/** What the recipe makes, and may therefore name: the pesto of "Walnut Pesto" or of "For the pesto". */
function madeHere({ source }: Draft): string[] {
  const groups = source.ingredients.flatMap(({ group }) => group ?? []);
  return [source.title, ...source.alsoCalled, ...groups]
    .flatMap((name) => name.split(/ (?:with|in|on) /i))
    .map((name) => ` ${phraseOf(name)}`);
}

export function* unlistedFoods(draft: Draft, names: FoodNames): Iterable<Finding> {
  const { listed, source } = draft;
  const bought = new Set(listed.flatMap(({ food }) => [food.id, food.boughtAs]));
  const described = listed.map(
    (item) => ` ${phraseOf(`${item.food.name} ${item.source.prep ?? ''}`)} `,
  );
  const made = madeHere(draft);
  const isListed = ({ phrase, foods }: Mention): boolean =>
    foods.some(
      ({ id, boughtAs }) => bought.has(id) || (boughtAs !== undefined && bought.has(boughtAs)),
    ) ||
    described.some((description) => description.includes(` ${phrase} `)) ||
    made.some((name) => name.endsWith(` ${phrase}`));

  for (const [position, { text }] of source.steps.entries()) {
    for (const mention of mentionsIn(text, names)) {
      if (isListed(mention) || isFigureOfSpeech(mention)) continue;
      const ids = mention.foods
        .slice(0, 3)
        .map(({ id }) => id)
        .join(' or ');
      yield {
        path: ['steps', position],
        cause: `the step names a food that is not listed: ${ids}`,
      };
    }
  }
}
