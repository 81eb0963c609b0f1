import { CAUTIONS, COURSES, MEALS, UNITS } from '@keto/core/catalog/vocabulary';
import * as z from 'zod';

const CUISINES = [
  'american',
  'tex-mex',
  'mexican',
  'italian',
  'italian-american',
  'french',
  'british',
  'greek',
  'spanish',
  'indian',
  'thai',
  'chinese',
  'japanese',
  'korean',
  'vietnamese',
  'middle-eastern',
  'north-african',
  'caribbean',
  'cajun',
  'central-european',
  'nordic',
  'latin-american',
  'international',
] as const;

export const RECIPE_ID = /^r-\d{4,}/;

const text = z.string().trim().min(1);

function distinct<T>(item: z.ZodType<T>): z.ZodArray<z.ZodType<T>> {
  return z
    .array(item)
    .refine((items) => new Set(items).size === items.length, 'names something twice');
}

const ingredientSourceSchema = z.strictObject({
  food: text,
  /** The name by which steps use it, where the food is listed twice. */
  as: text.optional(),
  amount: z.number().positive(),
  unit: z.enum(UNITS),
  prep: text.optional(),
  group: text.optional(),
  /** The share that is eaten, for marinades, frying oil and stock bones. */
  eaten: z.number().min(0).max(1).default(1),
});
export type IngredientSource = z.infer<typeof ingredientSourceSchema>;

const stepSourceSchema = z.strictObject({
  text,
  uses: distinct(text).default([]),
  meanwhile: z.boolean().default(false),
});

export const recipeSourceSchema = z.strictObject({
  id: z.string().regex(new RegExp(`${RECIPE_ID.source}$`), 'must read like r-0001'),
  title: text,
  summary: text,
  categories: distinct(text).min(1),
  cuisine: z.enum(CUISINES),
  course: z.enum(COURSES),
  meals: distinct(z.enum(MEALS)),
  wantsSide: z.boolean().default(false),
  alsoCalled: distinct(text).default([]),
  standsInFor: distinct(text).default([]),
  servings: z.int().positive(),
  serving: text,
  minutes: z
    .strictObject({ handsOn: z.int().positive(), total: z.int().positive() })
    .refine(({ handsOn, total }) => handsOn <= total, 'handsOn is more than total'),
  keeps: z.strictObject({ fridgeDays: z.int().nonnegative(), freezes: z.boolean(), advice: text }),
  pan: text.optional(),
  caution: z.enum(CAUTIONS).optional(),
  ingredients: z.array(ingredientSourceSchema).min(1),
  steps: z.array(stepSourceSchema).min(1),
  /** A plating description, which the renderer's own schema checks. */
  picture: z.unknown().optional(),
});
export type RecipeSource = z.infer<typeof recipeSourceSchema>;

/** The name by which a step's `uses` refers to an ingredient. */
export function handleOf(ingredient: IngredientSource): string {
  return ingredient.as ?? ingredient.food;
}
