import type { Avoid } from '@keto/core/catalog/avoid';
import type { FoodsById } from '@keto/core/catalog/schema';
import { ALLERGEN_NAMES } from '@keto/core/catalog/vocabulary';
import { capitalised } from '../common/words';

/** "Milk, pork, cilantro". */
export function describeAvoid(
  { allergens, pork, meatAndFish, foodIds }: Avoid,
  foods: FoodsById | undefined,
): string {
  const names = [
    ...allergens.map((allergen) => ALLERGEN_NAMES[allergen]),
    ...(pork ? ['pork'] : []),
    ...(meatAndFish ? ['meat and fish'] : []),
    ...foodIds.map((id) => foods?.get(id)?.name ?? id),
  ];
  return capitalised(names.join(', ') || 'nothing');
}
