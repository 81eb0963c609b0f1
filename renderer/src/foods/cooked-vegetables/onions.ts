import { seared } from '../../materials/seared';
import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import { clamp, cos, PI, sin } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { tube, vertex } from '../../shapes/mesh';
import type { Food } from '../food';

/** Cooked until it lets the light through, with fine ribs along it. */
export const softOnion =
  (colours: number[]): Material =>
  (surface) => {
    const rib = noise(surface.w * 5, surface.x / 30, surface.seed);
    ramp(
      surface,
      colours,
      0.45 + 0.35 * grain(surface, 12, 2) + 0.28 * sin(surface.seed) + 0.1 * rib,
    );
    surface.bump = 0.1 * rib + 0.1 * grain(surface, 3);
    finish(surface, 0.3, 1, 0.9);
  };

export const GOLDEN_ONION = [0xecdcac, 0xe0c484, 0xcca058];
export const RED_ONION = [0xdcc0b4, 0xa86478, 0x6c2844];

/** A roasted wedge on its side, with its layers parting. */
export const onionWedge =
  (colours: number[]): Food['make'] =>
  (random) => {
    const r = random(21, 26);
    const material = seared(
      (surface) => {
        ramp(surface, colours, 0.1 + 0.5 * surface.w ** 3 + 0.4 * surface.v ** 2);
        surface.bump = 0.08 * grain(surface, 2);
        finish(surface, 0.32, 1, 0.8);
      },
      0.42,
      14,
    );
    return [0.28, 0.46, 0.64, 0.82, 1].map((out) => {
      const lift = random(-1, 1.4);
      return tube(
        14,
        36,
        (angle, t) => {
          const belly = sin(t * PI);
          const reach = r * out + 2 * clamp(1.4 * cos(angle), -1, 1) * belly ** 0.3;
          const height = (1.5 + 8 * out * belly) * clamp(1.4 * sin(angle), -1, 1);
          return vertex(
            -reach * cos(t * PI) * (1.5 - 0.4 * out),
            reach * belly * 0.9 - r / 2,
            height + lift,
            0,
            out,
            0.5 + cos(angle) / 2,
          );
        },
        material,
      );
    });
  };
