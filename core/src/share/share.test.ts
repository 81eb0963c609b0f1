import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scaledIngredients } from '../quantities/scaled-recipe';
import { aFood, aRecipe, anIngredient, foodsById } from '../testing/builders';
import { SHORT_DISCLAIMER } from '../text/disclaimer';
import { recipeHtml } from './print';
import type { SharedRecipe } from './recipe-sheet';
import { emailOf, recipeText } from './text';

const egg = aFood('egg', { plural: 'eggs', measures: { each: 50 }, allergens: ['egg'] });
const butter = aFood('butter', { form: 'scooped', measures: { tbsp: 14 } });
const recipe = aRecipe('Baked Eggs', [egg, butter], {
  ingredients: [
    anIngredient(egg, 2, 'each'),
    anIngredient(butter, 1, 'tbsp', { group: 'To finish' }),
  ],
  steps: ['Crack the eggs.', 'Bake for 10 minutes.'],
});
const item: SharedRecipe = {
  recipe,
  foods: foodsById([egg, butter]),
  servings: 4,
  system: 'metric',
};
const NOTE = 'Salt & pepper\n50% less #1';

describe('emailOf', () => {
  it('has the title, servings, ingredients, steps, nutrition, note and disclaimer, in that order', () => {
    const { subject, body } = emailOf([{ ...item, note: NOTE }]);
    expect(subject).toBe('Baked Eggs');
    const parts = [
      'Baked Eggs',
      '4 servings',
      '- 2 eggs\nTo finish:\n- 1 tbsp butter',
      '2. Bake for 10 minutes.',
      'Net carbs: 3.9 g',
      'Contains egg',
      `\n${NOTE}\n`,
      SHORT_DISCLAIMER,
    ];
    const places = parts.map((part) => body.indexOf(part));
    expect(places).not.toContain(-1);
    expect(places).toEqual([...places].sort((a, b) => a - b));
  });

  it('agrees with the list when doubled, and leaves the nutrition of a serving as it is', () => {
    const doubled = { ...item, servings: 8 };
    expect(scaledIngredients(recipe, item.foods, doubled)[0]?.text).toBe('4 eggs');
    for (const part of ['- 4 eggs', '8 servings', 'Net carbs: 3.9 g', 'the original 4 servings']) {
      expect(emailOf([doubled]).body).toContain(part);
    }
  });

  it('holds 20 whole recipes and one disclaimer', () => {
    const { subject, body } = emailOf(
      Array.from({ length: 20 }, (_, at) => ({ ...item, note: `Note ${at}.` })),
    );
    expect(subject).toBe('20 keto recipes');
    expect(body.match(/Bake for 10 minutes[^]*?Note \d+\./g)).toHaveLength(20);
    expect(body.split(SHORT_DISCLAIMER)).toHaveLength(2);
  });

  it('sends the note of a recipe that has gone', () => {
    expect(emailOf([item, { recipe: null, note: NOTE }]).body).toContain(
      `Recipe no longer available\n\nMY NOTE\n${NOTE}`,
    );
  });

  it.each([0, 21])('refuses %i recipes', (count) => {
    expect(() => emailOf(Array(count).fill(item))).toThrow('from 1 to 20');
  });
});

it('leaves the note out of text and print unless it is given', () => {
  expect(recipeText(item) + recipeHtml(item)).not.toMatch(/my note/i);
});

describe('recipeHtml', () => {
  it('prints the recipe as scaled', () => {
    const html = recipeHtml({ ...item, servings: 8, note: NOTE });
    for (const part of [
      '<h1>Baked Eggs</h1>',
      '<b>4</b> eggs',
      '8 servings',
      'Salt &#38; pepper\n50% less #1',
      SHORT_DISCLAIMER,
    ]) {
      expect(html).toContain(part);
    }
  });

  it('never lets text become markup', () => {
    const tagsWith = (text: string) => {
      const food = aFood('egg', { name: text });
      const ingredients = [anIngredient(food, 1, 'g', { group: text, prep: text })];
      const marked = {
        ...recipe,
        title: text,
        summary: text,
        serving: text,
        pan: text,
        steps: [text],
        ingredients,
      };
      return recipeHtml({ ...item, recipe: marked, foods: foodsById([food]), note: text }).match(
        /<[^>]*>/g,
      );
    };
    const markup = fc.array(fc.constantFrom('<script>', '</p>', '<', '>', '"', '&', '<!--'), {
      minLength: 1,
    });
    fc.assert(
      fc.property(
        markup,
        (parts) => void expect(tagsWith(parts.join(''))).toEqual(tagsWith('plain')),
      ),
      { seed: 1 },
    );
  });
});
