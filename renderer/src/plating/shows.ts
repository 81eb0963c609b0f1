/**
 * What a recipe must contain for a thing to be drawn, as catalogue food ids. Spaces separate groups,
 * all of which are required; `|` separates the choices in a group; `*` stands for any letters.
 * 'ground-beef*|ground-lamb cheddar' is a cheeseburger. '' needs nothing.
 */
export type Shows = string;

export const groupsOf = (shows: Shows): string[][] =>
  shows
    .split(' ')
    .filter(Boolean)
    .map((group) => group.split('|'));

export const matchesFoodId = (pattern: string, foodId: string): boolean =>
  new RegExp(`^${pattern.replaceAll('*', '.*')}$`).test(foodId);
