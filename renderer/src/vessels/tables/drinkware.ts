import { stoneware } from '../../materials/tableware';
import { cos, PI, sin, smoothstep } from '../../math/scalar';
import { add } from '../../plating/pile';
import { disc } from '../../plating/zone';
import type { Material, Mesh } from '../../render/scene';
import { tube, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import type { Table } from '../../tables';
import { addGlassOf, addStraw, type GlassShape } from '../glass';
import { ramekin } from '../ovenware';
import { lathe } from '../round';
import type { Vessel, VesselEntry } from '../vessel';

/** One person's cup or glass, framed whole. `bore` is its inside radius at the `level`. */
const forOne = (radius: number, bore: number, level: number, tilt: number): Vessel => ({
  zone: disc(bore - 6),
  radius,
  fill: { level, zone: disc(bore + 0.8) },
  tilt,
  margin: 1.16,
  small: true,
  tall: true,
  footprint: 190,
});

/** `straw` is the colour of the straw's stripe, if it has one. */
const glassware = (shape: GlassShape, tilt: number, straw?: number): VesselEntry => ({
  kind: 'drink',
  set(stage, _look, sauce) {
    const boreAt = addGlassOf(stage, shape, sauce);
    if (straw) addStraw(stage, shape, straw);
    return { ...forOne(shape.radiusAt(1) + 1, boreAt(shape.level), shape.level, tilt), boreAt };
  },
});

/** Thrown with a belly, and with a handle on the right. */
function mug(radius: number, height: number, material: Material): Mesh[] {
  const [r, h] = [radius, height];
  // prettier-ignore
  const profile = [[0, 7], [r - 14, 8], [r - 6, h * 0.3], [r - 4, h * 0.65], [r - 4, h - 5], [r - 3.5, h - 1], [r - 1.5, h],
    [r, h - 2], [r, h - 9], [r, h * 0.6], [r - 1.5, h * 0.3], [r - 7, 6], [r - 13, 0]];
  const handle = tube(
    16,
    50,
    (angle, t) => {
      const reach = h * 0.27 + 3.2 * cos(angle);
      return vertex(
        r - 3.5 + 1.15 * reach * sin(t * PI),
        6 * sin(angle),
        h * 0.55 + reach * cos(t * PI) + 3 * sin(t * PI),
      );
    },
    material,
  );
  // Only the lip is left unglazed, though the whole wall is as far from the axis.
  const body = lathe(
    profile,
    (surface) => {
      surface.u *= smoothstep(h - 22, h - 1, surface.z);
      material(surface);
    },
    0.5,
  );
  return move([body, handle], 0, 0, 0, -0.25);
}

const china = (radius: number, height: number, tilt: number): VesselEntry => ({
  kind: 'drink',
  set(stage, { accent }) {
    add(stage, mug(radius, height, stoneware(accent, radius)));
    return forOne(radius + 9, radius - 3.5, height - 7, tilt);
  },
});

export const DRINKWARE: Table<VesselEntry> = {
  glass: glassware(
    { height: 102, level: 92, radiusAt: (share) => 33 + 8 * share ** 0.7 },
    63,
    0xc83c48,
  ),
  highball: glassware(
    { height: 122, level: 110, radiusAt: (share) => 32 + 4 * share },
    66,
    0x4c7c74,
  ),
  tumbler: glassware({ height: 92, level: 81, radiusAt: (share) => 35 + 6 * share }, 62),
  'tea-glass': glassware({ height: 84, level: 68, radiusAt: (share) => 23 + 8 * share }, 66),
  'dessert-glass': glassware(
    { height: 68, level: 56, radiusAt: (share) => 26 + 15 * sin(share * 1.75) },
    58,
  ),
  mug: china(44, 74, 51),
  cup: china(46, 54, 51),
  pot: {
    kind: 'deep',
    set(stage, { accent }) {
      add(stage, ramekin(45, 42, stoneware(accent, 46)));
      return forOne(47, 41, 36, 44);
    },
  },
};
