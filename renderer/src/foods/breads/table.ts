import { patty } from '../../shapes/cuts';
import { mergeTables, type Table } from '../../tables';
import { cut, FLAT, type Food, modelled, sliced } from '../food';
import { ALMOND_LOAF } from './loaf';
import { pancake } from './pancake';
import { pepperoniPizza, PIZZA_CUTS, PIZZA_PULLS } from './pizza';

const BASICS: Table<Food> = {
  'almond-loaf': sliced('almond-flour|coconut-flour', ALMOND_LOAF, 3),
  pancake: cut(
    'almond-flour|coconut-flour|cream-cheese egg|egg-white',
    patty(108, 11.5, 0.5, 0.6),
    pancake,
    5,
    FLAT,
  ),
  'pepperoni-pizza': modelled(
    'pepperoni|salami mozzarella* tomato*',
    (random) => pepperoniPizza(random, 120, 0, PIZZA_CUTS, PIZZA_PULLS),
    1,
    { tumble: 0, give: 0.01 },
  ),
};

export const BREADS_FOODS: Table<Food> = mergeTables([BASICS]);
