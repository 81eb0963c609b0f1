import { crumbed } from '../../materials/cooked';
import { ALMOND_CRUMB, dusted, griddled, onTop, ovenCrust, seedy } from '../../materials/dough';
import { crumb, layer } from '../../materials/families';
import { scorch } from '../../materials/seared';
import { finish, grain, ramp, specks, stain } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, max, min, PI, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { sheet, vertex } from '../../shapes/mesh';
import { oblong, type Outline, type Round, wavy } from '../../shapes/round';
import { type Fleck, flecked, setEgg } from '../eggs/beaten';

/** 0..1: how deep a point is in one of a waffle's pockets, which are `pitch` mm apart. */
function pocketAt(x: number, y: number, fromEdge: number, pitch: number): number {
  const offRidge = (along: number): number => abs(along / pitch - Math.round(along / pitch));
  return (
    smoothstep(0.1, 0.27, offRidge(x)) *
    smoothstep(0.1, 0.27, offRidge(y)) *
    smoothstep(3, 6.5, fromEdge)
  );
}

/** `lace` is 0 for a smooth batter and 1 for one that is mostly cheese. */
export const waffle = (radius: number, pitch: number, lace: number): Round => ({
  radius,
  height: pitch * 0.9,
  shoulder: 4,
  tuck: 3,
  ragged: 0.45 + 0.4 * lace,
  step: 0.55,
  outline: (angle, seed) =>
    wavy(0.025 + 0.05 * lace, 2)(angle, seed) * wavy(0.025 * lace, 8)(angle, seed),
  relief: (x, y, fromEdge) => -pitch * 0.4 * pocketAt(x, y, fromEdge, pitch),
  crust(surface) {
    const pocket = pocketAt(surface.x, surface.y, surface.w, pitch);
    const toasted =
      0.4 - 0.17 * sin(pocket * PI) + 0.06 * pocket + 0.1 * lace * grain(surface, 6, 2);
    ovenCrust(toasted + 0.05 * lace, 0.15 + 0.4 * lace, 0.1 + 0.1 * lace)(surface);
    const pore = findCell(surface.x / 1.9, (surface.y + surface.z) / 1.9);
    surface.bump -= 0.25 * smoothstep(0.3 * pore.id, 0, pore.distance);
  },
});

export const CHAFFLE = waffle(50, 14, 1);

const BURST_BLUEBERRIES: Fleck[] = [[0x382448, 23, 5.8, 0.62]];

export const withBlueberries = (base: Material): Material => flecked(base, BURST_BLUEBERRIES);

/** Thin enough to ripple. */
export const flatbread = (
  radius: number,
  height: number,
  crust: Material,
  outline = wavy(0.06),
): Round => ({
  radius,
  height,
  shoulder: height * 1.3,
  ragged: 0.25,
  step: 0.9,
  outline,
  relief: (x, y, fromEdge, seed) =>
    (1 + noise(x / 22 + seed, y / 22)) * (1 + 1.5 * gauss(fromEdge / 14)) +
    height * 0.5 * max(0, noise(x / 14, y / 14, seed)),
  crust,
});

export const TORTILLA = flatbread(65, 2.6, griddled([0xe8d4a4, 0xdcc088], 15, 0.8));

export const COCONUT_FLATBREAD = flatbread(
  80,
  3,
  griddled([0xdcc8a4, 0xccb088], 24, 0.95, 0.25),
  wavy(0.09, 2),
);

const teardrop: Outline = (angle, seed) =>
  oblong(0.68, 2.1, 0.12)(angle, seed) + 0.3 * gauss((angle - PI) / 0.55);

export const NAAN = flatbread(68, 7, griddled([0xecd8a8, 0xe4c480], 21, 1.15, 0.8), teardrop);

const zaatar = seedy(
  (surface) => {
    ramp(
      surface,
      [0x34300e, 0x5c5418, 0x8c7424],
      0.5 + 0.6 * grain(surface, 1.2, 2) + 0.4 * grain(surface, 9, 2),
    );
    surface.bump = 0.3 * grain(surface, 1.2, 2);
    finish(surface, 0.4, 0.7, 0.15);
    specks(surface, 0x68200f, 2.2, 0.6, 0.4);
  },
  [[0xdcc088, 3.2, 0.3]],
);

export const MANAKISH: Round = {
  ...flatbread(62, 6, (surface) => {
    ovenCrust(0.36, 0.3, 0.2)(surface);
    const spread = surface.w + 4 * grain(surface, 11, 3);
    stain(surface, 0xd8b840, 0.6 * smoothstep(8, 12, spread));
    layer(surface, zaatar, smoothstep(11, 13.5, spread));
  }),
  relief: (x, y, fromEdge, seed) =>
    (4 + 2 * noise(x / 15, y / 15, seed)) * gauss((fromEdge - 6) / 6) +
    1.5 * noise(x / 11 + seed, y / 11),
};

const crepe = dusted((surface) => {
  const veins = 1 - abs(grain(surface, 7, 3)) * 2.6;
  ramp(surface, [0xf0dca0, 0xe8c87c], 0.5 + grain(surface, 16, 2));
  scorch(surface, 0.3 * veins + 0.3 * grain(surface, 26, 2) - 0.12 + 0.22 * gauss(surface.w / 3));
  surface.bump = 0.12 * grain(surface, 2.5, 2);
  finish(surface, 0.5, 0.25, 0.55);
});

/** Folded in quarters: four leaves, joined along their straight sides and parting at the curved one. */
export function foldedCrepe(random: Random): Mesh[] {
  const RADIUS = 96;
  return [0, 1, 2, 3].map((leaf) => {
    const seed = random(0, 99);
    return sheet(
      130,
      90,
      (across, out) => {
        const angle = (across - 0.5) * 1.42;
        const r = out * (RADIUS - leaf * 4.5) * wavy(0.05, 4)(angle, seed);
        const offFold = min(across, 1 - across) * r * 1.42;
        const ruffle = 2.6 * out ** 3 * noise(across * 5, seed);
        const z = (2 + leaf * (1.6 + 2 * out) + ruffle) * sqrt(1 - (1 - min(1, offFold / 6)) ** 2);
        return vertex(r * sin(angle), RADIUS * 0.58 - r * cos(angle), z, 1, 0, (1 - out) * RADIUS);
      },
      crepe,
    );
  });
}

/** A right-angled triangle with its corners softened. */
const triangle: Outline = (angle, seed) =>
  [
    [PI / 2, 0.42],
    [-PI / 4, 0.52],
    [(-3 * PI) / 4, 0.52],
  ].reduce((sum, [facing, distance]) => sum + (max(0, cos(angle - facing)) / distance) ** 12, 0) **
    (-1 / 12) *
  wavy(0.03, 3)(angle, seed);

const toastCrumb = crumb(ALMOND_CRUMB, 2.4);

/** The cut side of a bread, browned in a pan wherever it stood proud. */
const toasted =
  (level: number, wet: number): Material =>
  (surface) => {
    const { y, z } = surface;
    // The crumb is drawn on walls, so turn a top on its side for it.
    if (surface.u > 0.7) [surface.y, surface.z] = [-surface.x * 1.6, y];
    toastCrumb(surface);
    [surface.y, surface.z] = [y, z];
    const contact =
      0.55 * grain(surface, 15, 3) + 0.25 * grain(surface, 3, 2) + 0.45 * surface.bump;
    scorch(
      surface,
      (level + 0.6 * contact + 0.2 * gauss((surface.w - 3) / 3)) * onTop(surface) - 0.15,
    );
    surface.bump *= 1 - 0.5 * wet;
    finish(surface, 0.75 - 0.35 * wet, wet, 0.35);
  };

export const FRENCH_TOAST: Round = {
  radius: 66,
  height: 16,
  shoulder: 4,
  ragged: 0.7,
  outline: triangle,
  crust: dusted(toasted(0.52, 0.6)),
};

export const TOASTED_ROUND: Round = {
  radius: 47,
  height: 15,
  shoulder: 3,
  tuck: 2,
  ragged: 0.6,
  step: 0.6,
  outline: wavy(0.035),
  crust: toasted(0.4, 0.15),
};

export const HASH_BROWN: Round = {
  radius: 47,
  height: 11,
  shoulder: 8,
  ragged: 1.7,
  step: 0.6,
  outline: (angle, seed) => oblong(0.7, 2.5, 0.06)(angle, seed) * wavy(0.05, 9)(angle, seed),
  crust(surface) {
    crumbed(0.36 + 0.24 * gauss(surface.w / 6))(surface);
    surface.wet = 0.6;
  },
};

/** It climbs the wall of a skillet, and sinks in the middle. */
export const DUTCH_BABY: Round = {
  radius: 115,
  height: 12,
  shoulder: 7,
  tuck: 6,
  ragged: 0.8,
  outline: wavy(0.04, 4),
  relief: (x, y, fromEdge, seed) =>
    (33 + 15 * noise(x / 26 + seed, y / 26)) *
      gauss((fromEdge - 7 - 7 * noise(x / 20, y / 20, seed)) / 17) +
    6 * noise(x / 27, y / 22, seed) +
    3,
  crust: dusted((surface) => {
    const risen = smoothstep(16, 52, surface.z);
    setEgg(0.3, 0.5)(surface);
    layer(
      surface,
      ovenCrust(0.3 + 0.36 * risen, 0.4, 0.16),
      smoothstep(11, 27, surface.z + 6 * surface.v),
    );
  }),
};
