import type { RecipeOutline } from '../catalog/outline';
import type { Category, Food } from '../catalog/schema';

export interface Book {
  /** In A–Z order. */
  recipes: readonly RecipeOutline[];
  foods: readonly Food[];
  categories: readonly Pick<Category, 'id' | 'name'>[];
}

/** Where words can be found. A lower number is a better match. */
export const PLACE = { title: 0, otherName: 1, tag: 2, ingredient: 3 } as const;

/** Words that belong together, and the recipes that they describe. */
export interface Phrase {
  text: string;
  place: (typeof PLACE)[keyof typeof PLACE];
  /** What a row says when this is why it matched. */
  why: string;
  /** Positions in the book's recipes. */
  recipes: readonly number[];
  /** A food's British name or another of its names. */
  isAlias?: true;
}

export interface UsedFood {
  food: Food;
  why: string;
  recipes: readonly number[];
}

export const WITH = 'With ';
export const IN_THE_TITLE = 'In the title';

/** For each key, the positions of the recipes that have it. */
function positionsBy(
  { recipes }: Book,
  keysOf: (recipe: RecipeOutline) => readonly string[],
): Map<string, number[]> {
  const positions = new Map<string, number[]>();
  recipes.forEach((recipe, position) => {
    for (const key of keysOf(recipe)) {
      const list = positions.get(key);
      if (list) list.push(position);
      else positions.set(key, [position]);
    }
  });
  return positions;
}

function withoutAsides(name: string): string {
  return name.replace(/ \(.*?\)/g, '');
}

/** The foods that some recipe uses. Short names come first, so "avocado" is named before "avocado oil". */
export function usedFoods(book: Book): UsedFood[] {
  const positions = positionsBy(book, ({ foodIds }) => foodIds);
  return book.foods
    .flatMap((food) => {
      const recipes = positions.get(food.id);
      return recipes
        ? [{ food, why: WITH + withoutAsides(food.plural ?? food.name), recipes }]
        : [];
    })
    .sort((a, b) => a.food.name.length - b.food.name.length);
}

/** The broader word by which a cook may ask for a food: salmon is fish, and Cheddar is cheese. */
function familyOf({ aisle, kind, allergens, sourceDescription }: Food): string | null {
  if (aisle === 'meat' || aisle === 'seafood') return kind;
  if (
    aisle === 'dairy' &&
    kind === 'dairy' &&
    /cheese|paneer|halloumi|mascarpone/i.test(sourceDescription)
  )
    return 'cheese';
  return aisle === 'nuts' && allergens.includes('tree-nut') ? 'nuts' : null;
}

function foodPhrases({ food, why, recipes }: UsedFood, foldedTitles: readonly string[]): Phrase[] {
  const name = withoutAsides(food.name);
  const phrases: Phrase[] = [{ text: name, place: PLACE.ingredient, why, recipes }];
  const family = familyOf(food);
  if (family) phrases.push({ text: family, place: PLACE.ingredient, why, recipes });

  const otherNames = [food.british ?? [], food.aliases].flat().map(withoutAsides);
  if (otherNames.length === 0) return phrases;
  // "Courgette" should find Zucchini Noodles before a stew that has some zucchini in it.
  const noun = name.slice(name.lastIndexOf(' ') + 1).toLowerCase();
  const titled = recipes.filter((position) => foldedTitles[position]?.includes(noun));
  for (const text of otherNames) {
    const whyOther = `${why} (${text})`;
    phrases.push({ text, place: PLACE.ingredient, why: whyOther, recipes, isAlias: true });
    if (titled.length > 0)
      phrases.push({ text, place: PLACE.otherName, why: whyOther, recipes: titled, isAlias: true });
  }
  return phrases;
}

function capitalised(slug: string): string {
  return slug.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()).replace(/-/g, ' ');
}

/** All that the forgiving search can find, best places first. */
export function phrasesOf(
  book: Book,
  foods: readonly UsedFood[],
  foldedTitles: readonly string[],
): Phrase[] {
  const grouped = (
    place: Phrase['place'],
    keysOf: (recipe: RecipeOutline) => readonly string[],
    whyOf: (text: string) => string,
  ): Phrase[] =>
    [...positionsBy(book, keysOf)].map(([text, recipes]) => ({
      text,
      place,
      why: whyOf(text),
      recipes,
    }));
  const categoryNames = new Map(book.categories.map(({ id, name }) => [id, name]));

  return [
    ...grouped(
      PLACE.title,
      ({ title }) => [title],
      () => IN_THE_TITLE,
    ),
    ...grouped(
      PLACE.otherName,
      ({ alsoCalled }) => alsoCalled,
      (name) => `Also called ${name}`,
    ),
    ...grouped(
      PLACE.otherName,
      ({ standsInFor }) => standsInFor,
      (dish) => `Instead of ${dish}`,
    ),
    // A category of two things, such as beef and lamb, does not say which of them a recipe is.
    ...grouped(
      PLACE.tag,
      ({ categoryIds }) => categoryIds.filter((id) => !id.includes('-')),
      (id) => `In ${categoryNames.get(id) ?? id}`,
    ),
    ...grouped(PLACE.tag, ({ cuisine, course, meals }) => [cuisine, course, ...meals], capitalised),
    ...foods.flatMap((food) => foodPhrases(food, foldedTitles)),
  ].sort((a, b) => a.place - b.place);
}
