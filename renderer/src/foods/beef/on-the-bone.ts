import { cooked, crumbed, HERB_RUB, PAPRIKA_RUB } from '../../materials/cooked';
import { BEEF, layer, plain, PORK } from '../../materials/families';
import { grain, paint, ramp } from '../../materials/surface';
import { findCell, noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, gauss, max, sin, smoothstep } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { fleshy, slab } from '../../shapes/flesh';
import { type Piece, solid } from '../../shapes/mesh';
import { turned } from '../../shapes/produce';
import { sculpt } from '../../shapes/sculpt';
import { move } from '../../shapes/transform';
import { STEAK } from '../meat/steak';
import { fatRimmed } from '../pork/cuts';
import { braised, CUMIN_RUB, roastLamb } from './crusts';

const bone = plain([0xb08c5c, 0xdcc8a0], 0.55, 0.35, 0.2, 0.15);

/** A loin chop: two eyes of meat either side of a T of bone, inside a rim of fat. */
export const loinChop = (random: Random): Piece =>
  slab(
    [50, 30, 30, 39, 37, 39, 31, 30],
    25,
    0.8,
  )(random, (surface) => {
    fatRimmed(cooked({ colours: BEEF, level: 0.42, char: 0.25, rub: [HERB_RUB] }))(surface);
    const { x, y } = surface;
    const width = 1.3 + 6 * smoothstep(-14, -36, x) ** 2;
    const onBone =
      smoothstep(0.8, -0.4, abs(y + 5 + x * 0.12) - width + grain(surface, 5, 2)) *
      smoothstep(22, 14, x);
    ramp(surface, PORK, 0.2 + 0.35 * grain(surface, 5, 3), onBone * 0.9);
    surface.bump += 1.2 * onBone;
  });

/** A slice of shank: lobes of meat round a ring of bone with its marrow. */
export function shank(random: Random): Mesh[] {
  const meat = slab(
    [48, 44, 47, 43, 49, 44, 46],
    32,
    1.2,
  )(random, (surface) => {
    const lobes = findCell(
      surface.x / 34 + surface.seed + 0.2 * grain(surface, 14),
      surface.y / 34,
    );
    const seam = smoothstep(0.09, 0, lobes.border);
    cooked({ colours: BEEF, level: 0.44 + 0.3 * seam, char: 0.2, wet: 1 })(surface);
    surface.bump -= 2.4 * seam;
  });
  // prettier-ignore
  const profile = [[0, 19], [6, 19.5], [10, 19], [11.5, 23], [14, 24], [16.5, 23], [17, 16], [17, 4]];
  const ring = turned(random, profile, (surface) => {
    bone(surface);
    ramp(surface, PORK, 0.55 + 0.4 * grain(surface, 4, 3), smoothstep(0.4, 0.3, surface.v));
  });
  return [meat, ...move(ring, 7, 3, 3)].flat();
}

/** Green crumbs pressed on with mustard. */
const herbCrust: Material = (surface) => {
  crumbed(0.34)(surface);
  ramp(
    surface,
    [0x94983c, 0x647428, 0x3c5018],
    0.5 + 0.9 * grain(surface, 1.6, 2),
    0.72 + 0.35 * grain(surface, 9, 2),
  );
};

/** One rib cut from a rack, lying on its side: a pink eye, crusted along the far edge, and a bare bone. */
export function cutlet(random: Random): Mesh[] {
  const eye = slab(
    [45, 22, 25, 29, 30, 27, 22, 19],
    20,
    0.35,
  )(random, (surface) => {
    const reach = surface.w + 0.04 * grain(surface, 5, 2);
    const crusted = smoothstep(-14, -6, surface.y);
    surface.v = (0.95 - reach) * 19 * smoothstep(40, 14, surface.x) + 1;
    // The steak's face is drawn across y and z.
    [surface.z, surface.x] = [surface.x, surface.z];
    STEAK.inside(surface);
    [surface.z, surface.x] = [surface.x, surface.z];
    paint(surface, 0xd8b890, 0.8 * crusted * gauss((reach - 0.74) / 0.06));
    surface.v = 0;
    layer(surface, roastLamb, smoothstep(0.88, 0.93, reach));
    layer(surface, herbCrust, crusted * smoothstep(0.79, 0.83, reach));
  });
  // prettier-ignore
  const rib = [[4, -16, -2, 4], [34, -8, 0, 4.4], [62, -6, 1, 3.6], [92, -11, 2, 3.9]];
  return move([eye, sculpt([rib], 3, 0.8, fleshy(random, 0.25), bone)].flat(), -28);
}

/** A boned shoulder, slashed and roasted until the slashes gape. */
export function slashedShoulder(random: Random): Mesh {
  const slash = (x: number, y: number): number =>
    gauss(sin((x + y * 0.5 + 5 * noise(x / 30, y / 30)) / 10) / 0.24);
  return solid(
    78,
    54,
    30,
    0.92,
    0.7,
    fleshy(random, 1.7, (x, y) => -6 * slash(x, y)),
    (surface) => {
      cooked({ colours: PORK, level: 0.66, char: 0.35, rub: [PAPRIKA_RUB, CUMIN_RUB] })(surface);
      layer(
        surface,
        braised(BEEF, 0.3),
        max(slash(surface.x, surface.y) * 0.8, smoothstep(0.3, 0.1, surface.u)),
      );
    },
  );
}
