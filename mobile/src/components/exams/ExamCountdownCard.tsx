import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { countDaysLeft } from '../../domain/exams/countdown';
import { useExamDates } from '../../hooks/exams/useExamDates';
import { useGetExamName } from '../../hooks/exams/useExamName';
import { useToday } from '../../hooks/ui/useToday';
import type { ExamResponse } from '../../services/api/generated';
import { landscapePalettes } from '../../styles/illustrationPalette';
import { overlayColors } from '../../styles/palette';
import { FONT_FAMILY, radius, spacing } from '../../styles/tokens';
import { Landscape } from '../illustrations/Landscape';
import { Column, DarkThemeScope, Icon, Row, Text } from '../ui';

export const COUNTDOWN_CARD_HEIGHT = 124;

interface ExamCountdownCardProps {
  exam: ExamResponse;
  isPinned: boolean;
  /** A last line, drawn in the dark theme. */
  children?: ReactNode;
}

export function ExamCountdownCard({
  exam,
  isPinned,
  children,
}: ExamCountdownCardProps): ReactElement {
  const { t } = useTranslation();
  const name = useGetExamName()(exam);
  const daysLeft = countDaysLeft(exam, useToday());
  const dates = useExamDates(exam);
  return (
    <DarkThemeScope>
      <Column justify="space-between" gap="xs" style={styles.card}>
        <View style={styles.landscape}>
          <Landscape palette="night" />
        </View>
        <Row gap="xs" style={styles.dateTag}>
          <Icon name={isPinned ? 'pin' : 'calendar-outline'} size={13} />
          <Text variant="small" style={styles.dateText}>
            {exam.dateStatus === 'estimated' ? `${dates} · ${t('exams.expectedDate')}` : dates}
          </Text>
        </Row>
        <NativeText numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.headline}>
          <NativeText style={styles.figure}>
            {daysLeft || t(daysLeft === 0 ? 'exams.today' : 'exams.ended')}{' '}
          </NativeText>
          {daysLeft ? t('exams.daysTo', { count: daysLeft, name }) : name}
        </NativeText>
        {children}
      </Column>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: COUNTDOWN_CARD_HEIGHT,
    paddingHorizontal: 18,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: landscapePalettes.night.ridges[1],
    backgroundColor: landscapePalettes.night.ridges[3],
    overflow: 'hidden',
  },
  // Shifted up and right, so that the moon is never behind the headline, however long that is.
  landscape: { position: 'absolute', top: -30, left: 0, width: '118%', height: 176 },
  dateTag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.full,
    backgroundColor: overlayColors.scrim,
  },
  dateText: { flexShrink: 1 },
  // Without a fixed line height, only the line that holds the figure is tall.
  headline: { fontFamily: FONT_FAMILY, fontSize: 16, fontWeight: '600', color: overlayColors.text },
  figure: { fontSize: 44, fontWeight: '800', letterSpacing: -1.6 },
});
