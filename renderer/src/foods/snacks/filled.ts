import { fibrous } from '../../materials/cooked';
import { blackPepper, finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import { abs, cos, PI, sin, smoothstep } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { thickSauce } from '../../sauces/sauce';
import { chunk, fleck } from '../../shapes/bits';
import { overDome } from '../../shapes/confections';
import { shard } from '../../shapes/cuts';
import { tube, vertex } from '../../shapes/mesh';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { type Food, modelled } from '../food';
import { herb } from '../herbs/leaves';
import { spoonedInto } from '../sweets/potted';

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
        (1 +
          0.13 * noise(cos(angle) * 2 + seed, sin(angle) * 2, t * 1.5) +
          0.09 * noise(cos(angle) * 5, sin(angle) * 5 + seed, t * 3));
      return vertex(
        t * 66 - 28 + 3 * noise(cos(angle) * 2, sin(angle) * 2, seed),
        r * cos(angle) + 5 * t * t,
        r * sin(angle) * 0.68 - 8 * t * t,
      );
    },
    (surface) => {
      ramp(surface, [0xc84c1c, 0xa82c12, 0x7c1a0c], 0.45 + 0.45 * grain(surface, 12, 2));
      paint(
        surface,
        0x2c140c,
        0.75 * smoothstep(0.45, 0.8, grain(surface, 3.5, 3) * 0.6 + grain(surface, 14) * 0.7),
      );
      surface.bump =
        0.6 * noise(surface.x / 9, surface.y / 2.5, surface.seed) +
        0.4 * grain(surface, 4) +
        0.12 * grain(surface, 1.4);
      finish(surface, 0.3, 1, 0.6);
    },
  );
  const tuna = fibrous([0xf0d8b0, 0xe0bc8c, 0xc49464], 0.7);
  const flakes = overDome(random, 16, 13, 60, (r) =>
    r() < 0.3 ? move(fleck(r, 2.6, herb), 0, 0, 3) : shard(9)(r, tuna),
  );
  const filling = [chunk(random, 16, 16, 11, 1, 1, tuna), ...flakes];
  return [pepper, ...warp(move(filling, -22, 0, 0, 0, -PI / 2), (x, y, z) => [x, y, z * 0.7])];
};

const pate = thickSauce('chicken-liver', {
  colours: [0xc8a480, 0xb48c68, 0x987050],
  body: 1.8,
  pulp: 0.05,
});

const knifedPate: Material = (surface) => {
  pate.material(surface);
  surface.bump += 0.9 * abs(noise(surface.x / 24 + surface.seed, surface.y / 4));
  finish(surface, 0.62, 0.12, 0.3);
  blackPepper(surface, 0.2);
};

const setButter: Material = (surface) => {
  ramp(surface, [0xe8d498, 0xdcc078, 0xc8a054], 0.4 + 0.35 * grain(surface, 15, 3));
  surface.bump = 0.08 * grain(surface, 6, 2);
  finish(surface, 0.4, 0.4, 0.7);
  blackPepper(surface, 0.2);
};

export const FILLED_SNACKS: Table<Food> = {
  'potted-pate': modelled(
    'chicken-liver butter-unsalted|butter',
    spoonedInto(setButter, 2.2, knifedPate),
    1,
  ),
  'stuffed-piquillo': modelled('roasted-red-pepper tuna-canned parsley-fresh', stuffedPiquillo, 6),
};
