import { layer } from '../../materials/families';
import { brighten, finish, grain, paint, stain } from '../../materials/surface';
import { clamp, max, min, smoothstep, sqrt } from '../../math/scalar';
import { addFilm, dip, fillWith } from '../../plating/liquids';
import { add, blurMap, readMap } from '../../plating/pile';
import type { Stage } from '../../plating/stage';
import { pointIn, reachIn, scaled } from '../../plating/zone';
import { tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import { fillOf, type Vessel } from '../../vessels/vessel';
import type { Arrangement, Ingredients } from '../layout';
import { floatSolids } from './floating';

/** How much the depths are flattened. At this ratio they catch the light as the surface does. */
const FLATTENING = 22;
/** The deepest that anything can be seen, mm. */
const BOTTOM = 26;

const topped = ({ zone }: Vessel): Arrangement => ({
  crown: scaled(zone, 0.5),
  spread: [scaled(zone, 0.85), scaled(zone, 0.5)],
});

/**
 * A thin soup. The renderer cannot see through things, so whatever is under the surface is pressed
 * almost flat against it, and fades into the broth by the depth that it had.
 */
export function ladled(stage: Stage, ingredients: Ingredients<'sauce'>): Arrangement {
  const { vessel, sauce } = ingredients;
  const { level, zone } = fillOf(vessel);
  const solids = warp(floatSolids(stage.random, ingredients, 0.42), (x, y, z) => [
    x,
    y,
    level + (z > 0 ? z : z / FLATTENING),
  ]);
  const bottom = tube(
    120,
    8,
    (angle, t) => {
      const [x, y] = pointIn(zone, angle, t);
      return vertex(x, y, level - BOTTOM / FLATTENING);
    },
    sauce.material,
  );
  add(stage, [...solids, bottom]);

  const near = blurMap(
    stage.pile.map((height) => clamp(height - level)),
    2,
  );
  const sunken = blurMap(
    stage.pile.map((height) => clamp(((height - level) * FLATTENING) / BOTTOM + 1)),
    3,
  );
  const inSoup = new Set([...solids, bottom]);
  stage.coats.push((surface, mesh) => {
    if (!inSoup.has(mesh)) return;
    const { worldX: x, worldY: y, worldZ: z } = surface;
    const awash = smoothstep(level + 0.6, level, z);
    stain(surface, sauce.film, 0.14 + 0.3 * awash);
    surface.wet = max(surface.wet, 0.85);
    if (awash === 0) return;
    // Flattened pieces have lost their shading, which their remaining slope restores.
    const slope = sqrt(max(0, 1 - surface.up ** 2)) * FLATTENING;
    brighten(surface, 1 - 0.25 * awash * clamp(slope / 2.5));
    surface.bump *= 1 - awash;
    surface.u = smoothstep(0.62, 1, reachIn(zone, x, y)) ** 2;
    surface.v = readMap(near, x, y);
    const murk = 1 - 0.8 * Math.exp((min(0, z - level) * FLATTENING) / (sauce.clarity ?? 2));
    layer(surface, sauce.material, mesh === bottom ? 1 : awash * murk);
    if (mesh === bottom)
      brighten(surface, 1 - 0.03 * (sauce.clarity ?? 0) * readMap(sunken, x + 2, y + 3));
    // The meniscus, whose glint is what makes the surface read as liquid.
    surface.bump +=
      awash * (1.6 * readMap(near, x, y) + 1.2 * smoothstep(0.9, 1, reachIn(zone, x, y)) ** 2);
    finish(surface, 0.2, 1, 0.6);
  });
  return topped(vessel);
}

/** A stew or curry: crowded with pieces that stand well out of their sauce and wear a film of it. */
export function stewed(stage: Stage, ingredients: Ingredients<'sauce' | 'main'>): Arrangement {
  const { vessel, sauce } = ingredients;
  const { level, zone } = fillOf(vessel);
  const solids = new Set(move(floatSolids(stage.random, ingredients, 0.62), 0, 0, level + 1));
  add(stage, dip([...solids], 4));
  stage.coats.push((surface, mesh) => {
    if (!solids.has(mesh)) return;
    // Long cooking dyes everything, and leaves sauce in the creases.
    paint(
      surface,
      sauce.film,
      0.26 + 0.3 * smoothstep(0, 0.5, grain(surface, 8, 2) - surface.bump),
    );
    surface.wet = max(surface.wet, 0.9);
  });
  addFilm(stage, level, sauce.film);
  fillWith(stage, sauce, level, zone);
  return topped(vessel);
}
