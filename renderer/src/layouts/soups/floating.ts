import type { Food } from '../../foods/food';
import type { Random } from '../../math/random';
import { floor, min, TAU } from '../../math/scalar';
import { add, heightAt } from '../../plating/pile';
import { heap, spaceOut, tossTogether } from '../../plating/placing';
import { emptyStage, type Stage } from '../../plating/stage';
import { evenSpots, randomSpot, reachIn, scaled, type Zone } from '../../plating/zone';
import type { Mesh } from '../../render/scene';
import { measure, move, warp } from '../../shapes/transform';
import { fillOf } from '../../vessels/vessel';
import type { Ingredients } from '../layout';

/** Squeezes whatever reaches the wall back inside it. */
function keepInside(piece: Mesh[], zone: Zone): void {
  const FREE = 0.86;
  warp(piece, (x, y, z) => {
    const reach = reachIn(zone, x, y);
    if (reach < FREE) return [x, y, z];
    const kept = (FREE + 0.11 * Math.tanh((reach - FREE) / 0.11)) / reach;
    return [x * kept, y * kept, z];
  });
}

/** Sets a piece with the share `afloat` of its height above zero, then `lower` mm further down. */
function setAfloat(pot: Stage, food: Food, [x, y]: number[], afloat: number, lower = 0): void {
  const { random } = pot;
  const tumble = min(0.6, (food.tumble ?? 0.3) + 0.12);
  const piece = move(
    food.make(random),
    x,
    y,
    0,
    random(0, TAU),
    random(-tumble, tumble),
    random(-tumble, tumble),
  );
  const { high, size } = measure(piece);
  add(pot, move(piece, 0, 0, size[2] * afloat - high[2] - lower));
}

/**
 * The solids of a soup or stew, arranged round a surface at height zero: a tangle of `base` just awash,
 * the `main` spaced out and heaped towards the middle, and the `mix` in the gaps or, failing that, under.
 * `afloat` is the share of each piece that stands clear.
 */
export function floatSolids(
  random: Random,
  { vessel, base, main, mix }: Ingredients,
  afloat: number,
): Mesh[] {
  const pot = emptyStage(random);
  const { zone } = vessel;
  if (base) {
    const tangle = heap(pot, [base], scaled(zone, 0.72), 3, 6);
    const tops = evenSpots(random, scaled(zone, 0.7), 40, 1).map(([x, y]) => heightAt(pot, x, y));
    const waterline = tops.sort((a, b) => a - b)[30];
    warp(tangle, (x, y, z) => [x, y, z - waterline - 5 * reachIn(zone, x, y) ** 2 + 2]);
    pot.pile.fill(0);
  }
  const onTop = main && main.count > 7 ? floor(main.count / 5) : 0;
  if (main)
    for (const spot of evenSpots(random, scaled(zone, 0.92), main.count - onTop))
      setAfloat(
        pot,
        main,
        spot,
        afloat * random(0.9, 1.3) * (1.2 - 0.4 * reachIn(zone, spot[0], spot[1])),
      );

  for (const food of tossTogether(random, mix)) {
    const spots = Array.from({ length: 8 }, () => randomSpot(random, scaled(zone, 0.94)));
    const crowding = spots.map(([x, y]) =>
      [
        [0, 0],
        [6, 0],
        [-6, 0],
        [0, 6],
        [0, -6],
      ].reduce((sum, [dx, dy]) => sum + heightAt(pot, x + dx, y + dy), 0),
    );
    const spot = spots[crowding.indexOf(min(...crowding))];
    if (random() < 1.1 - afloat * 1.7) setAfloat(pot, food, spot, 0, random(0, 6));
    else setAfloat(pot, food, spot, afloat * random(0.7, 1.3), -1);
  }
  if (main) spaceOut(pot, [{ ...main, count: onTop, give: 0.35 }], scaled(zone, 0.55));
  keepInside(pot.meshes, fillOf(vessel).zone);
  return pot.meshes;
}
