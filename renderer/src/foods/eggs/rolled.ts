import { plain } from '../../materials/families';
import { grain, paint, stain } from '../../materials/surface';
import type { Random } from '../../math/random';
import { atan2, cos, gauss, GOLDEN_ANGLE, hypot, PI, sin, sqrt, TAU } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { cutJoint, type Joint } from '../../shapes/joint';
import { move, warp } from '../../shapes/transform';
import { setEgg } from './beaten';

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
    stain(surface, 0xfcd870, 0.45);
    const turns = hypot(y / 1.55, z) / 4.4 + 0.3 * grain(surface, 9, 2) + atan2(z, y) / TAU;
    const seam = gauss(sin(turns * PI) / 0.3) * (0.75 + 0.6 * grain(surface, 6));
    paint(surface, 0xb87c28, seam * 0.75);
    surface.bump = surface.bump * 0.4 - 0.5 * seam;
  },
};

const chorizo = plain([0x6c2810, 0x98441c, 0xb8642c], 0.4, 0.9, 0.3, 0.25);

const meltedJack = plain([0xf0dca0, 0xe8bc68], 0.3, 0.9, 0.7);
const avocado = plain([0xd4cc70, 0xa8b44c, 0x789830], 0.42, 0.4, 0.55);

const BURRITO: Joint = {
  length: 190,
  width: 60,
  height: 50,
  slice: 95,
  squareness: [2.6, 2.2],
  ends: 5,
  ragged: 0.7,
  crust: setEgg(0.5, 0.45),
  inside(surface) {
    const depth = surface.v + 1.5 * grain(surface, 8, 2);
    (depth < 4 ? setEgg(0) : depth < 8 ? meltedJack : chorizo)(surface);
    paint(surface, 0xa86c20, 0.5 * gauss((depth - 4) / 0.5));
  },
};

/** Cut on the slant, so that the filling faces up and towards -x. */
function burritoHalf(random: Random): Mesh[] {
  const inFace = (piece: Mesh, reach: number, bearing: number, proud: number): Mesh[] =>
    move(piece, -proud, 23 * reach * cos(bearing), 18 * reach * sin(bearing), 0, 0, random(0, TAU));
  const crumbs = Array.from({ length: 60 }, (_, i) =>
    inFace(
      chunk(random, 2.4, 3, 2.4, 1, 1.2, i % 5 ? chorizo : meltedJack),
      sqrt(i / 60) * 0.92,
      i * GOLDEN_ANGLE,
      random(-1, 1),
    ),
  );
  const slices = [0.3, 2.2, 4.2].map((bearing) =>
    inFace(chunk(random, 3, 6.5, 4.5, 0.7, 1.2, avocado), 0.52, bearing, 2),
  );
  return warp(
    [cutJoint(BURRITO, 0, 95, random(0, 99)), ...crumbs.flat(), ...slices.flat()],
    (x, y, z) => [x - 48 + z * 0.6 * (1 - x / 95), y, z],
  );
}

/** Both halves side by side, facing the camera. */
export const halvedBurrito = (random: Random): Mesh[] => [
  ...move(burritoHalf(random), -30, 6, 0, 1.38),
  ...move(burritoHalf(random), 32, -4, 0, 1.3),
];
