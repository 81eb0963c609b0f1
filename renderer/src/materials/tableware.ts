import { fbm, noise } from '../math/noise';
import { abs, floor, gauss, sin, smoothstep } from '../math/scalar';
import type { Material, Surface } from '../render/scene';
import { brighten, finish, grain, paint, ramp, specks } from './surface';

export const stone =
  (dark: number, light: number): Material =>
  (surface) => {
    const cloud = grain(surface, 60, 6);
    const grit = grain(surface, 1.1, 2);
    ramp(surface, [dark, light], 0.5 + 0.5 * cloud + 0.14 * grit);
    surface.bump = 0.04 * grit + 0.35 * smoothstep(0, 0.15, cloud) + 0.12 * grain(surface, 6, 2);
    surface.roughness = 0.75;
  };

export const wood =
  (colours: number[], plankWidth = 115): Material =>
  (surface) => {
    const y = surface.y + surface.x * 0.16; // planks run slightly askew to the frame
    const plank = floor(y / plankWidth + 0.3);
    const x = surface.x + plank * 333;
    const across = y + 16 * noise(x / 190, y / 55, plank) + 2 * noise(x / 40, y / 12);
    const fibre = fbm(x / 38, across / 0.8, plank, 3, 0.6);
    const ring = (across / 6 + noise(x / 200, across / 14) * 1.5 + 99) % 1;
    ramp(
      surface,
      colours,
      0.5 + 0.28 * fbm(x / 160, across / 20, plank, 3) + 0.26 * fibre + 0.16 * (ring * ring - 0.3),
    );
    const pore = smoothstep(0.3, 0.6, noise(x / 5, across / 0.35));
    const joint = smoothstep(1.2, 0.3, abs((y / plankWidth + 0.3 - plank) * plankWidth - 1.2));
    brighten(surface, 1 - 0.22 * pore - 0.7 * joint);
    surface.bump = 0.07 * fibre - 0.05 * pore - joint;
    surface.roughness = 0.62;
  };

export const TABLES = {
  walnut: wood([0x2c1c13, 0x553824, 0x7a5738]),
  oak: wood([0x9d8468, 0xc2ab8e, 0xdac8b0]),
  marble: stone(0xc4c0b9, 0xe6e3dd),
  slate: stone(0x25282c, 0x45494e),
};

/** Reads u, v = position on the cloth, w = distance from its hem. */
export const weave =
  (colour: number, stripe?: number): Material =>
  (surface) => {
    const a = surface.u + 0.3 * noise(surface.u / 5, surface.v / 5);
    const b = surface.v + 0.3 * noise(surface.u / 5, surface.v / 5, 7);
    const slub = noise(a / 0.55, b / 9) + noise(a / 9, b / 0.55, 3);
    const threads = sin(a * 5.2) * sin(b * 5.2);
    paint(surface, colour);
    const s = abs(surface.v % 44);
    const onStripe = (s > 16 && s < 22) || (s > 25 && s < 26.5) || (s > 11.5 && s < 13);
    if (stripe && onStripe) paint(surface, stripe, 0.8 * (0.85 + 0.3 * threads));
    brighten(surface, 1 + 0.1 * slub + 0.05 * threads);
    surface.bump = 0.08 * slub + 0.06 * threads - 0.4 * gauss((surface.w - 8) / 0.6);
    finish(surface, 1, 0, 0.15);
  };

export interface Glaze {
  body: number;
  rim: number;
}

/** Speckled stoneware with a bare rim. Reads u = distance from the axis. */
export const stoneware =
  ({ body, rim }: Glaze, radius: number): Material =>
  (surface) => {
    paint(surface, body);
    brighten(surface, 1 + 0.025 * grain(surface, 22, 3) + 0.012 * noise(surface.u / 2.5, 0));
    specks(surface, 0x6b5138, 3.6, 0.42, 0.22 * smoothstep(0.1, 0.4, surface.up), 0);
    paint(
      surface,
      rim,
      smoothstep(radius - 4, radius - 0.4, surface.u + grain(surface, 7, 3) * 0.5) * 0.8,
    );
    surface.bump = 0.05 * grain(surface, 7) + 0.05 * noise(surface.u / 6, 1);
    finish(surface, 0.34, 0.22, 0.1);
  };

export const castIron: Material = (surface) => {
  paint(surface, 0x242120);
  brighten(surface, 1 + 0.25 * grain(surface, 9, 3));
  surface.bump = 0.05 * grain(surface, 0.7, 2);
  finish(surface, 0.46, 0.12, 0);
};

/** The tide mark of sauce baked onto a pan wall. `colours` go from burnt to fresh. */
export function bakedOn(surface: Surface, level: number, colours: readonly number[]): void {
  const above = surface.worldZ - level - 3 * grain(surface, 13, 3);
  if (above >= 7) return;
  const cover = smoothstep(7, 4, above + 3 * grain(surface, 1.6, 2));
  paint(surface, colours[0], cover);
  paint(surface, colours[1], smoothstep(5, 2.5, above));
  paint(surface, colours[2], smoothstep(3, 0, above));
  surface.wet = cover * 0.6;
}

export const paper: Material = (surface) => {
  paint(surface, 0xdcd0be);
  brighten(surface, 1 + 0.025 * grain(surface, 2, 2) + 0.03 * grain(surface, 30, 2));
  surface.bump = 0.25 * abs(grain(surface, 7, 2));
  finish(surface, 0.7, 0, 0.2);
};
