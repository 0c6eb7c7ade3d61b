import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomMessages } from '../../hooks/rooms/useRoomMessages';
import { useRoomRequest } from '../../hooks/rooms/useRoomRequest';
import type { RoomMessageResponse } from '../../services/api/generated';
import { spacing } from '../../styles/tokens';
import { Button, EmptyState, QueryView, ScrollContent, SegmentedControl } from '../ui';
import { MessageComposer } from './MessageComposer';
import { MessageRow } from './MessageRow';

export interface DiscussionProps extends RoomMessages {
  roomId: string;
  ownUserId: string;
  /** Reads and writes the unsent text, which outlives the panel. */
  getDraft: () => string;
  onDraftChange: (text: string) => void;
  onOpenActions: (message: RoomMessageResponse) => void;
}

type Tab = 'all' | 'questions';

const DEFAULT_KINDS = { all: 'chat', questions: 'question' } as const;
const FOLLOW_LATEST_MESSAGE = { autoscrollToBottomThreshold: 0.3, startRenderingFromBottom: true };

export function Discussion({
  roomId,
  ownUserId,
  query,
  messages,
  getDraft,
  onDraftChange,
  onOpenActions,
}: DiscussionProps): ReactElement {
  const { t } = useTranslation();
  const sendRequest = useRoomRequest();
  const [initialText] = useState(getDraft);
  const [tab, setTab] = useState<Tab>('all');
  const [kind, setKind] = useState<'chat' | 'question'>('chat');
  const [question, setQuestion] = useState<RoomMessageResponse | null>(null);
  const visibleMessages = messages.filter((message) => tab === 'all' || message.kind !== 'chat');

  function changeKind(nextKind: typeof kind): void {
    setKind(nextKind);
    setQuestion(null);
  }

  const earlierMessagesButton = query.hasNextPage ? (
    <Button
      variant="text"
      size="small"
      label={t('rooms.discussion.showEarlier')}
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  ) : null;

  return (
    <>
      <View style={styles.section}>
        <SegmentedControl
          options={[
            { value: 'all', label: t('rooms.discussion.tabs.all') },
            { value: 'questions', label: t('rooms.discussion.tabs.questions') },
          ]}
          value={tab}
          onChange={(nextTab) => {
            setTab(nextTab);
            changeKind(DEFAULT_KINDS[nextTab]);
          }}
        />
      </View>
      {visibleMessages.length === 0 ? (
        <ScrollContent>
          {earlierMessagesButton}
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title={t(`rooms.discussion.empty.${tab}`)}
                message={t('rooms.discussion.empty.message')}
              />
            )}
          </QueryView>
        </ScrollContent>
      ) : (
        <FlashList
          key={tab}
          data={visibleMessages}
          keyExtractor={(message) => message.id}
          getItemType={(message) => message.kind}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FOLLOW_LATEST_MESSAGE}
          contentContainerStyle={styles.list}
          ListHeaderComponent={earlierMessagesButton}
          renderItem={({ item: message }) => (
            <MessageRow
              message={message}
              isOwn={message.author.id === ownUserId}
              onAnswer={() => setQuestion(message)}
              onMarkHelpful={() => sendRequest('room:helpful', { roomId, messageId: message.id })}
              onOpenActions={() => onOpenActions(message)}
            />
          )}
        />
      )}
      <View style={styles.section}>
        <MessageComposer
          roomId={roomId}
          kind={question ? 'answer' : kind}
          question={question}
          initialText={initialText}
          onTextChange={onDraftChange}
          onKindChange={changeKind}
          onSent={() => changeKind(DEFAULT_KINDS[tab])}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
