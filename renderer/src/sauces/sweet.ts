import type { Table } from '../tables';
import { clearSauce, type Sauce, thickSauce } from './sauce';

export const SWEET_SAUCES: Table<Sauce> = {
  'berry-coulis': thickSauce('strawberry|raspberry|cranberry|rhubarb', {
    colours: [0xc8301c, 0x9c1414, 0x600a0e],
    body: 0.3,
    pulp: 0.1,
    bits: [[0xd08838, 5, 0.5, 0.25]],
  }),
  syrup: clearSauce('allulose|erythritol*', 0xd8a040),
};
