import { fbm, noise } from '../math/noise';
import type { Random } from '../math/random';
import { abs, cos, gauss, GOLDEN_ANGLE, min, sin, smoothstep, sqrt, TAU } from '../math/scalar';
import type { Mesh } from '../render/scene';
import type { Shape } from './cuts';
import { type Deform, type Piece, solid, tube, vertex } from './mesh';
import { move } from './transform';

/** A rope from a star tip, wound up to a peak. It stands on z = 0 and sets v = 1 in its grooves. */
export const piped =
  (diameter: number, height: number, turns: number): Shape =>
  (random, material) => {
    const seed = random(0, 99);
    const rope = (diameter / 2) * (0.3 + 0.28 / turns);
    return tube(
      84,
      turns * 90,
      (angle, t) => {
        const groove = 1 - abs(sin(angle * 3.5 + t * turns * 3 + noise(t * 6, seed)));
        const taper = sqrt(smoothstep(0, 0.05, t)) * (1 - t ** 5) * (1 - 0.2 * t);
        const r = rope * taper * (1.14 - 0.46 * groove + 0.1 * noise(t * 14, seed, cos(angle)));
        const coil = (diameter / 2 - rope) * (1 - t ** 1.5) + r * cos(angle);
        const bearing = t * turns * TAU + seed;
        const z =
          rope * 0.6 + (height - rope * 1.3) * t + rope * 0.7 * t ** 12 + r * sin(angle) * 0.85;
        return vertex(coil * cos(bearing), coil * sin(bearing), z, sin(angle), groove);
      },
      material,
    );
  };

/** A ball from an ice cream scoop: torn on top, with a ragged skirt. It stands on z = 0; v marks the tears. */
export const scoop =
  (diameter: number): Shape =>
  (random, material) => {
    const [radius, seed] = [diameter / 2, random(0, 99)];
    return tube(
      200,
      130,
      (angle, t) => {
        const down = t * 2.5;
        const [nx, ny, nz] = [sin(down) * cos(angle), sin(down) * sin(angle), cos(down)];
        const dragged = fbm(nx * 7.5 + seed, ny * 2.4, nz * 7.5, 3, 0.65);
        const tear =
          smoothstep(0.05, 0.4, dragged) *
          smoothstep(-0.4, 0.3, noise(nx * 1.5, ny * 1.5, nz * 1.5 + seed));
        const skirt = gauss((down - 1.9 + 0.25 * noise(nx * 2, ny * 2, seed)) / 0.2);
        const r =
          radius +
          1.3 * noise(nx * 2 + seed, ny * 2, nz * 2) -
          0.9 * tear +
          skirt * (3.4 + 4.5 * fbm(nx * 5, ny * 5, nz * 7 + seed, 3));
        return vertex(r * nx, r * ny, r * nz + radius * 0.55, nz, tear);
      },
      material,
    );
  };

/** A cut bar that stands on z = 0. `crumble` roughens it and `relief` raises its top. Sets u = top-ness. */
export const bar =
  (
    length: number,
    width: number,
    height: number,
    crumble: number,
    relief?: (x: number, y: number, seed: number) => number,
  ): Shape =>
  (random, material) => {
    const seed = random(0, 99);
    const cutOut: Deform = (x, y, z, nx, ny, nz) => {
      const ridge = fbm(x / 4 + seed, y / 4, z / 4, 3);
      const out = crumble * (ridge + 1.6 * noise(x / 17 + seed, y / 17, z / 11));
      const lift = (relief?.(x, y, seed) ?? 0) * smoothstep(0, height / 2, z);
      return vertex(x + nx * out, y + ny * out, z + height / 2 + nz * out * 0.6 + lift, nz, ridge);
    };
    return solid(
      length / 2,
      width / 2,
      height / 2,
      min(0.6, (3 + 2 * crumble) / height),
      0.55,
      cutOut,
      material,
    );
  };

/** Strews `count` bits over a dome `radius` wide and `height` high that stands on z = 0. */
export function overDome(
  random: Random,
  radius: number,
  height: number,
  count: number,
  make: (random: Random) => Piece,
  tumble = 1,
): Mesh[] {
  return Array.from({ length: count }, (_, i) => {
    const share = sqrt((i + random(0, 1)) / count);
    const angle = i * GOLDEN_ANGLE + random(-0.3, 0.3);
    return move(
      make(random),
      radius * share * cos(angle),
      radius * share * sin(angle),
      height * (1 - share * share),
      random(0, TAU),
      random(-tumble, tumble),
      random(-tumble, tumble),
    );
  }).flat();
}
