import { plain } from '../../materials/families';
import { cos, PI, sin, TAU } from '../../math/scalar';
import type { Shape } from '../../shapes/cuts';
import { fleshy } from '../../shapes/flesh';
import { tube, vertex } from '../../shapes/mesh';
import { type Limb, sculpt } from '../../shapes/sculpt';
import { move, warp } from '../../shapes/transform';
import { boneBeyond } from './pieces';

/** The limbs of one side of a bird, and their mirror images. */
const bothSides = (limbs: Limb[]): Limb[] =>
  limbs.flatMap((limb) => [limb, limb.map(([x, y, z, radius]) => [x, -y, z, radius])]);

// Both birds lie breast up, with their legs towards +x.
// prettier-ignore
const TRUSSED: Limb[] = bothSides([
  [[-48, 19, 26, 37], [-12, 17, 34, 36], [30, 8, 34, 23], [48, 3, 30, 12]], // breast
  [[-42, 12, -2, 36], [40, 10, -6, 30]], // back
  [[36, 42, -10, 24], [6, 55, 4, 26]], // thigh
  [[6, 60, 18, 21], [28, 57, 27, 23], [56, 41, 36, 14], [80, 22, 42, 7], [98, 8, 45, 5.5]],
  [[101, 9, 49, 6.5], [103, 6, 42, 6.5]], // ankle
  [[-66, 44, 6, 16], [-48, 60, -6, 15], [-24, 72, -14, 10]], // wing
  [[-24, 74, -14, 9], [-50, 77, -20, 10.5], [-76, 66, -22, 7], [-88, 48, -24, 3]],
]);

// prettier-ignore
const FLATTENED: Limb[] = bothSides([
  [[-46, 25, 4, 30], [-14, 23, 6, 31], [22, 13, 2, 20], [42, 5, -2, 10]], // breast
  [[22, 52, -4, 21], [48, 36, -2, 24], [70, 30, -2, 20]], // thigh
  [[76, 40, 0, 19], [74, 58, 2, 20], [62, 80, 0, 13], [50, 98, -2, 6.5], [42, 110, -2, 5.5], [38, 115, -2, 7]],
  [[-56, 50, -4, 15], [-42, 68, -6, 14], [-24, 82, -8, 9]], // wing
  [[-24, 85, -8, 8], [-48, 90, -8, 10.5], [-72, 80, -8, 7], [-84, 60, -10, 3]],
]);

/** Turned so that the legs come towards the camera. */
export const trussedBird: Shape = (random, material) => {
  const bird = sculpt(TRUSSED, 5, 1.25, fleshy(random, 0.6), boneBeyond(84, material));
  const string = tube(
    8,
    90,
    (angle, t) => {
      const turn = t * 3 * TAU;
      const out = 1.1 * cos(angle);
      return vertex(
        86 + t * 7 + 1.1 * sin(angle),
        (24 - 5 * t + out) * cos(turn),
        43 + (8 + out) * sin(turn),
      );
    },
    plain([0xc8a874, 0xe0cca4], 0.9, 0, 0.2),
  );
  return move([bird, string], -8, 0, 0, -0.75);
};

export const flattenedBird: Shape = (random, material) =>
  move(
    warp(sculpt(FLATTENED, 5, 1.25, fleshy(random, 0.75), material), (x, y, z) => [
      x - 6,
      y,
      z * 0.75,
    ]),
    0,
    0,
    0,
    -PI / 2,
  );
