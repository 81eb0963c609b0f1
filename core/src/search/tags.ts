import type { RecipeOutline } from '../catalog/outline';

/** Other and broader words for a cuisine, course or meal. */
const ALSO_TAGGED = new Map<string, readonly string[]>([
  ...['chinese', 'indian', 'japanese', 'korean', 'thai', 'vietnamese'].map(
    (cuisine): [string, string[]] => [cuisine, ['asian']],
  ),
  ...['greek', 'italian', 'spanish', 'middle-eastern', 'north-african'].map(
    (cuisine): [string, string[]] => [cuisine, ['mediterranean']],
  ),
  ['tex-mex', ['mexican']],
  ['nordic', ['scandinavian']],
  ['cajun', ['creole']],
  ['british', ['english']],
  ['breakfast', ['brunch']],
  ['dinner', ['supper']],
  ['starter', ['appetizer']],
  ['dessert', ['sweet', 'treat']],
  ['drink', ['beverage']],
]);

/** The kinds of dish that a recipe is. Tortillas are eaten at dinner, but nobody who asks for dinner means them. */
export function tagsOf({ cuisine, course, meals }: RecipeOutline): string[] {
  const tags: string[] = [cuisine, course];
  for (const meal of meals) {
    if (course === 'main' || (meal !== 'dinner' && (meal !== 'lunch' || course === 'starter')))
      tags.push(meal);
  }
  for (let at = 0, count = tags.length; at < count; at++) {
    const others = ALSO_TAGGED.get(tags[at] as string);
    if (others) tags.push(...others);
  }
  return tags;
}
