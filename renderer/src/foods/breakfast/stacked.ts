import { cooked, crumbed, HERB_RUB } from '../../materials/cooked';
import { ovenCrust } from '../../materials/dough';
import { layer, plain, PORK } from '../../materials/families';
import { scorch } from '../../materials/seared';
import { finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { cos, gauss, hypot, max, sin, smoothstep, spline, TAU } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { chunk, halved } from '../../shapes/bits';
import { patty } from '../../shapes/cuts';
import { type Piece, tube, vertex } from '../../shapes/mesh';
import { oblong, type Round, wavy, wholeRound } from '../../shapes/round';
import { meshesOf, move, warp } from '../../shapes/transform';
import { CHAFFLE, flatbread, TOASTED_ROUND } from '../breads/griddle';
import { addYolk, eggWhite, FRIED_EGG, POACHED_EGG } from '../eggs/whole';
import { ham } from '../meat/sausages';
import { friedHam } from '../pork/ham';

// Breakfasts that are built in layers. Each is modelled whole, so that nothing perches.

const layerAt = (random: Random, round: Round, z: number): Mesh[] =>
  move(wholeRound(round, random(0, 99)), random(-2, 2), random(-2, 2), z, random(0, TAU));

/** Lets whatever reaches past `radius` hang down. */
const drooping = (piece: Piece, radius: number, fall: number): Mesh[] =>
  warp(meshesOf(piece), (x, y, z) => [x, y, z - fall * (max(0, hypot(x, y) - radius) / 10) ** 1.6]);

const hollandaise = plain([0xf0cc58, 0xecbc40], 0.26, 0.9, 0.7, 0.01);

/** Sauce over a poached egg: it follows the egg, then runs on in tongues. */
function blanket(random: Random): Mesh {
  const seed = random(0, 99);
  // prettier-ignore
  const profile = [[0, 51], [12, 49.5], [22, 44.5], [30, 37], [35, 28], [42, 24.5], [48, 20], [50, 10], [51, 2], [60, 0.5]];
  return tube(
    240,
    70,
    (angle, t) => {
      const tongue = smoothstep(0.05, 0.5, noise(cos(angle) * 2.4 + seed, sin(angle) * 2.4));
      const along = t * (0.31 + 0.62 * tongue ** 2 + 0.1 * noise(cos(angle) + seed, sin(angle), 5));
      const edge = 2.5 * smoothstep(0.93, 1, t);
      const r = max(0, spline(profile, along, 0) - edge * 0.6);
      const [x, y] = [r * cos(angle), r * sin(angle)];
      return vertex(x, y, spline(profile, along, 1) - edge + 0.9 * noise(x / 12, y / 12, seed));
    },
    hollandaise,
  );
}

export const eggBenedict = (random: Random): Mesh[] => [
  ...layerAt(random, { ...TOASTED_ROUND, radius: 44, crust: ovenCrust(0.6, 0, 0.2) }, 0),
  ...[15, 18].flatMap((z) =>
    drooping(layerAt(random, flatbread(47, 2.5, friedHam, wavy(0.16, 2.4)), z - 1), 38, 3),
  ),
  ...move(wholeRound({ ...POACHED_EGG, outline: wavy(0.07) }, random(0, 99)), 0, 0, 21),
  blanket(random),
];

export const sausagePatty = cooked({ colours: PORK, level: 0.6, char: 0.15, rub: [HERB_RUB] });

const meltedSwiss = plain([0xecd488, 0xf0e0a8], 0.3, 0.8, 0.8, 0.02);

export const breakfastSandwich = (random: Random): Mesh[] => [
  ...layerAt(random, CHAFFLE, 0),
  ...move(patty(104, 15, 0, 1.8)(random, sausagePatty), 0, 0, 19),
  ...drooping(layerAt(random, flatbread(45, 2, meltedSwiss, oblong(1, 7)), 26), 47, 6),
  ...drooping(layerAt(random, { ...FRIED_EGG, radius: 52, height: 8, shoulder: 5 }, 30), 42, 1.5),
  ...layerAt(random, CHAFFLE, 41),
];

const cheeseCrisp = flatbread(
  57,
  2,
  crumbed(0.4),
  (angle, seed) => wavy(0.08)(angle, seed) * wavy(0.05, 10)(angle, seed),
);

const salsa = plain([0x9c2810, 0xbc3c18, 0xd05c28], 0.3, 1, 0.6, 0.25);
const serrano = plain([0x44641c, 0x6c8c2c], 0.3, 1, 0.5);

/** A fried egg on a crisp of cheese, with salsa spooned round the yolk. */
export function huevoRanchero(random: Random): Mesh[] {
  const spoonfuls = Array.from({ length: 130 }, (_, i) => {
    const [bearing, reach] = [random(0.2, 4.3), random(23, 36)];
    const size = i % 9 ? random(2.5, 5.5) : 2;
    const lump = chunk(random, size * 1.2, size, size * 0.5, 0.9, 1, i % 9 ? salsa : serrano, 1);
    return move(
      lump,
      reach * cos(bearing),
      reach * sin(bearing),
      random(9.5, 12) + (i % 9 ? 0 : 3),
      random(0, TAU),
    );
  });
  return [
    ...layerAt(random, cheeseCrisp, 0),
    ...layerAt(random, { ...FRIED_EGG, radius: 43 }, 3),
    ...spoonfuls.flat(),
  ];
}

const AVOCADO_FLESH = [0x2c2c14, 0x587420, 0x94ac3c, 0xc4c860, 0xd8cc78];

/** 1 at the edge of the hollow that holds the egg. */
const hollowAt = (x: number, y: number): number =>
  hypot((x - 2) / 30, y / 25) + 0.07 * noise(x / 9, y / 9);

/** The neck points to +x, and the yolk lies `NECK` mm the other way. */
export function avocadoEgg(random: Random): Mesh[] {
  const NECK = 8;
  const face = (x: number, y: number): number =>
    0.5 * noise(x / 9, y / 9) -
    1.4 * gauss((hollowAt(x + NECK, y) - 1) / 0.07) +
    6 * max(0, 1 - (hypot(x + NECK, y) / 16) ** 2.2) ** 0.7;
  const half = halved(random, 52, 37, 28, 0.24, face, (surface) => {
    if (surface.u < 0.5) return plain([0x20200f, 0x38381a], 0.5, 0.3, 0, 0.45)(surface);
    ramp(surface, AVOCADO_FLESH, (1 - surface.v) * 4.2 + 0.08 * grain(surface, 4, 2));
    scorch(surface, 0.4 * grain(surface, 9, 3) - 0.22);
    surface.bump = 0.12 * grain(surface, 2.6, 2);
    finish(surface, 0.45, 0.35, 0.45);
    surface.x += NECK;
    const hollow = hollowAt(surface.x, surface.y);
    layer(surface, eggWhite, smoothstep(1.02, 0.97, hollow));
    paint(surface, 0xa88030, 0.5 * gauss((hollow - 1) / 0.04));
    addYolk(surface);
  });
  return [half];
}

/** Ham and cheese wound together round a spear of pickle. The inner layers show at the ends. */
export function hamRollUp(random: Random): Mesh[] {
  const sleeve = (radius: number, length: number, material: Material): Mesh[] => {
    const round = {
      radius,
      height: length,
      shoulder: 1.6,
      tuck: 0,
      ragged: 0.5,
      outline: wavy(0.12),
      crust: material,
    };
    return [warp(wholeRound(round, random(0, 99)), (x, y, z) => [z - length / 2, -y, x * 0.88])];
  };
  return [
    ...sleeve(16, 96, friedHam),
    ...sleeve(13.5, 101, meltedSwiss),
    ...sleeve(10.5, 103, ham),
    ...sleeve(8.5, 106, meltedSwiss),
    ...sleeve(5.5, 118, plain([0x5c6824, 0x94983c], 0.3, 1, 0.6, 0.15)),
  ];
}
