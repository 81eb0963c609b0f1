import { crumbed, HERB_RUB, PAPRIKA_RUB, TURMERIC } from '../../materials/cooked';
import { crumb, layer, plain, ROAST, seeded, vegetable } from '../../materials/families';
import { carrot } from '../../materials/ingredients';
import { scorch, seared } from '../../materials/seared';
import { finish, grain, paint, ramp, specks, stain } from '../../materials/surface';
import { fbm, noise } from '../../math/noise';
import { pick, type Random } from '../../math/random';
import { abs, PI, sin, smoothstep } from '../../math/scalar';
import type { Shows } from '../../plating/shows';
import type { Material, Mesh } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { baton, cube, pip, pod, type Shape, shard } from '../../shapes/cuts';
import { solid } from '../../shapes/mesh';
import { block, roundSlice, sliver } from '../../shapes/produce';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { curd, setEgg } from '../eggs/beaten';
import { CRISP, cut, type Food, modelled, SETTLED } from '../food';
import { charredStalk } from '../vegetables/stalks';
import { cauliflower, cauliflowerFloret } from './brassicas';
import { PIECES, TANGLED } from './habits';
import { DARK_GREENS, wilted } from './leaves';
import { softOnion } from './onions';
import { okraSlice } from './pieces';
import {
  broccoliRabe,
  cabbageSteak,
  glazedEggplant,
  heartOfPalm,
  padronPepper,
  zucchiniFlesh,
  zucchiniPlank,
} from './whole';

const grainOf: Shape = (random, material) =>
  chunk(random, random(1.5, 3), random(1.1, 1.9), 1.2, 0.7, 0.6, material, 1.6);

/** Riced cauliflower. Each grain takes its own place along `colours`, and most are at the pale end. */
const rice = (colours: number[]): Food =>
  cut(
    'cauliflower',
    grainOf,
    (surface) => {
      ramp(
        surface,
        colours,
        (0.5 + 0.5 * sin(surface.seed * 7)) ** 3 * 0.8 + 0.12 + 0.25 * grain(surface, 3),
      );
      surface.bump = 0.12 * grain(surface, 1.1);
      finish(surface, 0.45, 0.4, 0.7);
    },
    4400,
    { tumble: 0.8, give: 0.45 },
  );

const greens = (
  shows: Shows,
  length: number,
  colours: number[],
  vein: number,
  count: number,
): Food =>
  modelled(shows, (random) => wilted(random, length, colours, vein), count, {
    tumble: 0.45,
    give: 0.22,
    drape: 14,
  });

const puckeredBean: Material = (surface) => {
  ramp(surface, [0x748428, 0x54701c, 0x3c5416], 0.5 + 0.5 * grain(surface, 12, 2));
  surface.bump = 0.5 * noise(surface.x / 3.5 + surface.seed, surface.y / 1.3, surface.z / 1.3);
  finish(surface, 0.36, 0.9, 0.3);
  scorch(surface, -0.12 + 1.1 * grain(surface, 8, 3) + 0.15 * surface.up);
};

/** Browned most at the tips and along the edges. */
const ovenFry: Material = (surface) => {
  const tip = smoothstep(20, 44, abs(surface.x));
  ramp(
    surface,
    ROAST,
    0.2 +
      0.32 * tip +
      0.26 * grain(surface, 11, 3) +
      0.08 * sin(surface.seed) +
      0.06 * grain(surface, 1.4),
  );
  surface.bump = 0.2 * grain(surface, 2.2, 2);
  finish(surface, 0.45, 0.5, 0.4);
  specks(surface, ...PAPRIKA_RUB);
};

const crustedZucchini: Material = (surface) => {
  zucchiniFlesh(surface);
  const bare = 0.6 * smoothstep(0.8, 0.95, surface.w);
  layer(
    surface,
    crumbed(0.4, [HERB_RUB]),
    smoothstep(-0.1, 0.05, grain(surface, 7, 3) + 0.42 - bare),
  );
};

/** Rough with its coating, and lying on any of its sides. */
const lumpy =
  (shape: Shape, depth: number): Shape =>
  (random, material) => {
    const seed = random(0, 99);
    const rough = warp(shape(random, material), (x, y, z) => [
      x,
      y + depth * noise(x / 3, z / 3, seed),
      z + depth * noise(x / 3, y / 3, seed),
    ]);
    return move(rough, 0, 0, 0, 0, 0, pick(random, [0, PI / 2, PI, PI]));
  };

const toastedBread: Material = (surface) => {
  crumb([0xe8cc8c, 0xc89c58, 0x8c6030], 2.2)(surface);
  scorch(surface, -0.12 + 0.6 * grain(surface, 12, 3) + 0.3 * surface.up + 0.3 * surface.v);
};

const pickledCucumber = seeded(
  vegetable([0xc4cc8c, 0xc8d494, 0xa0b860], [0x344c18, 0x506c24], 0.96),
  0xb0b870,
  0xe8e8c0,
);

/** So thin that it folds. */
const limpSlice: Shape = (random, material) => {
  const seed = random(0, 99);
  return warp(roundSlice(40, 1.4)(random, material), (x, y, z) => [
    x,
    y,
    z + 5 * noise(x / 24 + seed, y / 11),
  ]);
};

const inMasala =
  (base: Material): Material =>
  (surface) => {
    base(surface);
    stain(surface, 0xf0c880, 0.6);
    ramp(
      surface,
      TURMERIC,
      0.6 + 0.4 * grain(surface, 2, 2),
      0.75 * smoothstep(-0.05, 0.35, grain(surface, 9, 3)),
    );
  };

function creamedLeaf(random: Random): Mesh {
  const blade = wilted(random, 27, DARK_GREENS, 0x587c28);
  const material: Material = (surface) => {
    blade.material(surface);
    const cream =
      fbm(surface.worldX / 9, surface.worldY / 9, surface.worldZ / 5, 3) + 0.5 * surface.up - 0.42;
    paint(surface, 0xece0ac, 0.08 + 0.8 * smoothstep(-0.12, 0.3, cream));
  };
  return { ...blade, material };
}

const LONG = { tumble: 0.05, give: 0.12 };

export const SIDE_DISHES: Table<Food> = {
  'fluffy-rice': rice([0xfcf0d0, 0xf6e4b8, 0xe0bc78]),
  'curried-rice': rice([0xf8dc80, 0xecc050, 0xd09c30]),
  'fried-rice': rice([0xf4dca0, 0xe4bc70, 0xb07c38]),
  'carrot-dice': cut('carrot', block(6, 6, 5), carrot, 40),
  'egg-scrap': cut(
    'egg',
    (random, m) => warp(curd(random, m), (x, y, z) => [x * 0.6, y * 0.6, z * 0.6]),
    setEgg(0.2),
    24,
    { tumble: 0.4, give: 0.35 },
  ),
  'buttered-spinach': greens('spinach*', 42, [0x4c7822, 0x305c18, 0x1c400e], 0x6c9838, 110),
  'creamed-spinach': modelled('spinach* heavy-cream', creamedLeaf, 200, {
    tumble: 0.35,
    give: 0.3,
    drape: 10,
  }),
  'braised-greens': greens(
    'collard-greens|kale|chard|escarole',
    48,
    [0x5c6424, 0x404c1a, 0x2c3812],
    0x848848,
    100,
  ),
  'pale-greens': greens('escarole|cabbage*', 56, [0xb0b860, 0x809838, 0x547422], 0xccd08c, 30),
  'broccoli-rabe': modelled('broccoli-rabe', broccoliRabe, 24, { ...LONG, give: 0.25, drape: 12 }),
  'bok-choy-stem': cut(
    'bok-choy',
    baton(36, 19, 5, 0.15, 0.35),
    vegetable([0xdce4b4, 0xc8d894], [0xa8c470, 0xc0d488], 0.9, 0.16),
    18,
    PIECES,
  ),
  'blistered-bean': cut('green-beans', pod(92, 7.2), puckeredBean, 50, LONG),
  'slender-bean': cut('green-beans', pod(98, 7), charredStalk(false, 0.15), 54, LONG),
  'cut-bean': cut('green-beans', pod(46, 8), charredStalk(false, 0.2), 40, PIECES),
  'jicama-fry': cut('jicama|turnip|rutabaga|celery-root', baton(82, 7.5, 7, 0.08), ovenFry, 54, {
    ...LONG,
    crisp: true,
  }),
  'zucchini-fry': cut(
    'zucchini parmesan',
    lumpy(baton(78, 14, 12, 0.04), 1.2),
    crustedZucchini,
    24,
    { ...LONG, crisp: true },
  ),
  'zucchini-plank': modelled('zucchini', zucchiniPlank, 10, { ...LONG, drape: 9 }),
  'zucchini-dice': cut('zucchini', block(16, 15, 13), seared(zucchiniFlesh, 0.2), 60, {
    tumble: 1.1,
    give: 0.16,
  }),
  'turnip-slice': cut(
    'turnip|rutabaga|celery-root',
    roundSlice(46, 3),
    plain([0xf0e2b8, 0xf6ecd0], 0.4, 0.7, 0.7),
    40,
    SETTLED,
  ),
  'eggplant-slice': cut(
    'eggplant',
    roundSlice(62, 8),
    seared(vegetable([0xc8a860, 0xb89450], [0x24101c, 0x3c1c30], 0.93), 0.5, 14),
    8,
    SETTLED,
  ),
  'pressed-cucumber': cut('cucumber', limpSlice, pickledCucumber, 70, {
    ...TANGLED,
    give: 0.12,
    drape: 9,
  }),
  'turmeric-cabbage': cut(
    'cabbage* turmeric',
    sliver(20, 4, 1.2, 1.2, 0.8),
    softOnion([0xf8e898, 0xecc858, 0xa8b448]),
    1300,
    { tumble: 0.5, give: 0.16 },
  ),
  'grated-coconut': cut(
    'coconut-shredded',
    shard(3),
    plain([0xf0e4bc, 0xf8f0d8], 0.6, 0.2, 0.7),
    400,
  ),
  'mustard-seeds': cut(
    'mustard-seed',
    (_random, m) => solid(1, 1, 1, 1, 1, null, m),
    plain([0x24140c, 0x48281a], 0.35, 0.7, 0),
    120,
  ),
  'garlic-chip': cut(
    'garlic',
    roundSlice(11, 1.2, 0.6),
    seared(plain([0xf0e0b0, 0xe8cc88], 0.35, 0.8, 0.8), 0.25),
    14,
    SETTLED,
  ),
  'toasted-bread-cube': cut('almond-flour egg', cube(21), toastedBread, 50),
  'almond-crumb': cut('almond-flour parmesan', shard(4), crumbed(0.32), 1500),
  'glazed-eggplant': modelled('eggplant miso', glazedEggplant, 4, CRISP),
  'cabbage-steak': modelled('cabbage-green', cabbageSteak, 4, SETTLED),
  'padron-pepper': modelled('pepper-padron', padronPepper, 24, {
    tumble: 0.2,
    give: 0.12,
    settle: 0.3,
  }),
  'masala-okra': modelled(
    'okra turmeric',
    (random) => okraSlice(random).map((mesh) => ({ ...mesh, material: inMasala(mesh.material) })),
    80,
    PIECES,
  ),
  'harissa-cauliflower': cut(
    'cauliflower harissa',
    cauliflowerFloret,
    (surface) => {
      cauliflower(0.8)(surface);
      stain(surface, 0xe89448, 0.62 + 0.8 * grain(surface, 9, 2));
      specks(surface, ...PAPRIKA_RUB);
    },
    28,
    { tumble: 1, give: 0.2 },
  ),
  'heart-of-palm': modelled('hearts-of-palm', heartOfPalm, 9, LONG),
  edamame: cut(
    'edamame',
    pip(14, 6.5),
    plain([0x7ca43c, 0x9cbc54], 0.36, 0.7, 0.5, 0.02),
    36,
    SETTLED,
  ),
};
