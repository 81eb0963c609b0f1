import { stoneware } from '../materials/tableware';
import { noise } from '../math/noise';
import type { Random } from '../math/random';
import { cos, PI, sin } from '../math/scalar';
import { GLAZES } from '../plating/look';
import type { Mesh } from '../render/scene';
import type { Sauce } from '../sauces/sauce';
import { tube, vertex } from '../shapes/mesh';
import type { Table } from '../tables';
import { bowl } from '../vessels/round';
import { type Food, modelled } from './food';

const RADIUS = 37;
const LEVEL = 25;

const china = (): Mesh[] =>
  bowl(RADIUS, 29, stoneware({ body: GLAZES.white, rim: 0x94764f }, RADIUS + 1.5));

/** The top of the sauce, with the swirl that the spoon left. */
function helping(random: Random, sauce: Sauce): Mesh {
  const seed = random(0, 99);
  return tube(
    90,
    44,
    (angle, t) => {
      const r = t * (RADIUS - 4.5);
      const [x, y] = [r * cos(angle), r * sin(angle)];
      const swirl = sin(angle + t * 11 + 2 * noise(x / 16 + seed, y / 16)) * sin(t * PI);
      return vertex(
        x,
        y,
        LEVEL + sauce.body * (0.6 * swirl + noise(x / 11, y / 11, seed)),
        0,
        t ** 6,
      );
    },
    sauce.material,
  );
}

/** Written `dip-bowl in ranch`, as a prop or a side. */
export const DIP_BOWLS: Table<Food> = {
  'dip-bowl': modelled('', china, 1, {
    tumble: 0,
    give: 0.03,
    holding: (sauce) => (random) => [...china(), helping(random, sauce)],
  }),
};
