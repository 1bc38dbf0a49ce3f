import {z} from 'zod';

import {normalizeCode} from '../access/codes.js';
import {countCharacters, isLongerThan} from '../characters.js';
import {languageSchema, rule} from './common.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

// Leaves out all that a mail header would read as a name or a second address.
const EMAIL_PART = String.raw`[^\s\p{C}@<>()[\],;:\\".]+`;
const EMAIL = new RegExp(
  `^${EMAIL_PART}(\\.${EMAIL_PART})*@${EMAIL_PART}(\\.${EMAIL_PART})+$`,
  'u',
);

const INVALID_EMAIL = rule(
  'invalid_email',
  'Enter an e-mail address such as name@example.org.',
);

export const emailSchema = z
  .string()
  // Normalising takes quadratic time over a pile of accents.
  .refine((typed) => typed.length <= 4 * MAX_EMAIL_LENGTH, {
    ...INVALID_EMAIL,
    abort: true,
  })
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .refine(
    (email) => email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email),
    INVALID_EMAIL,
  );

const passwordSchema = z
  .string()
  .refine(
    (password) => !isLongerThan(password, MAX_PASSWORD_LENGTH),
    rule(
      'password_too_long',
      `A password has at most ${MAX_PASSWORD_LENGTH} characters.`,
    ),
  );

const currentPasswordSchema = passwordSchema.refine(
  (password) => password !== '',
  rule('password_required', 'Enter your password.'),
);

/** The server also refuses the commonest ones: that list is too big to ship. */
const newPasswordSchema = passwordSchema.refine(
  (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
  rule(
    'password_too_short',
    `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const requestResetSchema = z.object({
  email: emailSchema,
  language: languageSchema.prefault('en'),
});

export const confirmResetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(normalizeCode)
    .refine((code) => code !== '', rule('code_required', 'Enter the code.')),
  password: newPasswordSchema,
});

export const deleteAccountSchema = z.object({password: currentPasswordSchema});

export const userSchema = z.object({id: z.string(), email: z.string()});

export const sessionSchema = z.object({token: z.string(), user: userSchema});

/** Each topic adds its own fields, such as `journal` and `marks`. */
export const accountExportSchema = z.looseObject({
  exportedAt: z.iso.datetime(),
  account: userSchema.extend({createdAt: z.iso.datetime()}),
});
