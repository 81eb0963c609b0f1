import { floor, min } from '../math/scalar';
import type { Triangles } from './geometry';

/** Triangles that cast shadows, each with the mesh that it came from. */
export interface Casters extends Triangles {
  meshOfTriangle: Int32Array;
}

/** Keeps the triangles in `kept`, a list of their numbers, and only the points that they use. */
function compact(
  positions: Float32Array,
  triangles: Int32Array,
  meshOfTriangle: Int32Array,
  kept: Int32Array,
): Casters {
  const renumbered = new Int32Array(positions.length / 3).fill(-1);
  const points = new Float32Array(min(positions.length, kept.length * 9));
  const corners = new Int32Array(kept.length * 3);
  const meshes = new Int32Array(kept.length);
  let count = 0;
  for (let i = 0; i < kept.length; i++) {
    meshes[i] = meshOfTriangle[kept[i]];
    for (let corner = 0; corner < 3; corner++) {
      const point = triangles[kept[i] * 3 + corner];
      if (renumbered[point] < 0) {
        for (let axis = 0; axis < 3; axis++) points[count * 3 + axis] = positions[point * 3 + axis];
        renumbered[point] = count++;
      }
      corners[i * 3 + corner] = renumbered[point];
    }
  }
  return { positions: points.subarray(0, count * 3), triangles: corners, meshOfTriangle: meshes };
}

/** A coarse copy, made by welding all the points within each cube of side `size`. */
export function simplify(
  { positions: p, triangles, meshOfTriangle }: Casters,
  size: number,
): Casters {
  // Points that are close in space are close in the list, so a table that forgets finds most.
  const SLOT_BITS = 16;
  const cubeInSlot = new Int32Array(1 << SLOT_BITS).fill(-1);
  const pointInSlot = new Int32Array(1 << SLOT_BITS);
  const weldedTo = new Int32Array(p.length / 3);
  for (let point = 0, i = 0; i < p.length; point++, i += 3) {
    const cube =
      ((floor(p[i] / size) & 2047) << 20) |
      ((floor(p[i + 1] / size) & 2047) << 9) |
      (floor(p[i + 2] / size) & 511);
    const slot = Math.imul(cube, 0x9e3779b1) >>> (32 - SLOT_BITS);
    if (cubeInSlot[slot] !== cube) {
      cubeInSlot[slot] = cube;
      pointInSlot[slot] = point;
    }
    weldedTo[point] = pointInSlot[slot];
  }
  const welded = new Int32Array(triangles.length);
  const kept = new Int32Array(triangles.length / 3);
  let count = 0;
  for (let triangle = 0, i = 0; i < triangles.length; triangle++, i += 3) {
    const a = (welded[i] = weldedTo[triangles[i]]);
    const b = (welded[i + 1] = weldedTo[triangles[i + 1]]);
    const c = (welded[i + 2] = weldedTo[triangles[i + 2]]);
    if (a !== b && b !== c && a !== c) kept[count++] = triangle;
  }
  return compact(p, welded, meshOfTriangle, kept.subarray(0, count));
}

/** Keeps only the triangles that touch a point marked in `isLit`. */
export function keepLit(
  { positions, triangles, meshOfTriangle }: Casters,
  isLit: Uint8Array,
): Casters {
  const kept = new Int32Array(triangles.length / 3);
  let count = 0;
  for (let triangle = 0, i = 0; i < triangles.length; triangle++, i += 3) {
    if (isLit[triangles[i]] | isLit[triangles[i + 1]] | isLit[triangles[i + 2]])
      kept[count++] = triangle;
  }
  return compact(positions, triangles, meshOfTriangle, kept.subarray(0, count));
}
