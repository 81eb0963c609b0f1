import { cooked } from '../../materials/cooked';
import { plain, ROAST } from '../../materials/families';
import type { Random } from '../../math/random';
import { cos, sin, TAU } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { baton } from '../../shapes/cuts';
import { ribbon, slab } from '../../shapes/flesh';
import { move } from '../../shapes/transform';
import type { Food } from '../food';
import { friedBacon } from '../meat/sausages';
import { carrying, spreadWith } from '../poultry/topped';

const batter = cooked({ colours: ROAST, level: 0.5, char: 0.3, wet: 0.4 });
const cabbage = cooked({
  colours: [0xd0cc84, 0xb8b058, 0xb88430, 0x6c3c14],
  level: 0.35,
  char: 0.4,
});
const brownSauce = plain([0x401a0c, 0x743416], 0.28, 1.2, 0.2, 0.1);

/** A thick pancake, with cabbage poking from its edge and bacon across its top. */
export function okonomiyaki(random: Random): Mesh[] {
  const RADIUS = 84;
  const pancake: Food['make'] = () =>
    slab(Array<number>(9).fill(RADIUS), 22, 1.3)(random, spreadWith(batter, brownSauce, 0.84));
  const rasher: Food['make'] = () => ribbon(104, 25, 1.1)(random, friedBacon);
  const shreds = Array.from({ length: 130 }, () => {
    const [bearing, reach] = [random(0, TAU), RADIUS * random(0.9, 1)];
    const shred = baton(20, 4, 1.6, 0.3)(random, cabbage);
    return move(
      shred,
      reach * cos(bearing),
      reach * sin(bearing),
      random(-6, 11),
      bearing + random(1, 2.1),
      random(-0.4, 0.4),
    );
  });
  const topped = carrying(
    pancake,
    16,
    [-38, 0, 38].map((y) => [rasher, 0, y, 0]),
  );
  return [topped(random), ...shreds].flat();
}
