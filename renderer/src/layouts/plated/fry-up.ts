import type { Food } from '../../foods/food';
import { cos, min, PI, sin } from '../../math/scalar';
import { asGroup, place, sizeOf } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, pointIn, scaled } from '../../plating/zone';
import type { Arrangement, Ingredients } from '../layout';
import { shingle } from './fanned';

/** Long pieces lie side by side in one layer, joints are sliced, and the rest huddle. */
function setDown(stage: Stage, food: Food, x: number, y: number, yaw: number): void {
  const { random } = stage;
  const [length, width] = sizeOf(random, food);
  if (food.joint) shingle(stage, food.joint, food.count, x, y, yaw);
  else if (length < 75 || food.count > 6) asGroup(stage, food).put(x, y, yaw);
  else
    for (let i = 0; i < food.count; i++) {
      const across = ((food.count - 1) / 2 - i) * min(29, width);
      const along = random(-9, 9);
      const [dx, dy] = [along * cos(yaw) - across * sin(yaw), along * sin(yaw) + across * cos(yaw)];
      place(stage, food, x + dx, y + dy, yaw + random(-0.09, 0.09));
    }
}

/** A full plate: the main in front, and the mix from left to right behind it. */
export function fryUp(
  stage: Stage,
  { vessel: { zone }, main, mix }: Ingredients<'main'>,
): Arrangement {
  const turn = 0.3;
  const [length] = sizeOf(stage.random, main);
  const [frontX, frontY] = pointIn(zone, turn - PI / 2, mix.length ? 0.42 : 0);
  // Eggs go down first, since they are too thin to lie over anything.
  const spread = Array.from({ length: main.count }, (_, i) => {
    const along = ((main.count - 1) / 2 - i) * min(length * 0.86, (zone.rx * 1.7) / main.count);
    const [x, y] = [frontX + along * cos(turn), frontY + along * sin(turn)];
    place(stage, main, x, y, turn + i * 2.6 + 0.3);
    return disc(length * 0.36, x, y);
  });
  const apart = min(1.3, 3.7 / mix.length);
  mix.forEach((food, i) => {
    const bearing = PI / 2 + turn - (i - (mix.length - 1) / 2) * apart;
    const [x, y] = pointIn(zone, bearing - zone.yaw, mix.length === 1 ? 0.46 : 0.6);
    setDown(stage, food, x, y, bearing - PI / 2);
  });
  return { crown: spread[0], spread: [...spread, scaled(zone, 0.8)], drizzled: spread, tilt: 36 };
}
