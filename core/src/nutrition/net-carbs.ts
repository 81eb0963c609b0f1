import { roundTo } from './rounding';

/** Carbs and fibre are rounded first, so that the three figures add up as they are shown. */
export function netCarbs(carbsG: number, fibreG: number): number {
  return Math.max(0, roundTo(roundTo(carbsG, 1) - roundTo(fibreG, 1), 1));
}
