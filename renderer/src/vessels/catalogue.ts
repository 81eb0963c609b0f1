import { mergeTables } from '../tables';
import { BOWLS } from './tables/bowls';
import { COOKWARE } from './tables/cookware';
import { DRINKWARE } from './tables/drinkware';
import { FLAT_VESSELS } from './tables/flat';

export const VESSELS = mergeTables([FLAT_VESSELS, BOWLS, COOKWARE, DRINKWARE]);
