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

/** "chile" and "chilli" are one word in two spellings. */
const STEM_LENGTH = 4;

/**
 * Steps use American names. Where one says "zucchini" and the metric list "courgettes", this gives
 * the word that joins the two.
 */
export function americanGloss(
  { name, british }: NamedFood,
  steps: readonly string[],
): string | undefined {
  const words = name.replace(/ \(.*/, '').split(' ');
  const noun = words[words.length - 1] ?? name;
  if (!british || british.includes(noun.slice(0, STEM_LENGTH))) return undefined;
  if (!steps.some((step) => step.includes(noun))) return undefined;
  return words.length > 2 ? noun : words.join(' ');
}
