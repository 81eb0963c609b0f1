import { fbm, noise } from '../../math/noise';
import { abs, gauss, max, sin, smoothstep, sqrt } from '../../math/scalar';
import { chunk } from '../../shapes/bits';
import type { Shape } from '../../shapes/cuts';
import { fleshy, pulled } from '../../shapes/flesh';
import { solid, vertex } from '../../shapes/mesh';
import { warp } from '../../shapes/transform';

/** A block of braised meat, split into bundles along x and ragged at the ends. */
export const hunk =
  (length: number, width: number, height: number): Shape =>
  (random, material) => {
    const [rx, ry, rz] = [length, width, height].map((size) => (size / 2) * random(0.85, 1.15));
    const [seed, skew, roughen] = [random(0, 99), random(-0.3, 0.3), fleshy(random, height / 24)];
    return solid(
      rx,
      ry,
      rz,
      0.6,
      0.7,
      (x, y, z, nx, ny, nz) => {
        const bundle = noise(x / 30 + seed, y / (height * 0.4), z / (height * 0.4));
        const split =
          -height *
          0.08 *
          gauss(bundle / 0.12) *
          smoothstep(-0.3, 0.3, noise(x / 20, y / 20, seed));
        const [px, py, pz, up, ridge] = roughen(
          x + nx * height * 0.14 * bundle + skew * y,
          y + ny * split,
          z + nz * split,
          nx,
          ny,
          nz,
        );
        return vertex(px, py, pz, up, ridge * 0.6 + split * 0.2);
      },
      material,
    );
  };

/** A thin slice that has crumpled as it cooked. Sets v = how high a point lies on a fold, w = 1 at its edge. */
export const shaving =
  (length: number, width: number, crumple: number, thickness = 3): Shape =>
  (random, material) => {
    const [rx, ry, seed] = [
      (length / 2) * random(0.75, 1.2),
      (width / 2) * random(0.75, 1.2),
      random(0, 99),
    ];
    const [arch, twist] = [random(-1, 2) * crumple, random(-1.4, 1.4) * crumple];
    return solid(
      rx,
      ry,
      thickness / 2,
      0.9,
      0.9,
      (x, y, z, _nx, _ny, nz) => {
        const [along, across] = [x / rx, y / ry];
        const fold = noise(x / 12 + seed, y / 14) + 0.15 * noise(x / 4, y / 4, seed);
        const ragged = (1.1 + 0.35 * fbm(x / 12, seed, y / 14, 2)) * sqrt(1 - 0.6 * along ** 4);
        const curl = twist * along * across - arch * along * along;
        return vertex(
          x + 2 * noise(y / 6, seed),
          y * ragged + 6 * noise(x / 26, seed, 4),
          z + crumple * fold + curl,
          abs(nz),
          fold * 1.5,
          max(abs(along), abs(across)),
        );
      },
      material,
    );
  };

/** Shredded meat is mostly limp threads, with some clumps that held together. */
export const torn: Shape = (random, material) => {
  if (random() < 0.16) return hunk(30, 14, 9)(random, material);
  const bend = random(-1, 1) / 32;
  return warp(pulled(random, material), (x, y, z) => [
    18 * Math.tanh(x / 16),
    y + bend * x * x,
    z - (x * x) / 110,
  ]);
};

export const crumble: Shape = (random, material) => {
  const r = 1.8 + 3.6 * random() ** 2;
  return chunk(random, r * 1.25, r, r * 0.8, 0.7, r * 0.6, material, 0.9);
};

/** Mince squeezed round a skewer, with the marks of the fingers. */
export const finger: Shape = (random, material) => {
  const roughen = fleshy(random, 0.9);
  return solid(
    60,
    17,
    13,
    0.95,
    0.7,
    (x, y, z, nx, ny, nz) => {
      const grip = 1 + 0.09 * sin(x / 3.6 + y / 9);
      return roughen(x, y * grip, z * grip, nx, ny, nz);
    },
    material,
  );
};

export const steakCube: Shape = (random, material) =>
  solid(random(12, 15), random(10, 13), random(8, 10), 0.3, 0.8, fleshy(random, 0.65), material);
