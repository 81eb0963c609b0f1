import type { Caution } from '@keto/core/catalog/vocabulary';
import type { Finding } from '../problem';
import type { Draft } from '../sources/draft';

const HEAT =
  /\b(bak(e|ing)|boil|broil|cook|fry|fried|grill|heat|hot|microwave|oven|poach|roast|sauté|scramble|sear|simmer|steam|skillet|waffle|°C)/i;
const RUNNY_YOLK =
  /\b(yolks?\b[^.,;]{0,30}(?<!not |no longer )\b(runny|liquid|jammy|soft\b|wobbl\w+|trembl\w+)|(runny|jammy|soft|liquid) yolks?)/i;
const ONLY_WHITES_SET = /\b(whites? (is|are|has|have) (just )?(set|opaque)|poached eggs?)\b/i;
const FIRM_YOLK = /\byolks?\b[^.,;]{0,30}\b(firm|hard|set)\b/i;
const SOLD_FOR_RAW = /\b(sushi|sashimi)[- ]grade\b|\bfor eating raw\b/i;
const RARE = /\b(rare|raw (in|at) the (centre|center|middle))\b/i;

/** Whether a raw food of this sort goes in after the last step that heats anything. */
function staysRaw({ listed, recipe }: Draft, sort: 'egg' | 'seafood'): boolean {
  return listed.some(({ food, source }, position) => {
    if (food.raw !== sort || /boiled|cooked/.test(source.prep ?? '')) return false;
    const added = recipe.stepIngredients.findIndex((positions) => positions.includes(position));
    return added >= 0 && !recipe.steps.slice(added).some((step) => HEAT.test(step));
  });
}

function cautionFor(draft: Draft): Caution | undefined {
  const method = draft.recipe.steps.join(' ');
  const has = (sort: string): boolean => draft.listed.some(({ food }) => food.raw === sort);
  const preps = draft.listed.map(({ source }) => source.prep ?? '').join(' ');
  const isFishRare =
    SOLD_FOR_RAW.test(`${preps} ${method}`) || (!has('red-cut') && RARE.test(method));
  if (staysRaw(draft, 'seafood') || (has('seafood') && isFishRare)) return 'raw-fish';
  if (staysRaw(draft, 'egg')) return 'raw-egg';
  const isYolkRunny =
    RUNNY_YOLK.test(method) || (ONLY_WHITES_SET.test(method) && !FIRM_YOLK.test(method));
  return has('egg') && isYolkRunny ? 'runny-egg' : undefined;
}

export function* missingCaution(draft: Draft): Iterable<Finding> {
  const caution = draft.source.caution ? undefined : cautionFor(draft);
  if (caution) {
    yield {
      path: ['steps'],
      cause: `the steps leave ${caution.replace('-', ' ')} in the dish; add "caution: ${caution}"`,
    };
  }
}
