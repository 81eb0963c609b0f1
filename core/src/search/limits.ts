import type { RecipeOutline } from '../catalog/outline';
import { formatMinutes } from '../timers/duration';
import { VEGAN, VEGETARIAN, wishFor, type Wish } from './diets';

const QUICK_MINUTES = 30;
const HIGH_PROTEIN_G = 30;
const LOW_KCAL = 400;

const AT_MOST = String.raw`(?:(?:\b(?:ready in|in|within|under|below|less than|fewer than|at most|up to|no more than|max|maximum)\b|<=?|≤) ?)*`;
const AT_LEAST = String.raw`(?:(?:\b(?:at least|over|above|more than)\b|>=?|≥) ?)`;
/** Of a range such as "3-5", the upper end. "Over 10" sets no ceiling. */
const CEILING = String.raw`${AT_MOST}(?<![\d.]|(?<!\bno )${AT_LEAST})(?:\d+(?:-|–| to ))?`;
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
/** Three digits, as in "500 g mince", are a weight of food. */
const SMALL_NUMBER = String.raw`(\d\d?(?:\.\d+)?)`;
const OR_LESS = '(?: or (?:less|fewer|under)| max| left)?';
const GRAMS = String.raw`(?:g|grams?)\b(?! (?:of )?(?:protein|fat|fib))`;
const CARBS = String.raw`(?:net )?carb(?:s|ohydrates?)?\b`;

const NUMBER_WORDS = new Map([
  ...'one two three four five six seven eight nine ten'
    .split(' ')
    .map((word, at): [string, number] => [word, at + 1]),
  ['fifteen', 15],
  ['twenty', 20],
  ['thirty', 30],
  ['forty', 40],
]);
const SPELT_AMOUNT = new RegExp(
  String.raw`\b(${[...NUMBER_WORDS.keys()].join('|')})(?=[ -](?:min|hour|gram|g\b|net\b|carb))`,
  'g',
);

/** Brings the ways of writing an amount down to digits followed by one unit. */
function inDigits(query: string): string {
  return query
    .replace(SPELT_AMOUNT, (word) => String(NUMBER_WORDS.get(word)))
    .replace(/\bhalf (?:an )?hour\b/, '30 minutes')
    .replace(/\ban hour\b/, '1 hour')
    .replace(/(\d),(\d)(?!\d)/, '$1.$2')
    .replace(
      /\b(\d) ?(?:hours?|hrs?|h) (?:and )?(\d+) ?min/,
      (_, hours: string, minutes: string) => `${Number(hours) * 60 + Number(minutes)} min`,
    );
}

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

function kcalAtMost(most: number): Wish {
  return wishFor(`At most ${most} kcal`, `${most} kcal`, ({ kcal }) => kcal <= most);
}

function proteinAtLeast(least: number): Wish {
  const label = `At least ${least} g protein`;
  return wishFor(label, `${least}g protein`, ({ proteinG }) => proteinG >= least);
}

function hasNoMeat({ foodKinds }: RecipeOutline): boolean {
  return !foodKinds.some((kind) => ['poultry', 'beef', 'lamb', 'pork'].includes(kind));
}

type Pattern = [pattern: RegExp, wishOf: (number: number) => Wish];

const IN_NUMBERS: Pattern[] = [
  [
    new RegExp(
      `${AT_LEAST}?(?<![\\d.]|(?:under|below|less than|most|max|<) ?)${NUMBER} ?(?:g|grams?) (?:of )?protein`,
    ),
    proteinAtLeast,
  ],
  [
    new RegExp(
      `${CEILING}${SMALL_NUMBER}[ -]?(?:${GRAMS}(?: (?:of )?${CARBS}| net\\b)?|${CARBS})${OR_LESS}`,
    ),
    carbsAtMost,
  ],
  [
    new RegExp(`${CARBS} ?(?:under|below|less than|max|<=?|≤) ?${SMALL_NUMBER}(?![\\d.]| ?[a-z])`),
    carbsAtMost,
  ],
  [new RegExp(`${CEILING}${NUMBER}[ -]?(?:m|mins?|minutes?)\\b${OR_LESS}`), readyIn],
  [
    new RegExp(`${CEILING}${NUMBER}[ -]?(?:hours?|hrs?|h)\\b${OR_LESS}`),
    (hours) => readyIn(hours * 60),
  ],
  [new RegExp(`${CEILING}${NUMBER}[ -]?(?:k?cals?|calories?)\\b${OR_LESS}`), kcalAtMost],
];

const IN_WORDS: Pattern[] = [
  [/\b(?:no|zero)[ -]carbs?\b/, () => carbsAtMost(1)],
  [/\bhigh[ -](?:in )?protein\b/, () => proteinAtLeast(HIGH_PROTEIN_G)],
  [/\blow[ -](?:in )?(?:cal|calories?)\b/, () => kcalAtMost(LOW_KCAL)],
  [/\b(?:quick|fast)\b/, () => readyIn(QUICK_MINUTES)],
  [/\b(?:vegan|plant[ -]based)\b/, () => VEGAN],
  [/\bpesc[ae]tarian\b/, () => wishFor('Pescatarian', 'pescatarian', hasNoMeat)],
  // "Non-vegetarian" asks for the opposite, and is left to be passed over.
  [/(?<!\bno[nt]?[ -])\b(?:vegetarian|veggie)\b/, () => VEGETARIAN],
];

const EVERY_PATTERN = [...IN_NUMBERS, ...IN_WORDS];
const HAS_AMOUNT = /\d|min|hour|gram|\bg\b|\bnet\b|carb/;

/** Reads the limits and diets that a folded query sets, and gives what is left of it. */
export function readLimits(query: string): { wishes: Wish[]; rest: string } {
  const wishes: Wish[] = [];
  const hasAmount = HAS_AMOUNT.test(query);
  let rest = hasAmount ? inDigits(query) : query;
  for (const [pattern, wishOf] of hasAmount ? EVERY_PATTERN : IN_WORDS) {
    const match = pattern.exec(rest);
    if (!match) continue;
    wishes.push(wishOf(Number(match[1])));
    rest = rest.replace(match[0], ' ');
  }
  return { wishes, rest };
}
