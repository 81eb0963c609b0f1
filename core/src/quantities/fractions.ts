const GLYPHS = new Map([
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
]);

export const WHOLES: readonly number[] = [];
export const HALVES = [1 / 2];
export const QUARTERS = [1 / 4, 1 / 2, 3 / 4];
export const QUARTERS_AND_THIRDS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4];

export interface Fraction {
  value: number;
  /** "1½" */
  text: string;
  /** How far it is from the number asked for, as a share of that number. */
  error: number;
}

/** The nearest whole number plus one of `parts`. It is never zero, and a tie rounds up. */
export function nearestFraction(exact: number, parts: readonly number[]): Fraction {
  const whole = Math.floor(exact);
  const distanceOf = (part: number): number => Math.abs(whole + part - exact);
  const part = [...(whole > 0 ? [0] : []), ...parts, 1].reduce((best, next) =>
    distanceOf(next) <= distanceOf(best) + 1e-9 ? next : best,
  );
  const value = whole + part;
  const glyph = GLYPHS.get(part);
  const text = glyph ? `${whole || ''}${glyph}` : String(value);
  return { value, text, error: distanceOf(part) / exact };
}
