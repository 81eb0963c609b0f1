import type { Recipe } from '@keto/core/catalog/schema';
import { scalingNote } from '@keto/core/quantities/scaled-recipe';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/states';
import { useCooking } from './use-cooking';

export function ScalingNote({ recipe }: { recipe: Recipe }): ReactNode {
  const note = scalingNote(recipe, useCooking(recipe).servings);
  return note ? <Notice>{note}</Notice> : null;
}
