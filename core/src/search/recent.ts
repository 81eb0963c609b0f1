import { MAX_QUERY_LENGTH, needleOf } from './query';

const MAX_RECENT_SEARCHES = 10;

/** Puts a query first among the recent ones, in place of any that differs only in case, accents or spacing. */
export function withRecentSearch(recent: readonly string[], query: string): string[] {
  const needle = needleOf(query);
  if (needle === '') return [...recent];
  const others = recent.filter((earlier) => needleOf(earlier) !== needle);
  return [query.trim().slice(0, MAX_QUERY_LENGTH), ...others].slice(0, MAX_RECENT_SEARCHES);
}
