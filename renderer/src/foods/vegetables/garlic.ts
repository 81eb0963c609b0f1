import { ROAST } from '../../materials/families';
import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { solid, vertex } from '../../shapes/mesh';

export function garlicClove(random: Random): Mesh {
  return solid(
    random(9, 12),
    5.5,
    5,
    1,
    0.7,
    (x, y, z) => vertex(x, y * (1 - x / 19) + x * x * 0.03, z * (1 - x / 22)),
    (surface) => {
      ramp(surface, ROAST, 0.14 + 0.3 * smoothstep(-0.6, 0.9, grain(surface, 9, 3)) * surface.up);
      surface.bump = 0.05 * noise(surface.x / 8, surface.y / 0.8);
      finish(surface, 0.3, 0.9, 0.7);
    },
  );
}
