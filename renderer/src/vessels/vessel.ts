import { bakedOn } from '../materials/tableware';
import type { Look } from '../plating/look';
import type { Stage } from '../plating/stage';
import { reachIn, type Zone } from '../plating/zone';
import type { Material } from '../render/scene';
import type { Sauce } from '../sauces/sauce';

export interface Vessel {
  /** Where food may go. */
  zone: Zone;
  /** Distance from the centre to the outside; props and the cloth keep beyond it. */
  radius: number;
  /** How high a sauce comes, and how far it must reach to meet the wall there. */
  fill?: { level: number; zone: Zone };
  /** Degrees off vertical that show it best, when the layout has no view of its own. */
  tilt?: number;
  /** Frame width over food width. */
  margin: number;
  /** Small vessels need their props inside the frame to fill it. */
  small?: boolean;
  /** Tall vessels are framed whole. */
  tall?: boolean;
  /** How far out the cloth must lie flat, if further than `radius`. */
  footprint?: number;
  /** Set for glasses: the inside radius at a height. */
  boreAt?: (z: number) => number;
}

/** Adds the sauce's mark to the inside of a wall. */
export const marked =
  (base: Material, inside: Zone, level: number, sauce?: Sauce): Material =>
  (surface) => {
    base(surface);
    if (sauce && surface.up > 0 && reachIn(inside, surface.worldX, surface.worldY) < 1.03)
      bakedOn(surface, level, sauce.tideMark);
  };

/** Shallow and deep vessels, and those for drinks, hold sauce. */
export type VesselKind = 'flat' | 'shallow' | 'deep' | 'drink';

export interface VesselEntry {
  kind: VesselKind;
  /** Puts the vessel on the stage and says how it may be used. */
  set(stage: Stage, look: Look, sauce?: Sauce): Vessel;
}

export function fillOf(vessel: Vessel): NonNullable<Vessel['fill']> {
  if (!vessel.fill) throw new Error('This layout needs a vessel that holds sauce');
  return vessel.fill;
}
