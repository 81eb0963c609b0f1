import { describe, expect, it } from 'vitest';
import { mergeTables } from '../tables';
import { missingFromRecipe, platingSchema, thingsDrawn } from './description';

const MEATBALLS = { vessel: 'skillet', layout: 'nestled', sauce: 'marinara', main: 'meatball x9' };

describe('platingSchema', () => {
  it('accepts counts, coats, a drizzle and overrides', () => {
    const plating = {
      ...MEATBALLS,
      main: 'meatball x9 in curry',
      drizzle: 'cream',
      take: 2,
      table: 'oak',
      cloth: 'none',
      glaze: 'navy',
      tilt: 30,
      zoom: 1.1,
    };
    expect(platingSchema.parse(plating)).toEqual(plating);
  });

  it.each([
    [{ main: 'meatbal' }, 'main', /Unknown food "meatbal"\. Try: .*meatball/],
    [{ main: 'constructor' }, 'main', /Unknown food/],
    [{ main: 'meatball x0' }, 'main', /count from 1 to 9999/],
    [{ garnish: ['parsley in glue'] }, 'garnish.0', /Unknown sauce "glue"/],
    [{ layout: 'juggled' }, 'layout', /Unknown layout/],
    [{ vessel: 'hat' }, 'vessel', /Unknown vessel/],
    [{ sauce: undefined }, 'sauce', /nestled layout needs "sauce"/],
    [{ base: 'spinach' }, 'base', /would ignore "base"/],
    [{ vessel: 'parchment' }, 'vessel', /does not suit "parchment"\. Try: .*skillet/],
    [{ toppings: ['basil'] }, '', /toppings/],
  ])('refuses %j', (change, path, message) => {
    const issues = platingSchema.safeParse({ ...MEATBALLS, ...change }).error?.issues ?? [];
    expect(issues.map((issue) => issue.path.join('.'))).toEqual([path]);
    expect(issues[0].message).toMatch(message);
  });
});

describe('what a picture shows', () => {
  it('lists each food, coat and sauce once', () => {
    const things = thingsDrawn({
      ...MEATBALLS,
      main: 'meatball in curry',
      drizzle: 'pesto',
      topping: ['basil'],
      props: ['basil x2'],
    });
    expect(things.map(({ name }) => name).sort()).toEqual([
      'basil',
      'curry',
      'marinara',
      'meatball',
      'pesto',
    ]);
  });

  it('is satisfied by one food of each group, matched by wildcard', () => {
    expect(missingFromRecipe(MEATBALLS, ['ground-beef-lean', 'tomato-crushed'])).toEqual([]);
    expect(missingFromRecipe(MEATBALLS, ['ground-beef-lean'])).toEqual([
      expect.stringMatching(/^marinara needs tomato\*/),
    ]);
  });

  it('needs every group, and whole ids', () => {
    const plating = { vessel: 'plate', layout: 'batch', main: 'chip-cookie', props: ['egg-half'] };
    expect(missingFromRecipe(plating, ['almond-flour', 'eggplant'])).toEqual([
      expect.stringMatching(/^chip-cookie needs chocolate/),
      expect.stringMatching(/^egg-half needs egg/),
    ]);
  });

  it('counts the cheese that a layout melts', () => {
    const bake = { vessel: 'baking-dish', layout: 'baked', sauce: 'marinara' };
    expect(missingFromRecipe(bake, ['tomato'])).toEqual([
      expect.stringMatching(/^baked needs .*cheddar/),
    ]);
  });
});

it('refuses a name that two tables register', () => {
  expect(() => mergeTables([{ leek: 1 }, { leek: 2 }])).toThrow('"leek" is registered twice');
});
