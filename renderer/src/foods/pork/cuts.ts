import { crumbed, fibrous, HERB_RUB } from '../../materials/cooked';
import { layer, plain, PORK, ROAST } from '../../materials/families';
import { barMark, scorch } from '../../materials/seared';
import { brighten, finish, grain, paint, ramp, specks, stain } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, cos, gauss, hypot, max, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh, Surface } from '../../render/scene';
import { halved } from '../../shapes/bits';
import type { Shape } from '../../shapes/cuts';
import { fleshy, slab } from '../../shapes/flesh';
import { solid } from '../../shapes/mesh';
import { sculpt } from '../../shapes/sculpt';
import { move, warp } from '../../shapes/transform';
import { streaky } from '../meat/sausages';

const bone = plain([0x9c6c3c, 0xd0b080], 0.55, 0.4, 0.2, 0.15);

/** Adds the golden rim of fat that runs round the far side of a chop. */
export const fatRimmed =
  (meat: Material): Material =>
  (surface) => {
    meat(surface);
    const rim = surface.w + 0.05 * grain(surface, 12, 2) - 0.83;
    const side = smoothstep(-22, -4, surface.y);
    ramp(
      surface,
      ROAST,
      0.4 + 0.3 * grain(surface, 6, 3) + 0.15 * surface.v,
      side * smoothstep(0, 0.03, rim) * 0.85,
    );
    paint(surface, 0x54260c, 0.5 * side * gauss(rim / 0.02));
    surface.bump -= 0.9 * side * gauss(rim / 0.025);
  };

/** The eye of the loin, with its rib curving along the near edge and out past the meat. */
export const ribChop: Shape = (random, material) => {
  const meat = slab([66, 44, 42, 50, 54, 50, 38, 42], 23, 0.7)(random, material);
  // prettier-ignore
  const rib = [[-20, -30, 0, 6], [10, -32, 1, 6], [42, -22, 2, 6.5], [68, -8, 2, 5], [94, 12, 1, 5]];
  const scorched: Material = (surface) => {
    bone(surface);
    ramp(
      surface,
      PORK,
      0.62 + 0.25 * grain(surface, 4, 2),
      smoothstep(-0.5, 0.5, 0.4 * grain(surface, 9, 3) + (64 - surface.x) / 22),
    );
  };
  return move(
    [
      meat,
      warp(sculpt([rib], 4, 0.9, fleshy(random, 0.3), scorched), (x, y, z) => [x, y, z * 1.4]),
    ].flat(),
    -12,
  );
};

/** One rib cut from the rack: glazed on top, pale at the cut sides, with the bone showing at each end. */
export const spareRib: Shape = (random, material) => {
  const roughen = fleshy(random, 1);
  const torn = fibrous([0xc89470, 0xa86848, 0x7c3c20], 0.45);
  const meat = solid(54, 14, 14, 0.5, 0.8, roughen, (surface) => {
    material(surface);
    layer(
      surface,
      torn,
      smoothstep(0.55, 0.25, surface.u + 0.3 * grain(surface, 7, 2)) *
        smoothstep(46, 40, abs(surface.x)),
    );
  });
  const rib = solid(64, 5.5, 3.6, 0.8, 1, null, bone);
  return warp([meat, ...move(rib, 0, 0, -3)], (x, y, z) => [
    x,
    y + (x * x) / 700,
    z - (x * x) / 330,
  ]);
};

/** Puffed skin: small bubbles, each browner at its crown. */
export const crackling: Material = (surface) => {
  const bubble = findCell(
    surface.x / 2.6 + 0.4 * grain(surface, 3),
    (surface.y + surface.z * 0.6) / 2.6,
  );
  ramp(
    surface,
    ROAST,
    0.56 +
      0.2 * grain(surface, 13, 3) -
      0.28 * (bubble.id - 0.5) * (1 - bubble.distance) +
      0.1 * surface.v,
  );
  surface.bump = -0.9 * bubble.distance ** 2 * bubble.id + 0.35 * grain(surface, 4, 2);
  finish(surface, 0.42, 0.65, 0.3);
};

/** Paints the alternating lean and fat of belly, `depth` mm under its skin. */
export function bellyLayers(surface: Surface, depth: number): void {
  const fat = smoothstep(-0.1, 0.4, sin((depth + 2 * grain(surface, 14, 2)) / 1.9 - 1));
  ramp(surface, [0xd0a474, 0xb8844c], 0.5 + 0.6 * grain(surface, 2.5, 2));
  paint(surface, 0xe4c48c, fat);
  surface.bump = 0.25 * (1 - fat) * grain(surface, 1.2, 2) - 0.3 * fat;
  finish(surface, 0.38, 0.5 + 0.4 * fat, 0.4 + 0.3 * fat);
}

export const roastBelly: Material = (surface) => {
  const depth = 16 - surface.z;
  // Uneven, roasted layers; level, pale ones look like cake.
  bellyLayers(surface, depth * 0.85 + 2 + 2.2 * sin(surface.seed) + 2.5 * grain(surface, 17, 2));
  stain(surface, 0xe0a884, 0.4 + 0.4 * grain(surface, 6, 3));
  paint(surface, 0x60280e, 0.9 * smoothstep(20, 30, depth + 6 * grain(surface, 7, 3)));
  layer(surface, crackling, smoothstep(7.5, 6.5, depth + 2 * grain(surface, 4)));
};

export const bellyCube: Shape = (random, material) =>
  solid(random(17, 21), random(11, 14), 16, 0.3, 0.7, fleshy(random, 0.85), material);

const renderedBelly = streaky([0xb87448, 0x944820, 0x5c240c], [0xf0d8ac, 0xe0b068, 0xa86420]);

/** A slice off the grill, browned across lean and fat alike. */
export const grilledBelly: Material = (surface) => {
  renderedBelly(surface);
  const edge = max(abs(surface.v), abs(surface.w)) ** 6;
  const heat = -0.14 + 0.15 * sin(surface.seed * 3) + 0.6 * grain(surface, 9, 3) + 0.55 * edge;
  scorch(surface, heat + 0.55 * barMark(surface));
};

const sausageMeat = plain([0x9c6838, 0xc09460], 0.42, 0.8, 0.3, 0.5);
const eggWhite = plain([0xd8ccb4, 0xe0d8c4], 0.35, 0.5, 0.7, 0.01);
const eggCrumb = crumbed(0.58);

/** Fudgy at the centre, and paler towards the white, where `out` is 1. */
function yolk(surface: Surface, out: number): void {
  ramp(surface, [0xc87410, 0xdc9820, 0xe4bc58], out ** 2 + 0.3 * grain(surface, 4, 2));
  surface.bump = 0.3 * grain(surface, 3, 2) - 0.6 * gauss((out - 1) / 0.08);
  finish(surface, 0.36, 1 - 0.7 * out, 0.5);
}

export const scotchEggHalf = (random: Random): Mesh =>
  halved(
    random,
    39,
    31,
    27,
    0.08,
    (x, y) =>
      0.5 * noise(x / 6, y / 6) +
      1.3 * smoothstep(0.5, 1, hypot(x / 39, y / 31)) * noise(x / 3, y / 3),
    (surface) => {
      if (surface.u < 0.5 || surface.v + 0.04 * grain(surface, 2) > 0.93) return eggCrumb(surface);
      const inYolk =
        hypot(surface.x + 3 * sin(surface.seed), surface.y - 2 * cos(surface.seed)) / 14;
      if (inYolk + 0.05 * grain(surface, 6) < 1) return yolk(surface, inYolk);
      if (surface.v + 0.05 * grain(surface, 12, 2) < 0.66) return eggWhite(surface);
      sausageMeat(surface);
      brighten(surface, 1 + 0.25 * grain(surface, 1.8, 2));
      specks(surface, ...HERB_RUB);
    },
  );
