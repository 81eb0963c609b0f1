import { driedHerbs, ROAST } from '../../materials/families';
import { blackPepper, brighten, finish, grain, paint, ramp, specks } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, gauss, pow, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { type Deform, solid, vertex } from '../../shapes/mesh';

export function chickenThigh(random: Random): Mesh {
  const seed = random(0, 99);
  const shape: Deform = (x, y, z, nx, ny, nz) => {
    const wx = x + 9 * noise(x / 26 + seed, y / 26, 3);
    const wy = y + 9 * noise(x / 26 + seed, y / 26, 9);
    const fold =
      gauss(noise(wx / 42 + seed, wy / 19, z / 40) / 0.09) *
      smoothstep(-0.3, 0.4, noise(x / 25, y / 25, seed));
    const wrinkle = 1.15 * fbm(wx / 8 + seed, wy / 5.5, z / 7, 3);
    const lumps =
      3.6 * noise(x / 27 + seed, y / 27, z / 27) + 1.7 * noise(x / 13, y / 13, z / 13 + seed);
    const out = lumps + wrinkle - 3 * fold;
    const corners = 1 + 0.13 * abs(2 * nx * ny);
    const dome = 20 * Math.sign(nz) * pow(abs(nz), 0.7);
    return vertex(
      (x + nx * out) * corners,
      (y + ny * out) * corners * (1 + x / 230),
      dome + nz * out,
      nz,
      wrinkle - 1.4 * fold,
    );
  };

  const skin: Material = (surface) => {
    const crust = grain(surface, 1.3, 3);
    const pimple = findCell(surface.x / 2.1 + 0.4 * crust, surface.y / 2.1).distance;
    const mottle =
      0.2 * grain(surface, 20, 2) +
      0.1 * grain(surface, 4, 2) +
      0.08 * crust +
      0.09 * (0.45 - pimple);
    const browning =
      0.1 +
      smoothstep(0, 0.75, surface.u + 0.2 * grain(surface, 9, 2)) *
        (0.52 + mottle + 0.13 * surface.v);
    ramp(surface, ROAST, browning);
    surface.bump = 0.1 * crust - 0.2 * pimple * pimple + 0.2 * grain(surface, 3.2);
    finish(
      surface,
      0.4,
      0.7 + 0.4 * grain(surface, 8),
      0.6 - 0.45 * smoothstep(0.2, 0.6, browning),
    );
    specks(surface, 0x922d0c, 1.9, 0.5, 0.3); // paprika
    blackPepper(surface, 0.25);
    driedHerbs(surface);
  };
  return solid(random(43, 47), random(33, 37), 19, 1, 0.55, shape, skin);
}

/** White, fibrous meat, browned on top only. */
export const chickenBreast: Material = (surface) => {
  const fibre =
    0.6 * noise(surface.x / 5 + surface.seed, surface.y / 0.9 + grain(surface, 5), surface.z / 0.9);
  const top = smoothstep(0.3, 0.9, surface.u + 0.3 * grain(surface, 4));
  paint(surface, 0xf0d2a6);
  paint(surface, 0xdca45c, smoothstep(0, 0.8, grain(surface, 7, 2)) * 0.6);
  brighten(surface, 1 + 0.05 * fibre);
  if (top > 0) {
    ramp(surface, ROAST, 0.52 + 0.3 * grain(surface, 8, 3) + 0.07 * fibre, top);
    blackPepper(surface);
  }
  surface.bump = 0.2 * fibre + 0.12 * grain(surface, 1.2, 2);
  finish(surface, 0.45, 0.4 * top + 0.35, 0.55);
};
