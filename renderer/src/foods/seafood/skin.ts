import { blisterAt, ROAST } from '../../materials/families';
import { blackPepper, finish, grain, paint, ramp, stain } from '../../materials/surface';
import { abs, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';

export interface Skin {
  /** From the belly to the back. */
  colours: number[];
  /** Distance from the midline to the back, mm. */
  halfWidth: number;
  /** How much of it has blistered and browned, 0..1. */
  sear: number;
  /** How dark a mackerel's wavy bars are, 0..1. */
  bars?: number;
}

export const SILVER = [0xe8e0cc, 0xd0ccbc, 0xa0a094, 0x5c605c, 0x34383c];

/** Scaled skin whose back is towards +y. */
export const fishSkin =
  ({ colours, halfWidth, sear, bars = 0 }: Skin): Material =>
  (surface) => {
    const { x, y } = surface;
    const toBack = 0.5 + (0.55 * y) / halfWidth;
    const scales = abs(sin((x + y) * 1.15 + grain(surface, 9))) * abs(sin((x - y) * 1.15));
    ramp(surface, colours, toBack + 0.12 * grain(surface, 12, 2) + 0.14 * (0.4 - scales));
    const bar = smoothstep(0, 0.5, sin(x * 0.95 + y * 0.4 + 3.5 * grain(surface, 7)));
    paint(surface, 0x181c22, bars * bar * smoothstep(0.45, 0.62, toBack));
    const blister = blisterAt(x * 1.3 + surface.seed, y * 1.3);
    const browning =
      sear * (0.75 + 0.8 * grain(surface, 22, 3) + 0.55 * blister) +
      0.07 * grain(surface, 1.4, 2) +
      0.08 * (0.4 - scales);
    stain(surface, 0xf0c880, smoothstep(0, 0.5, browning) * 0.7);
    ramp(surface, ROAST, browning, 0.88 * smoothstep(0.2, 0.7, browning));
    surface.bump = 0.09 * scales + 0.7 * blister * sear + 0.3 * grain(surface, 3.5, 2);
    finish(surface, 0.34, 0.85, 0.1);
    blackPepper(surface, 0.12);
  };
