import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberTileLayout } from '../../hooks/rooms/useTileGrid';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Avatar, Row, Tag, Touchable } from '../ui';
import { MemberTimerBadge, OwnTimerBadge } from './TimerBadge';

interface MemberTileProps {
  tile: MemberTileLayout;
  isHost: boolean;
  /** Whether the room page is drawing this member's video beneath the tile. */
  hasVideo: boolean;
  isEnlarged: boolean;
  /** The monotonic time at which `tile.member` arrived. */
  receivedAt: number;
  onPress: () => void;
}

export function MemberTile({
  tile: { member, bounds, isLocal },
  isHost,
  hasVideo,
  isEnlarged,
  receivedAt,
  onPress,
}: MemberTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timer, isMicrophoneOn } = member.status;
  const isAudible = isMicrophoneOn && member.isConnected && !member.isMutedByHost;
  const name = isLocal ? t('rooms.you') : member.user.nickname;
  const label = isHost ? t('rooms.tile.hostName', { name }) : name;
  const avatarSize = Math.min(bounds.width / 2.8, bounds.height / 2.8, 104);

  return (
    <Touchable
      aria-label={t(isAudible ? 'rooms.tile.microphoneOn' : 'rooms.tile.microphoneOff', { label })}
      aria-expanded={isEnlarged}
      style={[styles.tile, !hasVideo && styles.withoutVideo, bounds]}
      onPress={onPress}
    >
      {!hasVideo && (
        <View style={styles.avatar}>
          <Avatar user={member.user} size={avatarSize} />
        </View>
      )}
      <Row justify="space-between">
        <View style={styles.status}>
          {isLocal && <OwnTimerBadge />}
          {!isLocal && !member.isConnected && (
            <Tag tone="overlay" icon="cloud-offline-outline" label={t('rooms.tile.away')} />
          )}
          {!isLocal && member.isConnected && timer && (
            <MemberTimerBadge
              timer={timer}
              reportedAt={receivedAt - member.statusAgeSeconds * 1000}
            />
          )}
        </View>
        {isEnlarged && <Tag tone="overlay" icon="contract" label={t('rooms.tile.showAll')} />}
      </Row>
      <Tag tone="overlay" icon={isAudible ? 'mic' : 'mic-off-outline'} label={label} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  tile: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  withoutVideo: { backgroundColor: palette.surfaceVariant },
  avatar: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  status: { flexShrink: 1 },
}));
