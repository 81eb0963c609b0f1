import type { RecipeOutline } from '../catalog/outline';
import { remainingHits, type Gathering, type SearchHit, type SearchScope } from './hits';
import type { Lexicon } from './lexicon';
import { IN_THE_TITLE, PLACE, WITH, type Phrase } from './phrases';
import { joinCompounds, readTerms, type Term } from './terms';

export interface ForgivingMatches {
  hits: SearchHit[];
  correction: string | null;
}

const PLACES_IN: Record<SearchScope, [best: number, worst: number]> = {
  title: [PLACE.title, PLACE.otherName],
  ingredient: [PLACE.ingredient, PLACE.ingredient],
  all: [PLACE.title, PLACE.ingredient],
};

/** "With salmon" and "With asparagus" make "With salmon and asparagus". */
function bothReasons(first: string, second: string): string {
  if (second === IN_THE_TITLE || first.includes(second)) return first;
  if (first === IN_THE_TITLE) return second;
  if (!first.startsWith(WITH) || !second.startsWith(WITH)) return `${first} · ${second}`;
  return `${first} and ${second.slice(WITH.length)}`;
}

/** Finds the recipes that have every word of a query, in whatever form. */
export type ForgivingMatcher = (
  words: readonly string[],
  gathering: Gathering,
  hasExactHits: boolean,
) => ForgivingMatches;

export function createForgivingMatcher(lexicon: Lexicon, recipeCount: number): ForgivingMatcher {
  // Working space, kept between searches. An entry is written before it is read.
  const termsMet = new Uint8Array(recipeCount);
  const costs = new Uint16Array(recipeCount);
  const phrasesMet: Phrase[][] = [];

  /** Returns the positions of the recipes that have this term and all those before it. */
  function meet(term: Term, order: number, { scope, seen }: Gathering): number[] {
    const [best, worst] = PLACES_IN[scope];
    const met = (phrasesMet[order] ??= new Array<Phrase>(recipeCount));
    const positions: number[] = [];
    for (let at = 0; at < term.length; at++) {
      const phrase = term[at] as Phrase;
      const { place, recipes } = phrase;
      if (place < best || place > worst) continue;
      for (let next = 0; next < recipes.length; next++) {
        const position = recipes[next] as number;
        if (termsMet[position] !== order || seen[position] === 1) continue;
        termsMet[position] = order + 1;
        costs[position] = order === 0 ? place : (costs[position] as number) + place;
        met[position] = phrase;
        positions.push(position);
      }
    }
    return positions;
  }

  /** Best places first, then A–Z. */
  function hitsFor(terms: readonly Term[], gathering: Gathering): SearchHit[] {
    termsMet.fill(0);
    let positions: number[] = [];
    for (let order = 0; order < terms.length; order++) {
      positions = meet(terms[order] as Term, order, gathering);
      if (positions.length === 0) return [];
    }
    // One number holds both cost and position, so the engine's own numeric sort does the ranking.
    const ranks = new Uint32Array(
      positions.map((position) => (costs[position] as number) * recipeCount + position),
    ).sort();

    const { recipes, passes } = gathering;
    const hits: SearchHit[] = [];
    for (let next = 0; next < ranks.length; next++) {
      const position = (ranks[next] as number) % recipeCount;
      const recipe = recipes[position] as RecipeOutline;
      if (passes && !passes(recipe, position)) continue;
      let { why } = phrasesMet[0]?.[position] as Phrase;
      for (let order = 1; order < terms.length; order++) {
        why = bothReasons(why, (phrasesMet[order]?.[position] as Phrase).why);
      }
      hits.push({ recipe, why });
    }
    return hits;
  }

  function match(
    words: readonly string[],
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
    const hits = hitsFor(reading.terms, gathering);
    return { hits, correction: hits.length > 0 ? reading.correction : null };
  }

  return (words, gathering, hasExactHits) => {
    const joined = words.length > 1 ? joinCompounds(words, lexicon) : words;
    const found = match(joined, gathering, hasExactHits);
    // "Blue cheese steak" is not about a cheesesteak.
    const isMisjoined = found.hits.length === 0 && joined.length < words.length;
    return isMisjoined ? match(words, gathering, hasExactHits) : found;
  };
}
