import { readFile } from 'node:fs/promises';
import type { App } from './support/app';
import { CHICKEN, SECOND } from './support/book';
import { expect, test } from './support/fixtures';

async function importText(app: App, text: string) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Import')]);
  await chooser.setFiles({ name: 'a.json', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('an export brings everything back after Delete all, and overwrites nothing', async ({
  app,
}) => {
  await app.start('/search');
  await app.keep(CHICKEN, { bookmark: true, note: 'Crème fraîche 🥑' });
  await app.keep(SECOND, { note: 'Old thought' });
  await app.tab('Settings');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Export')]);
  expect(download.suggestedFilename()).toMatch(/^keto-recipe-[\d-]+\.json$/);
  const exported = await readFile(await download.path(), 'utf8');

  await app.deleteAll();
  await app.keep(SECOND, { note: 'New thought' });
  await app.tab('Settings');
  await importText(app, exported);
  await expect(app.text(/^Imported: 2 items added.*1 differing note kept/)).toBeVisible();
  await app.tab('Bookmarks');
  await expect(app.row(CHICKEN)).toContainText('Crème fraîche 🥑');
  await app.openRecipe(SECOND);
  await app.link('New thought 1 earlier version to look at').click();
  await expect(app.text('Old thought')).toBeVisible();
});

test('a bad file gets a message that names the cause', async ({ app }) => {
  await app.start('/settings');
  for (const [text, cause] of [
    ['', 'is empty'],
    ['{"format": "keto-recipe-rec', 'damaged or cut short'],
    ['{"recipes": []}', 'not a Keto Recipe export'],
  ] as const) {
    await importText(app, text);
    await expect(app.screen.getByRole('alert')).toContainText(cause);
    await expect(app.screen.getByRole('alert')).toBeInViewport();
  }
});
