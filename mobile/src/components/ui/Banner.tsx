import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/network/useIsOnline';
import { usePalette } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { getToneColors, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: BannerProps): ReactElement {
  const { content, fill } = getToneColors(usePalette(), tone);
  return (
    <Row role="alert" gap="sm" style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} tint={content} />
      <Row fill wrap style={styles.body}>
        <Text variant="captionStrong" style={[styles.message, { color: content }]}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" style={[styles.actionLabel, { color: content }]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

/** Renders nothing while online. The default message suits data that syncs later. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Banner icon="cloud-offline-outline" message={message ?? t('common.offline.willSync')} />;
}

const VERTICAL_PADDING = 10;

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radius.field },
  body: { columnGap: spacing.md, paddingVertical: VERTICAL_PADDING },
  // The action wraps to its own line where it would leave the message less than this basis.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -VERTICAL_PADDING,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
