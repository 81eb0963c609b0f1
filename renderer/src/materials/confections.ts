import { fbm, findCell, noise } from '../math/noise';
import { lerp, min, smoothstep } from '../math/scalar';
import type { Material, Surface } from '../render/scene';
import { layer } from './families';
import { finish, grain, paint, ramp } from './surface';

export const ICING_SUGAR = 0xf4efe6;
export const COCOA = 0x5c341e;
export const CINNAMON = 0x8c4c20;

/** Powder from a sieve. `amount` runs from 0, none, through speckled to 1, a blanket. */
export function dust(surface: Surface, colour: number, amount: number): void {
  if (amount <= 0) return;
  const powder = grain(surface, 0.55, 2);
  const cover = smoothstep(0.15, 0.95, amount + 0.5 * powder) * min(1, amount * 6);
  paint(surface, colour, cover);
  surface.bump += 0.07 * powder * cover;
  finish(
    surface,
    lerp(surface.roughness, 1, cover),
    surface.wet * (1 - cover),
    surface.translucency * (1 - 0.5 * cover),
  );
}

/** Baked almond dough, sandy and matt. `browning` is 0.1 for straw and 0.5 for chestnut. */
export function bakedDough(surface: Surface, browning: number): void {
  const fine = grain(surface, 1, 3);
  ramp(
    surface,
    [0xecd8a8, 0xe0bc7c, 0xcc9c54, 0xb47838, 0x905424, 0x643416, 0x3c1e0c],
    browning + 0.08 * grain(surface, 12, 2) + 0.08 * fine,
  );
  surface.bump = 0.13 * fine + 0.2 * grain(surface, 2.6);
  finish(surface, 0.75, 0.05, 0.25);
}

/** Dough rolled in cinnamon and crystals that catch the light. */
export function cinnamonCoat(surface: Surface, browning: number): void {
  bakedDough(surface, browning);
  dust(surface, CINNAMON, 0.4 + 0.4 * grain(surface, 7, 2));
  const crystal = smoothstep(
    0.22,
    0.45,
    noise(surface.x / 0.5, surface.y / 0.5, surface.z / 0.5) + 0.2 * grain(surface, 5),
  );
  paint(surface, 0xf0dcbc, crystal * 0.6);
  surface.bump += 0.12 * crystal;
  surface.wet = 0.5 * crystal;
}

/** Whipped or set cream, pitted with tiny bubbles. `colours` go from light to dark, and v deepens them. */
export const aerated =
  (colours: number[], pitting: number, wet = 0.2): Material =>
  (surface) => {
    const pits = smoothstep(0.25, 0.6, grain(surface, 0.9, 2)) * (1 + grain(surface, 6));
    ramp(surface, colours, 0.3 + 0.2 * grain(surface, 9, 2) + 0.2 * surface.v + 2 * pitting * pits);
    surface.bump = 0.12 * grain(surface, 3, 2) - pitting * pits;
    finish(surface, 0.55, wet, 0.7);
  };

export const whippedCream = aerated([0xf2eadc, 0xecdfc6, 0xdcc8a4], 0.04);

export const ganache: Material = (surface) => {
  ramp(surface, [0x4c2614, 0x341a0e, 0x24100a], 0.5 + 0.4 * grain(surface, 12, 2));
  surface.bump = 0.16 * grain(surface, 7) + 0.015 * grain(surface, 1.5);
  finish(surface, 0.3, 0.55, 0.05);
};

/** 0..1: how far a point is into the web of cracks, `size` mm apart and `width` of that wide, on a baked top. */
export function crackAt(x: number, y: number, size: number, width: number, seed: number): number {
  const cell = findCell(
    x / size + 0.3 * fbm(x / 7 + seed, y / 7, 1, 2) + seed,
    y / size + 0.3 * fbm(x / 7, y / 7 + seed, 5, 2),
  );
  const open = width * (0.8 + 1.1 * noise(x / 13, y / 13, seed));
  return open > 0 ? smoothstep(open, open * 0.45, cell.border) : 0;
}

/** Layers from the bottom up, each with the height at which it starts. */
export const layered =
  (wobble: number, bottom: Material, ...layers: [number, Material][]): Material =>
  (surface) => {
    const z = surface.z + wobble * grain(surface, 12, 3);
    bottom(surface);
    for (const [from, material] of layers)
      layer(surface, material, smoothstep(from - 0.4, from + 0.4, z));
  };

export const crumbCrust =
  (browning: number): Material =>
  (surface) => {
    bakedDough(surface, browning + 0.14 * grain(surface, 2, 2));
    surface.bump *= 2;
  };

/** A dense filling, dragged a little by the knife. */
export const sliceable =
  (colours: number[], wet: number, translucency = 0.7): Material =>
  (surface) => {
    const torn =
      smoothstep(-0.1, 0.5, grain(surface, 9, 2)) *
      smoothstep(0.9, 0.3, surface.up) *
      grain(surface, 1.2, 2);
    ramp(surface, colours, 0.45 + 0.3 * grain(surface, 14, 2) - 0.5 * torn);
    surface.bump = 0.2 * torn + 0.14 * grain(surface, 4, 2);
    finish(surface, 0.42, wet, translucency);
  };
