import { layer, plain, ROAST } from '../../materials/families';
import { brighten, finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import { abs, max, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';

const biscuitBase = plain([0x9c6428, 0xc48c44, 0xdcae68], 0.75, 0.08, 0.2, 0.28);

export const cheesecake: Material = (surface) => {
  const fine = grain(surface, 1.1, 2);
  const knifeDrag = noise((surface.x + surface.z * 0.25) / 1.8, surface.z / 16, surface.seed);
  const crumbly = smoothstep(0, 0.6, grain(surface, 8, 2)) * (1 - abs(surface.u));
  ramp(surface, [0xf6e4bc, 0xeed4a0], 0.4 + 0.3 * grain(surface, 12, 2) + 0.25 * fine * crumbly);
  const baked = max(
    smoothstep(0.86, 1, surface.w + 0.04 * grain(surface, 7, 2)),
    0.6 *
      smoothstep(0.1, 0.9, surface.u + 0.15 * grain(surface, 6, 2)) *
      smoothstep(-0.6, 1, surface.w),
  );
  ramp(surface, ROAST, 0.05 + 0.36 * baked + 0.05 * grain(surface, 4, 2), baked);
  surface.bump =
    0.06 * knifeDrag * (1 - abs(surface.u)) +
    (0.03 + 0.2 * crumbly) * fine +
    0.1 * grain(surface, 3.5);
  finish(surface, 0.5, 0.12, 0.9);
  layer(
    surface,
    (surface) => {
      biscuitBase(surface);
      brighten(surface, 1 + 0.22 * fine);
    },
    smoothstep(11.5, 10.5, surface.z + 1.3 * grain(surface, 9, 3)),
  );
};
