import type { Food } from '../foods/food';
import { LAYOUTS } from '../layouts/catalogue';
import type { Arrangement, Ingredients } from '../layouts/layout';
import { ceil, cos, GOLDEN_ANGLE, max, PI, sin } from '../math/scalar';
import type { Camera } from '../render/camera';
import type { Mesh } from '../render/scene';
import { SAUCES } from '../sauces/catalogue';
import { lookUp } from '../tables';
import { VESSELS } from '../vessels/catalogue';
import { addCloth, addTable } from '../vessels/table';
import type { Vessel } from '../vessels/vessel';
import type { Plating } from './description';
import { drizzleOver } from './drizzling';
import { frame } from './framing';
import { pickLook } from './look';
import { heightAt } from './pile';
import { asGroup, spaceOut, sprinkle } from './placing';
import { foodOf } from './portion';
import { addSeconds } from './seconds';
import type { Stage } from './stage';
import { tuckIn } from './tucking';
import { pointIn, scaled } from './zone';

/** Bearings for props, in order of use. Negative is towards the camera. */
const AROUND_VESSEL = [-0.5, -2.7, 0.7, 2.3];
const ON_PLATE = [-2.4, -1.1, 0.3, 2.2];

/** Builds the scene for a description and returns its camera. All chance comes from the seed. */
export function plateDish(stage: Stage, plating: Plating): Camera {
  const { random } = stage;
  const look = pickLook(random, plating);
  const sauce = plating.sauce === undefined ? undefined : lookUp(SAUCES, 'sauce', plating.sauce);
  const one = (portion?: string): Food | undefined =>
    portion === undefined ? undefined : foodOf(portion);
  const all = (portions: string[] = []): Food[] => portions.map(foodOf);
  addTable(stage, look.table);

  const vessel = lookUp(VESSELS, 'vessel', plating.vessel).set(stage, look, sauce);
  const vesselMeshes = stage.meshes.slice(1);
  const layout = lookUp(LAYOUTS, 'layout', plating.layout);
  const ingredients = {
    vessel,
    vesselMeshes,
    sauce,
    base: one(plating.base),
    side: one(plating.side),
    main: one(plating.main),
    mix: all(plating.mix),
  };
  // The schema has checked that every field that this layout needs is set.
  const arrangement = layout.arrange(stage, ingredients as Required<Ingredients>);
  for (const food of all(plating.tucked)) tuckIn(stage, food, vessel.zone);
  addToppings(stage, all(plating.topping), arrangement);
  if (plating.drizzle)
    drizzleOver(
      stage,
      lookUp(SAUCES, 'sauce', plating.drizzle),
      arrangement.drizzled ?? [scaled(arrangement.crown, 1.2)],
    );
  const { spread, tilt = vessel.tilt ?? 36 } = arrangement;
  for (const food of all(plating.garnish)) {
    for (const zone of spread)
      sprinkle(stage, { ...food, count: ceil(food.count / spread.length) }, zone);
  }

  // The cloth goes down after the food and before the props, which may land on it.
  const subject = stage.meshes
    .slice(1 + vesselMeshes.length)
    .filter((mesh) => !arrangement.unframed?.includes(mesh));
  if (vessel.boreAt) subject.push(...stage.glass);
  addSeconds(stage, arrangement.seconds ?? []);
  const { side, cloth } = look;
  const [clothY, clothYaw] = [random(0, 40), PI / 2 + side * random(0.3, 0.6)];
  if (cloth)
    addCloth(
      stage,
      side * (vessel.radius + 35),
      clothY,
      clothYaw,
      cloth,
      vessel.footprint ?? vessel.radius,
    );

  const onPlate = arrangement.propsOnPlate ?? false;
  const props = addProps(stage, all(plating.props), vessel, onPlate);
  if (onPlate || vessel.small) subject.push(...props);
  if (vessel.tall) subject.push(...vesselMeshes);

  const usualTilt = tilt + random(-2, 2);
  const margin = (vessel.margin * (arrangement.margin ?? 1)) / (plating.zoom ?? 1);
  return frame(random, subject, plating.tilt ?? usualTilt, margin);
}

function addToppings(stage: Stage, foods: Food[], { crown, spaced }: Arrangement): void {
  if (spaced) {
    spaceOut(stage, foods, crown);
    return;
  }
  // The first topping takes the centre and the rest ring it.
  foods.forEach((food, i) => {
    const bearing = i * GOLDEN_ANGLE + 0.3;
    const [x, y] = pointIn(crown, bearing, i && 1);
    const isHandful = food.count > 8 && food.count <= 16; // berries cover the whole crown
    if (isHandful) spaceOut(stage, [food], crown);
    else asGroup(stage, food, max(crown.rx, crown.ry) * 0.9).put(x, y, bearing + PI / 2);
  });
}

function addProps(stage: Stage, foods: Food[], vessel: Vessel, onPlate: boolean): Mesh[] {
  const { random } = stage;
  const ABOVE_ANY_RIM = 22;
  return foods.flatMap((food, i) => {
    const bearing = (onPlate ? ON_PLATE : AROUND_VESSEL)[i % 4] + random(-0.1, 0.1);
    const [dx, dy] = [cos(bearing), sin(bearing)];
    let edge = vessel.radius;
    // On a plate, walk inwards until the food is reached.
    while (onPlate && edge > 0 && heightAt(stage, edge * dx, edge * dy) < ABOVE_ANY_RIM) edge--;
    const { halfWidth, put } = asGroup(stage, food);
    const distance = edge + halfWidth + (onPlate ? 6 : 2);
    return put(distance * dx, distance * dy, bearing + PI / 2);
  });
}
