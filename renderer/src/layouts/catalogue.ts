import { mergeTables } from '../tables';
import { BAKING_LAYOUTS } from './baking/table';
import { COMPOSED_LAYOUTS } from './composed/table';
import { PLATED_LAYOUTS } from './plated/table';
import { PLATTER_LAYOUTS } from './platters/table';
import { SAUCED_LAYOUTS } from './sauced/table';

export const LAYOUTS = mergeTables([
  PLATTER_LAYOUTS,
  SAUCED_LAYOUTS,
  PLATED_LAYOUTS,
  COMPOSED_LAYOUTS,
  BAKING_LAYOUTS,
]);
