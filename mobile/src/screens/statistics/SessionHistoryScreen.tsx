import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SessionEditorSheet } from '../../components/statistics/SessionEditorSheet';
import { SessionHistoryList } from '../../components/statistics/SessionHistoryList';
import {
  Chip,
  ChipGroup,
  DatePickerSheet,
  IconButton,
  Screen,
  StackHeader,
} from '../../components/ui';
import type { LocalDate } from '../../domain/dates/localDate';
import type { HistorySession } from '../../domain/statistics/sessionHistory';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useToday } from '../../hooks/ui/useToday';

type SessionHistoryScreenProps = StaticScreenProps<{ endDate: LocalDate } | undefined>;

export function SessionHistoryScreen({ route }: SessionHistoryScreenProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatters();
  // A deep link can put any text in the parameter.
  const [endDate, setEndDate] = useState(
    z.iso.date().safeParse(route.params?.endDate).data ?? null,
  );
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const [editedSession, setEditedSession] = useState<HistorySession | null>(null);

  const dateButton = (
    <IconButton
      icon="calendar-outline"
      label={t('sessionHistory.goToDate')}
      onPress={() => setIsChoosingDate(true)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title={t('sessionHistory.title')} actions={dateButton} />
          {endDate && (
            <ChipGroup>
              <Chip
                role="button"
                isSelected
                label={t('sessionHistory.upTo', { date: formatDate(endDate, 'dayMonthYear') })}
                trailingIcon="close"
                onPress={() => setEndDate(null)}
              />
            </ChipGroup>
          )}
        </>
      }
    >
      <SessionHistoryList key={endDate} endDate={endDate} onSessionPress={setEditedSession} />
      <DatePickerSheet
        isVisible={isChoosingDate}
        title={t('sessionHistory.goToDate')}
        value={endDate}
        maxDate={today}
        onChange={setEndDate}
        onClose={() => setIsChoosingDate(false)}
      />
      {editedSession && (
        <SessionEditorSheet session={editedSession} onClose={() => setEditedSession(null)} />
      )}
    </Screen>
  );
}
