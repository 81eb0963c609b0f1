import type { Table } from '../tables';
import { type Sauce, thickSauce } from './sauce';

export const SPREADS: Table<Sauce> = {
  guacamole: thickSauce('avocado', {
    colours: [0xbcc070, 0x9cac54, 0x748c3c],
    body: 2.4,
    swirl: 0.5,
    pulp: 0.32,
    bits: [
      [0x38641c, 6, 1.5, 0.45],
      [0xece8c8, 8, 1.3, 0.3],
    ],
  }),
  'thick-yogurt': thickSauce('yogurt-greek', {
    colours: [0xf2ecdc, 0xece4d0, 0xe0d4bc],
    body: 1.8,
    pulp: 0.02,
  }),
};
