import { fold } from '../text/fold';

/** Matches a bookmark when each word of the query is somewhere in its title or its note. */
export function bookmarkMatcher(query: string): (title: string, note?: string | null) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (title, note) => {
    const text = fold(`${title}\n${note ?? ''}`);
    return words.every((word) => text.includes(word));
  };
}
