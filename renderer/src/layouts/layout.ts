import type { Food } from '../foods/food';
import type { Shows } from '../plating/shows';
import type { Stage } from '../plating/stage';
import type { Zone } from '../plating/zone';
import type { Mesh } from '../render/scene';
import type { Sauce } from '../sauces/sauce';
import type { Vessel } from '../vessels/vessel';

/** The fields of a description whose meaning depends on its layout. */
export const LAYOUT_FIELDS = ['sauce', 'base', 'side', 'main', 'mix'] as const;

type LayoutField = (typeof LAYOUT_FIELDS)[number];

interface Offered {
  vessel: Vessel;
  vesselMeshes: Mesh[];
  sauce?: Sauce;
  base?: Food;
  side?: Food;
  main?: Food;
  mix: Food[];
}

/** A description with its names looked up, in which the `Needed` fields are sure to be set. */
export type Ingredients<Needed extends LayoutField = never> = Offered &
  Required<Pick<Offered, Needed>>;

export interface Arrangement {
  /** Where toppings go. */
  crown: Zone;
  /** Where garnish falls. */
  spread: Zone[];
  /** Where a drizzle goes, if not over the crown. */
  drizzled?: Zone[];
  /** Set props beside the food instead of round the vessel. */
  propsOnPlate?: boolean;
  /** Space toppings out over the crown instead of grouping them. */
  spaced?: boolean;
  /** Degrees off vertical. Tall food and cut faces need a low camera. */
  tilt?: number;
  /** Scales the vessel's frame margin. */
  margin?: number;
  /** Where copies of the finished serving stand, furthest last. The frame may crop them. */
  seconds?: number[][];
  /** Left out when the frame is fitted, such as a spoon whose handle may run out of the picture. */
  unframed?: Mesh[];
}

export interface Layout<Needed extends LayoutField = LayoutField> {
  needs: Needed[];
  optional: LayoutField[];
  /** Kinds of vessel, or names of single vessels. */
  vessels: string[];
  /** What the layout draws by itself, such as melted cheese. */
  shows?: Shows;
  arrange: (stage: Stage, ingredients: Ingredients<NoInfer<Needed>>) => Arrangement;
}

/** Has the compiler check that `arrange` counts only on the fields listed in `needs`. */
export const defineLayout = <Needed extends LayoutField = never>(
  layout: Layout<Needed>,
): Layout => ({
  ...layout,
  arrange: layout.arrange as (stage: Stage, given: Offered) => Arrangement,
});
