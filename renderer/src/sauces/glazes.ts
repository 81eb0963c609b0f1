import type { Cooking } from '../materials/cooked';
import { finish, grain, ramp, specks, stain } from '../materials/surface';
import type { Shows } from '../plating/shows';
import type { Material } from '../render/scene';
import type { Table } from '../tables';
import { type Sauce, thickSauce } from './sauce';

/** Sticky and half clear, so that the browning under it still shows. */
function glaze(shows: Shows, colours: number[], bits: Cooking['rub'] = []): Sauce {
  const material: Material = (surface) => {
    stain(surface, colours[0], 0.45);
    ramp(
      surface,
      colours,
      0.2 + 0.5 * surface.v + 0.3 * grain(surface, 8, 2),
      0.3 + 0.4 * surface.v,
    );
    surface.bump *= 0.7;
    finish(surface, 0.26, 1.25, 0.35);
    for (const bit of bits) specks(surface, ...bit, 0.08);
  };
  return { shows, material, body: 0.5, film: colours[0], tideMark: [...colours].reverse() };
}

const HERBS: [number, number, number, number] = [0x4c6420, 5, 1, 0.35];

export const GLAZES_AND_PAN_SAUCES: Table<Sauce> = {
  'buffalo-glaze': glaze('hot-sauce', [0xf0b060, 0xc8681e, 0x9c3c12]),
  'sticky-soy': glaze('soy-sauce|tamari|fish-sauce', [0xd09c5c, 0x8c4c1c, 0x50240c]),
  'red-chilli-glaze': glaze(
    'gochugaru|chipotle-in-adobo|chili-powder|paprika*',
    [0xdc8444, 0xac3c14, 0x74200c],
    [[0x6c160a, 2.6, 0.7, 0.4]],
  ),
  'wine-and-butter': thickSauce('wine-white butter*|olive-oil', {
    colours: [0xe4c478, 0xd4a850, 0xb07c2c],
    body: 0.5,
    pulp: 0.02,
    oil: 0xe0ac30,
    bits: [HERBS, [0x8c5420, 2.6, 0.5, 0.3]],
  }),
};
