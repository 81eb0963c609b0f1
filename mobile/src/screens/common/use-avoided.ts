import { avoidedIn } from '@keto/core/catalog/avoid';
import type { RecipeOutline } from '@keto/core/catalog/outline';
import { useCallback } from 'react';
import { useFoods } from '../../data/queries/catalog';
import { useAvoid } from '../../data/queries/records';
import { listed } from './words';

/** Gives "Contains milk and pork" for a recipe that holds something the cook avoids. */
export function useAvoided(): (recipe: RecipeOutline) => string | undefined {
  const avoid = useAvoid();
  const { data: foods } = useFoods();
  return useCallback(
    (recipe) => {
      const found = avoidedIn(recipe, avoid, foods ?? new Map());
      return found.length > 0 ? `Contains ${listed(found)}` : undefined;
    },
    [avoid, foods],
  );
}
