import { mergeTables } from '../tables';
import { BOWLS } from './tables/bowls';
import { COOKWARE } from './tables/cookware';
import { DRINKWARE } from './tables/drinkware';
import { FLAT_VESSELS } from './tables/flat';
import { POTS } from './tables/pots';
import { SAUCEWARE } from './tables/sauceware';
import { SERVING_VESSELS } from './tables/serving';

export const VESSELS = mergeTables([
  POTS,
  SAUCEWARE,
  SERVING_VESSELS,
  FLAT_VESSELS,
  BOWLS,
  COOKWARE,
  DRINKWARE,
]);
