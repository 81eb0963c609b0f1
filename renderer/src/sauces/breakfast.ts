import { flecked } from '../foods/eggs/beaten';
import { grain, paint, ramp } from '../materials/surface';
import { findCell } from '../math/noise';
import { gauss, hypot, smoothstep } from '../math/scalar';
import type { Shows } from '../plating/shows';
import { furrowAt } from '../shapes/produce';
import type { Table } from '../tables';
import { type Sauce, streaks, thickSauce } from './sauce';

const YOGURT = { colours: [0xeee8d8, 0xe8e0cc, 0xdcd0b4], body: 2.2, pulp: 0.02, swirl: 1.4 };

const yogurt = thickSauce('yogurt-greek', YOGURT);

/** A sauce with something thinner spooned round it in a spiral, and gathered in its hollows. */
const rippled = (shows: Shows, base: Sauce, colours: number[], from: number): Sauce => ({
  ...base,
  shows,
  material(surface) {
    base.material(surface);
    const { worldX: x, worldY: y } = surface;
    const spiral = 0.75 * furrowAt(x, y, 5.5, 3) + 0.3 * streaks(surface, 34);
    const depth = spiral + 0.3 * surface.v - from - 0.6 * smoothstep(56, 80, hypot(x, y));
    const cover = smoothstep(-0.08, 0.2, depth);
    ramp(surface, colours, depth * 1.6 + 0.2 * grain(surface, 1.6, 2), cover * 0.92);
    surface.wet += 0.3 * cover;
  },
});

/** Soft lumps packed together, `size` mm across. */
const curdled = (base: Sauce, size: number): Sauce => ({
  ...base,
  material(surface) {
    base.material(surface);
    const lump = findCell(
      surface.worldX / size + 0.3 * grain(surface, size),
      surface.worldY / size,
    );
    surface.bump += size * 0.32 * (0.4 + lump.id) * (0.5 - lump.distance ** 2 * 1.6);
  },
});

/** A drift of cinnamon across the near side of the bowl. */
const withCinnamon = (base: Sauce): Sauce => ({
  ...base,
  material(surface) {
    base.material(surface);
    const drift = gauss(
      hypot((surface.worldX - 14) / 42, (surface.worldY + 30 - surface.worldX * 0.4) / 17),
    );
    paint(
      surface,
      0x8c4c20,
      0.8 * smoothstep(0.25, 1.2, drift + 0.6 * grain(surface, 0.8, 2) + 0.2 * grain(surface, 7)),
    );
  },
});

const chiaPudding = thickSauce('chia-seed', {
  colours: [0xe4dcc8, 0xd8d0bc, 0xc4b8a4],
  body: 1.2,
  pulp: 0.08,
});

export const SAUSAGE_GRAVY = thickSauce('sausage* heavy-cream', {
  colours: [0xecdcb8, 0xe0cca4, 0xccb080],
  body: 1.6,
  pulp: 0.06,
  bits: [
    [0x24150c, 3.4, 0.7, 0.35],
    [0x946034, 7, 1.3, 0.3],
  ],
});

export const BREAKFAST_SAUCES: Table<Sauce> = {
  'yogurt-and-pepper-butter': rippled(
    'yogurt-greek butter paprika*',
    yogurt,
    [0xecb040, 0xdc7820, 0xb84414],
    0.46,
  ),
  'raspberry-yogurt': rippled(
    'yogurt-greek raspberry',
    yogurt,
    [0xe8a8b0, 0xcc4c68, 0xa82040],
    0.66,
  ),
  'cottage-cheese': curdled(thickSauce('cottage-cheese', { ...YOGURT, swirl: 0, body: 3 }), 5.5),
  porridge: withCinnamon(
    curdled(
      thickSauce('hemp-hearts flax-meal chia-seed cinnamon', {
        colours: [0xe4d0a4, 0xd4bc8c, 0xb89c68],
        body: 2.4,
        pulp: 0.16,
        swirl: 0.7,
        bits: [
          [0x8c6030, 2.6, 0.6, 0.4],
          [0x484038, 5, 0.8, 0.4],
          [0xf0e4c0, 3.4, 1.2, 0.5],
        ],
      }),
      3,
    ),
  ),
  'chia-pudding': {
    ...chiaPudding,
    material: flecked(chiaPudding.material, [
      [0xb8b0a0, 3, 1.5, 0.8],
      [0x3c3834, 2.6, 0.75, 0.7],
    ]),
  },
  'sausage-gravy': SAUSAGE_GRAVY,
  'yellow-mustard': thickSauce('mustard-yellow', {
    colours: [0xe4bc30, 0xd8a820, 0xc49418],
    body: 1.6,
    pulp: 0.03,
  }),
  'shakshuka-sauce': thickSauce('tomato* bell-pepper-red', {
    colours: [0xc85424, 0xa43818, 0x70200c],
    body: 3,
    pulp: 0.3,
    oil: 0xdc7c1c,
    bits: [[0x48180a, 4, 0.6, 0.3]],
  }),
};
