import { floor } from '../../math/scalar';
import { place } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, evenSpots, scaled } from '../../plating/zone';
import { measure } from '../../shapes/transform';
import type { Arrangement, Ingredients } from '../layout';

/** A batch laid out evenly, with a quarter of it resting on the others. */
export function batch(stage: Stage, { vessel, main: food }: Ingredients<'main'>): Arrangement {
  const { random } = stage;
  const onTop = floor(food.count / 4);
  const spots =
    food.count === 1
      ? [[0, 0]]
      : [
          ...evenSpots(random, vessel.zone, food.count - onTop),
          ...evenSpots(random, scaled(vessel.zone, 0.6), onTop),
        ];
  const spread = spots.map(([x, y]) => {
    const piece = place(stage, { ...food, tumble: 0, give: 0.02, settle: 0.3 }, x, y);
    return disc(measure(piece).size[0] * 0.36, x, y);
  });
  return { crown: scaled(vessel.zone, 0.8), spread, drizzled: spread, spaced: true, tilt: 42 };
}
