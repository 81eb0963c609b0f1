import type { Food } from '../../foods/food';
import { layer } from '../../materials/families';
import { fbm, noise } from '../../math/noise';
import {
  atan2,
  cos,
  floor,
  lerp,
  max,
  min,
  PI,
  sin,
  smoothstep,
  sqrt,
  TAU,
} from '../../math/scalar';
import { fillWith, poolJuices } from '../../plating/liquids';
import { add, blurMap, drop, heightAt, readMap } from '../../plating/pile';
import { asGroup, heap, sizeOf, spaceOut } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, evenSpots, pointIn, reachIn, scaled, type Zone } from '../../plating/zone';
import type { Mesh } from '../../render/scene';
import type { Sauce } from '../../sauces/sauce';
import { type Piece, tube, vertex } from '../../shapes/mesh';
import { measure, move } from '../../shapes/transform';
import type { Arrangement, Ingredients, Layout } from '../layout';
import { shingle } from '../plated/fanned';

type Served = Ingredients<'main'>;

/** Sets each portion of the mix in its own place round the back, and returns what is left for the main. */
function setSides(stage: Stage, { vessel: { zone }, mix }: Served): Zone {
  if (mix.length === 0) return zone;
  const APART = 0.72;
  mix.forEach((food, i) => {
    // Off centre, since the main slants up to the right.
    const bearing =
      PI / 2 + 0.25 + (i - (mix.length - 1) / 2) * APART * (mix.length === 2 ? 1.3 : 1);
    const [x, y] = pointIn(zone, bearing, 0.66);
    // A generous helping is heaped; anything else is laid out as it would be alone.
    if (food.count > 24)
      heap(
        stage,
        [food],
        { ...disc(28, x, y), rx: 76 / sqrt(mix.length + 1), yaw: zone.yaw },
        3,
        14,
      );
    else asGroup(stage, food).put(x, y, zone.yaw + (bearing - PI / 2) * 0.8);
  });
  const [x, y] = pointIn(zone, -PI / 2, 0.33);
  return { ...zone, x, y, rx: zone.rx * 0.92, ry: zone.ry * 0.64 };
}

function topOf(piece: Piece): Zone {
  const { centre, size } = measure(piece);
  return { ...disc(size[1] * 0.33, centre[0], centre[1]), rx: size[0] * 0.35 };
}

/** Lays the bed and the sides, has `lay` put the main down, then sauces it or lets its juices run. */
const platter =
  (lay: (stage: Stage, food: Food, zone: Zone) => Mesh[]): Layout<'main'>['arrange'] =>
  (stage: Stage, served: Served): Arrangement => {
    const { vessel, vesselMeshes, base, main, sauce } = served;
    const room = setSides(stage, served);
    if (base) heap(stage, [base], scaled(room, 0.8), 4);
    const pan = sauce && vessel.fill;
    // In a pan of sauce the meat stands on a hidden floor, so that only its foot is under.
    if (pan)
      add(
        stage,
        tube(
          90,
          1,
          (angle, t) => {
            const [x, y] = pointIn(pan.zone, angle, t * 0.9);
            return vertex(x, y, pan.level - 5);
          },
          sauce.material,
        ),
      );
    const before = stage.pile.slice();
    const meat = lay(stage, main, room);
    if (pan) fillWith(stage, sauce, pan.level, pan.zone);
    const crown = { ...topOf(meat), yaw: room.yaw };
    if (sauce)
      spoonAcross(stage, sauce, main.crisp ? [] : meat, pan ? [] : vesselMeshes, before, crown);
    else if (!main.crisp) poolJuices(stage, vesselMeshes, before, [0xf0c070, 0xb86820]);
    // A few large pieces each get their own garnish, which would otherwise fall between them.
    const tops =
      meat.length > 4 ? [crown, crown] : meat.flatMap((mesh) => [topOf(mesh), topOf(mesh)]);
    return {
      crown,
      spread: [...tops, scaled(room, 0.85)],
      spaced: true,
      tilt: 38,
      propsOnPlate: main.count === 1,
    };
  };

/** A band of sauce along the middle of the meat, and a pool of it all round. */
function spoonAcross(
  stage: Stage,
  sauce: Sauce,
  meat: Mesh[],
  vessel: Mesh[],
  before: Float32Array,
  crown: Zone,
): void {
  const near = blurMap(
    stage.pile.map((height, i) => (height - before[i] > 2 ? 1 : 0)),
    11,
  );
  const band = { ...crown, rx: crown.rx * 1.5, ry: min(24, crown.ry * 0.5) };
  stage.coats.push((surface, mesh) => {
    const isMeat = meat.includes(mesh);
    if (mesh.staysClean || (!isMeat && !vessel.includes(mesh))) return;
    const { worldX: x, worldY: y } = surface;
    const depth = isMeat
      ? 1 - reachIn(band, x, y) + 0.7 * fbm(x / 13, y / 26, 4, 2) - 0.3 * surface.v
      : 3 * (readMap(near, x, y) * (1 + noise(x / 30, y / 30, 3)) - 0.1);
    if (depth < 0) return;
    surface.v = smoothstep(0, 1.5, depth);
    layer(
      surface,
      sauce.material,
      smoothstep(0, 0.06, depth) * lerp(0.7, 1, smoothstep(0, 0.4, depth)),
    );
    surface.bump += smoothstep(0, 0.25, depth);
  });
}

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
export function stirFried(stage: Stage, { vessel, vesselMeshes, main, mix }: Served): Arrangement {
  const before = stage.pile.slice();
  const zone = scaled(vessel.zone, 0.94);
  const onTop = min(12, floor(main.count / 2));
  heap(stage, [{ ...main, count: main.count - onTop }, ...mix], zone, 4, 8);
  spaceOut(stage, [{ ...main, count: onTop, give: 0.3 }], scaled(zone, 0.92));
  poolJuices(stage, vesselMeshes, before, [0xdca048, 0x8c4414]);
  return { crown: scaled(zone, 0.8), spread: [zone], spaced: true, tilt: 35 };
}
