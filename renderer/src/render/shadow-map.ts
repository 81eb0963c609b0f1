import { RANDOM_TABLE } from '../math/noise';
import { hypot } from '../math/scalar';
import type { Camera } from './camera';
import type { Casters } from './casters';
import { rasterise } from './rasterise';

const NOTHING = -1e4;

/** The scene as one distant light sees it. Its arrays are reused for the next light. */
export class ShadowMap {
  /** How far towards the light the first thing it meets is. */
  readonly depth: Float32Array;
  /** Which triangle that is. Meaningless where nothing was drawn. */
  readonly triangle: Int32Array;
  /** Scene position to column (x, y, offset) and to row (x, y, z, offset). */
  private readonly axes = new Float64Array(7);
  private readonly projected: Float32Array;

  constructor(
    readonly size: number,
    private readonly camera: Camera,
    largest: Casters,
  ) {
    this.depth = new Float32Array(size * size);
    this.triangle = new Int32Array(size * size);
    this.projected = new Float32Array(largest.positions.length);
  }

  draw({ positions, triangles }: Casters, [lx, ly, lz]: number[]): void {
    const { size, camera, projected } = this;
    // The map covers one and a half frames.
    const scale = size / (camera.width * 1.5);
    const level = hypot(lx, ly);
    const ux = (-ly / level) * scale,
      uy = (lx / level) * scale;
    const vx = -lz * uy,
      vy = lz * ux,
      vz = level * scale;
    const u0 = size / 2 - camera.x * ux - camera.y * uy;
    const v0 = size / 2 - camera.x * vx - camera.y * vy - camera.z * vz;
    this.axes.set([ux, uy, u0, vx, vy, vz, v0]);
    for (let i = 0; i < positions.length; i += 3) {
      const x = positions[i],
        y = positions[i + 1],
        z = positions[i + 2];
      projected[i] = x * ux + y * uy + u0;
      projected[i + 1] = x * vx + y * vy + z * vz + v0;
      projected[i + 2] = x * lx + y * ly + z * lz;
    }
    this.depth.fill(NOTHING);
    rasterise(projected, triangles, this.depth, size, size, this.triangle);
  }

  /** Where a point falls, or -1 if off the map. `dither` is any number that varies by pixel. */
  texelAt(x: number, y: number, z: number, dither: number): number {
    const { axes, size } = this;
    const jitter = dither & 16383;
    const u = (x * axes[0] + y * axes[1] + axes[2] + RANDOM_TABLE[jitter]) | 0;
    const v =
      (x * axes[3] + y * axes[4] + z * axes[5] + axes[6] + RANDOM_TABLE[jitter + 16384]) | 0;
    return u < 0 || v < 0 || u >= size || v >= size ? -1 : v * size + u;
  }

  /** Marks the corners of every triangle that the last light reached. */
  markLit({ triangles }: Casters, isLit: Uint8Array): void {
    const { depth, triangle } = this;
    for (let texel = 0; texel < depth.length; texel++) {
      if (depth[texel] === NOTHING) continue;
      const i = triangle[texel] * 3;
      isLit[triangles[i]] = isLit[triangles[i + 1]] = isLit[triangles[i + 2]] = 1;
    }
  }
}
