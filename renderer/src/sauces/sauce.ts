import { finish, grain, paint, ramp, specks, stain } from '../materials/surface';
import { fbm, findCell, noise } from '../math/noise';
import { clamp, gauss, smoothstep } from '../math/scalar';
import type { Shows } from '../plating/shows';
import type { Material, Surface, Tint } from '../render/scene';

export interface Sauce {
  shows: Shows;
  /** In a vessel it reads v = nearness to whatever stands in it. */
  material: Material;
  /** Height of its ripples, mm: 0.3 pours, 2 holds a spoon mark. */
  body: number;
  /** Height of the spiral that a spoon leaves in it, mm. */
  swirl?: number;
  /** Millimetres that can be seen into it, in the `ladled` layout. */
  clarity?: number;
  /** Colour of the film it leaves on food. */
  film: number;
  /** Burnt, browned and fresh colours where it meets a hot pan. */
  tideMark: number[];
  /** Set for drinks that a glass lets one see into. */
  tint?: Tint;
}

/** Streaks, as if stirred. */
export const streaks = (surface: Surface, size: number): number =>
  fbm(
    (surface.worldX + 14 * noise(surface.worldX / 30, surface.worldY / 30, 2)) / size,
    ((surface.worldY + 14 * noise(surface.worldX / 30, surface.worldY / 30, 8)) / size) * 1.8,
    1,
    4,
  );

export function fatDroplets(surface: Surface, colour: number, amount: number): void {
  const cell = findCell(surface.worldX / 3.2, surface.worldY / 3.2, 5);
  const droplet =
    smoothstep(0.05, 0, cell.distance - cell.id * 0.42 * amount) * smoothstep(0, 0.2, amount);
  paint(surface, colour, droplet * 0.55);
  surface.bump += 0.05 * droplet;
}

interface SauceRecipe {
  /** Light to dark. */
  colours: number[];
  body: number;
  /** Height of its pulp, mm. Above 0.1 a pale sauce looks like scrambled egg. */
  pulp: number;
  oil?: number;
  swirl?: number;
  /** Colour, gap, size and density of each kind of speck. */
  bits?: [number, number, number, number][];
}

/** Most sauces are this with different numbers. */
export function thickSauce(
  shows: Shows,
  { colours, body, pulp, oil, swirl, bits = [] }: SauceRecipe,
): Sauce {
  const material = (surface: Surface): void => {
    const stirred = streaks(surface, 20);
    const fine = grain(surface, 1.7, 2);
    ramp(
      surface,
      colours,
      0.36 + 0.24 * stirred + 0.2 * clamp(surface.v) + pulp * (fine + 1.2 * grain(surface, 4.5, 2)),
    );
    surface.bump = pulp * (0.6 * fine + 1.6 * grain(surface, 4.5, 2));
    if (oil) {
      paint(surface, oil, 0.5 * gauss((stirred - 0.3) / 0.08));
      fatDroplets(surface, oil, clamp(stirred));
    }
    finish(surface, 0.33, 0.85, 0.62);
    for (const bit of bits) specks(surface, ...bit, 0.08);
  };
  return {
    shows,
    material,
    body,
    swirl,
    film: colours[1],
    tideMark: [0x6a3414, colours[colours.length - 1], colours[1]],
  };
}

/** Tints whatever is under it, so it is only for pouring. */
export function clearSauce(shows: Shows, colour: number): Sauce {
  const material = (surface: Surface): void => {
    stain(surface, colour, 0.55 + 0.3 * surface.v);
    paint(surface, 0x8c4c14, 0.16 * surface.v);
    surface.bump = 0.4 * grain(surface, 10);
    finish(surface, 0.2, 1.2, 0.7);
  };
  return { shows, material, body: 0.2, film: colour, tideMark: [colour, colour, colour] };
}
