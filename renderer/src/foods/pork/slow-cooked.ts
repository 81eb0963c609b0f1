import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import { sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import type { Shape } from '../../shapes/cuts';
import { pulled } from '../../shapes/flesh';
import { warp } from '../../shapes/transform';

/** Tender meat slumps and kinks as it is pulled; straight shreds look like wood chips. */
export const pulledPork: Shape = (random, material) => {
  const seed = random(0, 99);
  return warp(pulled(random, material), (x, y, z) => [
    x * 1.1,
    y + 2.4 * noise(x / 11, seed) + 0.7 * noise(x / 3.5, y / 3, seed),
    z * 1.2 + 1.4 * noise(x / 10, y / 6, seed + 9),
  ]);
};

/** Moist shreds, some of which carry a patch of the dark outside. */
export const barked: Material = (surface) => {
  const fibre = noise(surface.x / 5 + surface.seed, surface.y / 1.1, surface.z / 1.1);
  const bark = smoothstep(0.6, 1.05, 0.7 * sin(surface.seed * 3) + 0.9 * grain(surface, 9, 3));
  ramp(
    surface,
    [0xdcb080, 0xc48850, 0x9c5424, 0x68290e, 0x34140a],
    0.26 + 0.16 * sin(surface.seed) + 0.2 * grain(surface, 6, 2) + 0.04 * fibre + 0.5 * bark,
  );
  surface.bump = 0.15 * fibre + 0.16 * grain(surface, 2.2, 2);
  finish(surface, 0.32, 1.2, 0.5 - 0.4 * bark);
};
