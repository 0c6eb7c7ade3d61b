import { useTranslation } from 'react-i18next';

import type { PublicProfile } from '../../services/api/generated';
import { useFormatters } from '../ui/useFormatters';

/** Returns one line such as `High school · 14 h/week`. */
export function useProfileSummary({ identity, weekMinutes }: PublicProfile): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const identityName = t(`profile.identities.${identity}`);
  if (!weekMinutes) return identityName;
  const shownMinutes = weekMinutes < 60 ? weekMinutes : Math.round(weekMinutes / 60) * 60;
  return t('partners.summary', {
    identity: identityName,
    // Non-breaking spaces keep the figure on one line with its unit.
    duration: formatDuration(shownMinutes * 60).replace(/ /g, '\u00a0'),
  });
}
