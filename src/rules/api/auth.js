import * as z from 'zod';
import { CODE_DIGITS } from '../../constants/api.js';
import { LANGUAGES } from '../../constants/languages.js';
import { LIMITS } from '../../constants/limits.js';

// The forms and the server share these rules. A message is a translation key.

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'auth.errors.email')
  .pipe(z.email('auth.errors.email'));

const anyPassword = z
  .string()
  .max(LIMITS.passwordMax, 'auth.errors.passwordTooLong');
const password = anyPassword.min(1, 'auth.errors.password');
const newPassword = anyPassword.min(
  LIMITS.passwordMin,
  'auth.errors.passwordTooShort',
);

const code = z
  .string()
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'auth.errors.code');
const language = z.enum(Object.keys(LANGUAGES)).default('en');
const deviceName = z.string().max(LIMITS.nameCharacters).default('');

export const registration = z.object({
  email,
  password: newPassword,
  displayName: z
    .string()
    .trim()
    .min(1, 'auth.errors.name')
    .max(LIMITS.nameCharacters, 'auth.errors.nameTooLong'),
});
export const credentials = z.object({ email, password });
export const emailEntry = z.object({ email });
export const codeEntry = z.object({ code });
export const passwordEntry = z.object({ password });
export const passwordReset = z.object({ code, password: newPassword });
export const passwordChange = z.object({ password, newPassword });

export const inLanguage = z.object({ language });
export const codeRequest = z.object({
  email,
  purpose: z.enum(['signIn', 'reset']).default('signIn'),
  language,
});
export const registerRequest = registration.extend({
  former: z.object({ id: z.uuid(), epoch: z.string().max(100) }).optional(),
  code: code.optional(),
  language,
  deviceName,
});
export const loginRequest = z
  .object({
    email,
    password: password.optional(),
    code: code.optional(),
    deviceName,
  })
  .refine(body => !body.password !== !body.code, 'Send a password or a code');
export const resetRequest = passwordReset.extend({ email, deviceName });
export const refreshRequest = z.object({ refreshToken: z.string().max(200) });
export const deviceParams = z.object({ id: z.uuid() });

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
export const codeSentReply = z.object({ codeSent: z.literal(true) });
export const accountReply = z.object({ needsConfirming: z.boolean() });
export const devicesReply = z.object({
  devices: z.array(
    deviceParams.extend({
      deviceName: z.string(),
      seenAt: z.string(),
      isCurrent: z.boolean(),
    }),
  ),
});
export const emptyReply = z.object({});
