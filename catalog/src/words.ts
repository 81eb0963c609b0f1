import { fold } from '@keto/core/text/fold';

/** Not a true singular: only the same stem for "chile" and "chiles", or "patty" and "patties". */
function stem(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(ch|sh|ss|x|to|go)es$/, '$1')
    .replace(/([^su])s$/, '$1')
    .replace(/(ie|y)$/, 'i');
}

/** A text's words, such that case, accents, punctuation and plurals make no difference. */
export function wordsOf(text: string): string[] {
  return (fold(text).match(/[a-z0-9]+/g) ?? []).map(stem);
}

export function phraseOf(text: string): string {
  return wordsOf(text).join(' ');
}

export function sentencesOf(text: string): string[] {
  return text.split(/(?<=[.!?])\s+/);
}

export function slugOf(title: string): string {
  return (
    fold(title)
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  ).join('-');
}
