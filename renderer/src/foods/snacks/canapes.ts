import { aerated, dust, whippedCream } from '../../materials/confections';
import { fibrous } from '../../materials/cooked';
import { plain, seeded } from '../../materials/families';
import { finish, grain, paint, ramp, stain } from '../../materials/surface';
import { noise } from '../../math/noise';
import { abs, cos, PI, sin, smoothstep, TAU } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { SPREADS } from '../../sauces/spreads';
import { chunk, fleck } from '../../shapes/bits';
import { overDome, piped } from '../../shapes/confections';
import { dollop, shard } from '../../shapes/cuts';
import { sheet, solid, tube, vertex } from '../../shapes/mesh';
import { roundSlice, sliver } from '../../shapes/produce';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { eggHalf } from '../eggs/boiled';
import { CRISP, cut, FLAT, type Food, modelled } from '../food';
import { dillSprig, herb } from '../herbs/leaves';
import { rawCucumber } from '../salads/trimmings';
import { curedSalmon } from '../seafood/prepared';

const deviledEgg: Food['make'] = (random) => {
  const yolk = piped(
    32,
    18,
    1.7,
  )(random, (surface) => {
    aerated([0xf0d470, 0xe8c458, 0xd4a840], 0.05, 0.35)(surface);
    dust(surface, 0xb03c14, smoothstep(0.3, 0.9, surface.up) * (0.3 + 0.4 * grain(surface, 8)));
  });
  return [eggHalf(random), ...move(yolk, -3, 0, -1)];
};

/** The marinade has browned the skin and crept a little way into the white. */
const soyEgg: Food['make'] = (random) => {
  const egg = eggHalf(random);
  return {
    ...egg,
    material(surface) {
      egg.material(surface);
      stain(surface, 0xb47840, surface.u > 0.5 ? smoothstep(0.72, 1.02, surface.v) : 1);
    },
  };
};

const salmonBite: Food['make'] = (random) => {
  const cucumber = roundSlice(40, 10)(random, seeded(rawCucumber, 0xc0d090, 0xe8ecc8));
  const seed = random(0, 99);
  const curl = sheet(
    130,
    14,
    (t, up) => {
      const angle = t * 2.3 * TAU + seed;
      const r = (2.5 + 8 * t) * (1 + 0.35 * up) + up * 1.8 * sin(angle * 3.3) + 1.2 * up ** 4;
      return vertex(
        r * cos(angle),
        r * sin(angle),
        sin(up * 1.9) * (13 - 5 * t + 2 * noise(t * 9, seed)),
      );
    },
    curedSalmon,
  );
  return [
    ...[cucumber].flat(),
    ...move(dollop(29, 8)(random, whippedCream), 0, 0, 4.5),
    ...move(curl, 0, 0, 9),
    ...move(dillSprig(random, 19), 0, 0, 22, random(0, TAU), -0.25),
  ];
};

const pimentoCheese: Material = (surface) => {
  const shreds = noise(
    surface.x / 4.5 + surface.seed,
    surface.y / 1.6 + grain(surface, 6),
    surface.z / 1.6,
  );
  ramp(surface, [0xf2d49c, 0xecb860, 0xe49c34], 0.5 + 0.9 * shreds);
  paint(surface, 0xc42c14, smoothstep(0.42, 0.48, grain(surface, 3.6)));
  surface.bump = 0.5 * shreds;
  finish(surface, 0.42, 0.5, 0.6);
};

const stuffedCelery: Food['make'] = (random) => {
  const stalk = solid(
    40,
    12.5,
    2.8,
    0.7,
    0.6,
    (x, y, z) => {
      const angle = (y / 12.5) * 1.45;
      return vertex(x, (11 - z) * sin(angle), 11 - (11 - z) * cos(angle), 0, angle);
    },
    (surface) => {
      const rib = sin(surface.v * 13);
      ramp(
        surface,
        [0xc8dc94, 0xa4c464, 0x84ac48],
        0.5 + 0.15 * rib + 0.3 * grain(surface, 30) - 0.6 * smoothstep(38.5, 40, abs(surface.x)),
      );
      surface.bump = 0.2 * rib;
      finish(surface, 0.38, 0.6, 0.8);
    },
  );
  return [stalk, ...move(chunk(random, 37, 9.5, 7.5, 0.8, 1.8, pimentoCheese, 0.5), 0, 0, 10)];
};

/** A soft cone with tuna bulging from its mouth. */
const stuffedPiquillo: Food['make'] = (random) => {
  const seed = random(0, 99);
  const pepper = tube(
    90,
    80,
    (angle, t) => {
      const r =
        21 *
        (1 - t ** 2.2) ** 0.8 *
        (1 + 0.13 * noise(cos(angle) * 2 + seed, sin(angle) * 2, t * 1.5));
      return vertex(
        t * 66 - 28 + 3 * noise(cos(angle) * 2, sin(angle) * 2, seed),
        r * cos(angle) + 5 * t * t,
        r * sin(angle) * 0.68 - 8 * t * t,
      );
    },
    (surface) => {
      ramp(surface, [0xcc3c18, 0xb02410, 0x8c180c], 0.45 + 0.45 * grain(surface, 12, 2));
      paint(surface, 0x2c140c, 0.6 * smoothstep(0.55, 0.9, grain(surface, 7, 3)));
      surface.bump =
        0.3 * noise(surface.x / 12, surface.y / 2.5, surface.seed) + 0.06 * grain(surface, 1.4);
      finish(surface, 0.3, 1, 0.6);
    },
  );
  const tuna = fibrous([0xdcbc94, 0xc49c70, 0xa47850], 0.4);
  const flakes = overDome(random, 16, 13, 60, (r) =>
    r() < 0.14 ? fleck(r, 2.2, herb) : shard(9)(r, tuna),
  );
  const filling = [chunk(random, 16, 16, 11, 1, 1, tuna), ...flakes];
  return [pepper, ...warp(move(filling, -27, 0, 0, 0, -PI / 2), (x, y, z) => [x, y, z * 0.7])];
};

const pateOnEndive: Food['make'] = (random) => {
  const leaf = solid(
    46,
    17,
    1.2,
    1,
    0.6,
    (x, y, z) => {
      const across = y * (1 - (0.25 * x) / 46);
      return vertex(x, across, z + across * across * 0.04 + x * x * 0.003, 0, y / 17);
    },
    (surface) => {
      const tender = smoothstep(-35, 46, surface.x) * 0.7 + 0.5 * surface.v ** 2;
      ramp(surface, [0xece8d0, 0xe8e4b0, 0xd8d878, 0xb8c850], tender);
      surface.bump = 0.15 * noise(surface.x / 30, surface.v * 9, surface.seed);
      finish(surface, 0.4, 0.4, 0.8);
    },
  );
  return [
    leaf,
    ...move(chunk(random, 23, 11, 7.5, 1, 1.3, SPREADS['liver-pate'].material, 0.5), -7, 0, 7),
  ];
};

export const CANAPES: Table<Food> = {
  'pate-on-endive': modelled('chicken-liver endive', pateOnEndive, 6, CRISP),
  'deviled-egg': modelled('egg mayonnaise paprika', deviledEgg, 10, CRISP),
  'soy-egg': modelled('egg tamari|soy-sauce', soyEgg, 8, CRISP),
  'salmon-bite': modelled('cucumber cream-cheese salmon-smoked dill-fresh', salmonBite, 12, CRISP),
  'stuffed-celery': modelled('celery cheddar pimento', stuffedCelery, 9, CRISP),
  'stuffed-piquillo': modelled(
    'roasted-red-pepper tuna-canned parsley-fresh',
    stuffedPiquillo,
    6,
    CRISP,
  ),
  'orange-peel': cut(
    'orange-zest',
    sliver(38, 7, 1.4, 2),
    plain([0xdc7814, 0xec9c30], 0.35, 0.8, 0.5, 0.1),
    4,
    FLAT,
  ),
};
