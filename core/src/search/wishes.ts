import { formatMinutes } from '../timers/duration';
import { VEGAN, VEGETARIAN, type Wish } from './diets';
import type { Lexicon } from './lexicon';
import { createNegationReader } from './negation';
import { dishCategories, type Book } from './phrases';
import { isFiller, stemOf, wordsOf } from './words';

const QUICK_MINUTES = 30;

const AT_MOST = String.raw`(?:(?:\b(?:ready in|in|within|under|below|less than|at most|up to|no more than|max|maximum)\b|<=?|≤) ?)*`;
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const OR_LESS = '(?: or (?:less|fewer|under)| max| left)?';
const GRAMS = String.raw`(?:g|grams?)\b(?! (?:of )?(?:protein|fat|fib))`;
const CARBS = String.raw`(?:net )?carb(?:s|ohydrates?)?\b`;

function readyIn(minutes: number): Wish {
  return {
    label: `Ready in ${formatMinutes(minutes)}`,
    words: `${minutes} minutes`,
    filters: { maxMinutes: minutes },
  };
}

function carbsAtMost(grams: number): Wish {
  return {
    label: `At most ${grams} g net carbs`,
    words: `under ${grams}g`,
    filters: { maxNetCarbsG: grams },
  };
}

const PATTERNS: [pattern: RegExp, wishOf: (number: number) => Wish][] = [
  [
    new RegExp(
      `${AT_MOST}${NUMBER}[ -]?(?:${GRAMS}(?: (?:of )?${CARBS}| net\\b)?|${CARBS})${OR_LESS}`,
    ),
    carbsAtMost,
  ],
  [new RegExp(`${AT_MOST}${NUMBER}[ -]?min(?:ute)?s?\\b${OR_LESS}`), readyIn],
  [
    new RegExp(`${AT_MOST}${NUMBER}[ -]?(?:hours?|hrs?)\\b${OR_LESS}`),
    (hours) => readyIn(hours * 60),
  ],
  [/\b(?:no|zero)[ -]carbs?\b/, () => carbsAtMost(1)],
  [/\b(?:quick|fast)\b/, () => readyIn(QUICK_MINUTES)],
  [/\b(?:vegan|plant[ -]based)\b/, () => VEGAN],
  // "Non-vegetarian" asks for the opposite, and is left to be passed over.
  [/(?<!\bno[nt][ -])\bvegetarian\b/, () => VEGETARIAN],
];

/** Most queries have none of these, and are spared the patterns. */
const HINT =
  /\d|\bno|with ?out|w\/o|free|less|veg|quick|fast|plant|zero|minus|exc|avoid|allerg|intol/;

export interface Wishes {
  wishes: Wish[];
  /** What is left of the query to search for. */
  rest: string;
}

/** Reads the filters that a folded query asks for in words. */
export function createWishReader(book: Book, lexicon: Lexicon): (query: string) => Wishes {
  const readNegations = createNegationReader(book, lexicon);
  const categories = new Map(
    dishCategories(book).map((category) => [stemOf(category.id), category]),
  );

  return (query) => {
    if (!HINT.test(query)) return { wishes: [], rest: query };
    const found: Wish[] = [];
    let text = query;
    for (const [pattern, wishOf] of PATTERNS) {
      const match = pattern.exec(text);
      if (!match) continue;
      found.push(wishOf(Number(match[1])));
      text = text.replace(match[0], ' ');
    }
    const negations = readNegations(text);
    if (found.length === 0 && negations.rest === null) return { wishes: [], rest: query };

    const wishes = [
      ...new Map([...found, ...negations.wishes].map((wish) => [wish.label, wish])).values(),
    ];
    const words = wordsOf(negations.rest ?? text);
    const meant = words.filter((word) => !isFiller(word));
    const category = meant.length === 1 ? categories.get(stemOf(meant[0] as string)) : undefined;
    if (category)
      wishes.unshift({
        label: category.name,
        words: category.id,
        filters: { categoryId: category.id },
      });
    if (category || meant.length === 0) return { wishes, rest: '' };
    const [first, last] = [
      words.indexOf(meant[0] as string),
      words.lastIndexOf(meant[meant.length - 1] as string),
    ];
    return { wishes, rest: words.slice(first, last + 1).join(' ') };
  };
}
