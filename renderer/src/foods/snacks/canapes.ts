import { aerated, dust, whippedCream } from '../../materials/confections';
import { plain, seeded } from '../../materials/families';
import { finish, grain, paint, ramp, stain } from '../../materials/surface';
import { noise } from '../../math/noise';
import { abs, cos, sin, smoothstep, TAU } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { piped } from '../../shapes/confections';
import { dollop } from '../../shapes/cuts';
import { sheet, solid, vertex } from '../../shapes/mesh';
import { roundSlice, sliver } from '../../shapes/produce';
import { move } from '../../shapes/transform';
import type { Table } from '../../tables';
import { eggHalf } from '../eggs/boiled';
import { CRISP, cut, FLAT, type Food, modelled } from '../food';
import { dillSprig } from '../herbs/leaves';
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

export const CANAPES: Table<Food> = {
  'deviled-egg': modelled('egg mayonnaise paprika', deviledEgg, 10, CRISP),
  'soy-egg': modelled('egg tamari|soy-sauce', soyEgg, 8, CRISP),
  'salmon-bite': modelled('cucumber cream-cheese salmon-smoked dill-fresh', salmonBite, 12, CRISP),
  'stuffed-celery': modelled('celery cheddar pimento', stuffedCelery, 9, CRISP),
  'orange-peel': cut(
    'orange-zest',
    sliver(38, 7, 1.4, 2),
    plain([0xdc7814, 0xec9c30], 0.35, 0.8, 0.5, 0.1),
    4,
    FLAT,
  ),
};
