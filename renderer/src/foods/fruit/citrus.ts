import { finish, grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { atan2, exp, hypot, max, min, sin, smoothstep, sqrt, TAU } from '../../math/scalar';
import type { Material, Mesh, Surface } from '../../render/scene';
import { halved } from '../../shapes/bits';

export const LEMON = {
  pulp: [0xc9a226, 0xe4c448, 0xf4e288],
  pith: 0xf7ebbc,
  peel: [0xeeb90e, 0xf7d62c],
};

export const LIME = {
  pulp: [0x7c9c24, 0xa8c044, 0xd0dc80],
  pith: 0xe6ecb8,
  peel: [0x3c7c14, 0x64a020],
};

const rind = (surface: Surface, peel: number[]): void => {
  ramp(surface, peel, 0.5 + 0.5 * grain(surface, 12));
  surface.bump = 0.11 * grain(surface, 0.9);
  finish(surface, 0.38, 0.5, 0.5);
};

/** A round slice, or half the fruit if it is given the `depth`. */
export function citrusSlice(
  random: Random,
  radius: number,
  { pulp, pith, peel } = LEMON,
  depth = 2.6,
): Mesh {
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
  return halved(
    random,
    radius,
    radius,
    depth,
    0,
    (x, y) => 0.5 * noise(x / 9, y / 9),
    (surface) => (surface.u > 0.5 ? face(surface) : rind(surface, peel)),
  );
}

/** Cut along the fruit, so that its juice sacs fan out from a pithy spine. */
export const wedgeOfCitrus =
  ({ pulp, pith, peel } = LEMON): Material =>
  (surface) => {
    if (surface.u < 0.5) {
      rind(surface, peel);
      return;
    }
    const out = surface.v + 0.015 * grain(surface, 4);
    const fromSpine = sqrt(max(0, surface.v ** 2 - surface.w ** 2));
    const sac = findCell(atan2(fromSpine + 0.5, surface.w) * 17 + surface.seed, out * 4.5, 3);
    const juicy = smoothstep(0.87, 0.82, out) * smoothstep(0.02, 0.1, fromSpine);
    ramp(
      surface,
      pulp,
      0.22 + 0.3 * sac.id + 0.25 * smoothstep(0.2, 0, sac.border) + 0.3 * grain(surface, 9),
    );
    paint(surface, pith, (1 - juicy) * 0.92);
    ramp(surface, peel, 0.5, smoothstep(0.91, 0.96, out));
    surface.bump = juicy * (0.3 * min(sac.border, 0.5) + 0.25 * grain(surface, 3));
    finish(surface, 0.33, juicy * 0.6 + 0.1, 0.75);
  };
