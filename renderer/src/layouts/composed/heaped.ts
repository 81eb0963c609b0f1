import { min } from '../../math/scalar';
import { poolJuices } from '../../plating/liquids';
import { heap, sizeOf, spaceOut } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, scaled } from '../../plating/zone';
import type { Arrangement, Ingredients } from '../layout';

/** A mound of noodles, rice or leaves, with the main on top. */
export function heaped(
  stage: Stage,
  { vessel, vesselMeshes, base: bed, main, mix }: Ingredients<'base'>,
): Arrangement {
  const { random } = stage;
  const before = stage.pile.slice();
  // Long pieces are dropped further in, or they would trail over the rim.
  const inset = min(26, sizeOf(random, bed)[0] * 0.4);
  heap(stage, [bed], disc(vessel.zone.rx - inset), 3, 10);
  poolJuices(stage, vesselMeshes, before, [0xf0c850, 0xdca030]);
  const top = scaled(vessel.zone, 0.95);
  spaceOut(stage, main ? [main, ...mix] : mix, top);
  return { crown: scaled(top, 0.9), spread: [scaled(top, 0.9)], spaced: true, tilt: 34 };
}
