import { cooked, crumbed, fibrous, HERB_RUB, PAPRIKA_RUB, TANDOORI } from '../../materials/cooked';
import { browned, PORK } from '../../materials/families';
import { bacon } from '../../materials/ingredients';
import { ball } from '../../shapes/cuts';
import { morsel, pulled, ribbon, slab } from '../../shapes/flesh';
import { mergeTables, type Table } from '../../tables';
import { CRISP, cut, FLAT, type Food, modelled, SETTLED } from '../food';
import { streaky } from '../meat/sausages';
import { skewer } from '../meat/skewer';
import {
  bellyCube,
  crackling,
  fatRimmed,
  ribChop,
  roastBelly,
  scotchEggHalf,
  spareRib,
} from './cuts';
import { friedHam, hamRoll } from './ham';
import { PORK_JOINTS } from './joints';
import { okonomiyaki } from './okonomiyaki';

const LEAN = 'pork-loin|pork-tenderloin|pork-chop*';
const STEWING = 'pork-shoulder|pork-belly';

const seared = cooked({ colours: PORK, level: 0.42, char: 0.55, rub: [PAPRIKA_RUB] });
const crusty = cooked({ colours: PORK, level: 0.56, char: 0.45, wet: 0.7 });
const paprikaStained = cooked({ colours: TANDOORI, level: 0.45, char: 0.75, rub: [HERB_RUB] });
const round = (radius: number): number[] =>
  [1.1, 1, 0.95, 1.05, 1, 0.95].map((share) => share * radius);

const CUTS: Table<Food> = {
  okonomiyaki: modelled('cabbage* egg bacon* worcestershire', okonomiyaki, 1, {
    ...CRISP,
    tumble: 0,
  }),
  'pork-chop': cut('pork-chop-bone-in', ribChop, fatRimmed(seared), 2, FLAT),
  'boneless-chop': cut(
    LEAN,
    slab([54, 42, 36, 42, 50, 40, 32, 38], 21),
    fatRimmed(seared),
    4,
    FLAT,
  ),
  'pork-medallion': cut(LEAN, slab(round(27), 23), seared, 8, FLAT),
  schnitzel: cut(
    `${LEAN} pork-rinds|almond-flour`,
    slab([88, 62, 52, 66, 80, 60, 54, 58], 10, 1.5),
    crumbed(0.5),
    2,
    CRISP,
  ),
  'pork-slice': cut(
    `${LEAN}|${STEWING}`,
    ribbon(56, 30, 2.6, 3),
    cooked({ colours: PORK, level: 0.42, char: 0.3 }),
    24,
    { ...SETTLED, give: 0.14 },
  ),
  'pork-chunk': cut(STEWING, morsel(35), crusty, 14, SETTLED),
  'pulled-pork': cut(
    STEWING,
    pulled,
    fibrous([0xd0a478, 0xb07848, 0x844820, 0x48220e], 0.42),
    420,
    { ...SETTLED, give: 0.25 },
  ),
  crackling: cut(STEWING, slab([24, 15, 19, 13, 22], 5, 0.9), crackling, 6, SETTLED),
  'pork-belly-cube': cut('pork-belly', bellyCube, roastBelly, 12, CRISP),
  'pork-belly-slice': cut(
    'pork-belly',
    ribbon(50, 32, 0.7, 8),
    streaky([0xbc8450, 0x884820, 0x48200c], [0xdcb878, 0xbc8038, 0x743c14]),
    14,
    SETTLED,
  ),
  'bbq-rib': cut(
    'pork-ribs*',
    spareRib,
    cooked({
      colours: [0xb86830, 0x9c441c, 0x782a12, 0x541c0c, 0x2c1008],
      level: 0.5,
      char: 0.4,
      wet: 1.3,
    }),
    7,
    FLAT,
  ),
  'pork-skewer': modelled(
    `${LEAN} paprika*`,
    skewer([{ shape: morsel(24, 27, 23), material: paprikaStained, room: 24 }], 5),
    5,
  ),
  'pork-patty': cut(
    'ground-pork',
    slab([33, 26, 24, 27, 32, 26, 24, 27], 22, 0.55),
    crusty,
    9,
    SETTLED,
  ),
  'large-meatball': cut('ground-pork', ball(62, 1.7), browned(PORK, 0.55, 1), 5),
  'ham-steak': cut(
    'ham',
    slab([74, 58, 50, 60, 68, 54, 46, 54], 12, 0.35),
    fatRimmed(friedHam),
    2,
    FLAT,
  ),
  'ham-roll': modelled('ham endive gruyere', hamRoll, 5, CRISP),
  'scotch-egg': modelled('egg sausage*', scotchEggHalf, 6, CRISP),
  lardons: cut('bacon*|pancetta', morsel(15, 8, 7), bacon, 30),
};

export const PORK_FOODS: Table<Food> = mergeTables([CUTS, PORK_JOINTS]);
