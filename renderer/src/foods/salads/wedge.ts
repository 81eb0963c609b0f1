import { layer } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import { abs, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import type { Sauce } from '../../sauces/sauce';
import { segment } from '../../shapes/segment';
import { move, warp } from '../../shapes/transform';
import type { Food } from '../food';

/** 0 between two leaves of the head, 1 in the thickness of one. */
const leafAt = (out: number, along: number): number =>
  abs(sin(out * 30 + 4.5 * noise(along * 4, out * 5) + 1.6 * noise(along * 13, out * 12))) ** 0.6;

const iceberg: Material = (surface) => {
  const isCut = surface.u > 0.5;
  const inLeaf = isCut ? leafAt(surface.v, surface.w) : 1;
  ramp(
    surface,
    [0xe8e4ac, 0xd8e0a0, 0xb4d078, 0x80ac48],
    surface.v ** 2 * 0.85 + 0.15 * grain(surface, 14, 2),
  );
  paint(surface, 0x688c2c, 0.75 * smoothstep(0.7, 0.2, inLeaf));
  surface.bump = isCut ? 0.8 * inLeaf : 1.6 * abs(grain(surface, 11, 2));
  finish(surface, 0.38, 0.5, 0.75);
};

/** A quarter of a head, with the dressing ladled across its middle if it is written `in` one. */
export const icebergWedge =
  (dressing?: Sauce): Food['make'] =>
  (random) => {
    const quarter = segment(150, 76, 1.35, (out, along) => 3.2 * leafAt(out, along));
    const wedge = quarter(random, (surface) => {
      iceberg(surface);
      if (!dressing) return;
      const depth =
        1 -
        abs(surface.w) / 0.5 -
        0.55 * surface.v +
        0.6 * noise(surface.x / 11, surface.v * 1.6, surface.seed) +
        0.2;
      surface.v = smoothstep(0, 1.5, depth);
      layer(surface, dressing.material, smoothstep(0, 0.05, depth));
      surface.bump += 1.6 * smoothstep(0, 0.25, depth);
    });
    // It rests on its outer leaves, which give a little, with both cut faces showing.
    return warp(move(wedge, 0, 0, 0, 0, 0, -1.4), (x, y, z) => [x, y, z * 0.72]);
  };
