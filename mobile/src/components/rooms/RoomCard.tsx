import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useExamName } from '../../hooks/exams/useExamName';
import type { RoomSummary } from '../../services/api/generated';
import { LANDSCAPE_PALETTE_NAMES } from '../../styles/illustrationPalette';
import { sizes, spacing } from '../../styles/tokens';
import { Landscape } from '../illustrations/Landscape';
import { AvatarStack, Button, Card, Column, Row, Tag, Text } from '../ui';

interface RoomCardProps {
  room: RoomSummary;
  onJoin: () => void;
}

export function RoomCard({ room, onJoin }: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const examName = useExamName(room.examId);
  const isFull = room.memberCount >= room.capacity && !room.isMember;
  // The last digits of a UUID are random, so each room keeps one landscape.
  const paletteIndex = parseInt(room.id.slice(-4), 16) % LANDSCAPE_PALETTE_NAMES.length;

  return (
    <Card role="group" aria-label={room.title} hasPadding={false}>
      <Row gap="sm" align="flex-start" style={styles.cover}>
        <Landscape palette={LANDSCAPE_PALETTE_NAMES[paletteIndex] ?? 'dawn'} />
        <Row fill gap="xs">
          {room.isPrivate && <Tag tone="overlay" icon="lock-closed" label={t('rooms.private')} />}
          {examName && <Tag tone="overlay" label={examName} />}
        </Row>
        <Tag tone="overlay" icon="people" label={`${room.memberCount} / ${room.capacity}`} />
      </Row>
      <Column gap="xs" style={styles.body}>
        <Text variant="section" numberOfLines={2}>
          {room.title}
        </Text>
        <Row gap="sm" style={styles.footer}>
          {room.memberPreviews.length > 0 && <AvatarStack users={room.memberPreviews} />}
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.topic}>
            {room.topic}
          </Text>
          {isFull ? (
            <Tag label={t('rooms.errors.room_full')} style={styles.fullTag} />
          ) : (
            <Button
              size="small"
              label={t(room.isMember ? 'rooms.list.return' : 'rooms.list.join')}
              onPress={onJoin}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 84, padding: spacing.md, overflow: 'hidden' },
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { minHeight: sizes.touchTarget },
  topic: { flex: 1 },
  fullTag: { alignSelf: 'center', minHeight: sizes.chip, paddingHorizontal: 14 },
});
