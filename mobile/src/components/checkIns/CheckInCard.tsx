import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DEFAULT_WINDOWS, getCurrentKind } from '../../domain/checkIns/windows';
import { useCheckInState } from '../../hooks/checkIns/useCheckInState';
import { useCheckInStatus } from '../../hooks/checkIns/useCheckInStatus';
import { useClockValue } from '../../hooks/ui/useToday';
import { todoColors } from '../../styles/palette';
import { spacing } from '../../styles/tokens';
import { Button, Card, Icon, Row, Text, type ButtonProps } from '../ui';
import { KIND_ICONS } from './kindIcons';

/** Below this width, in text-scaled points, the button has no room for its icon. */
const MIN_ICON_WINDOW_WIDTH = 375;

const UNLOADED_STATUS = { windows: DEFAULT_WINDOWS, streak: 0, checkIns: [] };

/** Home's streak, and the way to the check-in that is open or opens next. */
export function CheckInCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_ICON_WINDOW_WIDTH;
  const { data } = useCheckInStatus();
  const status = data ?? UNLOADED_STATUS;
  const kind = useClockValue((wallTime) => getCurrentKind(status.windows, wallTime));
  const { window, isOpen, checkIn } = useCheckInState(status, kind);

  function getButtonProps(): ButtonProps {
    const icon = `${KIND_ICONS[kind]}-outline` as const;
    if (isOpen && checkIn)
      return { variant: 'tonal', icon: 'checkmark', label: t('checkIns.done') };
    if (isOpen || !data) return { icon, label: t('checkIns.checkIn') };
    return { variant: 'secondary', icon, label: t('checkIns.opens', { time: window.start }) };
  }

  const buttonProps = getButtonProps();
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={isNarrow && styles.narrowContent}>
        <Icon name="flame" size={16} tint={todoColors.amber} />
        <Text variant="captionStrong" color="textSecondary" style={styles.title}>
          {status.streak > 0 ? t('checkIns.streak', { count: status.streak }) : t('checkIns.title')}
        </Text>
      </Row>
      <Button
        size="small"
        style={isNarrow && styles.narrowContent}
        {...buttonProps}
        icon={isNarrow ? undefined : buttonProps.icon}
        onPress={() => navigation.navigate('CheckIn')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', gap: spacing.sm },
  narrowContent: { marginHorizontal: -spacing.sm },
  title: { flexShrink: 1 },
});
