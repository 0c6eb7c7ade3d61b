import { t } from 'i18next';
import { z } from 'zod';

import { countCodePoints } from '../../domain/text/textInput';

/** Trimmed text of `min` to `max` code points, with a translated message that names the limit. */
export function createTextSchema(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= min && countCodePoints(text) <= max, {
      error: () =>
        min === 0
          ? t('common.validation.maxLength', { max })
          : t('common.validation.lengthRange', { min, max }),
    });
}
