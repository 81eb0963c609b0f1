import { cooked, crumbed, HERB_RUB } from '../../materials/cooked';
import { blisterAt, layer, ROAST, seeded, vegetable } from '../../materials/families';
import { meltedCheese } from '../../materials/ingredients';
import { finish, grain, ramp, specks } from '../../materials/surface';
import { noise } from '../../math/noise';
import { abs, gauss, max, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { SIMMERED_SAUCES } from '../../sauces/simmered';
import { coin } from '../../shapes/cuts';
import { ribbon } from '../../shapes/flesh';
import { solid, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { CRISP, cut, FLAT, type Food, modelled } from '../food';
import { streaky } from '../meat/sausages';
import { cutlet } from './pieces';

/** Spreads `topping` over the middle of a slab, out to `reach` (0..1) of the way to its edge. */
export const spreadWith =
  (base: Material, topping: Material, reach: number): Material =>
  (surface) => {
    base(surface);
    const depth = reach - surface.w + 0.34 * grain(surface, 15 + reach * 9, 2);
    const { u, v } = surface;
    // Melted cheese reads u as nearness to its edge, and v as thickness.
    surface.u = smoothstep(0.12, 0, depth) * 0.5;
    surface.v = smoothstep(0, 0.2, depth);
    layer(surface, topping, smoothstep(0, 0.03, depth));
    surface.bump += 1.8 * smoothstep(-0.01, 0.14, depth);
    [surface.u, surface.v] = [u, v];
  };

export const meltedMozzarella: Material = (surface) => {
  const blister = blisterAt(surface.x + surface.seed, surface.y);
  const toasted = 0.15 + 0.9 * blister + 0.4 * surface.u + 0.5 * grain(surface, 12, 3);
  ramp(surface, [0xe4d0a0, 0xe0bc70, 0xd49438, 0x94501a], toasted);
  surface.bump = 0.5 * blister + 0.5 * grain(surface, 7, 2);
  finish(surface, 0.34, 0.8, 0.7);
};

/** Lays other pieces on a slab `height` mm thick, each at [x, y, tilt]. */
export const carrying =
  (
    under: Food['make'],
    height: number,
    load: [Food['make'], number, number, number][],
  ): Food['make'] =>
  (random) =>
    [
      under(random),
      ...load.map(([make, x, y, tilt]) =>
        move(make(random), x, y, height, random(-0.3, 0.3), tilt),
      ),
    ].flat();

const golden = cooked({ colours: ROAST, level: 0.52, char: 0.3, rub: [HERB_RUB] });
const searedCutlet: Food['make'] = (random) => cutlet(15)(random, golden);

const softMozzarella: Material = (surface) => {
  ramp(surface, [0xe8e0c8, 0xdcc890], 0.2 + 0.5 * surface.u + 0.5 * grain(surface, 12, 2));
  surface.bump = 0.7 * grain(surface, 9);
  finish(surface, 0.32, 0.8, 0.7);
  specks(surface, ...HERB_RUB);
};

const tomatoRound: Food['make'] = (random) =>
  coin(42, 4)(
    random,
    seeded(vegetable([0xc85838, 0xb44028], [0x9c2c18, 0xb03820]), 0x943c14, 0xd09c48, 0.76),
  );

const friedProsciutto: Food['make'] = (random) =>
  warp(
    ribbon(
      92,
      50,
      1.1,
      1,
    )(random, streaky([0xa85c38, 0x843c20, 0x542210], [0xc89058, 0xac6c38, 0x7c401c])),
    (x, y, z) => [x, y, z - (x * x + y * y) / 900],
  );

const sageLeaf = (): Mesh =>
  solid(
    24,
    10,
    0.6,
    1,
    0.7,
    (x, y, z) => vertex(x, y * (1 - x / 70), z + 0.12 * abs(y) + noise(x / 9, y / 9)),
    (surface) => {
      const vein = max(
        gauss(surface.y / 0.6),
        0.5 * gauss(sin((surface.x - abs(surface.y) * 1.3) / 1.8) / 0.25),
      );
      ramp(surface, [0x343c16, 0x505c28, 0x80844c], 0.35 + 0.3 * grain(surface, 5, 2) + 0.5 * vein);
      surface.bump = 0.15 * grain(surface, 0.9) - 0.3 * vein;
      finish(surface, 0.5, 0.5, 0.3);
    },
  );

export const TOPPED_CUTLETS: Table<Food> = {
  'chicken-parmesan': cut(
    'chicken-breast parmesan tomato* mozzarella*',
    cutlet(16, 1.12),
    spreadWith(
      spreadWith(crumbed(0.55), SIMMERED_SAUCES.marinara.material, 0.78),
      meltedMozzarella,
      0.62,
    ),
    3,
    CRISP,
  ),
  'cheddar-cutlet': cut(
    'chicken-breast cheddar',
    cutlet(19, 1.08),
    spreadWith(golden, meltedCheese, 0.72),
    3,
    FLAT,
  ),
  'caprese-cutlet': modelled(
    'chicken-breast tomato mozzarella*',
    carrying((random) => cutlet(17, 1.1)(random, spreadWith(golden, softMozzarella, 0.7)), 16, [
      [tomatoRound, 14, -2, -0.02],
      [tomatoRound, -17, -2, -0.2],
    ]),
    3,
  ),
  saltimbocca: modelled(
    'chicken-breast|veal-cutlet prosciutto sage*',
    carrying(searedCutlet, 12, [
      [friedProsciutto, 0, 0, 0],
      [() => move(sageLeaf(), 0, 0, 2.5), 0, 0, 0],
    ]),
    4,
    CRISP,
  ),
};
