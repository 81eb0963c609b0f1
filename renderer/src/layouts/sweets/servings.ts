import { iceCube } from '../../foods/drinks/ice';
import { layer } from '../../materials/families';
import { noise } from '../../math/noise';
import { cos, hypot, lerp, min, PI, sin, smoothstep, TAU } from '../../math/scalar';
import { fillWith } from '../../plating/liquids';
import { add, heightAt } from '../../plating/pile';
import { tossTogether } from '../../plating/placing';
import { spotsBehind } from '../../plating/seconds';
import type { Stage } from '../../plating/stage';
import { disc, scaled } from '../../plating/zone';
import { GLASS_FOOT } from '../../render/glass';
import type { Mesh } from '../../render/scene';
import { measure, move, warp } from '../../shapes/transform';
import { fillOf } from '../../vessels/vessel';
import type { Arrangement, Ingredients } from '../layout';

/** Squeezes a piece inside a round wall. */
const within = (radius: number, piece: Mesh[]): Mesh[] =>
  warp(piece, (x, y, z) => {
    const fit = min(1, radius / hypot(x, y));
    return [x * fit, y * fit, z];
  });

/** Stands the mix round the front of a glass, each piece bent to press its face to the wall. */
function lineGlass(stage: Stage, { vessel, sauce, mix }: Ingredients): void {
  const { random } = stage;
  const { boreAt } = vessel;
  if (!boreAt) return;
  const { level } = fillOf(vessel);
  const foods = tossTogether(random, mix);
  foods.forEach((food, i) => {
    const piece = move(food.make(random), 0, 0, 0, PI / 2 + random(-0.6, 0.6));
    const { high, size } = measure(piece);
    const bearing =
      -PI / 2 + ((i + 0.5) / foods.length - 0.5) * min(3.4, foods.length * 0.9) + random(-0.1, 0.1);
    const [lowest, highest] = [GLASS_FOOT + size[1] / 2 + 1, level - size[1] / 2 - 2];
    // An opaque filling hides whatever does not reach through it, and fruit lies low in one.
    const [proud, share] = sauce?.tint ? [-0.5, (0.55 + i * 0.618) % 1] : [2, (i % 2) * 0.35];
    const middle = lerp(lowest, highest, share);
    stage.meshes.push(
      ...warp(piece, (x, y, z) => {
        const bore = boreAt(middle + y);
        const [r, angle] = [bore + proud + z - high[2], bearing + x / bore];
        return [r * cos(angle), r * sin(angle), middle + y];
      }),
    );
  });
}

/** A cup, glass or pot with two more behind it. The main crowns it and the side sits on its rim. */
export function servings(stage: Stage, ingredients: Ingredients): Arrangement {
  const { random } = stage;
  const { vessel, sauce, main, side } = ingredients;
  const { level, zone } = fillOf(vessel);
  // The glass draws a clear drink, so its top goes only on the pile, for toppings to land on.
  if (sauce) fillWith(sauce.tint ? { ...stage, meshes: [] } : stage, sauce, level, zone);
  lineGlass(stage, ingredients);
  if (main) add(stage, within(zone.rx, move(main.make(random), 0, 0, level - 1, random(0, TAU))));
  if (side)
    stage.meshes.push(...move(side.make(random), -zone.rx - 1, 2, level + 12, -0.15, 0, 1.35));
  return {
    crown: scaled(vessel.zone, 0.6),
    spread: [scaled(vessel.zone, 0.8)],
    seconds: spotsBehind(random, vessel.radius),
  };
}

/** The same over ice. Only the top cubes of an opaque drink can be seen, so it gets no others. */
export function iced(stage: Stage, ingredients: Ingredients<'sauce'>): Arrangement {
  const { random } = stage;
  const { vessel, sauce } = ingredients;
  const { level, zone } = fillOf(vessel);
  const arrangement = servings(stage, ingredients);
  const lowest = sauce.tint ? GLASS_FOOT + 14 : level - 6;
  for (let z = level - 4, turn = random(0, TAU); z > lowest; z -= 23, turn += 1.05) {
    const bore = vessel.boreAt?.(z) ?? zone.rx;
    for (let i = 0; i < 3; i++) {
      const bearing = turn + (i * TAU) / 3;
      const cube = move(
        iceCube(random, bore * 0.35, sauce.film),
        bore * 0.5 * cos(bearing),
        bore * 0.5 * sin(bearing),
        z + random(-3, 3),
        bearing + random(-0.4, 0.4),
        random(-0.55, 0.55),
        random(-0.55, 0.55),
      );
      // Corners have melted where they would meet the wall.
      add(stage, within(bore - 3.5, cube));
    }
  }
  return arrangement;
}

/** A glass of sauce with the main hooked over its rim, tails out. */
export function hooked(
  stage: Stage,
  { vessel, sauce, main }: Ingredients<'sauce' | 'main'>,
): Arrangement {
  const { random } = stage;
  const { level, zone } = fillOf(vessel);
  fillWith(stage, sauce, level, zone);
  for (let i = 0; i < main.count; i++) {
    const upright = move(main.make(random), 0, 0, 0, 0, 0, PI / 2);
    const { centre, high } = measure(upright);
    move(upright, vessel.radius + 4 - centre[0], 0, level + 31 - high[2]);
    add(stage, move(upright, 0, 0, 0, ((i + 0.1) * TAU) / main.count + random(-0.06, 0.06)));
  }
  return { crown: scaled(vessel.zone, 0.3), spread: [scaled(vessel.zone, 0.5)], margin: 0.9 };
}

/** One helping in the middle of its plate, in a pool of the sauce. */
export function helping(
  stage: Stage,
  { vesselMeshes, main, sauce }: Ingredients<'main'>,
): Arrangement {
  const { random } = stage;
  const CUT_FACE_TO_WINDOW = 0.6;
  const piece = move(main.make(random), 0, 0, 0, CUT_FACE_TO_WINDOW);
  const { centre, low, size } = measure(piece);
  add(stage, move(piece, -centre[0], 8 - centre[1], heightAt(stage, 0, 0) - low[2] - 0.5));
  if (sauce) {
    stage.coats.push((surface, mesh) => {
      if (!vesselMeshes.includes(mesh)) return;
      const depth =
        size[0] * 0.5 +
        17 +
        11 * noise(surface.x / 30, surface.y / 30) -
        hypot(surface.x, surface.y - 3);
      surface.v = smoothstep(0, 18, depth);
      layer(
        surface,
        sauce.material,
        smoothstep(0, 0.6, depth) * lerp(0.65, 1, smoothstep(0, 9, depth)),
      );
      surface.bump += 0.8 * smoothstep(-0.3, 2.5, depth);
    });
  }
  const crown = disc(min(size[0], size[1]) * 0.22, 2, 4);
  return { crown, spread: [crown], propsOnPlate: true, tilt: 55, margin: 1.08 };
}
