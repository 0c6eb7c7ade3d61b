import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countCompleteDates,
  getAverageTime,
  type CheckInRecord,
} from '../../domain/checkIns/checkInRecord';
import { Card, Column, Row, Text } from '../ui';

const NO_FIGURE = '–';

/** `checkIns` is undefined until the month has loaded. */
export function CheckInMonthSummary({ checkIns }: { checkIns?: CheckInRecord[] }): ReactElement {
  const { t } = useTranslation();
  const figures = [
    { label: t('checkIns.calendar.fullDays'), value: checkIns && countCompleteDates(checkIns) },
    { label: t('checkIns.calendar.averageWake'), value: getAverageTime(checkIns ?? [], 'wake') },
    { label: t('checkIns.calendar.averageSleep'), value: getAverageTime(checkIns ?? [], 'sleep') },
  ];
  return (
    <Card>
      <Row align="flex-start">
        {figures.map(({ label, value }) => (
          <Column key={label} accessible fill align="center">
            <Text variant="heading">{value ?? NO_FIGURE}</Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
