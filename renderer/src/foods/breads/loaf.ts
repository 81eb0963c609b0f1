import { crumb, ROAST } from '../../materials/families';
import { finish, grain, paint, ramp, specks } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import { abs, smoothstep } from '../../math/scalar';
import type { Joint } from '../../shapes/joint';

const almondCrumb = crumb([0xecd6a4, 0xdec088, 0xbc9458, 0x8c6434], 2.4);

export const ALMOND_LOAF: Joint = {
  length: 165,
  width: 96,
  height: 72,
  slice: 13,
  squareness: [9, 2.9],
  ends: 14,
  ragged: 0.6,
  crust(surface) {
    const fine = grain(surface, 1.1, 3);
    const offSplit = abs(
      surface.y + 7 * noise(surface.x / 30, 1) + 2.5 * fbm(surface.x / 6, surface.y / 6, 2, 2),
    );
    const split = smoothstep(8, 4.5, offSplit) * smoothstep(0.5, 0.9, surface.u);
    ramp(
      surface,
      ROAST,
      0.37 +
        0.2 * smoothstep(0, 0.7, surface.u) +
        0.1 * fbm(surface.x / 22, surface.y / 22, surface.z / 22, 2) +
        0.07 * grain(surface, 4, 2) +
        0.07 * fine +
        0.07 * surface.v -
        0.36 * split,
    );
    paint(surface, 0xa07c50, 0.33);
    surface.bump = 0.13 * fine * (1 + split) + 0.2 * grain(surface, 3) - 1.6 * split;
    finish(surface, 0.62, 0.08, 0.2);
  },
  inside(surface) {
    almondCrumb(surface);
    ramp(
      surface,
      ROAST,
      0.55 - surface.v * 0.13,
      smoothstep(4, 0.8, surface.v + 0.6 * grain(surface, 3, 2)),
    );
    specks(surface, 0xb88c50, 2.6, 0.35, 0.2, 0);
  },
};
