/** Lower case without accents, so that "JALAPEÑO" and "jalapeno" compare equal. */
export function fold(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
