import { grain, paint, ramp } from '../../materials/surface';
import { pick, type Random } from '../../math/random';
import { gauss, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import type { Shape } from '../../shapes/cuts';
import { fleshy, slab } from '../../shapes/flesh';
import { type Limb, sculpt } from '../../shapes/sculpt';
import { move, warp } from '../../shapes/transform';

/** Three slashes, which let a marinade in. */
const slashes = (x: number, y: number): number =>
  -4.2 * gauss(sin((x + y * 0.45 + 22) / 7) / 0.3) * smoothstep(16, 4, x) * smoothstep(-58, -46, x);

/** Skin pulls back from the end of a leg, which is bare bone beyond x = `from`. */
export const boneBeyond =
  (from: number, meat: Material): Material =>
  (surface) => {
    meat(surface);
    const past = surface.x - from + 4 * grain(surface, 7, 2);
    paint(surface, 0x54260c, 0.6 * gauss(past / 2.2));
    ramp(
      surface,
      [0xdcbc88, 0xc89858, 0x8c5424],
      0.2 + past / 40 + 0.4 * grain(surface, 5, 2),
      0.8 * smoothstep(0, 2.5, past),
    );
  };

// prettier-ignore
const DRUMSTICK: Limb[] = [
  [[-36, 2, 0, 19], [-22, 0, 0, 23], [2, -1, 0, 17.5], [30, 0, 0, 8], [50, 1, 0, 5.5]],
  [[55, 5, 0, 6], [56, -3.5, 0, 6.5]],
];

// prettier-ignore
const THIGH: Limb[] = [
  [[-38, 8, 0, 20], [-44, 36, 0, 25], [-28, 62, -2, 22]],
  [[-22, 30, -3, 20], [-2, 56, -5, 17]],
];

// prettier-ignore
const DRUMETTE: Limb[] = [
  [[-20, 1, 0, 14], [-10, 0, 0, 16.5], [8, 0, 0, 11], [24, 1, 0, 6]],
  [[30, 4.5, 0, 6], [31, -2.5, 0, 6.5]],
];

// prettier-ignore
const WING_FLAT: Limb[] = [
  [[-30, 2, 0, 7.5], [-8, 8, 0, 10], [12, 7, 0, 9], [32, 1, 0, 6]],
  [[-30, -4, 0, 7.5], [-8, -8, 0, 10], [12, -7, 0, 8.5], [32, -2, 0, 5.5]],
];

// prettier-ignore
const BREAST: Limb[] = [
  [[-36, 6, 0, 27], [-4, 10, 0, 26], [32, 4, -2, 18], [62, -8, -5, 8]],
  [[-36, -12, -2, 22], [-4, -14, -3, 20], [34, -8, -5, 12]],
];

/** Meat relaxes under its own weight, to this share of its height. A `mirror` of -1 gives the other side's. */
const slumped = (piece: Mesh, share: number, mirror = 1): Mesh =>
  warp(piece, (x, y, z) => [x, y * mirror, z * share]);

const eitherHand = (random: Random): number => pick(random, [1, -1]);

export const drumstick =
  (rough = 0.8): Shape =>
  (random, material) =>
    slumped(
      sculpt(DRUMSTICK, 5, 0.9, fleshy(random, rough), boneBeyond(36, material)),
      0.9,
      eitherHand(random),
    );

/** Drumstick and thigh together. */
export const wholeLeg =
  (isSlashed: boolean): Shape =>
  (random, material) => {
    const skin = fleshy(random, 0.9, isSlashed ? slashes : undefined);
    const leg = sculpt([...DRUMSTICK, ...THIGH], 7, 0.95, skin, boneBeyond(38, material));
    return move(slumped(leg, 0.8), 4, -28);
  };

export const wing: Shape = (random, material) =>
  slumped(
    sculpt(random() < 0.55 ? DRUMETTE : WING_FLAT, 6, 0.9, fleshy(random, 0.7), material),
    0.92,
    eitherHand(random),
  );

export const breast: Shape = (random, material) =>
  slumped(sculpt(BREAST, 12, 1, fleshy(random, 0.75), material), 0.6, eitherHand(random));

/** Two lobes that meet at one end. */
export const liver: Shape = (random, material) => {
  // prettier-ignore
  const lobes = [[[-12, 0, 0, 11], [4, 5, 0, 11], [20, 6, -2, 4]], [[-12, -2, 0, 9], [2, -11, -1, 8], [12, -15, -2, 3]]];
  return slumped(sculpt(lobes, 2, 0.9, fleshy(random, 0.5), material), 0.75, eitherHand(random));
};

export const tender: Shape = (random, material) => {
  const limb = [9, 14, 14.5, 12, 7].map((radius, i) => [
    (i - 2) * 22,
    random(-4, 4),
    0,
    radius * random(0.9, 1.1),
  ]);
  return slumped(sculpt([limb], 4, 0.9, fleshy(random, 1.15), material), 0.72);
};

/** A breast sliced level and beaten out. */
export const cutlet = (thickness: number, size = 1): Shape =>
  slab(
    [76, 42, 31, 34, 42, 52, 53, 44, 38, 47].map((radius) => radius * size),
    thickness,
    0.8,
  );
