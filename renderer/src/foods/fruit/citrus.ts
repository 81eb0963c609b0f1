import { finish, grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { atan2, exp, hypot, min, sin, smoothstep, TAU } from '../../math/scalar';
import type { Mesh, Surface } from '../../render/scene';
import { halved } from '../../shapes/bits';

const LEMON = {
  pulp: [0xc9a226, 0xe4c448, 0xf4e288],
  pith: 0xf7ebbc,
  peel: [0xeeb90e, 0xf7d62c],
};

export const LIME = {
  pulp: [0x7c9c24, 0xa8c044, 0xd0dc80],
  pith: 0xe6ecb8,
  peel: [0x3c7c14, 0x64a020],
};

export function citrusSlice(random: Random, radius: number, { pulp, pith, peel } = LEMON): Mesh {
  const face = (surface: Surface): void => {
    const angle = atan2(surface.y, surface.x);
    const out = hypot(surface.x, surface.y) / radius;
    const segment = (angle / TAU + 1) * 9 + 0.16 * sin(angle * 3 + surface.seed);
    const fromMembrane = min(segment % 1, 1 - (segment % 1)) * out * radius * 0.7;
    const fromPith = (0.85 - out) * radius;
    // A soft minimum rounds the corners of each segment.
    const inset = -Math.log(exp(-fromMembrane * 1.1) + exp(-fromPith * 1.1)) / 1.1;
    const juicy = smoothstep(0.15, 0.7, inset) * smoothstep(0.07, 0.13, out);
    const cell = findCell(segment * 6.5, (out * radius) / 5, 3);
    ramp(
      surface,
      pulp,
      0.3 + 0.3 * cell.id + 0.22 * smoothstep(0.2, 0, cell.border) + 0.3 * grain(surface, 6),
    );
    paint(surface, pith, (1 - juicy) * (0.75 + 0.25 * smoothstep(0.7, 0.85, out)));
    ramp(surface, peel, 0.5, smoothstep(0.91, 0.97, out));
    surface.bump = juicy * (0.22 * min(cell.border, 0.5) + 0.25 * grain(surface, 3) - 0.2);
    finish(surface, 0.35, juicy * 0.42 + 0.1, 0.75);
  };
  const rind = (surface: Surface): void => {
    ramp(surface, peel, 0.5 + 0.5 * grain(surface, 12));
    surface.bump = 0.11 * grain(surface, 0.9);
    finish(surface, 0.38, 0.5, 0.5);
  };
  return halved(
    random,
    radius,
    radius,
    2.6,
    0,
    (x, y) => 0.5 * noise(x / 9, y / 9),
    (surface) => (surface.u > 0.5 ? face(surface) : rind(surface)),
  );
}
