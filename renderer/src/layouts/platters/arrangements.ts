import type { Food } from '../../foods/food';
import { atan2, cos, floor, max, min, sin, TAU } from '../../math/scalar';
import { poolJuices } from '../../plating/liquids';
import { add, drop, heightAt } from '../../plating/pile';
import { heap, sizeOf, spaceOut } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { evenSpots, scaled, type Zone } from '../../plating/zone';
import type { Mesh } from '../../render/scene';
import { measure, move } from '../../shapes/transform';
import type { Arrangement, Ingredients } from '../layout';
import { shingle } from '../plated/fanned';
import { platter } from './platter';

/** Side by side and on the slant. Pieces too wide for the room lean on each other. */
export const lined = platter((stage, food, zone) => {
  const { random } = stage;
  const [length, width, height] = sizeOf(random, food);
  // Pieces longer than the platter is deep swing round to lie along it, and the row swings the other way.
  const isLong = length > zone.ry * 2.5;
  const slant = isLong ? 0.55 : length > zone.ry * 1.7 ? 0.95 : 1.25;
  const rowYaw = zone.yaw - (isLong ? 0.38 : 0);
  const crossing = sin(zone.yaw + slant - rowYaw);
  const fitting = (zone.rx * 2.15 - width - length * cos(slant) * 0.4) / max(1, food.count - 1);
  const gap = min((width * 0.94) / crossing, max(31 / crossing, fitting));
  const lean = gap * crossing < width * 0.8 ? atan2(height * 0.6, gap) : 0;
  return Array.from({ length: food.count }, (_, i) => {
    const along = ((food.count - 1) / 2 - i) * gap;
    const stagger = (i % 2 ? 1 : -1) * random(2, 8) * sin(slant) ** 4;
    const [x, y] = [zone.x + along * cos(rowYaw), zone.y + along * sin(rowYaw) + stagger];
    return drop(stage, food.make(random), x, y, zone.yaw + slant + random(-0.07, 0.07), {
      roll: i ? -lean : 0,
      give: 0.07,
    });
  }).flat();
});

/** A layer that covers the room, with `onTop` of the pieces resting in its hollows. */
function cover(stage: Stage, food: Food, zone: Zone, onTop: number): Mesh[] {
  const { random } = stage;
  const spots =
    food.count === 1
      ? [[zone.x, zone.y]]
      : evenSpots(random, scaled(zone, 0.92), food.count - onTop);
  const floorZ = heightAt(stage, zone.x, zone.y);
  const below = spots.flatMap(([x, y]) => {
    const piece = move(
      food.make(random),
      x,
      y,
      0,
      food.count === 1 ? zone.yaw : roomiestYaw(stage, x, y),
    );
    add(stage, move(piece, 0, 0, floorZ - measure(piece).low[2] - 1.5));
    return piece;
  });
  return [
    ...below,
    ...spaceOut(stage, [{ ...food, count: onTop, give: 0.12, settle: 0.3 }], scaled(zone, 0.58)),
  ];
}

export const dotted = platter((stage, food, zone) => cover(stage, food, zone, 0));

export const piled = platter((stage, food, zone) =>
  cover(stage, food, zone, floor(food.count / 3)),
);

/** The direction in which a long piece at x, y would meet the least. */
function roomiestYaw(stage: Stage, x: number, y: number): number {
  const yaws = Array.from({ length: 12 }, () => stage.random(0, TAU));
  const crowding = yaws.map((yaw) =>
    [-50, -35, -20, 20, 35, 50].reduce(
      (sum, along) => sum + heightAt(stage, x + along * cos(yaw), y + along * sin(yaw)),
      0,
    ),
  );
  return yaws[crowding.indexOf(min(...crowding))];
}

/** A joint, with its slices leaning on the rest. */
export const carved = platter((stage, { joint, count }, zone) => {
  if (!joint) throw new Error('Only a joint can be carved');
  const first = stage.meshes.length;
  const yaw = stage.random(0.4, 0.52);
  // One slim joint would leave most of the frame empty, so a second lies behind it if there is room.
  const apart = joint.width * 0.54;
  for (const across of joint.width < 100 && zone.ry > 80 ? [apart, -apart] : [0])
    shingle(
      stage,
      joint,
      count,
      zone.x - across * (sin(yaw) + 0.1),
      zone.y + across * cos(yaw),
      yaw,
    );
  return stage.meshes.slice(first);
});

/** Everything turned together in the pan, with the main kept in sight. */
export function stirFried(
  stage: Stage,
  { vessel, vesselMeshes, main, mix }: Ingredients<'main'>,
): Arrangement {
  const before = stage.pile.slice();
  const zone = scaled(vessel.zone, 0.94);
  const onTop = min(12, floor(main.count / 2));
  heap(stage, [{ ...main, count: main.count - onTop }, ...mix], zone, 4, 8);
  spaceOut(stage, [{ ...main, count: onTop, give: 0.3 }], scaled(zone, 0.92));
  poolJuices(stage, vesselMeshes, before, [0xdca048, 0x8c4414]);
  return { crown: scaled(zone, 0.8), spread: [zone], spaced: true, tilt: 35 };
}
