import { MIXED_SEEDS, ovenCrust, seedy, underCheese } from '../../materials/dough';
import { paint, specks } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import { cos, gauss, max, sin, smoothstep, sqrt } from '../../math/scalar';
import { oblong, type Outline, type Round, wavy } from '../../shapes/round';
import { type Fleck, flecked } from '../eggs/beaten';
import { CHEDDAR_SHREDS, crumbFace } from './buns';

/** A piece cut from a tray of `bake`, so that its walls show the inside. */
export const squareOf = (bake: Round, length: number, width = length): Round => ({
  ...bake,
  radius: length / 2,
  shoulder: 2,
  tuck: 0,
  step: 0.55,
  outline: oblong(width / length, 16, 0.015),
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
      ovenCrust(0.46 - 0.3 * oil, 0.4 + 0.6 * oil)(surface);
      paint(surface, 0x94743c, 0.22);
      specks(surface, 0x5c3814, 1.6, 0.4, 0.5);
    },
    [[0x44501c, 7, 0.05]],
  ),
  inside: flecked(crumbFace([0xe0bc80, 0xc8a068, 0x9c7444, 0x6c4c28], 3), [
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
  crust: seedy(
    (surface) => ovenCrust(0.4 + 0.3 * gauss(surface.w / 4), 0.2)(surface),
    [[0x2c2824, 2, 0.3], ...MIXED_SEEDS],
    (surface) => 0.75 * smoothstep(0, 3, surface.w),
  ),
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
    underCheese((surface) => ovenCrust(0.26 + 0.4 * gauss(surface.w / 15), 0.3, 0.18)(surface), 0),
    [[0x5c7424, 15, 2.4, 0.3]],
  ),
  inside: flecked(crumbFace([0xfcdc9c, 0xf0c87c, 0xd0a054], 2.2), [CHEDDAR_SHREDS, JALAPENO_DICE]),
};

/** Half a disc whose straight side faces +y, with its corners softened. */
export const halfMoon: Outline = (angle, seed) => {
  const OFFSET = 0.4;
  const toArc = OFFSET * sin(angle) + sqrt(1 - (OFFSET * cos(angle)) ** 2);
  const toFold = OFFSET / max(1e-3, sin(angle));
  return (toArc ** -9 + toFold ** -9) ** (-1 / 9) * wavy(0.03, 2.5)(angle, seed);
};
