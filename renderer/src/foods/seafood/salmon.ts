import { blackPepper, finish, grain, paint, ramp, specks } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { gauss, hypot, min, PI, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { type Deform, solid, vertex } from '../../shapes/mesh';

const SEAR = [0xfad4b4, 0xf6b88a, 0xf09e58, 0xdc7e2c, 0xb05a18, 0x75340e, 0x42200a];
const FLAKE_MM = 8.2;

/** A seared fillet. Flakes are chevrons; some gape open and show the pale flesh. */
export function salmonFillet(random: Random, halfLength = 72, halfWidth = 31): Mesh {
  const seed = random(0, 99);
  const flakeNumber = (x: number, y: number, z: number): number => {
    const chevron = x + 0.62 * hypot(y - 7, 4) - y * y * 0.008 + z * 0.55;
    const t = (chevron + 1.7 * noise(x / 12 + seed, y / 11, z / 11)) / FLAKE_MM;
    return t + 0.3 * noise(t * 0.7, seed) + 50;
  };
  const gape = (flake: number, y: number): number =>
    smoothstep(-0.25, 0.55, noise(Math.round(flake) * 3.7 + seed, y / 24));

  const shape: Deform = (x, y, z, nx, ny, nz) => {
    const flake = flakeNumber(x, y, z);
    const within = flake % 1;
    const groove = gauss(min(within, 1 - within) / 0.11) * (0.25 + 2.6 * gape(flake, y));
    const shingle = 0.9 * (within - 0.5) * smoothstep(1, 0.86, within) * smoothstep(0, 0.1, within);
    const out =
      2.3 * noise(x / 22 + seed, y / 18, z / 18) +
      0.55 * fbm(x / 5 + seed, y / 5, z / 5, 3) +
      shingle -
      groove;
    const thickness = (0.62 + 0.46 * gauss((x + 18) / 52)) * (1 - 0.13 * (y / halfWidth) ** 2);
    const taper = 1 - 0.22 * smoothstep(-20, halfLength, x);
    return vertex(
      x + nx * out + y * 0.17,
      (y + ny * out) * taper + 4 * sin(x / 45 + seed),
      (z + 13 + nz * out) * thickness,
      nz,
      flake,
      y,
    );
  };

  const flesh: Material = (surface) => {
    const within = surface.v % 1;
    const seam = gauss(min(within, 1 - within) / 0.085);
    const top = smoothstep(-0.05, 0.85, surface.u + 0.35 * grain(surface, 7, 3));
    const fibre = noise(surface.x / 3.2, surface.y / 0.55 + surface.x * 0.3, surface.z / 0.7);
    const crust = grain(surface, 1.5, 3);
    const mottle =
      0.25 * grain(surface, 19, 2) + 0.1 * grain(surface, 4.5, 2) + 0.06 * crust + 0.05 * fibre;
    const ridges = 0.16 * gauss((surface.u - 0.8) / 0.16) + 0.1 * sin(within * PI);
    const browning =
      0.17 + 0.13 * grain(surface, 7, 3) + 0.04 * fibre + top * (0.36 + mottle + ridges);
    ramp(surface, SEAR, browning);
    paint(surface, 0xf8b07c, seam * (0.15 + 0.6 * gape(surface.v, surface.w)));
    paint(surface, 0xfde6d2, seam * (1 - top) * 0.6); // pale, opaque sides; otherwise it looks raw
    surface.bump = 0.09 * crust * (0.3 + top) + 0.07 * fibre + 0.25 * grain(surface, 3.4);
    finish(
      surface,
      0.38,
      0.8 + 0.4 * grain(surface, 9),
      0.5 - 0.3 * smoothstep(0.3, 0.7, browning),
    );
    if (top > 0.4) {
      blackPepper(surface);
      specks(surface, 0x8a2a0c, 2.3, 0.45, 0.25);
    }
  };
  return solid(halfLength, halfWidth, 14, 0.68, 0.5, shape, flesh);
}
