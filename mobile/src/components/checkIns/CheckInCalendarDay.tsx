import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHECK_IN_KINDS, type CheckInKind } from '../../domain/checkIns/windows';
import { parseLocalDate, type LocalDate } from '../../domain/dates/localDate';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Icon, Row, Text, Touchable } from '../ui';
import { KIND_ICONS } from './kindIcons';

const KIND_COLORS = { wake: 'warning', sleep: 'accent' } as const;

interface CheckInCalendarDayProps {
  date: LocalDate;
  kinds: CheckInKind[];
  isSelected: boolean;
  isFuture: boolean;
  onSelect: () => void;
}

export function CheckInCalendarDay({
  date,
  kinds,
  isSelected,
  isFuture,
  onSelect,
}: CheckInCalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const kindLabels = kinds.map((kind) => t(`checkIns.kinds.${kind}`));
  const isComplete = kinds.length === CHECK_IN_KINDS.length;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDate(date, 'dayMonth'), ...kindLabels].join(', ')}
      disabled={isFuture}
      style={styles.target}
      onPress={onSelect}
    >
      <View
        style={[styles.day, isComplete && styles.completeDay, isSelected && styles.selectedDay]}
      >
        <Text variant="captionStrong">{parseLocalDate(date).getDate()}</Text>
        <Row style={styles.marks}>
          {kinds.map((kind) => (
            <Icon key={kind} name={KIND_ICONS[kind]} size={12} color={KIND_COLORS[kind]} />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  target: { width: '100%', padding: 2 },
  day: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
    borderWidth: 1.5,
    borderColor: palette.surface,
  },
  completeDay: { backgroundColor: palette.accentContainer, borderColor: palette.accentContainer },
  selectedDay: { borderColor: palette.text },
  marks: { height: 16, gap: 1 },
}));
