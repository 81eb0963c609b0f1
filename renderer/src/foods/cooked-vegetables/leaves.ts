import { seared } from '../../materials/seared';
import { finish, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, min, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { tube, vertex } from '../../shapes/mesh';
import { leaf } from '../../shapes/plants';
import { move, warp } from '../../shapes/transform';

export const DARK_GREENS = [0x4c6c20, 0x305016, 0x1e380e];

/** A leaf that has collapsed in the pan into folds. */
export function wilted(random: Random, length: number, colours: number[], vein: number): Mesh {
  const blade = leaf(random, length * random(0.8, 1.2), length * random(0.26, 0.36), {
    colours,
    vein,
    ruffle: 2.2,
    cup: random(-0.5, 0.2),
    pucker: 1,
    wet: 0.85,
    rib: length / 45,
    pointed: 0.45,
    step: 0.9,
  });
  const [seed, bend] = [random(0, 99), random(-0.6, 0.6) / length];
  return warp(blade, (x, y, z) => [
    x + 3 * noise(x / 10, y / 7, seed),
    y * 0.75 + bend * x * x + 4 * noise(x / 15 + seed, y / 9),
    z * 0.6 + 3.4 * noise(x / 19 + seed, y / 5),
  ]);
}

/** Reads u = 0..1 from the root. */
const chardStalk: Material = (surface) => {
  const rib = noise(surface.x / 40 + surface.seed, surface.y / 1.3);
  ramp(
    surface,
    [0xe0e0b0, 0xc8d490, 0xa0bc5c, 0x64902c],
    surface.u + 0.12 * rib + 0.1 * sin(surface.seed),
  );
  surface.bump = 0.22 * rib;
  finish(surface, 0.32, 0.9, 0.85);
};

/** Half a baby head: spoon-shaped stalks that nest at the root, each running into its leaf. */
export function bokChoy(random: Random): Mesh[] {
  const LENGTH = 62;
  const stalk = seared(chardStalk, 0.22, 16);
  const parts = [-1, 1, -0.45, 0.45, 0].flatMap((side, i) => {
    const lift = i * 1.7;
    const sway = (t: number): number => side * (13 * sin(min(1, t * 1.5) * 2) + 4 * t);
    const spoon = tube(
      18,
      44,
      (angle, t) => {
        const width =
          (3.2 + 6.5 * gauss((t - 0.25) / 0.33)) *
          (0.7 + 0.3 * abs(side)) *
          smoothstep(-0.02, 0.08, t);
        const thickness = (2 + 3.4 * gauss((t - 0.2) / 0.35)) * smoothstep(-0.01, 0.06, t);
        return vertex(
          (t - 0.9) * LENGTH,
          sway(t) + width * cos(angle),
          lift * min(1, t * 4) + thickness * sin(angle),
          t,
        );
      },
      stalk,
    );
    const blade = wilted(random, 54, DARK_GREENS, 0x9cb860);
    return [spoon, ...move(blade, 22 + random(-5, 3), sway(1) * 0.9, lift + 1, side * 0.15)];
  });
  return parts;
}
