import { MIN_PASSWORD_LENGTH } from '@keto/core/accounts/password';
import type { Field } from '../common/form';

export const EMAIL: Field = { label: 'Email address', inputMode: 'email', autoComplete: 'email' };

export const PASSWORD: Field = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
};

export const NEW_PASSWORD: Field = {
  label: 'New password',
  secureTextEntry: true,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};
