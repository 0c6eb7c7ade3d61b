import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { usePlayingTiles } from '../../hooks/rooms/usePlayingTiles';
import type { RoomSnapshot } from '../../hooks/rooms/useRoomMembership';
import type { TileGrid } from '../../hooks/rooms/useTileGrid';
import type { RoomPageChannel } from '../../services/video/roomPageChannel';
import { spacing } from '../../styles/tokens';
import { IconButton, Row, Text } from '../ui';
import { MemberTile } from './MemberTile';
import { RoomPageView } from './RoomPageView';

interface MemberGridProps extends RoomSnapshot {
  grid: TileGrid;
  page: RoomPageChannel | null;
  onPageChange: (page: RoomPageChannel | null) => void;
}

const SWIPE_DISTANCE = 48;

/** The room page draws the video, and the tiles lie over it at the same bounds. */
export function MemberGrid({
  room,
  receivedAt,
  grid,
  page,
  onPageChange,
}: MemberGridProps): ReactElement {
  const { t } = useTranslation();
  const { tiles, isEnlarged, pageIndex, pageCount, turnPage } = grid;
  const playingUserIds = usePlayingTiles(page, tiles);
  const hasPages = pageCount > 1 && !isEnlarged;
  const swipeGesture = Gesture.Pan()
    .enabled(hasPages)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => turnPage(-Math.sign(translationX)));

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View
          testID="room-stage"
          collapsable={false}
          style={styles.stage}
          onLayout={({ nativeEvent }) => grid.setStageSize(nativeEvent.layout)}
        >
          <RoomPageView onPageChange={onPageChange} />
          {tiles.map((tile) => (
            <MemberTile
              key={tile.userId}
              tile={tile}
              isHost={tile.userId === room.hostId}
              hasVideo={
                playingUserIds.includes(tile.userId) &&
                (tile.isLocal || (tile.member.isConnected && tile.member.status.isCameraOn))
              }
              isEnlarged={isEnlarged}
              receivedAt={receivedAt}
              onPress={() => grid.toggleEnlarged(tile.userId)}
            />
          ))}
        </View>
      </GestureDetector>
      {hasPages && (
        <Row justify="center" style={styles.pager}>
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('rooms.pages.previous')}
            disabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
          <Text variant="captionStrong" color="textSecondary">
            {pageIndex + 1} / {pageCount}
          </Text>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('rooms.pages.next')}
            disabled={pageIndex === pageCount - 1}
            onPress={() => turnPage(1)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: spacing.md, marginBottom: spacing.xs },
  pager: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
