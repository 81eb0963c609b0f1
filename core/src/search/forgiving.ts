import type { RecipeOutline } from '../catalog/outline';
import { remainingHits, type Gathering, type SearchHit, type SearchScope } from './hits';
import type { Lexicon } from './lexicon';
import { IN_THE_TITLE, PLACE, WITH, type Phrase } from './phrases';
import { joinCompounds, readTerms, type Reading, type Term } from './terms';
import { wordsOf } from './words';

export interface ForgivingMatches {
  hits: SearchHit[];
  correction: string | null;
}

/** One bit for each place that a scope covers. */
const PLACES_IN: Record<SearchScope, number> = {
  title: (1 << PLACE.title) | (1 << PLACE.otherName),
  ingredient: 1 << PLACE.ingredient,
  all: ~0,
};

/** "With salmon" and "With asparagus" make "With salmon and asparagus". */
function bothReasons(first: string, second: string): string {
  if (first === IN_THE_TITLE || second.startsWith(first)) return second;
  if (first.includes(second)) return first;
  if (!first.startsWith(WITH) || !second.startsWith(WITH)) return `${first} · ${second}`;
  return `${first} and ${second.slice(WITH.length)}`;
}

function namesByPosition(names: Term): Map<number, Phrase> | null {
  if (names.length === 0) return null;
  return new Map(
    names.flatMap((name) => name.recipes.map((position) => [position, name] as const)),
  );
}

/** Finds the recipes that have every word of a folded query, in whatever form. The plain rule has run first. */
export type ForgivingMatcher = (
  needle: string,
  gathering: Gathering,
  hasExactHits: boolean,
) => ForgivingMatches;

export function createForgivingMatcher(lexicon: Lexicon, recipeCount: number): ForgivingMatcher {
  // Working space, kept between searches. A recipe's stage is 0 at first, 1 if it is already listed,
  // 2 once it has met the first term, 3 once it has also met the second, and so on.
  const stagesReached = new Uint8Array(recipeCount);
  const phrasesMet: Phrase[][] = [];

  /** The positions of the recipes that have this term and all those before it. */
  function meet(term: Term, order: number, needle: string, scope: SearchScope): number[] {
    const places = PLACES_IN[scope];
    const stages = stagesReached;
    const [from, to] = [order === 0 ? 0 : order + 1, order + 2];
    const met = (phrasesMet[order] ??= new Array<Phrase>(recipeCount));
    const positions: number[] = [];
    for (const phrase of term) {
      const { place, recipes, plain } = phrase;
      // The plain rule has already dealt with every recipe of a phrase that holds the query.
      if ((places & (1 << place)) === 0 || plain.includes(needle)) continue;
      for (let next = 0, count = recipes.length; next < count; next++) {
        const position = recipes[next] as number;
        if (stages[position] !== from) continue;
        stages[position] = to;
        met[position] = phrase;
        positions.push(position);
      }
    }
    return positions;
  }

  /** Titles that have every word, then names given in full, then the rest by place; each group A–Z. */
  function hitsFor(
    { terms, wholeNames }: Reading,
    needle: string,
    { recipes, passes, seen, scope }: Gathering,
  ): SearchHit[] {
    stagesReached.set(seen);
    let positions: number[] = [];
    for (let order = 0; order < terms.length; order++) {
      positions = meet(terms[order] as Term, order, needle, scope);
      if (positions.length === 0) return [];
    }

    const inOrder = new Uint32Array(positions).sort();
    const [first = [], ...others] = phrasesMet.slice(0, terms.length);
    const hitsByCost: SearchHit[][] = [[]];
    const named: SearchHit[] = [];
    const nameAt = namesByPosition(scope === 'ingredient' ? [] : wholeNames);
    for (let next = 0, count = inOrder.length; next < count; next++) {
      const position = inOrder[next] as number;
      const recipe = recipes[position] as RecipeOutline;
      if (passes && !passes(recipe, position)) continue;
      let { why, place: cost }: { why: string; place: number } = first[position] as Phrase;
      for (let order = 0; order < others.length; order++) {
        const phrase = (others[order] as Phrase[])[position] as Phrase;
        cost += phrase.place;
        if (phrase.why !== IN_THE_TITLE) why = bothReasons(why, phrase.why);
      }
      const name = cost > 0 ? nameAt?.get(position) : undefined;
      if (name) named.push({ recipe, why: name.why });
      else (hitsByCost[cost] ??= []).push({ recipe, why });
    }
    const [inTitle = [], ...rest] = hitsByCost.filter(Boolean);
    return inTitle.concat(named, ...rest);
  }

  function match(
    words: readonly string[],
    needle: string,
    gathering: Gathering,
    hasExactHits: boolean,
  ): ForgivingMatches {
    // A query that is found as it stands has no typo.
    const reading = readTerms(words, lexicon, !hasExactHits);
    if (!reading || words.length === 0) return { hits: [], correction: null };
    if (reading.terms.length === 0) {
      // "Keto recipes" describes the whole book.
      return { hits: hasExactHits ? [] : remainingHits(gathering), correction: null };
    }
    const hits = hitsFor(reading, needle, gathering);
    return { hits, correction: hits.length > 0 ? reading.correction : null };
  }

  return (needle, gathering, hasExactHits) => {
    const words = wordsOf(needle);
    const joined = words.length > 1 ? joinCompounds(words, lexicon) : words;
    const found = match(joined, needle, gathering, hasExactHits);
    if (joined.length === words.length) return found;
    // The words may also be meant apart: "blue cheese steak" is not about a cheesesteak.
    const apart = match(words, needle, gathering, hasExactHits);
    const listed = new Set(found.hits.map(({ recipe }) => recipe));
    const hits = found.hits.concat(apart.hits.filter(({ recipe }) => !listed.has(recipe)));
    return { hits, correction: listed.size > 0 ? found.correction : apart.correction };
  };
}
