/** What each day of a plan must meet, for one person. */
export interface Targets {
  /** At most. */
  netCarbsG: number;
  /** Within `ENERGY_TOLERANCE` either way. */
  kcal: number;
  /** At least. */
  proteinG: number;
  /** The longest that a dish cooked from Monday to Friday may take. Null for no limit. */
  weekdayMinutes: number | null;
  /** How many eat the same meals. It changes the cooking and the shopping, not the day's figures. */
  people: number;
}

export const DEFAULT_TARGETS: Targets = {
  netCarbsG: 20,
  kcal: 1800,
  proteinG: 80,
  weekdayMinutes: 45,
  people: 1,
};

export const ENERGY_TOLERANCE = 0.1;

export const TARGET_RANGES = {
  netCarbsG: { min: 10, max: 100, step: 1 },
  kcal: { min: 1200, max: 3500, step: 50 },
  proteinG: { min: 30, max: 200, step: 5 },
  people: { min: 1, max: 8, step: 1 },
};

export const WEEKDAY_MINUTES = [15, 30, 45, 60];

export const PORTION_RANGE = { min: 0.5, max: 2, step: 0.5 };
