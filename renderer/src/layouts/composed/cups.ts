import { ceil, cos, floor, PI, sin } from '../../math/scalar';
import { add, heightAt } from '../../plating/pile';
import { heap, sizeOf } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc } from '../../plating/zone';
import { measure, move } from '../../shapes/transform';
import type { Arrangement, Ingredients } from '../layout';

/** A row of edible cups, each heaped with the mix. */
export function cups(stage: Stage, { main: food, mix }: Ingredients<'main'>): Arrangement {
  const { random } = stage;
  const floorZ = heightAt(stage, 0, 0);
  const rowYaw = random(0.2, 0.35);
  const [length, width] = sizeOf(random, food);
  const spread = Array.from({ length: food.count }, (_, i) => {
    // Spaced at 0.8 of their width, so that they prop each other up.
    const along = (i - (food.count - 1) / 2) * width * 0.8;
    const [x, y] = [along * cos(rowYaw), along * sin(rowYaw)];
    const yaw = rowYaw + PI / 2 + random(-0.15, 0.15);
    const cup = move(food.make(random), x, y, 0, yaw, 0, -0.1);
    add(stage, move(cup, 0, 0, floorZ - measure(cup).low[2] - 2));
    return { ...disc(width * 0.29, x, y), rx: length * 0.34, yaw };
  });
  const share = mix.map((each) => ({ ...each, count: ceil(each.count / food.count) }));
  for (const zone of spread) heap(stage, share, zone, 6, 8);
  return { crown: spread[floor(food.count / 2)], spread, drizzled: spread, tilt: 42, margin: 1.02 };
}
