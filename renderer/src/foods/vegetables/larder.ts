import { plain, vegetable } from '../../materials/families';
import { finish, grain, ramp } from '../../materials/surface';
import { noise } from '../../math/noise';
import type { Random } from '../../math/random';
import { abs, atan2, sin } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { baton } from '../../shapes/cuts';
import { leaf } from '../../shapes/plants';
import { turned, wholeEgg } from '../../shapes/produce';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { cut, FLAT, type Food, modelled } from '../food';
import { greenPepper } from './peppers';

/** A whole head in its papery skin, with the cloves swelling under it. */
function garlicBulb(random: Random): Mesh[] {
  // prettier-ignore
  const profile = [[0, 1], [12, 0], [21, 7], [23, 16], [18, 26], [8, 33], [3.6, 39], [3, 46], [0, 46]];
  const CLOVES = 9;
  const bulb = turned(random, profile, (surface) => {
    const angle = atan2(surface.y, surface.x);
    const vein = noise(angle * 14, surface.z / 30, surface.seed);
    ramp(surface, [0xf4ead8, 0xe8d8c0, 0xc0988c], 0.2 + 0.45 * vein + 0.3 * grain(surface, 14));
    surface.bump = 0.15 * vein;
    finish(surface, 0.6, 0.1, 0.5);
  });
  const lobed = warp(bulb, (x, y, z) => {
    const out = 0.9 + 0.14 * abs(sin((atan2(y, x) * CLOVES) / 2)) ** 0.7;
    return [x * out, y * out, z];
  });
  return move(lobed, 0, 0, 0, 0, 0.45);
}

const eggInShell = (): Mesh => wholeEgg(plain([0xd0a078, 0xd8ac88], 0.6, 0.05, 0.3, 0.02));

const endiveLeaf = (random: Random): Mesh =>
  leaf(random, random(88, 102), random(16, 19), {
    colours: [0xf4f0d8, 0xece8c0, 0xe0e090, 0xc4d060],
    vein: 0xf4f0dc,
    ruffle: 0.5,
    cup: 0.7,
    pucker: 0.3,
    wet: 0.3,
    rib: 4,
    pointed: 0.55,
    step: 0.8,
  });

/** Raw things, to set beside the sauce that is made from them or scooped up with them. */
export const LARDER: Table<Food> = {
  'garlic-bulb': modelled('garlic', garlicBulb, 1),
  'egg-in-shell': modelled('egg|egg-yolk', eggInShell, 1),
  'endive-leaf': modelled('endive', endiveLeaf, 4, { tumble: 0.15, give: 0.05 }),
  'green-pepper-strip': cut('bell-pepper-green', baton(66, 15, 6, 0.3, 0.4), greenPepper, 6, {
    tumble: 0.3,
    give: 0.05,
  }),
  'cucumber-baton': cut(
    'cucumber',
    baton(68, 13, 10, 0.02),
    vegetable([0xd8e0b0, 0xc8dc98, 0x9cc058], [0x1e4a14, 0x386c1e]),
    6,
    { tumble: 0.1, give: 0.03 },
  ),
  'bamboo-shoot': cut(
    'bamboo-shoots',
    baton(40, 12, 2.5),
    vegetable([0xecd898, 0xe0c478], [0xdcc078, 0xe4cc88], 0.9, 0.25),
    12,
    FLAT,
  ),
};
