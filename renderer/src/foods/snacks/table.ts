import { mergeTables, type Table } from '../../tables';
import type { Food } from '../food';
import { CANAPES } from './canapes';
import { CRISP_SNACKS } from './crisps';
import { FILLED_SNACKS } from './filled';
import { FRIED_SNACKS } from './fried';
import { SAVOURY_PASTRIES } from './pastries';
import { WRAPPED_SNACKS } from './wrapped';

export const SNACKS_FOODS: Table<Food> = mergeTables([
  FILLED_SNACKS,
  SAVOURY_PASTRIES,
  FRIED_SNACKS,
  CANAPES,
  CRISP_SNACKS,
  WRAPPED_SNACKS,
]);
