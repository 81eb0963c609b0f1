import { finish, grain, ramp } from '../../materials/surface';
import { abs, cos, min, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import type { Shape } from '../../shapes/cuts';
import { tube, vertex } from '../../shapes/mesh';
import { move } from '../../shapes/transform';
import type { Food } from '../food';

const bamboo: Material = (surface) => {
  const scorch = smoothstep(0.36, 0.2, abs(surface.u - 0.5));
  ramp(surface, [0xe0c48c, 0xc89c5c, 0x5c3414], 0.2 + 0.6 * scorch + 0.3 * grain(surface, 9, 2));
  finish(surface, 0.6, 0.1, 0.2);
};

/** One thing on a skewer, and the length of stick that it takes. */
export interface Threaded {
  shape: Shape;
  material: Material;
  room: number;
}

/** `count` pieces on a bamboo stick along x, taking turns from `pattern`. */
export const skewer =
  (pattern: Threaded[], count: number): Food['make'] =>
  (random) => {
    const order = Array.from({ length: count }, (_, i) => pattern[i % pattern.length]);
    const length = order.reduce((sum, { room }) => sum + room, 0);
    let along = -length / 2;
    const pieces = order.flatMap(({ shape, material, room }) => {
      along += room;
      const askew = min(0.3, 6 / room);
      return move(
        shape(random, material),
        along - room / 2,
        random(-2, 2),
        0,
        random(-askew, askew),
        0,
        random(-0.3, 0.3),
      );
    });
    const stick = tube(
      10,
      60,
      (angle, t) => {
        const r = 1.9 * min(1, t * 60, (1 - t) * 14);
        return vertex((t - 0.5) * (length + 62) - 14, r * cos(angle), r * sin(angle), t);
      },
      bamboo,
    );
    return [...pieces, { ...stick, staysClean: true }];
  };
