import { BEEF } from '../../materials/families';
import { blackPepper, brighten, finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import { gauss, sin, smoothstep } from '../../math/scalar';
import type { Joint } from '../../shapes/joint';

export const STEAK: Joint = {
  length: 150,
  width: 82,
  height: 30,
  slice: 9.5,
  squareness: [4, 3.6],
  ends: 2.8,
  ragged: 1.05,
  crust(surface) {
    const fine = grain(surface, 1.3, 3);
    const bars =
      smoothstep(
        0.25,
        0.85,
        sin((surface.x + surface.y * 0.9) / 4.6) + 0.4 * grain(surface, 5, 3),
      ) * smoothstep(0.5, 0.85, surface.u);
    ramp(
      surface,
      BEEF,
      0.42 +
        0.17 * smoothstep(0, 0.8, surface.u) +
        0.2 * fbm(surface.x / 20, surface.y / 20, 3, 2) +
        0.13 * grain(surface, 4, 2) +
        0.1 * fine +
        0.14 * surface.v +
        0.27 * bars,
    );
    paint(surface, 0xa84c14, 0.14 * (1 - bars));
    surface.bump = 0.15 * fine + 0.25 * grain(surface, 3) - 0.3 * bars;
    finish(surface, 0.4, 0.8, 0.1);
    blackPepper(surface, 0.4);
  },
  inside(surface) {
    // Bundles of muscle fibre, cut across; a thin grey band gives way to a rosy middle.
    const cell = findCell(
      (surface.y + surface.z * 0.5 + 1.2 * grain(surface, 4)) / 3.4 + surface.seed,
      (surface.z + grain(surface, 3)) / 5.5,
    );
    const seam = smoothstep(0.16, 0, cell.border) * smoothstep(-0.3, 0.5, grain(surface, 8));
    const bundle = cell.id;
    const fibre = noise((surface.y + surface.z * 0.5) / 0.7, surface.z / 2.2, surface.seed);
    ramp(
      surface,
      [0x40200e, 0x845838, 0xa47458, 0xb87460, 0xb85c4c, 0xac483c, 0xa03c32],
      (surface.v + 1.1 * grain(surface, 7, 2)) / 9,
    );
    brighten(surface, 0.95 + 0.1 * bundle + 0.07 * fibre);
    paint(surface, 0x84282a, seam * 0.3);
    paint(
      surface,
      0xe8bca4,
      0.4 * gauss(grain(surface, 15, 3) / 0.03) * smoothstep(2, 5, surface.v),
    );
    surface.bump = 0.04 * fibre - 0.25 * seam + 0.22 * grain(surface, 3.4);
    finish(surface, 0.42, 0.4, 0.35);
  },
};
