import { mergeTables, type Table } from '../../tables';
import { cut, type Food, modelled, wholeBake } from '../food';
import { curd, ROLLED_OMELETTE, setEgg, SPINACH_FRITTATA } from './beaten';
import { eggHalf } from './boiled';
import { BAKED_EGG, FRIED_EGG, POACHED_EGG } from './whole';

const BASICS: Table<Food> = {
  'egg-half': modelled('egg', eggHalf, 4),
  'fried-egg': wholeBake('egg', FRIED_EGG, 2, { tumble: 0, give: 0.03, drape: 9 }),
  'baked-egg': wholeBake('egg', BAKED_EGG, 4, { tumble: 0, give: 0.2, drape: 7 }),
  'poached-egg': wholeBake('egg', POACHED_EGG, 2, { tumble: 0.03, give: 0.1 }),
  'scrambled-egg': cut('egg', curd, setEgg(0, 1), 30, { tumble: 0.4, give: 0.35 }),
  omelette: wholeBake('egg', ROLLED_OMELETTE, 1),
  'spinach-frittata': wholeBake('egg spinach*', SPINACH_FRITTATA, 6),
};

export const EGGS_FOODS: Table<Food> = mergeTables([BASICS]);
