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
  abs(sin(out * 36 + 4 * noise(along * 5, out * 7) + 2.6 * noise(along * 17, out * 14))) ** 0.6;

const iceberg: Material = (surface) => {
  const isCut = surface.u > 0.5;
  const inLeaf = isCut ? leafAt(surface.v, surface.w) : 1;
  const outward = surface.v ** 3 * 0.9 + 0.2 * grain(surface, 9, 2);
  ramp(surface, [0xf4f0c0, 0xe8ecb0, 0xc8dc84, 0x94bc4c], outward);
  paint(surface, 0x8ca434, 0.7 * smoothstep(0.75, 0.2, inLeaf));
  surface.bump = isCut
    ? 0.9 * inLeaf + 0.3 * grain(surface, 2.5)
    : 1.6 * abs(grain(surface, 11, 2));
  finish(surface, 0.38, 0.6, 0.75);
};

/** A quarter of a head, with the dressing ladled across its middle if it is written `in` one. */
export const icebergWedge =
  (dressing?: Sauce): Food['make'] =>
  (random) => {
    const quarter = segment(140, 74, 1.5, (out, along) => 5 * leafAt(out, along));
    const wedge = quarter(random, (surface) => {
      iceberg(surface);
      if (!dressing) return;
      const runs = 0.7 * noise(surface.x / 8, surface.v * 1.2, surface.seed);
      const depth = 1 - abs(surface.w) / 0.7 - 0.85 * surface.v + runs;
      surface.v = 0;
      layer(surface, dressing.material, smoothstep(0, 0.05, depth));
      surface.bump += 1.8 * smoothstep(0, 0.25, depth);
    });
    // It rests on its outer leaves, with both cut faces showing and their edges frilled.
    return warp(move(wedge, 0, 0, 0, 0, 0, -1.2), (x, y, z) => [
      x + 2.5 * noise(y / 6, z / 6, x / 9),
      y + 3.5 * noise(x / 6, z / 6, y / 9),
      z * 0.62,
    ]);
  };
