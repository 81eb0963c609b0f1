import type { COUNT_UNITS, Unit, VOLUME_UNITS, WEIGHT_UNITS } from '../catalog/vocabulary';

export type UnitSystem = 'metric' | 'us';

type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type CountUnit = (typeof COUNT_UNITS)[number];

export const GRAMS_IN: Record<WeightUnit, number> = {
  g: 1,
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
};

const US_CUP_ML = 236.5882365;

/** US customary measures, which are the ones that the food table's weights were taken with. */
export const ML_IN: Record<VolumeUnit, number> = {
  pinch: US_CUP_ML / 768,
  tsp: US_CUP_ML / 48,
  tbsp: US_CUP_ML / 16,
  cup: US_CUP_ML,
  ml: 1,
  l: 1000,
};

export function isWeightUnit(unit: Unit): unit is WeightUnit {
  return unit in GRAMS_IN;
}

export function isVolumeUnit(unit: Unit): unit is VolumeUnit {
  return unit in ML_IN;
}

/** The United States, its territories, and Liberia. */
const US_MEASURE_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR'];

/** The measures to start with, from a region code such as "GB". */
export function systemForRegion(region: string | null): UnitSystem {
  return US_MEASURE_REGIONS.includes(region?.toUpperCase() ?? '') ? 'us' : 'metric';
}
