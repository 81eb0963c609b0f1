import { fbm, noise } from '../math/noise';
import type { Random } from '../math/random';
import { atan2, clamp, cos, gauss, hypot, max, min, sin, smoothstep, spline } from '../math/scalar';
import type { Material, Mesh } from '../render/scene';
import { chunk } from './bits';
import type { Shape } from './cuts';
import { solid, tube, vertex } from './mesh';

// Shapes for vegetables and cheese. Like those in cuts.ts, they set u = top-ness and w = 0..1 out to the skin.

/** A block cut with a knife, so with sharper edges than a `cube`. */
export const block =
  (length: number, width: number, height: number): Shape =>
  (random, material) => {
    const [rx, ry, rz] = [length, width, height].map((size) => (size / 2) * random(0.9, 1.1));
    return chunk(random, rx, ry, rz, 0.28, min(1.1, height * 0.06), material, 0.9);
  };

/** A limp strip that curves through `turn` radians, as a slice of onion or cabbage does. */
export const sliver =
  (length: number, width: number, thickness: number, turn: number, crinkle = 0): Shape =>
  (random, material) => {
    const [long, wide] = [length * random(0.7, 1.2), (width / 2) * random(0.65, 1.35)];
    const [bend, seed] = [turn * random(0.4, 1.2), random(0, 99)];
    return tube(
      10,
      long / 1.5,
      (angle, t) => {
        const taper = smoothstep(-0.01, 0.025, min(t, 1 - t)) * (1 + 0.3 * noise(t * 4, seed));
        const across = clamp(1.25 * cos(angle), -1, 1) * taper;
        const reach = long / bend + wide * across + crinkle * noise(t * 3.5, seed, 5);
        const ripple = crinkle * noise(t * 6, across * 0.8, seed) + 2 * noise(t * 2.5, seed, 9);
        return vertex(
          reach * sin((t - 0.5) * bend),
          reach * cos((t - 0.5) * bend) - long / bend + long * bend * 0.06,
          (thickness / 2) * sin(angle) * taper + ripple + wide * across * noise(t * 2, seed, 3),
          sin(angle),
          t,
          0.5 + across / 2,
        );
      },
      material,
    );
  };

/** Spins a [radius, height] profile about z, a little out of true. Sets v = 0..1 along the profile. */
export const turned = (random: Random, profile: number[][], material: Material): Mesh => {
  const [size, seed] = [random(0.85, 1.15), random(0, 99)];
  return tube(
    56,
    profile.length * 6,
    (angle, t) => {
      const z = spline(profile, t, 1) * size;
      const out = 1 + 0.13 * noise(cos(angle) + seed, sin(angle), z / 14);
      const r = max(0, spline(profile, t, 0)) * size * out;
      return vertex(r * cos(angle), r * sin(angle), z + 3 * (out - 1) * (r / 5), 0, t, 1);
    },
    material,
  );
};

/** A slice with upright sides. `keep` below 1 cuts it across: 0 leaves a half moon. */
export const roundSlice =
  (diameter: number, thickness: number, keep = 1): Shape =>
  (random, material) => {
    const [r, stretch, seed] = [
      (diameter / 2) * random(0.85, 1.12),
      random(1, 1.15),
      random(0, 99),
    ];
    // prettier-ignore
    const profile = [[0, 0.9], [0.3, 0.9], [0.6, 0.92], [0.85, 1], [0.97, 0.98], [1, 0.55], [1, -0.55], [0.97, -0.98], [0.6, -0.92], [0, -0.9]];
    return tube(
      56,
      32,
      (angle, t) => {
        const out = spline(profile, t, 0);
        const reach = out * r * (1 + 0.07 * noise(cos(angle) * 2 + seed, sin(angle) * 2));
        const [x, y] = [reach * cos(angle) * stretch, max(reach * sin(angle), -keep * r * 1.2)];
        const up = spline(profile, t, 1);
        const z = (up * thickness) / 2 + 1.3 * noise(x / 16 + seed, y / 16);
        return vertex(x, y, z, up, 0, min(out, hypot(x / stretch, y) / r + 0.06));
      },
      material,
    );
  };

/** 0 on the sharp crests that a circling spoon leaves, 1 in the troughs. `pitch` is a third of their spacing. */
export function furrowAt(x: number, y: number, pitch: number, seed: number): number {
  const r = hypot(x, y);
  const wander = 3 * noise(x / (5 * pitch) + seed, y / (5 * pitch));
  // A crest with no rounding at all would glint as a dotted line.
  return hypot(sin(atan2(y, x) + r / pitch + wander), 0.22) ** 0.75 * smoothstep(0, 2 * pitch, r);
}

/** A soft heap with the swoops that a spoon leaves. Sets v = how deep a point lies in a furrow. */
export const mound =
  (diameter: number, height: number): Shape =>
  (random, material) => {
    const seed = random(0, 99);
    return tube(
      diameter * 2.2,
      diameter * 0.8,
      (angle, t) => {
        const r =
          ((t * diameter) / 2) * (1 + 0.16 * noise(cos(angle) * 1.6 + seed, sin(angle) * 1.6));
        const [x, y] = [r * cos(angle), r * sin(angle)];
        const furrow = furrowAt(x, y, 6.5, seed);
        const relief =
          3.5 * noise(x / 18, y / 18, seed) + 0.9 * fbm(x / 5, y / 5, seed, 2) - 6 * furrow;
        const z = (height + relief) * (1 - t ** 2.6) ** 0.6 - height * 0.22 * gauss(t * 4.5);
        return vertex(x, y, z, 1, furrow, t);
      },
      material,
    );
  };

/** A whole egg, lying with its narrow end towards +x. */
export const wholeEgg = (material: Material): Mesh =>
  solid(
    27,
    20.5,
    20.5,
    1,
    0.9,
    (x, y, z, _nx, _ny, nz) => vertex(x, y * (1 - x / 190), z * (1 - x / 190), nz),
    material,
  );
