import type { Food } from '../foods/food';
import { atan2, cos, GOLDEN_ANGLE, min, PI, sqrt } from '../math/scalar';
import { heightAt } from './pile';
import { asGroup, sizeOf } from './placing';
import type { Stage } from './stage';
import { disc, pointIn, randomSpot, reachIn, scaled, type Zone } from './zone';

/** Sets a portion where the vessel is barest, preferring the front and the middle. */
export function tuckIn(stage: Stage, food: Food, zone: Zone): void {
  const [length, width] = sizeOf(stage.random, food);
  // Large pieces each find a gap of their own; slices and small pieces stay together.
  const helpings = length > 40 && food.count < 6 ? food.count : 1;
  const reach = helpings > 1 || food.count === 1 ? (length + width) / 4 : 26;
  for (let i = 0; i < helpings; i++) {
    const spots = Array.from({ length: 160 }, () => randomSpot(stage.random, scaled(zone, 0.92)));
    const crowding = spots.map(([x, y]) => {
      const around = Array.from({ length: 24 }, (_, j) =>
        pointIn(disc(reach, x, y), j * GOLDEN_ANGLE, sqrt(j / 23)),
      );
      return (
        around.reduce((sum, [px, py]) => sum + heightAt(stage, px, py), 0) +
        12 * reachIn(zone, x, y) +
        0.08 * y
      );
    });
    const [x, y] = spots[crowding.indexOf(min(...crowding))];
    const yaw = atan2(y - zone.y, x - zone.x) + PI / 2;
    // Turned so that a wedge shows the camera its flesh rather than its peel.
    asGroup(stage, { ...food, count: food.count / helpings }).put(
      x,
      y,
      cos(yaw) < 0 ? yaw + PI : yaw,
    );
  }
}
