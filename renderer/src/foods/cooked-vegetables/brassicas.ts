import { scorch, seared } from '../../materials/seared';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import {
  abs,
  atan2,
  cos,
  GOLDEN_ANGLE,
  hypot,
  max,
  PI,
  sin,
  smoothstep,
  sqrt,
} from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { halved } from '../../shapes/bits';
import type { Shape } from '../../shapes/cuts';
import { type Deform, solid, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import { broccoliFloret } from '../vegetables/stalks';

/** Curds upon curds: each is a dome, with a crease between it and the next. */
const curdsAt = (x: number, y: number, z: number): number =>
  1.5 * abs(noise(x / 5, y / 5, z / 5)) + 0.7 * abs(noise(x / 1.9, y / 1.9, z / 1.9)) - 0.5;

/** Reads u = top-ness and v = the height of its curds, whose tips brown first. */
export const cauliflower =
  (roast: number): Material =>
  (surface) => {
    const fine = grain(surface, 0.9, 2);
    ramp(surface, [0xd8c088, 0xecdeb4, 0xf2e8c8], 0.55 + 0.7 * surface.v);
    surface.bump = 0.16 * fine;
    finish(surface, 0.5, 0.4, 0.6);
    scorch(
      surface,
      roast -
        0.85 +
        0.8 * grain(surface, 14, 2) +
        0.42 * surface.v +
        0.2 * fine +
        0.25 * surface.up,
    );
  };

export const cauliflowerFloret: Shape = (random, material) => {
  const r = random(14, 19);
  const flare = (z: number): number => 1 + 1.4 * smoothstep(-4, r, z);
  const stalk = solid(
    r * 0.27,
    r * 0.24,
    r * 0.7,
    0.5,
    1.2,
    (x, y, z) => vertex(x * flare(z), y * flare(z), z - r * 0.45),
    material,
  );
  const lobes = Array.from({ length: 9 }, (_, i) => {
    const size = r * random(0.42, 0.54);
    const [bearing, lean] = [i * GOLDEN_ANGLE + random(-0.3, 0.3), sqrt(i / 8) * 1.35];
    const [cx, cy, cz] = [sin(lean) * cos(bearing), sin(lean) * sin(bearing), cos(lean) * 0.8].map(
      (part) => part * r * 0.66,
    );
    const bulge: Deform = (x, y, z, nx, ny, nz) => {
      const curds = curdsAt(x + cx + r * 9, y + cy, z + cz);
      const out = 1.5 * curds;
      return vertex(cx + x + nx * out, cy + y + ny * out, cz + z + nz * out, nz, curds);
    };
    return solid(size, size, size * 0.85, 1, 0.85, bulge, material);
  });
  return [stalk, ...lobes];
};

/** 1 on a leaf and 0 between two, where a cut shows them packed round a core at -x. Lengths are in radii. */
export function leafAt(x: number, y: number, reach: number, leaves: number, seed: number): number {
  const wander = 0.1 * fbm(x * 3.3 + seed, y * 3.3, 0, 2) + 0.03 * noise(x * 10, y * 10, seed);
  const fromCore = hypot(x + 0.3 * (1 - reach), y) + wander;
  return smoothstep(0, 0.6, abs(sin(fromCore * leaves * PI)));
}

/** The cut face of a sprout or a cabbage. Reads v = 0..1 outwards. */
export const cutHead =
  (r: number, leaves: number, roast: number): Material =>
  (surface) => {
    const core = smoothstep(0.04, -0.04, abs(surface.y) / r - 0.05 + (0.22 * surface.x) / r);
    const leaf = max(core, leafAt(surface.x / r, surface.y / r, surface.v, leaves, r));
    ramp(surface, [0xe8dca0, 0xd8d07c, 0xa8b44c, 0x648428], surface.v ** 2 * (1 - core));
    paint(surface, 0x4c4414, (1 - leaf) * 0.6);
    surface.bump = (r / leaves) * 0.2 * leaf + 0.08 * grain(surface, 1.3, 2);
    finish(surface, 0.38, 0.85, 0.5);
    scorch(
      surface,
      roast -
        0.62 +
        0.7 * grain(surface, r * 0.7, 3) +
        0.45 * surface.v ** 3 +
        0.14 * leaf +
        0.14 * sin(surface.seed),
    );
  };

/** The outside of a sprout: overlapping leaves with pale veins. */
const outerLeaves: Material = seared(
  (surface) => {
    const lap = (surface.y + 0.5 * surface.x + 5 * grain(surface, 13) + 99) / 11;
    const vein = smoothstep(
      0.85,
      1,
      sin(atan2(surface.y, surface.x + 19) * 17 + grain(surface, 5)),
    );
    ramp(surface, [0x405418, 0x687c28, 0x98a040], 0.15 + 0.6 * (lap % 1) + 0.3 * grain(surface, 8));
    paint(surface, 0xb8c478, vein * 0.5);
    surface.bump = 0.9 * (lap % 1) + 0.2 * vein;
    finish(surface, 0.36, 0.9, 0.4);
  },
  0.58,
  13,
);

/** Halved and roasted. Two in three lie cut side up. */
export function brusselsSprout(random: Random): Mesh[] {
  const r = random(13.5, 17);
  const face = cutHead(r, 6, 0.5);
  const half = halved(
    random,
    r * 1.15,
    r,
    r * 0.85,
    0.1,
    (x, y) => 0.8 * noise(x / 5 + r, y / 3),
    (surface) => (surface.u > 0.5 ? face : outerLeaves)(surface),
  );
  return move(half, 0, 0, 0, 0, 0, random() < 0.33 ? PI : 0);
}

export const charredBroccoli = (random: Random): Mesh[] =>
  broccoliFloret(random, random(14, 19)).map((mesh) => ({
    ...mesh,
    material: (surface) => {
      mesh.material(surface);
      // Every bud is a mesh of its own, so the patches must be laid out in the scene.
      const patch = fbm(surface.worldX / 8, surface.worldY / 8, surface.worldZ / 8, 3);
      paint(surface, 0x9cb040, 0.34);
      paint(surface, 0x8c641c, smoothstep(-0.15, 0.4, patch) * 0.6);
      paint(surface, 0x48280c, smoothstep(0.25, 0.7, patch) * 0.7);
      surface.wet = 0.9;
    },
  }));
