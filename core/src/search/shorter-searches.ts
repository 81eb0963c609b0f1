import { needleOf } from './query';
import type { SearchResult } from './search';
import { fold } from '../text/fold';

const MOST_WORDS = 8;
const MOST_OFFERS = 3;
const JOINING_WORD = /^(..?|and|for|the|with)$/;

const wordsOf = (text: string): string[] => text.split(/[\s,-]+/).filter(Boolean);

/** The stretches of a phrase that are shorter than it: the longest first, and then the last first. */
function stretchesOf(words: string[]): string[][] {
  const stretches = [];
  for (let length = words.length - 1; length > 0; length--)
    for (let start = words.length - length; start >= 0; start--)
      stretches.push(words.slice(start, start + length));
  return stretches.filter(
    (stretch) =>
      ![stretch[0], stretch[stretch.length - 1]].some((word = '') => JOINING_WORD.test(word)),
  );
}

/**
 * For a query that found nothing, the parts of it that name a dish: "pulled pork" for "slow cooker
 * pulled pork". Each keeps the query's own filters, so that "dairy free" is never dropped.
 */
export function shorterSearches(query: string, search: (query: string) => SearchResult): string[] {
  const { remainingQuery, queryFilters } = search(query);
  const sought = wordsOf(remainingQuery);
  const wished = wordsOf(needleOf(query)).filter((word) => !sought.includes(word));
  const offers: string[] = [];
  const used = new Set<string>();
  for (const stretch of stretchesOf(sought.slice(-MOST_WORDS))) {
    if (offers.length === MOST_OFFERS) break;
    if (stretch.some((word) => used.has(word))) continue;
    const shorter = [...stretch, ...wished].join(' ');
    const found = search(shorter);
    const namesDish = [...found.exact, ...found.forgiving].some(({ recipe }) => {
      const title = wordsOf(fold(recipe.title));
      return stretch.every((word) => title.includes(word) || title.includes(`${word}s`));
    });
    const keepsFilters = queryFilters.every(({ label }) =>
      found.queryFilters.some((kept) => kept.label === label),
    );
    if (!namesDish || !keepsFilters) continue;
    offers.push(shorter);
    for (const word of stretch) used.add(word);
  }
  return offers;
}
