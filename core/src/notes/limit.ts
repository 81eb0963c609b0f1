/** In UTF-16 units, as a text field counts. */
export const NOTE_MAX_LENGTH = 2000;

/** Cuts a note to the limit, and never through the middle of a surrogate pair. */
export function capNote(text: string): string {
  if (text.length < NOTE_MAX_LENGTH) return text;
  // A field's own limit may already have cut the pair, so a text of exactly the limit is checked too.
  return text.slice(0, NOTE_MAX_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}
