import { fbm, noise } from '../../math/noise';
import { floor, max, min, smoothstep, TAU } from '../../math/scalar';
import { add } from '../../plating/pile';
import { heap, sizeOf, spaceOut, tossTogether } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { pointIn, randomSpot, reachIn, scaled } from '../../plating/zone';
import { tube, vertex, type Vertex } from '../../shapes/mesh';
import { furrowAt } from '../../shapes/produce';
import { measure, move } from '../../shapes/transform';
import { fillOf } from '../../vessels/vessel';
import { makeBed } from '../composed/bed';
import type { Arrangement, Ingredients } from '../layout';

/** Pieces thicker than this would leave a hidden core showing between them. */
const CHUNKY_MM = 11;

/** A full bowl, heaped in the middle, with the main spaced over it. */
export function mounded(stage: Stage, served: Ingredients<'base'>): Arrangement {
  const {
    vessel: { zone },
    base,
    main,
    mix,
  } = served;
  const [length, width, height] = sizeOf(stage.random, base);
  if (height > CHUNKY_MM && !base.drape) {
    const inOneLayer = min(base.count, floor((3 * zone.rx * zone.ry) / (length * width)));
    spaceOut(stage, [{ ...base, count: inOneLayer }], scaled(zone, 0.96));
    heap(stage, [{ ...base, count: base.count - inOneLayer }, ...mix], scaled(zone, 0.84), 14, 12);
  } else {
    // Strands sag over whatever they reach, so the longest are kept well inside the rim.
    const inner = scaled(zone, 1 - max(0, length - 50) / 230);
    makeBed(stage, { ...served, vessel: { ...served.vessel, zone: inner } }, mix, zone.ry * 0.16);
    // Pieces seek the low ground, so the top of the core needs a share of its own.
    heap(
      stage,
      [base, ...mix].map((food) => ({ ...food, count: floor(food.count / 8) })),
      scaled(inner, 0.5),
      2,
    );
  }
  if (main) spaceOut(stage, [main], scaled(zone, main.count > 1 ? 0.85 : 0.1));
  return {
    crown: scaled(zone, 0.72),
    spread: [scaled(zone, 0.8)],
    spaced: true,
    tilt: 37,
    margin: 1.04,
  };
}

/** Anything soft, swept round with a spoon. The stiffer it is, the higher it stands. The side is the spoon. */
export function swirled(
  stage: Stage,
  { vessel, sauce, mix, side: spoon }: Ingredients<'sauce'>,
): Arrangement {
  const { random } = stage;
  const { level, zone } = fillOf(vessel);
  const seed = random(0, 99);
  const at = ([x, y]: number[]): Vertex => {
    const reach = reachIn(zone, x, y);
    const fromWall = smoothstep(1, 0.78, reach);
    const furrow = furrowAt(x, y, 2 + zone.ry / 17, seed) * fromWall;
    const lumps = 1.1 * noise(x / 16, y / 16, seed) + 0.25 * fbm(x / 5, y / 5, seed, 2);
    const rise = sauce.body * (sauce.body * 0.03 * zone.ry * (1 - reach ** 2) + lumps);
    const swirl = 2.4 * (sauce.swirl ?? 0) * (0.5 * fromWall - furrow);
    return vertex(x, y, level + rise + swirl, 0, furrow);
  };
  add(
    stage,
    tube(zone.rx * 10, zone.rx * 1.8, (angle, t) => at(pointIn(zone, angle, t)), sauce.material),
  );
  for (const food of tossTogether(random, mix)) {
    const piece = food.make(random);
    // Long pieces keep further in, or they would pierce the wall.
    const inset = measure(piece).size[0] * 0.36;
    const { rx, ry } = vessel.zone;
    const [x, y] = randomSpot(random, { ...vessel.zone, rx: rx - inset, ry: ry - inset });
    const lean = min(0.5, food.tumble ?? 0);
    const z = at([x, y])[2] + random(-0.3, 0.9);
    add(stage, move(piece, x, y, z, random(0, TAU), random(-lean, lean), random(-lean, lean)));
  }
  const bearing = random(0.25, 0.6);
  const [x, y] = pointIn(zone, bearing, 0.3);
  const unframed = move(spoon?.make(random) ?? [], x, y, at([x, y])[2] + 4.5, bearing, -0.24);
  add(stage, unframed);
  // The topping keeps clear of the spoon.
  const crown = { ...scaled(vessel.zone, 0.42), x: spoon ? -zone.rx * 0.4 : 0 };
  return { crown, spread: [scaled(vessel.zone, 0.8)], unframed };
}
