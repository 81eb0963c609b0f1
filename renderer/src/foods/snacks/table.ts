import { mergeTables, type Table } from '../../tables';
import type { Food } from '../food';
import { CANAPES } from './canapes';
import { CRISP_SNACKS } from './crisps';
import { WRAPPED_SNACKS } from './wrapped';

export const SNACKS_FOODS: Table<Food> = mergeTables([CANAPES, CRISP_SNACKS, WRAPPED_SNACKS]);
