import { byTitle } from '@keto/core/catalog/sort';
import type { Locator } from '@playwright/test';
import type { App } from './support/app';
import { BOOK, CHICKEN } from './support/book';
import { expect, test } from './support/fixtures';
import { topRowId } from './support/lists';

const A_TO_Z = BOOK.recipes.toSorted(byTitle);

const focused = (app: App) => app.page.locator(':focus');
const hasFocus = (target: Locator) => target.evaluate((it) => it === document.activeElement);

async function tabTo(app: App, target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 100 && !(await hasFocus(target)); presses++)
    await app.page.keyboard.press('Tab');
  await expect(target).toBeFocused();
}

async function activate(app: App, target: Locator, key: 'Enter' | 'Space') {
  await tabTo(app, target);
  await app.page.keyboard.press(key);
}

/** Where a run of Tab presses lands outside `allowed`. The browser's own controls are the body. */
async function strays(app: App, allowed: Locator, presses: number): Promise<string[]> {
  const found = [];
  for (let pressed = 0; pressed < presses; pressed++) {
    await app.page.keyboard.press('Tab');
    const stray = await allowed.evaluateAll((parts) => {
      const { activeElement, body } = document;
      const isAllowed = activeElement === body || parts.some((it) => it.contains(activeElement));
      return isAllowed ? null : activeElement?.outerHTML.slice(0, 200);
    });
    if (stray) found.push(stray);
  }
  return found;
}

test('a recipe is found, kept, noted and cooked with the keyboard alone', async ({ app }) => {
  const { keyboard } = app.page;
  await app.page.goto('/');
  await activate(app, app.button('I understand'), 'Enter');
  await activate(app, app.find('tab', 'Search'), 'Space');
  await tabTo(app, app.field('Search recipes'));
  await keyboard.type(CHICKEN.title);
  await activate(app, app.row(CHICKEN), 'Enter');

  await activate(app, app.button('Bookmark'), 'Space');
  await expect(app.button('Bookmark')).toHaveAttribute('aria-pressed', 'true');
  await activate(app, app.button('Note'), 'Enter');
  await expect(app.field('Note text')).toBeFocused();
  await keyboard.type('No mouse needed');
  await activate(app, app.button('Save'), 'Enter');
  await expect(app.link('No mouse needed')).toBeVisible();

  const ingredient = app.screen.getByRole('checkbox').first();
  await activate(app, ingredient, 'Space');
  await expect(ingredient).toBeChecked();
  await activate(app, app.button(/^Start a timer/).first(), 'Enter');
  await expect(app.find('region', 'Timers')).toBeVisible();
  await activate(app, app.link('Start cooking'), 'Enter');
  await activate(app, app.button('Next'), 'Enter');
  await keyboard.press('Enter');
  await expect(app.heading(/^Step 3 of/)).toBeVisible();
});

test('Tab follows the list’s order, also after scrolling', async ({ app }) => {
  await app.start('/all');
  await activate(app, app.button('M'), 'Enter');
  const firstM = A_TO_Z.findIndex(({ titleSort }) => titleSort.startsWith('M'));
  await expect.poll(() => topRowId(app)).toBe(A_TO_Z[firstM]?.id);
  await app.page.mouse.move(150, 400);
  await app.page.mouse.wheel(0, 700);
  await expect.poll(() => topRowId(app)).not.toBe(A_TO_Z[firstM]?.id);
  await app.storageIdle();
  const top = await topRowId(app);
  const from = A_TO_Z.findIndex(({ id }) => id === top);
  await app.row({ id: top ?? '' }).focus();

  const passed = A_TO_Z.slice(from, from + 30);
  for (const recipe of passed) {
    await expect(focused(app)).toHaveAttribute('href', `/recipe/${recipe.id}`);
    await expect(focused(app)).toBeInViewport();
    await app.page.keyboard.press('Tab');
    await expect(focused(app)).toHaveAccessibleName(`Bookmark ${recipe.title}`);
    await app.page.keyboard.press('Tab');
  }
  for (const recipe of passed.reverse()) {
    await app.page.keyboard.press('Shift+Tab');
    await app.page.keyboard.press('Shift+Tab');
    await expect(focused(app)).toHaveAttribute('href', `/recipe/${recipe.id}`);
  }
});

test('a sheet holds the focus, and Escape closes it and hands the focus back', async ({ app }) => {
  await app.start('/search');
  await activate(app, app.button('Filters'), 'Enter');
  await expect(app.sheet).toBeVisible();
  expect(await strays(app, app.sheet, 55)).toEqual([]);
  await activate(app, app.find('switch', 'Vegetarian'), 'Space');
  await app.page.keyboard.press('Escape');
  await expect(app.sheet).toBeHidden();
  await expect(app.button('Filters')).toBeFocused();
  await expect(app.button('Remove Vegetarian')).toBeVisible();
});

test('the focus never reaches a covered screen or another tab', async ({ app }) => {
  await app.start();
  await app.tab('All');
  await app.tab('Bookmarks');
  await expect(app.heading('Bookmarks')).toBeVisible();
  expect(await strays(app, app.screen.or(app.find('navigation', 'Main')), 25)).toEqual([]);
  await app.tab('Settings');
  await app.link('About').click();
  await expect(app.heading('About')).toBeVisible();
  expect(await strays(app, app.screen, 10)).toEqual([]);
});
