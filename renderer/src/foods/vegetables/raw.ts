import { plain, seeded, vegetable } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import { abs, atan2, clamp, gauss, hypot, max, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Surface } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { ball, coin, ring, type Shape } from '../../shapes/cuts';
import { solid, vertex } from '../../shapes/mesh';
import { segment } from '../../shapes/segment';
import type { Table } from '../../tables';
import { cut, FLAT, type Food, LIMP, SETTLED } from '../food';

const TOMATO_WALL = [0xdc8060, 0xcc4c2c, 0xb42e18];

/** `jelly` is 1 in a seed chamber, and `out` runs from the core to the skin. */
function tomatoFlesh(surface: Surface, jelly: number, out: number): void {
  ramp(
    surface,
    TOMATO_WALL,
    0.15 + 0.6 * out + 0.22 * grain(surface, 5, 2) + 0.15 * grain(surface, 0.9),
  );
  paint(surface, 0x84280a, jelly * 0.85);
  const pip =
    jelly * smoothstep(0.36, 0.2, findCell(surface.x / 3 + surface.seed, surface.y / 3.4).distance);
  paint(surface, 0xe0a444, pip * 0.7);
  surface.bump =
    0.2 * pip - 0.5 * jelly + 0.08 * grain(surface, 1) * (1 - jelly) + 0.25 * grain(surface, 4);
  finish(surface, 0.3, 0.55 + 0.45 * jelly, 0.7);
}

const tomatoSkin = plain([0xa4240e, 0xc4441c], 0.3, 0.9, 0.45, 0.015);

const tomatoSlice: Material = (surface) => {
  const out = surface.w + 0.05 * grain(surface, 8);
  const walls = abs(
    sin(atan2(surface.y, surface.x) * 2.5 + surface.seed + 0.5 * grain(surface, 14)),
  );
  const jelly = smoothstep(0.3, 0.45, walls * sqrt(max(0, 1 - ((out - 0.57) / 0.24) ** 2)));
  if (surface.w > 0.97) tomatoSkin(surface);
  else tomatoFlesh(surface, jelly, out);
};

const tomatoWedge: Material = (surface) => {
  const out = surface.v + 0.08 * grain(surface, 9);
  const jelly =
    smoothstep(0.34, 0.42, out) *
    smoothstep(0.76, 0.7, out) *
    smoothstep(0.62, 0.5, abs(surface.w));
  if (surface.u < 0.5) tomatoSkin(surface);
  else tomatoFlesh(surface, jelly, out);
};

const cucumber = vegetable([0xc4d49c, 0xd0dca4, 0x98bc5c], [0x1e4414, 0x38661e], 0.93);

/** A thick half-moon, with skin round its curve. */
const halfMoon: Shape = (random, material) => {
  const [r, seed] = [random(14, 17), random(0, 99)];
  return solid(
    r,
    r / 2,
    random(4, 5.5),
    0.2,
    0.8,
    (x, y, z, _nx, _ny, nz) => {
      const across = (y + r / 2) * sqrt(1.02 - (x / r) ** 2);
      return vertex(x, across, z + 0.7 * noise(x / 9 + seed, y / 9), nz, 0, hypot(x, across) / r);
    },
    material,
  );
};

/** Dice whose w runs from one side to the other, so that one face has the skin or the darker flesh. */
const sidedDice =
  (size: number, round: number): Shape =>
  (random, material) =>
    chunk(
      random,
      size * random(0.42, 0.62),
      size * random(0.4, 0.52),
      size * 0.38,
      round,
      size * 0.05,
      (surface) => {
        surface.w = clamp(0.5 + (1.2 * surface.y) / size);
        material(surface);
      },
    );

const avocado: Material = (surface) => {
  ramp(
    surface,
    [0xe4d880, 0xd4d470, 0xb0c050, 0x789c30, 0x507820],
    surface.w * 0.8 + 0.15 * sin(surface.seed) + 0.1 * grain(surface, 6, 2),
  );
  surface.bump = 0.12 * grain(surface, 2.6, 2);
  finish(surface, 0.48, 0.3, 0.45);
};

const greenOlive = plain([0x60641c, 0x8c8830, 0xa49c44], 0.3, 0.9, 0.25, 0.03);
const purpleOlive = plain([0x28121a, 0x48202c, 0x643438], 0.3, 0.9, 0.15, 0.04);

/** Oval, with the hole that the pitter left at one end. */
const pittedOlive: Shape = (random, material) =>
  solid(
    random(10, 12),
    7.6,
    7.2,
    1,
    0.7,
    (x, y, z) => vertex(x - (x > 0 ? 7 * gauss(hypot(y, z) / 2.6) : 0), y * (1 + x / 90), z),
    material,
  );

export const RAW_VEGETABLES: Table<Food> = {
  'tomato-slice': cut('tomato', coin(58, 5), tomatoSlice, 4, SETTLED),
  'tomato-wedge': cut('tomato', segment(48, 26, 0.95), tomatoWedge, 6, { tumble: 0.25, give: 0.1 }),
  'cucumber-chunk': cut('cucumber', halfMoon, seeded(cucumber, 0xa4bc74, 0xe8ecc8), 14, {
    tumble: 0.45,
    give: 0.12,
  }),
  'cucumber-dice': cut('cucumber', sidedDice(10, 0.25), cucumber, 30),
  'avocado-cube': cut('avocado', sidedDice(16, 0.35), avocado, 12, { tumble: 0.45, give: 0.14 }),
  'radish-slice': cut(
    'radish',
    coin(24, 1.4),
    vegetable([0xe4d8d4, 0xf0e8e0, 0xecccd0], [0xb01c3c, 0xcc3454], 0.91),
    8,
    SETTLED,
  ),
  'red-onion-ring': cut(
    'onion-red|shallot',
    ring(34, 2.6, 2.8),
    vegetable([0xecdcdc, 0xdcb4c8], [0x74204c, 0x9c3c6c], 0.55),
    7,
    LIMP,
  ),
  'green-olive': cut('olive-green', pittedOlive, greenOlive, 8, FLAT),
  kalamata: cut('olive-black', pittedOlive, purpleOlive, 8, FLAT),
  'olive-slice': cut('olive-black', ring(14, 4, 3.6), purpleOlive, 14, FLAT),
  capers: cut(
    'capers',
    ball(6.4, 0.5),
    plain([0x3c441c, 0x646830], 0.35, 0.8, 0.2, 0.12),
    22,
    FLAT,
  ),
};
