import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInvitations } from '../../hooks/coStudy/useInvitations';
import { useRealtimeEvent } from '../../hooks/realtime/useRealtimeEvent';
import { useActiveTimer } from '../../hooks/timer/useActiveTimer';
import { playHaptic } from '../../services/device/haptics';
import { createStyles } from '../../styles/createStyles';
import { durations, radius, spacing } from '../../styles/tokens';
import { InvitationCard } from './InvitationCard';

const BANNER_DURATION_MS = 12_000;

/** Shows a new invitation above any screen, but never interrupts a running session. */
export function InvitationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTimer = useActiveTimer() !== null;
  const [shownId, setShownId] = useState<string | null>(null);
  const invitation = useInvitations().find(({ coStudyId }) => coStudyId === shownId);

  useRealtimeEvent('costudy:invite', ({ coStudyId, inviter }) => {
    if (hasTimer) return;
    setShownId(coStudyId);
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(
      t('coStudy.invitation.title', { name: inviter.nickname }),
    );
  });

  useEffect(() => {
    if (!shownId) return;
    const timeout = setTimeout(() => setShownId(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [shownId]);

  if (!invitation || hasTimer) return null;
  return (
    <Animated.View
      testID="invitation-banner"
      entering={FadeInUp.duration(durations.medium)}
      exiting={FadeOutUp.duration(durations.short)}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <InvitationCard
        key={invitation.coStudyId}
        invitation={invitation}
        onDismiss={() => setShownId(null)}
      />
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    borderRadius: radius.card,
    boxShadow: `0 8px 32px -8px ${palette.backdrop}`,
  },
}));
