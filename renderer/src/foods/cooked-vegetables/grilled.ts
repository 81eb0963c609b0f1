import { vegetable } from '../../materials/families';
import { barMark, scorch } from '../../materials/seared';
import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, clamp, cos, max, min, sin, smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { solid, tube, vertex } from '../../shapes/mesh';

/** Grilled, and cut on the slant to show its rings. */
export function heartOfPalm(random: Random): Mesh {
  const [half, r, seed] = [random(42, 50), random(10, 12.5), random(0, 99)];
  return tube(
    40,
    90,
    (angle, t) => {
      const out = min(1, t * 12, (1 - t) * 12);
      const x = half * clamp((2 * t - 1) * 1.2, -1, 1);
      const reach = r * out * (1 + 0.06 * noise(x / 16, seed, cos(angle)));
      return vertex(
        x + 0.25 * reach * cos(angle),
        reach * cos(angle),
        reach * 0.85 * sin(angle),
        sin(angle),
        0,
        out,
      );
    },
    (surface) => {
      const fibre = noise(surface.x / 30 + surface.seed, surface.y / 0.9, surface.z / 0.9);
      ramp(surface, [0xf4e8c4, 0xe4d0a0], 0.4 + 0.3 * fibre + 0.4 * sin(surface.w * 22));
      scorch(
        surface,
        -0.14 +
          0.45 * grain(surface, 12, 3) +
          0.75 * barMark(surface) * smoothstep(0.35, 0.85, surface.u),
      );
      surface.bump = 0.1 * fibre;
      finish(surface, 0.36, 0.8, 0.6);
    },
  );
}

/** Cut lengthwise and grilled until floppy. */
export function zucchiniPlank(random: Random): Mesh {
  const [rx, ry, seed] = [random(56, 68), random(15, 19), random(0, 99)];
  return solid(
    rx,
    ry,
    2.4,
    0.5,
    0.9,
    (x, y, z, _nx, _ny, nz) => {
      const taper = (1 - 0.75 * (x / rx) ** 6) * (1 + (0.12 * x) / rx);
      return vertex(
        x,
        y * taper + 4 * noise(x / 50, seed),
        z,
        nz,
        0,
        max(abs(y / ry), (x / rx) ** 2),
      );
    },
    (surface) => {
      zucchiniFlesh(surface);
      scorch(
        surface,
        -0.3 +
          0.4 * grain(surface, 14, 3) +
          0.95 * barMark(surface) * smoothstep(0.5, 0.9, surface.u),
      );
    },
  );
}

export const zucchiniFlesh = vegetable(
  [0xd8c87c, 0xe0d490, 0xdcd488, 0xb4bc54],
  [0x284814, 0x48681e],
  0.95,
);
