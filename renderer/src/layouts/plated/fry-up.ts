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
      const across = ((food.count - 1) / 2 - i) * min(26, width * 0.85);
      const along = random(-9, 9);
      const [dx, dy] = [along * cos(yaw) - across * sin(yaw), along * sin(yaw) + across * cos(yaw)];
      place(stage, food, x + dx, y + dy, yaw + random(-0.09, 0.09));
    }
}

/** A full plate: the mix from left to right round the back, and the main in front, lapping over it. */
export function fryUp(
  stage: Stage,
  { vessel: { zone }, main, mix }: Ingredients<'main'>,
): Arrangement {
  const TURN = 0.35;
  const apart = min(1.5, 3.5 / mix.length);
  mix.forEach((food, i) => {
    const bearing = PI / 2 + TURN - (i - (mix.length - 1) / 2) * apart;
    const [x, y] = pointIn(zone, bearing, mix.length === 1 ? 0.42 : 0.58);
    setDown(stage, food, x, y, bearing - PI / 2);
  });
  const [length] = sizeOf(stage.random, main);
  const [frontX, frontY] = pointIn(zone, TURN - PI / 2, mix.length > 2 ? 0.42 : 0.34);
  const spread = Array.from({ length: main.count }, (_, i) => {
    const along = ((main.count - 1) / 2 - i) * min(length * 0.8, (zone.rx * 1.7) / main.count);
    const [x, y] = [frontX + along * cos(TURN), frontY + along * sin(TURN)];
    place(stage, main, x, y, TURN + i * 2.6 + 0.3);
    return disc(length * 0.36, x, y);
  });
  return { crown: spread[0], spread: [...spread, scaled(zone, 0.8)], drizzled: spread, tilt: 36 };
}
