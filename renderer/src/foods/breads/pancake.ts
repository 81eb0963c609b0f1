import { crumb, layer, ROAST } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { abs, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';

const fluffy = crumb([0xf2dca4, 0xe8cc88, 0xd0a458], 1.9);

/** Even brown where it touched the pan, in faint rings; pale and airy round the edge. */
export const pancake: Material = (surface) => {
  fluffy(surface);
  surface.bump *= 0.45;
  const lace = grain(surface, 2.2, 3);
  const touched = smoothstep(0.4, 0.85, abs(surface.u) + 0.2 * grain(surface, 6, 3));
  const browning =
    0.29 +
    0.19 * smoothstep(0.99, 0.85, surface.w + 0.05 * grain(surface, 9, 2)) +
    0.1 * grain(surface, 20, 2) +
    0.05 * lace +
    0.04 * sin(surface.w * 20 + 3 * grain(surface, 25));
  layer(
    surface,
    (surface) => {
      ramp(surface, ROAST, browning + 0.06);
      paint(surface, 0xb88450, 0.2);
      surface.bump = 0.04 * lace;
      finish(surface, 0.6, 0.08, 0.35);
    },
    touched,
  );
  paint(
    surface,
    0xdca04c,
    0.5 * smoothstep(0.15, 0.8, abs(surface.u) + 0.3 * grain(surface, 7, 2)) * (1 - touched),
  );
};
