import { mergeTables, type Table } from '../../tables';
import type { Food } from '../food';
import { FISH } from './fish';
import { PREPARED_FISH } from './prepared';
import { SHELLFISH } from './shellfish';
import { SHRIMP } from './shrimp';

export const SEAFOOD_FOODS: Table<Food> = mergeTables([FISH, PREPARED_FISH, SHELLFISH, SHRIMP]);
