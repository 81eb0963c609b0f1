import { blisterAt } from '../materials/families';
import { meltedCheese } from '../materials/ingredients';
import { paint } from '../materials/surface';
import { fbm } from '../math/noise';
import { clamp, hypot, lerp, smoothstep } from '../math/scalar';
import type { Mesh } from '../render/scene';
import { sheet, vertex, type Vertex } from '../shapes/mesh';
import { add, blurMap, readMap } from './pile';
import type { Stage } from './stage';
import { reachIn, type Zone } from './zone';

/** A pool of melted butter on whatever lies under `piece`. */
export function meltAround(
  stage: Stage,
  piece: Mesh[],
  x: number,
  y: number,
  radius: number,
): void {
  const under = new Set(stage.meshes.filter((mesh) => !piece.includes(mesh)));
  stage.coats.push((surface, mesh) => {
    const distance = hypot(surface.worldX - x, surface.worldY - y + 4);
    if (distance > radius * 2 || !under.has(mesh)) return;
    const depth =
      1 - distance / radius + 0.35 * fbm(surface.worldX / 11, surface.worldY / 11, 2, 2);
    const cover = smoothstep(0, 0.12, depth);
    paint(surface, 0xe0a838, cover * (0.16 + 0.55 * smoothstep(0.1, 0.5, depth)));
    surface.bump = lerp(surface.bump, 0.3, cover * 0.75);
    surface.wet = lerp(surface.wet, 1, cover);
  });
}

/** A blanket of grilled cheese that follows the pile, and sinks away in places to show it. */
export function meltCheeseOver(stage: Stage, zone: Zone, level: number): void {
  // Blurring by 3 mm keeps the big lumps and melts the small ones.
  const slumped = blurMap(
    stage.pile.map((height) => clamp(height, level, level + 12)),
    3,
  );
  const r = hypot(zone.rx, zone.ry);
  const at = (u: number, v: number): Vertex => {
    const x = (u * 2 - 1) * r;
    const y = (v * 2 - 1) * r;
    // About a fifth stays bare: fully covered, it could be any casserole.
    const thickness = smoothstep(-0.55, 0.05, fbm(x / 30, y / 24, 6, 3));
    const z = readMap(slumped, x, y) + lerp(-5, 4.2, thickness) + 0.9 * blisterAt(x * 0.8, y * 0.8);
    return vertex(x, y, z, smoothstep(0.86, 1, reachIn(zone, x, y)), thickness);
  };
  add(
    stage,
    sheet((r * 2) / 0.7, (r * 2) / 0.7, at, meltedCheese, (x, y) => reachIn(zone, x, y) < 1),
  );
}
