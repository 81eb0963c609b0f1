import { layer, plain } from '../../materials/families';
import { meltedCheese } from '../../materials/ingredients';
import { blackPepper, brighten, grain, paint } from '../../materials/surface';
import { stoneware } from '../../materials/tableware';
import { fbm, findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, atan2, cos, gauss, hypot, PI, sin, smoothstep, spline, TAU } from '../../math/scalar';
import { GLAZES } from '../../plating/look';
import type { Mesh } from '../../render/scene';
import { cutJoint, type Joint } from '../../shapes/joint';
import { tube, vertex } from '../../shapes/mesh';
import { type Round, wavy } from '../../shapes/round';
import { warp } from '../../shapes/transform';
import { lathe } from '../../vessels/round';
import { CHEDDAR_SHREDS } from '../breads/buns';
import { halfMoon } from '../breads/slabs';
import { eggBake, eggCrumb, type Fleck, flecked, setEgg } from './beaten';
import { addYolk, eggWhite } from './whole';

const BACON_BITS: Fleck = [0x943c20, 11, 3.4, 0.55];
const HERBS: Fleck = [0x44641e, 7, 1.8, 0.45];
const SWEET_PEPPER: Fleck = [0xc43c18, 11, 2.8, 0.5];

/** Grilled cheese in patches over the top of a bake. */
const underCheese = (bake: Round, cover: number): Round => ({
  ...bake,
  crust(surface) {
    bake.crust(surface);
    const { u, v, w } = surface;
    const cheese = smoothstep(0, 0.25, grain(surface, 14, 3) + cover) * smoothstep(3, 12, w);
    [surface.u, surface.v] = [0, 1];
    layer(surface, meltedCheese, cheese * 0.85);
    [surface.u, surface.v] = [u, v];
  },
});

export const QUICHE_LORRAINE = underCheese(eggBake(104, 28, 0.5, [BACON_BITS]), 0.05);

export const SAUSAGE_CASSEROLE = underCheese(
  eggBake(110, 32, 0.4, [
    [0x80502c, 12, 4.6, 0.7],
    [0x587828, 12, 2.8, 0.45],
  ]),
  0.15,
);

export const EGG_MUFFIN: Round = {
  ...eggBake(35, 33, 0.55, []),
  tuck: 0,
  shoulder: 8,
  step: 0.55,
  waist: (down) => 9 * down,
  outline: wavy(0.05, 2),
  crust: flecked(setEgg(0.62), [
    CHEDDAR_SHREDS,
    [0x35521c, 12, 4, 0.55],
    [0xc87464, 14, 4.2, 0.6],
    SWEET_PEPPER,
  ]),
  inside: flecked(eggCrumb, [[0x35521c, 12, 3.6, 0.5], [0xc87464, 13, 4.2, 0.6], SWEET_PEPPER]),
};

export const MASALA_OMELETTE: Round = {
  radius: 104,
  height: 7,
  shoulder: 7,
  ragged: 1,
  outline: (angle, seed) => halfMoon(angle, seed) * wavy(0.03, 9)(angle, seed),
  // The upper half stops short of the lower one.
  relief: (x, y, fromEdge, seed) =>
    smoothstep(0, 2.5, 95 - hypot(x, y - 42) + 7 * fbm(x / 18, y / 18, seed, 3)) *
    smoothstep(-4, 8, fromEdge) *
    (8 + 3 * noise(x / 16 + seed, y / 16)),
  crust: flecked(setEgg(0.85, 0.6), [[0x904858, 10, 2, 0.5], HERBS, [0xcc4424, 14, 2.8, 0.5]]),
};

/** It fills a deep bowl and billows over the rim. */
export const STEAMED_EGG: Round = {
  radius: 79,
  height: 76,
  shoulder: 44,
  tuck: 0,
  ragged: 2.2,
  waist: (down) => 46 * down,
  relief: (x, y, fromEdge, seed) =>
    smoothstep(0, 10, fromEdge) * (8 + 9 * abs(noise(x / 27 + seed, y / 27)) ** 0.7),
  crust: flecked(setEgg(0, 0.8), [[0x6c9030, 14, 1.8, 0.35]]),
};

const steamedPork = flecked(plain([0xb49474, 0xccb08c, 0xdcc49c], 0.45, 0.5, 0.4, 0.25), [
  [0xe4d8c0, 4.5, 1.1, 0.5],
  [0x3c2818, 7, 1.9, 0.5],
]);

export const EGG_MEATLOAF: Round = {
  radius: 84,
  height: 32,
  shoulder: 4,
  tuck: 3,
  ragged: 0.6,
  relief: (x, y, _fromEdge, seed) => 1.2 * noise(x / 13 + seed, y / 13),
  crust(surface) {
    steamedPork(surface);
    const glaze = plain([0xecb430, 0xe49c1c], 0.36, 0.6, 0.5, 0.07);
    layer(surface, glaze, smoothstep(27.5, 29, surface.z + 2.5 * grain(surface, 8, 2)));
    blackPepper(surface, 0.1);
  },
  inside(surface) {
    steamedPork(surface);
    paint(surface, 0xe8a824, smoothstep(3.2, 2.4, surface.v) * smoothstep(26, 28, surface.z));
  },
};

export const TAMAGOYAKI: Joint = {
  length: 165,
  width: 58,
  height: 38,
  slice: 18,
  squareness: [3.4, 3],
  ends: 16,
  ragged: 0.35,
  crust: setEgg(0.42, 0.5),
  inside(surface) {
    const { y, z } = surface;
    setEgg(0, 0.5)(surface);
    const turns = hypot(y / 1.55, z) / 4.4 + 0.3 * grain(surface, 9, 2) + atan2(z, y) / TAU;
    const seam = gauss(sin(turns * PI) / 0.3) * (0.75 + 0.6 * grain(surface, 6));
    paint(surface, 0xb87c28, seam * 0.75);
    surface.bump = surface.bump * 0.4 - 0.5 * seam;
  },
};

const chorizo = plain([0x7c2810, 0xa8441c, 0xc46428], 0.4, 0.9, 0.3, 0.5);

const BURRITO: Joint = {
  length: 200,
  width: 62,
  height: 52,
  slice: 100,
  squareness: [2.6, 2.2],
  ends: 5,
  ragged: 0.5,
  crust: setEgg(0.5, 0.45),
  inside(surface) {
    const lump = findCell(surface.y / 5, surface.z / 5);
    chorizo(surface);
    brighten(surface, 1.15 - 0.6 * lump.distance);
    surface.bump += 1.8 * (0.5 - lump.distance);
    const avocado = 9.5 - hypot((surface.y - 6) / 1.3, surface.z + 4) + 3 * grain(surface, 10);
    layer(surface, plain([0xd0cc68, 0x90ac3c], 0.42, 0.4, 0.55), smoothstep(0, 0.6, avocado));
    const depth = surface.v + 2.5 * grain(surface, 8, 2);
    layer(surface, plain([0xf0e0b0, 0xe8c880], 0.3, 0.9, 0.7), smoothstep(8.5, 7.5, depth));
    layer(surface, setEgg(0), smoothstep(5, 4.4, surface.v));
    paint(surface, 0xa86c20, 0.5 * gauss((surface.v - 4.8) / 0.5));
  },
};

/** Cut on the slant, so that the filling faces up and towards +x. */
export const burritoHalf = (random: Random): Mesh =>
  warp(cutJoint(BURRITO, -100, 0, random(0, 99)), (x, y, z) => [
    x + 50 - z * 0.65 * (1 + x / 100),
    y,
    z,
  ]);

const shell = plain([0xc89464, 0xd8a878], 0.55, 0.1, 0.3, 0.03);
const eggCup = stoneware({ body: GLAZES.white, rim: 0x94764f }, 24.5);

/** In its cup, with the top sliced off. */
export function softBoiledEgg(random: Random): Mesh[] {
  const seed = random(0, 99);
  // prettier-ignore
  const [cup, egg] = [
    [[0, 20], [15, 24], [22, 38], [23, 42], [24.5, 41], [23, 30], [16, 17], [9, 11], [11, 6], [19, 2], [19, 0]],
    [[0, 62], [6, 62], [11, 62.5], [13.5, 64], [17.5, 64.5], [18.6, 64.5], [20.5, 58], [22, 48], [21.5, 38], [16, 27]],
  ];
  const opened = tube(
    150,
    90,
    (angle, t) => {
      const r = spline(egg, t, 0);
      const jagged = 1.8 * noise(cos(angle) * 5, sin(angle) * 5, seed) * gauss((t - 0.55) / 0.08);
      return vertex(r * cos(angle), r * sin(angle), spline(egg, t, 1) + jagged, t);
    },
    (surface) => {
      if (surface.u > 0.52) return shell(surface);
      eggWhite(surface);
      // The yolk is painted at the size of a fried egg's, which is a little wider.
      [surface.x, surface.y] = [surface.x * 1.2, surface.y * 1.2];
      addYolk(surface);
    },
  );
  return [lathe(cup, eggCup, 0.3), opened];
}
