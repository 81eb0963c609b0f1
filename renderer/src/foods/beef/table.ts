import { cooked, fibrous, HERB_RUB, LACQUER, PAPRIKA_RUB } from '../../materials/cooked';
import { BEEF, browned, PORK } from '../../materials/families';
import { gauss, max, sin } from '../../math/scalar';
import type { Material } from '../../render/scene';
import { ball } from '../../shapes/cuts';
import { morsel, pulled, slab } from '../../shapes/flesh';
import { mergeTables, type Table } from '../../tables';
import { CRISP, cut, type Food, modelled, SETTLED } from '../food';
import { skewer } from '../meat/skewer';
import { beefRollUp, bunlessBurger, negimaki, tacoShell } from './assembled';
import { braised, CUMIN_RUB, flashFried, roastLamb } from './crusts';
import { FROM_THE_POT } from './from-the-pot';
import { BEEF_JOINTS } from './joints';
import { cutlet, loinChop, shank, slashedShoulder } from './on-the-bone';
import { finger, hunk, shaving } from './shapes';

const STEWING =
  'beef-chuck|beef-stew*|beef-shank|beef-brisket*|beef-short-rib*|lamb-shoulder|lamb-leg';
const QUICK = 'beef-ribeye|beef-sirloin|beef-flank';
const SOFT = { tumble: 0.35, give: 0.25 };
const UPRIGHT = { tumble: 0, give: 0.01, crisp: true };
const POACHED = [0xb89c84, 0xa07c60, 0x84603f, 0x644430];

const peppercorns = cooked({
  colours: BEEF,
  level: 0.55,
  rub: [
    [0x20140c, 2.6, 1.3, 0.6],
    [0x8c7450, 4, 0.7, 0.3],
  ],
});

/** Scored in diamonds, whose corners catch first. */
const scoredAndSticky: Material = (surface) => {
  const cut = max(
    gauss(sin((surface.x + surface.y) / 5) / 0.2),
    gauss(sin((surface.x - surface.y) / 5) / 0.2),
  );
  cooked({ colours: LACQUER, level: 0.68 - 0.2 * cut, char: 0.55, wet: 1.2 })(surface);
  surface.bump -= 0.9 * cut;
};

// prettier-ignore
const CUTS: Table<Food> = {
  'beef-chunk': cut(STEWING, hunk(32, 27, 22), braised(BEEF, 0.42), 14),
  'pulled-beef': cut(`${STEWING}|beef-flank`, pulled, fibrous(BEEF, 0.4), 420, SOFT),
  'pot-roast': cut('beef-chuck', hunk(66, 44, 34), braised(BEEF, 0.4), 5, SETTLED),
  'short-rib': cut('beef-short-rib*', hunk(78, 46, 40), braised(BEEF, 0.58), 4, SETTLED),
  'lamb-hunk': cut('lamb-leg|lamb-shoulder', hunk(74, 54, 40), roastLamb, 4, SETTLED),
  'steak-bite': cut(QUICK, hunk(26, 23, 20), cooked({ colours: BEEF, level: 0.55, char: 0.4, wet: 1.1 }), 26),
  'shaved-beef': cut(QUICK, shaving(50, 22, 4.5), flashFried(0.42), 70, SOFT),
  'cumin-lamb': cut('lamb-leg cumin*', shaving(44, 22, 3.5), flashFried(0.45, [CUMIN_RUB, PAPRIKA_RUB]), 80, SOFT),
  'gyro-slice': cut('ground-lamb oregano*', shaving(84, 24, 3.5), cooked({ colours: PORK, level: 0.62, char: 0.3, rub: [HERB_RUB] }), 24, SOFT),
  'simmered-beef': cut(`${QUICK}|beef-brisket`, shaving(48, 24, 3), fibrous(POACHED, 0.55), 24, SOFT),
  'corned-beef-ribbon': cut('beef-corned', shaving(60, 18, 4), fibrous([0xbc7864, 0xa45444, 0x743424], 0.5), 50, SOFT),
  galbi: cut('beef-short-rib* soy-sauce', morsel(70, 38, 10), scoredAndSticky, 12, SETTLED),
  'pepper-steak': cut('beef-tenderloin black-pepper', slab([42, 39, 43, 40, 42], 36, 0.9), peppercorns, 2, SETTLED),
  'oval-patty': cut('ground-beef*', slab([54, 44, 38, 44, 54, 44, 38, 44], 22, 0.8), browned(BEEF, 0.55), 4, SETTLED),
  'merguez-patty': cut('ground-lamb harissa', slab([32, 32, 32, 32, 32], 15, 0.9), cooked({ colours: [0xb87040, 0x9c4c24, 0x7c3418, 0x542210, 0x2c1408], level: 0.5, char: 0.45, rub: [CUMIN_RUB] }), 9, SETTLED),
  'small-meatball': cut('ground-beef*', ball(33, 1.2), browned(BEEF, 0.46, 0.9), 22),
  'poached-meatball': cut('ground-beef* parsley*', ball(24, 1.3), cooked({ colours: POACHED, level: 0.45, rub: [HERB_RUB] }), 14),
  kofta: modelled('ground-lamb parsley*', skewer([{ shape: finger, material: cooked({ colours: BEEF, level: 0.4, char: 0.3, bars: 0.7, rub: [HERB_RUB] }), room: 124 }], 1), 5),
  'loin-chop': modelled('lamb-chop', loinChop, 6, SETTLED),
  'lamb-cutlet': modelled('lamb-rack parsley*', cutlet, 4, CRISP),
  'lamb-shoulder': modelled('lamb-shoulder cumin', slashedShoulder, 1),
  shank: modelled('beef-shank', shank, 3, SETTLED),
  'bunless-burger': modelled('ground-beef* cheddar bacon* lettuce* tomato pickle-dill', bunlessBurger, 1, UPRIGHT),
  'taco-shell': modelled('cheddar', tacoShell, 3),
  negimaki: modelled('beef-sirloin scallion', negimaki, 14, SETTLED),
  'beef-roll-up': modelled('beef-roast-deli avocado watercress', beefRollUp, 5, CRISP),
};

export const BEEF_AND_LAMB: Table<Food> = mergeTables([BEEF_JOINTS, CUTS, FROM_THE_POT]);
