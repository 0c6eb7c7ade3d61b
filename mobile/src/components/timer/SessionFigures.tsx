import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCreditedSeconds } from '../../domain/sessions/focusSession';
import type { TimerSession } from '../../domain/timer/timerSession';
import { Card, Column, Row, Text } from '../ui';

export function SessionFigures({ session }: { session: TimerSession }): ReactElement {
  const { t } = useTranslation();
  const minutes = Math.round(getCreditedSeconds(session) / 60);
  return (
    <Card>
      <Row align="flex-start">
        <Figure
          value={minutes}
          unit={t('timer.summary.minuteUnit')}
          label={t('timer.summary.focused')}
        />
        {session.timingMode !== 'countup' && (
          <Figure value={session.pomodorosCompleted} label={t('timer.summary.pomodoros')} />
        )}
        {session.timingMode === 'pomodoro' && (
          <Figure value={session.pomodorosVoid} label={t('timer.summary.void')} />
        )}
      </Row>
    </Card>
  );
}

interface FigureProps {
  value: number;
  unit?: string;
  label: string;
}

function Figure({ value, unit, label }: FigureProps): ReactElement {
  const accessibleValue = unit ? `${value} ${unit}` : value;
  return (
    <Column accessible role="group" aria-label={`${label}: ${accessibleValue}`} fill align="center">
      <Row align="baseline" gap="xs">
        <Text variant="metric">{value}</Text>
        {unit && (
          <Text variant="captionStrong" color="textSecondary">
            {unit}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}
