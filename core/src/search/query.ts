import { fold } from '../text/fold';

/** A shorter query counts as none. */
const MIN_QUERY_LENGTH = 2;
/** What follows this is ignored. */
export const MAX_QUERY_LENGTH = 100;

/** The query as it is compared: folded, with single spaces. Empty if it is too short to search for. */
export function needleOf(query: string): string {
  const needle = fold(query.trim().slice(0, MAX_QUERY_LENGTH)).replace(/\s+/g, ' ').trim();
  return needle.length < MIN_QUERY_LENGTH ? '' : needle;
}

export function isSearchable(query: string): boolean {
  return needleOf(query) !== '';
}
