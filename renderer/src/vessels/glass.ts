import { finish, paint } from '../materials/surface';
import { paper } from '../materials/tableware';
import { fbm } from '../math/noise';
import { atan2, clamp, cos, lerp, PI, sin, smoothstep, spline } from '../math/scalar';
import { add } from '../plating/pile';
import type { Stage } from '../plating/stage';
import { GLASS_FOOT } from '../render/glass';
import type { Material } from '../render/scene';
import type { Sauce } from '../sauces/sauce';
import { sheet, tube, vertex, type Vertex } from '../shapes/mesh';
import { move } from '../shapes/transform';
import { lathe } from './round';

const WALL = 2.8;

export interface GlassShape {
  height: number;
  /** How high it is filled. */
  level: number;
  /** The outside radius, `share` (0..1) of the way up. */
  radiusAt: (share: number) => number;
}

/** Adds a glass with its drink, and returns its inside radius at any height. */
export function addGlassOf(
  stage: Stage,
  { height, level, radiusAt }: GlassShape,
  drink?: Sauce,
): (z: number) => number {
  const boreAt = (z: number): number => radiusAt(clamp(z / height)) - WALL;
  const at = (z: number, out = 0): number[] => [boreAt(z) + out, z];
  const material = drink?.material ?? paper;
  // Up the outside, over the lip and down to the drink.
  const outside = [1, 3, 10, height * 0.3, height * 0.55, height - 12, height - 1.5].map((z) =>
    at(z, WALL),
  );
  addGlassWall(
    stage,
    [
      at(0.3),
      ...outside,
      at(height, WALL / 2),
      at(height - 1.5),
      at((height + level) / 2),
      at(level),
    ],
    material,
  );

  const bottom = [[0, GLASS_FOOT], at(GLASS_FOOT, -6), at(GLASS_FOOT + 2, -0.9)];
  const sides = [0.12, 0.3, 0.5, 0.7, 0.88].map((share) => at(lerp(GLASS_FOOT, level, share)));
  if (drink?.tint) {
    const top = [at(level - 1), at(level), at(level, -2), at(level, -8), [0, level]];
    add(stage, lathe(bottom, paper, 0));
    // It lies between the far wall and the near one.
    stage.glass.splice(-1, 0, {
      ...lathe([...bottom, ...sides, ...top], material, 0),
      tint: drink.tint,
    });
  } else add(stage, lathe([...bottom, ...sides, at(level + 1.5)], againstGlass(material), 0));
  return boreAt;
}

/** A striped straw, leaning on the rim. It is kept off the pile, so that nothing lands on it. */
export function addStraw(stage: Stage, { height, radiusAt }: GlassShape, colour: number): void {
  const straw = tube(
    24,
    60,
    (angle, t) => vertex(3.2 * cos(angle), 3.2 * sin(angle), t * (height + 20)),
    stripes(colour),
  );
  const lean = atan2(radiusAt(1) + 4, height - GLASS_FOOT);
  stage.meshes.push(...move(move(straw, -12, 0, GLASS_FOOT, 0, lean), 0, 0, 0, 0.7));
}

/** Spins a [radius, height] profile in clear glass, the far half first. */
export function addGlassWall(stage: Stage, wall: number[][], drink: Material): void {
  for (const from of [0, PI]) {
    const half = (u: number, t: number): Vertex => {
      const r = spline(wall, t, 0);
      return vertex(r * cos(from + u * PI), r * sin(from + u * PI), spline(wall, t, 1));
    };
    stage.glass.push(sheet(120, 150, half, drink));
  }
}

/** Sauces are textured from above, so this unrolls the wall to lie flat for them. */
export const againstGlass =
  (drink: Material): Material =>
  (surface) => {
    surface.worldX = atan2(surface.x, -surface.y) * 35;
    surface.worldY = surface.z;
    surface.worldZ = 0;
    surface.v = 2 * fbm(surface.worldX / 26, (surface.worldY + surface.worldX * 0.4) / 9, 0, 3); // darker streaks of fruit
    drink(surface);
    surface.bump = 0;
    finish(surface, 0.8, 0, 1); // the glass supplies the shine
  };

const stripes =
  (colour: number): Material =>
  (surface) => {
    paint(surface, 0xf4efe6);
    paint(
      surface,
      colour,
      smoothstep(-0.1, 0.1, sin(atan2(surface.y, surface.x) + surface.z / 2.6)),
    );
    finish(surface, 0.6, 0.1, 0.3);
  };
