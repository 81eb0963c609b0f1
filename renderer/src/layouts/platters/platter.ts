import type { Food } from '../../foods/food';
import { layer } from '../../materials/families';
import { fbm, noise } from '../../math/noise';
import { lerp, min, PI, smoothstep, sqrt } from '../../math/scalar';
import { fillWith, poolJuices } from '../../plating/liquids';
import { add, blurMap, readMap } from '../../plating/pile';
import { asGroup, heap } from '../../plating/placing';
import type { Stage } from '../../plating/stage';
import { disc, pointIn, reachIn, scaled, type Zone } from '../../plating/zone';
import type { Mesh } from '../../render/scene';
import type { Sauce } from '../../sauces/sauce';
import { type Piece, tube, vertex } from '../../shapes/mesh';
import { measure } from '../../shapes/transform';
import type { Arrangement, Ingredients, Layout } from '../layout';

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
export const platter =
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
