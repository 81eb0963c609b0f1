import { AVOID_NOTHING } from '@keto/core/catalog/avoid';
import type { Planning } from '@keto/core/plan/menu';
import { DEFAULT_TARGETS } from '@keto/core/plan/targets';
import { useMemo } from 'react';
import { useFoods, useOutlines } from '../../data/queries/catalog';
import { useRecords, useSyncedSetting } from '../../data/queries/records';
import type { Awaiting } from '../../ui/states';
import { useToday } from './use-today';

/** The plan and all that it goes by. Undefined until every part is read. */
export function usePlanning(): { planning: Planning | undefined; queries: Awaiting[] } {
  const today = useToday();
  const outlines = useOutlines();
  const foods = useFoods();
  const meals = useRecords('meal');
  const bookmarks = useRecords('bm');
  const targets = useSyncedSetting('targets');
  const avoid = useSyncedSetting('avoid');
  const recipes = useMemo(
    () => outlines.data && new Map(outlines.data.map((recipe) => [recipe.id, recipe])),
    [outlines.data],
  );

  const planning = useMemo(() => {
    if (!recipes || !foods.data || !meals.data || !bookmarks.data) return undefined;
    if (targets.data === undefined || avoid.data === undefined) return undefined;
    return {
      today,
      recipes,
      foods: foods.data,
      meals: meals.data.map(({ id, value }) => ({ id, ...value })),
      bookmarks: new Set(bookmarks.data.map(({ id }) => id)),
      targets: targets.data ?? DEFAULT_TARGETS,
      avoid: avoid.data ?? AVOID_NOTHING,
    };
  }, [today, recipes, foods.data, meals.data, bookmarks.data, targets.data, avoid.data]);

  return { planning, queries: [outlines, foods, meals, bookmarks, targets, avoid] };
}
