import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import { sin } from '../../math/scalar';
import type { Material } from '../../render/scene';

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
