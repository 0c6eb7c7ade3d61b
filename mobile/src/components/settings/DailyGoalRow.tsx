import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileSetting } from '../../hooks/profile/useProfileSetting';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { ChoiceRow } from './ChoiceRow';

const GOAL_MINUTES = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 720];

export function DailyGoalRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [goalMinutes, setGoalMinutes] = useProfileSetting('dailyGoalMinutes');
  return (
    <ChoiceRow
      title={t('settings.dailyGoal')}
      icon="flag-outline"
      values={GOAL_MINUTES}
      value={goalMinutes}
      getLabel={(minutes) => formatDuration(minutes * 60)}
      onChange={setGoalMinutes}
    />
  );
}
