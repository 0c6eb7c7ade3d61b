import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { containsDate, type DateInterval } from '../../domain/statistics/dateRange';
import { useStartFocusAction } from '../../hooks/statistics/useStartFocusAction';
import { useToday } from '../../hooks/ui/useToday';
import { FocusTree } from '../illustrations/FocusTree';
import { EmptyState } from '../ui';

export function EmptyRange({ interval }: { interval: DateInterval }): ReactElement {
  const { t } = useTranslation();
  const startFocusAction = useStartFocusAction();
  const isCurrent = containsDate(interval, useToday());
  return (
    <EmptyState
      illustration={<FocusTree size={104} />}
      title={t('statistics.empty.title')}
      message={t(isCurrent ? 'statistics.empty.current' : 'statistics.empty.past')}
      action={isCurrent ? startFocusAction : undefined}
    />
  );
}
