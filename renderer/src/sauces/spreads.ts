import { blackPepper, finish } from '../materials/surface';
import { noise } from '../math/noise';
import { abs } from '../math/scalar';
import type { Table } from '../tables';
import { type Sauce, thickSauce } from './sauce';

const pate = thickSauce('chicken-liver', {
  colours: [0xc8a480, 0xb48c68, 0x987050],
  body: 1.8,
  pulp: 0.05,
});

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
  'liver-pate': {
    ...pate,
    material(surface) {
      pate.material(surface);
      surface.bump += 0.9 * abs(noise(surface.x / 24 + surface.seed, surface.y / 4)); // knife marks
      finish(surface, 0.62, 0.12, 0.3);
      blackPepper(surface, 0.2);
    },
  },
  'thick-yogurt': thickSauce('yogurt-greek', {
    colours: [0xf2ecdc, 0xece4d0, 0xe0d4bc],
    body: 1.8,
    pulp: 0.02,
  }),
};
