import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RoomMessageResponse } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { durations, spacing } from '../../styles/tokens';
import { ActionSheet, IconButton, Overlay, Row, Text } from '../ui';
import { Discussion, type DiscussionProps } from './Discussion';

interface DiscussionPanelProps extends Omit<DiscussionProps, 'onOpenActions'> {
  onOpenProfile: (userId: string) => void;
  onReportMessage: (messageId: string) => void;
  onClose: () => void;
}

/** The side panel for questions, answers and chat. */
export function DiscussionPanel({
  onOpenProfile,
  onReportMessage,
  onClose,
  ...discussionProps
}: DiscussionPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedMessage, setSelectedMessage] = useState<RoomMessageResponse | null>(null);
  const safeArea = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg };

  return (
    <>
      <Overlay
        label={t('rooms.discussion.title')}
        style={{ alignItems: 'flex-end' }}
        onDismiss={onClose}
      >
        <Animated.View
          entering={FadeInRight.duration(durations.medium)}
          style={[styles.panel, safeArea]}
        >
          <Row gap="sm" style={styles.header}>
            <Text role="heading" variant="section" style={styles.title}>
              {t('rooms.discussion.title')}
            </Text>
            <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
          </Row>
          <Discussion {...discussionProps} onOpenActions={setSelectedMessage} />
        </Animated.View>
      </Overlay>
      {selectedMessage && (
        <ActionSheet
          isVisible
          title={selectedMessage.author.nickname}
          actions={[
            {
              icon: 'person-outline',
              title: t('rooms.members.openProfile'),
              onPress: () => onOpenProfile(selectedMessage.author.id),
            },
            {
              icon: 'flag-outline',
              title: t('rooms.discussion.report'),
              isDestructive: true,
              onPress: () => onReportMessage(selectedMessage.id),
            },
          ]}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  panel: { flex: 1, width: '88%', maxWidth: 420, backgroundColor: palette.surface },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
}));
