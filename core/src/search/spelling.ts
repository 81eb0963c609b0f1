import { distance } from 'fastest-levenshtein';

/** The word that was probably meant, and the number of slips that it took to miss it. */
export type Speller = (typed: string) => { word: string; slips: number } | null;

interface Entry {
  word: string;
  letters: number;
}

/** One bit for each letter that the word has. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) & 31);
  return letters;
}

function slipsAllowed({ length }: string): number {
  return length < 4 ? 0 : length < 7 ? 1 : 2;
}

function undoubled(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

/** Edit distance, where two swapped letters are one slip, and so is any muddle of double letters. */
function slipsBetween(typed: string, word: string, hasSameLetters: boolean): number {
  let slips = distance(typed, word);
  if (slips < 2) return slips;
  if (hasSameLetters && undoubled(typed) === undoubled(word)) return 1;
  if (slips > 3) return slips;
  for (let at = 1; at < typed.length; at++) {
    const pair = typed.charAt(at) + typed.charAt(at - 1);
    if (!word.includes(pair)) continue;
    slips = Math.min(
      slips,
      1 + distance(typed.slice(0, at - 1) + pair + typed.slice(at + 1), word),
    );
  }
  return slips;
}

/** `words` come likeliest first, which settles a tie. */
export function createSpeller(words: readonly string[]): Speller {
  const byInitial = new Map<string, Entry[]>();
  for (const word of words) {
    const entries = byInitial.get(word.charAt(0)) ?? [];
    byInitial.set(word.charAt(0), entries);
    entries.push({ word, letters: lettersOf(word) });
  }
  const everyEntry = words.map((word) => ({ word, letters: lettersOf(word) }));

  function nearest(typed: string, entries: readonly Entry[], limit: number): ReturnType<Speller> {
    const typedLetters = lettersOf(typed);
    let best: ReturnType<Speller> = null;
    for (let at = 0; at < entries.length; at++) {
      const { word, letters } = entries[at] as Entry;
      // A slip changes which letters occur by two at most. `x & (x - 1)` clears one bit of x.
      let differing = letters ^ typedLetters;
      differing &= differing - 1;
      differing &= differing - 1;
      if (limit > 1) {
        differing &= differing - 1;
        differing &= differing - 1;
      }
      if (differing !== 0 || Math.abs(word.length - typed.length) > 2) continue;
      const slips = slipsBetween(typed, word, letters === typedLetters);
      if (slips <= 1) return { word, slips };
      if (slips <= limit) best ??= { word, slips };
    }
    return best;
  }

  return (typed) => {
    const limit = slipsAllowed(typed);
    if (limit === 0) return null;
    // The first letter is seldom the wrong one, and in a short word it would make another word.
    const sameStart = nearest(typed, byInitial.get(typed.charAt(0)) ?? [], limit);
    return sameStart ?? (typed.length < 6 ? null : nearest(typed, everyEntry, 1));
  };
}
