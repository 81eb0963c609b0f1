import { layer, plain, vegetable } from '../../materials/families';
import { meltedCheese } from '../../materials/ingredients';
import { grain, ramp } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import { abs, cos, lerp, sin, smoothstep, spline } from '../../math/scalar';
import { disc, pointIn } from '../../plating/zone';
import type { Material } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { tube, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import type { Food } from '../food';

/** A vegetable, halved and hollowed. */
export interface Shell {
  length: number;
  width: number;
  height: number;
  /** Of the outline seen from above: 2 is an ellipse. */
  squareness: number;
  /** How deeply its ribs pinch the outline, as a share of the radius. */
  lobes: number;
  /** Reads w = 0 on the cut edge, 1 on the skin. */
  material: Material;
  /** Colours of a stalk at one end. */
  stalk?: number[];
}

/** Crumbled meat under a ragged cap of cheese. Reads u = cheese thickness, v = height on a crumb. */
const underCheese =
  (filling: Material): Material =>
  (surface) => {
    const cheese = surface.u;
    surface.u = 0.7;
    filling(surface);
    surface.u = 0.05;
    surface.v = cheese;
    layer(surface, meltedCheese, smoothstep(0.05, 0.25, cheese));
  };

/** A shell heaped with a crumbly filling. `cheese` is the share of the top that it covers. */
export const stuffed =
  (shell: Shell, filling: Material, cheese: number): Food['make'] =>
  (random) => {
    const { height, squareness, lobes, stalk } = shell;
    const [seed, size] = [random(0, 99), random(0.94, 1.05)];
    const outline = {
      ...disc((shell.width / 2) * size),
      rx: (shell.length / 2) * size,
      squareness,
    };
    const around = (angle: number, reach: number): number[] => {
      const pinch =
        1 - lobes * (1 - abs(sin(angle * 2.5 + 0.4 * noise(cos(angle) + seed, sin(angle)))) ** 0.6);
      const [x, y] = pointIn(
        outline,
        angle,
        reach * pinch * (1 + 0.07 * noise(cos(angle) * 1.5, sin(angle) * 1.5, seed)),
      );
      return [x, y * (1 + (lobes * x) / outline.rx)];
    };
    const rimAt = (x: number, y: number): number =>
      height * (1 + 0.14 * noise(x / 30 + seed, y / 30));
    // Reach, height and skin: up the outside, over the cut edge and down the inside.
    // prettier-ignore
    const profile = [[0, 0, 1], [0.55, 0.03, 1], [0.88, 0.27, 1], [1.01, 0.62, 1], [1, 0.93, 1], [0.97, 1, 0.85],
    [0.9, 1, 0.2], [0.86, 0.92, 0], [0.82, 0.6, 0]];
    const wall = tube(
      200,
      80,
      (angle, t) => {
        const [x, y] = around(angle, spline(profile, t, 0));
        const z = spline(profile, t, 1) * rimAt(x, y);
        const wrinkle = fbm(x / 5 + seed, y / 5, z / 11, 2);
        return vertex(
          x * (1 + 0.012 * wrinkle),
          y * (1 + 0.025 * wrinkle),
          z,
          z / height,
          wrinkle,
          spline(profile, t, 2),
        );
      },
      shell.material,
    );
    const stuffing = tube(
      shell.length * 3,
      shell.length * 0.75,
      (angle, t) => {
        const [x, y] = around(angle, t * 0.9);
        const cell = findCell(
          x / 6.5 + seed + 0.3 * noise(x / 3, y / 3),
          y / 6.5 + 0.3 * noise(x / 3, y / 3, 5),
        );
        const crumb = smoothstep(0, 0.45, cell.border) * (0.45 + 0.55 * cell.id);
        const melted = smoothstep(
          0,
          0.35,
          cheese * 1.25 - 0.2 - t * t * 0.75 + 0.6 * fbm(x / 15, y / 11, seed, 3),
        );
        const dome = shell.width * 0.2 * (1 - t ** 2.6) + 2 * noise(x / 11, y / 11, seed);
        const z =
          rimAt(x, y) - 4 + dome + lerp(5 * crumb, 4.2 + crumb, melted) * smoothstep(1, 0.92, t);
        // Shifted, so that the blisters differ from piece to piece.
        return vertex(x + seed * 9, y, z, melted, crumb * 2 - 1.2);
      },
      underCheese(filling),
    );
    const stem = stalk
      ? move(
          chunk(random, 11, 4.5, 4.5, 0.7, 1, plain(stalk, 0.55, 0.3, 0.2, 0.2)),
          around(0, 1)[0] + 5,
          0,
          height * 0.85,
          0.3,
          -0.3,
        )
      : [];
    return [wall, ...move(stuffing, -seed * 9), ...stem];
  };

/** Baked until the skin wrinkles and the cut edge browns. */
export const bakedSkin =
  (flesh: number[], skin: number[]): Material =>
  (surface) => {
    vegetable(flesh, skin, 0.7, 0)(surface);
    const scorch = smoothstep(
      0.15,
      0.75,
      grain(surface, 11, 3) + 0.5 * smoothstep(0.8, 1, surface.u) - 0.15,
    );
    ramp(surface, [0x8c5c1c, 0x3c200c], scorch, scorch * 0.75);
    surface.bump += 0.3 * noise(surface.x / 1.8 + surface.seed, surface.y / 1.8, surface.z / 7);
    surface.translucency *= 0.5;
  };
