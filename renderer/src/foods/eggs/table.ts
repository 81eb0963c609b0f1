import { mergeTables, type Table } from '../../tables';
import { type Food, modelled } from '../food';
import { eggHalf } from './boiled';

const BASICS: Table<Food> = {
  'egg-half': modelled('egg', eggHalf, 4),
};

export const EGGS_FOODS: Table<Food> = mergeTables([BASICS]);
