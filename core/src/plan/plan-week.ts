import { avoidedIn } from '../catalog/avoid';
import { weekFrom, type PlainDate } from './dates';
import { drawDay, type DrawnDay, type OpenDay } from './draw-day';
import { batchesOf, mealsOf, placeId, type PlannedMeal } from './meals';
import type { Planning } from './menu';
import { openDay, pantryOf } from './open-day';
import { dayCost } from './taste';

export interface PlanRequest extends Planning {
  /** Only these days of the week are planned, and the others stay as they are. */
  days?: readonly PlainDate[];
  /** Like Math.random. */
  random: () => number;
  /** Awaited every so often, so that a screen can draw. */
  pause?: () => Promise<void>;
}

export type WeekPlan =
  /** `replaced` are the meals that go. An added meal may take the id of one of them. */
  | { added: PlannedMeal[]; replaced: PlannedMeal[] }
  /** The first day that no meals could be found for. */
  | { stuckOn: PlainDate };

/** A day is the best of this many that fit, drawn from at most so many tries. */
const ENOUGH_FITS = 100;
const MOST_DRAWS = 4000;
const DRAWS_BETWEEN_PAUSES = 32;

/** The days that the planner has not filled, such as those that have come into the week since. */
export function unplannedDays({ meals, today }: Planning): PlainDate[] {
  return weekFrom(today).filter(
    (day) => !meals.some(({ date, locked }) => date === day && !locked),
  );
}

function daysOf({ days, today }: PlanRequest): readonly PlainDate[] {
  return days ?? weekFrom(today);
}

/**
 * Locked meals stay, and those on other days. So does the cooking that a locked leftover comes
 * from, and what is already in the fridge, unless the cook now avoids it.
 */
export function keptMeals(request: PlanRequest): PlannedMeal[] {
  const { meals, recipes, today, avoid, foods } = request;
  const days = daysOf(request);
  const spokenFor = batchesOf(meals, recipes).flatMap((batch) => {
    if (batch.cooked.date < today)
      return avoidedIn(batch.recipe, avoid, foods).length > 0 ? [] : batch.leftovers;
    return mealsOf(batch).some(({ locked }) => locked) ? [batch.cooked] : [];
  });
  return meals.filter(
    (meal) => meal.locked || !days.includes(meal.date) || spokenFor.includes(meal),
  );
}

async function bestDay(day: OpenDay, request: PlanRequest): Promise<DrawnDay | undefined> {
  let best: { day: DrawnDay; cost: number } | undefined;
  for (let draws = 0, found = 0; draws < MOST_DRAWS && found < ENOUGH_FITS; draws++) {
    if (draws % DRAWS_BETWEEN_PAUSES === 0) await request.pause?.();
    const drawn = drawDay(day, request.targets, request.random);
    if (!drawn) continue;
    found += 1;
    const cost = dayCost(drawn.servings, drawn.total, request);
    if (!best || cost < best.cost) best = { day: drawn, cost };
  }
  return best?.day;
}

function freeId(date: PlainDate, slot: string, meals: readonly PlannedMeal[]): string {
  for (let place = 0; ; place++) {
    const id = placeId(date, slot, place);
    if (!meals.some((meal) => meal.id === id)) return id;
  }
}

/** Fills the days around the kept meals. Every day meets the targets, or none is planned. */
export async function planWeek(request: PlanRequest): Promise<WeekPlan> {
  const pantry = pantryOf(request);
  const kept = keptMeals(request);
  const meals = [...kept];
  const days = daysOf(request);
  for (const date of days) {
    const day = await bestDay(openDay(date, days, meals, pantry, request), request);
    if (!day) return { stuckOn: date };
    for (const { recipe, slot, portion, leftover } of day.servings) {
      meals.push({
        id: freeId(date, slot, meals),
        date,
        slot,
        dish: recipe.id,
        portion,
        leftover,
        locked: false,
      });
    }
  }
  return {
    added: meals.slice(kept.length),
    replaced: request.meals.filter((meal) => !kept.includes(meal)),
  };
}
