import { onTop, ovenCrust, seedy, SESAME_SEEDS } from '../../materials/dough';
import { grain, specks } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { cos, sin, spline, TAU } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { vertex } from '../../shapes/mesh';
import { sculpt } from '../../shapes/sculpt';

/** A rope of dough through [x, y, z, radius] points. It fuses where it crosses itself. */
function rope(random: Random, path: number[][], material: Material): Mesh {
  const seed = random(0, 99);
  const count = path.length * 4;
  const balls = Array.from({ length: count + 1 }, (_, i) =>
    [0, 1, 2, 3].map(
      (axis) => spline(path, i / count, axis) + 1.2 * noise(i / 10 + seed, axis * 7),
    ),
  );
  return sculpt(
    [balls],
    2,
    1,
    (x, y, z, nx, ny, nz) => {
      const ridge = fbm(x / 8 + seed, y / 8, z / 8, 3);
      return vertex(x + nx * ridge * 0.5, y + ny * ridge * 0.5, z + nz * ridge * 0.5, nz, ridge);
    },
    material,
  );
}

const everything = seedy(
  ovenCrust(0.5, 0.7),
  [SESAME_SEEDS, [0x28262c, 1.7, 0.3]],
  (surface) => onTop(surface) * (0.85 + 0.5 * grain(surface, 18)),
);

export const bagel = (random: Random): Mesh =>
  rope(
    random,
    Array.from({ length: 11 }, (_, i) => [
      31 * cos((i * TAU) / 10),
      31 * sin((i * TAU) / 10),
      0,
      14.5,
    ]),
    everything,
  );

// prettier-ignore
const KNOT = [[-33, -8, 0, 7], [-16, -3, -1, 9], [3, 5, 0, 9], [17, 0, 6, 9.5], [12, -13, 12, 10], [-4, -10, 17, 10], [-14, 5, 13, 10],
  [-8, 19, 4, 9.5], [6, 17, 8, 9], [9, 6, 18, 8.5], [21, 6, 16, 8], [34, 10, 4, 7]];

export const garlicKnot = (random: Random): Mesh => rope(random, KNOT, ovenCrust(0.4, 1));

// prettier-ignore
const PRETZEL = [[-33, -33, 10, 6.5], [-17, -13, 5, 6], [4, 3, 9, 5.5], [5, 16, 2, 5.5], [-14, 35, 0, 6], [-41, 37, 0, 7], [-57, 9, 0, 8],
  [-41, -25, 0, 9], [0, -40, 1, 10.5], [41, -25, 0, 9], [57, 9, 0, 8], [41, 37, 0, 7], [14, 35, 3, 6], [-5, 16, 10, 5.5], [-4, 3, 1, 5.5],
  [17, -13, 4, 6], [33, -33, 10, 6.5]];

export const pretzel = (random: Random): Mesh =>
  rope(random, PRETZEL, (surface) => {
    ovenCrust(0.66, 1)(surface);
    specks(surface, 0xf4f0e8, 5, 1.2, 0.5 * onTop(surface), 0.6);
  });
