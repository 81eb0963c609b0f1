import { floor } from './scalar';

/** The next number of a seeded stream, from `low` (0) up to `high` (1). */
export type Random = (low?: number, high?: number) => number;

/** A mulberry32 stream: the same seed always gives the same numbers. */
export function seededRandom(seed: number): Random {
  let state = seed;
  return (low = 0, high = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let t = Math.imul(state ^ (state >>> 15), 1 | state);
    t = (t + Math.imul(t ^ (t >>> 7), 61 | t)) ^ t;
    return low + ((high - low) * ((t ^ (t >>> 14)) >>> 0)) / 4294967296;
  };
}

export const pick = <T>(random: Random, options: readonly T[]): T =>
  options[floor(random(0, options.length))];

/** FNV-1a: turns a recipe id into a seed. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return hash;
}
