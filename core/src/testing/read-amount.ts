import type { Food, Ingredient } from '../catalog/schema';
import type { Unit } from '../catalog/vocabulary';
import { GRAMS_IN, ML_IN, isVolumeUnit, isWeightUnit } from '../quantities/units';
import { weightOf } from '../quantities/weight';

const GLYPHS: Record<string, number> = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅝': 5 / 8,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};
const MEASURES: Record<string, Unit> = {
  g: 'g',
  kg: 'kg',
  oz: 'oz',
  lb: 'lb',
  tsp: 'tsp',
  tbsp: 'tbsp',
  cup: 'cup',
  cups: 'cup',
  ml: 'ml',
  litre: 'l',
  litres: 'l',
  pinch: 'pinch',
  pinches: 'pinch',
};

/** Reads "1 lb 5 oz" or "¾ cup + 2 tbsp" back into figures. `counted` is the unit of a bare count. */
function partsOf(text: string, counted: Unit): { amount: number; unit: Unit }[] {
  const parts = text
    .replace('a pinch', '1 pinch')
    .matchAll(/(?=[\d⅛¼⅓⅜½⅝⅔¾])([\d.]*)([⅛¼⅓⅜½⅝⅔¾]?)(?: ([a-z]+))?/g);
  return [...parts].map(([, digits, glyph = '', word = '']) => ({
    amount: Number(digits) + (GLYPHS[glyph] ?? 0),
    unit: MEASURES[word] ?? counted,
  }));
}

/** Says what is wrong with a printed amount, or gives null if a cook who follows it is within kitchen rounding. */
export function faultInAmount(
  printed: string,
  { amount, unit }: Pick<Ingredient, 'amount' | 'unit'>,
  food: Food,
  factor: number,
): string | null {
  const gramsOf = (count: number, measure: Unit): number =>
    weightOf(count, measure, food) ?? count * (isVolumeUnit(measure) ? ML_IN[measure] : NaN);
  const truth = gramsOf((amount ?? 0) * factor, unit);
  if (printed === 'a little') return truth < 2 ? null : `${truth} g is more than a little`;
  if (/\d\.\d{3}|\d{4}/.test(printed)) return 'has too many digits';

  // "1 cup (112 g)" is two statements, and both must be true.
  for (const statement of printed.split('(')) {
    const parts = partsOf(statement, unit);
    const [first] = parts;
    if (!first || parts.some((part) => !(part.amount > 0))) return 'is blank or zero';
    if ((first.unit === 'tsp' && first.amount > 5) || (first.unit === 'tbsp' && first.amount > 8))
      return 'is too many spoons';
    const shown = parts.reduce((sum, part) => sum + gramsOf(part.amount, part.unit), 0);
    // Below a teaspoon the step is an eighth, below a piece about a tenth, and below a gram a tenth.
    const smallestStep = isVolumeUnit(first.unit)
      ? gramsOf(1 / 8, 'tsp')
      : isWeightUnit(first.unit)
        ? 0.1 * GRAMS_IN.g
        : gramsOf(0.09, unit);
    const share = first.unit === 'oz' && truth < GRAMS_IN.oz ? 0.21 : 0.13;
    if (!(Math.abs(shown - truth) <= Math.max(share * truth, smallestStep) + 1e-9))
      return `is ${shown} g, not ${truth} g`;
  }
  return null;
}
