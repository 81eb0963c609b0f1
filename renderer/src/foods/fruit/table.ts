import { mergeTables, type Table } from '../../tables';
import { type Food, modelled, SETTLED } from '../food';
import { blackberry, blueberry, raspberry, strawberry, strawberryHalf } from './berries';
import { citrusSlice, LIME } from './citrus';
import { CITRUS_CUTS } from './citrus-cuts';

const BASICS: Table<Food> = {
  lemon: modelled(
    'lemon|lemon-juice|lemon-zest',
    (random) => citrusSlice(random, random(19, 22)),
    2,
    SETTLED,
  ),
  lime: modelled('lime*', (random) => citrusSlice(random, random(17, 19), LIME), 2, SETTLED),
  blueberry: modelled('blueberry', blueberry, 12, { tumble: 0.9, give: 0.04 }),
  raspberry: modelled('raspberry', raspberry, 3, { tumble: 1.4, give: 0.05 }),
  blackberry: modelled('blackberry', blackberry, 8, { tumble: 1.4, give: 0.1 }),
  strawberry: modelled('strawberry', strawberry, 2, { tumble: 0.2, give: 0.03 }),
  'strawberry-half': modelled('strawberry', strawberryHalf, 3, { tumble: 0.3, give: 0.05 }),
};

export const FRUIT_FOODS: Table<Food> = mergeTables([CITRUS_CUTS, BASICS]);
