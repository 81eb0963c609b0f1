import { fibrous } from '../../materials/cooked';
import { plain } from '../../materials/families';
import { brighten, finish, grain, paint, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, hypot, sin, smoothstep, sqrt } from '../../math/scalar';
import type { Material, Mesh } from '../../render/scene';
import { shred } from '../../shapes/bits';
import { baton } from '../../shapes/cuts';
import { morsel, ribbon } from '../../shapes/flesh';
import { solid, vertex } from '../../shapes/mesh';
import { block, roundSlice } from '../../shapes/produce';
import type { Table } from '../../tables';
import { cut, FLAT, type Food, LIMP, modelled, SETTLED } from '../food';
import { shaving } from './shapes';

// What goes into soups and braises beside the meat. None of it has been browned.
const FLOPPY = { tumble: 0.3, give: 0.25 };

const paleRoot = plain([0xdcc898, 0xe8dcb8], 0.38, 0.7, 0.7, 0.08);
const stewedCabbage = plain([0xb8b46c, 0xdcd49c], 0.35, 0.9, 0.7, 0.15);

/** Its leaves arch round the core, and are paler towards it. */
function cabbageWedge(random: Random): Mesh {
  const seed = random(0, 99);
  const leafAt = (x: number, y: number): number =>
    hypot(x * 0.8, y + 22) + 4 * noise(x / 13 + seed, y / 13);
  return solid(
    50,
    26,
    17,
    0.35,
    0.7,
    (x, y, z, _nx, _ny, nz) => {
      const back = (y + 26) / 52;
      const arched = back * 52 * sqrt(1 - 0.88 * (x / 50) ** 2) - 26;
      const leaves = leafAt(x, arched);
      return vertex(
        x,
        arched,
        (z + 17) * (0.2 + (0.8 * (arched + 26)) / 52) + nz * 1.3 * abs(sin(leaves / 1.3)),
        leaves / 52,
        abs(sin(leaves / 1.3)),
      );
    },
    (surface) => {
      ramp(
        surface,
        [0xe8e0b4, 0xdcd898, 0xb8c070, 0x84a048],
        surface.u + 0.1 * grain(surface, 6, 2),
      );
      brighten(surface, 0.74 + 0.26 * smoothstep(0, 0.5, surface.v));
      surface.bump = 0.2 * grain(surface, 2.5, 2);
      finish(surface, 0.35, 0.9, 0.7);
    },
  );
}

/** Green along both edges (v), where the peeler took the skin. */
const zucchiniFlesh: Material = (surface) => {
  ramp(
    surface,
    [0xe4dca0, 0xd8d488, 0xb4c060, 0x386018],
    abs(surface.v) ** 2.2 * 1.15 + 0.1 * grain(surface, 6, 2),
  );
  surface.bump = 0.1 * grain(surface, 2, 2);
  finish(surface, 0.35, 0.9, 0.7);
};

/** White at the root, and blackened where it lay on the bars. */
const charredScallion: Material = (surface) => {
  ramp(surface, [0xe4dcb4, 0xb8c070, 0x648428, 0x446420], 0.5 + surface.x / 110);
  ramp(
    surface,
    [0x8c6424, 0x28180c],
    0.6 + grain(surface, 3),
    smoothstep(0.1, 0.5, grain(surface, 9, 2)) * 0.85,
  );
  surface.bump = 0.2 * noise(surface.x / 20, surface.y, surface.z);
  finish(surface, 0.35, 0.9, 0.4);
};

const meltedSlice: Material = (surface) => {
  plain([0xe8d094, 0xf0e0b0], 0.3, 0.9, 0.7, 0.02)(surface);
  paint(surface, 0xd8a040, 0.6 * smoothstep(0, 0.7, grain(surface, 12, 3)));
};

// prettier-ignore
export const FROM_THE_POT: Table<Food> = {
  'simmered-root': cut('turnip|daikon|kohlrabi|rutabaga|cauliflower', block(17, 15, 13), paleRoot, 14),
  'turnip-quarter': cut('turnip', morsel(34, 26, 22), paleRoot, 4),
  'carrot-chunk': cut('carrot', roundSlice(21, 14), plain([0xcc6c24, 0xdc8430], 0.4, 0.8, 0.5), 8),
  'stewed-cabbage': cut('cabbage*', shaving(36, 24, 3), stewedCabbage, 50, FLOPPY),
  'cabbage-wedge': modelled('cabbage-green', cabbageWedge, 1),
  'zucchini-ribbon': cut('zucchini', ribbon(100, 20, 2.4, 1.2), zucchiniFlesh, 44, LIMP),
  'charred-scallion': cut('scallion', baton(140, 8, 7, 0.2), charredScallion, 5, SETTLED),
  'poached-chicken-piece': cut('chicken-thigh*|chicken-breast', morsel(36, 20, 11), fibrous([0xe4d0b0, 0xd0b48c, 0xb89468], 0.45), 12),
  'egg-wisp': cut('egg', shaving(36, 9, 2), plain([0xecc860, 0xf4e8bc], 0.4, 0.6, 0.8, 0.2), 70, FLOPPY),
  'soaked-nori': cut('nori', shaving(30, 20, 2.4), plain([0x202c14, 0x3c4820], 0.3, 1, 0.2, 0.2), 14, FLOPPY),
  'tofu-baton': cut('tofu*', block(32, 7, 7), paleRoot, 16),
  'tofu-slice': cut('tofu*', block(46, 28, 9), plain([0xe4d8b8, 0xece4cc], 0.5, 0.5, 0.6, 0.12), 4, FLAT),
  'clam-meat': cut('clam', morsel(15, 10, 7), plain([0xb88c5c, 0xd8b488], 0.35, 0.9, 0.5), 18),
  'grated-pickle': cut('pickle-dill', shred, plain([0x6c7428, 0xa8a048], 0.35, 0.9, 0.6), 70, FLOPPY),
  'melted-slice': cut('provolone|swiss-cheese', shaving(70, 46, 0), meltedSlice, 6, { tumble: 0, give: 0.1, drape: 3 }),
};
