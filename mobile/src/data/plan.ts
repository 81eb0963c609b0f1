import { isPlaceId, type PlannedMeal } from '@keto/core/plan/meals';
import type { RecordStore } from './records/store';
import type { RecordChange } from './records/write';

export interface PlanChange {
  remove?: readonly PlannedMeal[];
  /** New meals, or new states of old ones. */
  put?: readonly PlannedMeal[];
}

/** Applies the whole change or none of it. */
export function changePlan(
  records: RecordStore,
  { remove = [], put = [] }: PlanChange,
): Promise<void> {
  return records.write([
    ...remove.map(({ id }): RecordChange => ({ kind: 'meal', id, value: null })),
    ...put.map(({ id, ...value }): RecordChange => ({ kind: 'meal', id, value })),
  ]);
}

/** Locking takes a meal off its place's id, which another phone's plan could overwrite. */
export function editOf(
  meal: PlannedMeal,
  part: Partial<PlannedMeal>,
  handId: string,
): PlanChange & { put: [PlannedMeal] } {
  const edited = { ...meal, ...part };
  return edited.locked && isPlaceId(meal.id)
    ? { remove: [meal], put: [{ ...edited, id: handId }] }
    : { put: [edited] };
}

/** The change that takes `change` back, given the meals as they were before it. */
export function undoOf(
  { remove = [], put = [] }: PlanChange,
  before: readonly PlannedMeal[],
): PlanChange {
  const touched = new Set([...remove, ...put].map(({ id }) => id));
  return { remove: put, put: before.filter(({ id }) => touched.has(id)) };
}
