import { blackPepper, brighten, finish, grain, paint, ramp, specks } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { gauss, hypot, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { halved } from '../../shapes/bits';

/** 0 at the centre of the yolk, 1 at its edge. */
const yolkRadius = (x: number, y: number): number =>
  hypot((x + 3) / 1.06, y) / 12.6 + 0.08 * noise(x / 6, y / 6);

const face = (x: number, y: number): number =>
  0.55 * noise(x / 8, y / 10) -
  0.7 * gauss((yolkRadius(x, y) - 1) / 0.07) -
  0.8 * smoothstep(0.75, 0.4, yolkRadius(x, y));

const boiled: Material = (surface) => {
  paint(surface, 0xeae2ce);
  brighten(surface, 1 + 0.025 * grain(surface, 6, 2));
  finish(surface, 0.35, 0.4, 0.6);
  surface.bump =
    0.07 * noise(surface.x / 1.8, surface.y / 9, surface.seed) + 0.1 * grain(surface, 3); // knife marks
  if (surface.u <= 0.5) return;
  const radius = yolkRadius(surface.x, surface.y);
  const crumbly = grain(surface, 0.9, 2);
  const jammy = smoothstep(1, 0.35, radius + 0.14 * grain(surface, 5, 2));
  paint(surface, 0xf6e6b0, smoothstep(1.15, 1, radius) * 0.5);
  if (radius + 0.03 * crumbly < 1) {
    ramp(surface, [0xf0ca60, 0xf4b42c, 0xec9410], jammy + 0.12 * crumbly);
    surface.bump = 0.12 * crumbly * (1 - jammy) + 0.25 * grain(surface, 4);
    finish(surface, 0.65 - 0.4 * jammy, jammy * 0.9, 0.5);
  }
  blackPepper(surface, 0.16);
  specks(surface, 0xa83a14, 3, 0.4, 0.12);
};

export const eggHalf = (random: Random): Mesh => halved(random, 25, 19, 16, 0.13, face, boiled);
