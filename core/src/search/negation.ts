import { dietWithout, nearestDietWithout, wishFor, type Wish } from './diets';
import type { Lexicon } from './lexicon';
import { PLACE, type Book } from './phrases';
import { shared, type Term } from './terms';

const BEFORE = new Set([
  'no',
  'non',
  'not',
  'without',
  'minus',
  'except',
  'excluding',
  'avoid',
  'avoiding',
  'hate',
  'hates',
  'dislike',
  'dislikes',
]);
const AFTER = new Set(['free', 'allergy', 'allergies', 'intolerant', 'intolerance']);
const JOINS = new Set([',', 'and', 'or', 'nor']);
const SKIPPED = new Set(['any', 'added', 'a', 'the']);
/** "No-bake" names a kind of dish, and rules out no food. */
const METHODS = new Set(['bake', 'cook', 'churn']);
const REFUSAL =
  /\b(?:(?:do|does|can|wo|must) ?no?t|cannot|cant) (?:like|eat|have|want|contain|use|stand)\b|\bnothing (?:with|containing)\b/g;
const AFFIXED = /^non?(.{3,})$|^(.{3,})(?:free|less)$/;
const LEAST_SHORT_NAME = 4;

function foodsAmong(phrases: Term): Term {
  return phrases.filter(({ place }) => place === PLACE.ingredient);
}

/** Three allergens in a row, as in "no dairy eggs or nuts", are a list. Two may not be: "no dairy fish". */
function withCommas(tokens: readonly string[]): string[] {
  const words = tokens.filter((token) => !JOINS.has(token));
  const isDiet = words.map((word) => dietWithout(word) !== undefined);
  let at = -1;
  return tokens.flatMap((token, place) => {
    if (JOINS.has(token)) return [token];
    at++;
    const isListed = isDiet[at] && isDiet[at - 1] && (isDiet[at - 2] || isDiet[at + 1]);
    return isListed && !JOINS.has(tokens[place - 1] ?? '') ? [',', token] : [token];
  });
}

/** Brings the ways of saying "no" and "and" down to the words above. */
function tokensOf(query: string): string[] {
  const plain = query
    .replace(/['’]/g, '')
    .replace(/\bw\/o\b|\bwith out\b|\ballergic to\b|\bfree (?:of|from)\b/g, ' no ')
    .replace(REFUSAL, ' no ')
    .replace(/\b(?:gf|co?eliac)\b(?:[ -]free)?/g, 'gluten free')
    .replace(/\bdf\b/g, 'dairy free')
    .replace(/\bred meat/g, 'redmeat')
    .replace(/\btree[ -]nut/g, 'treenut')
    .replace(/[&/+]/g, ' and ');
  const tokens = (plain.match(/[\p{L}\d]+|,/gu) ?? []).flatMap((token) => {
    const [, afterNo, beforeFree] = AFFIXED.exec(token) ?? [];
    const name = afterNo ?? beforeFree;
    return name && dietWithout(name) ? ['no', name] : [token];
  });
  return tokens.length > 3 ? withCommas(tokens) : tokens;
}

export interface Negations {
  wishes: Wish[];
  /** The query without them, or null if it has none. */
  rest: string | null;
}

export type NegationReader = (query: string) => Negations;

export function createNegationReader({ recipes }: Book, lexicon: Lexicon): NegationReader {
  function foodsNamed(word: string): Term {
    return foodsAmong(lexicon.phrasesWith(word) ?? []);
  }

  function withoutFood(
    words: readonly string[],
    phrases = words.map(foodsNamed).reduce(shared),
  ): Wish | undefined {
    const name = words.join(' ');
    if (phrases.length === 0) return undefined;
    const excluded = new Set(phrases.flatMap((phrase) => phrase.recipes));
    // Lard and gelatin are pork, though their names do not say so.
    recipes.forEach(({ foodKinds }, position) => {
      if ((foodKinds as string[]).includes(name)) excluded.add(position);
    });
    return wishFor(`No ${name}`, `no ${name}`, (_, position) => !excluded.has(position));
  }

  /** A food's name may be cut short, as in "no mayo". */
  function withoutShortened(word: string): Wish | undefined {
    if (word.length < LEAST_SHORT_NAME) return undefined;
    return withoutFood([word], foodsAmong(lexicon.phrasesNear(word)));
  }

  function wishWithout(word: string): Wish | undefined {
    const known = dietWithout(word) ?? withoutFood([word]);
    if (known || lexicon.phrasesWith(word)) return known ?? withoutShortened(word);
    return (
      nearestDietWithout(word) ??
      withoutShortened(word) ??
      withoutFood([lexicon.spell(word)?.word ?? word])
    );
  }

  /** Reads what is named from `at` on, which may be one food of two words. */
  function thingAt(tokens: readonly string[], at: number): { wish?: Wish; length: number } {
    const [word = '', next = ''] = [tokens[at], tokens[at + 1]];
    const food = lexicon.namesOneFood(word, next) ? withoutFood([word, next]) : undefined;
    if (!food) return { wish: wishWithout(word), length: 1 };
    // In "no egg white pizza" the allergen may be meant, so the safer reading is taken as well.
    return { wish: { ...food, filters: dietWithout(word)?.filters ?? {} }, length: 2 };
  }

  /** "no eggs, nuts or dairy". Returns where the list ends. */
  function readForwards(tokens: readonly string[], from: number, wishes: Wish[]): number {
    let end = from;
    for (let at = from; at < tokens.length;) {
      while (SKIPPED.has(tokens[at] ?? '')) at++;
      const { wish, length } = thingAt(tokens, at);
      // What no recipe has, as in "no sugar" or "no bake", is passed over.
      if (!wish && end > from && !JOINS.has(tokens[at + 1] ?? '')) break;
      if (wish) wishes.push(wish);
      end = at += length;
      while (JOINS.has(tokens[at] ?? '')) at++;
      if (at === end || BEFORE.has(tokens[at] ?? '')) break;
    }
    return end;
  }

  /** "egg and dairy free". Takes the list off the end of `kept`. */
  function readBackwards(kept: string[], wishes: Wish[]): void {
    const pair = kept.length > 1 ? thingAt(kept, kept.length - 2) : null;
    const last = kept.pop() ?? '';
    const isOneFood = pair?.length === 2 && !dietWithout(last);
    if (isOneFood) kept.pop();
    const listed = [isOneFood ? pair.wish : wishWithout(last)];
    for (;;) {
      let at = kept.length - 1;
      while (JOINS.has(kept[at] ?? '')) at--;
      const wish = at < kept.length - 1 ? dietWithout(kept[at] ?? '') : undefined;
      if (!wish) break;
      listed.unshift(wish);
      kept.length = at;
    }
    wishes.push(...listed.filter((wish) => wish !== undefined));
  }

  return (query) => {
    const tokens = tokensOf(query);
    const wishes: Wish[] = [];
    const kept: string[] = [];
    let isNegated = false;
    for (let at = 0; at < tokens.length;) {
      const token = tokens[at++] as string;
      const isBefore = BEFORE.has(token) && at < tokens.length && !METHODS.has(tokens[at] ?? '');
      if (isBefore) at = readForwards(tokens, at, wishes);
      else if (AFTER.has(token)) readBackwards(kept, wishes);
      else kept.push(token);
      isNegated ||= isBefore || AFTER.has(token);
    }
    return { wishes, rest: isNegated ? kept.filter((token) => token !== ',').join(' ') : null };
  };
}
