import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { App } from './app';

export interface Account {
  email: string;
  password: string;
}

export function newAccount(): Account {
  return { email: `cook-${randomUUID().slice(0, 8)}@example.com`, password: 'butter and sage' };
}

export const syncStatus = (app: App) => app.find('group', 'Sync status');

/** Fills in and sends the form, from any tab. */
export async function submit(app: App, form: 'Sign in' | 'Create account', account: Account) {
  await app.tab('Settings');
  await app.press(form);
  await app.field('Email address').fill(account.email);
  await app.field('Password').fill(account.password);
  await app.press(form);
}

export async function expectSignedIn(app: App, { email }: Account) {
  await expect(syncStatus(app).getByText('On', { exact: true })).toBeVisible();
  await expect(syncStatus(app)).toContainText(email);
  await expect(syncStatus(app)).toContainText('Last synced');
}

export async function createAccount(app: App): Promise<Account> {
  const account = newAccount();
  await submit(app, 'Create account', account);
  await expectSignedIn(app, account);
  return account;
}

export async function signIn(app: App, account: Account) {
  await submit(app, 'Sign in', account);
  await expectSignedIn(app, account);
}

/** Starts both devices on one new account. */
export async function pair(first: App, second: App): Promise<Account> {
  await Promise.all([first.start('/settings'), second.start('/settings')]);
  const account = await createAccount(first);
  await signIn(second, account);
  return account;
}

export async function syncNow(app: App) {
  await app.tab('Settings');
  await expect(app.button('Sync now')).toBeEnabled();
  await Promise.all([app.page.waitForResponse('**/api/sync/pull*'), app.press('Sync now')]);
  await expect(app.button('Sync now')).toBeEnabled();
  await expect(syncStatus(app)).not.toContainText('waiting');
  await expect(syncStatus(app).getByRole('alert')).toHaveCount(0);
}
