import { findCell, noise } from '../math/noise';
import { sin, smoothstep } from '../math/scalar';
import type { Material } from '../render/scene';
import { ROAST } from './families';
import { blackPepper, brighten, finish, grain, ramp, specks, stain } from './surface';

// Ramps for marinated meat, from barely cooked to burnt, like ROAST.
export const TANDOORI = [0xe8bc80, 0xdc9448, 0xc86c2c, 0xac4c1e, 0x843212, 0x54200c, 0x2c1408];
export const JERK = [0xdcb884, 0xc08c48, 0xa06428, 0x7c4418, 0x562c10, 0x361a0a, 0x1c0e06];
export const LACQUER = [0xe0b070, 0xcc8438, 0xb05c1e, 0x8c3c12, 0x66260c, 0x42160a, 0x220c06];
export const TURMERIC = [0xf4dc98, 0xecc058, 0xe0a034, 0xc47a20, 0x985014, 0x60300c, 0x2c1606];

/** Colour, gap, size and density of a kind of speck. */
export type Seasoning = [number, number, number, number];

export interface Cooking {
  colours: number[];
  /** How far along `colours` the top is, 0..1. */
  level: number;
  /** How much of the ridges has blackened, 0..1. */
  char?: number;
  /** How dark the marks of a grill's bars are, 0..1. */
  bars?: number;
  wet?: number;
  rub?: Seasoning[];
}

export const PAPRIKA_RUB: Seasoning = [0x922d0c, 1.9, 0.5, 0.3];
export const HERB_RUB: Seasoning = [0x3e4418, 4.2, 1.15, 0.42];

/** Roasted or grilled meat and skin. Reads u = top-ness and v = ridge height; pale in the folds. */
export const cooked =
  ({ colours, level, char = 0, bars = 0, wet = 0.85, rub = [] }: Cooking): Material =>
  (surface) => {
    const crust = grain(surface, 1.3, 3);
    const patches = grain(surface, 17, 2);
    const dapple = grain(surface, 4, 2);
    const top = smoothstep(-0.45, 0.75, surface.u + 0.25 * patches);
    const burnt =
      char *
      top *
      smoothstep(0.12, 0.62, 0.75 * grain(surface, 10, 3) + 0.3 * surface.v + 0.22 * crust);
    const bar =
      bars *
      smoothstep(0.3, 0.9, sin((surface.x + surface.y * 0.7) / 3.4) + 0.4 * dapple) *
      smoothstep(0.55, 0.85, surface.u);
    const browning =
      level * (0.42 + 0.58 * top) +
      0.17 * patches +
      0.09 * dapple +
      0.07 * crust +
      0.12 * surface.v +
      0.55 * burnt +
      0.42 * bar;
    ramp(surface, colours, browning);
    surface.bump = 0.1 * crust + 0.2 * grain(surface, 2.8) - 0.3 * bar;
    finish(
      surface,
      0.38,
      wet * (1 + 0.5 * patches - 0.5 * burnt),
      0.55 - 0.45 * smoothstep(0.2, 0.6, browning),
    );
    blackPepper(surface, 0.16);
    for (const seasoning of rub) specks(surface, ...seasoning);
  };

/** A fried coat of crumbs: each crumb stands proud and browns before the gaps do. */
export const crumbed =
  (level: number, rub: Seasoning[] = []): Material =>
  (surface) => {
    const fine = grain(surface, 0.9, 2);
    const crumb = findCell(
      (surface.x + surface.z * 0.6) / 2.1 + 0.5 * fine,
      (surface.y + surface.z * 0.7) / 2.1,
    );
    const proud = (0.55 - crumb.distance) * (0.4 + crumb.id);
    ramp(
      surface,
      ROAST,
      level * (0.78 + 0.22 * surface.u) +
        0.15 * grain(surface, 15, 2) +
        0.14 * surface.v +
        0.2 * (crumb.id - 0.5) +
        0.06 * fine,
    );
    surface.bump = 0.6 * proud + 0.12 * fine + 0.3 * grain(surface, 3.5);
    finish(surface, 0.6, 0.3, 0.3);
    for (const seasoning of rub) specks(surface, ...seasoning);
  };

/** Torn or diced meat, its fibres running along x. `colours` go from the palest flesh to its browned tips. */
export const fibrous =
  (colours: number[], level: number): Material =>
  (surface) => {
    const fibre = noise(surface.x / 11 + surface.seed, surface.y / 0.75, surface.z / 0.75);
    ramp(
      surface,
      colours,
      level +
        0.3 * grain(surface, 10, 2) +
        0.16 * sin(surface.seed) +
        0.1 * fibre +
        0.1 * surface.v,
    );
    surface.bump = 0.3 * fibre + 0.08 * grain(surface, 1.3, 2);
    finish(surface, 0.42, 0.65, 0.45);
  };

/** The cut face of white meat cooked through. Reads v = millimetres under the crust. */
export const carvedFace =
  (colours: number[]): Material =>
  (surface) => {
    const slant = surface.y + surface.z * 0.5 + 3 * grain(surface, 9, 2);
    const fibre = noise(slant / 0.9, surface.z / 4, surface.seed);
    const bundle = noise(slant / 4.5, surface.z / 7, surface.seed);
    ramp(surface, colours, (surface.v + 0.7 * grain(surface, 4, 2)) / 5);
    brighten(surface, 0.98 + 0.04 * fibre + 0.06 * bundle + 0.03 * grain(surface, 12));
    const juice = smoothstep(0, 0.6, grain(surface, 13, 3));
    stain(surface, 0xe8c088, 0.5 * juice);
    surface.bump = 0.04 * fibre + 0.2 * bundle + 0.07 * grain(surface, 1.4, 2);
    finish(surface, 0.42, 0.4 + 0.6 * juice, 0.4);
  };

export const WHITE_MEAT = [0x9a5820, 0xcc9c60, 0xd8b488, 0xdcbe98, 0xdec2a0];
export const PORK_MEAT = [0x7c401a, 0xb48458, 0xc8a07c, 0xcca480, 0xcca080];
