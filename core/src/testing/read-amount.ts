import type { Food, Ingredient } from '../catalog/schema';
import type { Unit } from '../catalog/vocabulary';
import { ML_IN, isVolumeUnit, isWeightUnit } from '../quantities/units';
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

const MOST_SPOONS: Partial<Record<Unit, number>> = { tsp: 5, tbsp: 8 };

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

type Part = ReturnType<typeof partsOf>[number];

/**
 * Ways to bring amounts to one scale. Volumes are compared as volumes. Against a weight, any of the
 * food's published measures will do, since its tablespoon and its cup can disagree.
 */
function scalesFor(first: Unit, second: Unit, food: Food): ((part: Part) => number)[] {
  const mlOf = ({ amount, unit }: Part): number =>
    amount * (isVolumeUnit(unit) ? ML_IN[unit] : NaN);
  if (isVolumeUnit(first) && isVolumeUnit(second)) return [mlOf];
  return (['tsp', 'tbsp', 'cup'] as const).map((measure) => (part) => {
    const { amount, unit } = isVolumeUnit(part.unit)
      ? { amount: mlOf(part) / ML_IN[measure], unit: measure }
      : part;
    return weightOf(amount, unit, food) ?? NaN;
  });
}

/** The error that is allowed however small the amount. */
function leastStepOf(unit: Unit): Part {
  if (isVolumeUnit(unit)) return { amount: 1 / 8, unit: 'tsp' };
  if (unit === 'oz') return { amount: 1 / 8, unit };
  return isWeightUnit(unit) ? { amount: 0.1, unit: 'g' } : { amount: 1 / 8, unit };
}

const KITCHEN_ROUNDING = 0.12;

/** Says what is wrong with a printed amount, or gives null if a cook who follows it is within kitchen rounding. */
export function faultInAmount(
  printed: string,
  { amount, unit }: Pick<Ingredient, 'amount' | 'unit'>,
  food: Food,
  factor: number,
): string | null {
  const truth = { amount: (amount ?? 0) * factor, unit };
  if (printed === 'a little')
    return (weightOf(truth.amount, unit, food) ?? 0) < 2 ? null : 'is more than a little';
  if (/\d\.\d{3}|\d{4}/.test(printed)) return 'has too many digits';

  // "1 cup (112 g)" is two statements, and both must be true.
  for (const statement of printed.split('(')) {
    const parts = partsOf(statement, unit);
    const [first] = parts;
    if (!first || parts.some((part) => !(part.amount > 0))) return 'is blank or zero';
    if (first.amount > (MOST_SPOONS[first.unit] ?? Infinity)) return 'is too many spoons';
    const isClose = scalesFor(first.unit, unit, food).some((sizeOf) => {
      const shown = parts.reduce((sum, part) => sum + sizeOf(part), 0);
      const allowed = Math.max(KITCHEN_ROUNDING * sizeOf(truth), sizeOf(leastStepOf(first.unit)));
      return Math.abs(shown - sizeOf(truth)) <= allowed + 1e-9;
    });
    if (!isClose) return `is not ${truth.amount} ${unit}`;
  }
  return null;
}
