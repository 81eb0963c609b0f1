import type { RecipeOutline } from '../catalog/outline';
import { ALLERGENS, ALLERGEN_NAMES, type Allergen } from '../catalog/vocabulary';
import type { RecipeTest, SearchFilters } from './filters';
import { createSpeller } from './spelling';
import { stemOf } from './words';

/** A filter that words in a query ask for. */
export interface Wish {
  label: string;
  /** Words that would ask for this and nothing else. */
  words: string;
  filters: SearchFilters;
  /** For what no filter covers, such as one food. */
  passes?: RecipeTest;
}

export function wishFor(label: string, words: string, passes: RecipeTest): Wish {
  return { label, words, filters: {}, passes };
}

function hasNoRedMeat({ foodKinds }: RecipeOutline): boolean {
  return !foodKinds.some((kind) => kind === 'beef' || kind === 'lamb' || kind === 'pork');
}

export const VEGETARIAN: Wish = {
  label: 'Vegetarian',
  words: 'vegetarian',
  filters: { vegetarian: true },
};
export const VEGAN: Wish = {
  label: 'Vegan',
  words: 'vegan',
  filters: { vegetarian: true, freeOf: ['milk', 'egg'] },
};

function freeOf(name: string, allergens: Allergen[]): Wish {
  return { label: `No ${name}`, words: `no ${name}`, filters: { freeOf: allergens } };
}

const NO_DAIRY = freeOf('dairy', ['milk']);

const WISHES_BY_NAME: [name: string, wish: Wish][] = [
  ['dairy', NO_DAIRY],
  ['lactose', NO_DAIRY],
  ['eggs', freeOf('eggs', ['egg'])],
  // Someone who says "nuts" may well mean peanuts too.
  ['nuts', freeOf('nuts', ['tree-nut', 'peanut'])],
  ['treenuts', freeOf('tree nuts', ['tree-nut'])],
  ['shellfish', freeOf('shellfish', ['crustacean', 'mollusc'])],
  ['seafood', freeOf('seafood', ['fish', 'crustacean', 'mollusc'])],
  ['wheat', freeOf('gluten', ['gluten'])],
  ['grains', freeOf('gluten', ['gluten'])],
  ['soya', freeOf('soy', ['soy'])],
  ['mollusks', freeOf('molluscs', ['mollusc'])],
  ['sulfites', freeOf('sulphites', ['sulphite'])],
  ['meat', VEGETARIAN],
  ['redmeat', wishFor('No red meat', 'no red meat', hasNoRedMeat)],
  ...ALLERGENS.filter((allergen) => allergen !== 'egg' && allergen !== 'tree-nut').map(
    (allergen): [string, Wish] => [
      ALLERGEN_NAMES[allergen],
      freeOf(ALLERGEN_NAMES[allergen], [allergen]),
    ],
  ),
];

const NAMES = WISHES_BY_NAME.map(([name]) => name);
const WISHES = new Map(WISHES_BY_NAME.map(([name, wish]) => [stemOf(name), wish]));
const spell = createSpeller(NAMES);

/** What "no …" asks for when the word is an allergen, a group of them, or meat. */
export function dietWithout(word: string): Wish | undefined {
  return WISHES.get(stemOf(word));
}

/** The same for a word that is misspelt or not yet typed in full: "diary", "egs", "glut". */
export function nearestDietWithout(word: string): Wish | undefined {
  if (word.length < 3) return undefined;
  const name = NAMES.find((each) => each.startsWith(word) || each.replace('gg', 'g') === word);
  return dietWithout(name ?? spell(word)?.word ?? '');
}
