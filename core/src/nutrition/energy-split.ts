import type { Nutrition } from '../catalog/schema';

/** Whole percentages of the energy. They need not total 100. */
export interface EnergySplit {
  fat: number;
  protein: number;
  carbs: number;
}

/** Null where there is no energy to split, which is shown as "—". */
export function energySplit({
  kcal,
  fatG,
  proteinG,
  netCarbsG,
}: Pick<Nutrition, 'kcal' | 'fatG' | 'proteinG' | 'netCarbsG'>): EnergySplit | null {
  if (kcal === 0) return null;
  // Published energy uses each food's own factors, so 9 kcal a gram makes butter 102% fat.
  const percent = (energy: number): number => Math.min(100, Math.round((energy * 100) / kcal));
  return { fat: percent(fatG * 9), protein: percent(proteinG * 4), carbs: percent(netCarbsG * 4) };
}
