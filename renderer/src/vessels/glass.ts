import { finish, paint } from '../materials/surface';
import { fbm } from '../math/noise';
import { atan2, cos, PI, sin, smoothstep, spline } from '../math/scalar';
import { add } from '../plating/pile';
import type { Stage } from '../plating/stage';
import { GLASS_FOOT } from '../render/glass';
import type { Material } from '../render/scene';
import { sheet, tube, vertex, type Vertex } from '../shapes/mesh';
import { move } from '../shapes/transform';
import { lathe } from './round';

const HEIGHT = 102;

const WALL = 2.8;

export const glassRadiusAt = (z: number): number => 33 + 8 * (z / HEIGHT) ** 0.7;

const outer = (z: number): number[] => [glassRadiusAt(z), z];

const inner = (z: number, inset = 0): number[] => [glassRadiusAt(z) - WALL - inset, z];

/** A tumbler with a straw, holding an opaque drink up to `level`. */
export function addGlassOf(stage: Stage, drink: Material, level: number): void {
  const bottom = [[0, GLASS_FOOT], inner(GLASS_FOOT, 6), inner(GLASS_FOOT + 2, 0.9)];
  const sides = [18, 30, 60, level - 8, level + 1.5].map((z) => inner(z));
  add(stage, lathe([...bottom, ...sides], againstGlass(drink), 0));

  // Up the outside, over the lip and down to the drink; the far half first.
  const wall = [
    inner(0.3),
    ...[1, 3, 10, 55, HEIGHT - 8, HEIGHT - 1.5].map(outer),
    inner(HEIGHT, -WALL / 2),
    ...[HEIGHT - 1.5, level + 5, level].map((z) => inner(z)),
  ];
  for (const from of [0, PI]) {
    const half = (u: number, t: number): Vertex => {
      const r = spline(wall, t, 0);
      return vertex(r * cos(from + u * PI), r * sin(from + u * PI), spline(wall, t, 1));
    };
    stage.glass.push(sheet(120, 150, half, drink));
  }

  // The straw is kept off the pile, so that nothing lands on it.
  const straw = tube(
    24,
    40,
    (angle, t) => vertex(3.4 * cos(angle), 3.4 * sin(angle), t * 48),
    stripes,
  );
  stage.meshes.push(...move(straw, 19, 14, level - 6, 0.5, 0.4));
}

/** Sauces are textured from above, so this unrolls the wall to lie flat for them. */
const againstGlass =
  (drink: Material): Material =>
  (surface) => {
    surface.worldX = atan2(surface.worldX, -surface.worldY) * 35;
    surface.worldY = surface.worldZ;
    surface.worldZ = 0;
    surface.v = 2 * fbm(surface.worldX / 26, (surface.worldY + surface.worldX * 0.4) / 9, 0, 3); // darker streaks of fruit
    drink(surface);
    surface.bump = 0;
    finish(surface, 0.8, 0, 1); // the glass supplies the shine
  };

const stripes: Material = (surface) => {
  paint(surface, 0xf4efe6);
  paint(
    surface,
    0xc83c48,
    smoothstep(-0.1, 0.1, sin(atan2(surface.y, surface.x) + surface.z / 2.6)),
  );
  finish(surface, 0.6, 0.1, 0.3);
};
