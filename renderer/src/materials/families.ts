import { findCell, noise } from '../math/noise';
import { abs, atan2, gauss, lerp, max, sin, smoothstep } from '../math/scalar';
import type { Material, Surface } from '../render/scene';
import { blackPepper, finish, grain, paint, ramp, specks } from './surface';

// General materials. Given a few colours, each suits any shape in shapes/cuts.ts.
// Browning ramps run from barely cooked to burnt; seven stops keep the middle from going muddy.
export const ROAST = [0xf3ddb0, 0xecc277, 0xde9f43, 0xc57523, 0x9a4a14, 0x632a0c, 0x341507];
export const BEEF = [0xb98c6c, 0xa47048, 0x8e5530, 0x743c1c, 0x582810, 0x3a190a, 0x200e06];
export const PORK = [0xe6c49a, 0xd6a468, 0xc08040, 0xa25c26, 0x7e3e16, 0x56260c, 0x301406];

export const driedHerbs = (surface: Surface): void => specks(surface, 0x46451a, 5.5, 1.1, 0.3);

/** One mottled colour range, shifted a little from piece to piece. */
export const plain =
  (
    colours: number[],
    roughness: number,
    wet: number,
    translucency: number,
    bump = 0.06,
  ): Material =>
  (surface) => {
    ramp(surface, colours, 0.5 + 0.35 * grain(surface, 5, 2) + 0.3 * sin(surface.seed));
    surface.bump = bump * grain(surface, 1, 2);
    finish(surface, roughness, wet, translucency);
  };

/** Seared or roasted: darkest on top (u) and on ridges (v), mottled at 20, 4 and 1.3 mm. `level` is 0..1. */
export const browned =
  (colours: number[], level: number, wet = 0.8): Material =>
  (surface) => {
    const crust = grain(surface, 1.3, 3);
    const top = smoothstep(-0.3, 0.8, surface.u + 0.25 * grain(surface, 9, 2));
    const mottle =
      0.22 * grain(surface, 20, 2) +
      0.14 * grain(surface, 4, 2) +
      0.09 * crust +
      0.16 * surface.v +
      0.07 * sin(surface.seed);
    const browning = level * (0.45 + 0.55 * top) + mottle;
    ramp(surface, colours, browning);
    surface.bump = 0.13 * crust + 0.22 * grain(surface, 3.2);
    finish(
      surface,
      0.4,
      wet * (1 + 0.5 * grain(surface, 8)),
      0.45 - 0.35 * smoothstep(0.2, 0.6, browning),
    );
    blackPepper(surface, 0.2);
  };

/** Raw or barely cooked. `flesh` runs from the core outwards; the skin starts where w passes `skinFrom`. */
export const vegetable =
  (flesh: number[], skin: number[], skinFrom = 0.92, ribs = 0.06): Material =>
  (surface) => {
    const fibre = noise(surface.x / 14 + surface.seed, surface.y / 0.9, surface.z / 0.9);
    ramp(
      surface,
      flesh,
      surface.w * 0.8 + 0.2 * grain(surface, 4, 2) + 0.12 * sin(surface.seed) + ribs * fibre,
    );
    const onSkin = smoothstep(
      skinFrom - 0.04,
      skinFrom + 0.03,
      surface.w + 0.02 * grain(surface, 2),
    );
    ramp(surface, skin, 0.5 + 0.5 * grain(surface, 7, 3) + 0.2 * sin(surface.seed), onSkin);
    surface.bump =
      (1 - onSkin) * (0.05 * grain(surface, 0.9, 2) + ribs * fibre) + 0.25 * grain(surface, 4.5);
    finish(surface, 0.34, 0.75, 0.8 - 0.4 * onSkin);
  };

/** Adds a ring of pale seeds in jelly to a coin: cucumber, pickle, jalapeño. */
export const seeded =
  (base: Material, jelly: number, seed: number, reach = 0.6): Material =>
  (surface) => {
    base(surface);
    const angle = atan2(surface.y, surface.x) + surface.seed;
    const chamber =
      smoothstep(reach + 0.05, reach - 0.05, surface.w) *
      smoothstep(0.08, 0.2, surface.w) *
      smoothstep(0.05, 0.3, abs(sin(angle * 1.5)));
    paint(surface, jelly, chamber * 0.7);
    const pip =
      smoothstep(0.1, 0.7, sin(angle * 13 + 2 * grain(surface, 4))) *
      gauss((surface.w - reach * 0.68 + 0.08 * grain(surface, 3)) / 0.11) *
      chamber;
    paint(surface, seed, pip * 0.9);
    surface.bump += 0.25 * pip - 0.2 * chamber;
  };

/** The open, airy inside of bread, cake or pancake, with holes about `poreSize` mm apart. */
export const crumb =
  (colours: number[], poreSize: number): Material =>
  (surface) => {
    const fine = grain(surface, 0.9, 2);
    const across = surface.y + surface.x * 0.6 + 0.8 * grain(surface, 2.2);
    const pore = (size: number, share: number): number => {
      const cell = findCell(
        across / size + surface.seed,
        (surface.z + 0.8 * grain(surface, 2.5)) / size,
        size * 7,
      );
      return cell.id < share ? smoothstep(0.18 + (0.3 * cell.id) / share, 0.08, cell.distance) : 0;
    };
    const holes = max(pore(poreSize, 0.75) * 0.65, pore(poreSize * 2.6, 0.35));
    ramp(surface, colours, 0.2 + 0.16 * fine + 0.12 * grain(surface, 9, 2) + 0.62 * holes);
    surface.bump = 0.17 * fine + 0.25 * grain(surface, 2.4) - 0.7 * holes;
    finish(surface, 0.85, 0, 0.45);
  };

/** 0..1: how far a point on grilled cheese is into a brown blister. */
export function blisterAt(x: number, y: number): number {
  const cell = findCell(
    x / 8.5 + 0.35 * noise(x / 4, y / 4),
    y / 8.5 + 0.35 * noise(x / 4, y / 4, 6),
    2,
  );
  return (
    smoothstep(0.3 + 0.5 * cell.id, 0, cell.distance) *
    smoothstep(-0.6, 0.2, noise(x / 26, y / 26, 3))
  );
}

/** Runs `material` and keeps `opacity` of the result over what was there. */
export function layer(surface: Surface, material: Material, opacity: number): void {
  if (opacity <= 0) return;
  const { r, g, b, bump, roughness, wet, translucency } = surface;
  material(surface);
  surface.r = lerp(r, surface.r, opacity);
  surface.g = lerp(g, surface.g, opacity);
  surface.b = lerp(b, surface.b, opacity);
  surface.bump = lerp(bump, surface.bump, opacity);
  finish(
    surface,
    lerp(roughness, surface.roughness, opacity),
    lerp(wet, surface.wet, opacity),
    lerp(translucency, surface.translucency, opacity),
  );
}
