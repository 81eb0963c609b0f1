import { seared } from '../../materials/seared';
import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, atan2, gauss, hypot, max, min, PI, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import type { Piece } from '../../shapes/mesh';
import { sliver, turned } from '../../shapes/produce';
import { move, warp } from '../../shapes/transform';

// prettier-ignore
const BUTTON = [[0, 12], [8, 10.5], [13.5, 6], [15.5, 0], [13.5, -4], [9, -4.5], [6, -3], [5.2, -7], [5.6, -12], [4.5, -13.5], [0, -13.5]];

const SAUTEED = [0xd8b884, 0xb88850, 0x96602e, 0x70401c, 0x482410, 0x2a160a];

/** Reads v = 0 on the crown to 1 at the foot of the stalk. */
const sauteedCap: Material = (surface) => {
  const gills = gauss((surface.v - 0.56) / 0.06);
  const stalk = smoothstep(0.6, 0.7, surface.v);
  const wrinkle = noise(atan2(surface.y, surface.x) * 5, surface.z / 6, surface.seed);
  ramp(
    surface,
    SAUTEED,
    0.44 +
      0.2 * gauss(surface.v / 0.15) +
      0.5 * gills -
      0.24 * stalk +
      0.28 * grain(surface, 9, 3) +
      0.1 * sin(surface.seed),
  );
  surface.bump = 0.22 * wrinkle * smoothstep(0.05, 0.3, surface.v) + 0.2 * grain(surface, 3, 3);
  finish(surface, 0.34, 1, 0.25);
};

export const buttonMushroom = (random: Random): Mesh => turned(random, BUTTON, sauteedCap);

/** Cut through the stalk, and lying seared face up. */
export function mushroomHalf(random: Random): Mesh[] {
  const whole = turned(random, BUTTON, (surface) => {
    if (surface.y < 0.8) return sauteedCap(surface);
    const gills = gauss(hypot((abs(surface.x) - 8) / 4, (surface.z + 1.8) / 1.8));
    const rim = smoothstep(6, 1, surface.y);
    ramp(surface, SAUTEED, 0.13 + 0.25 * grain(surface, 7, 3) + 0.6 * gills + 0.3 * rim);
    surface.bump = 0.15 * grain(surface, 2.4, 2) - 0.6 * gills;
    finish(surface, 0.36, 0.9, 0.35);
  });
  const flattened = warp(whole, (x, y, z) => [x, min(y, y * 0.03), z]);
  return move(flattened, 0, 0, 0, 0, 0, PI / 2);
}

/** A slice across the cap: a pale arch under dark skin. */
export const shiitakeSlice = (random: Random): Piece =>
  sliver(
    44,
    10,
    4.5,
    1.3,
    0.8,
  )(random, (surface) => {
    const frill = 0.08 * sin(surface.v * 90) * smoothstep(0.4, 0.1, surface.w);
    ramp(
      surface,
      SAUTEED,
      0.2 + 0.65 * smoothstep(0.55, 0.8, surface.w) + 0.25 * grain(surface, 7, 3) + frill,
    );
    surface.bump = 0.18 * grain(surface, 2.5, 2) + 2 * frill;
    finish(surface, 0.34, 1, 0.3);
  });

/** A thick slice, left in the pan until it browned. */
export const searedMushroom = (random: Random): Mesh[] =>
  warp(mushroomHalf(random), (x, y, z) => [
    x,
    y,
    max(z, z * 0.05 - 3.5) + 2 * noise(x / 9, y / 9),
  ]).map((mesh) => ({ ...mesh, material: seared(mesh.material, 0.62, 8) }));
