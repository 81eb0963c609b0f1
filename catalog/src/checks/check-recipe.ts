import type { Finding, Problem } from '../problem';
import type { Draft } from '../sources/draft';
import { absoluteAmounts } from './absolute-amounts';
import { missingCaution } from './cautions';
import type { FoodNames } from './food-names';
import { missingPan } from './pan';
import { missingSafeTemperatures } from './safe-temperatures';
import { implausibleServing, tooManyCarbs } from './serving';
import { overrunningSteps } from './step-times';
import { disagreeingTemperatures } from './temperatures';
import { unlistedFoods } from './unlisted-foods';
import { unusedIngredients } from './unused-ingredients';

type Check = (draft: Draft, names: FoodNames) => Iterable<Finding>;

const CHECKS: readonly Check[] = [
  tooManyCarbs,
  implausibleServing,
  unusedIngredients,
  unlistedFoods,
  absoluteAmounts,
  overrunningSteps,
  disagreeingTemperatures,
  missingSafeTemperatures,
  missingCaution,
  missingPan,
];

/** All that can be found wrong with a recipe by reading it alone. */
export function checkRecipe(draft: Draft, names: FoodNames): Problem[] {
  return CHECKS.flatMap((check) => [...check(draft, names)]).map(draft.file.place);
}
