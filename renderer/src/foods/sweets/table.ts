import { mergeTables, type Table } from '../../tables';
import { type Food, modelled } from '../food';
import { BISCUITS } from './biscuits';
import { brownie } from './brownie';
import { CAKES } from './cakes';
import { CANDIES } from './candies';
import { chipCookie } from './cookie';
import { PASTRIES } from './pastries';
import { PIES } from './pies';
import { SPOONED_SWEETS } from './spooned';

const BASICS: Table<Food> = {
  'chip-cookie': modelled('almond-flour|coconut-flour chocolate*', chipCookie, 8),
  brownie: modelled('cocoa|chocolate*', brownie, 6),
};

export const SWEETS_FOODS: Table<Food> = mergeTables([
  PASTRIES,
  PIES,
  SPOONED_SWEETS,
  CAKES,
  BISCUITS,
  CANDIES,
  BASICS,
]);
