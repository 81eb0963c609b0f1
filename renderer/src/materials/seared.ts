import { fbm } from '../math/noise';
import { abs, max, sin, smoothstep } from '../math/scalar';
import type { Material, Surface } from '../render/scene';
import { blisterAt, ROAST } from './families';
import { finish, grain, ramp, stain } from './surface';

/** Pale gold to black: what a hot pan does to anything that is not meat. */
const SCORCH = [0xc8923c, 0x9c5c1e, 0x66320e, 0x2c180a];

/** Browns the surface as it stands. `heat` below 0 only gilds it, and 1 is black. */
export function scorch(surface: Surface, heat: number): void {
  stain(surface, 0xf0c470, 0.7 * smoothstep(-0.35, 0.15, heat));
  ramp(surface, SCORCH, heat, 0.92 * smoothstep(-0.05, 0.42, heat));
  surface.translucency *= 1 - 0.8 * smoothstep(0, 0.6, heat);
}

/** Oiled, and caught by the pan in patches `size` mm across. `amount` is 0..1. */
export const seared =
  (base: Material, amount: number, size = 10): Material =>
  (surface) => {
    base(surface);
    const fine = grain(surface, 1.3, 2);
    const patches = 0.85 * grain(surface, size, 3) + 0.16 * fine + 0.12 * sin(surface.seed * 3);
    scorch(surface, amount - 0.7 + patches + 0.25 * surface.up);
    surface.bump += 0.07 * fine + 0.16 * grain(surface, 3);
    surface.wet = max(surface.wet, 0.85);
  };

/** 0..1: how far a point is onto the mark of a grill's bar. */
export const barMark = (surface: Surface): number =>
  smoothstep(0.2, 0.95, sin((surface.x + surface.y * 0.8) / 3) + 0.45 * grain(surface, 4, 2));

/** Fried on its flat faces, which brown while the edges stay pale: tofu, paneer, halloumi. */
export const friedCurd =
  (level: number, bars = 0): Material =>
  (surface) => {
    const fine = grain(surface, 1.2, 3);
    const onFace = smoothstep(0.45, 0.95, abs(surface.u) + 0.3 * grain(surface, 5, 2));
    const browning =
      level * (0.45 + 0.55 * onFace) * (1 + 0.8 * grain(surface, 11, 3) + 0.2 * sin(surface.seed)) +
      0.09 * fine +
      0.1 * surface.v +
      bars * onFace * barMark(surface);
    ramp(surface, [0xf0e4c4, ...ROAST.slice(1)], browning);
    surface.bump = 0.13 * fine + 0.2 * grain(surface, 3);
    finish(surface, 0.46, 0.55, 0.5 - 0.4 * browning);
  };

/** Blistered and browned from above. The pattern lies in the scene, so it runs on from piece to piece. */
export function broil(surface: Surface, heat: number): void {
  const { worldX: x, worldY: y } = surface;
  const blister = blisterAt(x, y);
  scorch(surface, heat - 0.3 + 0.5 * fbm(x / 22, y / 22, 3, 4) + 0.4 * blister);
  surface.bump += 0.5 * blister;
}
