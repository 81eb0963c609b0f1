import { brighten, finish, grain, paint } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, gauss, max, smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { type Deform, solid, vertex } from '../../shapes/mesh';

/** Nothing opaque can be seen through, so its faces take the drink's colour and only its edges are frosty. */
export function iceCube(random: Random, half: number, drink: number): Mesh {
  const seed = random(0, 99);
  const melted: Deform = (x, y, z, nx, ny, nz) => {
    const out = 1.3 * noise(x / 11 + seed, y / 11, z / 11);
    return vertex(x + nx * out, y + ny * out, z + nz * out, 1 - max(abs(nx), abs(ny), abs(nz)));
  };
  return solid(
    half,
    half * random(0.9, 1),
    half * random(0.85, 1),
    0.32,
    0.7,
    melted,
    (surface) => {
      const inner = grain(surface, 11, 2);
      paint(surface, drink);
      brighten(surface, 0.74 + 0.4 * inner);
      const fracture = gauss(inner / 0.06) * smoothstep(-0.2, 0.4, grain(surface, 8));
      paint(surface, 0xf4f8f8, 0.1 + 0.62 * smoothstep(0.02, 0.24, surface.u) + 0.35 * fracture);
      surface.bump = 0.45 * grain(surface, 5) + 0.05 * grain(surface, 1.4);
      finish(surface, 0.2, 1.5, 0.9);
    },
  );
}
