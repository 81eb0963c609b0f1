import { noise } from '../../math/noise';
import { TAU } from '../../math/scalar';
import { addFilm, dip, fillWith } from '../../plating/liquids';
import { meltCheeseOver } from '../../plating/melting';
import { add, heightAt } from '../../plating/pile';
import { tossTogether } from '../../plating/placing';
import { spoonOver } from '../../plating/pouring';
import type { Stage } from '../../plating/stage';
import { disc, evenSpots, randomSpot, reachIn, scaled, type Zone } from '../../plating/zone';
import { measure, move } from '../../shapes/transform';
import { fillOf } from '../../vessels/vessel';
import type { Arrangement, Ingredients } from '../layout';

/** Pieces stand in a sauce, with the mix floating between them. */
export function nestled(
  stage: Stage,
  { vessel, sauce, main: food, mix }: Ingredients<'sauce' | 'main'>,
): Arrangement {
  const { random } = stage;
  const { level, zone } = fillOf(vessel);
  const spread = evenSpots(random, scaled(vessel.zone, 1.02), food.count).map(([x, y]) => {
    const piece = move(food.make(random), x, y, 0, random(0, TAU));
    const { low, size } = measure(piece);
    add(stage, dip(move(piece, 0, 0, level - low[2] - size[2] * 0.36), 3)); // about a third under
    // Small pieces are simmered in the sauce; large ones keep their crust dry.
    if (size[0] < 55) spoonOver(stage, sauce, piece);
    return disc(size[0] * 0.5, x, y);
  });

  const floating = tossTogether(random, mix).flatMap((bit) => {
    const spots = Array.from({ length: 30 }, () => randomSpot(random, scaled(vessel.zone, 0.94)));
    const [x, y] = spots.find(([px, py]) => heightAt(stage, px, py) < level - 4) ?? spots[0];
    return dip(
      move(bit.make(random), x, y, level + random(1, 3.5), random(0, TAU), random(-0.12, 0.12)),
      2.4,
    );
  });
  add(stage, floating);
  addFilm(stage, level, sauce.film);
  fillWith(stage, sauce, level, zone);
  return {
    crown: scaled(vessel.zone, 0.85),
    // Garnish is shared between zones: most lands on the pieces, three shares anywhere.
    spread: [...spread, vessel.zone, vessel.zone, vessel.zone],
    spaced: true,
  };
}

/** The mix bobs in the sauce, mounded 4 mm in the middle so that it looks thick. */
function stir(
  stage: Stage,
  { vessel, sauce, mix }: Ingredients<'sauce'>,
  filmHeight: number,
): { level: number; zone: Zone } {
  const { random } = stage;
  const fill = fillOf(vessel);
  for (const food of tossTogether(random, mix)) {
    const [x, y] = randomSpot(random, vessel.zone);
    const mound = 4 * (1 - reachIn(vessel.zone, x, y) ** 2) + 3 * noise(x / 18, y / 18);
    add(
      stage,
      dip(
        move(
          food.make(random),
          x,
          y,
          fill.level + mound + random(-2, 2),
          random(0, TAU),
          random(-1, 1),
          random(-1, 1),
        ),
        filmHeight,
      ),
    );
  }
  addFilm(stage, fill.level, sauce.film);
  fillWith(stage, sauce, fill.level, fill.zone);
  return fill;
}

/** Soup, stew, dip or drink. */
export function filled(stage: Stage, ingredients: Ingredients<'sauce'>): Arrangement {
  stir(stage, ingredients, 12);
  const { zone } = ingredients.vessel;
  return { crown: scaled(zone, 0.46), spread: [scaled(zone, 0.85)] };
}

/** A casserole under melted cheese. */
export function baked(stage: Stage, ingredients: Ingredients<'sauce'>): Arrangement {
  const { zone, level } = stir(stage, ingredients, 3);
  meltCheeseOver(stage, zone, level);
  const top = scaled(ingredients.vessel.zone, 0.9);
  return { crown: top, spread: [top], spaced: true };
}
