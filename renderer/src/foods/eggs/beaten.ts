import { flatOn, type Plane } from '../../materials/dough';
import { crumb } from '../../materials/families';
import { scorch } from '../../materials/seared';
import { blackPepper, brighten, finish, grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import { abs, gauss, min, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import type { Shape } from '../../shapes/cuts';
import { type Round, wavy } from '../../shapes/round';
import { warp } from '../../shapes/transform';

const BEATEN = [0xf0dc94, 0xecca60, 0xe4b43c];

/** Beaten egg, just set. `browning` is 0 for a pale French omelette and 0.7 for a street stall's. */
export const setEgg =
  (browning: number, wet = 0.7): Material =>
  (surface) => {
    const fine = grain(surface, 1.5, 2);
    ramp(surface, BEATEN, 0.52 + 0.45 * grain(surface, 7, 3) - 0.2 * surface.v + 0.1 * fine);
    const lace = 0.5 * grain(surface, 19, 2) + 0.36 * grain(surface, 4, 3) + 0.3 * surface.v;
    if (browning) scorch(surface, browning * (0.55 + 0.45 * surface.u) - 0.5 + 0.7 * lace);
    surface.bump = 0.09 * fine + 0.3 * grain(surface, 3.4, 2);
    finish(surface, 0.38, wet, 0.6);
  };

/** A soft fold of scrambled egg. */
export const curd: Shape = (random, material) => {
  const seed = random(0, 99);
  const lump = chunk(random, random(8, 15), random(6, 9), random(3, 4.5), 1, 3.6, material, 0.8);
  return warp(lump, (x, y, z) => [
    x + 2 * noise(y / 5, z / 5, seed),
    y + 3 * noise(x / 8, z / 6, seed),
    z + 3.5 * noise(x / 10 + seed, y / 7),
  ]);
};

/** A heap of curds that cling together, billowing at three sizes. */
export const scrambled = (flecks: Fleck[]): Round => ({
  radius: 72,
  height: 13,
  shoulder: 16,
  tuck: 3,
  ragged: 1.6,
  step: 0.5,
  outline: (angle, seed) => wavy(0.12, 2)(angle, seed) * wavy(0.07, 7)(angle, seed),
  relief(x, y, fromEdge, seed) {
    const [a, b] = [x + 6 * noise(x / 13, y / 13, seed), y + 6 * noise(x / 13, y / 13, 5)];
    const billow = (size: number): number => abs(noise(a / size + seed, (b / size) * 1.35)) ** 0.75;
    const curds = 12 * billow(23) + 5 * billow(10) + 1.2 * billow(4.5);
    return 15 * smoothstep(0, 65, fromEdge) + (curds - 5) * smoothstep(-6, 10, fromEdge);
  },
  crust: flecked(setEgg(0, 1), flecks),
});

/** Colour, gap, size and density of something chopped and stirred in. */
export type Fleck = [number, number, number, number];

/** Chopped things set in a batter, seen on its top, its walls and its cut faces alike. */
export const flecked =
  (base: Material, flecks: Fleck[], plane: Plane = flatOn): Material =>
  (surface) => {
    base(surface);
    const rough = grain(surface, 2.5, 2);
    const [a, b] = plane(surface);
    for (const [colour, gap, size, density] of flecks) {
      const cell = findCell(
        a / gap + 0.3 * grain(surface, gap * 0.7),
        b / gap + surface.seed,
        colour,
      );
      if (cell.id > density) continue;
      const radius = size * (0.5 + (0.5 * cell.id) / density);
      const cover = smoothstep(1.12, 0.82, (cell.distance * gap) / radius + 0.4 * rough);
      paint(surface, colour, cover * (0.85 + 0.25 * grain(surface, 4)));
      brighten(surface, 1 + 0.35 * cover * rough);
      surface.bump += cover * min(0.6, size * 0.15);
      surface.translucency *= 1 - 0.6 * cover;
    }
  };

const SPINACH: Fleck[] = [
  [0x35521c, 13, 6, 0.6],
  [0x4c6c24, 5, 1.5, 0.35],
];

/** The cut face of baked egg. Reads v = millimetres under the crust. */
export const eggCrumb: Material = (surface) => {
  crumb([0xfce0a0, 0xf4cc7c, 0xdca850], 4)(surface);
  scorch(surface, 0.2 - surface.v * 0.3);
  finish(surface, 0.45, 0.4, 0.6);
};

/** Eggs baked in a pan: puffed at the rim, uneven on top, and tender inside. */
export const eggBake = (
  radius: number,
  height: number,
  browning: number,
  flecks: Fleck[],
): Round => ({
  radius,
  height,
  shoulder: 6,
  tuck: 7,
  ragged: 1,
  relief: (x, y, fromEdge, seed) =>
    3.5 * gauss((fromEdge - 7) / 9) + 2.2 * noise(x / 17 + seed, y / 17),
  crust(surface) {
    flecked(setEgg(browning), flecks)(surface);
    const rim = smoothstep(15, 0, surface.w + 9 * grain(surface, 13, 3));
    scorch(surface, 0.72 * rim - 0.35 + 0.15 * rim * grain(surface, 2.5, 2));
    blackPepper(surface, 0.14);
  },
  inside: flecked(eggCrumb, flecks),
});

export const SPINACH_FRITTATA = eggBake(112, 26, 0.55, SPINACH);
