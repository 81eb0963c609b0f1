import { finish, paint, ramp, specks } from '../materials/surface';
import { fbm, findCell, noise } from '../math/noise';
import { gauss, hypot, min, smoothstep } from '../math/scalar';
import type { Shows } from '../plating/shows';
import type { Material, Surface } from '../render/scene';
import type { Table } from '../tables';
import { type Sauce, streaks } from './sauce';
import { GROUND_PEPPER, type Specks } from './stews';

/** Beads of fat: a few wide lenses among many small ones, drifting together in rafts. */
function floatFat(surface: Surface, colour: number, amount: number): void {
  const raft = amount * smoothstep(-0.45, 0.5, streaks(surface, 34) + 0.5 * surface.v);
  for (const gap of [8.5, 3.1]) {
    const cell = findCell(surface.worldX / gap, surface.worldY / gap, gap);
    const inside = min(cell.id * cell.id * raft * 0.62 - cell.distance, cell.border - 0.05) * gap;
    if (inside < -0.3) continue;
    paint(surface, colour, 0.5 * smoothstep(-0.1, 0.15, inside) + 0.25 * gauss(inside / 0.2));
    surface.bump += 0.13 * smoothstep(-0.2, 0.7, inside);
  }
}

interface Broth {
  /** From the shallows at the wall to the deep middle. */
  colours: number[];
  fat: number;
  /** How much of the top the fat covers, 0..1. */
  richness: number;
  clarity: number;
  /** Colour, gap, size and density of each kind of speck. */
  bits?: Specks[];
}

/** A thin soup for the `ladled` layout, which sets u = nearness to the wall. */
function broth(shows: Shows, { colours, fat, richness, clarity, bits = [] }: Broth): Sauce {
  const material: Material = (surface) => {
    const clouds = fbm(surface.worldX / 17, surface.worldY / 17, 3, 3);
    ramp(surface, colours, 0.72 - 0.7 * surface.u + 0.2 * clouds);
    surface.bump = 0.5 * noise(surface.worldX / 24, surface.worldY / 17);
    floatFat(surface, fat, richness);
    finish(surface, 0.2, 1, 0.6);
    for (const bit of bits) specks(surface, ...bit, 0.05);
  };
  return {
    shows,
    material,
    clarity,
    body: 0.2,
    film: colours[1],
    tideMark: [fat, colours[0], colours[1]],
  };
}

/** Beaten egg set in feathery ribbons, which follow the circle in which the pot was stirred. */
const withEggRibbons = (soup: Sauce, sparseness: number): Sauce => ({
  ...soup,
  shows: `${soup.shows} egg`,
  material(surface) {
    soup.material(surface);
    const x = surface.worldX + 9 * fbm(surface.worldX / 17, surface.worldY / 17, 1, 3);
    const y = surface.worldY + 9 * fbm(surface.worldX / 17, surface.worldY / 17, 7, 3);
    for (const opacity of [0.4, 0.95]) {
      const wisp = smoothstep(
        0.1,
        0.3,
        fbm(x / 24, y / 24, hypot(x - 8, y) / 4.5 + opacity * 50, 3) - sparseness * opacity,
      );
      ramp(surface, [0xecc450, 0xf4dc8c, 0xf8f0d4], 0.5 + noise(x / 9, y / 9), wisp * opacity);
      surface.bump += 0.6 * wisp * opacity;
    }
  },
});

// prettier-ignore
const GOLDEN_BROTH = broth('broth*|chicken*', { colours: [0xd8c088, 0xbc9448, 0x8c6828], fat: 0xe8c050, richness: 1, clarity: 15, bits: [GROUND_PEPPER] });

// prettier-ignore
const DARK_BROTH = broth('soy-sauce|tamari', { colours: [0xa87c44, 0x7c4e24, 0x4c2a14], fat: 0xc87828, richness: 0.9, clarity: 8 });

// prettier-ignore
export const BROTHS: Table<Sauce> = {
  'golden-broth': GOLDEN_BROTH,
  'egg-drop-broth': withEggRibbons(GOLDEN_BROTH, 0),
  'dipping-broth': broth('fish-sauce', { colours: [0xd8b878, 0xb88840, 0x8c5c24], fat: 0xe0a848, richness: 0.4, clarity: 15 }),
  'amber-broth': broth('broth*|beef*', { colours: [0xc09c60, 0x90642c, 0x5c3a18], fat: 0xd0a044, richness: 1, clarity: 14 }),
  'dark-broth': DARK_BROTH,
  'hot-and-sour-broth': withEggRibbons(DARK_BROTH, 0.28),
  'red-broth': broth('chile*|gochugaru|tomato*|kimchi', { colours: [0xcc8c44, 0xac5820, 0x7c3412], fat: 0xd86414, richness: 1.2, clarity: 8, bits: [[0x8c200c, 4, 0.7, 0.3]] }),
  'sesame-broth': broth('tahini broth*', { colours: [0xe0c89c, 0xd4b480, 0xbc9860], fat: 0xd06420, richness: 1.1, clarity: 4 }),
  'miso-broth': broth('miso', { colours: [0xd0bc90, 0xb8985c, 0x947040], fat: 0xdcc490, richness: 0.3, clarity: 6 }),
  'coconut-broth': broth('coconut-milk', { colours: [0xf0e4c8, 0xecdab0, 0xe0c894], fat: 0xe08828, richness: 0.75, clarity: 2.5 }),
  'creamy-broth': broth('heavy-cream', { colours: [0xf0e4c4, 0xead8ac, 0xe0c890], fat: 0xe8b440, richness: 0.8, clarity: 2.5, bits: [GROUND_PEPPER] }),
};
