import { mergeTables, type Table } from '../../tables';
import { type Food, modelled } from '../food';
import { salmonFillet } from './salmon';
import { shrimp } from './shrimp';

const BASICS: Table<Food> = {
  'salmon-fillet': modelled('salmon|trout', salmonFillet, 1),
  shrimp: modelled('shrimp*', shrimp, 8, { tumble: 0.2, give: 0.07, settle: 0.35 }),
};

export const SEAFOOD_FOODS: Table<Food> = mergeTables([BASICS]);
