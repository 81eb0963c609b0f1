import type { Table } from '../tables';
import { type Sauce, thickSauce } from './sauce';

export const DRINKS: Table<Sauce> = {
  'berry-smoothie': thickSauce('strawberry|raspberry', {
    colours: [0xf0acb0, 0xe48c98, 0xc85c74],
    body: 0.7,
    swirl: 0.5,
    pulp: 0.05,
    bits: [
      [0xb42c44, 2.6, 0.5, 0.4],
      [0x6a1c24, 5, 0.45, 0.25],
      [0xf8ccd0, 2, 0.4, 0.3],
    ],
  }),
};
