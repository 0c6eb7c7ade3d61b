import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../domain/rooms/roomRules';
import { countCodePoints } from '../../domain/text/textInput';
import { getErrorMessage } from '../../services/api/errors';
import type { MessageKind, RoomMessageResponse } from '../../services/api/generated';
import { useServices } from '../../services/ServicesContext';
import { Chip, Column, IconButton, Row, TextField } from '../ui';

interface MessageComposerProps {
  roomId: string;
  kind: MessageKind;
  /** The question being answered, when `kind` is `answer`. */
  question: RoomMessageResponse | null;
  initialText: string;
  onTextChange: (text: string) => void;
  onKindChange: (kind: 'chat' | 'question') => void;
  onSent: () => void;
}

export function MessageComposer({
  roomId,
  kind,
  question,
  initialText,
  onTextChange,
  onKindChange,
  onSent,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { realtimeClient } = useServices();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const length = countCodePoints(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function changeText(nextText: string): void {
    setText(nextText);
    onTextChange(nextText);
  }

  const sending = useMutation({
    mutationFn: (sentText: string) =>
      realtimeClient.request('room:message', {
        roomId,
        kind,
        parentId: question?.id,
        text: sentText,
      }),
    onSuccess: (_, sentText) => {
      // What was typed while the message was being sent stays in the field.
      changeText(text.startsWith(sentText) ? text.slice(sentText.length) : text);
      onSent();
    },
  });
  const canSend = length > 0 && !isTooLong && !sending.isPending;
  const sendMessage = (): void => (canSend ? sending.mutate(text) : undefined);
  const sendingError = sending.error ? getErrorMessage(sending.error) : undefined;

  useEffect(() => {
    if (question) inputRef.current?.focus();
  }, [question]);

  return (
    <Column>
      <Row>
        {question ? (
          <Chip
            role="button"
            isSelected
            trailingIcon="close"
            label={t('rooms.discussion.answering', { name: question.author.nickname })}
            aria-label={t('rooms.discussion.cancelAnswer')}
            onPress={() => onKindChange('chat')}
          />
        ) : (
          <Chip
            role="checkbox"
            isSelected={kind === 'question'}
            icon="help-circle-outline"
            label={t('rooms.discussion.askQuestion')}
            onPress={() => onKindChange(kind === 'question' ? 'chat' : 'question')}
          />
        )}
      </Row>
      <Row gap="sm" align="flex-start">
        <Column fill>
          <TextField
            ref={inputRef}
            label={t('rooms.discussion.message')}
            placeholder={t(`rooms.discussion.placeholders.${kind}`)}
            value={text}
            enterKeyHint="send"
            submitBehavior="submit"
            error={
              isTooLong
                ? t('common.validation.maxLength', { max: MAX_MESSAGE_LENGTH })
                : sendingError
            }
            onChangeText={changeText}
            onSubmitEditing={sendMessage}
          />
        </Column>
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('rooms.discussion.send')}
          disabled={!canSend}
          style={styles.sendButton}
          onPress={sendMessage}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ sendButton: { marginTop: 5 } });
