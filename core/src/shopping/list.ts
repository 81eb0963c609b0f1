import type { Food, FoodsById } from '../catalog/schema';
import { byTitle } from '../catalog/sort';
import { AISLES, type Aisle } from '../catalog/vocabulary';
import type { IngredientLine } from '../quantities/ingredient-line';
import type { UnitSystem } from '../quantities/units';
import { needsOf, type Cooking, type Need } from './needs';
import { purchaseLine, purchaseOf } from './purchase';
import type { Tick } from './schemas';

const AISLE_NAMES: Record<Aisle, string> = {
  produce: 'Fruit and vegetables',
  meat: 'Meat',
  seafood: 'Fish and seafood',
  dairy: 'Dairy and eggs',
  pantry: 'Cans, jars and oils',
  baking: 'Baking',
  spices: 'Spices',
  nuts: 'Nuts and seeds',
  drinks: 'Drinks',
};

export interface ShoppingLine extends IngredientLine {
  food: Food;
  recipeTitles: string[];
  isTicked: boolean;
  /** What had been ticked off before more came to be needed: "2 avocados". */
  alreadyHave: string | null;
  /** What to store when the cook ticks it. */
  tick: Tick;
}

export interface ShoppingList {
  aisles: { name: string; lines: ShoppingLine[] }[];
  /** Staples that the cook is taken to have. */
  cupboard: ShoppingLine[];
}

export interface Shopping {
  cookings: readonly Cooking[];
  foods: FoodsById;
  system: UnitSystem;
  /** By food id. */
  ticks: ReadonlyMap<string, Tick>;
  inCupboard: ReadonlyMap<string, boolean>;
  /**
   * The uses whose food has not been eaten yet: each day of the plan from today, planned or not, and
   * each added recipe. So a tick outlives a change of plan, but not the week that it was bought for.
   */
  openUses: readonly string[];
}

function lineOf(
  { food, grams, recipeTitles }: Need,
  { system, ticks, openUses }: Shopping,
): ShoppingLine {
  const sum = (byUse: Record<string, number> = {}): number =>
    openUses.reduce((total, use) => total + (byUse[use] ?? 0), 0);
  const [needed, bought] = [sum(grams), sum(ticks.get(food.id)?.bought)];
  const isTicked =
    bought > 0 && purchaseOf(food, needed).amount <= purchaseOf(food, bought).amount + 0.01;
  return {
    ...purchaseLine(food, needed, system),
    food,
    recipeTitles,
    isTicked,
    alreadyHave: bought > 0 && !isTicked ? purchaseLine(food, bought, system).amount : null,
    tick: { bought: grams },
  };
}

export function shoppingList(shopping: Shopping): ShoppingList {
  const lines = needsOf(shopping.cookings, shopping.foods)
    .map((need) => lineOf(need, shopping))
    .sort((a, b) => byTitle({ titleSort: a.name }, { titleSort: b.name }));
  const isAside = ({ food }: ShoppingLine): boolean =>
    shopping.inCupboard.get(food.id) ?? food.staple;
  return {
    aisles: AISLES.map((aisle) => ({
      name: AISLE_NAMES[aisle],
      lines: lines.filter((line) => line.food.aisle === aisle && !isAside(line)),
    })).filter((aisle) => aisle.lines.length > 0),
    cupboard: lines.filter(isAside),
  };
}

/** What is still to buy, as plain text. */
export function shoppingText(
  { aisles, cupboard }: ShoppingList,
  ownItems: readonly string[],
): string {
  const unticked = (lines: ShoppingLine[]): string[] =>
    lines
      .filter(({ isTicked }) => !isTicked)
      .map(({ text, alreadyHave }) =>
        alreadyHave === null ? text : `${text} (have ${alreadyHave})`,
      );
  const sections = [
    ...aisles.map(({ name, lines }) => ({ name, items: unticked(lines) })),
    { name: 'Also', items: ownItems },
    { name: 'Check the cupboard', items: unticked(cupboard) },
  ].filter(({ items }) => items.length > 0);
  return [
    'Shopping list',
    ...sections.map(({ name, items }) =>
      [name.toUpperCase(), ...items.map((item) => `- ${item}`)].join('\n'),
    ),
  ].join('\n\n');
}
