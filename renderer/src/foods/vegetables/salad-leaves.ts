import { plain } from '../../materials/families';
import type { Random } from '../../math/random';
import { abs, ceil, lerp, sin, smoothstep } from '../../math/scalar';
import type { Mesh } from '../../render/scene';
import { strand } from '../../shapes/bits';
import { ribbon } from '../../shapes/flesh';
import { leaf, type LeafStyle } from '../../shapes/plants';
import { move, warp } from '../../shapes/transform';
import type { Table } from '../../tables';
import { cut, type Food, LIMP, modelled } from '../food';

const TENDER: LeafStyle = {
  colours: [0x6c9c38, 0x48802a, 0x30641e],
  vein: 0x9cbc68,
  ruffle: 1.5,
  cup: 0.3,
  pucker: 0.6,
  wet: 0.35,
  rib: 0.55,
  pointed: 0.55,
  step: 1,
};

/** A leaf with a curl of its own, so that a heap of them has air in it. */
function saladLeaf(
  random: Random,
  length: number,
  halfWidth: number,
  style: Partial<LeafStyle>,
): Mesh {
  const [size, twist, bend] = [random(0.8, 1.2), random(-0.8, 0.8), random(-0.3, 0.3)];
  const blade = leaf(random, length * size, halfWidth * size, {
    ...TENDER,
    cup: random(-0.45, 0.6),
    ...style,
  });
  return warp(blade, (x, y, z) => [x, y + (bend * x * x) / length, z + (twist * x * y) / length]);
}

/** Cuts a blade into lobes that lean towards its tip, above a bare stalk. */
function arugula(random: Random): Mesh {
  const [length, seed] = [random(52, 74), random(0, 9)];
  const [bend, arch] = [random(-0.5, 0.5), random(-0.2, 0.5)];
  const blade = leaf(random, length, 11, { ...TENDER, ruffle: 1, pointed: 0.35, step: 0.8 });
  return warp(blade, (x, y, z) => {
    const along = x / length + 0.5;
    const lobe = 0.24 + 0.76 * abs(sin(along * 15 + (y > 0 ? seed : seed + 0.5))) ** 1.4;
    const across =
      y *
      lerp(lobe, 0.75, smoothstep(0.7, 0.8, along)) *
      lerp(0.12, 1, smoothstep(0.14, 0.42, along));
    return [
      x + abs(across) * 0.55,
      across + (bend * x * x) / length,
      z * 0.6 - (arch * x * x) / length,
    ];
  });
}

function watercress(random: Random): Mesh[] {
  const stem = strand(random, 42, 0.75, 0, plain([0x88b050, 0xb0cc78], 0.4, 0.5, 0.7));
  const leaves = [0, 1.1, -1.1, 1.3, -1.3].flatMap((splay, i) => {
    const size = i ? 14 : 20;
    const blade = move(
      saladLeaf(random, size, size * 0.44, { ruffle: 0.7, rib: 0.25, pointed: 0.45 }),
      size / 2,
    );
    return move(blade, 20 - ceil(i / 2) * 11, 0, 1, splay + random(-0.3, 0.3), random(-0.5, 0.1));
  });
  return [stem, ...leaves];
}

const LOOSE = { tumble: 0.4, give: 0.22 };

export const SALAD_LEAVES: Table<Food> = {
  arugula: modelled('arugula', arugula, 110, LOOSE),
  watercress: modelled('watercress', watercress, 50, LOOSE),
  'baby-spinach': modelled('spinach', (random) => saladLeaf(random, 46, 15, {}), 70, LOOSE),
  'butter-lettuce': modelled(
    'lettuce-butter',
    (random) =>
      saladLeaf(random, 60, 25, {
        colours: [0xe4e8a0, 0xc0d46c, 0x94bc48, 0x6c9c34],
        vein: 0xe0e8b0,
        ruffle: 3,
        pucker: 1.1,
        rib: 1.5,
        pointed: 0.4,
      }),
    34,
    LOOSE,
  ),
  escarole: modelled(
    'escarole',
    (random) =>
      saladLeaf(random, 52, 12, {
        colours: [0xece8ac, 0xd0d878, 0xa0bc48, 0x689830],
        vein: 0xece8c0,
        ruffle: 5.5,
        pucker: 1.4,
        rib: 1.8,
        pointed: 0.4,
      }),
    100,
    LOOSE,
  ),
  'kale-ribbon': modelled(
    'kale',
    (random) =>
      saladLeaf(random, 42, 5.5, {
        colours: [0x588034, 0x386028, 0x24481e],
        ruffle: 4.5,
        pucker: 1.2,
        pointed: 0.2,
        wet: 0.6,
      }),
    300,
    LOOSE,
  ),
  radicchio: modelled(
    'radicchio',
    (random) =>
      saladLeaf(random, 40, 14, {
        colours: [0xb05c78, 0x84203c, 0x5c1028],
        vein: 0xf4e4e4,
        ruffle: 2.6,
        rib: 2,
        pointed: 0.3,
      }),
    12,
    LOOSE,
  ),
  'shredded-lettuce': cut(
    'lettuce*',
    ribbon(46, 5, 1.3, 0.7),
    plain([0x78a838, 0xb4d068, 0xe0e8ac], 0.4, 0.5, 0.75, 0.12),
    120,
    LIMP,
  ),
};
