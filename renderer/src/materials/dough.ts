import { fbm, findCell, noise } from '../math/noise';
import { abs, cos, gauss, hypot, sin, smoothstep, sqrt } from '../math/scalar';
import type { Material, Surface } from '../render/scene';
import { layer, ROAST } from './families';
import { meltedCheese } from './ingredients';
import { scorch } from './seared';
import { brighten, finish, grain, paint, ramp } from './surface';

export const ALMOND_CRUMB = [0xecd6a4, 0xdec088, 0xbc9458, 0x8c6434];

/** An oven crust, darkest on top (u) and on ridges (v). `gloss` is 0 for bare dough and 1 for egg wash. */
export const ovenCrust =
  (level: number, gloss: number, ridges = 0.1): Material =>
  (surface) => {
    const fine = grain(surface, 1, 3);
    const dapple = grain(surface, 4, 2);
    const top = smoothstep(-0.25, 0.85, surface.u + 0.15 * dapple);
    ramp(
      surface,
      ROAST,
      level * (0.36 + 0.64 * top) +
        0.11 * grain(surface, 19, 2) +
        0.06 * dapple +
        0.06 * fine +
        ridges * surface.v,
    );
    paint(surface, 0xb48c5c, 0.24 - 0.12 * gloss);
    surface.bump = (0.12 - 0.06 * gloss) * fine + 0.16 * dapple;
    finish(surface, 0.66 - 0.28 * gloss * top, 0.06 + 0.55 * gloss * top, 0.28);
  };

/** 0..1: how far up a bubble a point on a flatbread is. Bubbles are about `size` mm apart. */
function bubbleAt(x: number, y: number, size: number, seed: number): number {
  const [a, b] = [x / size + seed, y / size];
  const cell = findCell(a + 0.3 * noise(a * 2, b * 2), b + 0.3 * noise(a * 2, b * 2, 6));
  return smoothstep(0.18 + 0.5 * cell.id, 0, cell.distance);
}

/** Pale dough that the pan has caught in freckles, and in spots `size` mm apart. `heat` is 0..1. */
export const griddled =
  (dough: number[], size: number, heat: number, wet = 0.08): Material =>
  (surface) => {
    const fine = grain(surface, 1.1, 3);
    ramp(surface, dough, 0.5 + 0.5 * grain(surface, 14, 3) + 0.2 * fine);
    const spot = bubbleAt(surface.x, surface.y, size, surface.seed);
    const freckle = bubbleAt(surface.x, surface.y, size * 0.3, surface.seed + 5);
    const near = 0.75 + 0.6 * grain(surface, 40);
    const caught = (spot + 0.45 * freckle) * near * (1 + 0.5 * fine + 0.4 * grain(surface, 3.5));
    scorch(
      surface,
      heat * caught * smoothstep(0, 0.8, surface.u) - 0.26 + 0.15 * grain(surface, 24, 2),
    );
    surface.bump = 0.08 * fine + 0.2 * grain(surface, 4) + size * 0.075 * spot + 0.3 * freckle;
    finish(surface, 0.65 - 0.3 * wet, wet, 0.4);
  };

/** Two coordinates in millimetres, on which to draw a flat pattern. */
export type Plane = (surface: Surface) => number[];

/** Colour, length in mm and density of one kind of seed. */
export type Seed = [number, number, number];

export const SESAME_SEEDS: Seed = [0xecd8a8, 3.6, 0.62];

export const MIXED_SEEDS: Seed[] = [
  [0x5c3014, 4.6, 0.9],
  [0xdcc08c, 3.4, 0.7],
  [0xc8a870, 9, 0.6],
  [0x64642c, 12.5, 0.42],
];

/** Seeds lying every which way, each kind over the last, wherever `where` (0..1) lets them. */
export const seedy =
  (
    base: Material,
    seeds: Seed[],
    where = (_surface: Surface): number => 1,
    plane: Plane = flatOn,
  ): Material =>
  (surface) => {
    base(surface);
    const share = where(surface);
    const [a, b] = plane(surface);
    for (const [colour, length, density] of seeds) {
      const gap = length * 1.05;
      const { id, dx, dy } = findCell(a / gap + surface.seed, b / gap, colour);
      if (id > density * share) continue;
      const along = (dx * cos(id * 99) + dy * sin(id * 99)) / 0.46;
      const across = (dy * cos(id * 99) - dx * sin(id * 99)) / (0.26 + 0.06 * along);
      const reach = hypot(along, across);
      brighten(surface, 1 - 0.3 * gauss((reach - 1.05) / 0.22));
      if (reach > 1) continue;
      paint(surface, colour);
      brighten(surface, 0.94 + 0.16 * sin(id * 400) + 0.1 * grain(surface, 3));
      surface.bump = length * 0.13 * sqrt(1 - reach * reach);
      finish(surface, 0.42, 0.3, 0.2);
    }
  };

/** Where a point lies on the top or the wall that it belongs to, for patterns that are flat. */
export const flatOn: Plane = ({ x, y, z, up }) =>
  abs(up) < 0.55 ? [abs(x) > abs(y) ? y : x, z] : [x, y];

/** The same for a joint's crust and for its slices, which may lean. */
export const alongJoint: Plane = ({ x, y, z, u }) => (abs(u) < 0.6 ? [x + y, z] : [x, y]);

export const acrossJoint: Plane = ({ x, y, z }) => [y + x * 0.4, z];

export const onTop = (surface: Surface): number => smoothstep(0.25, 0.75, surface.u);

/** Powdered sweetener, sifted in drifts. */
export const dusted =
  (base: Material): Material =>
  (surface) => {
    base(surface);
    const drift = smoothstep(-0.35, 0.7, fbm(surface.worldX / 36, surface.worldY / 30, 2, 2));
    const sifted = drift * smoothstep(0.5, 0.9, surface.up) + 0.55 * grain(surface, 0.6, 2);
    paint(surface, 0xf2eee4, 0.8 * smoothstep(0.35, 1.15, sifted));
  };

/** Grilled cheese in patches, clear of a round's edge. `cover` is 0 for about half of the top. */
export const underCheese =
  (base: Material, cover: number): Material =>
  (surface) => {
    base(surface);
    const { u, v, w } = surface;
    const cheese = smoothstep(0, 0.25, grain(surface, 14, 3) + cover) * smoothstep(3, 12, w);
    [surface.u, surface.v] = [0, 1];
    layer(surface, meltedCheese, cheese * 0.85);
    [surface.u, surface.v] = [u, v];
  };
