import { z } from 'zod';
import { nameSchema } from '../plan/schemas';

/** A recipe put on the list from its own page. */
export const listedRecipeSchema = z.object({
  servings: z.number().positive(),
  /** Names this adding for its ticks, so that they do not cover the recipe if it is added again. */
  use: z.string().min(1),
});

/** Something that the cook typed. */
export const ownItemSchema = z.object({ name: nameSchema, ticked: z.boolean() });

/** The grams that were needed when a food was ticked, by the `use` that needed them. */
export const tickSchema = z.object({ bought: z.record(z.string(), z.number().nonnegative()) });

/** Overrides whether the food table counts a food as a cupboard staple. */
export const stapleSchema = z.object({ inCupboard: z.boolean() });

export type Tick = z.infer<typeof tickSchema>;
