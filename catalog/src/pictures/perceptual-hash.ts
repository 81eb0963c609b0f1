/** The hash is taken from a grey square of this side. */
export const HASHED_SIDE = 64;
/** 16 by 16 frequencies give 256 bits. The usual 64 would see only that two dishes share a plate. */
const FREQUENCIES = 16;
/** Two hashes that differ in fewer bits than there are bands have at least one band the same. */
const BANDS = 16;
const BAND_LENGTH = FREQUENCIES ** 2 / BANDS;

const WAVES = Array.from({ length: FREQUENCIES }, (_, frequency) =>
  Float64Array.from({ length: HASHED_SIDE }, (_, x) =>
    Math.cos(((x + 0.5) * frequency * Math.PI) / HASHED_SIDE),
  ),
);

function dot(wave: Float64Array, values: Float64Array): number {
  let sum = 0;
  for (let x = 0; x < HASHED_SIDE; x += 1) sum += (wave[x] ?? 0) * (values[x] ?? 0);
  return sum;
}

/** A string of 0s and 1s: which of the picture's coarsest cosine waves are stronger than the median. */
export function perceptualHash(grey: Uint8Array): string {
  const shades = new Float64Array(grey);
  const rows = Array.from({ length: HASHED_SIDE }, (_, y) => shades.subarray(y * HASHED_SIDE));
  const strengths = WAVES.flatMap((across) => {
    const column = new Float64Array(rows.map((row) => dot(across, row)));
    return WAVES.map((down) => dot(down, column));
  });
  const median = [...strengths].sort((a, b) => a - b)[strengths.length / 2] ?? 0;
  return strengths.map((strength) => (strength >= median ? '1' : '0')).join('');
}

function bitsApart(a: string, b: string): number {
  return [...a].filter((bit, position) => bit !== b[position]).length;
}

/** The pairs whose hashes are nearly the same, the earlier first. Only those that share a band are compared. */
export function* lookalikes<T>(items: readonly T[], hashOf: (item: T) => string): Iterable<[T, T]> {
  const index = new Map<string, T[]>();
  for (const item of items) {
    const hash = hashOf(item);
    const candidates = new Set<T>();
    for (let band = 0; band < BANDS; band += 1) {
      const key = `${band}:${hash.slice(band * BAND_LENGTH, (band + 1) * BAND_LENGTH)}`;
      const holders = index.get(key) ?? [];
      for (const holder of holders) candidates.add(holder);
      holders.push(item);
      index.set(key, holders);
    }
    for (const earlier of candidates)
      if (bitsApart(hashOf(earlier), hash) < BANDS) yield [earlier, item];
  }
}
