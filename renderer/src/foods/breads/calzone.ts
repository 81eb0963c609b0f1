import { ALMOND_CRUMB, ovenCrust } from '../../materials/dough';
import { layer, plain } from '../../materials/families';
import { paint } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import {
  abs,
  atan2,
  clamp,
  gauss,
  hypot,
  max,
  min,
  PI,
  sin,
  smoothstep,
  sqrt,
} from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { type Round, sectorOf } from '../../shapes/round';
import { move } from '../../shapes/transform';
import { flecked } from '../eggs/beaten';
import { crumbFace } from './buns';
import { halfMoon } from './slabs';

const CALZONE_MM = 135;

/** 0..1: how far into one of the three slashes that let out the steam. */
const slashAt = (x: number, y: number): number =>
  max(
    ...[-52, 0, 52].map((at) => gauss(hypot((x - at + (y * at) / 200) / 3.6, (y + 2) / 19) ** 2)),
  );

/** 0..1: how far onto the crimped border, which follows the curved side only. */
const borderAt = (x: number, y: number): number =>
  smoothstep(CALZONE_MM - 28, CALZONE_MM - 17, hypot(x, y - CALZONE_MM * 0.4));

const crimpAt = (x: number, y: number): number =>
  abs(sin(atan2(y - CALZONE_MM * 0.4, x) * 21 + hypot(x, y - CALZONE_MM * 0.4) / 9));

const CALZONE: Round = {
  radius: CALZONE_MM,
  height: 11,
  shoulder: 9,
  tuck: 3,
  ragged: 0.5,
  outline: halfMoon,
  relief(x, y, fromEdge, seed) {
    const fromSeam = CALZONE_MM - 19 - hypot(x, y - CALZONE_MM * 0.4);
    const filled = (mm: number): number => sqrt(1 - (1 - clamp(mm / 42)) ** 2);
    const belly =
      (31 + 4 * noise(x / 30 + seed, y / 30)) * filled(fromSeam) * filled(fromEdge + 0.5);
    return belly + 4.5 * borderAt(x, y) * crimpAt(x, y) - 4 * slashAt(x, y);
  },
  crust(surface) {
    const { x, y } = surface;
    ovenCrust(0.47 - 0.25 * borderAt(x, y) * (1 - crimpAt(x, y)), 0.8, 0.14)(surface);
    paint(surface, 0xeedcac, smoothstep(0.15, 0.6, slashAt(x, y)));
  },
  inside(surface) {
    flecked(plain([0xf4dca4, 0xf8ecd0], 0.36, 0.8, 0.7, 0.15), [
      [0xdc8470, 9, 4.2, 0.8],
      [0x3c5820, 8, 1.6, 0.4],
    ])(surface);
    layer(surface, crumbFace(ALMOND_CRUMB, 2), smoothstep(6, 4.5, min(surface.v, surface.z)));
  },
};

/** Cut across the middle and hinged open at the fold, to show the filling. */
export function openedCalzone(random: Random): Mesh[] {
  const seed = random(0, 99);
  return [-1, 1].flatMap((side) => {
    const half = sectorOf(CALZONE, (-side * PI) / 2, (-side * PI) / 2 + PI, seed);
    return move(move(half, side * 3, -CALZONE_MM * 0.4), 0, 40, 0, side * 0.42);
  });
}
