import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';

// The forms and the server share these rules. A message is a translation key.

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'auth.errors.email')
  .pipe(z.email('auth.errors.email'));

const password = z
  .string()
  .max(LIMITS.passwordMax, 'auth.errors.passwordTooLong');

export const registration = z.object({
  email,
  password: password.min(LIMITS.passwordMin, 'auth.errors.passwordTooShort'),
  displayName: z
    .string()
    .trim()
    .min(1, 'auth.errors.name')
    .max(LIMITS.nameCharacters, 'auth.errors.nameTooLong'),
});

export const credentials = z.object({
  email,
  password: password.min(1, 'auth.errors.password'),
});

export const refreshRequest = z.object({ refreshToken: z.string().max(200) });

export const signedInReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    keyPublic: z.string().nullable(),
    createdAt: z.string(),
  }),
});

export const emptyReply = z.object({});
