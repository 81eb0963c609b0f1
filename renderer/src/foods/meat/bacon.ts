import { sin } from '../../math/scalar';
import { chunk } from '../../shapes/bits';
import type { Shape } from '../../shapes/cuts';
import { warp } from '../../shapes/transform';

export const crinkled =
  (shape: Shape): Shape =>
  (random, material) => {
    const phase = random(0, 99);
    return warp(shape(random, material), (x, y, z) => [
      x,
      y,
      z + 1.6 * sin(x / 3 + phase + y * 0.15),
    ]);
  };

export const rasherBit: Shape = (random, material) =>
  chunk(random, random(6, 11), random(4.5, 7), 1.1, 0.8, 0.9, material, 0.55);
