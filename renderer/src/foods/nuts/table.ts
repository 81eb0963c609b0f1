import { plain, vegetable } from '../../materials/families';
import { pip } from '../../shapes/cuts';
import { mergeTables, type Table } from '../../tables';
import { cut, FLAT, type Food, SETTLED } from '../food';
import { KERNELS } from './kernels';

const BASICS: Table<Food> = {
  almond: cut(
    'almond|almond-sliced|almond-flour|almond-butter',
    pip(22, 8),
    vegetable([0xb87838, 0x94541e], [0x7c4018, 0x9c5c28], 0.9, 0.3),
    7,
    FLAT,
  ),
  sesame: cut('sesame-seed', pip(3.2, 1), plain([0xe8cc94, 0xf8ecc8], 0.5, 0.2, 0.5), 150, FLAT),
  'flaked-almond': cut(
    'almond-sliced|almond',
    pip(15, 1.1),
    vegetable([0xecd4a0, 0xdcb070], [0x9c5c24, 0xc08440], 0.8),
    40,
    SETTLED,
  ),
};

export const NUTS_FOODS: Table<Food> = mergeTables([KERNELS, BASICS]);
