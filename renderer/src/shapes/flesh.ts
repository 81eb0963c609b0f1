import { fbm, noise } from '../math/noise';
import type { Random } from '../math/random';
import { abs, clamp, cos, gauss, max, min, PI, sin, smoothstep, spline, TAU } from '../math/scalar';
import type { Shape } from './cuts';
import { type Deform, solid, tube, vertex } from './mesh';

// Shapes for cooked meat. Like those in cuts.ts, they set u = top-ness and v = ridge height.

/** Roughens a smooth body into lumps, wrinkles and folds. `rough` scales them; `relief` adds cuts. */
export function fleshy(
  random: Random,
  rough: number,
  relief?: (x: number, y: number) => number,
): Deform {
  const seed = random(0, 99);
  return (x, y, z, nx, ny, nz) => {
    const drift = 7 * noise(x / 24 + seed, y / 24, z / 24);
    const fold =
      gauss(noise((x + drift) / 20 + seed, (y - drift) / 36, z / 36) / 0.08) *
      smoothstep(-0.1, 0.5, noise(x / 25, y / 25, seed));
    const wrinkle = fbm((x + drift) / 5.5 + seed, y / 8, z / 8, 3);
    const cut = (relief?.(x, y) ?? 0) * smoothstep(0, 0.5, nz);
    const out =
      rough *
        (0.28 * drift + 1.1 * noise(x / 11, y / 11, z / 11 + seed) + 0.85 * wrinkle - 1.8 * fold) +
      cut;
    return vertex(
      x + nx * out,
      y + ny * out,
      z + nz * out,
      nz,
      wrinkle - 1.1 * fold + 0.55 * cut,
      1,
    );
  };
}

/** A flat cut with a rounded edge. `outline` is its radius, evenly round from +x; w runs 0..1 outwards. */
export const slab =
  (outline: number[], thickness: number, rough = 0.6): Shape =>
  (random, material) => {
    const radii = outline.map((radius) => [radius * random(0.94, 1.06)]);
    // The ends overlap, so that the curve closes smoothly.
    const loop = [...radii.slice(-1), ...radii, ...radii.slice(0, 2)];
    const widest = max(...outline);
    const [seed, roughen] = [random(0, 99), fleshy(random, rough)];
    return tube(
      widest * 6,
      widest * 1.9 + thickness,
      (angle, t) => {
        const radius =
          spline(loop, (1 + (angle / TAU) * radii.length) / (loop.length - 1), 0) +
          rough * 2.4 * fbm(cos(angle) * 3 + seed, sin(angle) * 3, 0, 2);
        const edge = clamp((t - 0.66) / 0.32) * PI;
        const reach = min(t / 0.66, 1, (1 - t) / 0.02);
        const r = reach * (radius - thickness * 0.3) + sin(edge) ** 0.7 * thickness * 0.3;
        const [x, y] = [r * cos(angle), r * sin(angle)];
        const z =
          cos(edge) * thickness * (0.62 - 0.12 * reach ** 2) + 2 * noise(x / 36 + seed, y / 36);
        const [px, py, pz, up, ridge] = roughen(
          x,
          y,
          z,
          sin(edge) * cos(angle),
          sin(edge) * sin(angle),
          cos(edge),
        );
        return vertex(px, py, pz, up, ridge, r / radius);
      },
      material,
    );
  };

/** A bite-sized piece, which has pulled into folds as it cooked. */
export const morsel =
  (length: number, width = length * 0.78, height = length * 0.6): Shape =>
  (random, material) => {
    const [rx, ry, rz] = [length, width, height].map((size) => (size / 2) * random(0.85, 1.15));
    const [taper, bend, roughen] = [
      random(-0.3, 0.3),
      random(-0.25, 0.25),
      fleshy(random, min(0.95, height / 14)),
    ];
    return solid(
      rx,
      ry,
      rz,
      0.75,
      0.85,
      (x, y, z, nx, ny, nz) =>
        roughen(x, y * (1 + (taper * x) / rx) + (bend * x * x) / rx, z, nx, ny, nz),
      material,
    );
  };

/** A bundle of fibres pulled from a braise, frayed at both ends. */
export const pulled: Shape = (random, material) => {
  const [half, width, bend, seed] = [
    random(10, 23),
    1.3 + 5.5 * random() ** 2.5,
    random(-6, 6),
    random(0, 99),
  ];
  return tube(
    26,
    24,
    (angle, t) => {
      const fibre = noise(cos(angle) * 2.6 + seed, sin(angle) * 2.6, t * 0.9);
      const along = 2 * t - 1;
      const r = (1 - along ** 4) ** 0.6 * (1 + 0.6 * fibre + 0.3 * noise(t * 4, seed));
      return vertex(
        along * half * (1 + 0.4 * noise(cos(angle) * 2.6, sin(angle) * 2.6, seed) * min(1, 2 * r)),
        width * r * cos(angle) + bend * along * along,
        width * 0.55 * r * sin(angle) + 2 * noise(t * 2, seed, 5),
        sin(angle),
        fibre,
      );
    },
    material,
  );
};

/** A thin, rippled strip. Its v runs -1..1 across it, and w -1..1 along it. */
export const ribbon =
  (length: number, width: number, ripple: number, thickness = 1.8): Shape =>
  (random, material) => {
    const [rx, ry, seed] = [(length / 2) * random(0.9, 1.08), width / 2, random(0, 99)];
    return solid(
      rx,
      ry,
      thickness / 2,
      0.8,
      0.8,
      (x, y, z, _nx, _ny, nz) => {
        const wave = sin(x / 5.2 + seed + 3.5 * noise(x / 30, seed, y / 30));
        return vertex(
          x + 3 * noise(y / 7, seed, x / 40),
          y * (1 + 0.28 * noise(x / 19, seed, y / 14)) + 5 * noise(x / 55, seed, 3),
          z + ripple * (wave * (0.45 + 0.55 * abs(y / ry)) + 1.2 * noise(x / 26, y / 18, seed)),
          nz,
          y / ry,
          x / rx,
        );
      },
      material,
    );
  };
