import { FOODS } from '../foods/catalogue';
import type { Food } from '../foods/food';
import { SAUCES } from '../sauces/catalogue';
import type { Sauce } from '../sauces/sauce';
import { lookUp } from '../tables';
import { coated } from './coating';

const PORTION = /^([a-z][a-z0-9-]*)(?: x([1-9]\d{0,3}))?(?: in ([a-z][a-z0-9-]*))?$/;

interface Portion {
  name: string;
  food: Food;
  coat?: { name: string; sauce: Sauce };
}

/** Reads 'meatball', 'meatball x9' or 'meatball x9 in marinara'. */
export function readPortion(text: string): Portion {
  const [, name, count, coat] = PORTION.exec(text) ?? [];
  if (!name)
    throw new Error(
      `Write "${text}" as "food", "food x9" or "food x9 in sauce", with a count from 1 to 9999`,
    );
  const food = lookUp(FOODS, 'food', name);
  return {
    name,
    food: count ? { ...food, count: Number(count) } : food,
    coat: coat ? { name: coat, sauce: lookUp(SAUCES, 'sauce', coat) } : undefined,
  };
}

export function foodOf(text: string): Food {
  const { food, coat } = readPortion(text);
  return coat ? coated(food, coat.sauce) : food;
}
