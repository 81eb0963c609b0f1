import { blackPepper, finish, grain, paint, ramp, specks } from '../materials/surface';
import { clamp, gauss } from '../math/scalar';
import type { Material } from '../render/scene';
import type { Table } from '../tables';
import { clearSauce, fatDroplets, type Sauce, streaks } from './sauce';

const panCream: Material = (surface) => {
  const stirred = streaks(surface, 20);
  ramp(
    surface,
    [0xf4e6c6, 0xecd4a0, 0xe0b66c, 0xc8882e],
    0.26 + 0.28 * stirred + 0.42 * surface.v + 0.07 * grain(surface, 1.5, 2),
  );
  paint(surface, 0xdf9c26, 0.55 * gauss((stirred - 0.3) / 0.07));
  surface.bump = 0.04 * grain(surface, 1.6, 2);
  fatDroplets(surface, 0xe2a02a, clamp(stirred + surface.v));
  finish(surface, 0.33, 0.9, 0.75);
  blackPepper(surface, 0.13);
  specks(surface, 0xa9531a, 2.4, 0.45, 0.25, 0.05);
  specks(surface, 0x56661e, 6, 1, 0.3);
};

export const CREAMY_SAUCES: Table<Sauce> = {
  cream: {
    shows: 'heavy-cream|cream-cheese|creme-fraiche|sour-cream|mascarpone|coconut-cream',
    material: panCream,
    body: 1.25,
    film: 0xe8c888,
    tideMark: [0x5a2c0e, 0xb9772c, 0xe6c384],
  },
  'melted-butter': clearSauce('butter|butter-unsalted|ghee', 0xf4cc60),
};
