import { plain } from '../../materials/families';
import type { Random } from '../../math/random';
import type { Shows } from '../../plating/shows';
import type { Mesh } from '../../render/scene';
import { strand } from '../../shapes/bits';
import { baton, flake } from '../../shapes/cuts';
import { leaf } from '../../shapes/plants';
import type { Table } from '../../tables';
import { cut, FLAT, type Food, LIMP, modelled, SETTLED } from '../food';
import { herb } from './leaves';
import { leaflet, lobedLeaf, sprig } from './sprigs';

const CILANTRO = [0x2e6418, 0x468424, 0x64a034];
const PARSLEY = [0x1e4a14, 0x30681c, 0x488428];
const PERCHED = { tumble: 0.3, give: 0.1 };

const softHerb = plain(CILANTRO, 0.45, 0.35, 0.45);
const thyme = plain([0x34481c, 0x506c2c, 0x708844], 0.55, 0.2, 0.3);
const rosemary = plain([0x24401c, 0x3c5c2c, 0x5c7844], 0.5, 0.3, 0.2);

export const sageLeaf = (random: Random): Mesh =>
  leaf(random, random(32, 44), random(7, 9), {
    colours: [0x7c8c54, 0x5c7040, 0x445830],
    vein: 0x98a474,
    ruffle: 0.9,
    cup: -0.3,
    pucker: 0.7,
    wet: 0.25,
    rib: 0.4,
    pointed: 0.6,
    step: 0.6,
  });

/** A ground spice, as many small flakes. */
const dusting = (shows: Shows, colours: number[], largest: number, count: number): Food =>
  cut(shows, flake(0.25, largest), plain(colours, 0.8, 0, 0.2), count, FLAT);

export const GARNISHES: Table<Food> = {
  cilantro: modelled(
    'cilantro',
    (random) => lobedLeaf(random, random(9, 14), 0.42, CILANTRO),
    9,
    PERCHED,
  ),
  'parsley-leaf': modelled(
    'parsley-fresh',
    (random) => lobedLeaf(random, random(11, 16), 0.7, PARSLEY),
    7,
    PERCHED,
  ),
  'chopped-cilantro': cut('cilantro', flake(1.3, 3.3), softHerb, 70, FLAT),
  'chopped-mint': cut('mint-fresh', flake(1.4, 3.4), softHerb, 50, FLAT),
  'chopped-dill': cut(
    'dill*',
    (random, material) => strand(random, random(4, 9), 0.36, random(-0.6, 0.6), material, 5),
    herb,
    110,
    FLAT,
  ),
  tarragon: cut('tarragon*', leaflet(14, 3.2), softHerb, 24, PERCHED),
  thyme: cut('thyme-fresh', sprig(56, 5.5, 3, leaflet(5.5, 2.6)), thyme, 3, LIMP),
  'thyme-leaves': cut('thyme*', leaflet(4, 2), thyme, 60, FLAT),
  rosemary: cut('rosemary-fresh', sprig(66, 4, 4, leaflet(16, 2.2)), rosemary, 2, LIMP),
  sage: modelled('sage-fresh', sageLeaf, 5, SETTLED),
  paprika: dusting('paprika*|cayenne|chili-powder', [0x982408, 0xc44414], 0.6, 500),
  sumac: dusting('sumac', [0x541018, 0x882428], 0.7, 300),
  cinnamon: dusting('cinnamon', [0x74381a, 0x9c5c2c], 0.5, 700),
  'cracked-pepper': dusting('black-pepper', [0x1c120c, 0x403020], 0.8, 110),
  'ginger-shred': cut(
    'ginger-fresh',
    baton(28, 1.7, 1.4, 0.12),
    plain([0xd8b858, 0xecd488], 0.4, 0.7, 0.7),
    24,
    LIMP,
  ),
  'scallion-shred': cut(
    'scallion',
    baton(44, 2, 0.9, 0.6),
    plain([0x3c7c1c, 0x78b038, 0xd4e4a4], 0.4, 0.6, 0.7),
    26,
    LIMP,
  ),
};
