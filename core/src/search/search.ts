import { fold } from '../text/fold';
import type { Wish } from './diets';
import { createExactMatcher } from './exact';
import { allOf, testsOf, type RecipeTest, type SearchFilters } from './filters';
import { createForgivingMatcher } from './forgiving';
import { remainingHits, type Gathering, type SearchHit, type SearchScope } from './hits';
import { createLexicon } from './lexicon';
import { once } from './once';
import { PLACE, phrasesOf, usedFoods, type Book } from './phrases';
import { needleOf } from './query';
import { createWishReader } from './wishes';

export interface SearchRequest {
  query: string;
  scope?: SearchScope;
  filters?: SearchFilters;
}

/** A filter that words in the query switched on. */
export interface QueryFilter {
  /** "No dairy", "Desserts", "At most 5 g net carbs" */
  label: string;
  filters: SearchFilters;
  /** The query to put in the field when the cook switches this off. */
  queryWithout: string;
}

export interface SearchResult {
  /** The specification's matches in its order. With no query, every recipe that passes the filters. */
  exact: SearchHit[];
  /** Further matches, best first. */
  forgiving: SearchHit[];
  /** What was searched for in place of a typo, for the line "Showing results for broccoli". */
  correction: string | null;
  queryFilters: QueryFilter[];
  /** The query without the words that became filters. */
  remainingQuery: string;
}

export interface Search {
  (request: SearchRequest): SearchResult;
  /** Builds the index now, so that the first query does not wait for it. */
  prepare: () => void;
}

function testsOfWish({ filters, passes }: Wish): RecipeTest[] {
  const tests = testsOf(filters);
  return passes ? [...tests, passes] : tests;
}

function queryFiltersOf(wishes: readonly Wish[], rest: string): QueryFilter[] {
  return wishes.map((wish) => ({
    label: wish.label,
    filters: wish.filters,
    queryWithout: [rest, ...wishes.filter((other) => other !== wish).map(({ words }) => words)]
      .join(' ')
      .trim(),
  }));
}

function indexedSearch(book: Book): (needle: string, gathering: Gathering) => SearchResult {
  const foldedTitles = book.recipes.map(({ title }) => fold(title));
  const foods = usedFoods(book);
  const phrases = phrasesOf(book, foods, foldedTitles);
  const titleWords = phrases.filter(({ place }) => place === PLACE.title);
  const lexicon = createLexicon(phrases);
  const matchExactly = createExactMatcher(foldedTitles, titleWords, foods);
  const matchForgivingly = createForgivingMatcher(lexicon, book.recipes.length);
  const readWishes = createWishReader(book, lexicon);

  return (needle, gathering) => {
    const { wishes, rest } = readWishes(needle);
    const narrowedBy = (tests: RecipeTest[]): Gathering =>
      tests.length === 0
        ? gathering
        : { ...gathering, passes: allOf(gathering.passes ? [gathering.passes, ...tests] : tests) };

    // A title such as "10-Minute Soup" is still found as typed. Only an allergen overrules that.
    const allergenTests = wishes.flatMap(({ filters: { freeOf } }) => testsOf({ freeOf }));
    const asTyped = rest === needle ? [] : matchExactly(needle, narrowedBy(allergenTests));

    const wished = narrowedBy(wishes.flatMap(testsOfWish));
    const exact = rest === '' ? remainingHits(wished) : matchExactly(rest, wished);
    const { hits, correction } = matchForgivingly(rest, wished, exact.length > 0);

    // In "quick pickled cucumber" the word belongs to the dish's name, however long the dish takes.
    const isOnlyTimed = wishes.length === 1 && wishes[0]?.filters.maxMinutes !== undefined;
    if (isOnlyTimed && asTyped.length + exact.length + hits.length === 0) {
      const named = matchForgivingly(needle, gathering, true).hits;
      if (named.length > 0)
        return {
          exact,
          forgiving: named,
          correction: null,
          queryFilters: [],
          remainingQuery: needle,
        };
    }
    return {
      exact: asTyped.length > 0 ? asTyped : exact,
      forgiving: asTyped.length > 0 ? exact.concat(hits) : hits,
      correction,
      queryFilters: queryFiltersOf(wishes, rest),
      remainingQuery: rest,
    };
  };
}

/** Costs nothing until it is prepared or first asked. Make a new one when the book changes. */
export function createSearch(book: Book): Search {
  const indexed = once(() => indexedSearch(book));
  function search({ query, scope = 'all', filters = {} }: SearchRequest): SearchResult {
    const { recipes } = book;
    const gathering = {
      recipes,
      scope,
      seen: new Uint8Array(recipes.length),
      passes: allOf(testsOf(filters)),
    };
    const needle = needleOf(query);
    if (needle === '') {
      return {
        exact: remainingHits(gathering),
        forgiving: [],
        correction: null,
        queryFilters: [],
        remainingQuery: '',
      };
    }
    return indexed()(needle, gathering);
  }
  return Object.assign(search, { prepare: () => void indexed() });
}
