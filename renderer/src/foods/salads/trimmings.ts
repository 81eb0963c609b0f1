import { plain, vegetable } from '../../materials/families';
import {
  blackPepper,
  brighten,
  finish,
  grain,
  paint,
  ramp,
  specks,
  stain,
} from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, min, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Surface } from '../../render/scene';
import { chunk } from '../../shapes/bits';
import { cube, patty, type Shape } from '../../shapes/cuts';
import { type Piece, solid, vertex } from '../../shapes/mesh';
import { studded } from '../../shapes/studded';
import { meshesOf, move } from '../../shapes/transform';

const cookedYolk = plain([0xecb838, 0xf0cc60], 0.75, 0.05, 0.4, 0.2);
const cookedWhite = plain([0xece0c4, 0xf4ecd4], 0.35, 0.4, 0.6, 0.04);

/** Firm white, with yolk wherever `isYolk` says. */
export const boiledEgg =
  (isYolk: (surface: Surface) => boolean): Material =>
  (surface) =>
    isYolk(surface) ? cookedYolk(surface) : cookedWhite(surface);

export const freshCheese = plain([0xe4d8b8, 0xeee4cc], 0.4, 0.5, 0.6, 0.16);

export const rareBeef: Material = (surface) => {
  const under = (1 - surface.w) * 1.9 + 0.1 * grain(surface, 5, 2);
  const fibre = noise(surface.x / 1.1, surface.y / 3.5, surface.seed);
  ramp(surface, [0x40200e, 0x684020, 0x9c7450, 0xac7c60, 0xb86c5c, 0xb4584c], under + 0.04 * fibre);
  brighten(surface, 1 + 0.08 * fibre + 0.08 * grain(surface, 4));
  surface.bump = 0.14 * fibre + 0.25 * grain(surface, 3, 2);
  finish(surface, 0.38, 0.75, 0.35);
  blackPepper(surface, 0.08);
};

/** A slice off a steak, lying on its face. Its w is 1 at the crust and falls inwards. */
export const steakSlice: Shape = (random, material) => {
  const [rx, seed] = [random(34, 42), random(0, 99)];
  return solid(
    rx,
    14,
    3.2,
    0.5,
    0.6,
    (x, y, z, _nx, _ny, nz) => {
      const inset = min(14 - abs(y), rx - abs(x));
      const across = y * sqrt(1 - 0.55 * (x / rx) ** 4) * (1 + 0.14 * noise(x / 14, seed, y / 9));
      return vertex(
        x + 2 * noise(y / 7, seed),
        across + (x * x) / 380,
        z + 0.9 * noise(x / 12 + seed, y / 10),
        nz,
        0,
        1 - inset / 22,
      );
    },
    material,
  );
};

export function crustedGoatCheese(random: Random): Piece {
  const [round] = meshesOf(patty(50, 19, 0.5, 1)(random, freshCheese));
  const toasted = plain([0x8c5024, 0xc08c48, 0xdcb878], 0.55, 0.25, 0.3);
  return studded(random, round, 330, () => cube(random(2.5, 5))(random, toasted));
}

/** A ragged length of cucumber, rolled at random so that some show skin and some seeds. */
export function smashedCucumber(random: Random): Piece {
  const flesh = vegetable([0xd4dca0, 0xc4d88c, 0x90b450], [0x285018, 0x487824], 0.76, 0.04);
  const piece = chunk(random, random(10, 15), 10.5, 7.5, 0.4, 2.4, (surface) => {
    surface.w = 0.42 + surface.y / 24 + surface.z / 24;
    flesh(surface);
    stain(surface, 0xe0b868, 0.6 * smoothstep(0.2, -0.5, surface.v));
  });
  return move(piece, 0, 0, 0, 0, 0, random(-1.4, 0.9));
}

export const meltedLeek: Material = (surface) => {
  const shade = 0.5 + 0.45 * sin(surface.seed) + 0.2 * grain(surface, 6);
  ramp(surface, [0x80903c, 0xb4b05c, 0xd8c47c], shade);
  const cream = smoothstep(-0.6, 0.6, noise(surface.worldX / 14, surface.worldY / 14));
  paint(surface, 0xe8d8a0, 0.7 * cream);
  surface.bump = 0.1 * grain(surface, 3);
  finish(surface, 0.28, 1.2, 0.8);
};

/** Each fleck is scallion or ginger, wilted in hot oil. */
export const scallionRelish: Material = (surface) => {
  ramp(surface, [0x306014, 0x588820, 0x94a834, 0xd8b848], 0.45 + 0.55 * sin(surface.seed));
  finish(surface, 0.26, 1.3, 0.6);
};

export const salami: Material = (surface) => {
  ramp(surface, [0x943424, 0xbc5c44], 0.5 + grain(surface, 3, 2));
  surface.bump = 0.1 * grain(surface, 1.6);
  finish(surface, 0.36, 0.7, 0.4);
  specks(surface, 0xecc8b0, 3.2, 1.4, 0.7, 0);
};

export const artichoke: Material = (surface) => {
  const leaves = sin(surface.v * 24 + 3 * grain(surface, 8));
  ramp(
    surface,
    [0xe0d49c, 0xc8bc78, 0x9c9450, 0x7c6848],
    0.3 + 0.25 * surface.w + 0.25 * leaves * smoothstep(-0.6, 0, surface.w),
  );
  surface.bump = 0.3 * leaves;
  finish(surface, 0.36, 0.8, 0.5);
};

export const rawFennel = vegetable([0xe8e8cc, 0xdce4b8], [0xb4cc80, 0xccdca0], 0.8);
export const rawCucumber = vegetable([0xd4dca4, 0xc0d48c, 0x88b04c], [0x1c4412, 0x386820], 0.8);
