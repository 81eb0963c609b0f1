import { crumbed } from '../../materials/cooked';
import { dusted, flatOn, onTop, ovenCrust } from '../../materials/dough';
import { crumb, layer, plain } from '../../materials/families';
import { scorch } from '../../materials/seared';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, max, min, PI, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { sheet, vertex } from '../../shapes/mesh';
import { oblong, type Outline, type Round, wavy } from '../../shapes/round';
import { setEgg } from '../eggs/beaten';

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

const BERRY_GAP = 19;

/** Berries baked in, each bleeding a purple halo into the batter. */
export const withBlueberries =
  (base: Material): Material =>
  (surface) => {
    base(surface);
    // Top-ness changes smoothly where the slope does not, so no berry is broken up.
    const [a, b] = flatOn({ ...surface, up: surface.u });
    const { id, distance } = findCell(a / BERRY_GAP + surface.seed, b / BERRY_GAP, 4);
    if (id > 0.72) return;
    const reach = (distance * BERRY_GAP) / (3.6 + 2.6 * id) + 0.16 * grain(surface, 4, 2);
    paint(surface, 0x805068, 0.65 * smoothstep(1.75 + 0.5 * grain(surface, 6), 0.9, reach));
    layer(surface, plain([0x24202e, 0x3c2838], 0.3, 0.9, 0.1, 0.12), smoothstep(1.05, 0.92, reach));
    surface.bump += 1.6 * max(0, 1 - reach * reach) - 0.4 * gauss((reach - 1.1) / 0.2);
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

const toastCrumb = crumb([0xf8e4b4, 0xe8cc94, 0xc09454, 0x94642c], 3.4);

/** The cut side of a bread, browned in a pan wherever it stood proud. */
const toasted =
  (level: number, wet: number): Material =>
  (surface) => {
    const { y, z } = surface;
    // The crumb is drawn on walls, so turn a top on its side for it.
    if (surface.u > 0.7) [surface.y, surface.z] = [-surface.x * 1.6, y];
    toastCrumb(surface);
    [surface.y, surface.z] = [y, z];
    const contact = 0.55 * grain(surface, 15, 3) + 0.25 * grain(surface, 3, 2) + 0.9 * surface.bump;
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
  height: 17,
  shoulder: 3,
  tuck: 2,
  ragged: 0.9,
  step: 0.6,
  outline: wavy(0.035),
  crust: toasted(0.36, 0.3),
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
