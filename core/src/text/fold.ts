const PLAIN = /^[ -~]*$/;

/** Lower case without accents, so that "JALAPEÑO" and "jalapeno" compare equal. */
export function fold(text: string): string {
  // Normalising is slow, and most of the book has no accents.
  const bare = PLAIN.test(text) ? text : text.normalize('NFD').replace(/\p{M}/gu, '');
  return bare.toLowerCase();
}
