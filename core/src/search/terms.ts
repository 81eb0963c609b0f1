import type { Lexicon } from './lexicon';
import { IN_THE_TITLE, PLACE, phraseOf, type Phrase } from './phrases';
import { isFiller } from './words';

/** One thing that a recipe must have: any of these phrases. */
export type Term = readonly Phrase[];

export interface Reading {
  terms: Term[];
  /** The dish names that the query gives in full: for "zoodles", not "zoodles with pesto". */
  wholeNames: Term;
  /** The words that were searched for, if a typo was put right. */
  correction: string | null;
}

/** Rejoins words that the book writes as one, such as "cheese cake". */
export function joinCompounds(words: readonly string[], lexicon: Lexicon): string[] {
  const joined: string[] = [];
  for (let at = 0; at < words.length; at++) {
    const [word = '', next = ''] = [words[at], words[at + 1]];
    const isCompound = next.length > 1 && !isFiller(next) && lexicon.phrasesWith(word + next);
    joined.push(isCompound ? word + next : word);
    if (isCompound) at++;
  }
  return joined;
}

function haveRecipeInCommon(words: readonly string[], lexicon: Lexicon): boolean {
  const [first = [], second = []] = words.map((word) => lexicon.phrasesWith(word));
  const positions = new Set(first.flatMap(({ recipes }) => recipes));
  return second.some(({ recipes }) => recipes.some((position) => positions.has(position)));
}

/** Two of the book's words that were run together, such as "porkchop". */
function splitCompound(word: string, lexicon: Lexicon): string[] | null {
  for (let at = 3; at <= word.length - 3; at++) {
    const [first, second] = [word.slice(0, at), word.slice(at)];
    if (lexicon.phrasesWith(first) && lexicon.phrasesWith(second)) return [first, second];
  }
  return null;
}

function repair(word: string, lexicon: Lexicon): string[] | null {
  // The book may have the word only in the plural, which is one slip further off.
  const spelling = lexicon.spell(word) ?? (word.length > 5 ? lexicon.spell(`${word}s`) : null);
  if (spelling?.slips === 1) return [spelling.word];
  const halves = splitCompound(word, lexicon);
  if (!spelling) return halves;
  // "Cauliflour" splits into two of the book's words, but no dish has both.
  return halves && haveRecipeInCommon(halves, lexicon) ? halves : [spelling.word];
}

/** What has both terms in one name, or both in its title. */
export function shared(first: Term, second: Term): Term {
  const titled = (term: Term): number[] =>
    ([] as number[]).concat(
      ...term.filter(({ place }) => place === PLACE.title).map(({ recipes }) => recipes),
    );
  const inFirst = new Set(titled(first));
  const recipes = titled(second).filter((position) => inFirst.has(position));
  const names = first.filter((phrase) => phrase.place !== PLACE.title && second.includes(phrase));
  return recipes.length > 0 ? [phraseOf('', PLACE.title, IN_THE_TITLE, recipes), ...names] : names;
}

/** Whether it is a dish's other name, or what it stands in for, in that many words besides filler. */
function isDishName({ place, isAlias, words }: Phrase, size: number): boolean {
  if (place !== PLACE.otherName || isAlias || words.length < size) return false;
  return words.filter((word) => !isFiller(word)).length === size;
}

const AMOUNT = /^\d+(?:k?g|ml|oz|lbs?)?$/;

/** Reads a query's words as terms, or gives null if one of them means nothing in this book. */
export function readTerms(
  words: readonly string[],
  lexicon: Lexicon,
  mayCorrect: boolean,
): Reading | null {
  const terms: Term[] = [];
  const read: string[] = [];
  let isCorrected = false;
  let size = 0;

  function add(word: string, term: Term): void {
    const [wordBefore, termBefore] = [read[read.length - 1], terms[terms.length - 1]];
    // "Red pepper" is one food, so a red onion and some black pepper do not make a match.
    const isOneFood = wordBefore && termBefore && lexicon.namesOneFood(wordBefore, word);
    const together = isOneFood ? shared(termBefore, term) : [];
    if (together.length > 0) terms[terms.length - 1] = together;
    else terms.push(term);
    size++;
    read.push(word);
  }

  for (const word of words) {
    if (isFiller(word)) {
      read.push(word);
      continue;
    }
    const term = lexicon.phrasesWith(word) ?? lexicon.phrasesNear(word);
    if (term.length > 0) {
      add(word, term);
      continue;
    }
    // How much the cook has, as in "2 eggs", does not choose the dish.
    if (AMOUNT.test(word) && word !== words[words.length - 1]) continue;
    const repaired = mayCorrect ? repair(word, lexicon) : null;
    if (!repaired) return null;
    isCorrected = true;
    for (const meant of repaired) {
      if (isFiller(meant)) read.push(meant);
      else add(meant, lexicon.phrasesWith(meant) ?? []);
    }
  }
  const wholeNames = (terms[0] ?? []).filter(
    (phrase) => isDishName(phrase, size) && terms.every((term) => term.includes(phrase)),
  );
  return { terms, wholeNames, correction: isCorrected ? read.join(' ') : null };
}
