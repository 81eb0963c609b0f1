import { finish, grain, ramp } from '../materials/surface';
import { wood } from '../materials/tableware';
import { fbm } from '../math/noise';
import type { Random } from '../math/random';
import { clamp, cos, hypot, max, min, sin, smoothstep, sqrt } from '../math/scalar';
import type { Material, Mesh } from '../render/scene';
import type { Sauce } from '../sauces/sauce';
import { type Deform, solid, tube, vertex } from '../shapes/mesh';
import type { Table } from '../tables';
import { type Food, modelled } from './food';

const olivewood = wood([0x7c5430, 0xb08450, 0xd0ac78], 900);

/** Nothing is mirrored in this renderer, so bands that follow the slope stand in for reflections. */
const steel: Material = (surface) => {
  const band = 0.5 + 0.5 * sin(surface.up * 9 + 2 * grain(surface, 26));
  ramp(surface, [0x4c4a48, 0x8c8a84, 0xc8c6c0], 0.2 + 0.7 * band);
  finish(surface, 0.28, 0.7, 0);
};

/** Its bowl is at the origin and its handle runs along x. */
function emptySpoon(material: Material, thickness: number): Mesh {
  const [BOWL, LENGTH] = [21, 122];
  return tube(
    40,
    150,
    (angle, t) => {
      const x = t * LENGTH - BOWL;
      const oval = sqrt(max(0, 1 - (x / BOWL) ** 2));
      const handle =
        (2.6 + 3.4 * smoothstep(30, 92, x)) * smoothstep(0, 12, x) * sqrt(clamp((1 - t) / 0.05));
      const y = hypot(14.5 * oval, handle) * cos(angle);
      const hollow = 5.5 * max(0, 1 - (x / BOWL) ** 2 - (y / 14.5) ** 2);
      const crank = 6 * smoothstep(16, 46, x);
      return vertex(
        x,
        y,
        crank - hollow + thickness * sin(angle) * smoothstep(0, 0.02, min(t, 1 - t)),
      );
    },
    material,
  );
}

/** Thick sauces stand proud of the spoon. */
function spoonful(random: Random, sauce: Sauce): Mesh {
  const seed = random(0, 99);
  const heaped: Deform = (x, y, z, _nx, _ny, nz) => {
    const lumps = fbm(x / 9 + seed, y / 6, z / 9, 2);
    const spill = 1 + 0.08 * sauce.body * lumps;
    return vertex(
      x * spill - 1,
      y * spill,
      1 + z * (z > 0 ? 1 + 0.6 * lumps : 0.3),
      nz,
      0.4 - lumps,
    );
  };
  return solid(18, 12.6, 1 + 3 * min(2.4, sauce.body), 1, 0.6, heaped, sauce.material);
}

const spoon = (material: Material, thickness: number): Food =>
  modelled('', () => emptySpoon(material, thickness), 1, {
    tumble: 0,
    give: 0.02,
    holding: (sauce) => (random) => [emptySpoon(material, thickness), spoonful(random, sauce)],
  });

/** Written `spoon in pesto`, as a prop or as the side of `swirled`. */
export const SPOONS: Table<Food> = {
  spoon: spoon(steel, 0.9),
  'wooden-spoon': spoon(olivewood, 2.2),
};
