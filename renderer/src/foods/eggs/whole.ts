import { layer, plain } from '../../materials/families';
import { scorch } from '../../materials/seared';
import { blackPepper, finish, grain, paint, ramp, stain } from '../../materials/surface';
import { fbm, findCell, noise } from '../../math/noise';
import { abs, cos, gauss, hypot, lerp, max, sin, smoothstep } from '../../math/scalar';
import type { Material, Surface } from '../../render/scene';
import { oblong, type Round, wavy } from '../../shapes/round';

const YOLK_MM = 15.5;

const YOLK = [0xeeb42c, 0xe89c14, 0xdc8208];

export const eggWhite: Material = (surface) => {
  ramp(surface, [0xe6dfcc, 0xdfd3b4], 0.35 + 0.6 * grain(surface, 12, 3));
  surface.bump = 0.07 * grain(surface, 1.7, 2) + 0.3 * grain(surface, 5, 2);
  finish(surface, 0.3, 0.8, 0.55);
};

/** A runny yolk at the origin, veiled at its foot by the white that has set over it. */
export function addYolk(surface: Surface): void {
  const reach = hypot(surface.x, surface.y) / YOLK_MM + 0.04 * grain(surface, 7, 2);
  stain(surface, 0xf8d890, 0.55 * smoothstep(1.3, 0.95, reach));
  const cover = smoothstep(1.03, 0.9, reach);
  ramp(surface, YOLK, 0.85 - 0.7 * reach ** 2 + 0.15 * grain(surface, 9), cover);
  surface.bump *= 1 - 0.9 * cover;
  finish(
    surface,
    lerp(surface.roughness, 0.2, cover),
    surface.wet + 0.4 * cover,
    surface.translucency,
  );
  blackPepper(surface, 0.13);
}

/** The dome of the yolk, on the step that the thick white makes round it. */
function sunnySide(x: number, y: number, fromEdge: number, seed: number): number {
  const r = hypot(x, y);
  const thick = smoothstep(36, 25, r + 9 * noise(x / 26 + seed, y / 26));
  const blisters = max(0, fbm(x / 8, y / 8, seed, 2)) * smoothstep(18, 27, r);
  const yolk = 8.5 * max(0, 1 - (r / (YOLK_MM + 0.6)) ** 2.2) ** 0.7;
  const frill = 1.5 * gauss(fromEdge / 4) * (0.4 + noise(x / 5, y / 5, seed));
  return 3.4 * thick + 1.5 * blisters + yolk + frill;
}

export const FRIED_EGG: Round = {
  radius: 49,
  height: 4.4,
  shoulder: 3,
  ragged: 0.3,
  step: 0.5,
  outline: (angle, seed) =>
    wavy(0.17, 1.1)(angle, seed) * wavy(0.022, 7)(angle, seed) + 0.12 * cos(angle),
  relief: sunnySide,
  crust(surface) {
    eggWhite(surface);
    const bubble = findCell(surface.x / 2.6 + 0.4 * grain(surface, 3), surface.y / 2.6);
    const lace = smoothstep(10, -1, surface.w + 8 * grain(surface, 16, 3));
    const hole =
      smoothstep(0.42, 0.15, bubble.distance) * smoothstep(0.1, 0.5, lace + bubble.id - 0.75);
    scorch(surface, 0.74 * lace - 0.36 + 0.2 * lace * grain(surface, 2, 2) + 0.16 * hole);
    surface.bump -= 0.4 * hole;
    addYolk(surface);
  },
};

/** Set in a hollow of sauce: no lace, and a white that thins out at its edge. */
export const BAKED_EGG: Round = {
  radius: 36,
  height: 12,
  shoulder: 12,
  outline: wavy(0.24, 1.4),
  relief: (x, y, _fromEdge, seed) => sunnySide(x, y, 99, seed) * 0.85,
  crust(surface) {
    eggWhite(surface);
    stain(surface, 0xeca050, 0.7 * smoothstep(6, 0, surface.w + 6 * grain(surface, 8, 3)));
    addYolk(surface);
  },
};

/** The white wraps the yolk in folds, and trails to a point. */
export const POACHED_EGG: Round = {
  radius: 33,
  height: 22,
  shoulder: 27,
  tuck: 5,
  ragged: 0.7,
  outline: (angle, seed) => oblong(0.84, 2, 0.16)(angle, seed) + 0.14 * gauss((angle - 3) / 0.4),
  relief: (x, y, _fromEdge, seed) =>
    2.4 * abs(noise(x / 30 + seed, y / 11 + noise(x / 16, y / 16, seed))) +
    3 * gauss(hypot(x, y) / 16),
  crust(surface) {
    eggWhite(surface);
    paint(surface, 0xf0c060, 0.4 * smoothstep(19, 5, hypot(surface.x, surface.y) + 8 * surface.v));
    blackPepper(surface, 0.1);
  },
};

/** Millimetres inside the yolk that runs from a poached egg's crown down its +x side. */
const spillAt = (x: number, y: number): number =>
  max(11 - hypot(x / 1.2, y), x > 0 ? 5 + x * 0.13 - abs(y + 3 * sin(x / 9)) : -9) +
  2.2 * noise(x / 7, y / 7);

/** A poached egg that a knife has opened. */
export const BURST_EGG: Round = {
  ...POACHED_EGG,
  radius: 37,
  height: 28,
  step: 0.5,
  relief: (x, y, fromEdge, seed) =>
    (POACHED_EGG.relief?.(x, y, fromEdge, seed) ?? 0) * smoothstep(2, -1, spillAt(x, y)) -
    2 * smoothstep(-1, 1, spillAt(x, y)),
  crust(surface) {
    POACHED_EGG.crust(surface);
    const spill = spillAt(surface.x, surface.y);
    // Butter has run down its folds, and parts it from the white yogurt behind.
    stain(surface, 0xf0a040, 0.75 * smoothstep(-0.05, 0.45, grain(surface, 16, 2)));
    layer(surface, plain(YOLK, 0.2, 1.2, 0.6, 0), smoothstep(-0.3, 0.6, spill));
    surface.bump += smoothstep(0, 5, spill);
  },
};
