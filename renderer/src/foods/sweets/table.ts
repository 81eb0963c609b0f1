import { plain } from '../../materials/families';
import { chocolate } from '../../materials/ingredients';
import { cube, shard, wedge } from '../../shapes/cuts';
import { mergeTables, type Table } from '../../tables';
import { cut, FLAT, type Food, modelled } from '../food';
import { BISCUITS } from './biscuits';
import { brownie } from './brownie';
import { CAKES } from './cakes';
import { CANDIES } from './candies';
import { cheesecake } from './cheesecake';
import { chipCookie } from './cookie';
import { SPOONED_SWEETS } from './spooned';

const BASICS: Table<Food> = {
  cheesecake: cut(
    'cream-cheese|ricotta|mascarpone almond-flour|coconut-flour|pecan|walnut|hazelnut',
    wedge(112, 46),
    cheesecake,
    1,
    FLAT,
  ),
  'chip-cookie': modelled('almond-flour|coconut-flour chocolate*', chipCookie, 8),
  brownie: modelled('cocoa|chocolate*', brownie, 6),
  'chocolate-chunk': cut('chocolate*', cube(8), chocolate, 12),
  'chocolate-crumbs': cut(
    'cocoa|chocolate*',
    (random, m) => shard(random(1, 2.2) ** 2)(random, m),
    plain([0x422416, 0x6c422a], 0.6, 0.15, 0.05, 0.3),
    60,
  ),
};

export const SWEETS_FOODS: Table<Food> = mergeTables([
  SPOONED_SWEETS,
  CAKES,
  BISCUITS,
  CANDIES,
  BASICS,
]);
