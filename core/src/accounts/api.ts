import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './password';

const MAX_EMAIL_LENGTH = 254;
const NOT_AN_EMAIL = 'Enter an email address, such as name@example.com.';

const email = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, NOT_AN_EMAIL)
  .regex(z.regexes.email, NOT_AN_EMAIL);

/** In UTF-16 units, as Better Auth counts. zod's own `max` counts an emoji as one. */
function isShortEnough(password: string): boolean {
  return password.length <= MAX_PASSWORD_LENGTH;
}

const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .refine(isShortEnough, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`)
  .meta({ maxLength: MAX_PASSWORD_LENGTH });

const newPassword = z
  .string('Enter a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters for the password.`)
  .refine(isShortEnough, `Use at most ${MAX_PASSWORD_LENGTH} characters for the password.`)
  .meta({ maxLength: MAX_PASSWORD_LENGTH });

const credential = z
  .enum(['bearer', 'cookie'])
  .default('bearer')
  .describe('Where the session goes: into `sessionToken`, or into an HttpOnly cookie.');

export const signUpSchema = z.object({ email, password: newPassword, credential });
export const signInSchema = z.object({ email, password, credential });
export const changePasswordSchema = z.object({ currentPassword: password, newPassword });
export const deleteAccountSchema = z.object({ password });
export const requestPasswordResetSchema = z.object({ email });
export const resetPasswordSchema = z.object({
  token: z.string().min(1, 'This link is incomplete. Open it again from the email.'),
  newPassword,
});

export const grantSchema = z.object({
  account: z.object({ id: z.string(), email: z.string() }),
  accessToken: z.string().describe('The bearer token for /api/sync.'),
  expiresIn: z.int().describe('Seconds until the access token expires.'),
  sessionToken: z.string().optional().describe('The bearer token for /api/auth, when it is new.'),
});

export type Grant = z.infer<typeof grantSchema>;
