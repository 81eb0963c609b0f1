import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, hypot, PI, sin } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';

interface Bivalve {
  length: number;
  width: number;
  /** How much narrower one end is than the other. */
  taper: number;
  outside: number[];
  inside: number[];
  meat: number[];
}

export const MUSSEL: Bivalve = {
  length: 60,
  width: 30,
  taper: 0.5,
  outside: [0x101218, 0x1c2030, 0x34303a, 0x584428],
  inside: [0xc4c4c0, 0xa4acb4, 0x646c7c, 0x1c2028],
  meat: [0xecb870, 0xe4903c, 0xd8782c, 0x542814],
};

export const CLAM: Bivalve = {
  length: 38,
  width: 30,
  taper: 0.15,
  outside: [0x6c5c4c, 0xa49078, 0xc8bca4, 0x8c7c68],
  inside: [0xece0c8, 0xe8dcc4, 0xe0d0b8, 0xa88c84],
  meat: [0xe8d0a4, 0xdcb884, 0xd0a468, 0xa87440],
};

/** One shell, hollow side up and hinged along y = 0. */
function valve({ length, width, taper, outside, inside }: Bivalve): Mesh {
  return tube(
    56,
    26,
    (angle, t) => {
      const r = sin(t * PI);
      const x = (r * cos(angle) * length) / 2;
      const y =
        ((1 + r * sin(angle)) * width * (1 + taper * r * cos(angle) * (1 - 0.3 * r * cos(angle)))) /
        2;
      return vertex(x, y, -abs(cos(t * PI)) * (width * 0.26 + (t > 0.5 ? 1.4 : 0)), t, r);
    },
    (surface) => {
      const isInside = surface.u < 0.5;
      const rings = noise(
        hypot(surface.x / 1.5 + length * taper * 0.6, surface.y) / 1.1,
        surface.seed,
      );
      if (isInside) ramp(surface, inside, surface.v ** 3 + 0.15 * grain(surface, 8));
      else ramp(surface, outside, 0.35 + 0.35 * rings + 0.4 * grain(surface, 16, 2));
      surface.bump = isInside ? 0 : 0.12 * rings;
      finish(surface, 0.3, 0.8, 0);
    },
  );
}

/** Steamed open, with the meat in the lower shell. */
export function openedShell(random: Random, kind: Bivalve): Mesh[] {
  const { length, width, meat } = kind;
  const flesh = chunk(random, length * 0.3, width * 0.31, width * 0.17, 1, 1.5, (surface) => {
    const lip = gauss((surface.y - width * 0.14 - 1.3 * grain(surface, 3)) / 1.1);
    ramp(surface, meat, 0.3 + 0.3 * grain(surface, 9, 2) + 0.15 * sin(surface.seed) + 0.6 * lip);
    surface.bump = 0.2 * grain(surface, 2.5) - 0.6 * lip;
    finish(surface, 0.33, 0.9, 0.6);
  });
  const half = [valve(kind), ...move(flesh, length * 0.06, width * 0.52, -1)];
  // A lid hides the meat from most sides, so every other one has come away.
  if (random() < 0.5) return move(half, 0, -width / 2);
  const lid = move(
    warp(valve(kind), (x, y, z) => [x, y, -z]),
    0,
    0,
    0,
    0,
    0,
    random(0.6, 0.85),
  );
  return move([...half, ...lid], 0, -width * 0.4, 0, 0, 0, 0.35);
}
