import { finish, grain, paint, ramp } from '../../materials/surface';
import { type Cell, fbm, findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, lerp, max, sin, smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { type Deform, solid, vertex } from '../../shapes/mesh';

/** The papery top: large plates and small flakes, each tilted its own way, with cracks between. */
function crustAt(
  x: number,
  y: number,
  seed: number,
): { lift: number; shade: number; crack: number } {
  const a = x + 3.2 * fbm(x / 11 + seed, y / 11, 1, 3);
  const b = y + 3.2 * fbm(x / 11 + seed, y / 11, 7, 3);
  const tilt = (cell: Cell): number => cell.dx * sin(cell.id * 40) + cell.dy * cos(cell.id * 77);
  const plate = findCell(a / 17 + seed, b / 13);
  const bigCrack =
    smoothstep(0.055, 0.01, plate.border) * smoothstep(-0.15, 0.3, noise(x / 17, y / 17, seed));
  const cell = findCell(a / 5 + seed, b / 4.2, 2);
  const flaky = smoothstep(-0.35, 0.15, noise(x / 15, y / 15, seed + 4));
  return {
    lift: tilt(plate) * 1.5 + flaky * tilt(cell) * 0.55,
    shade: lerp(plate.id, cell.id, flaky * 0.8),
    crack: max(bigCrack, smoothstep(0.09, 0.01, cell.border) * flaky * 0.33),
  };
}

export function brownie(random: Random, halfSide = 27, halfHeight = 13.5): Mesh {
  const seed = random(0, 99);
  const shape: Deform = (x, y, z, nx, ny, nz) => {
    const top = smoothstep(0.3, 0.9, nz);
    const crumb = fbm(x / 4.4 + seed, y / 4.4, z / 3.6, 3, 0.62);
    const onEdge =
      smoothstep(halfSide - 7, halfSide, max(abs(x), abs(y))) *
      smoothstep(halfHeight - 6, halfHeight, z);
    const chipped = smoothstep(0.15, 0.6, noise(x / 9 + seed, y / 9, z / 9)) * onEdge;
    let out =
      (1 - top) * (1.05 * crumb + 1.1 * noise(x / 15 + seed, y / 15, z / 15)) - 1.9 * chipped;
    if (top) {
      const { lift, crack } = crustAt(x, y, seed);
      out += top * (lift - 1.2 * crack + 1.3 * noise(x / 20 + seed, y / 20));
    }
    return vertex(
      x + nx * out,
      y + ny * out,
      z + nz * out,
      top * (1 - smoothstep(0.35, 0.6, chipped)),
      crumb,
    );
  };
  return solid(halfSide, halfSide, halfHeight, 0.15, 0.42, shape, (surface) => {
    const fine = grain(surface, 0.95, 3);
    if (surface.u > 0.5) {
      const { shade, crack } = crustAt(surface.x, surface.y, seed);
      ramp(
        surface,
        [0x462516, 0x683e28, 0x8d6042],
        0.2 + 0.5 * shade + 0.25 * grain(surface, 9, 3) + 0.08 * fine,
      );
      paint(surface, 0x23100a, crack * 0.9);
      surface.bump = 0.04 * fine + 0.16 * grain(surface, 3, 2) - 0.4 * crack;
      finish(surface, 0.42 + 0.3 * crack, 0.08, 0.05);
      return;
    }
    const fudge = smoothstep(-0.1, 0.5, grain(surface, 11, 2) + 0.5 * gauss(surface.z / 7) - 0.2);
    ramp(
      surface,
      [0x2c150c, 0x502c1c, 0x784a32],
      0.52 + 0.25 * surface.v + 0.25 * fine - 0.25 * fudge,
    );
    surface.bump = 0.34 * fine * (1 - 0.65 * fudge);
    finish(surface, 0.45, 0.3 + 0.8 * fudge, 0.1);
  });
}
