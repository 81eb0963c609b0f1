import { once } from './once';
import { PLACE, type Phrase } from './phrases';
import { createSpeller, type Speller } from './spelling';
import { stemOf } from './words';

/** The book's own words. Lists of phrases have the best places first. */
export interface Lexicon {
  /** The phrases that have this word in any of its forms. */
  phrasesWith(word: string): readonly Phrase[] | undefined;
  /** The phrases that have a word that starts this way or, failing that, ends this way. */
  phrasesNear(part: string): readonly Phrase[];
  /** Whether the two words stand side by side in a food's name, as "sour cream" does. */
  namesOneFood(first: string, second: string): boolean;
  spell: Speller;
}

const LEAST_ENDING = 4;

/** The known word that ends a compound: "burger" in "cheeseburger", "berry" in "raspberry". */
function endingOf(
  word: string,
  known: ReadonlyMap<string, Phrase[]>,
): { ending: Phrase[]; front: string } | undefined {
  for (let at = 3; at <= word.length - LEAST_ENDING; at++) {
    const phrases = known.get(stemOf(word.slice(at)));
    // Only the words of titles count, which keeps chance endings rare.
    if (phrases?.[0]?.place === PLACE.title) return { ending: phrases, front: word.slice(0, at) };
  }
  return undefined;
}

function byPlace(a: Phrase, b: Phrase): number {
  return a.place - b.place;
}

function pairsInFoodNames(phrases: readonly Phrase[]): Set<string> {
  const pairs = new Set<string>();
  for (const { place, words } of phrases) {
    if (place !== PLACE.ingredient || words.length < 2) continue;
    const stems = words.map(stemOf);
    for (let at = 1; at < stems.length; at++) pairs.add(`${stems[at - 1]} ${stems[at]}`);
  }
  return pairs;
}

function commonestFirst(byWord: ReadonlyMap<string, Phrase[]>): string[] {
  return [...byWord]
    .map(([word, list]) => ({
      word,
      uses: list.reduce((sum, { recipes }) => sum + recipes.length, 0),
    }))
    .sort((a, b) => b.uses - a.uses)
    .map(({ word }) => word);
}

export function createLexicon(phrases: readonly Phrase[]): Lexicon {
  const byStem = new Map<string, Phrase[]>();
  const byWord = new Map<string, Phrase[]>();

  function learn(word: string): Phrase[] {
    const stem = stemOf(word);
    const list = byStem.get(stem) ?? [];
    byStem.set(stem, list);
    byWord.set(word, list);
    return list;
  }

  for (const phrase of phrases) {
    for (const word of phrase.words) (byWord.get(word) ?? learn(word)).push(phrase);
  }

  for (const [word, list] of byWord) {
    const { ending, front = '' } = endingOf(word, byStem) ?? {};
    if (!ending || ending === list) continue;
    // A dish's other names are in many languages: "aceitunas" have nothing to do with tuna.
    if (!byWord.has(front) && list.every(({ place }) => place === PLACE.otherName)) continue;
    // A food's other names are left out: "hamburger" means ground beef, which is not a burger.
    // So are kinds of dish: "Caribbean" is not a bean.
    ending.push(...list.filter(({ isAlias, place }) => !isAlias && place !== PLACE.tag));
    ending.sort(byPlace);
  }

  const foodPairs = once(() => pairsInFoodNames(phrases));
  const byUse = once(() => commonestFirst(byWord));
  const speller = once(() => createSpeller(byUse()));
  const listed = once(() => ` ${byUse().join(' ')} `);

  function phrasesAround(needle: string): Phrase[] {
    const wordList = listed();
    const lists = new Set<Phrase[]>();
    for (let at = wordList.indexOf(needle); at >= 0; at = wordList.indexOf(needle, at + 1)) {
      const word = wordList.slice(wordList.lastIndexOf(' ', at) + 1, wordList.indexOf(' ', at + 1));
      lists.add(byWord.get(word) ?? []);
    }
    const found = ([] as Phrase[]).concat(...lists);
    return lists.size > 1 ? found.sort(byPlace) : found;
  }

  return {
    phrasesWith: (word) =>
      byWord.get(word) ??
      byStem.get(stemOf(word)) ??
      // Only as a last resort, since a dressing is not a dressed crab.
      (word.endsWith('ing') ? byWord.get(`${word.slice(0, -3).replace(/y$/, 'i')}ed`) : undefined),
    phrasesNear(part) {
      const starting = phrasesAround(` ${part}`);
      return starting.length > 0 || part.length < LEAST_ENDING
        ? starting
        : phrasesAround(`${part} `);
    },
    namesOneFood: (first, second) => foodPairs().has(`${stemOf(first)} ${stemOf(second)}`),
    spell: (typed) => speller()(typed),
  };
}
