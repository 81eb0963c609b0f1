import type { Food } from '../../foods/food';
import { floor, min, PI, sqrt, TAU } from '../../math/scalar';
import { poolJuices } from '../../plating/liquids';
import { spaceOut } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, pointIn, scaled, type Zone } from '../../plating/zone';
import type { Arrangement, Ingredients } from '../layout';
import { makeBed, overlap, pressInto, type Salad, setInPatch } from './bed';

const arrangementOn = (zone: Zone): Arrangement => ({
  crown: scaled(zone, 0.72),
  spread: [scaled(zone, 0.85)],
  spaced: true,
  tilt: 34,
});

/** The mix runs through the base, with enough of it on top to be seen. The main is set in the middle. */
export function tossed(stage: Stage, salad: Salad): Arrangement {
  const {
    main,
    mix,
    vessel: { zone },
  } = salad;
  const shown = (food: Food): number => min(food.count, 8 + floor(food.count / 8));
  const bed = makeBed(
    stage,
    salad,
    mix.map((food) => ({ ...food, count: food.count - shown(food) })),
  );
  pressInto(stage, bed, () => {
    const onTop = mix.map((food) => ({ ...food, count: shown(food), give: 0.25 }));
    spaceOut(stage, onTop, scaled(zone, 0.94));
    if (main) setInPatch(stage, main, { ...scaled(zone, 0.66), yaw: zone.yaw + 0.3 });
  });
  return arrangementOn(zone);
}

/** Each portion of the mix has its own place round the bed, starting at the front. The main takes the middle. */
export function composed(stage: Stage, salad: Salad): Arrangement {
  const {
    main,
    mix,
    vessel: { zone },
  } = salad;
  const size = (zone.rx + zone.ry) / 2;
  pressInto(stage, makeBed(stage, salad, []), () => {
    mix.forEach((food, i) => {
      const bearing = (i * TAU) / mix.length - 2;
      const [x, y] = pointIn(zone, bearing, main ? 0.68 : 0.56);
      const patch = { ...disc(size * (main ? 0.26 : 0.38), x, y), rx: (size * 1.9) / mix.length };
      setInPatch(stage, food, { ...patch, yaw: zone.yaw + bearing + PI / 2 });
    });
    if (main) setInPatch(stage, main, scaled(zone, 0.38));
  });
  return arrangementOn(zone);
}

/** Each portion of the mix is a stripe across the bed, from left to right. */
export function striped(stage: Stage, salad: Salad): Arrangement {
  const {
    mix,
    vessel: { zone },
  } = salad;
  pressInto(stage, makeBed(stage, salad, []), () => {
    mix.forEach((food, i) => {
      const along = ((2 * i + 1) / mix.length - 1) * 0.9;
      const [x, y] = pointIn(zone, 0, along);
      const [rx, ry] = [
        zone.ry * 0.86 * sqrt(1 - 0.7 * along * along),
        (zone.rx * 0.62) / mix.length,
      ];
      setInPatch(stage, food, { x, y, rx, ry, squareness: 5, yaw: zone.yaw + PI / 2 });
    });
  });
  return arrangementOn(zone);
}

/** Slices of the main and the mix take turns round a ring, with a few more in its middle. */
export function wreath(
  stage: Stage,
  { vessel, vesselMeshes, main, mix }: Ingredients<'main'>,
): Arrangement {
  const before = stage.pile.slice();
  const turns = [main, ...mix];
  for (const [reach, rounds] of [
    [0.72, main.count],
    [0.2, 3],
  ]) {
    const count = rounds * turns.length;
    const slices = Array.from({ length: count }, (_, i) => {
      const bearing = (i * TAU) / count;
      return {
        food: turns[i % turns.length],
        at: [...pointIn(vessel.zone, bearing, reach), bearing],
      };
    });
    overlap(stage, slices, 0.36);
  }
  poolJuices(stage, vesselMeshes, before, [0xe8d050, 0xc0a020]);
  return { ...arrangementOn(vessel.zone), crown: scaled(vessel.zone, 0.9) };
}
