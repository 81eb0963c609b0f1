import { PI, TAU } from '../../math/scalar';
import { add, heightAt } from '../../plating/pile';
import type { Stage } from '../../plating/stage';
import { disc } from '../../plating/zone';
import { sectorOf } from '../../shapes/round';
import { move } from '../../shapes/transform';
import type { Arrangement, Ingredients } from '../layout';

/** A batch in staggered rows. One at the front is halved and opened like a book, if it has an inside to show. */
export function oneCutOpen(stage: Stage, { main: food }: Ingredients<'main'>): Arrangement {
  const { random } = stage;
  const { round } = food;
  if (!round?.inside) throw new Error('This layout needs a round bake with an inside');
  const pitch = round.radius * 2.16;
  const floorZ = heightAt(stage, 0, 0) - 0.5;
  const front = -pitch * (food.count > 4 ? 0.85 : 0.5);
  // Places in a honeycomb behind the open one, nearest first, as [across, back].
  // prettier-ignore
  const PLACES = [[0, 1], [-1, 0.85], [1, 0.9], [0.52, 1.85], [-0.5, 1.82], [1.52, 1.75], [-1.5, 1.7]];
  const spread = PLACES.slice(0, food.count - 1).map(([across, back]) => {
    const [x, y] = [across * pitch + random(-2, 2), front + back * pitch + random(-2, 2)];
    add(stage, move(food.make(random), x, y, floorZ, random(0, TAU)));
    return disc(round.radius * 0.65, x, y);
  });
  const seed = random(0, 99);
  for (const side of [-1, 1]) {
    const from = side < 0 ? 0 : PI;
    const half = move(sectorOf(round, from, from + PI, seed), 0, 0, 0, -from);
    add(
      stage,
      move(
        half,
        side * round.radius * 1.08,
        front - side * 4 - round.radius * 0.2,
        floorZ,
        side < 0 ? 0.22 : -0.4,
      ),
    );
  }
  return { crown: spread[0], spread, drizzled: spread, tilt: 52 };
}
