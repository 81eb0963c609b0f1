import { createAccount, pair, signIn, syncNow, syncStatus } from './support/account';
import { CHICKEN, SECOND, THIRD } from './support/book';
import { expect, test } from './support/fixtures';

test('a conflict goes to the later text, and the other can be recovered', async ({ newDevice }) => {
  const a = await newDevice({ serviceWorkers: 'allow' });
  const b = await newDevice({ serviceWorkers: 'allow' });
  await pair(a, b);
  await Promise.all([a.goOffline(), b.goOffline()]);
  await a.keep(CHICKEN, { note: 'less salt' });
  await b.keep(CHICKEN, { note: 'add lime' });
  for (const device of [b, a, b]) {
    await device.goOnline();
    await syncNow(device);
  }
  for (const device of [a, b]) {
    await device.openRecipe(CHICKEN);
    await expect(device.link('add lime 1 earlier version to look at')).toBeVisible();
  }

  await b.press('Note');
  await expect(b.text('less salt')).toBeVisible();
  await b.press('Use this text');
  await b.press('Save');
  await b.press('Back');
  await syncNow(b);
  await a.press('Back');
  await syncNow(a);
  await a.openRecipe(CHICKEN);
  await expect(a.link(/^less salt/)).toBeVisible();
});

test('a later edit wins over one from a clock that is an hour fast', async ({ app, newDevice }) => {
  const fast = await newDevice();
  await fast.page.clock.install({ time: Date.now() + 3_600_000 });
  await pair(fast, app);
  await fast.keep(CHICKEN, { note: 'first' });
  await syncNow(fast);
  await syncNow(app);
  await app.keep(CHICKEN, { note: 'second' });
  for (const device of [app, fast]) {
    await syncNow(device);
    await device.openRecipe(CHICKEN);
    await expect(device.link('second')).toBeVisible();
  }
});

test('a bookmark removed offline stays gone', async ({ newDevice }) => {
  const app = await newDevice({ serviceWorkers: 'allow' });
  await app.start('/settings');
  await createAccount(app);
  await app.keep(CHICKEN, { bookmark: true });
  await syncNow(app);
  await app.goOffline();
  await app.tab('Bookmarks');
  await app.press(`Remove ${CHICKEN.title}`);
  await app.tab('Settings');
  await expect(syncStatus(app)).toContainText('1 change waiting');
  await expect(syncStatus(app)).toContainText('could not be reached');

  await app.goOnline();
  await expect(syncStatus(app)).not.toContainText('waiting', { timeout: 20_000 });
  await syncNow(app);
  await app.tab('Bookmarks');
  await expect(app.text(/^No bookmarks yet/)).toBeVisible();
});

test('notes written before there was an account are uploaded', async ({ app, newDevice }) => {
  await app.start('/settings');
  await expect(syncStatus(app)).toContainText('OffSign in to your cloud account to sync');
  for (const recipe of [CHICKEN, SECOND, THIRD]) await app.keep(recipe, { note: recipe.id });
  await app.keep(THIRD, { note: 'edited' });
  await app.tab('Settings');
  await expect(syncStatus(app)).toContainText('4 changes waiting');
  const account = await createAccount(app);
  await syncNow(app);
  await expect(syncStatus(app)).not.toContainText('waiting');

  const other = await newDevice();
  await other.start('/settings');
  await signIn(other, account);
  for (const device of [app, other]) {
    await device.tab('Bookmarks');
    await device.press('Notes');
    await expect.poll(() => device.rowIds()).toEqual([THIRD.id, SECOND.id, CHICKEN.id]);
  }
});

test('a server that never answers holds up no screen', async ({ newServer, newDevice }) => {
  const server = await newServer();
  const app = await newDevice({ baseURL: server.url, serviceWorkers: 'allow' });
  await app.page.clock.install();
  await app.start('/settings');
  await createAccount(app);
  await app.page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  server.freeze();
  await app.goto('/');
  await expect(app.link(/^Breakfast/)).toBeVisible();
  await app.keep(CHICKEN, { bookmark: true, note: 'Written meanwhile' });
  await app.tab('Bookmarks');
  await expect(app.row(CHICKEN)).toContainText('Written meanwhile');
  await app.tab('Settings');
  await app.page.clock.fastForward(15_000);
  await expect(syncStatus(app).getByRole('alert')).toContainText('timed out');
  await expect(syncStatus(app)).toContainText('2 changes waiting');

  server.thaw();
  await syncNow(app);
});
