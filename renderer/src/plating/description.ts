import { z } from 'zod';
import { LAYOUTS } from '../layouts/catalogue';
import { LAYOUT_FIELDS } from '../layouts/layout';
import { TABLES } from '../materials/tableware';
import { SAUCES } from '../sauces/catalogue';
import { lookUp, namesOf, type Table } from '../tables';
import { VESSELS } from '../vessels/catalogue';
import { CLOTHS, GLAZES } from './look';
import { readPortion } from './portion';
import { groupsOf, matchesFoodId } from './shows';

/** A string that `read` accepts; what it throws becomes the message. */
const readableBy = (read: (text: string) => unknown): z.ZodString =>
  z.string().superRefine((text, context) => {
    try {
      read(text);
    } catch (error) {
      context.addIssue({ code: 'custom', message: (error as Error).message, continue: false });
    }
  });

const nameIn = (table: Table<unknown>, what: string): z.ZodString =>
  readableBy((name) => lookUp(table, what, name));

const portion = readableBy(readPortion);
const portions = z.array(portion).min(1).max(12);

const fields = z.strictObject({
  vessel: nameIn(VESSELS, 'vessel'),
  layout: nameIn(LAYOUTS, 'layout'),
  sauce: nameIn(SAUCES, 'sauce').optional(),
  base: portion.optional(),
  side: portion.optional(),
  main: portion.optional(),
  mix: portions.optional(),
  /** Set in the bare places of the vessel, close beside the food. */
  tucked: portions.optional(),
  /** Placed with care on the highest part. */
  topping: portions.optional(),
  /** Zigzagged over the toppings. */
  drizzle: nameIn(SAUCES, 'sauce').optional(),
  /** Sprinkled over everything. */
  garnish: portions.optional(),
  /** Set around the dish, one portion to each of four places. */
  props: portions.max(4).optional(),
  /** Plates the same description with other luck. */
  take: z.int().min(1).optional(),
  table: z.enum(namesOf(TABLES)).optional(),
  cloth: z.enum([...namesOf(CLOTHS), 'none']).optional(),
  glaze: z.enum(namesOf(GLAZES)).optional(),
  /** Degrees off vertical. */
  tilt: z.number().min(5).max(70).optional(),
  /** Above 1 moves closer. */
  zoom: z.number().min(0.6).max(2).optional(),
});

/** All that a recipe stores about its picture. */
export type Plating = z.infer<typeof fields>;

function checkAgainstLayout(plating: Plating, context: z.RefinementCtx): void {
  const { needs, optional, vessels } = lookUp(LAYOUTS, 'layout', plating.layout);
  const refuse = (field: string, reason: string): void =>
    context.addIssue({
      code: 'custom',
      path: [field],
      message: `The ${plating.layout} layout ${reason}`,
    });
  const taken = [...needs, ...optional];
  for (const field of LAYOUT_FIELDS) {
    const isSet = plating[field] !== undefined;
    if (!isSet && needs.includes(field)) refuse(field, `needs "${field}"`);
    if (isSet && !taken.includes(field))
      refuse(field, `would ignore "${field}". It takes: ${taken.join(', ')}`);
  }
  const suitable = Object.entries(VESSELS)
    .filter(([name, { kind }]) => vessels.includes(name) || vessels.includes(kind))
    .map(([name]) => name);
  if (!suitable.includes(plating.vessel))
    refuse('vessel', `does not suit "${plating.vessel}". Try: ${suitable.join(', ')}`);
}

export const platingSchema = fields.superRefine(checkAgainstLayout);

interface Thing {
  name: string;
  /** Groups of food ids, which may hold `*`. The recipe must contain one of each group. */
  shows: string[][];
}

/** Every food and sauce in the picture, and the layout if it draws food of its own. */
export function thingsDrawn(plating: Plating): Thing[] {
  const { base, side, main, mix, tucked, topping, garnish, props, sauce, drizzle } = plating;
  const served = [base, side, main, mix, tucked, topping, garnish, props]
    .flatMap((field) => field ?? [])
    .map(readPortion);
  const sauces = [sauce, drizzle, ...served.map(({ coat }) => coat?.name)].flatMap(
    (name) => name ?? [],
  );
  const { shows } = lookUp(LAYOUTS, 'layout', plating.layout);
  const drawn = [
    ...served.map(({ name, food }) => ({ name, shows: food.shows })),
    ...sauces.map((name) => ({ name, shows: lookUp(SAUCES, 'sauce', name).shows })),
    ...(shows ? [{ name: plating.layout, shows }] : []),
  ];
  return drawn
    .filter(
      (thing, i) =>
        i === drawn.findIndex((other) => other.name === thing.name && other.shows === thing.shows),
    )
    .map((thing) => ({ name: thing.name, shows: groupsOf(thing.shows) }));
}

/** A line for each thing drawn that the recipe lacks, such as 'bacon-bits needs bacon* or pancetta'. */
export function missingFromRecipe(plating: Plating, foodIds: Iterable<string>): string[] {
  const ids = [...foodIds];
  return thingsDrawn(plating).flatMap(({ name, shows }) =>
    shows
      .filter((group) => !group.some((pattern) => ids.some((id) => matchesFoodId(pattern, id))))
      .map((group) => `${name} needs ${group.join(' or ')}`),
  );
}
