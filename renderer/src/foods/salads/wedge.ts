import { brighten, finish, grain, ramp, stain } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, clamp, cos, hypot, max, PI, sin, sqrt } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import type { Sauce } from '../../sauces/sauce';
import { tube, vertex } from '../../shapes/mesh';
import { warp } from '../../shapes/transform';
import type { Food } from '../food';

const RADIUS = 72;
const LEAVES = 17;
/** Radians from straight down to each cut face. */
const HALF_SPREAD = 1.02;

/** Reads u = 1 on a leaf's cut edge, and w = 0 at the heart to 1 for the outermost. */
const iceberg: Material = (surface) => {
  const outward = surface.w ** 2.6 * 0.85 + 0.22 * grain(surface, 16, 2) + 0.1 * (1 - surface.u);
  ramp(surface, [0xf0f0b8, 0xdce89c, 0xbcd878, 0x88b448], outward);
  surface.bump = 0.5 * abs(grain(surface, 7, 2));
  finish(surface, 0.34, 0.7, 0.85);
};

/** One leaf: part of a shell round the heart. Leaves of one `head` crumple alike, so they nest. */
function headLeaf(random: Random, out: number, head: number): Mesh {
  const seed = random(0, 99);
  return tube(
    70,
    50 + 130 * out,
    (angle, t) => {
      const [across, side] = [cos(angle), clamp(4 * sin(angle), -1, 1)];
      const [along, girth] = [-cos(t * PI), sin(t * PI)];
      const turn = across * (HALF_SPREAD + (0.02 + 0.07 * out ** 4) * noise(t * 9, seed, across));
      const crumple =
        5.5 * noise(t * 6 + head, turn * 2, out * 3) +
        (2.4 + 2.5 * out ** 6) * noise(t * 22 * out, turn * 4, seed);
      const r = RADIUS * out + crumple * sqrt(out) + side * (2.3 - 1.2 * out ** 2);
      return vertex(r * along, r * girth * sin(turn), -r * girth * cos(turn), across ** 8, 0, out);
    },
    iceberg,
  );
}

/** A ladleful lying over the ridge, with tongues running down both cut faces. */
function ladleful(random: Random, dressing: Sauce): Mesh {
  const seed = random(0, 99);
  return tube(
    220,
    40,
    (angle, t) => {
      const tongue = abs(sin(cos(angle) * 4 + seed)) ** 0.7 * sin(angle) ** 2;
      const reach = sin((t * PI) / 2);
      const [x, y] = [42 * reach * cos(angle), (30 + 19 * tongue) * reach * sin(angle)];
      const face = -hypot(y, 5) * (cos(HALF_SPREAD) / sin(HALF_SPREAD));
      const depth = (8 + 1.6 * noise(x / 9, y / 11, seed)) * (1 - reach * reach) ** 0.25;
      return vertex(x, y, face + depth);
    },
    (surface) => {
      dressing.material(surface);
      // The near face is in shade, where a white dressing turns grey-green.
      stain(surface, 0xffe4d4, 0.55);
      brighten(surface, 1.22);
    },
  );
}

/** A wedge of a head on its back, with the dressing ladled over it if it is written `in` one. */
export const icebergWedge =
  (dressing?: Sauce): Food['make'] =>
  (random) => {
    const head = random(0, 99);
    const leaves = Array.from({ length: LEAVES }, (_, i) =>
      headLeaf(random, (i + 1) / LEAVES, head),
    );
    const wedge = dressing ? [...leaves, ladleful(random, dressing)] : leaves;
    // It settles on its outer leaves.
    return warp(wedge, (x, y, z) => [x, y, max(z, -RADIUS * 0.8) * 0.85 + 25]);
  };
