import type { Seasoning } from '../../materials/cooked';
import { layer } from '../../materials/families';
import { finish, grain, paint, ramp, specks } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import { clamp, gauss, hypot, min, PI, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import type { Shape } from '../../shapes/cuts';
import { type Deform, solid, vertex } from '../../shapes/mesh';

export interface FilletCut {
  length: number;
  width: number;
  thickness: number;
  /** Width of a flake, mm. */
  flake: number;
  /** How far the flakes have fallen open, mm. */
  gape: number;
  /** 0 for a square-cut portion, 1 for a whole side that narrows to the tail. */
  tail?: number;
}

/** Flakes are chevrons, and some gape open. Sets u = top-ness, v = ridge height and w = the flake's number. */
export const fillet =
  ({ length, width, thickness, flake: flakeMm, gape, tail = 0 }: FilletCut): Shape =>
  (random, material) => {
    const [seed, rx, ry, rz] = [
      random(0, 99),
      (length / 2) * random(0.95, 1.05),
      width / 2,
      thickness / 2,
    ];
    const rough = min(1, thickness / 26);
    const shape: Deform = (x, y, z, nx, ny, nz) => {
      const chevron = x + 0.62 * hypot(y - ry * 0.22, 4) - y * y * 0.008 + z * 0.55;
      const along = (chevron + 1.7 * noise(x / 12 + seed, y / 11, z / 11)) / flakeMm;
      const flake = along + 0.3 * noise(along * 0.7, seed) + 50;
      const within = flake % 1;
      const open = smoothstep(-0.25, 0.55, noise(Math.round(flake) * 3.7 + seed, y / 24));
      const groove = gauss(min(within, 1 - within) / 0.11) * (0.1 + open);
      const shingle = (within - 0.5) * smoothstep(1, 0.86, within) * smoothstep(0, 0.1, within);
      const ridge = fbm(x / 5 + seed, y / 5, z / 5, 3);
      const out =
        2.3 * rough * noise(x / 22 + seed, y / 18, z / 18) +
        0.55 * ridge +
        gape * (0.35 * shingle - groove);
      const swell =
        (0.62 + 0.46 * gauss((x / rx + 0.25) / 0.72)) * (1 - (0.13 + 0.4 * tail) * (y / ry) ** 2);
      const taper =
        1 -
        (0.22 + 0.42 * tail) * smoothstep(-rx * 0.3, rx * 1.1, x) -
        0.5 * tail * smoothstep(-rx * 0.3, -rx * 1.3, x);
      return vertex(
        x + nx * out + y * 0.17,
        (y + ny * out) * taper + rx * 0.055 * sin(x / 45 + seed),
        (z + rz + nz * out) * swell - rz,
        nz,
        0.5 * ridge - groove * min(1, gape / 2),
        flake,
      );
    };
    return solid(rx, ry, rz, 0.68, 0.6, shape, material);
  };

export const PEPPER: Seasoning = [0x24150c, 3.4, 0.62, 0.3];

export interface Flesh {
  /** From just cooked to burnt, like ROAST. */
  colours: number[];
  /** What shows between the flakes. */
  seam: number;
}

export const SALMON: Flesh = {
  colours: [0xfad4b4, 0xf6b88a, 0xf09e58, 0xdc7e2c, 0xb05a18, 0x75340e, 0x42200a],
  seam: 0xfac8a0,
};

export const WHITE_FISH: Flesh = {
  colours: [0xe8dfcc, 0xe6d4b0, 0xe2b868, 0xd08c34, 0xa85c1c, 0x70340e, 0x3c1a08],
  seam: 0xe8dcc4,
};

/** Cooked flesh, its top browned to `level`. The sides stay pale and opaque; otherwise it looks raw. */
export const flaky =
  ({ colours, seam }: Flesh, level: number, rub: Seasoning[] = []): Material =>
  (surface) => {
    const within = surface.w % 1;
    const between = gauss(min(within, 1 - within) / 0.085);
    const top = smoothstep(-0.05, 0.85, surface.u + 0.35 * grain(surface, 7, 3));
    const fibre = noise(surface.x / 3.2, surface.y / 0.55 + surface.x * 0.3, surface.z / 0.7);
    const crust = grain(surface, 1.5, 3);
    const mottle =
      0.7 * grain(surface, 19, 2) + 0.28 * grain(surface, 4.5, 2) + 0.17 * crust + 0.14 * fibre;
    const ridges = 0.44 * gauss((surface.u - 0.8) / 0.16) + 0.28 * sin(within * PI);
    const browning =
      0.05 +
      (0.3 + 0.3 * grain(surface, 7, 3)) * (level + 0.1) +
      0.03 * fibre +
      top * level * (1 + mottle + ridges);
    ramp(surface, colours, browning);
    paint(surface, seam, between * (0.15 + 0.6 * clamp(-surface.v) + 0.4 * (1 - top)));
    surface.bump = 0.09 * crust * (0.3 + top) + 0.07 * fibre + 0.25 * grain(surface, 3.4);
    finish(
      surface,
      0.38,
      0.8 + 0.4 * grain(surface, 9),
      0.5 - 0.3 * smoothstep(0.3, 0.7, browning),
    );
    if (top > 0.4) for (const seasoning of rub) specks(surface, ...seasoning);
  };

/** A crust, paste or skin over the top of the flesh, and down its sides as far as u = `reach`. */
export const crusted =
  (flesh: Material, crust: Material, reach = 0.45): Material =>
  (surface) => {
    flesh(surface);
    const depth = surface.u + 0.35 * grain(surface, 8, 3) + 0.3 * surface.v - reach;
    layer(surface, crust, smoothstep(0, 0.12, depth));
    surface.bump += 0.8 * smoothstep(0, 0.25, depth);
  };
