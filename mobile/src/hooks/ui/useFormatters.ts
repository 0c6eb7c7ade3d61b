import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type common from '../../locales/en/common.json';
import { useLanguage } from './useLanguage';

type DatePattern = keyof typeof common.datePatterns;

export interface Formatters {
  /** `date` may be a `LocalDate` or an ISO 8601 timestamp. The patterns are in common.json. */
  formatDate(date: Date | number | string, pattern: DatePattern): string;
  /** Rounds to minutes: `25 min`, `2 h`, `7 h 05 min`. */
  formatDuration(seconds: number): string;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLanguage() === 'zh' ? zhCN : enGB;
  return useMemo(
    () => ({
      formatDate: (date, pattern) =>
        format(
          typeof date === 'string' ? parseISO(date) : date,
          t(`common.datePatterns.${pattern}`),
          {
            locale,
          },
        ),
      formatDuration: (seconds) => {
        const totalMinutes = Math.round(seconds / 60);
        const hours = Math.floor(totalMinutes / 60);
        const minutes = totalMinutes % 60;
        if (hours === 0) return t('common.duration.minutes', { minutes });
        if (minutes === 0) return t('common.duration.hours', { hours });
        return t('common.duration.hoursMinutes', {
          hours,
          minutes: String(minutes).padStart(2, '0'),
        });
      },
    }),
    [t, locale],
  );
}
