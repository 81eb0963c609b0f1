import { randomBytes } from 'node:crypto';
import { requestPasswordResetSchema } from '@keto/core/accounts/api';
import { createAccounts } from '../accounts/accounts';
import { CommandError } from '../command-error';
import type { Settings } from '../settings';
import { openStorage, requireDatabase } from './storage';

/** The password is generated, since one given as an argument would stay in the shell's history. */
export async function resetPassword(settings: Settings, address: string): Promise<void> {
  const email = requestPasswordResetSchema.safeParse({ email: address }).data?.email;
  if (!email) throw new CommandError(`"${address}" is not an email address.`);
  requireDatabase(settings);

  const { database, secret } = await openStorage(settings);
  try {
    const accounts = createAccounts(database, secret);
    const token = await accounts.issueResetToken(email);
    if (!token) throw new CommandError(`No account has the address ${email}.`);
    const password = randomBytes(10)
      .toString('hex')
      .replace(/.{5}(?!$)/g, '$&-');
    await accounts.resetPassword(token, password);
    console.log(`New password for ${email}: ${password}`);
    console.log('Its devices are signed out. The password can be changed in Settings.');
  } finally {
    await database.db.destroy();
  }
}
