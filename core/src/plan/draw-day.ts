import type { RecipeOutline } from '../catalog/outline';
import type { Meal } from '../catalog/vocabulary';
import { fits, missesOf, plus, type Figures } from './day-totals';
import { goesWith, type Role } from './menu';
import { ENERGY_TOLERANCE, PORTION_RANGE, type Targets } from './targets';
import { portionCost, type Option, type Serving } from './taste';

/** What is still to be chosen on one day. */
export interface OpenDay {
  /** What the kept meals come to. */
  kept: Figures;
  keptIds: ReadonlySet<string>;
  /** The meals that have no centre yet. */
  openSlots: Meal[];
  /** Kept mains that have no side. */
  bareMains: { slot: Meal; recipe: RecipeOutline }[];
  snackRoom: number;
  /** Each sorted by net carbs. */
  fresh: Record<Role, Option[]>;
  leftovers: Record<Role, Option[]>;
}

export interface DrawnDay {
  servings: Serving[];
  total: Figures;
}

/** The best of a few random picks is varied, yet leans to what is welcome. */
const PICKS = 4;
const LEFTOVER_CHANCE = 0.7;

function countWithin(options: readonly Option[], netCarbsG: number): number {
  let [low, high] = [0, options.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((options[middle] as Option).recipe.netCarbsG <= netCarbsG) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** One random day, steered towards the targets. Null if it does not meet them. */
export function drawDay(day: OpenDay, targets: Targets, random: () => number): DrawnDay | null {
  const servings: Serving[] = [];
  let total = day.kept;
  const carbsLeft = (): number => targets.netCarbsG - total.netCarbsG;
  const isOnTable = ({ id }: RecipeOutline): boolean =>
    day.keptIds.has(id) || servings.some(({ recipe }) => recipe.id === id);

  function pick(
    options: readonly Option[],
    netCarbsG: number,
    main?: RecipeOutline,
  ): Option | undefined {
    const count = countWithin(options, netCarbsG);
    let best: Option | undefined;
    for (let tries = 0; tries < Math.min(count, main ? 3 * PICKS : PICKS); tries++) {
      const option = options[Math.floor(random() * count)] as Option;
      const isWelcome = (!best || option.cost < best.cost) && !isOnTable(option.recipe);
      if (isWelcome && (!main || goesWith(option.recipe, main))) best = option;
    }
    return best;
  }

  function serve(
    slot: Meal,
    role: Role,
    netCarbsG: number,
    main?: RecipeOutline,
  ): Option | undefined {
    const leftover =
      random() < LEFTOVER_CHANCE ? pick(day.leftovers[role], carbsLeft(), main) : undefined;
    const option = leftover ?? pick(day.fresh[role], netCarbsG, main);
    if (!option) return undefined;
    servings.push({ ...option, slot, role, portion: 1 });
    total = plus(total, option.recipe, 1);
    return option;
  }

  /** Changes by half a serving the one portion that best brings the day to its targets. */
  function resize(): boolean {
    const distance = (figures: Figures): number => {
      const { netCarbsG, kcal, proteinG } = missesOf(figures, targets);
      return netCarbsG * 300 + kcal + proteinG * 15;
    };
    const now = distance(total);
    let best: { serving: Serving; step: number; score: number } | undefined;
    for (const serving of servings) {
      for (const step of [PORTION_RANGE.step, -PORTION_RANGE.step]) {
        const portion = serving.portion + step;
        if (portion < PORTION_RANGE.min || portion > PORTION_RANGE.max) continue;
        const after = distance(plus(total, serving.recipe, step));
        const score =
          after + 40 * (portionCost({ role: serving.role, portion }) - portionCost(serving));
        if (after < now && (!best || score < best.score)) best = { serving, step, score };
      }
    }
    if (!best) return false;
    best.serving.portion += best.step;
    total = plus(total, best.serving.recipe, best.step);
    return true;
  }

  // Some draws spend the carbs freely and some are frugal, so tight limits are met too.
  const appetite = 0.25 + 1.25 * random();
  const mains = [...day.bareMains];
  for (const [position, slot] of day.openSlots.entries()) {
    const share = (carbsLeft() * appetite) / (day.openSlots.length - position);
    const option = serve(slot, slot, share) ?? serve(slot, slot, carbsLeft());
    if (!option) return null;
    if (slot !== 'breakfast' && option.recipe.wantsSide)
      mains.unshift({ slot, recipe: option.recipe });
  }
  for (const { slot, recipe } of mains) {
    if (random() < 0.85) serve(slot, 'side', carbsLeft() * Math.min(1, appetite), recipe);
  }
  for (let snacks = 0; snacks < day.snackRoom; snacks++) {
    const isHungry = total.kcal < targets.kcal * (1 - ENERGY_TOLERANCE / 2);
    if (isHungry && random() < 0.8) serve('snack', 'snack', carbsLeft() * Math.min(1, appetite));
  }
  while (!fits(total, targets)) if (!resize()) return null;
  return { servings, total };
}
