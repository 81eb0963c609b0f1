import type { Finding } from '../problem';
import type { Draft, Listed } from '../sources/draft';
import { minutesIn } from './step-times';
import { innerTemperaturesIn } from './temperatures';

/** USDA FSIS, Safe Minimum Internal Temperature Chart. */
const POULTRY = { celsius: 74, fahrenheit: 165 };
const GROUND_MEAT = { celsius: 71, fahrenheit: 160 };
const PORK_CUT = { celsius: 63, fahrenheit: 145 };

const SHAPED =
  /\b(burgers?|patty|patties|meatballs?|meatloaf|loaf|koftas?|kebabs?|skewers?|balls?)\b/i;
const CRUMBLED = /\b(crumbl\w+|break\w*|casings?|skins? removed)\b/i;
const CUT_SMALL =
  /\b(thin(ly)?|strips|cubes|cubed|diced|chopped|pieces|chunks|slivers|matchsticks)\b/i;
const COOKS = /\b(simmer|brais|roast|bak|cook|oven|poach|stew)/i;
const MOIST_HEAT = /\b(simmer|brais|cover|lid|stew)/i;
const FALLS_APART = /\b(tender|falls?|falling|shreds?|pulls?|pulling|fork)\b/i;

/** Meat that cooks this long is far past any safe temperature, and is judged by its tenderness. */
function isLongBraise(steps: readonly string[]): boolean {
  const cooking = steps.filter((step) => COOKS.test(step));
  const minutes = cooking.reduce((sum, step) => sum + minutesIn(step), 0);
  const text = cooking.join(' ');
  return minutes >= 120 || (minutes >= 45 && MOIST_HEAT.test(text) && FALLS_APART.test(text));
}

function safeTemperatureOf({ food, source }: Listed, method: string): typeof POULTRY | undefined {
  const prep = source.prep ?? '';
  if (food.raw === 'ground' || (food.raw === 'poultry' && food.id.startsWith('ground-'))) {
    const isWholeSausage = food.id.startsWith('sausage') && !CRUMBLED.test(`${prep} ${method}`);
    if (!SHAPED.test(method) && !isWholeSausage) return undefined;
    return food.kind === 'poultry' ? POULTRY : GROUND_MEAT;
  }
  if (food.raw === 'poultry') return POULTRY;
  return food.raw === 'pork-cut' && !CUT_SMALL.test(prep) ? PORK_CUT : undefined;
}

export function* missingSafeTemperatures({ listed, recipe }: Draft): Iterable<Finding> {
  const method = recipe.steps.join(' ');
  const hottest = Math.max(0, ...innerTemperaturesIn(method));
  for (const [position, item] of listed.entries()) {
    const safe = safeTemperatureOf(item, method);
    if (!safe || hottest >= safe.celsius || isLongBraise(recipe.steps)) continue;
    yield {
      path: ['ingredients', position],
      cause: `no step gives the safe inner temperature for ${item.food.id}: ${safe.celsius}°C (${safe.fahrenheit}°F)`,
    };
  }
}
