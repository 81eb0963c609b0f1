import { bakedDough, cinnamonCoat, ganache, whippedCream } from '../../materials/confections';
import { layer } from '../../materials/families';
import { grain } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import { abs, clamp, cos, max, min, sin, smoothstep, sqrt, TAU } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import type { Shape } from '../../shapes/cuts';
import { solid, tube, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import type { Table } from '../../tables';
import { CRISP, cut, type Food, modelled } from '../food';

const doughnut: Shape = (random, material) => {
  const seed = random(0, 99);
  return tube(
    150,
    70,
    (angle, t) => {
      const thick = 14 + 1.1 * noise(cos(angle) * 1.5 + seed, sin(angle) * 1.5, sin(t * TAU));
      const r = 25 + thick * cos(t * TAU);
      return vertex(r * cos(angle), r * sin(angle), thick * 0.92 * sin(t * TAU), sin(t * TAU));
    },
    material,
  );
};

/** Piped through a star tip. Sets v = 1 on its ridges. */
const churro: Shape = (random, material) => {
  const [seed, bow] = [random(0, 99), random(-7, 7)];
  return tube(
    72,
    90,
    (angle, t) => {
      const ridge = 1 - abs(sin(angle * 3.5 + t * 1.2 + seed));
      const r =
        (7 + 4 * ridge + 0.8 * noise(t * 9, angle, seed)) *
        sqrt(smoothstep(0, 0.03, min(t, 1 - t)));
      return vertex(
        (t - 0.5) * 106,
        r * cos(angle) + bow * (2 * t - 1) ** 2,
        r * sin(angle),
        sin(angle),
        ridge,
      );
    },
    material,
  );
};

/** Narrows the last 18 mm of a finger to a round end. */
const roundedAt = (x: number, half: number): number =>
  sqrt(1 - 0.9 * clamp((abs(x) - half + 18) / 18) ** 2);

/** Split, with a rope of cream between the halves and chocolate on the lid. */
const eclair: Food['make'] = (random) => {
  const seed = random(0, 99);
  const half = (height: number, material: Material): Mesh =>
    solid(
      56,
      18,
      height,
      0.98,
      0.6,
      (x, y, z, nx, ny, nz) => {
        const ridge = fbm(x / 22 + seed, y / 3.5, z / 3.5, 2);
        const out = 1.1 * ridge * smoothstep(0.75, 0.3, nz) + noise(x / 15, y / 15, seed);
        return vertex(
          x + nx * out,
          (y + ny * out) * roundedAt(x, 56),
          z + nz * out + 3 * (1 - (y / 18) ** 2) * max(0, nz),
          nz,
          ridge,
        );
      },
      material,
    );
  const choux: Material = (surface) => bakedDough(surface, 0.4 + 0.25 * surface.v);
  const lid = half(7, (surface) => {
    choux(surface);
    const glaze = surface.z - 2.6 + 2.2 * grain(surface, 9);
    layer(surface, ganache, smoothstep(0, 0.4, glaze));
    surface.bump += 0.6 * smoothstep(0, 1.5, glaze);
  });
  const cream = solid(
    53,
    16,
    6.5,
    0.95,
    0.6,
    (x, y, z, nx, ny, nz) => {
      const frill = abs(sin(x / 2.8 + z / 3 + seed));
      return vertex(x + nx * frill, (y + ny * 2.4 * frill) * roundedAt(x, 53), z, nz, 1 - frill);
    },
    whippedCream,
  );
  return [half(7.5, choux), ...move(cream, 0, 0, 10), ...move(lid, 0, 0, 19.5)];
};

export const PASTRIES: Table<Food> = {
  doughnut: cut(
    'almond-flour cinnamon',
    doughnut,
    (surface) => cinnamonCoat(surface, 0.36 + 0.12 * abs(surface.u)),
    6,
  ),
  churro: cut(
    'almond-flour cinnamon',
    churro,
    (surface) => cinnamonCoat(surface, 0.25 + 0.3 * surface.v),
    10,
    CRISP,
  ),
  eclair: modelled('almond-flour heavy-cream chocolate*', eclair, 4),
};
