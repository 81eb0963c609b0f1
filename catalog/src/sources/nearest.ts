import { distance } from 'fastest-levenshtein';

/** The end of a message about an unknown name. Shared words count first: "fresh-basil" means "basil-fresh". */
export function didYouMean(unknown: string, known: Iterable<string>): string {
  const parts = unknown.split('-');
  const ranked = [...known]
    .map((name) => ({
      name,
      shared: name
        .split('-')
        .filter((part) => parts.some((own) => distance(own, part) <= own.length / 5)).length,
      edits: distance(unknown, name),
    }))
    .sort((a, b) => b.shared - a.shared || a.edits - b.edits);
  return ranked[0] ? `; the nearest is "${ranked[0].name}"` : '';
}
