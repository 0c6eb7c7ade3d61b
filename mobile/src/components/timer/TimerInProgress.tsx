import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FocusTree } from '../illustrations/FocusTree';
import { EmptyState } from '../ui';

interface TimerInProgressProps {
  title: string;
  message: string;
}

/** Replaces content that is unavailable during a session, and leads back to the timer. */
export function TimerInProgress({ title, message }: TimerInProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<FocusTree size={112} growth={0.7} />}
      title={title}
      message={message}
      action={{
        label: t('timer.inProgress.return'),
        onPress: () => navigation.navigate('RunningTimer'),
      }}
    />
  );
}
