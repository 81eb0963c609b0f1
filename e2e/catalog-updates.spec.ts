import { rm } from 'node:fs/promises';
import { BOOK, catalogFolder, CHICKEN, nextEdition, SECOND, THIRD } from './support/book';
import { expect, test } from './support/fixtures';
import { leaveAndReturn } from './support/gestures';
import { scrollThrough } from './support/lists';

const DAY_MS = 24 * 60 * 60 * 1000;
const GONE = 'Recipe no longer available';

const TITLES = ['Zucchini Boats', 'Éclairs', 'The Best Brownies', 'Egg Salad', 'BLT Salad'];
const EDITION = nextEdition(
  [...TITLES, '90-Second Bread', 'BBQ Ribs', 'Bacon Cups'].map((title, index) => ({
    ...THIRD,
    id: `new-${index}`,
    title,
    titleSort: title.replace(/^The /, ''),
  })),
);

test('the weekly check brings a newer book, and notes outlive their recipes', async ({
  newServer,
  newDevice,
}, testInfo) => {
  const catalogDir = testInfo.outputPath('catalog');
  await catalogFolder(catalogDir, BOOK.catalogVersion, JSON.stringify(BOOK));
  const app = await newDevice({ baseURL: (await newServer({ catalogDir })).url });
  await app.page.clock.install();
  const firstCheck = app.page.waitForResponse('**/catalog-version.json');
  await app.start('/search');
  await firstCheck;
  await app.keep(CHICKEN, { bookmark: true, note: 'Less salt' });
  await app.keep(SECOND, { note: 'Add lime' });

  await rm(catalogDir, { recursive: true });
  await catalogFolder(catalogDir, EDITION.catalogVersion, JSON.stringify(EDITION));
  await app.page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await leaveAndReturn(app.page);
  await app.tab('Bookmarks');
  await expect(app.row(CHICKEN)).toHaveText(`${GONE}Less salt`);
  await app.press('Notes');
  await expect(app.row(SECOND)).toHaveText(`${GONE}Add lime`);
  await app.row(SECOND).click();
  await expect(app.heading(GONE)).toBeVisible();
  await app.link('Add lime').click();
  await expect(app.field('Note text')).toHaveValue('Add lime');

  await app.goto('/all');
  const titles = (await scrollThrough(app)).map(
    (shown) => EDITION.recipes.find(({ id }) => id === shown)?.title,
  );
  expect(titles).toEqual([
    '90-Second Bread',
    ...['Bacon Cups', 'BBQ Ribs', 'The Best Brownies', 'BLT Salad'],
    ...['Éclairs', 'Egg Salad'],
    'Zucchini Boats',
  ]);
  await expect(app.screen.getByRole('heading', { level: 2 })).toHaveText(['#', 'B', 'E', 'Z']);
  await app.tab('Categories');
  await expect(app.screen.locator('a[href^="/category/"]')).toHaveCount(THIRD.categoryIds.length);
});

const BAD_BOOKS = {
  truncated: JSON.stringify(EDITION).slice(0, -2000),
  invalid: JSON.stringify(nextEdition([{ ...THIRD, steps: [] }])),
};

for (const [fault, text] of Object.entries(BAD_BOOKS)) {
  test(`a newer book that is ${fault} changes nothing, silently`, async ({
    newServer,
    newDevice,
  }, testInfo) => {
    const catalogDir = testInfo.outputPath('catalog');
    await catalogFolder(catalogDir, EDITION.catalogVersion, text);
    const app = await newDevice({ baseURL: (await newServer({ catalogDir })).url });
    const download = app.page.waitForResponse('**/catalog.json');
    await app.start('/settings');
    await (await download).finished();
    await app.storageIdle();
    await expect(app.page.getByRole('alert').or(app.toast(/./))).toHaveCount(0);

    await app.reload();
    await expect(app.text(new RegExp(`of ${BOOK.recipes.length} photos`))).toBeVisible();
    await app.openRecipe(CHICKEN);
  });
}
