import { cooked, fibrous } from '../../materials/cooked';
import { plain, ROAST } from '../../materials/families';
import type { Random } from '../../math/random';
import { cos, sin } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { shard, wedge } from '../../shapes/cuts';
import { pulled } from '../../shapes/flesh';
import { move, warp } from '../../shapes/transform';

const RADIUS = 92;
const SPREAD = 0.92;

const shell = cooked({ colours: ROAST, level: 0.4, char: 0.35, wet: 0.3 });
const meltedJack = plain([0xe4bc60, 0xecd494], 0.32, 0.8, 0.7);
const chicken = fibrous([0xe0c090, 0xc89858], 0.5);
const greenChile = plain([0x5c6c20, 0x8c9434], 0.35, 0.9, 0.5);

/** Two thin shells, with the filling pushing out along both cut edges. */
export function quesadillaWedge(random: Random): Mesh[] {
  const filling = Array.from({ length: 40 }, (_, i) => {
    const [along, bearing] = [RADIUS * random(0.1, 0.94), (i % 2 ? 1 : -1) * SPREAD * 0.48];
    const piece =
      i % 3
        ? warp(pulled(random, chicken), (x, y, z) => [x * 0.6, y, z])
        : shard(9)(random, greenChile);
    return move(
      piece,
      along * cos(bearing) - RADIUS * 0.6,
      (along + 5) * sin(bearing),
      random(5, 8),
      bearing + random(-0.6, 0.6),
    );
  });
  return [
    wedge(RADIUS, 3, SPREAD)(random, shell),
    move(wedge(RADIUS - 1, 9, SPREAD * 1.04)(random, meltedJack), 0, 0, 2),
    move(wedge(RADIUS, 3, SPREAD)(random, shell), 0, 0, 12),
    ...filling,
  ].flat();
}
