import { t } from 'i18next';
import { z } from 'zod';

import { extractDigits, normalizeText } from '../../domain/text/textInput';

export const CODE_LENGTH = 6;
const PASSWORD_LENGTH = { min: 8, max: 128 };

/** Passwords are not trimmed, and count code points as the server does. */
function hasPasswordLength(password: string, min: number): boolean {
  const length = Array.from(password).length;
  return length >= min && length <= PASSWORD_LENGTH.max;
}

const emailSchema = z
  .string()
  // A Chinese keyboard types the ideographic full stop, which NFKC keeps.
  .transform((text) => normalizeText(text).replaceAll('。', '.'))
  .pipe(z.email({ error: () => t('auth.validation.email') }));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeSchema = z.object({
  code: z
    .string()
    .transform(extractDigits)
    .refine((code) => code.length === CODE_LENGTH, { error: () => t('auth.validation.code') }),
});

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().refine((password) => hasPasswordLength(password, 1), {
    error: () => t('auth.validation.password'),
  }),
});

export const passwordUpdateSchema = z.object({
  currentPassword: z
    .string()
    .refine((password) => password === '' || hasPasswordLength(password, PASSWORD_LENGTH.min), {
      error: () => t('auth.errors.wrong_password'),
    })
    .transform((password) => password || null),
  newPassword: z.string().refine((password) => hasPasswordLength(password, PASSWORD_LENGTH.min), {
    error: () => t('common.validation.lengthRange', PASSWORD_LENGTH),
  }),
});
