import { ROAST } from '../../materials/families';
import { blackPepper, finish, grain, ramp } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import { cos, hypot, lerp, sin, smoothstep, sqrt, TAU } from '../../math/scalar';
import { addFilm, dip, fillWith } from '../../plating/liquids';
import { add } from '../../plating/pile';
import { tossTogether } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, pointIn, randomSpot, reachIn, scaled } from '../../plating/zone';
import type { Material } from '../../render/scene';
import { sheet, vertex, type Vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import { fillOf } from '../../vessels/vessel';
import type { Arrangement, Ingredients } from '../layout';

/** Reads u = nearness to the wall, v = height on a ridge. Ridges brown first. */
const brownedMash: Material = (surface) => {
  const fine = grain(surface, 1.4, 3);
  ramp(
    surface,
    [0xf0e0b8, ...ROAST],
    0.1 +
      0.3 * surface.v * (0.9 + grain(surface, 20, 3)) +
      0.14 * grain(surface, 34, 2) +
      0.25 * surface.u +
      0.05 * fine,
  );
  surface.bump = 0.12 * fine + 0.25 * grain(surface, 3.4);
  finish(surface, 0.5, 0.4, 0.55);
  blackPepper(surface, 0.08);
};

/** A pie under forked mash, with the nearest corner spooned out to show the filling. */
export function mashTopped(stage: Stage, ingredients: Ingredients<'sauce'>): Arrangement {
  const { vessel, sauce, mix } = ingredients;
  const { level, zone } = fillOf(vessel);
  const [scoopX, scoopY] = pointIn(zone, -0.85, 0.8);
  const scoop = disc(zone.ry * 0.72, scoopX, scoopY);
  const fillingLevel = level - 5;
  for (const food of tossTogether(stage.random, mix)) {
    const spots = Array.from({ length: 30 }, () => randomSpot(stage.random, scoop));
    const [x, y] = spots.find(([px, py]) => reachIn(zone, px, py) < 0.9) ?? [scoopX, scoopY];
    const z = fillingLevel + stage.random(0, 4) + 5 * reachIn(scoop, x, y) ** 2;
    add(
      stage,
      dip(move(food.make(stage.random), x, y, z, stage.random(0, TAU), stage.random(-0.6, 0.6)), 5),
    );
  }
  addFilm(stage, fillingLevel, sauce.film);
  fillWith(stage, sauce, fillingLevel, zone);

  const r = hypot(zone.rx, zone.ry);
  const at = (u: number, v: number): Vertex => {
    const [x, y] = [(u * 2 - 1) * r, (v * 2 - 1) * r];
    const reach = reachIn(zone, x, y) + 0.03 * noise(x / 14, y / 14);
    const kept = smoothstep(0.86, 1.02, reachIn(scoop, x, y) + 0.16 * fbm(x / 22, y / 22, 4, 3));
    // Each stroke of the fork keeps its own direction.
    const stroke = findCell(x / 52 + 0.2 * noise(x / 30, y / 30), y / 40, 3);
    const bearing = 0.5 + stroke.id * 1.3;
    const tines = sin((x * cos(bearing) + y * sin(bearing) + 5 * noise(x / 28, y / 28, 7)) / 1.15);
    const ridge =
      (0.5 + 0.5 * tines) * smoothstep(0, 0.12, stroke.border) * (0.8 + 0.5 * noise(x / 6, y / 6));
    const top =
      level + 14 + 4 * noise(x / 30, y / 30, 5) + 2.2 * ridge + 0.8 * fbm(x / 4, y / 4, 1, 2);
    const z = lerp(fillingLevel - 4, top, sqrt(kept) * smoothstep(1.04, 0.9, reach) ** 0.4);
    return vertex(x, y, z, smoothstep(0.84, 1, reach) * kept, (0.25 + ridge) * kept ** 6);
  };
  add(
    stage,
    sheet((r * 2) / 0.7, (r * 2) / 0.7, at, brownedMash, (x, y) => reachIn(zone, x, y) < 1),
  );
  const top = scaled(vessel.zone, 0.85);
  return { crown: top, spread: [top], spaced: true };
}
