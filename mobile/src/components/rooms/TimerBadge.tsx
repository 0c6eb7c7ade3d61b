import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplaySeconds, type MemberTimer } from '../../domain/rooms/memberTimer';
import { formatClock } from '../../domain/timer/formatClock';
import { useOwnTimer } from '../../hooks/rooms/useOwnTimer';
import { useClockValue } from '../../hooks/ui/useToday';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../styles/createStyles';
import { overlayColors } from '../../styles/palette';
import { radius, spacing } from '../../styles/tokens';
import { Row, Text } from '../ui';

export function OwnTimerBadge(): ReactElement | null {
  const timer = useOwnTimer();
  return timer && <TimerBadge status={timer.status} seconds={timer.displaySeconds} />;
}

interface MemberTimerBadgeProps {
  timer: MemberTimer;
  /** The monotonic time at which the member reported `timer`. */
  reportedAt: number;
}

export function MemberTimerBadge({ timer, reportedAt }: MemberTimerBadgeProps): ReactElement {
  const { clock } = useServices();
  const seconds = useClockValue(() =>
    getDisplaySeconds(timer, (clock.getMonotonicTime() - reportedAt) / 1000),
  );
  return <TimerBadge status={timer.status} seconds={seconds} />;
}

interface TimerBadgeProps {
  status: MemberTimer['status'];
  seconds: number;
}

function TimerBadge({ status, seconds }: TimerBadgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.badge}>
      {status === 'focusing' && <View style={styles.dot} />}
      <Text variant="small" numberOfLines={1} style={styles.label}>
        {t(`rooms.tile.timer.${status}`, { clock: formatClock(Math.round(seconds)) })}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  badge: {
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: overlayColors.scrim,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full, backgroundColor: palette.success },
  label: { color: overlayColors.text, fontVariant: ['tabular-nums'] },
}));
