import { fbm, noise } from '../../math/noise';
import { abs, gauss, sin } from '../../math/scalar';
import type { Shape } from '../../shapes/cuts';
import { fleshy } from '../../shapes/flesh';
import { solid, vertex } from '../../shapes/mesh';

/** A block of braised meat, split into bundles along x and ragged at the ends. */
export const hunk =
  (length: number, width: number, height: number): Shape =>
  (random, material) => {
    const [rx, ry, rz] = [length, width, height].map((size) => (size / 2) * random(0.85, 1.15));
    const [seed, skew, roughen] = [random(0, 99), random(-0.3, 0.3), fleshy(random, height / 32)];
    return solid(
      rx,
      ry,
      rz,
      0.5,
      0.7,
      (x, y, z, nx, ny, nz) => {
        const bundle = noise(x / 60 + seed, y / 6, z / 6);
        const split = -height * 0.09 * gauss(bundle / 0.14);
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

/** A thin slice that has crumpled as it cooked. Sets v = how high a point lies on a fold. */
export const shaving =
  (length: number, width: number, crumple: number): Shape =>
  (random, material) => {
    const [rx, ry, seed] = [
      (length / 2) * random(0.75, 1.2),
      (width / 2) * random(0.75, 1.2),
      random(0, 99),
    ];
    return solid(
      rx,
      ry,
      1.2,
      1,
      0.9,
      (x, y, z, _nx, _ny, nz) => {
        const fold = noise(x / 12 + seed, y / 9) + 0.35 * noise(x / 4, y / 4, seed);
        const ragged = 1.1 + 0.4 * fbm(x / 9, seed, y / 14, 2);
        return vertex(
          x + 3 * noise(y / 5, seed),
          y * ragged + 4 * noise(x / 20, seed, 4),
          z + crumple * fold,
          abs(nz),
          fold * 1.5,
        );
      },
      material,
    );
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
