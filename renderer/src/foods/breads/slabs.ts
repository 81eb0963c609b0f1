import { ALMOND_CRUMB, MIXED_SEEDS, ovenCrust, seedy } from '../../materials/dough';
import { layer, plain } from '../../materials/families';
import { meltedCheese } from '../../materials/ingredients';
import { grain, paint, specks } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import {
  abs,
  atan2,
  clamp,
  cos,
  gauss,
  hypot,
  max,
  min,
  sin,
  smoothstep,
  sqrt,
} from '../../math/scalar';
import { oblong, type Outline, type Round, wavy } from '../../shapes/round';
import { type Fleck, flecked } from '../eggs/beaten';
import { CHEDDAR_SHREDS, crumbFace } from './buns';

/** A square cut from a tray of `bake`, so that its walls show the inside. */
export const squareOf = (bake: Round, side: number): Round => ({
  ...bake,
  radius: side / 2,
  shoulder: 2,
  tuck: 0,
  step: 0.55,
  outline: oblong(1, 16, 0.015),
  relief: (x, y, _fromEdge, seed) => bake.relief?.(x, y, bake.radius, seed) ?? 0,
  crust(surface) {
    if (surface.u < 0.3 && bake.inside) {
      surface.v = bake.height + 2 - surface.z;
      bake.inside(surface);
    } else {
      surface.w = bake.radius;
      bake.crust(surface);
    }
  },
});

const dimpleAt = (x: number, y: number): number =>
  gauss(findCell(x / 21, y / 21, 3).distance / 0.27);

export const FLAX_FOCACCIA: Round = {
  radius: 115,
  height: 25,
  shoulder: 6,
  ragged: 0.6,
  relief: (x, y, _fromEdge, seed) => 2 + 1.5 * noise(x / 20 + seed, y / 20) - 6.5 * dimpleAt(x, y),
  crust: seedy(
    (surface) => {
      const oil = dimpleAt(surface.x, surface.y);
      ovenCrust(0.52 - 0.3 * oil, 0.4 + 0.6 * oil)(surface);
      paint(surface, 0x94743c, 0.22);
      specks(surface, 0x5c3814, 1.6, 0.4, 0.5);
    },
    [[0x44501c, 7, 0.05]],
  ),
  inside: flecked(crumbFace([0xccac70, 0xb49058, 0x8c683c, 0x604424], 3), [
    [0x6c4420, 1.8, 0.5, 0.5],
  ]),
};

export const SEED_CRACKER: Round = {
  radius: 42,
  height: 3.6,
  shoulder: 1.5,
  ragged: 0.7,
  outline: (angle, seed) => oblong(0.68, 9)(angle, seed) * wavy(0.035, 9)(angle, seed),
  relief: (x, y, _fromEdge, seed) => 1 + noise(x / 30 + seed, y / 30),
  crust: seedy(plain([0x8c6434, 0xb08848], 0.6, 0.1, 0.2, 0.3), [
    [0x2c2824, 2, 0.5],
    ...MIXED_SEEDS,
  ]),
};

const JALAPENO_DICE: Fleck = [0x5c7424, 11, 2.6, 0.5];

export const SKILLET_BREAD: Round = {
  radius: 114,
  height: 27,
  shoulder: 9,
  tuck: 5,
  ragged: 0.9,
  relief: (x, y, fromEdge, seed) =>
    5 * smoothstep(0, 70, fromEdge) + 1.5 * noise(x / 18 + seed, y / 18),
  crust: flecked(
    (surface) => {
      ovenCrust(0.26 + 0.4 * gauss(surface.w / 15), 0.3, 0.18)(surface);
      const cheese = smoothstep(0, 0.2, grain(surface, 15, 3)) * smoothstep(6, 18, surface.w);
      [surface.u, surface.v] = [0, 1];
      layer(surface, meltedCheese, cheese * 0.85);
    },
    [[0x5c7424, 15, 2.4, 0.3]],
  ),
  inside: flecked(crumbFace([0xf0d894, 0xe4c474, 0xc49c50], 2.2), [CHEDDAR_SHREDS, JALAPENO_DICE]),
};

/** Half a disc whose straight side faces +y, with its corners softened. */
export const halfMoon: Outline = (angle, seed) => {
  const OFFSET = 0.4;
  const toArc = OFFSET * sin(angle) + sqrt(1 - (OFFSET * cos(angle)) ** 2);
  const toFold = OFFSET / max(1e-3, sin(angle));
  return (toArc ** -9 + toFold ** -9) ** (-1 / 9) * wavy(0.03, 2.5)(angle, seed);
};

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

export const CALZONE: Round = {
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
    flecked(plain([0xecdcb4, 0xf0e8d0], 0.36, 0.8, 0.7, 0.15), [
      [0xc87468, 9, 4.2, 0.8],
      [0x3c5820, 8, 1.6, 0.4],
    ])(surface);
    layer(surface, crumbFace(ALMOND_CRUMB, 2), smoothstep(6, 4.5, min(surface.v, surface.z)));
  },
};
