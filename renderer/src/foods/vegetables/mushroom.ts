import { PORK } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, gauss, lerp, max, smoothstep, sqrt } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { solid, vertex } from '../../shapes/mesh';

/** The classic cap-and-stalk outline, browned. */
export function mushroomSlice(random: Random): Mesh {
  const size = random(12, 16);
  return solid(
    size,
    size * 0.9,
    2.2,
    0.7,
    0.6,
    (x, y, z, _nx, _ny, nz) => {
      const [a, b] = [x / size, y / size / 0.9];
      const width = b > -0.1 ? sqrt(1 - 0.8 * b * b) : lerp(1, 0.32, smoothstep(-0.1, -0.3, b));
      return vertex(
        x * width,
        y * (1 - 0.22 * a * a * smoothstep(-0.2, 0.5, b)),
        z + 0.7 * noise(x / 8, y / 8, size),
        nz,
        b,
        abs(a),
      );
    },
    (surface) => {
      const gills = gauss((surface.v + 0.08) / 0.17) * smoothstep(0.25, 0.45, surface.w);
      ramp(
        surface,
        PORK,
        0.17 +
          0.2 * grain(surface, 6, 3) +
          0.45 * smoothstep(0.75, 1, max(surface.w, surface.v)) +
          0.55 * gills,
      );
      paint(surface, 0x8c7458, 0.25);
      surface.bump = 0.15 * grain(surface, 3, 2);
      finish(surface, 0.36, 0.8, 0.4);
    },
  );
}
