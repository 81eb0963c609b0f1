import { plain } from '../../materials/families';
import { flake } from '../../shapes/cuts';
import { mergeTables, type Table } from '../../tables';
import { cut, FLAT, type Food, LIMP, modelled } from '../food';
import { GARNISHES } from './garnishes';
import { basilLeaf, dillSprig, herb, mintLeaf, snippedChive } from './leaves';

const BASICS: Table<Food> = {
  parsley: cut('parsley*', flake(1.1, 2.8), herb, 80, FLAT),
  oregano: cut(
    'oregano*|italian-seasoning',
    flake(0.5, 1.3),
    plain([0x3c4018, 0x62682a], 0.7, 0, 0.1),
    90,
    FLAT,
  ),
  'chilli-flakes': cut(
    'red-pepper-flakes|gochugaru',
    flake(0.7, 1.4),
    plain([0x7c1608, 0xc03a10], 0.4, 0.4, 0.4),
    40,
    FLAT,
  ),
  'flaky-salt': cut(
    'salt',
    flake(0.45, 1.15),
    plain([0xd8ccc0, 0xf6f0e8], 0.3, 0.6, 0.6),
    50,
    FLAT,
  ),
  chives: modelled('chives', snippedChive, 30),
  basil: modelled('basil-fresh', basilLeaf, 5, { tumble: 0.3, give: 0.02 }),
  mint: modelled('mint-fresh', mintLeaf, 2, { tumble: 0.3, give: 0.03 }),
  dill: modelled('dill-fresh', dillSprig, 1, LIMP),
};

export const HERBS_FOODS: Table<Food> = mergeTables([GARNISHES, BASICS]);
