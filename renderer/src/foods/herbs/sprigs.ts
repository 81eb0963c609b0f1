import { plain } from '../../materials/families';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, PI, sin, smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { strand } from '../../shapes/bits';
import type { Shape } from '../../shapes/cuts';
import { sheet, tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';

/** Three toothed lobes on a stalk: `notch` is shallow for cilantro and deep for parsley. */
export function lobedLeaf(random: Random, size: number, notch: number, colours: number[]): Mesh {
  const [seed, fold] = [random(0, 99), random(-0.15, 0.4)];
  return tube(
    96,
    5,
    (angle, t) => {
      const bearing = angle - PI;
      const lobes = 1 - notch * (1 - abs(cos(bearing * 2.4)) ** 0.55);
      const teeth = 1 - 0.2 * notch * (1 + abs(sin(bearing * 9.6 + noise(bearing, seed)))) ** 1.5;
      const fan = smoothstep(2.3, 1.75, abs(bearing)) * (1 - 0.13 * abs(bearing));
      const stalk = 0.7 * gauss((PI - abs(bearing)) / 0.07);
      const r =
        t * size * (0.05 + stalk + fan * lobes * teeth * (1 + 0.2 * noise(bearing * 1.5, seed)));
      const [x, y] = [r * cos(bearing), r * sin(bearing)];
      const z = fold * abs(y) + 0.2 * size * noise((1.4 * x) / size + seed, (1.4 * y) / size);
      return vertex(x - size * 0.3, y, z, bearing, t);
    },
    (surface) => {
      ramp(surface, colours, 0.5 + 0.3 * grain(surface, 6, 2) + 0.3 * sin(surface.seed));
      const vein = gauss(sin(surface.u * 4.8) / 0.25) * (1 - surface.v);
      paint(surface, 0x94b858, 0.5 * vein);
      surface.bump = 0.08 * grain(surface, 1.6) - 0.1 * vein;
      finish(surface, 0.45, 0.25, 0.6);
    },
  );
}

/** Too small for its veins to be seen. */
export const leaflet =
  (length: number, width: number): Shape =>
  (random, material) => {
    const [long, droop] = [length * random(0.75, 1.2), random(-0.1, 0.25)];
    return sheet(
      7,
      2,
      (u, v) => {
        const y = (v - 0.5) * width * (sin(PI * u) + 0.02) ** 0.55;
        return vertex(u * long, y, -droop * long * u * u - 0.4 * abs(y));
      },
      material,
    );
  };

const wood = plain([0x5c4424, 0x7c7038], 0.6, 0.2, 0.1);

/** A woody stem with a whorl of leaves every `gap` mm, smaller towards the tip. */
export const sprig =
  (length: number, gap: number, whorl: number, leafShape: Shape): Shape =>
  (random, material) => {
    const [long, bend] = [length * random(0.85, 1.15), random(-0.35, 0.35)];
    const parts = [strand(random, long, length / 110, 0, wood)];
    for (let x = -long * 0.38; x < long / 2; x += gap * random(0.7, 1.3)) {
      const size = 1 - 0.35 * smoothstep(0, long / 2, x);
      for (let i = 0; i < whorl; i++) {
        const blade = warp(leafShape(random, material), (...point) => point.map((mm) => mm * size));
        const splay = ((2 * i) / (whorl - 1) - 1) * 0.8 * size + random(-0.25, 0.25);
        parts.push(
          ...move(blade, x + random(-1, 1), 0, 0.4, splay, -random(0.05, 0.65 - 0.4 * abs(splay))),
        );
      }
    }
    return warp(parts, (x, y, z) => [x, y + (bend * x * x) / long, z]);
  };
