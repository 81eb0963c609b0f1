import { mergeTables, type Table } from '../../tables';
import type { Food } from '../food';

export const DRINKS_FOODS: Table<Food> = mergeTables([]);
