import { atan2, ceil, cos, floor, max, min, PI, sin } from '../../math/scalar';
import { drop } from '../../plating/pile';
import { asGroup, sizeOf } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, pointIn } from '../../plating/zone';
import { move } from '../../shapes/transform';
import type { Arrangement, Ingredients } from '../layout';

/** Flat things dealt like cards, from the back right to the front left. Limp ones drape; firm ones lean. */
export function overlapped(
  stage: Stage,
  { vessel: { zone }, main: food, mix }: Ingredients<'main'>,
): Arrangement {
  const { random } = stage;
  const [length, width, height] = sizeOf(random, food);
  // Small pieces make two rows, since one would leave most of the vessel bare.
  const rows = food.count >= 6 && length < zone.ry * 1.15 ? 2 : 1;
  const perRow = ceil(food.count / rows);
  const gap = min(width * 0.62, (zone.rx * 2.15 - width) / max(1, perRow - 1));
  const slant = 0.45;
  const spread = Array.from({ length: food.count }, (_, i) => {
    const [row, place] = [floor(i / perRow), i % perRow];
    const along = ((perRow - 1) / 2 - place) * gap + (row - (rows - 1) / 2) * gap * 0.3;
    const across = ((rows - 1) / 2 - row) * length * 0.98 + random(-0.07, 0.07) * length;
    const [x, y] = [
      along * cos(slant) - across * sin(slant),
      along * sin(slant) + across * cos(slant),
    ];
    const lean = food.drape || place === 0 ? 0 : atan2(height * 0.85, max(gap, width * 0.55));
    const piece = move(food.make(random), 0, 0, 0, -PI / 2 + random(-0.22, 0.22));
    drop(stage, piece, x, y, slant, { pitch: -lean, give: 0.004, drape: food.drape });
    return disc(min(length, width) * 0.36, x, y);
  });
  mix.forEach((side, i) => {
    const [x, y] = pointIn(zone, i % 2 ? 2.2 : -0.95, 0.78);
    asGroup(stage, side, 28).put(x, y, slant);
  });
  return { crown: spread[spread.length - 1], spread, drizzled: spread, tilt: 40 };
}
