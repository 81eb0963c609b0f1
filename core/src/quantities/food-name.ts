import type { Food } from '../catalog/schema';
import type { UnitSystem } from './units';

export type NamedFood = Pick<Food, 'name' | 'plural' | 'british' | 'britishPlural'>;

/** The food's name, which is the British one in metric. */
export function foodName(food: NamedFood, system: UnitSystem, isPlural: boolean): string {
  const [singular, plural] =
    system === 'metric' && food.british
      ? [food.british, food.britishPlural]
      : [food.name, food.plural];
  return isPlural ? (plural ?? singular) : singular;
}
