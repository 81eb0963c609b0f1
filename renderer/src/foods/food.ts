import type { Random } from '../math/random';
import type { Landing } from '../plating/pile';
import type { Shows } from '../plating/shows';
import type { Material } from '../render/scene';
import type { Sauce } from '../sauces/sauce';
import type { Shape } from '../shapes/cuts';
import { cutJoint, type Joint } from '../shapes/joint';
import type { Piece } from '../shapes/mesh';
import { type Round, wholeRound } from '../shapes/round';

export interface Food extends Landing {
  shows: Shows;
  make: (random: Random) => Piece;
  /** Pieces in a portion, unless the description says otherwise. */
  count: number;
  /** Largest random pitch and roll. */
  tumble?: number;
  /** Tilts to the slope beneath it, by up to this angle. */
  settle?: number;
  /** Leaves a buttery pool round itself. */
  melts?: boolean;
  /** Has a crust to keep dry: it leaves no juices, and a sauce goes round it rather than over. */
  crisp?: boolean;
  /** Set for foods that the `fanned` layout can slice. */
  joint?: Joint;
  /** Set for foods that the `cut-round` layout can cut. */
  round?: Round;
  /** Set for containers, which a sauce fills instead of coating. */
  holding?: (sauce: Sauce) => Food['make'];
}

/** How pieces land. */
type Habit = Omit<Food, 'shows' | 'make' | 'count'>;
export const FLAT = { tumble: 0.12, give: 0.1 };
export const SETTLED = { tumble: 0.08, give: 0.04, settle: 0.7 };
export const CRISP = { ...SETTLED, crisp: true };
export const TUMBLED = { tumble: 0.7, give: 0.16 };
export const LIMP = { tumble: 0.1, give: 0.2, drape: 4 };
export const MELTING = { tumble: 0, give: 0.04, melts: true };

/** A food with a model of its own. */
export const modelled = (
  shows: Shows,
  make: Food['make'],
  count: number,
  habit: Habit = FLAT,
): Food => ({ shows, make, count, ...habit });

/** Shape times material. */
export const cut = (
  shows: Shows,
  shape: Shape,
  material: Material,
  count: number,
  habit: Habit = TUMBLED,
): Food => modelled(shows, (random) => shape(random, material), count, habit);

/** A joint, whole or with `count` slices cut from it. */
export const sliced = (shows: Shows, joint: Joint, count: number, habit: Habit = FLAT): Food =>
  modelled(
    shows,
    (random) => cutJoint(joint, -joint.length / 2, joint.length / 2, random(0, 99)),
    count,
    { ...habit, joint },
  );

/** A round bake, whole. The `cut-round` layout reads `count` as its number of slices. */
export const wholeBake = (shows: Shows, round: Round, count: number, habit: Habit = CRISP): Food =>
  modelled(shows, (random) => wholeRound(round, random(0, 99)), count, { ...habit, round });
