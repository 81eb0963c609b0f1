import { blackPepper, finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { cos, max, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { type Deform, solid, vertex } from '../../shapes/mesh';

export function avocadoSlice(random: Random): Mesh {
  const seed = random(0, 9);
  const arcRadius = random(34, 38);
  const crescent: Deform = (x, y, z) => {
    const width = sqrt(max(0.01, 1 - (x / 30) ** 2));
    const angle = (x / 30) * (0.92 + seed * 0.018);
    const r = arcRadius + y * width * 1.1 + (1 - width) * 3 + 1.1 * noise(x / 12 + seed, y / 9);
    const height = z * (0.9 + y / 22) * (0.55 + 0.45 * width) + 0.6 * noise(x / 11 + seed, y / 9);
    const towardSkin = (y / 8) * width + (1 - width) * 0.6;
    return vertex(r * sin(angle), r * cos(angle) - arcRadius * 0.8, height, towardSkin);
  };
  return solid(30, 8, 3.4, 0.4, 0.6, crescent, (surface) => {
    ramp(
      surface,
      [0xeee08a, 0xe6de80, 0xd6d86c, 0xb0c64c, 0x78a02c, 0x3f6418],
      smoothstep(-0.8, 1.3, surface.u) * 0.95 + 0.07 * grain(surface, 6, 3),
    );
    surface.bump = 0.04 * noise(surface.x / 1.2, surface.y / 7) + 0.1 * grain(surface, 2.6, 2);
    finish(surface, 0.42, 0.4, 0.55);
    blackPepper(surface, 0.22);
  });
}
