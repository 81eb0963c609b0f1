import {
  acrossJoint,
  alongJoint,
  MIXED_SEEDS,
  onTop,
  ovenCrust,
  type Seed,
  seedy,
} from '../../materials/dough';
import { grain, paint, ramp } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import { abs, smoothstep } from '../../math/scalar';
import type { Joint } from '../../shapes/joint';
import { type Fleck, flecked } from '../eggs/beaten';
import { crumbFace } from './buns';

interface Loaf {
  height: number;
  /** How dark the crust is, 0..1. */
  level: number;
  /** Light to dark. The split along the top shows the first. */
  crumb: number[];
  flecks?: Fleck[];
  /** Strewn along the top before baking. */
  seeds?: Seed[];
}

/** A loaf from a tin, split along the top where it rose. */
export const tinLoaf = ({ height, level, crumb, flecks = [], seeds = [] }: Loaf): Joint => ({
  length: 190,
  width: 100,
  height,
  slice: 13,
  squareness: [9, 2.9],
  ends: 14,
  ragged: 0.6,
  crust: seedy(
    (surface) => {
      const offSplit = abs(
        surface.y + 7 * noise(surface.x / 30, 1) + 2.5 * fbm(surface.x / 6, surface.y / 6, 2, 2),
      );
      const split = smoothstep(8, 4.5, offSplit) * smoothstep(0.5, 0.9, surface.u);
      surface.u = 0.4 + 0.6 * surface.u; // the tin browns the walls too
      ovenCrust(level, 0.1)(surface);
      ramp(surface, crumb, 0.25 + 0.5 * grain(surface, 2, 2), split * 0.85);
      surface.bump += split * (0.3 * grain(surface, 1.5, 2) - 1.6);
    },
    seeds,
    (surface) => smoothstep(34, 14, abs(surface.y)) * onTop(surface),
    alongJoint,
  ),
  inside: flecked(crumbFace(crumb, 2.4), flecks, acrossJoint),
});

/** It does not rise, and is little but seeds. */
export const SEED_LOAF: Joint = {
  length: 190,
  width: 100,
  height: 56,
  slice: 10,
  squareness: [9, 6],
  ends: 14,
  ragged: 1,
  crust: seedy(ovenCrust(0.66, 0.2), MIXED_SEEDS, () => 0.8, alongJoint),
  inside(surface) {
    seedy(
      crumbFace([0xdcb878, 0xc49c5c, 0x946c3c], 2),
      MIXED_SEEDS,
      () => 0.62,
      acrossJoint,
    )(surface);
    paint(surface, 0x5c3010, 0.85 * smoothstep(3.5, 1, surface.v));
  },
};
