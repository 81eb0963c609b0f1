import { mergeTables } from '../tables';
import { BAKING_LAYOUTS } from './baking/table';
import { COMPOSED_LAYOUTS } from './composed/table';
import { PLATED_LAYOUTS } from './plated/table';
import { PLATTER_LAYOUTS } from './platters/table';
import { SAUCED_LAYOUTS } from './sauced/table';
import { SIDE_DISH_LAYOUTS } from './sides/table';
import { SOUP_LAYOUTS } from './soups/table';
import { SWEETS_LAYOUTS } from './sweets/table';

export const LAYOUTS = mergeTables([
  SOUP_LAYOUTS,
  SWEETS_LAYOUTS,
  SIDE_DISH_LAYOUTS,
  PLATTER_LAYOUTS,
  SAUCED_LAYOUTS,
  PLATED_LAYOUTS,
  COMPOSED_LAYOUTS,
  BAKING_LAYOUTS,
]);
