import { isSameYear } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { getPostAge } from '../../domain/posts/postAge';
import { useFormatters } from '../ui/useFormatters';
import { useClockValue } from '../ui/useToday';

/** Returns how long ago `createdAt` was, such as "2 h", and keeps it current. */
export function usePostTime(createdAt: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useClockValue((wallTime) => Math.ceil(wallTime / 10_000) * 10_000);
  const age = getPostAge(createdAt, now);
  if ('count' in age) return t(`posts.age.${age.unit}`, { value: age.count });
  if (age.unit === 'now') return t('posts.age.now');
  return formatDate(createdAt, isSameYear(createdAt, now) ? 'dayMonthShort' : 'dayMonthYear');
}
