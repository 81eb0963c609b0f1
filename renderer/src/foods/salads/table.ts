import { crumbed } from '../../materials/cooked';
import { browned, plain, ROAST, vegetable } from '../../materials/families';
import { cheddar } from '../../materials/ingredients';
import { blackPepper, brighten, finish, grain, ramp, specks } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, min, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Surface } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { baton, cube, flake, patty, pip, ring, type Shape, shard } from '../../shapes/cuts';
import { ribbon, slab } from '../../shapes/flesh';
import { type Piece, solid, vertex } from '../../shapes/mesh';
import { block, roundSlice, sliver } from '../../shapes/produce';
import { segment } from '../../shapes/segment';
import { studded } from '../../shapes/studded';
import { meshesOf, move } from '../../shapes/transform';
import type { Table } from '../../tables';
import { cut, FLAT, type Food, LIMP, modelled, SETTLED, TUMBLED } from '../food';
import { greenPepper, redPepper } from '../vegetables/peppers';
import { brokenEgg } from './poached';
import { icebergWedge } from './wedge';

const cookedYolk = plain([0xecb838, 0xf0cc60], 0.75, 0.05, 0.4, 0.2);
const cookedWhite = plain([0xece0c4, 0xf4ecd4], 0.35, 0.4, 0.6, 0.04);

/** Firm white, with yolk wherever `isYolk` says. */
const boiledEgg =
  (isYolk: (surface: Surface) => boolean): Material =>
  (surface) =>
    isYolk(surface) ? cookedYolk(surface) : cookedWhite(surface);

const freshCheese = plain([0xe4d8b8, 0xeee4cc], 0.4, 0.5, 0.6, 0.16);

const rareBeef: Material = (surface) => {
  const under = (1 - surface.w) * 1.9 + 0.1 * grain(surface, 5, 2);
  const fibre = noise(surface.x / 1.1, surface.y / 3.5, surface.seed);
  ramp(surface, [0x40200e, 0x684020, 0x9c7450, 0xac7c60, 0xb86c5c, 0xb4584c], under + 0.04 * fibre);
  brighten(surface, 1 + 0.08 * fibre + 0.08 * grain(surface, 4));
  surface.bump = 0.14 * fibre + 0.25 * grain(surface, 3, 2);
  finish(surface, 0.38, 0.75, 0.35);
  blackPepper(surface, 0.08);
};

/** A slice off a steak, lying on its face. Its w is 1 at the crust and falls inwards. */
const steakSlice: Shape = (random, material) => {
  const [rx, seed] = [random(34, 42), random(0, 99)];
  return solid(
    rx,
    14,
    3.2,
    0.5,
    0.6,
    (x, y, z, _nx, _ny, nz) => {
      const inset = min(14 - abs(y), rx - abs(x));
      const across = y * sqrt(1 - 0.55 * (x / rx) ** 4) * (1 + 0.14 * noise(x / 14, seed, y / 9));
      return vertex(
        x + 2 * noise(y / 7, seed),
        across + (x * x) / 380,
        z + 0.9 * noise(x / 12 + seed, y / 10),
        nz,
        0,
        1 - inset / 22,
      );
    },
    material,
  );
};

function crustedGoatCheese(random: Random): Piece {
  const [round] = meshesOf(patty(50, 19, 0.5, 1)(random, freshCheese));
  const toasted = plain([0x8c5024, 0xc08c48, 0xdcb878], 0.55, 0.25, 0.3);
  return studded(random, round, 330, () => cube(random(2.5, 5))(random, toasted));
}

/** A ragged length of cucumber, rolled at random so that some show skin and some seeds. */
function smashedCucumber(random: Random): Piece {
  const flesh = vegetable([0xd4dca0, 0xc4d88c, 0x90b450], [0x285018, 0x487824], 0.84, 0.2);
  const piece = chunk(random, random(14, 20), 9.5, 7.5, 0.45, 2, (surface) => {
    surface.w = 0.42 + surface.y / 24 + surface.z / 24;
    flesh(surface);
  });
  return move(piece, 0, 0, 0, 0, 0, random(-1.4, 0.9));
}

const salami: Material = (surface) => {
  ramp(surface, [0x943424, 0xbc5c44], 0.5 + grain(surface, 3, 2));
  surface.bump = 0.1 * grain(surface, 1.6);
  finish(surface, 0.36, 0.7, 0.4);
  specks(surface, 0xecc8b0, 3.2, 1.4, 0.7, 0);
};

const artichoke: Material = (surface) => {
  const leaves = sin(surface.v * 24 + 3 * grain(surface, 8));
  ramp(
    surface,
    [0xe0d49c, 0xc8bc78, 0x9c9450, 0x7c6848],
    0.3 + 0.25 * surface.w + 0.25 * leaves * smoothstep(-0.6, 0, surface.w),
  );
  surface.bump = 0.3 * leaves;
  finish(surface, 0.36, 0.8, 0.5);
};

const rawFennel = vegetable([0xe8e8cc, 0xdce4b8], [0xb4cc80, 0xccdca0], 0.8);
const rawCucumber = vegetable([0xd4dca4, 0xc0d48c, 0x88b04c], [0x1c4412, 0x386820], 0.8);

export const SALAD_FOODS: Table<Food> = {
  'iceberg-wedge': modelled('lettuce-iceberg', icebergWedge(), 1, {
    tumble: 0,
    give: 0.02,
    crisp: true,
    holding: icebergWedge,
  }),
  'chopped-egg': cut(
    'egg',
    shard(16),
    boiledEgg((surface) => 0.7 * sin(surface.seed) + grain(surface, 12) > 0.1),
    40,
  ),
  'egg-quarter': cut(
    'egg',
    segment(52, 21, 1.45),
    boiledEgg(({ u, v }) => u > 0.5 && v < 0.6),
    4,
    FLAT,
  ),
  'steak-slice': cut(
    'beef-sirloin|beef-strip-steak|beef-ribeye|beef-flank',
    steakSlice,
    rareBeef,
    9,
    SETTLED,
  ),
  'salami-ribbon': cut('salami', ribbon(44, 15, 2), salami, 14, FLAT),
  'feta-slab': cut(
    'feta',
    (random, material) => chunk(random, 33, 23, 7.5, 0.3, 2.2, material),
    plain([0xe4dcc0, 0xeee6d0], 0.7, 0.15, 0.6, 0.35),
    1,
    { tumble: 0.08, give: 0.15 },
  ),
  'melted-leek': cut(
    'leek',
    sliver(30, 6, 1.2, 2.4, 1),
    plain([0x84a440, 0xc4d078, 0xece4b0], 0.33, 0.9, 0.7),
    300,
    LIMP,
  ),
  'mozzarella-slice': cut('mozzarella-fresh', roundSlice(52, 6.5), freshCheese, 6, SETTLED),
  'crusted-goat-cheese': modelled('goat-cheese walnut', crustedGoatCheese, 2, {
    tumble: 0.08,
    give: 0.05,
  }),
  'broken-egg': modelled('egg', brokenEgg, 2, { tumble: 0.05, give: 0.1 }),
  'parmesan-crisp': cut('parmesan', slab([20, 13, 18, 11, 16], 2.5, 0.4), crumbed(0.3), 6, SETTLED),
  'cheddar-cube': cut('cheddar', block(8, 8, 7), cheddar, 24),
  'provolone-cube': cut(
    'provolone',
    block(12, 12, 10),
    plain([0xe8d498, 0xf0e0b0], 0.45, 0.4, 0.6),
    12,
  ),
  'artichoke-quarter': cut('artichoke-hearts', segment(38, 17, 1.3), artichoke, 5, FLAT),
  'shaved-fennel': cut('fennel', sliver(62, 6, 1, 2.4), rawFennel, 110, {
    tumble: 0.3,
    give: 0.25,
    drape: 8,
  }),
  'leek-ring': cut(
    'leek',
    ring(20, 2.6, 3.5),
    vegetable([0xdcdc98, 0xb8c868], [0x7ca03c, 0xb0c060], 0.7),
    120,
    { tumble: 0.4, give: 0.3 },
  ),
  'green-pepper-ring': cut('bell-pepper-green', ring(50, 4.5, 4), greenPepper, 3, LIMP),
  'red-pepper-ring': cut('bell-pepper-red', ring(50, 4.5, 4), redPepper, 3, LIMP),
  'smashed-cucumber': modelled('cucumber', smashedCucumber, 50, { tumble: 0.4, give: 0.16 }),
  'cucumber-matchstick': cut('cucumber', baton(44, 5, 4.5, 0.03), rawCucumber, 120, FLAT),
  'raw-cauliflower-grain': cut(
    'cauliflower',
    cube(3.6),
    plain([0xe0d4ac, 0xece4c8], 0.6, 0.3, 0.6),
    600,
  ),
  'cut-parsley': cut(
    'parsley-fresh',
    flake(2.2, 4.6),
    plain([0x285414, 0x407820, 0x609430], 0.4, 0.6, 0.5),
    3000,
    TUMBLED,
  ),
  'garlic-slice': cut('garlic', pip(15, 1.6), browned(ROAST, 0.22), 16, SETTLED),
  'fried-shallot': cut('shallot', ring(14, 1.4, 1.6), browned(ROAST, 0.6, 0.4), 24),
  'nori-strip': cut(
    'nori',
    baton(26, 3, 0.4, 0.05),
    plain([0x10180c, 0x283018], 0.45, 0.3, 0.1),
    12,
    LIMP,
  ),
  'sunflower-seed': cut(
    'sunflower-seed',
    pip(8, 2.2),
    plain([0xb89c6c, 0xd4bc90], 0.55, 0.2, 0.3),
    50,
    FLAT,
  ),
  'poppy-seed': cut(
    'poppy-seed',
    flake(0.4, 0.6),
    plain([0x1c2028, 0x383c48], 0.6, 0.2, 0),
    300,
    FLAT,
  ),
};
