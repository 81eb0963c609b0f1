import { abs, ceil, clamp, floor, hypot, lerp, max, min } from '../math/scalar';
import type { Material, Mesh } from '../render/scene';
import { type Deform, makeMesh, type Vertex } from './mesh';

/** A chain of balls, each [x, y, z, radius], joined by tapering links. */
export type Limb = number[][];

type Field = (x: number, y: number, z: number) => number;

/** Distance to the limbs, which flow into each other over `blend` mm. Negative is inside. */
function distanceTo(limbs: Limb[], blend: number): Field {
  const toLimb = (limb: Limb, x: number, y: number, z: number): number => {
    let nearest = Infinity;
    for (let i = 1; i < limb.length; i++) {
      const from = limb[i - 1];
      const to = limb[i];
      const dx = to[0] - from[0],
        dy = to[1] - from[1],
        dz = to[2] - from[2];
      const px = x - from[0],
        py = y - from[1],
        pz = z - from[2];
      const t = clamp((px * dx + py * dy + pz * dz) / (dx * dx + dy * dy + dz * dz));
      const distance = hypot(px - dx * t, py - dy * t, pz - dz * t) - lerp(from[3], to[3], t);
      nearest = softMin(nearest, distance, 4);
    }
    return nearest;
  };
  return (x, y, z) => {
    let nearest = Infinity;
    for (const limb of limbs) nearest = softMin(nearest, toLimb(limb, x, y, z), blend);
    return nearest;
  };
}

const softMin = (a: number, b: number, blend: number): number =>
  min(a, b) - max(0, blend - abs(a - b)) ** 2 / (4 * blend);

/** The point of the skin nearest to x, y, z, then its outward direction. */
function ontoSkin(field: Field, x: number, y: number, z: number): Parameters<Deform> {
  const distance = field(x, y, z);
  const gx = field(x + 0.1, y, z) - distance;
  const gy = field(x, y + 0.1, z) - distance;
  const gz = field(x, y, z + 0.1) - distance;
  const slope = hypot(gx, gy, gz) + 1e-9;
  const [nx, ny, nz] = [gx / slope, gy / slope, gz / slope];
  return [x - nx * distance, y - ny * distance, z - nz * distance, nx, ny, nz];
}

/**
 * One skin over several limbs, for jointed things that no single tube can make: a wing, a whole bird.
 * A lattice `step` mm apart gets a vertex in each cell that the skin crosses (a surface net).
 */
export function sculpt(
  limbs: Limb[],
  blend: number,
  step: number,
  deform: Deform,
  material: Material,
): Mesh {
  const field = distanceTo(limbs, blend);
  const balls = limbs.flat();
  const low = [0, 1, 2].map((axis) => min(...balls.map((b) => b[axis] - b[3])) - blend - 2 * step);
  const [countX, countY, countZ] = low.map((from, axis) =>
    ceil((max(...balls.map((b) => b[axis] + b[3])) + blend - from) / step + 3),
  );
  const strides = [1, countX, countX * countY];
  const inside = new Uint8Array(countX * countY * countZ);
  for (let row = 0; row < countY * countZ; row++) {
    const [y, z] = [low[1] + (row % countY) * step, low[2] + floor(row / countY) * step];
    for (let i = 0; i < countX;) {
      const distance = field(low[0] + i * step, y, z);
      // The skin is at least this many cells away, so they need no look of their own.
      const end = min(countX, i + max(1, floor((0.7 * abs(distance)) / step)));
      if (distance < 0) inside.fill(1, row * countX + i, row * countX + end);
      i = end;
    }
  }

  const vertices: Vertex[] = [];
  const numberOf = new Int32Array(inside.length).fill(-1);
  const vertexIn = (cell: number): number => {
    if (numberOf[cell] < 0) {
      const x = low[0] + ((cell % countX) + 0.5) * step;
      const y = low[1] + ((floor(cell / countX) % countY) + 0.5) * step;
      const z = low[2] + (floor(cell / strides[2]) + 0.5) * step;
      numberOf[cell] = vertices.push(deform(...ontoSkin(field, x, y, z))) - 1;
    }
    return numberOf[cell];
  };
  const triangles: number[] = [];
  for (let axis = 0; axis < 3; axis++) {
    const [along, first, second] = [0, 1, 2].map((turn) => strides[(axis + turn) % 3]);
    for (let cell = 0; cell + along < inside.length; cell++) {
      if (inside[cell] === inside[cell + along]) continue;
      const [a, b, c, d] = [cell - first - second, cell - second, cell, cell - first].map(vertexIn);
      if (inside[cell]) triangles.push(a, b, c, a, c, d);
      else triangles.push(a, c, b, a, d, c);
    }
  }
  return makeMesh(vertices, Int32Array.from(triangles), material);
}
