import { mergeTables, type Table } from '../../tables';
import type { Food } from '../food';

export const SNACKS_FOODS: Table<Food> = mergeTables([]);
