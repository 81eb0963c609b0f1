import { pick, type Random } from '../math/random';
import type { Mesh } from '../render/scene';
import { move } from '../shapes/transform';
import { add } from './pile';
import type { Stage } from './stage';

/** Repeats the vessel and all that is in it at each spot, turned a little so that no two match. */
export function addSeconds(stage: Stage, spots: number[][]): void {
  const [serving, glass] = [stage.meshes.slice(1), stage.glass.slice()];
  for (const [x, y] of spots) {
    // A larger turn would bring the far half of a glass to the front.
    const yaw = Math.sign(x) * stage.random(0.35, 0.6);
    const copy = (meshes: Mesh[]): Mesh[] =>
      move(
        meshes.map((mesh) => ({ ...mesh, positions: mesh.positions.slice() })),
        x,
        y,
        1.5,
        yaw,
      );
    add(stage, copy(serving));
    stage.glass.unshift(...copy(glass));
  }
}

/** Spots for two more servings of this radius, behind and to either side. */
export function spotsBehind(random: Random, radius: number): number[][] {
  const side = pick(random, [1, -1]);
  return [
    [side * radius * 1.95, radius * 1.15],
    [-side * radius * 1.85, radius * 2.1],
  ];
}
