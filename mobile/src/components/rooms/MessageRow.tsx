import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomMessageResponse } from '../../services/api/generated';
import { createStyles } from '../../styles/createStyles';
import { radius, spacing } from '../../styles/tokens';
import { Avatar, Button, Column, IconButton, Row, Tag, Text } from '../ui';

interface MessageRowProps {
  message: RoomMessageResponse;
  isOwn: boolean;
  onAnswer: () => void;
  onMarkHelpful: () => void;
  onOpenActions: () => void;
}

export function MessageRow({
  message,
  isOwn,
  onAnswer,
  onMarkHelpful,
  onOpenActions,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAnswer = message.kind === 'answer';
  const isQuestion = message.kind === 'question';
  const actionProps = { variant: 'text', size: 'small', style: styles.action } as const;

  return (
    <Row gap="sm" align="flex-start" style={isAnswer ? styles.answer : styles.message}>
      <Avatar user={message.author} size={isAnswer ? 24 : 30} />
      <Column fill>
        <Row gap="sm" style={styles.byline}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
            {isOwn ? t('rooms.you') : message.author.nickname}
          </Text>
          {isQuestion && (
            <Tag tone="accent" label={t('rooms.discussion.question')} style={styles.tag} />
          )}
          {message.helpful && (
            <Tag
              tone="success"
              icon="checkmark"
              label={t('rooms.discussion.helpful')}
              style={styles.tag}
            />
          )}
        </Row>
        <Text selectable>{message.text}</Text>
        {isQuestion && (
          <Button
            {...actionProps}
            icon="return-down-forward"
            label={t('rooms.discussion.answer')}
            onPress={onAnswer}
          />
        )}
        {isAnswer && !isOwn && !message.helpful && (
          <Button
            {...actionProps}
            icon="thumbs-up-outline"
            label={t('rooms.discussion.markHelpful')}
            onPress={onMarkHelpful}
          />
        )}
      </Column>
      {!isOwn && (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('rooms.discussion.messageActions', { name: message.author.nickname })}
          style={styles.moreButton}
          onPress={onOpenActions}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  message: { paddingTop: spacing.lg },
  answer: {
    marginTop: spacing.sm,
    marginLeft: spacing.xl,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: palette.surfaceVariant,
  },
  byline: { minHeight: 24, marginBottom: 2, paddingRight: spacing.xxl },
  name: { flexShrink: 1 },
  tag: { flexShrink: 0, alignSelf: 'center', paddingVertical: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginTop: -6, marginBottom: -10 },
  moreButton: { position: 'absolute', top: 2, right: 0 },
}));
