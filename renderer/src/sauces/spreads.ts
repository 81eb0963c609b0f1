import { layer } from '../materials/families';
import { butter } from '../materials/ingredients';
import { finish, grain } from '../materials/surface';
import { noise } from '../math/noise';
import { abs, hypot, smoothstep } from '../math/scalar';
import type { Table } from '../tables';
import { type Sauce, thickSauce } from './sauce';

const liverPate = thickSauce('chicken-liver butter*', {
  colours: [0xb88c70, 0xa07458, 0x805840],
  body: 0.2,
  pulp: 0.05,
});

export const SPREADS: Table<Sauce> = {
  guacamole: thickSauce('avocado', {
    colours: [0xc4cc70, 0xa0b450, 0x789438],
    body: 2.4,
    swirl: 0.5,
    pulp: 0.32,
    bits: [
      [0x38641c, 6, 1.5, 0.45],
      [0xece8c8, 8, 1.3, 0.3],
    ],
  }),
  // Under its butter, but for one side where a knife has been in.
  'liver-pate': {
    ...liverPate,
    material(surface) {
      liverPate.material(surface);
      const sealed = hypot(surface.x - 24, surface.y + 20) - 33 + 7 * grain(surface, 14, 2);
      surface.bump += 1.6 * abs(noise(surface.x / 22, (surface.y + surface.x * 0.6) / 6));
      finish(surface, 0.55, 0.25, 0.3);
      layer(surface, butter, smoothstep(0, 0.5, sealed));
      surface.bump += 2 * smoothstep(-1, 1, sealed);
    },
  },
};
